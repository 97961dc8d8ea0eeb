import type { ReportGroup } from '@family-office/core/schemas/reports';
import type { Warning } from '@family-office/core/schemas/warnings';
import { useMemo } from 'react';
import { usePortfolio } from './usePortfolio';
import { useReport } from './useReport';

export interface AccountValues {
  currency: string;
  byAccount: Map<string | null, ReportGroup>;
  /** The currencies that these values leave out. */
  missingRates: Warning[];
}

/** Today's net worth by account, so that Data and the widgets cannot disagree. */
export function useAccountValues(accountId?: string): AccountValues {
  const { id: portfolioId, baseCurrency: currency } = usePortfolio();
  const filters = accountId ? { account: { in: [accountId] } } : {};
  const { report } = useReport({
    portfolioId,
    currency,
    filters,
    widgetType: 'net_worth',
    period: 'year',
    groupBy: 'account',
    benchmarkSymbol: null,
  });
  return useMemo(() => {
    const latest = (report?.periods.length ?? 0) - 1;
    return {
      currency,
      byAccount: new Map(report?.periods[latest]?.groups.map((group) => [group.key, group])),
      missingRates:
        report?.warnings.filter(({ code, periods }) => code === 'missing_fx' && periods.includes(latest)) ??
        [],
    };
  }, [currency, report]);
}

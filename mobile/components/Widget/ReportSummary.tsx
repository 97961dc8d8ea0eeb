import { formatCount } from '@family-office/core/format/amounts';
import { isNonZero } from '@family-office/core/format/digits';
import type { Report } from '@family-office/core/schemas/reports';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Kit/Text';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useStealth } from '@/lib/hooks/useStealth';
import { benchmarkText } from '@/lib/reports/benchmark';
import { emptinessOf } from '@/lib/reports/emptiness';
import { briefPeriodTitle, latestIndex, periodAt } from '@/lib/reports/periods';
import { spacing } from '@/lib/theme';
import { Change } from './Change';
import { FactLine } from './FactLine';
import { GroupRow } from './GroupRow';
import { Headline } from './Headline';
import { ReportChart } from './ReportChart';

const CHART_HEIGHT = 76;
const LEADING_GROUPS = 3;
const NAMED_CURRENCIES = 3;

interface SummaryProps {
  report: Report;
  /** Leaves out the breakdown, so that every widget takes about the same height. */
  brief?: boolean;
}

/** Home's reports all arrive as new objects when a card is added or moved before them. */
const haveSameFigures = (last: SummaryProps, next: SummaryProps): boolean =>
  copyWithStructuralSharing(last, next) === last;

/** The body of a card: the latest period's headline, its change and a small chart. */
export const ReportSummary = memo(function ReportSummary(props: SummaryProps) {
  const emptiness = emptinessOf(props.report);
  if (emptiness) {
    return (
      <Text tone="secondary" style={styles.empty}>
        {emptiness.message}
      </Text>
    );
  }
  const Summary = SUMMARIES[props.report.widgetType];
  return <Summary {...props} />;
}, haveSameFigures);

function NetWorthSummary({ report, brief }: SummaryProps): ReactElement {
  const amountText = useAmountText();
  const { stealth } = useStealth();
  const index = latestIndex(report);
  const { total, groups } = periodAt(report, index);
  const { groupBy, currency } = report;
  return (
    <>
      <Headline testID="headline" variant="hero" report={report} figures={total} />
      <FactLine>
        {total.change && <Change report={report} index={index} withPercent={stealth} />}
        {isNonZero(total.liabilities) &&
          `Liabilities\u00a0${amountText(total.liabilities.replace('-', ''), currency, { form: 'whole' })}`}
      </FactLine>
      <SmallChart report={report} />
      {groupBy &&
        !brief &&
        groups
          .slice(0, LEADING_GROUPS)
          .map((group) => <GroupRow key={group.key ?? ''} report={report} groupBy={groupBy} group={group} />)}
    </>
  );
}

function PerformanceSummary({ report }: SummaryProps): ReactElement {
  const period = periodAt(report, latestIndex(report));
  return (
    <>
      <View style={styles.beside}>
        <Headline testID="headline" variant="figure" report={report} figures={period.total} />
        <FactLine>
          {report.benchmark && period.benchmarkReturn && benchmarkText(report.benchmark, period)}
          {briefPeriodTitle(period, report.period)}
        </FactLine>
      </View>
      <SmallChart report={report} />
    </>
  );
}

function MarketValueSummary({ report }: SummaryProps): ReactElement {
  const index = latestIndex(report);
  const { total } = periodAt(report, index);
  return (
    <>
      <Headline testID="headline" variant="figure" report={report} figures={total} />
      <FactLine>
        {total.change && <Change report={report} index={index} withPercent />}
        {formatCount(total.count, 'holding')}
      </FactLine>
      <SmallChart report={report} />
    </>
  );
}

function CashSummary({ report }: SummaryProps): ReactElement {
  const index = latestIndex(report);
  const { total } = periodAt(report, index);
  const { accounts, currencies } = report.coverage;
  return (
    <>
      <Headline testID="headline" variant="figure" report={report} figures={total} />
      <FactLine>
        {total.change && <Change report={report} index={index} />}
        {formatCount(accounts, 'account')}
        {currencies.length > NAMED_CURRENCIES ? `${currencies.length} currencies` : currencies.join(', ')}
      </FactLine>
      <SmallChart report={report} />
    </>
  );
}

function TransactionsSummary({ report }: SummaryProps): ReactElement {
  const index = latestIndex(report);
  const period = periodAt(report, index);
  const [largest] = period.groups;
  return (
    <>
      <View style={styles.beside}>
        <Headline testID="headline" variant="figure" report={report} figures={period.total} />
        <FactLine>{briefPeriodTitle(period, report.period)}</FactLine>
      </View>
      <FactLine>
        {period.total.change && <Change report={report} index={index} />}
        {largest && `Largest: ${largest.label}`}
      </FactLine>
      <SmallChart report={report} />
    </>
  );
}

function SmallChart({ report }: SummaryProps): ReactElement {
  return (
    <View style={styles.chart}>
      <ReportChart report={report} height={CHART_HEIGHT} />
    </View>
  );
}

const SUMMARIES: Record<WidgetType, (props: SummaryProps) => ReactElement> = {
  net_worth: NetWorthSummary,
  market_value: MarketValueSummary,
  performance: PerformanceSummary,
  cash: CashSummary,
  income: TransactionsSummary,
  expenses: TransactionsSummary,
};

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  chart: { marginTop: spacing.xs },
  empty: { paddingVertical: spacing.sm },
});

import { formatPeriodBriefly } from '@family-office/core/format/dates';
import { formatPercent } from '@family-office/core/format/percentages';
import type { Report } from '@family-office/core/schemas/reports';
import { sumsTransactions } from '@family-office/core/schemas/widgets';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { changeSpan, periodAt } from '@/lib/reports/periods';

interface ChangeProps {
  report: Report;
  index: number;
  withPercent?: boolean;
}

/** "+$871,200 (+1.84%) this month". More income or spending is neither a gain nor a loss, so it is plain. */
export function Change({ report, index, withPercent }: ChangeProps): ReactElement {
  const period = periodAt(report, index);
  const { change = null, changeRatio } = period.total;
  const isFlow = sumsTransactions(report.widgetType);
  const previous = report.periods[index - 1];
  const previousName = previous
    ? formatPeriodBriefly(previous.start, report.period)
    : `the ${report.period} before`;

  return (
    <>
      <Amount
        variant="caption"
        form="whole"
        signed
        tone={isFlow ? 'primary' : undefined}
        value={change}
        currency={report.currency}
      />
      {withPercent && changeRatio ? ` (${formatPercent(changeRatio, { signed: true })})` : ''}
      {isFlow
        ? ` vs ${period.toDate ? 'all of ' : ''}${previousName}`
        : ` ${changeSpan(period, report.period)}`}
    </>
  );
}

import { formatCount } from '@family-office/core/format/amounts';
import type { Report } from '@family-office/core/schemas/reports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Figures/Amount';
import { Text } from '@/components/Kit/Text';
import { benchmarkText, leadText } from '@/lib/reports/benchmark';
import { periodAt, periodTitle } from '@/lib/reports/periods';
import { Change } from './Change';
import { FactLine } from './FactLine';
import { Headline } from './Headline';

interface PeriodHeadlineProps {
  report: Report;
  index: number;
}

/** Always three lines, so that the chart below stays still while a finger slides along it. */
export function PeriodHeadline({ report, index }: PeriodHeadlineProps): ReactElement {
  const period = periodAt(report, index);
  return (
    <View aria-live="polite">
      <Text variant="label" testID="period-title">
        {periodTitle(period, report.period)}
      </Text>
      <Headline testID="headline" variant="hero" report={report} figures={period.total} />
      <Comparison report={report} index={index} />
    </View>
  );
}

function Comparison({ report, index }: PeriodHeadlineProps): ReactElement {
  const period = periodAt(report, index);
  const { total } = period;
  if (total.value === null) return <Text variant="caption">No figures for this {report.period}</Text>;
  if (report.widgetType !== 'performance') {
    return (
      <FactLine>
        {total.change ? (
          <Change report={report} index={index} withPercent />
        ) : (
          formatCount(total.count, report.coverage.unit)
        )}
      </FactLine>
    );
  }
  if (report.benchmark) {
    return (
      <FactLine>
        {benchmarkText(report.benchmark, period)}
        {leadText(period)}
      </FactLine>
    );
  }
  return (
    <Text variant="caption">
      Gain{' '}
      <Amount variant="caption" form="whole" signed value={total.gain ?? null} currency={report.currency} />
    </Text>
  );
}

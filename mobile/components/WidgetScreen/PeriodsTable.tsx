import { formatPeriod } from '@family-office/core/format/dates';
import type { Report, ReportPeriod } from '@family-office/core/schemas/reports';
import { PERIOD_LABELS } from '@family-office/core/views/labels';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Amount } from '@/components/Figures/Amount';
import { Percent } from '@/components/Figures/Percent';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { Touchable } from '@/components/Kit/Touchable';
import { Dot } from '@/components/Widget/Dot';
import { Headline } from '@/components/Widget/Headline';
import { listedPeriods, windowNote } from '@/lib/reports/periods';
import { WARNING_TITLES } from '@/lib/reports/warnings';
import { colors } from '@/lib/theme';
import { styles } from './style';

interface PeriodsTableProps {
  report: Report;
  selected: number;
  onSelect: (index: number) => void;
  mostRows: number;
}

/** The chart's figures, as rows. */
export function PeriodsTable({ report, selected, onSelect, mostRows }: PeriodsTableProps): ReactElement {
  const showsReturns = report.widgetType === 'performance';
  const rows = listedPeriods(report).slice(0, mostRows);

  return (
    <Card
      testID="periods"
      title={`${PERIOD_LABELS[report.period]} by ${report.period}`}
      accessory={showsReturns && <Text variant="caption">Simple Dietz returns</Text>}
      style={styles.table}
    >
      <View style={styles.columnNames}>
        <View style={styles.periodCell} />
        {report.benchmark ? (
          <>
            <ColumnName name="Portfolio" color={colors.accent} />
            <ColumnName name={report.benchmark} color={colors.benchmark} style={styles.benchmarkCell} />
          </>
        ) : (
          <>
            <ColumnName name={showsReturns ? 'Gain' : 'Amount'} />
            <ColumnName name={showsReturns ? 'Return' : 'Change'} />
          </>
        )}
      </View>
      {rows.map((row) => (
        <PeriodRow
          key={row.index}
          {...row}
          report={report}
          isSelected={row.index === selected}
          onSelect={onSelect}
        />
      ))}
    </Card>
  );
}

const ColumnName = memo(function ColumnName({
  name,
  color,
  style,
}: {
  name: string;
  color?: string;
  style?: ViewStyle;
}) {
  return (
    <View style={[styles.figureCell, styles.columnName, style]}>
      {color && <Dot color={color} />}
      <Text variant="caption" numberOfLines={1} style={styles.shrinking}>
        {name}
      </Text>
    </View>
  );
});

interface PeriodRowProps extends Pick<PeriodsTableProps, 'report' | 'onSelect'> {
  period: ReportPeriod;
  index: number;
  isSelected: boolean;
}

const PeriodRow = memo(function PeriodRow({ report, period, index, isSelected, onSelect }: PeriodRowProps) {
  const note = windowNote(period);
  const [first, second] = cellsOf(report, period);
  return (
    <Touchable
      testID="period-row"
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(index)}
      style={[styles.periodRow, isSelected && styles.selectedRow]}
    >
      <View style={styles.periodCell}>
        <Text variant="label" tone="primary">
          {formatPeriod(period.start, report.period, 'short')}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      <View style={styles.figureCell}>{first}</View>
      <View style={[styles.figureCell, report.benchmark !== null && styles.benchmarkCell]}>{second}</View>
    </Touchable>
  );
});

function cellsOf(
  report: Report,
  { total, benchmarkReturn }: ReportPeriod,
): [ReactElement, ReactElement | null] {
  const headline = <Headline variant="label" medium report={report} figures={total} />;
  if (report.benchmark) {
    return [
      headline,
      benchmarkReturn === null ? (
        <Text variant="caption" style={styles.endAligned}>
          {WARNING_TITLES.benchmark_unavailable}
        </Text>
      ) : (
        <Percent variant="label" tone="secondary" signed value={benchmarkReturn} />
      ),
    ];
  }
  if (report.widgetType === 'performance') {
    const gain = total.gain ?? null;
    return [
      <Amount variant="label" tone="secondary" form="whole" signed value={gain} currency={report.currency} />,
      headline,
    ];
  }
  const tone = report.coverage.unit === 'transaction' ? 'secondary' : undefined;
  return [
    headline,
    total.changeRatio ? <Percent variant="label" tone={tone} signed value={total.changeRatio} /> : null,
  ];
}

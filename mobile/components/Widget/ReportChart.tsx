import { formatPeriodTick } from '@family-office/core/format/dates';
import { formatPercent } from '@family-office/core/format/percentages';
import type { Report, ReportPeriod } from '@family-office/core/schemas/reports';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PeriodChart } from '@/components/Charts/PeriodChart';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useStealth } from '@/lib/hooks/useStealth';
import { benchmarkText } from '@/lib/reports/benchmark';
import { periodTitle } from '@/lib/reports/periods';
import { seriesOf } from '@/lib/reports/series';
import { Legend } from './Legend';

function percentTick(value: number, ticks: number[]): string {
  const written = (ratio: number, decimals: number): string => formatPercent(ratio.toFixed(6), { decimals });
  const needsDecimal = ticks.some((tick) => !written(tick, 1).endsWith('.0%'));
  return written(value, needsDecimal ? 1 : 0);
}

interface ReportChartProps {
  report: Report;
  height: number;
  /** Stacks groups, and adds axes. Stealth takes the axes away, since even a bare grid marks round amounts. */
  detailed?: boolean;
  selected?: number;
  onSelect?: (index: number) => void;
}

export function ReportChart({ report, detailed, ...chart }: ReportChartProps): ReactElement {
  const { stealth } = useStealth();
  const amountText = useAmountText();
  const series = useMemo(() => seriesOf(report, detailed), [report, detailed]);
  const { widgetType, currency, benchmark, periods, period: kind } = report;
  const showsReturns = widgetType === 'performance';

  function figuresOf(period: ReportPeriod): string {
    if (period.total.value === null) return 'no figures';
    if (!showsReturns) return amountText(period.total.value, currency, { form: 'whole' });
    const own = formatPercent(period.total.return ?? null, { signed: true });
    return benchmark ? `${own}, ${benchmarkText(benchmark, period)}` : own;
  }
  const amountTick = (value: number): string => amountText(value.toFixed(2), currency, { form: 'compact' });

  const drawing = (
    <PeriodChart
      {...chart}
      shape={widgetType === 'net_worth' || widgetType === 'cash' ? 'area' : 'bars'}
      series={series}
      smallestStep={showsReturns ? 0.001 : 1}
      descriptions={
        chart.onSelect && periods.map((period) => `${periodTitle(period, kind)}: ${figuresOf(period)}`)
      }
      labels={
        detailed && !stealth
          ? {
              periods: periods.map(({ start }) => formatPeriodTick(start, kind)),
              value: showsReturns ? percentTick : amountTick,
            }
          : undefined
      }
    />
  );
  return (
    <>
      {chart.onSelect ? (
        drawing
      ) : (
        <View role="img" accessibilityLabel={`Chart of the last ${periods.length} ${kind}s`}>
          {drawing}
        </View>
      )}
      <Legend series={series} />
    </>
  );
}

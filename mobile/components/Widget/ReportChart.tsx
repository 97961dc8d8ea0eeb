import { formatPeriodTick } from '@family-office/core/format/dates';
import { formatPercent } from '@family-office/core/format/percentages';
import type { Report, ReportPeriod } from '@family-office/core/schemas/reports';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PeriodChart } from '@/components/Charts/PeriodChart';
import type { Series } from '@/components/Charts/plot';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useStealth } from '@/lib/hooks/useStealth';
import { benchmarkText } from '@/lib/reports/benchmark';
import { periodTitle } from '@/lib/reports/periods';
import { colors, palette } from '@/lib/theme';

const LOOKS: Record<WidgetType, { shape: 'area' | 'bars'; color: string }> = {
  net_worth: { shape: 'area', color: colors.accentText },
  market_value: { shape: 'bars', color: palette.blue },
  performance: { shape: 'bars', color: colors.accent },
  cash: { shape: 'area', color: palette.amber },
  income: { shape: 'bars', color: palette.green },
  expenses: { shape: 'bars', color: palette.pink },
};

// Floats only place the marks. Every figure that is read comes from its decimal string.
const plotted = (figure: string | null | undefined): number | null =>
  figure == null ? null : Number(figure);

function seriesOf({ widgetType, periods, benchmark }: Report): Series[] {
  const { color } = LOOKS[widgetType];
  if (widgetType !== 'performance')
    return [{ color, values: periods.map(({ total }) => plotted(total.value)) }];
  const returns = { color, values: periods.map(({ total }) => plotted(total.return)) };
  if (!benchmark) return [returns];
  return [
    returns,
    { color: colors.benchmark, values: periods.map((period) => plotted(period.benchmarkReturn)) },
  ];
}

function percentTick(value: number, ticks: number[]): string {
  const written = (ratio: number, decimals: number): string => formatPercent(ratio.toFixed(6), { decimals });
  const needsDecimal = ticks.some((tick) => !written(tick, 1).endsWith('.0%'));
  return written(value, needsDecimal ? 1 : 0);
}

interface ReportChartProps {
  report: Report;
  height: number;
  /** Adds grid lines and axis labels. Stealth takes the labels away again. */
  detailed?: boolean;
  selected?: number;
  onSelect?: (index: number) => void;
}

export function ReportChart({ report, detailed, ...chart }: ReportChartProps): ReactElement {
  const { stealth } = useStealth();
  const amountText = useAmountText();
  const series = useMemo(() => seriesOf(report), [report]);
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
      shape={LOOKS[widgetType].shape}
      series={series}
      smallestStep={showsReturns ? 0.001 : 1}
      descriptions={
        chart.onSelect && periods.map((period) => `${periodTitle(period, kind)}: ${figuresOf(period)}`)
      }
      gridLines={detailed}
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
  if (chart.onSelect) return drawing;
  return (
    <View role="img" accessibilityLabel={`Chart of the last ${periods.length} ${kind}s`}>
      {drawing}
    </View>
  );
}

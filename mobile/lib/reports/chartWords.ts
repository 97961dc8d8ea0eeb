import { formatPeriodTick } from '@family-office/core/format/dates';
import { formatPercent } from '@family-office/core/format/percentages';
import type { Report, ReportPeriod } from '@family-office/core/schemas/reports';
import type { AxisWords } from '@/components/Charts/plot';
import type { AmountText } from '@/lib/hooks/useAmountText';
import { benchmarkText } from './benchmark';
import { periodTitle } from './periods';

function percentTick(value: number, ticks: number[]): string {
  const written = (ratio: number, decimals: number): string => formatPercent(ratio.toFixed(6), { decimals });
  const needsDecimal = ticks.some((tick) => !written(tick, 1).endsWith('.0%'));
  return written(value, needsDecimal ? 1 : 0);
}

export function axisLabelsOf(
  { widgetType, currency, periods, period }: Report,
  amountText: AmountText,
): AxisWords {
  const amountTick = (value: number): string => amountText(value.toFixed(2), currency, { form: 'compact' });
  return {
    periods: periods.map(({ start }) => formatPeriodTick(start, period)),
    value: widgetType === 'performance' ? percentTick : amountTick,
  };
}

/** What a screen reader says of each period. */
export function describePeriods(report: Report, amountText: AmountText): string[] {
  const { widgetType, currency, benchmark } = report;
  function figuresOf(period: ReportPeriod): string {
    if (period.total.value === null) return 'no figures';
    if (widgetType !== 'performance') return amountText(period.total.value, currency, { form: 'whole' });
    const own = formatPercent(period.total.return ?? null, { signed: true });
    return benchmark ? `${own}, ${benchmarkText(benchmark, period)}` : own;
  }
  return report.periods.map((period) => `${periodTitle(period, report.period)}: ${figuresOf(period)}`);
}

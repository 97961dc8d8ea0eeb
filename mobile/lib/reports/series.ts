import { COLOUR_COUNT, type Report } from '@family-office/core/schemas/reports';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { stacked, type Series } from '@/components/Charts/plot';
import { colors, palette } from '@/lib/theme';
import { groupAppearance, groupsOverlap } from './groups';

const COLORS: Record<WidgetType, string> = {
  net_worth: colors.accentText,
  market_value: palette.blue,
  performance: colors.accent,
  cash: palette.amber,
  income: palette.green,
  expenses: palette.pink,
};

// Floats only place the marks. Every figure that is read comes from its decimal string.
const plotted = (figure: string | null | undefined): number | null =>
  figure == null ? null : Number(figure);

/** Groups can be stacked when they are parts of one whole, few enough to tell apart, and known for every period. */
function stackOf(report: Report): Series[] | undefined {
  const { groupBy, periods } = report;
  if (!groupBy || groupsOverlap(report)) return undefined;
  if (periods.some(({ total, groups }) => total.count > 0 && groups.length === 0)) return undefined;
  const latestFirst = [...periods].reverse().flatMap(({ groups }) => groups);
  const parts = [...new Map(latestFirst.map((group) => [group.key, group])).values()];
  if (parts.length < 2 || parts.length > COLOUR_COUNT) return undefined;
  return stacked(
    parts.map((part) => ({
      name: part.label,
      color: groupAppearance(part, groupBy).color,
      values: periods.map(({ groups }) => plotted(groups.find(({ key }) => key === part.key)?.value)),
    })),
  );
}

export function seriesOf(report: Report, mayStack = false): Series[] {
  const { widgetType, periods } = report;
  const color = COLORS[widgetType];
  if (widgetType !== 'performance') {
    const stack = mayStack && widgetType === 'market_value' ? stackOf(report) : undefined;
    return stack ?? [{ color, values: periods.map(({ total }) => plotted(total.value)) }];
  }
  const returns = { color, values: periods.map(({ total }) => plotted(total.return)) };
  const indexReturns = periods.map(({ total, benchmarkReturn }) => plotted(total.value && benchmarkReturn));
  const hasBenchmark = indexReturns.some((value) => value !== null);
  return hasBenchmark ? [returns, { color: colors.benchmark, values: indexReturns }] : [returns];
}

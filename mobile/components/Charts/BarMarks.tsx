import { memo } from 'react';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import type { Plot, Series } from './plot';

const GAP = 1.5;
const WIDEST_BAR = 22;
/** A zero still draws a sliver, which tells it from a blank. */
const SHORTEST_BAR = 1.5;

/** One bar a period for each series, side by side. */
export const BarMarks = memo(function BarMarks({ plot, series }: { plot: Plot; series: Series[] }) {
  const share = series.length > 1 ? 0.78 : 0.62;
  const barWidth = Math.min(
    (plot.columnWidth * share - GAP * (series.length - 1)) / series.length,
    WIDEST_BAR,
  );
  const base = plot.y(0);

  return series.flatMap(({ values, color }, position) =>
    values.map((value, index) => {
      if (value === null) return null;
      const length = Math.max(Math.abs(plot.y(value) - base), SHORTEST_BAR);
      const corner = Math.min(barWidth / 4, length / 2.5);
      return (
        <Bar
          key={`${position}-${index}`}
          x={plot.x(index) + (position - (series.length - 1) / 2) * (barWidth + GAP)}
          y0={base}
          y={value < 0 ? base + length : base - length}
          barWidth={barWidth}
          cornerRadius={{ top: corner, bottom: corner }}
          style={{ fill: color, stroke: 'none' }}
        />
      );
    }),
  );
});

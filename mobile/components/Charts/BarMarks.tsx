import { memo } from 'react';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import type { Plot, Series } from './plot';

const GAP = 1.5;
const WIDEST_BAR = 18;
/** A zero still draws a sliver, which tells it from a blank. */
const SHORTEST_BAR = 1.5;
const MUTED_OPACITY = 0.45;

interface BarMarksProps {
  plot: Plot;
  series: Series[];
  /** Mutes every period but this one. */
  emphasised?: number;
}

/** One bar a period for each series: side by side, or on top of each other if they have been stacked. */
export const BarMarks = memo(function BarMarks({ plot, series, emphasised }: BarMarksProps) {
  const abreast = series[0]?.bases ? 1 : series.length;
  const share = abreast > 1 ? 0.78 : 0.6;
  const barWidth = Math.min((plot.columnWidth * share - GAP * (abreast - 1)) / abreast, WIDEST_BAR);

  return series.flatMap(({ values, bases, color }, position) =>
    values.map((value, index) => {
      if (value === null) return null;
      const base = bases?.[index] ?? 0;
      const length = Math.max(Math.abs(plot.y(value) - plot.y(base)) - (bases ? GAP : 0), SHORTEST_BAR);
      const corner = Math.min(barWidth / (bases ? 7 : 4), length / 2.5);
      const isMuted = emphasised !== undefined && index !== emphasised;
      return (
        <Bar
          key={`${position}-${index}`}
          x={plot.x(index) + (bases ? 0 : (position - (abreast - 1) / 2) * (barWidth + GAP))}
          y0={plot.y(base)}
          y={plot.y(base) + (value < base ? length : -length)}
          barWidth={barWidth}
          cornerRadius={{ top: corner, bottom: corner }}
          style={{ fill: color, fillOpacity: isMuted ? MUTED_OPACITY : 1, stroke: 'none' }}
        />
      );
    }),
  );
});

import { memo, useMemo } from 'react';
import { Path } from 'victory-native/lib/components/victory-primitives/path';
import { barsOf, outlineOf } from './bars';
import type { Plot, Series } from './plot';

const MUTED_OPACITY = 0.45;

interface BarMarksProps {
  plot: Plot;
  series: Series[];
  /** Mutes every period but this one. */
  emphasised?: number;
}

/** A series is one path, since a stacked chart has up to 84 bars and each mark is a native view. */
export const BarMarks = memo(function BarMarks({ plot, series, emphasised }: BarMarksProps) {
  const outlines = useMemo(
    () => barsOf(plot, series).map((bars) => bars.map((bar) => (bar ? outlineOf(bar) : ''))),
    [plot, series],
  );

  return series.flatMap(({ color }, position) => {
    const ofPeriods = outlines[position] ?? [];
    const layers =
      emphasised === undefined
        ? [{ d: ofPeriods.join(''), fillOpacity: 1 }]
        : [
            { d: ofPeriods.filter((_, index) => index !== emphasised).join(''), fillOpacity: MUTED_OPACITY },
            { d: ofPeriods[emphasised], fillOpacity: 1 },
          ];
    return layers.map(
      ({ d, fillOpacity }, layer) =>
        Boolean(d) && (
          <Path key={`${position}-${layer}`} d={d} style={{ fill: color, fillOpacity, stroke: 'none' }} />
        ),
    );
  });
});

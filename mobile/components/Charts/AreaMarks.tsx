import { memo, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import type { Plot, Series } from './plot';

const asDrawn = (position: number): number => position;
const POINTS_SCALE = { x: asDrawn, y: asDrawn };

/** A line over a fading fill. It breaks at a blank, and a period that stands alone is a dot. */
export const AreaMarks = memo(function AreaMarks({ plot, series }: { plot: Plot; series: Series }) {
  const fadeId = `fade${useId().replace(/\W/g, '')}`;
  const { values, color } = series;
  const points = values.map((value, index) => ({
    _x: plot.x(index),
    _y: value === null ? null : plot.y(value),
    _y0: plot.height,
  }));
  const standsAlone = (index: number): boolean => values[index - 1] == null && values[index + 1] == null;

  return (
    <G>
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.38} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Area
        data={points}
        scale={POINTS_SCALE}
        interpolation="linear"
        style={{ fill: `url(#${fadeId})`, stroke: color, strokeWidth: 2, strokeLinejoin: 'round' }}
      />
      {points.map(
        ({ _x, _y }, index) =>
          _y !== null && standsAlone(index) && <Circle key={index} cx={_x} cy={_y} r={2.5} fill={color} />,
      )}
    </G>
  );
});

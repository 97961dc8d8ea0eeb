import type { Plot, Series } from './plot';

const GAP = 1.5;
const WIDEST_BAR = 18;
/** A zero still draws a sliver, which tells it from a blank. */
const SHORTEST_BAR = 1.5;

export interface Bar {
  left: number;
  top: number;
  width: number;
  height: number;
  corner: number;
}

/** Each series' bar for each period, or null for a blank: side by side, or piled up if they have been stacked. */
export function barsOf(plot: Plot, series: Series[]): (Bar | null)[][] {
  const abreast = series[0]?.bases ? 1 : series.length;
  const share = abreast > 1 ? 0.78 : 0.6;
  const width = Math.min((plot.columnWidth * share - GAP * (abreast - 1)) / abreast, WIDEST_BAR);

  return series.map(({ values, bases }, position) =>
    values.map((value, index) => {
      if (value === null) return null;
      const base = bases?.[index] ?? 0;
      const height = Math.max(Math.abs(plot.y(value) - plot.y(base)) - (bases ? GAP : 0), SHORTEST_BAR);
      const middle = plot.x(index) + (bases ? 0 : (position - (abreast - 1) / 2) * (width + GAP));
      return {
        left: middle - width / 2,
        top: plot.y(base) - (value < base ? 0 : height),
        width,
        height,
        corner: Math.min(width / (bases ? 7 : 4), height / 2.5),
      };
    }),
  );
}

/** The bar as an SVG path, clockwise from its top left. */
export function outlineOf({ left, top, width, height, corner }: Bar): string {
  const [across, down] = [width - 2 * corner, height - 2 * corner];
  const turn = (x: number, y: number): string => `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`;
  return `M${left + corner} ${top}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

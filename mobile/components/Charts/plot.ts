export interface Series {
  color: string;
  name?: string;
  /** One a period. Null is blank, and draws nothing. */
  values: (number | null)[];
  /** Of a stacked series: where each bar starts. Its values are then where they end. */
  bases?: number[];
}

export interface ValueAxis {
  low: number;
  high: number;
  /** Round values of at most three significant digits, so that a compact label states each exactly. */
  ticks: number[];
}

export interface AxisWords {
  periods: string[];
  value: (value: number, ticks: number[]) => string;
}

/** Where things go within a chart, in points from its top left corner. */
export interface Plot {
  columnWidth: number;
  height: number;
  x: (index: number) => number;
  y: (value: number) => number;
}

const MOST_STEPS = 3.5;
const EDGE = 7;

function roundStep(atLeast: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(atLeast));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= atLeast) ?? 10);
}

/** Bars start from zero. A line fills the height, but a tiny wobble is not blown up into a cliff. */
export function valueAxisOf(series: Series[], fromZero: boolean, smallestStep: number): ValueAxis {
  const values = series.flatMap((one) => one.values).filter((value) => value !== null);
  if (fromZero || values.length === 0) values.push(0);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const size = Math.max(-least, most);
  const span = Math.max(most - least, size / 25, smallestStep);
  const spare = span - (most - least);
  const low = fromZero ? least : least - spare / 2 - span / 10;
  const high = fromZero ? least + span : most + spare / 2;

  const step = roundStep(Math.max((high - low) / MOST_STEPS, smallestStep));
  const first = Math.ceil(low / step);
  const count = Math.floor(high / step) - first + 1;
  return { low, high, ticks: Array.from({ length: count }, (_, index) => (first + index) * step) };
}

/** Piles the series up from zero: positive values above it, and negative ones below. */
export function stacked(series: Series[]): Series[] {
  const [above, below]: [number[], number[]] = [[], []];
  return series.map(({ values, ...look }) => {
    const bases = values.map((value, index) => ((value ?? 0) < 0 ? below : above)[index] ?? 0);
    const ends = values.map((value, index) => {
      if (!value) return null;
      const pile = value < 0 ? below : above;
      return (pile[index] = (pile[index] ?? 0) + value);
    });
    return { ...look, values: ends, bases };
  });
}

/** Marks sit in the middle of their columns, unless they are to run from edge to edge. */
export function plotOf(
  axis: ValueAxis,
  columns: number,
  width: number,
  height: number,
  edgeToEdge: boolean,
): Plot {
  const columnWidth = width / columns;
  return {
    columnWidth,
    height,
    x: (index) => (edgeToEdge ? 1 + (index * (width - EDGE)) / (columns - 1) : (index + 0.5) * columnWidth),
    y: (value) => EDGE + ((axis.high - value) / (axis.high - axis.low)) * (height - 2 * EDGE),
  };
}

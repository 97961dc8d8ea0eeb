/** One value a day, oldest first. */
export interface Series {
  days: Int32Array;
  values: ArrayLike<bigint>;
}

/** A day after every real one. It is a small integer, which keeps the objects that hold it compact. */
export const NEVER = 2 ** 29;

export const EMPTY_SERIES: Series = { days: new Int32Array(), values: [] };

/** The index of the last day on or before `day`, or -1. */
export function indexOn(days: Int32Array, day: number): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (days[middle]! <= day) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export const firstDayOf = (series: Series): number => series.days[0] ?? NEVER;

export function daysOf(items: readonly { day: number }[]): Int32Array {
  const days = new Int32Array(items.length);
  items.forEach((item, index) => (days[index] = item.day));
  return days;
}

/** The days after `before`, up to and including `end`. */
export interface Window {
  before: number;
  end: number;
}

/** Both days included. */
export interface Span {
  from: number;
  to: number;
}

export const ALL_DAYS: Span = { from: -NEVER, to: NEVER };

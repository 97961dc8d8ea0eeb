import type { RateUse } from './rates';
import { NEVER } from './series';

/** The precise figures of a set in one window. Sets add up field by field. */
export interface Tally {
  /** How many members gave figures. With none, the set is blank. */
  measured: number;
  /** How many holdings or transactions lacked a rate. */
  leftOut: number;
  /** Open holdings, or transactions. */
  count: number;
  value: bigint;
  liabilities: bigint;
  waiting: bigint;
  /** Neither `start` nor `flows` includes `opening`, whose place depends on the whole set. */
  start: bigint;
  flows: bigint;
  opening: bigint;
  firstValuedOn: number;
}

/** One member in one window, with what its warnings need. */
export interface Row extends Tally {
  rates: RateUse[];
  awaitsValuation: boolean;
  staleValuation: boolean;
}

/** An account's rows, in the order of its members. Null where a member has nothing in the window. */
export type Rows = readonly (Row | null)[];

export const emptyRow = (): Row => ({
  measured: 0,
  leftOut: 0,
  count: 0,
  value: 0n,
  liabilities: 0n,
  waiting: 0n,
  start: 0n,
  flows: 0n,
  opening: 0n,
  firstValuedOn: NEVER,
  rates: [],
  awaitsValuation: false,
  staleValuation: false,
});

export function addTo(sum: Tally, part: Tally): void {
  sum.measured += part.measured;
  sum.leftOut += part.leftOut;
  sum.count += part.count;
  if (part.firstValuedOn < sum.firstValuedOn) sum.firstValuedOn = part.firstValuedOn;
  // Most amounts are zero, and adding BigInts allocates.
  if (part.value) sum.value += part.value;
  if (part.liabilities) sum.liabilities += part.liabilities;
  if (part.waiting) sum.waiting += part.waiting;
  if (part.start) sum.start += part.start;
  if (part.flows) sum.flows += part.flows;
  if (part.opening) sum.opening += part.opening;
}

/** Nothing is held, moved or awaited. */
export const isIdle = ({ count, start, flows, opening, waiting }: Tally): boolean =>
  count === 0 && !start && !flows && !opening && !waiting;

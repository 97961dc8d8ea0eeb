import type { LinkStatus } from '../schemas/accounts';
import type { AssetClass } from '../schemas/holdings';
import type { TransactionKind } from '../schemas/transactions';
import type { Series, Span } from './series';

// A book is one portfolio as the engine reads it: days are day numbers and amounts are cents. Nothing in
// it changes. An edit makes a new book that shares the untouched accounts, and what was derived from them.

export interface BookHolding {
  id: string;
  name: string;
  assetClass: AssetClass;
  strategy: string | null;
  currency: string;
  alreadyOwned: boolean;
  valuations: Series;
}

export interface BookTransaction {
  id: string;
  day: number;
  kind: TransactionKind;
  cents: bigint;
  currency: string;
  holdingId: string | null;
  category: string | null;
  groupingId: string | null;
  household: boolean;
  note: string | null;
}

export interface BookAccount {
  id: string;
  name: string;
  institution: string;
  currency: string;
  advisor: string | null;
  linkStatus: LinkStatus | null;
  balanceDay: number | null;
  holdings: readonly BookHolding[];
  /** Oldest first. */
  transactions: readonly BookTransaction[];
}

export interface BookGrouping {
  id: string;
  name: string;
  holdingIds: readonly string[];
}

export interface BookBenchmark {
  id: string;
  symbol: string;
  currency: string | null;
  closes: Series;
}

/** The days whose rates an edit may have changed. */
export interface RateEdit extends Span {
  edition: number;
}

export interface BookRates {
  /** By `pairKey`, scaled by 10^12. */
  pairs: ReadonlyMap<string, Series>;
  /** Oldest first. What was converted on other days need not be converted again. */
  edits: readonly RateEdit[];
}

/** Returns what `make` gave before under this key, if the host has kept it. `rows` says how large it gets. */
export type Remember = <Value extends object>(key: string, rows: number, make: () => Value) => Value;

export interface Book {
  accounts: readonly BookAccount[];
  groupings: readonly BookGrouping[];
  benchmarks: readonly BookBenchmark[];
  rates: BookRates;
  remember: Remember;
}

/** Runs `derive` once for each part of a book, and lets the result go with that part. */
export function derived<Part extends object, Value>(derive: (part: Part) => Value): (part: Part) => Value {
  const results = new WeakMap<Part, Value>();
  return (part) => {
    let result = results.get(part);
    if (result === undefined) results.set(part, (result = derive(part)));
    return result;
  };
}

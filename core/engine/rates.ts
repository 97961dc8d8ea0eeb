import { dayFromNumber, dayNumber } from '../calendar/days';
import { monthsBefore } from '../calendar/periods';
import { RATE_SCALE, powerOfTen } from '../money/decimal';
import { type Book, type BookRates, derived } from './book';
import { CENT, type Fraction } from './precise';
import { NEVER, indexOn } from './series';

const RATE_ONE = powerOfTen(RATE_SCALE);
const SHORTEST_MONTH = 28;

/** Turns cents into a precise amount of the report's currency. */
export interface Rate extends Fraction {
  /** NEVER for the report's own currency, which needs no rate. */
  day: number;
  /** It is over a month older than the day that it was asked for. */
  stale: boolean;
}

export type RateOn = (currency: string, day: number) => Rate | null;

type Quote = Fraction & { day: number };

const SAME_CURRENCY: Rate = { top: CENT, bottom: 1n, day: NEVER, stale: false };

export const pairKey = (base: string, quote: string): string => base + quote;

/** For each currency, those that it has a rate with, in alphabetical order. */
const partnersOf = derived((rates: BookRates) => {
  const partners = new Map<string, string[]>();
  for (const key of rates.pairs.keys()) {
    const pair = [key.slice(0, 3), key.slice(3)] as const;
    for (const [one, other] of [pair, pair.toReversed()] as (typeof pair)[]) {
      partners.set(one, [...new Set(partners.get(one)).add(other)].sort());
    }
  }
  return partners;
});

const fresher = (first: Quote | null, second: Quote | null): Quote | null =>
  second && (!first || second.day > first.day) ? second : first;

function stored(rates: BookRates, base: string, quote: string, day: number): Quote | null {
  const series = rates.pairs.get(pairKey(base, quote));
  const index = series ? indexOn(series.days, day) : -1;
  return series && index >= 0
    ? { top: series.values[index]!, bottom: RATE_ONE, day: series.days[index]! }
    : null;
}

function directOrInverse(rates: BookRates, from: string, to: string, day: number): Quote | null {
  const opposite = stored(rates, to, from, day);
  const inverse = opposite && { top: opposite.bottom, bottom: opposite.top, day: opposite.day };
  return fresher(stored(rates, from, to, day), inverse);
}

/** The freshest wins. Ties go to direct, then inverse, then crossed. */
function findRate(rates: BookRates, from: string, to: string, day: number): Rate | null {
  let best = directOrInverse(rates, from, to, day);
  for (const via of partnersOf(rates).get(from) ?? []) {
    if (best?.day === day) break;
    const second = directOrInverse(rates, via, to, day);
    const first = second && directOrInverse(rates, from, via, day);
    if (!first || !second) continue;
    const older = Math.min(first.day, second.day);
    best = fresher(best, { top: first.top * second.top, bottom: first.bottom * second.bottom, day: older });
  }
  if (!best) return null;
  const stale = day - best.day > SHORTEST_MONTH && best.day < dayNumber(monthsBefore(dayFromNumber(day), 1));
  const top = best.top * CENT;
  const [whole, bottom] = top % best.bottom === 0n ? [top / best.bottom, 1n] : [top, best.bottom];
  return { top: whole, bottom, day: best.day, stale };
}

/** Finds rates into one currency, each once. Make one for a report. */
export function ratesInto(book: Book, target: string): RateOn {
  const found = new Map<string, Map<number, Rate | null>>();
  return (currency, day) => {
    if (currency === target) return SAME_CURRENCY;
    let byDay = found.get(currency);
    if (!byDay) found.set(currency, (byDay = new Map()));
    let rate = byDay.get(day);
    if (rate === undefined) byDay.set(day, (rate = findRate(book.rates, currency, target, day)));
    return rate;
  };
}

export const applyRate = (cents: bigint, rate: Rate): bigint =>
  rate.bottom === 1n ? cents * rate.top : (cents * rate.top) / rate.bottom;

/** How one currency was converted. Each day is NEVER if there is none. */
export interface RateUse {
  currency: string;
  earliest: number;
  latest: number;
  /** The first days that found no rate, and a stale one. */
  missingOn: number;
  staleOn: number;
}

export function useOf(uses: RateUse[], currency: string): RateUse {
  for (const use of uses) if (use.currency === currency) return use;
  const use = { currency, earliest: NEVER, latest: -NEVER, missingOn: NEVER, staleOn: NEVER };
  uses.push(use);
  return use;
}

/** Converts cents at the rate for `day`, and notes how in `uses`. Null without a rate. Zero needs none. */
export function convert(
  rateOn: RateOn,
  cents: bigint,
  currency: string,
  day: number,
  uses: RateUse[],
): bigint | null {
  if (cents === 0n) return 0n;
  const rate = rateOn(currency, day);
  if (rate === SAME_CURRENCY) return cents * CENT;
  const use = useOf(uses, currency);
  if (!rate) {
    use.missingOn = Math.min(use.missingOn, day);
    return null;
  }
  use.earliest = Math.min(use.earliest, rate.day);
  use.latest = Math.max(use.latest, rate.day);
  if (rate.stale) use.staleOn = Math.min(use.staleOn, day);
  return applyRate(cents, rate);
}

export function mergeUses(into: RateUse[], uses: readonly RateUse[]): void {
  for (const use of uses) {
    const merged = useOf(into, use.currency);
    merged.earliest = Math.min(merged.earliest, use.earliest);
    merged.latest = Math.max(merged.latest, use.latest);
    merged.missingOn = Math.min(merged.missingOn, use.missingOn);
    merged.staleOn = Math.min(merged.staleOn, use.staleOn);
  }
}

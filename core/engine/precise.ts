import { absolute, divideRounded, formatCents, formatScaled, powerOfTen } from '../money/decimal';

/** Converted amounts carry 18 digits past the cent, and are rounded once, for output. */
export const CENT = powerOfTen(18);

// Each division drops less than one unit. Allowing for that keeps an exact half cent a half, and a zero zero.
const DIVISION_LOSS = 500_000n;
const ROUND_UP = CENT / 2n + DIVISION_LOSS;

const RATIO_SCALE = 6;
const RATIO_ONE = powerOfTen(RATIO_SCALE);

/** Half away from zero. */
export const toCents = (precise: bigint): bigint =>
  precise < 0n ? (precise - ROUND_UP) / CENT : (precise + ROUND_UP) / CENT;

export const amountText = (precise: bigint): string =>
  precise === 0n ? '0.00' : formatCents(toCents(precise));

export interface Fraction {
  top: bigint;
  bottom: bigint;
}

/** A part of a precise amount. Null, which reads "n/a", unless the whole is positive. */
export const fractionOf = (part: bigint, whole: bigint): Fraction | null =>
  whole > DIVISION_LOSS ? { top: part, bottom: whole } : null;

export const subtract = (left: Fraction, right: Fraction): Fraction => ({
  top: left.top * right.bottom - right.top * left.bottom,
  bottom: left.bottom * right.bottom,
});

export const ratioText = (ratio: Fraction | null): string | null =>
  ratio && formatScaled(divideRounded(ratio.top * RATIO_ONE, ratio.bottom), RATIO_SCALE);

export const descending = (left: bigint, right: bigint): number => (left > right ? -1 : left < right ? 1 : 0);

/** Rounds parts to cents that add up to their rounded sum. The odd cents go to those nearest a half. */
export function apportion(parts: readonly bigint[]): bigint[] {
  const cents = parts.map(toCents);
  const sum = (values: readonly bigint[]): bigint => values.reduce((total, value) => total + value, 0n);
  const shortfall = toCents(sum(parts)) - sum(cents);
  if (shortfall === 0n) return cents;
  const step = shortfall > 0n ? 1n : -1n;
  const nearest = parts
    .map((part, index) => ({ index, remainder: (part - cents[index]! * CENT) * step }))
    .filter(({ remainder }) => remainder > 0n)
    .sort((left, right) => descending(left.remainder, right.remainder));
  for (const { index } of nearest.slice(0, Number(absolute(shortfall)))) cents[index]! += step;
  return cents;
}

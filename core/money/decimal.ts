/** Exact decimals: strings on the wire, scaled BigInt in calculations. */
export const AMOUNT_SCALE = 2;
export const QUANTITY_SCALE = 8;
export const RATE_SCALE = 12;

export const absolute = (value: bigint): bigint => (value < 0n ? -value : value);

export const powerOfTen = (exponent: number): bigint => 10n ** BigInt(exponent);

/** Rounds half away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const magnitude = (absolute(dividend) * 2n + absolute(divisor)) / (absolute(divisor) * 2n);
  return dividend < 0n !== divisor < 0n ? -magnitude : magnitude;
}

/** `parseScaled('-12.5', 2)` is `-1250n`. Digits past the scale are rounded. */
export function parseScaled(decimal: string, scale: number): bigint {
  const [whole = '', fraction = ''] = decimal.split('.');
  const digits = BigInt(whole + fraction.padEnd(scale, '0'));
  return fraction.length > scale ? divideRounded(digits, powerOfTen(fraction.length - scale)) : digits;
}

/** `formatScaled(-1250n, 2)` is `'-12.50'`. */
export function formatScaled(value: bigint, scale: number): string {
  const digits = absolute(value)
    .toString()
    .padStart(scale + 1, '0');
  const point = digits.length - scale;
  return `${value < 0n ? '-' : ''}${digits.slice(0, point)}${scale > 0 ? '.' : ''}${digits.slice(point)}`;
}

export const parseCents = (amount: string): bigint => parseScaled(amount, AMOUNT_SCALE);

export const formatCents = (cents: bigint): string => formatScaled(cents, AMOUNT_SCALE);

export const trimZeros = (decimal: string): string =>
  decimal.includes('.') ? decimal.replace(/\.?0*$/, '') : decimal;

/** Exact fractions, for a reference that never rounds until the end. */
export type Exact = readonly [top: bigint, bottom: bigint];

export const ZERO: Exact = [0n, 1n];
export const ONE: Exact = [1n, 1n];

function reduced(top: bigint, bottom: bigint): Exact {
  let [a, b] = [top < 0n ? -top : top, bottom < 0n ? -bottom : bottom];
  while (b) [a, b] = [b, a % b];
  const divisor = bottom < 0n ? -a : a;
  return [top / divisor, bottom / divisor];
}

export function exact(decimal: string | number): Exact {
  const [whole, fraction = ''] = String(decimal).split('.');
  return reduced(BigInt(whole + fraction), 10n ** BigInt(fraction.length));
}

export const sum = (parts: Exact[]): Exact =>
  parts.reduce(([a, b], [c, d]) => reduced(a * d + c * b, b * d), ZERO);
export const negative = ([top, bottom]: Exact): Exact => [-top, bottom];
export const size = (value: Exact): Exact => (value[0] < 0n ? negative(value) : value);
export const times = ([a, b]: Exact, [c, d]: Exact): Exact => reduced(a * c, b * d);
export const over = ([a, b]: Exact, [c, d]: Exact): Exact => reduced(a * d, b * c);

/** Half away from zero. */
export function written(value: Exact, decimals: number): string {
  const [top, bottom] = size(value);
  const units = (top * 10n ** BigInt(decimals) * 2n + bottom) / (bottom * 2n);
  const digits = units.toString().padStart(decimals + 1, '0');
  return `${value[0] < 0n && units > 0n ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

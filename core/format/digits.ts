import { absolute, divideRounded, formatScaled, parseScaled, powerOfTen, RATE_SCALE } from '../money/decimal';

const MINUS = '−';

/** The rounded digits of |value| × 10^shift. A float would lose cents, and Hermes lacks parts of Intl. */
export function digitsOf(value: string, decimals: number, shift = 0): { whole: string; fraction: string } {
  const size = absolute(parseScaled(value, RATE_SCALE));
  const rounded = divideRounded(size, powerOfTen(RATE_SCALE - decimals - shift));
  const [whole = '', fraction = ''] = formatScaled(rounded, decimals).split('.');
  return { whole, fraction };
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** The sign for `figure`, the rounded text of `value`. What rounds to zero has none. */
export function signOf(value: string, figure: string, signed = false): string {
  if (!isNonZero(figure)) return '';
  if (value.startsWith('-')) return MINUS;
  return signed ? '+' : '';
}

export const isNonZero = (figure: string | null | undefined): figure is string => /[1-9]/.test(figure ?? '');

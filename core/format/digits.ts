const MINUS = '−';
const DECIMAL = /^[+-]?(\d+)(?:\.(\d+))?$/;

/**
 * The digits of |value| × 10^shift, rounded half away from zero. It works on the text, because a float
 * loses cents on large amounts and Hermes lacks parts of Intl.
 */
export function digitsOf(value: string, decimals: number, shift = 0): { whole: string; fraction: string } {
  const match = DECIMAL.exec(value);
  if (!match) throw new RangeError('Only a decimal string can be formatted');
  const [, whole = '', fraction = ''] = match;
  const keptLength = whole.length + shift + decimals;
  const all = (whole + fraction).padEnd(keptLength, '0');
  const roundsUp = (all[keptLength] ?? '0') >= '5';
  const kept = BigInt(all.slice(0, Math.max(keptLength, 0)) || '0') + BigInt(roundsUp);
  const text = kept.toString().padStart(decimals + 1, '0');
  return { whole: text.slice(0, text.length - decimals), fraction: text.slice(text.length - decimals) };
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** The sign for `figure`, the rounded text of `value`. What rounds to zero has none. */
export function signOf(value: string, figure: string, signed = false): string {
  if (!/[1-9]/.test(figure)) return '';
  if (value.startsWith('-')) return MINUS;
  return signed ? '+' : '';
}

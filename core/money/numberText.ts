import { isCurrency } from './currencies';
import { formatScaled, trimZeros } from './decimal';

export type DecimalMark = 'point' | 'comma';

export interface NumberReadings {
  /** The number as a plain decimal under each mark; null where that mark makes no sense of it. */
  point: string | null;
  comma: string | null;
  /** The currency sign or code written with it. */
  currencySign: string | null;
}

const MAX_LENGTH = 64;
const SIGN = String.raw`[A-Za-z]{0,3}\p{Sc}|[A-Za-z]{3}|[Kk]r\.?|S?Fr\.?|zł|Kč|Ft`;
// Spreadsheets put the minus or the bracket on either side of the currency sign.
const DECORATED = new RegExp(
  String.raw`^([-+(]?)\s*(${SIGN})?\s*([-+(]?)\s*([\d.,]+(?:[\s'’][\d.,]+)*)(?:[Ee]([-+]?\d\d?))?\s*([-)]?)\s*(${SIGN})?\s*(\)?)$`,
  'u',
);
const NEGATIVE_BY_MARKS: Record<string, boolean> = { '': false, '+': false, '-': true, '()': true };

function shapeWith(decimalMark: string, groupMark: string): RegExp {
  const group = `[${groupMark}\\s'’]`;
  const thousands = `[1-9]\\d{0,2}(?:${group}\\d{3})+`;
  const lakhs = `[1-9]\\d?(?:${group}\\d{2})+${group}\\d{3}`;
  return new RegExp(`^(?=.*\\d)(${thousands}|${lakhs}|\\d*)(?:[${decimalMark}](\\d*))?$`);
}

const SHAPES: Record<DecimalMark, RegExp> = { point: shapeWith('.', ','), comma: shapeWith(',', '.') };

function plainDecimal(digits: string, mark: DecimalMark, negative: boolean, exponent: number): string | null {
  const [, grouped, fraction = ''] = SHAPES[mark].exec(digits) ?? [];
  // A spreadsheet writes 123456789012 as 1.23457E+11, and the missing digits are not zeros.
  if (grouped === undefined || exponent > fraction.length) return null;
  const magnitude = trimZeros(
    formatScaled(BigInt(grouped.replace(/\D/g, '') + fraction), fraction.length - exponent),
  );
  return negative && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

/** Every way to read a number as people write it: 1,234.50, 1 234,50, (1'200), € -5, 12.50-. Null if it is none. */
export function numberReadings(text: string): NumberReadings | null {
  const parts = text.length <= MAX_LENGTH ? DECORATED.exec(text.trim().replace(/[−–]/g, '-')) : null;
  if (!parts) return null;
  const [, outer = '', before, inner = '', digits = '', exponent = '0', after = '', behind, last = ''] =
    parts;
  const negative = NEGATIVE_BY_MARKS[outer + inner + after + last];
  const codes = [before, behind].filter((sign) => sign !== undefined && /^(?!SFr)[a-z]{3}$/i.test(sign));
  if (negative === undefined || !codes.every((code) => code && isCurrency(code.toUpperCase()))) return null;
  const point = plainDecimal(digits, 'point', negative, Number(exponent));
  const comma = plainDecimal(digits, 'comma', negative, Number(exponent));
  return point === null && comma === null ? null : { point, comma, currencySign: behind ?? before ?? null };
}

/** Which mark is in a number that reads two ways, such as 1,234 or 1.234. */
export const markIn = (text: string): DecimalMark => (text.includes(',') ? 'comma' : 'point');

/**
 * Reads one typed number. In 1,234 or 1.234 the user's own decimal mark is taken at its word; the other one
 * separates thousands, unless the field could hold three decimals and it is anyone's guess.
 */
export function readTypedNumber(
  text: string,
  maxDecimals: number,
  ownMark: DecimalMark = 'point',
): { value: string } | { problem: string } {
  const readings = numberReadings(text);
  const value = readings?.[ownMark] ?? readings?.point ?? readings?.comma;
  if (!readings || value == null) return { problem: 'Enter a number, such as 1,234.50 or 1 234,50' };
  const readsTwoWays =
    readings.point !== null && readings.comma !== null && readings.point !== readings.comma;
  if (readsTwoWays && markIn(text) !== ownMark && maxDecimals >= 3)
    return {
      problem: 'This could be thousands or decimals. Leave out the separator, or add a final 0 for decimals',
    };
  if ((value.split('.')[1] ?? '').length > maxDecimals)
    return { problem: `Use at most ${maxDecimals} decimals` };
  return { value };
}

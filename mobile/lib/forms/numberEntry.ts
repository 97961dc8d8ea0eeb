import { AMOUNT_SCALE, QUANTITY_SCALE, RATE_SCALE } from '@family-office/core/money/decimal';
import { readTypedNumber, type DecimalMark } from '@family-office/core/money/numberText';

export type NumberKind = 'amount' | 'quantity' | 'rate';

export const DECIMALS: Record<NumberKind, number> = {
  amount: AMOUNT_SCALE,
  quantity: QUANTITY_SCALE,
  rate: RATE_SCALE,
};

/** What a form holds while its text is no number. No schema accepts it, so it cannot be saved. */
const UNREADABLE = 'NaN';

export interface NumberEntry {
  text: string;
  /** A plain decimal, empty, or `UNREADABLE`. */
  value: string;
  problem?: string;
}

export function entryOf(text: string, kind: NumberKind, mark: DecimalMark): NumberEntry {
  if (text.trim() === '') return { text, value: '' };
  const reading = readTypedNumber(text, DECIMALS[kind], mark);
  return 'value' in reading
    ? { text, value: reading.value }
    : { text, value: UNREADABLE, problem: reading.problem };
}

/** A stored value, written without thousands separators so that editing a digit cannot change how it reads. */
export const textOf = (value: string, mark: DecimalMark): string =>
  mark === 'comma' ? value.replace('.', ',') : value;

export const isReadNumber = (value: string): boolean => value !== '' && value !== UNREADABLE;

import { z } from 'zod';
import {
  AMOUNT_SCALE,
  QUANTITY_SCALE,
  RATE_SCALE,
  formatScaled,
  parseScaled,
  trimZeros,
} from '../money/decimal';

type DecimalSchema = z.ZodType<string, string | number>;

interface DecimalRule {
  scale: number;
  wholeDigits: number;
  /** Rates and closes arrive with any precision; an amount with extra decimals is a mistake. */
  rounds?: boolean;
}

const PLAIN_DECIMAL = /^-?(\d+)(?:\.(\d+))?$/;
const DIGITS_IN_A_DOUBLE = 15;

// String() writes the smallest numbers with an exponent.
function numberAsText(value: number): string {
  const [, sign, first, rest = '', exponent] = /^(-?)(\d)(?:\.(\d+))?e-(\d+)$/.exec(String(value)) ?? [];
  return first ? `${sign}0.${'0'.repeat(Number(exponent) - 1)}${first}${rest}` : String(value);
}

function problemWith(text: string, wasNumber: boolean, rule: DecimalRule): string | null {
  const [, whole, fraction = ''] = (text.length <= 64 && PLAIN_DECIMAL.exec(text)) || [];
  if (whole === undefined) return 'Must be a number, such as 1234.50';
  if (whole.length > rule.wholeDigits) return `Use at most ${rule.wholeDigits} digits before the point`;
  if (rule.rounds) return null;
  const decimals = fraction.replace(/0+$/, '').length;
  if (decimals > rule.scale) return `Use at most ${rule.scale} decimals`;
  if (wasNumber && whole.length + decimals > DIGITS_IN_A_DOUBLE)
    return 'Too long to be exact as a JSON number; send it as a string';
  return null;
}

const decimalSchema = (rule: DecimalRule): DecimalSchema =>
  z.union([z.string(), z.number()], 'Enter a number').transform((input, context) => {
    const text = typeof input === 'number' ? numberAsText(input) : input.trim();
    const message = problemWith(text, typeof input === 'number', rule);
    if (message) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    const exact = formatScaled(parseScaled(text, rule.scale), rule.scale);
    return rule.scale === AMOUNT_SCALE ? exact : trimZeros(exact);
  });

const positive = (schema: DecimalSchema): DecimalSchema =>
  schema.refine((decimal) => Number(decimal) > 0, 'Must be more than zero');

export const amountSchema = decimalSchema({ scale: AMOUNT_SCALE, wholeDigits: 16 });
export const positiveAmountSchema = positive(amountSchema);
export const nonZeroAmountSchema = amountSchema.refine((amount) => Number(amount) !== 0, 'Cannot be zero');
export const quantitySchema = decimalSchema({ scale: QUANTITY_SCALE, wholeDigits: 18 });
/** An exchange rate or a benchmark's close. */
export const rateSchema = positive(decimalSchema({ scale: RATE_SCALE, wholeDigits: 12, rounds: true }));

/** Any decimal in an answer. */
export const decimalTextSchema = z.string().regex(PLAIN_DECIMAL);

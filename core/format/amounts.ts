import { QUANTITY_SCALE, trimZeros } from '../money/decimal';
import { digitsOf, groupThousands, signOf } from './digits';

/** What Stealth shows for every amount and quantity, whatever its size or sign. */
export const STEALTH_MASK = '•••••';
/** What a period before any data shows. */
export const BLANK = '–';

/** `exact` is $1,234.50, `whole` is $1,235 and `compact` is $1.23K. */
export type AmountForm = 'exact' | 'whole' | 'compact';

export interface AmountOptions {
  form?: AmountForm;
  /** Puts a plus before a positive amount, for changes and gains. */
  signed?: boolean;
  masked?: boolean;
}

// Each sign stands for one currency only. Any other currency shows its ISO code.
const CURRENCY_SIGNS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: 'JP¥',
  CNY: 'CN¥',
  INR: '₹',
  ILS: '₪',
  KRW: '₩',
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  HKD: 'HK$',
  MXN: 'MX$',
  NZD: 'NZ$',
  SGD: 'S$',
};
const NO_BREAK_SPACE = '\u00a0';
const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

function exactFigure(value: string): string {
  const { whole, fraction } = digitsOf(value, 2);
  return `${groupThousands(whole)}.${fraction}`;
}

function trimmedFigure(value: string, decimals: number, shift = 0): string {
  const { whole, fraction } = digitsOf(value, decimals, shift);
  return trimZeros(`${groupThousands(whole)}.${fraction}`);
}

/** Under 100 the cents stay, since dropping them would misstate the amount by a visible share. */
function wholeFigure(value: string): string {
  const cents = digitsOf(value, 2);
  if (cents.whole.length <= 2 && cents.fraction !== '00') return exactFigure(value);
  return groupThousands(digitsOf(value, 0).whole);
}

/** Three significant digits. */
function compactFigure(value: string): string {
  const length = digitsOf(value, 0).whole.length;
  if (length <= 3) return wholeFigure(value);
  const rounded = digitsOf(value, 0, 3 - length).whole + '0'.repeat(length - 3);
  const step = Math.min(Math.floor((rounded.length - 1) / 3), COMPACT_SUFFIXES.length - 1);
  return `${trimmedFigure(rounded, 2, -3 * step)}${COMPACT_SUFFIXES[step]}`;
}

const FIGURES: Record<AmountForm, (value: string) => string> = {
  exact: exactFigure,
  whole: wholeFigure,
  compact: compactFigure,
};

/** Writes a decimal string as money. `null` is a blank, which Stealth leaves blank. */
export function formatAmount(value: string | null, currency: string, options: AmountOptions = {}): string {
  if (value === null) return BLANK;
  if (options.masked) return STEALTH_MASK;
  const figure = FIGURES[options.form ?? 'exact'](value);
  const currencySign = CURRENCY_SIGNS[currency] ?? `${currency}${NO_BREAK_SPACE}`;
  return `${signOf(value, figure, options.signed)}${currencySign}${figure}`;
}

/** Writes a number without trailing zeros: 1,250.5. */
export function formatNumber(value: string, decimals: number): string {
  const figure = trimmedFigure(value, decimals);
  return `${signOf(value, figure)}${figure}`;
}

export function formatQuantity(value: string | null, options: { masked?: boolean } = {}): string {
  if (value === null) return BLANK;
  return options.masked ? STEALTH_MASK : formatNumber(value, QUANTITY_SCALE);
}

/** "1 holding", "2,000 holdings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupThousands(String(count))} ${count === 1 ? singular : plural}`;
}

import { isCurrency } from '@family-office/core/money/currencies';
import { RowProblem } from './sheet';

/** Signs that name one currency. Others, such as $ and kr, are shared by several. */
const CURRENCY_OF_SIGN: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  '₩': 'KRW',
  '₪': 'ILS',
  '₺': 'TRY',
  '₽': 'RUB',
  zł: 'PLN',
  Kč: 'CZK',
  Ft: 'HUF',
  US$: 'USD',
  A$: 'AUD',
  AU$: 'AUD',
  C$: 'CAD',
  CA$: 'CAD',
  HK$: 'HKD',
  NZ$: 'NZD',
  S$: 'SGD',
  R$: 'BRL',
  Fr: 'CHF',
  'Fr.': 'CHF',
  SFr: 'CHF',
  'SFr.': 'CHF',
};

const shortSigns = new Map<string, string | undefined>();

function shortSignOf(currency: string): string | undefined {
  if (!shortSigns.has(currency)) {
    const format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    });
    shortSigns.set(currency, format.formatToParts(1).find(({ type }) => type === 'currency')?.value);
  }
  return shortSigns.get(currency);
}

export function currencyNamedBy(sign: string | null): string | null {
  if (!sign) return null;
  return CURRENCY_OF_SIGN[sign] ?? (isCurrency(sign.toUpperCase()) ? sign.toUpperCase() : null);
}

/** €1,200 must never be stored as 1,200 dollars. */
export function refuseOtherSign(sign: string | null, currency: string): void {
  if (
    !sign ||
    currencyNamedBy(sign) === currency ||
    sign.toLowerCase().replace('.', '') === shortSignOf(currency)
  )
    return;
  throw new RowProblem(
    `The amount is marked ${sign}, but its currency would be ${currency}. Correct it, or give a currency column.`,
  );
}

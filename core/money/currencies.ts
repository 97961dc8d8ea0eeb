import currencyCodes from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
}

const NOT_MONEY = ['XTS', 'XXX'];
const MISSING_FROM_PACKAGE: Currency[] = [{ code: 'XCG', name: 'Caribbean Guilder' }];

/** ISO 4217, by code. */
export const CURRENCIES: readonly Currency[] = currencyCodes.data
  .filter(({ code }) => !NOT_MONEY.includes(code))
  .map(({ code, currency }) => ({ code, name: currency }))
  .concat(MISSING_FROM_PACKAGE)
  .sort((a, b) => (a.code < b.code ? -1 : 1));

const CODES = new Set(CURRENCIES.map(({ code }) => code));

export const isCurrency = (code: string): boolean => CODES.has(code);

import type { AssetClass } from '../schemas/holdings';
import type { Position } from './model';
import { anyOf, plainText } from './text';

const COMPANY = anyOf('inc, corp, corporation, plc, ltd, ag, nv, sa, adr');
const BOND_TERMS = /\d%|\bdue\b/i;
// United States money market funds have five-letter symbols that end so.
const MONEY_FUND_SYMBOL = /^[A-Z]{3}XX$/;

const CLASSES_BY_NAME: [AssetClass, RegExp][] = [
  ['cash', anyOf('money market, money mkt, money fund, cash(?! flow| cows), sweep, fdic')],
  [
    'fixed_income',
    anyOf(
      'bonds?, bd, treasury, treas, t bills?, fixed income, muni, municipal, gilts?, tips, certificate of deposit',
    ),
  ],
  ['real_estate', anyOf('reits?, real estate, property')],
  ['private_equity', anyOf('private equity, venture, buyout')],
  [
    'alternative',
    anyOf('gold(?! miners), silver, commodit\\w+, bitcoin, ethereum, crypto\\w*, hedge fund, futures'),
  ],
];

export function guessAssetClass({ name, symbol }: Pick<Position, 'name' | 'symbol'>): AssetClass {
  if (symbol && MONEY_FUND_SYMBOL.test(symbol)) return 'cash';
  const plainName = plainText(name);
  const named = CLASSES_BY_NAME.find(([, pattern]) => pattern.test(plainName))?.[0];
  if (named !== 'cash' && BOND_TERMS.test(name)) return 'fixed_income';
  // A company is a share, whatever it trades in.
  if (COMPANY.test(plainName) && !/\b(fund|etf|reit)\b/.test(plainName)) return 'equity';
  return named ?? (symbol || /\b(fund|index|stock|equity|etf)\b/.test(plainName) ? 'equity' : 'other');
}

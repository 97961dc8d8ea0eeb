import { TRANSFER_CATEGORY } from '../ledger/transactionRules';
import type { AccountType } from '../schemas/accounts';
import type { TransactionKind } from '../schemas/transactions';
import { anyOf } from './text';

/** What an entry is, going by its words alone. */
export interface Reading {
  kind: TransactionKind;
  category: string;
  household: boolean;
  /** `unknown` says nothing, `transfer` speaks of moving money, and `known` is neither of these. */
  wording: 'known' | 'transfer' | 'unknown';
}

export const TRADE_CATEGORY = 'Trade';
export const ADJUSTMENT_CATEGORY = 'Adjustment';
export const LOAN_CATEGORY = 'Loan payments';
export const SALARY_CATEGORY = 'Salary';
const UNCATEGORISED = 'Uncategorised';

const TRANSFER = anyOf(
  'transfer\\w*, xfer, tfr, wire, funds received, contribution, withdrawal, rollover, journal, to savings, from savings',
);
const CARD_PAYMENT = anyOf('payment, pymt, pmt, autopay, epay\\w*, thank you, direct debit, payoff');
const PAYS_A_CARD = anyOf('credit card, credit crd, card payment(?! to), visa payment, amex, autopay');
const PAYS_A_LOAN = anyOf('mortgage, loan, heloc');
const INTEREST = anyOf('interest, int paid, int earned, coupon, finance charge');
const DIVIDEND = anyOf('dividends?, div, distribution, cap(?:ital)? gains?');
const FEE = anyOf(
  'fees?, service charge, overdraft(?! protection| transfer), commission, withholding, foreign tax',
);
const REFUND = anyOf('refund, reversal, returned, chargeback');
const FEE_GIVEN_BACK = anyOf('waive\\w*, rebate, reversed, reimburse\\w*, credit, adjustment');
const NAMES_A_RETURN = anyOf('interest, dividends?');
/** In the text of a transfer, these name an account or the reason for it. */
const NOT_A_RETURN = new RegExp(
  anyOf(
    'high interest(?: savings?)?, (?:interest|dividend) (?:checking|chequing|savings?|account|bearing), no fee, fee free, distribution',
  ),
  'g',
);
const BUY = anyOf('buy, bought, (?<!card |pos )purchased?, reinvest\\w*, subscription');
const SELL = anyOf('sell, sold, sale, redemption, redeemed, matured, maturity');
const CASH_MOVE = anyOf('deposit, ach, eft, check, atm, debit card, bill ?pay');

const INCOME: [string, RegExp][] = [
  [SALARY_CATEGORY, anyOf('salary, payroll, wages?, paycheck, direct dep\\w*, bonus')],
  ['Pension', anyOf('pension, social security, annuity')],
  ['Rent', anyOf('rent, rental, tenant')],
  ['Tax refund', anyOf('tax ref\\w*, irs, hmrc')],
];

const SPENDING: [string, RegExp][] = [
  ['Education', anyOf('tuition, school, university, college, daycare, nursery')],
  ['Insurance', anyOf('insurance, assurance, geico')],
  ['Taxes', anyOf('tax, taxes, irs, hmrc')],
  [
    'Groceries',
    anyOf('grocer\\w*, supermarket, whole foods, trader joe\\w*, safeway, kroger, aldi, lidl, tesco'),
  ],
  ['Dining', anyOf('restaurant, coffee, cafe, starbucks, bistro, pizza, bakery, doordash, uber eats, grill')],
  ['Travel', anyOf('airlines?, airways, hotels?, airbnb, resort, cruise, travel')],
  ['Transport', anyOf('fuel, gas station, petrol, uber, lyft, taxi, parking, transit, railway, toll')],
  [
    'Utilities',
    anyOf('utility, utilities, electric\\w*, water, energy, internet, broadband, wireless, telecom'),
  ],
  ['Health', anyOf('pharmacy, medical, dental, clinic, hospital, doctor, gym, fitness')],
  ['Housing', anyOf('rent, hoa, landlord, plumb\\w+, cleaning, landscap\\w+')],
  ['Staff', anyOf('payroll, salary, nanny, housekeeper')],
  ['Giving', anyOf('donation, charity, foundation')],
  ['Professional services', anyOf('legal, attorney, solicitor, accountant, accounting')],
  ['Entertainment', anyOf('netflix, spotify, cinema, theat(?:er|re), tickets?, club')],
  ['Shopping', anyOf('amazon, amzn, walmart, costco, target, shop, store, books, boutique')],
];

const categoryIn = (table: [string, RegExp][], text: string): string | undefined =>
  table.find(([, pattern]) => pattern.test(text))?.[0];

const known = (kind: TransactionKind, category: string, household = false): Reading => ({
  kind,
  category,
  household,
  wording: 'known',
});

const flow = (moneyIn: boolean, wording: Reading['wording']): Reading => ({
  kind: moneyIn ? 'contribution' : 'withdrawal',
  category: TRANSFER_CATEGORY,
  household: false,
  wording,
});

/** Interest, dividends and fees are part of the return, so they are never household. */
function readReturn(text: string, moneyIn: boolean): Reading | undefined {
  if (INTEREST.test(text)) return known(moneyIn ? 'income' : 'expense', 'Interest');
  if (FEE.test(text)) return known('expense', 'Fees');
  if (DIVIDEND.test(text) && moneyIn) return known('income', 'Dividends');
  return undefined;
}

function readEveryday(text: string, moneyIn: boolean, isCard: boolean): Reading {
  const movesMoney = TRANSFER.test(text) || (!moneyIn && !isCard && PAYS_A_CARD.test(text));
  const household = (kind: TransactionKind, category: string | undefined): Reading => ({
    ...known(kind, category ?? UNCATEGORISED, true),
    ...(movesMoney ? { wording: 'transfer' } : !category && { wording: 'unknown' }),
  });

  if (!moneyIn) {
    if (PAYS_A_LOAN.test(text) && !FEE.test(text))
      return { ...known('expense', LOAN_CATEGORY, true), wording: 'transfer' };
    const category = categoryIn(SPENDING, text);
    const reading = (!category && readReturn(text, false)) || household('expense', category);
    // What a card pays for is a purchase, even if the same sum arrives somewhere else.
    return isCard && !movesMoney ? { ...reading, wording: 'known' } : reading;
  }
  const earned = NAMES_A_RETURN.test(text) ? undefined : categoryIn(INCOME, text);
  const earnsFee =
    FEE.test(text) && !REFUND.test(text) && !FEE_GIVEN_BACK.test(text) && !NAMES_A_RETURN.test(text);
  if ((earned || earnsFee) && !isCard) return household('income', earned);
  const returned = readReturn(text, true);
  if (returned) return returned;
  if (REFUND.test(text)) return known('expense', categoryIn(SPENDING, text) ?? UNCATEGORISED, true);
  if (!isCard) return household('income', undefined);
  if (movesMoney || CARD_PAYMENT.test(text)) return flow(true, 'transfer');
  return household('expense', categoryIn(SPENDING, text));
}

function readBrokerage(text: string, moneyIn: boolean, namesPosition: boolean): Reading {
  const trade = known(moneyIn ? 'sell' : 'buy', TRADE_CATEGORY);
  if ((moneyIn ? SELL : BUY).test(text) && !/\b(commission|fee)$/.test(text)) return trade;
  const returned = readReturn(text, moneyIn);
  if (returned) return returned;
  if (TRANSFER.test(text) || CASH_MOVE.test(text)) return flow(moneyIn, 'transfer');
  return namesPosition ? trade : flow(moneyIn, 'unknown');
}

/** `wholeText` is plain text. A position's name should be taken out first: a "Dividend Fund" is no dividend. */
export function readEntry(
  type: AccountType,
  wholeText: string,
  moneyIn: boolean,
  namesPosition: boolean,
): Reading {
  const text = TRANSFER.test(wholeText) ? wholeText.replace(NOT_A_RETURN, '') : wholeText;
  if (type === 'brokerage') return readBrokerage(text, moneyIn, namesPosition);
  if (type === 'loan') return (!moneyIn && readReturn(text, false)) || flow(moneyIn, 'transfer');
  return readEveryday(text, moneyIn, type === 'card');
}

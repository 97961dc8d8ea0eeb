import type { TransactionKind } from '@family-office/core/schemas/transactions';
import { SAMPLE_ACCOUNTS, type SampleAccount, type SampleHolding } from './catalogue';

/** Something that the sample family does again and again. */
export interface Habit {
  account: string;
  holding?: string;
  kind: TransactionKind;
  category: string;
  note: string;
  amount: number;
  dayOfMonth: number;
  everyMonths: number;
  /** How far the amount strays, as a share of it. */
  varies?: number;
  household?: boolean;
  /** A withdrawal's other side. */
  to?: { account: string; holding?: string };
}

const CHECKING = 'Family checking';
const PROPERTIES = 'US properties';
const YEARLY_YIELD: Record<string, number> = { cash: 0.02, equity: 0.018, fixed_income: 0.034 };
const YIELD_CATEGORY: Record<string, string> = {
  cash: 'Interest',
  equity: 'Dividends',
  fixed_income: 'Coupons',
};

const habit = (
  account: string,
  kind: TransactionKind,
  [category, note, amount, dayOfMonth, everyMonths]: Schedule,
): Habit => ({
  account,
  kind,
  category,
  note,
  amount,
  dayOfMonth,
  everyMonths,
});
type Schedule = [category: string, note: string, amount: number, dayOfMonth: number, everyMonths: number];

const SPENDING: Schedule[] = [
  ['Household staff', 'Payroll', 14_000, 1, 1],
  ['Groceries and dining', 'Card purchases', 6_200, 2, 1],
  ['Insurance', 'Home and liability cover', 3_900, 4, 1],
  ['Travel', 'Flights and hotels', 11_000, 12, 1],
  ['Education', 'School fees', 27_000, 8, 3],
  ['Giving', 'Community foundation', 20_000, 18, 3],
  ['Tax', 'Estimated tax', 85_000, 15, 3],
];

const transfer = (from: string, to: Habit['to'], note: string, amount: number): Habit => ({
  ...habit(from, 'withdrawal', ['Transfer', note, amount, 3, 1]),
  to,
});

function payout(account: SampleAccount, [name, assetClass, value]: SampleHolding, index: number): Habit[] {
  const yearly = YEARLY_YIELD[assetClass];
  if (!yearly) return [];
  const everyMonths = assetClass === 'equity' ? 3 : 1;
  const schedule: Schedule = [
    YIELD_CATEGORY[assetClass]!,
    name,
    (value * yearly * everyMonths) / 12,
    1 + ((index * 5) % 27),
    everyMonths,
  ];
  return [
    {
      ...habit(account.name, 'income', schedule),
      holding: assetClass === 'cash' ? undefined : name,
      varies: 0.05,
    },
  ];
}

function advisoryFee({ name, advisor, holdings }: SampleAccount): Habit[] {
  const managed = holdings.reduce((sum, [, , value]) => sum + value, 0);
  return advisor ? [habit(name, 'expense', ['Advisory fees', advisor, managed * 0.0012, 10, 3])] : [];
}

export const HABITS: readonly Habit[] = [
  { ...habit(CHECKING, 'income', ['Salary', 'Family business', 74_000, 1, 1]), household: true },
  ...SPENDING.map((schedule) => ({ ...habit(CHECKING, 'expense', schedule), household: true, varies: 0.25 })),
  {
    ...habit(PROPERTIES, 'income', ['Rent', 'Office tenants', 21_000, 1, 1]),
    holding: 'Mill Street offices',
  },
  {
    ...habit(PROPERTIES, 'expense', ['Upkeep', 'Repairs', 3_800, 20, 1]),
    holding: 'Mill Street offices',
    varies: 0.6,
  },
  { ...habit(PROPERTIES, 'expense', ['Loan interest', 'Mortgage and loan', 10_500, 3, 1]) },
  { ...habit('London flat', 'income', ['Rent', 'Flat tenant', 3_400, 2, 1]), holding: 'Garden Square flat' },
  {
    ...habit('Private funds', 'buy', ['Capital calls', 'Capital call', 55_000, 14, 3]),
    holding: 'Buyout Fund V',
    varies: 0.4,
  },
  {
    ...habit('Private funds', 'sell', ['Distributions', 'Distribution', 60_000, 22, 6]),
    holding: 'Buyout Fund IV',
    varies: 0.4,
  },
  {
    ...habit('Core brokerage', 'buy', ['Trades', 'Regular purchase', 30_000, 9, 3]),
    holding: 'Broad Market Fund',
  },
  transfer('Bond ladder', { account: CHECKING }, 'Living costs', 9_000),
  transfer(CHECKING, { account: PROPERTIES, holding: 'Home mortgage' }, 'Mortgage principal', 5_500),
  ...SAMPLE_ACCOUNTS.flatMap((account) => [
    ...account.holdings.flatMap((holding, index) => payout(account, holding, index)),
    ...advisoryFee(account),
  ]),
];

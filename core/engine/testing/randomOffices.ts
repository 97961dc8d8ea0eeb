import fc from 'fast-check';
import { addDays } from '../../calendar/days';
import { formatCents } from '../../money/decimal';
import { TRANSACTION_KINDS } from '../../schemas/transactions';
import { PERIODS } from '../../schemas/widgets';
import type { Dated, TestAccount, TestLedger } from './ledger';

// Few days, with month ends among them, so that valuations, rates and transactions often share one.
const day = fc.oneof(
  fc.constantFrom('2025-10-31', '2025-11-30', '2025-12-31', '2026-01-01', '2026-01-31', '2026-02-28'),
  fc.nat(17).map((step) => addDays('2025-10-03', step * 9)),
);
const currency = fc.constantFrom('USD', 'USD', 'USD', 'EUR', 'GBP', 'JPY');
const label = fc.constantFrom(null, 'North', 'South');
const cents = fc.integer({ min: 1, max: 900_000_000 });
const text = (value: number): string => formatCents(BigInt(value));
const dated = (value: fc.Arbitrary<string>, maxKeys: number): fc.Arbitrary<Dated> =>
  fc.dictionary(day, value, { maxKeys, size: 'max' });

const value = fc.oneof(
  { weight: 6, arbitrary: cents.map(text) },
  { weight: 2, arbitrary: fc.constant('0') },
  { weight: 1, arbitrary: cents.map((owed) => text(-owed)) },
);

const holding = fc.record({
  assetClass: fc.constantFrom('cash', 'equity', 'equity', 'other'),
  strategy: label,
  currency,
  alreadyOwned: fc.constantFrom(false, false, true),
  values: dated(value, 6),
});

const transaction = fc.record({
  date: day,
  kind: fc.constantFrom(...TRANSACTION_KINDS),
  cents,
  currency,
  category: label,
  place: fc.nat(5),
  household: fc.boolean(),
  refund: fc.constantFrom(false, false, true),
});

const account = fc.record({
  advisor: label,
  holdings: fc.array(holding, { minLength: 1, maxLength: 4 }),
  transactions: fc.array(transaction, { maxLength: 12, size: 'max' }),
});

const rates = fc.dictionary(
  fc.constantFrom('EURUSD', 'USDEUR', 'EURGBP', 'GBPUSD', 'USDJPY', 'EURJPY'),
  fc
    .tuple(
      dated(
        fc.integer({ min: 5000, max: 30_000 }).map((rate) => (rate / 10_000).toFixed(4)),
        4,
      ),
      fc.boolean(),
    )
    .map(([series, early]) => (early ? { ...series, '2025-09-01': '1.2' } : series)),
  { minKeys: 2, maxKeys: 6 },
);

/** Small offices with every awkward thing in them: debts, closed holdings, refunds, gaps in the rates. */
export const offices: fc.Arbitrary<TestLedger> = fc
  .record({ drafts: fc.array(account, { minLength: 1, maxLength: 3 }), rates })
  .map(({ drafts, rates }) => {
    const accounts = drafts.map((draft, index): TestAccount => {
      const holdings = draft.holdings.map((each, place) => ({ ...each, name: `Holding ${index}${place}` }));
      const transactions = draft.transactions.map(({ cents, place, household, refund, ...rest }) => {
        const isEarning = rest.kind === 'income' || rest.kind === 'expense';
        const amount = text(isEarning && refund ? -cents : cents);
        return { ...rest, amount, holding: holdings[place]?.name, household: isEarning && household };
      });
      return { name: `Account ${index}`, advisor: draft.advisor, holdings, transactions };
    });
    const names = accounts.flatMap(({ holdings }) => holdings.map(({ name }) => name));
    const every = (offset: number): string[] => names.filter((_, index) => index % 3 === offset);
    return { accounts, rates, groupings: { First: every(0), Second: every(1) } };
  });

export const settings = fc.record({
  period: fc.constantFrom(...PERIODS, 'month'),
  currency: fc.constantFrom('USD', 'USD', 'EUR'),
  asOf: fc.constantFrom('2026-03-31', '2026-02-28', '2026-01-19'),
});

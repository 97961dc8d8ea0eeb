// With reference.ts: docs/figures.md, sentence by sentence and with no thought for speed. It shares no code with
// the engine.
import type { Day } from '../../calendar/days';
import type { TestAccount, TestHolding, TestTransaction } from './ledger';

/** A null holding is the cash of an account that has none. */
export interface ReferenceLeg {
  transaction: TestTransaction;
  holding: TestHolding | null;
  sign: 1 | -1;
  countsOn: Day | undefined;
}

export const daysValued = (...holdings: TestHolding[]): Day[] =>
  holdings.flatMap(({ values }) => Object.keys(values)).sort();

export const latestValued = (holding: TestHolding, day: Day): Day | undefined =>
  daysValued(holding).findLast((valued) => valued <= day);

function measuredTransactions(account: TestAccount): TestTransaction[] {
  const [first] = daysValued(...account.holdings);
  return (account.transactions ?? []).filter(({ date }) => first && date > first);
}

export function hasOpeningBalance(account: TestAccount, holding: TestHolding): boolean {
  const [first] = daysValued(holding);
  const paidFor = measuredTransactions(account).some(
    ({ kind, household, date, holding: named }) =>
      named === holding.name &&
      date <= first! &&
      (['buy', 'contribution'].includes(kind) || (kind === 'income' && household)),
  );
  return Boolean(holding.alreadyOwned) || (first !== undefined && !paidFor);
}

/** The first day of the zero valuations that end a holding's history. */
const closedOn = (holding: TestHolding): Day | undefined =>
  daysValued(holding).find((day) =>
    Object.entries(holding.values).every(([other, value]) => other < day || Number(value) === 0),
  );

function cashOf(
  account: TestAccount,
  { date, currency = 'USD' }: TestTransaction,
  named?: TestHolding,
): TestHolding | null {
  const nextValued = daysValued(...account.holdings).find((day) => day >= date);
  const isThere = (holding: TestHolding): boolean =>
    Boolean(holding.alreadyOwned) ||
    !(nextValued! < daysValued(holding)[0]!) ||
    account.transactions!.some((other) => other.holding === holding.name && other.date <= date);
  const rank = (holding: TestHolding): string =>
    [
      holding !== named,
      (holding.currency ?? 'USD') === currency,
      daysValued(holding)[0]! <= date && !(closedOn(holding)! < date),
      (holding.currency ?? 'USD') === 'USD',
    ].map((preferred) => (preferred ? 'a' : 'b')) +
    (daysValued(holding)[0] ?? '9999-99-99') +
    holding.name;
  const candidates = account.holdings.filter((holding) => holding.assetClass === 'cash' && isThere(holding));
  return candidates.sort((a, b) => (rank(a) < rank(b) ? -1 : 1))[0] ?? null;
}

export function referenceLegs(account: TestAccount): ReferenceLeg[] {
  const drafts = measuredTransactions(account).flatMap((transaction) => {
    const { kind, household } = transaction;
    const named = account.holdings.find(({ name }) => name === transaction.holding);
    const leg = (holding: TestHolding | null, sign: 1 | -1, waitsFor = holding, waitingSign = sign) => {
      return { transaction, holding, sign, waitsFor, moneyIn: waitingSign * Number(transaction.amount) > 0 };
    };
    if (kind === 'contribution' || (kind === 'income' && household))
      return [leg(named ?? cashOf(account, transaction), 1)];
    if (kind === 'withdrawal' || (kind === 'expense' && household))
      return [leg(named ?? cashOf(account, transaction), -1)];
    const cash = cashOf(account, transaction, named);
    if (!named || cash === named) return [];
    if (kind === 'buy') return [leg(named, 1), leg(cash, -1)];
    if (kind === 'sell') return [leg(named, -1), leg(cash, 1)];
    if (!cash || named.assetClass === 'cash') return [];
    return kind === 'income'
      ? [leg(named, -1, cash, 1), leg(cash, 1)]
      : [leg(named, 1, cash, -1), leg(cash, -1)];
  });
  const legs = drafts.filter(
    ({ holding, transaction }) =>
      !holding || !hasOpeningBalance(account, holding) || transaction.date > daysValued(holding)[0]!,
  );

  return legs.map(({ transaction, holding, sign, waitsFor, moneyIn }) => {
    const awaited = waitsFor ? [waitsFor] : account.holdings.filter((each) => daysValued(each).length > 0);
    const days = daysValued(...awaited);
    const lastValued = days.findLast((day) => day <= transaction.date)!;
    const closed =
      awaited.every((each) => closedOn(each)! <= transaction.date) &&
      !legs.some(
        (other) => other.waitsFor === waitsFor && other.moneyIn && other.transaction.date > lastValued,
      );
    const countsOn = closed && !moneyIn ? transaction.date : days.find((day) => day >= transaction.date);
    return { transaction, holding, sign, countsOn };
  });
}

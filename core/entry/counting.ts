import { addDays, type Day } from '../calendar/days';
import { formatDay } from '../format/dates';
import { isIncomeOrExpense, isTrade } from '../ledger/transactionRules';
import type { Holding } from '../schemas/holdings';
import type { TransactionKind } from '../schemas/transactions';
import { isClosed } from './closingDraft';

export interface CountedEntry {
  kind: TransactionKind;
  date: Day;
  household: boolean;
  /** A negative income or expense, which moves money the other way. */
  refund: boolean;
}

interface ValuedSpan {
  name: string;
  firstValuedOn: Day | null;
  lastValuedOn: Day | null;
}

export type CountedHolding = ValuedSpan & Pick<Holding, 'id' | 'alreadyOwned' | 'latestValue'>;

export interface EntrySetting {
  account: ValuedSpan;
  /** The holding that the entry names. */
  holding: CountedHolding | null;
  /** The account's cash holding. */
  cash: CountedHolding | null;
  today: Day;
}

/** A valuation's `holdingId` is null when any holding of the account would do. */
export type Fix = { type: 'date'; date: Day } | { type: 'valuation'; holdingId: string | null; date: Day };

export interface CountingNote {
  status: 'history' | 'waiting';
  title: string;
  message: string;
  fixes: Fix[];
}

interface Leg {
  /** Null is the account as a whole, where it has no cash holding. */
  on: CountedHolding | null;
  moneyIn: boolean;
}

const MONEY_IN: readonly TransactionKind[] = ['income', 'contribution', 'buy'];

/** The legs whose timing decides when an entry counts in returns. A dividend's follows its cash leg alone. */
function timedLegs({ kind, household, refund }: CountedEntry, { holding, cash }: EntrySetting): Leg[] {
  const moneyIn = MONEY_IN.includes(kind) !== refund;
  if (isTrade(kind)) {
    return holding && holding.id !== cash?.id
      ? [
          { on: holding, moneyIn },
          { on: cash, moneyIn: !moneyIn },
        ]
      : [];
  }
  if (isIncomeOrExpense(kind) && !household)
    return holding && cash && holding.id !== cash.id ? [{ on: cash, moneyIn }] : [];
  return [{ on: holding ?? cash, moneyIn }];
}

/** The holding whose value an entry changes, so that the form can offer to record the new one. */
export function holdingChangedBy(entry: CountedEntry, setting: EntrySetting): CountedHolding | null {
  return timedLegs(entry, setting)[0]?.on ?? setting.cash ?? setting.holding;
}

/** The opening value that a leg must come after: its already-owned holding's, else the account's. */
function openingOf({ on }: Leg, account: ValuedSpan): ValuedSpan {
  return on?.alreadyOwned && on.firstValuedOn !== null ? on : account;
}

function historyNote(
  leg: Leg,
  { date }: CountedEntry,
  { account, today }: EntrySetting,
): CountingNote | null {
  const { name, firstValuedOn } = openingOf(leg, account);
  if (firstValuedOn !== null && date > firstValuedOn) return null;
  const earlierValue: Fix = { type: 'valuation', holdingId: leg.on?.id ?? null, date: addDays(date, -1) };
  if (firstValuedOn === null) {
    const message = `${name} has no value yet. Returns are measured from its first one, so this counts only after an earlier value.`;
    return { status: 'history', title: 'Counts as history', message, fixes: [earlierValue] };
  }
  const dayAfter = addDays(firstValuedOn, 1);
  return {
    status: 'history',
    title: 'Counts as history',
    message: `The opening value of ${name}, on ${formatDay(firstValuedOn)}, already includes it, so it changes no return there.`,
    fixes: dayAfter <= today ? [{ type: 'date', date: dayAfter }, earlierValue] : [earlierValue],
  };
}

function waitingNote(leg: Leg, { date }: CountedEntry, { account }: EntrySetting): CountingNote | null {
  const { name, lastValuedOn } = leg.on ?? account;
  if (lastValuedOn !== null && date <= lastValuedOn) return null;
  if (leg.on && isClosed(leg.on) && !leg.moneyIn) return null;
  const fixes: Fix[] = [{ type: 'valuation', holdingId: leg.on?.id ?? null, date }];
  // Moving it onto an opening value would only turn it into history.
  if (lastValuedOn !== null && lastValuedOn !== openingOf(leg, account).firstValuedOn) {
    fixes.push({ type: 'date', date: lastValuedOn });
  }
  const valued = lastValuedOn === null ? 'has no value yet' : `was last valued on ${formatDay(lastValuedOn)}`;
  return {
    status: 'waiting',
    title: `Waits for a value of ${name}`,
    message: `${name} ${valued}. Until its next value, returns and net worth show this as awaiting valuation.`,
    fixes,
  };
}

/** Points out a flow dated on or before an opening value, or after the latest valuation. Empty when it counts at once. */
export function countingNotes(entry: CountedEntry, setting: EntrySetting): CountingNote[] {
  const notes = timedLegs(entry, setting).flatMap(
    (leg) => historyNote(leg, entry, setting) ?? waitingNote(leg, entry, setting) ?? [],
  );
  return notes.filter((note, index) => notes.findIndex(({ title }) => title === note.title) === index);
}

/** The setting as it will be once a value that is saved along with the entry is in. */
export function withValueOn(setting: EntrySetting, holdingId: string, day: Day): EntrySetting {
  const extended = <Span extends ValuedSpan>(span: Span): Span => ({
    ...span,
    firstValuedOn: span.firstValuedOn !== null && span.firstValuedOn < day ? span.firstValuedOn : day,
    lastValuedOn: span.lastValuedOn !== null && span.lastValuedOn > day ? span.lastValuedOn : day,
  });
  const ifValued = (holding: CountedHolding | null): CountedHolding | null =>
    holding?.id === holdingId ? extended(holding) : holding;
  return {
    ...setting,
    account: extended(setting.account),
    holding: ifValued(setting.holding),
    cash: ifValued(setting.cash),
  };
}

import { type BookAccount, type BookTransaction, derived } from './book';
import { SPREAD, cashPicker } from './cash';
import { type Clock, accountClock, countsOn, holdingClock } from './clocks';
import { NEVER, firstDayOf } from './series';

/** Money entering or leaving one holding. */
export interface Leg {
  transaction: BookTransaction;
  holding: number;
  /** Whether the transaction's amount is added, rather than taken away. */
  adds: boolean;
  day: number;
  /** The day that it counts, which is NEVER while no valuation has followed it. */
  countsOn: number;
}

export interface AccountLegs {
  /** By day. */
  legs: Leg[];
  /** For each leg, the last day that it or an earlier one counts. A window can skip those that are over. */
  reach: Int32Array;
  /** For each holding, whether its first valuation is an opening balance. */
  opens: boolean[];
}

export const firstValuedDay = (account: BookAccount): number =>
  account.holdings.reduce((first, { valuations }) => Math.min(first, firstDayOf(valuations)), NEVER);

const bringsMoneyIn = (adds: boolean, { cents }: BookTransaction): boolean => adds === cents > 0n;

const paysIn = ({ kind, household }: BookTransaction): boolean =>
  kind === 'buy' || kind === 'contribution' || (kind === 'income' && household);

export const legsOf = derived((account: BookAccount): AccountLegs => {
  const { holdings } = account;
  const measuredFrom = firstValuedDay(account);
  const transactions = account.transactions.filter(({ day }) => day > measuredFrom);
  const indexes = new Map<string | null, number>(holdings.map(({ id }, index) => [id, index]));
  const firstDays = holdings.map(({ valuations }) => firstDayOf(valuations));

  const bought = new Set<number>();
  for (const transaction of transactions) {
    const named = indexes.get(transaction.holdingId);
    if (named !== undefined && transaction.day <= firstDays[named]! && paysIn(transaction)) bought.add(named);
  }
  const opens = holdings.map(
    ({ alreadyOwned }, index) => alreadyOwned || (firstDays[index] !== NEVER && !bought.has(index)),
  );

  const clocks = holdings.map(holdingClock);
  let wholeClock: Clock | undefined;
  const anyValuation = (): Clock => (wholeClock ??= accountClock(clocks, measuredFrom));
  const cashFor = cashPicker(account, clocks, anyValuation);
  const legs: Leg[] = [];
  const waits: { clock: Clock; moneyIn: boolean }[] = [];

  /** `partner` is the holding on the other side, when both legs count as that one's does. */
  function addLeg(transaction: BookTransaction, holding: number, adds: boolean, partner?: number): void {
    const { day } = transaction;
    // An opening balance already holds whatever came and went before it.
    if (holding !== SPREAD && opens[holding] && day <= firstDays[holding]!) return;
    const waitsFor = partner ?? holding;
    const clock = waitsFor === SPREAD ? anyValuation() : clocks[waitsFor]!;
    const moneyIn = bringsMoneyIn(partner === undefined ? adds : !adds, transaction);
    if (moneyIn) clock.lastMoneyIn = day;
    legs.push({ transaction, holding, adds, day, countsOn: NEVER });
    waits.push({ clock, moneyIn });
  }

  for (const transaction of transactions) {
    const { kind, household } = transaction;
    const named = indexes.get(transaction.holdingId);
    if (kind === 'contribution' || kind === 'withdrawal' || household) {
      addLeg(transaction, named ?? cashFor(transaction), kind === 'contribution' || kind === 'income');
      continue;
    }
    if (named === undefined) continue;
    const cash = cashFor(transaction, named);
    if (kind === 'buy' || kind === 'sell') {
      if (cash === named) continue;
      addLeg(transaction, named, kind === 'buy');
      addLeg(transaction, cash, kind === 'sell');
    } else if (cash !== SPREAD && holdings[named]!.assetClass !== 'cash') {
      // Interest on cash stays where it was earned, so it has no legs.
      addLeg(transaction, named, kind === 'expense', cash);
      addLeg(transaction, cash, kind === 'income');
    }
  }

  const reach = new Int32Array(legs.length);
  legs.forEach((leg, index) => {
    const { clock, moneyIn } = waits[index]!;
    leg.countsOn = countsOn(clock, leg.day, moneyIn);
    reach[index] = Math.max(leg.countsOn, index > 0 ? reach[index - 1]! : -NEVER);
  });
  return { legs, reach, opens };
});

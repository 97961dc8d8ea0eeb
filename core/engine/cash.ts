import type { BookAccount, BookTransaction } from './book';
import type { Clock } from './clocks';
import { NEVER, firstDayOf, indexOn } from './series';

/** In place of a holding's index: the cash of an account that has no cash holding. */
export const SPREAD = -1;

/** Gives the index of the account's cash for a transaction, avoiding the holding that it names. */
export type CashPicker = (transaction: BookTransaction, named?: number) => number;

/** Prefers cash in the transaction's currency, then open cash, then the account's currency, then the oldest. */
export function cashPicker(account: BookAccount, clocks: Clock[], anyValuation: () => Clock): CashPicker {
  const measuredFrom = clocks.reduce((first, { days }) => Math.min(first, days[0] ?? NEVER), NEVER);

  /** Cash that was added later takes nothing that the account had already been valued without. */
  function takesFrom(index: number): number {
    const { id, alreadyOwned, valuations } = account.holdings[index]!;
    const firstDay = firstDayOf(valuations);
    if (alreadyOwned || firstDay === NEVER || firstDay === measuredFrom) return -NEVER;
    const { days } = anyValuation();
    const firstNamed = account.transactions.find(({ holdingId }) => holdingId === id)?.day ?? NEVER;
    return Math.min(firstNamed, days[indexOn(days, firstDay - 1)]! + 1);
  }

  const candidates = account.holdings
    .flatMap(({ id, name, assetClass, currency, valuations }, index) =>
      assetClass === 'cash'
        ? [{ id, name, currency, index, firstDay: firstDayOf(valuations), from: takesFrom(index) }]
        : [],
    )
    .sort((a, b) => a.firstDay - b.firstDay || a.name.localeCompare(b.name, 'en') || (a.id < b.id ? -1 : 1));

  return (transaction, named) => {
    let best = SPREAD;
    let bestScore = -1;
    for (const { index, currency, firstDay, from } of candidates) {
      if (transaction.day < from) continue;
      const open = firstDay <= transaction.day && transaction.day <= clocks[index]!.closedOn;
      const score =
        (index === named ? 0 : 8) +
        (currency === transaction.currency ? 4 : 0) +
        (open ? 2 : 0) +
        (currency === account.currency ? 1 : 0);
      if (score <= bestScore) continue;
      best = index;
      bestScore = score;
    }
    return best;
  };
}

import type { Day } from '../calendar/days';
import type { Counterpart } from '../schemas/counterpart';
import type { TransactionKind } from '../schemas/transactions';
import { isTrade } from './transactionRules';

export interface Movement {
  accountId: string;
  holdingId: string | null;
  date: Day;
  kind: TransactionKind;
  amount: string;
  currency: string;
}

/** The entries that bring the money for a trade, contribution or withdrawal from its counterpart, or take it there. */
export function otherSides(movement: Movement, counterpart: Counterpart): Movement[] {
  const { accountId, date, amount, currency } = movement;
  const entersAccount = movement.kind === 'buy' || movement.kind === 'contribution';
  const sides: Movement[] = [];
  // A trade only moves money within its account, so the money must also enter or leave that account.
  if (isTrade(movement.kind)) {
    const kind = entersAccount ? 'contribution' : 'withdrawal';
    sides.push({ accountId, holdingId: null, date, kind, amount, currency });
  }
  if (counterpart.type === 'account') {
    sides.push({
      accountId: counterpart.accountId,
      holdingId: counterpart.holdingId ?? null,
      date,
      kind: entersAccount ? 'withdrawal' : 'contribution',
      ...(counterpart.received ?? { amount, currency }),
    });
  }
  return sides;
}

import { type Movement, otherSides } from '@family-office/core/ledger/counterpart';
import { isIncomeOrExpense } from '@family-office/core/ledger/transactionRules';
import type { Counterpart } from '@family-office/core/schemas/counterpart';
import { type SQL, and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { transactions } from '@/db/schema/ledger';
import { conflict, invalidField } from '@/lib/http/errors';
import { nextVersion } from '@/lib/http/versioning';
import { type Scope, ownAccount, requireHoldingInAccount } from './scope';

type Stored = typeof transactions.$inferSelect;

const byHand = eq(transactions.source, 'manual');

export async function checkedOtherSides(
  scope: Scope,
  movement: Movement,
  counterpart: Counterpart,
): Promise<Movement[]> {
  if (isIncomeOrExpense(movement.kind)) {
    throw invalidField(
      'counterpart',
      'A transfer is a withdrawal and a contribution, never income or an expense.',
    );
  }
  if (counterpart.type === 'account') {
    await ownAccount(scope, counterpart.accountId);
    await requireHoldingInAccount(scope, 'counterpart.holdingId', counterpart);
    if (
      counterpart.accountId === movement.accountId &&
      (counterpart.holdingId ?? null) === movement.holdingId
    ) {
      throw invalidField('counterpart.accountId', 'Choose another account or holding for the other side.');
    }
  }
  return otherSides(movement, counterpart);
}

/** Keeps the other hand-entered sides in step with a change to one. */
export async function followChange(db: Db, before: Stored, after: Movement): Promise<void> {
  if (!before.transferId || before.source !== 'manual') return;
  const others = and(eq(transactions.transferId, before.transferId), ne(transactions.id, before.id), byHand);
  if ((await db.$count(transactions, others)) === 0) return;
  for (const field of ['kind', 'accountId'] as const) {
    const message =
      'This entry has another side. To change its kind or account, delete it and enter it again.';
    if (after[field] !== before[field]) throw conflict(message, { [field]: message });
  }

  const version = nextVersion(transactions);
  if (after.date !== before.date)
    await db.update(transactions).set({ date: after.date, version }).where(others);
  if (after.amount !== before.amount || after.currency !== before.currency) {
    await db
      .update(transactions)
      .set({ amount: after.amount, currency: after.currency, version })
      .where(and(others, eq(transactions.amount, before.amount), eq(transactions.currency, before.currency)));
  }
}

/**
 * Deletes transactions with their other hand-entered sides. When a holding goes, sides in other accounts stay:
 * that money really did leave or reach them.
 */
export async function deleteWithOtherSides(
  db: Db,
  chosen: SQL,
  reach: 'same account' | 'any account',
): Promise<void> {
  const key = reach === 'any account' ? sql`transfer_id` : sql`transfer_id, account_id`;
  const sides = sql`(${key}) in (select ${key} from ${transactions} where ${and(chosen, isNotNull(transactions.transferId))})`;
  await db.delete(transactions).where(and(byHand, isNotNull(transactions.transferId), sides));
  await db.delete(transactions).where(chosen);
}

import { randomUUID } from 'node:crypto';
import {
  TRANSFER_CATEGORY,
  isIncomeOrExpense,
  transactionProblems,
} from '@family-office/core/ledger/transactionRules';
import type {
  CreateTransaction,
  Transaction,
  UpdateTransaction,
} from '@family-office/core/schemas/transactions';
import { eq } from 'drizzle-orm';
import { transactions } from '@/db/schema/ledger';
import { found, invalid } from '@/lib/http/errors';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { editedFieldsAfter } from './edits';
import { resolveGrouping } from './groupings';
import { type Scope, ownAccount, refuseFuture, requireHoldingInAccount } from './scope';
import { getTransaction } from './transactionQueries';
import { checkedOtherSides, deleteWithOtherSides, followChange } from './transfers';
import { storeValuation } from './valuations';

async function check(
  scope: Scope,
  entry: Pick<CreateTransaction, 'accountId' | 'holdingId' | 'kind' | 'amount' | 'household'>,
): Promise<void> {
  const problems = transactionProblems(entry);
  const [first] = Object.entries(problems);
  if (first) throw invalid(first.join(': '), problems);
  await requireHoldingInAccount(scope, 'holdingId', entry);
}

export async function createTransaction(
  scope: Scope,
  { counterpart, newValue, grouping, ...input }: CreateTransaction,
): Promise<Transaction> {
  refuseFuture(scope, 'date', input.date);
  const { portfolioId, ...account } = await ownAccount(scope, input.accountId);
  await check(scope, input);
  const { id = randomUUID(), currency = account.currency, holdingId = null } = input;
  const entry = {
    ...input,
    id,
    currency,
    holdingId,
    groupingId: grouping && (await resolveGrouping(scope, grouping)),
  };

  const sides = counterpart ? await checkedOtherSides(scope, entry, counterpart) : [];
  const shared = { portfolioId, note: input.note, transferId: sides.length > 0 ? randomUUID() : null };
  const category = counterpart?.type === 'account' ? TRANSFER_CATEGORY : input.category;
  await scope.db
    .insert(transactions)
    .values([{ ...entry, ...shared }, ...sides.map((side) => ({ ...side, ...shared, category }))]);

  if (newValue) {
    await requireHoldingInAccount(scope, 'newValue.holdingId', { ...newValue, accountId: account.id });
    await storeValuation(scope, { ...newValue, asOf: input.date });
  }
  return getTransaction(scope, id);
}

export async function updateTransaction(
  scope: Scope,
  id: string,
  { baseVersion, grouping, ...input }: UpdateTransaction,
): Promise<Transaction> {
  const { db } = scope;
  refuseFuture(scope, 'date', input.date);
  const stored = found(
    (await db.select().from(transactions).where(eq(transactions.id, id)))[0],
    'Transaction',
  );
  if (input.accountId) await ownAccount(scope, input.accountId);
  const changes = {
    ...(input.kind && !isIncomeOrExpense(input.kind) && { household: false }),
    ...input,
    ...(grouping !== undefined && { groupingId: grouping && (await resolveGrouping(scope, grouping)) }),
  };
  const changed = { ...stored, ...changes };
  await check(scope, changed);
  await followChange(db, stored, changed);
  await db
    .update(transactions)
    .set({ ...changes, editedFields: editedFieldsAfter(stored, changes), version: nextVersion(transactions) })
    .where(eq(transactions.id, id));
  return withConflict(await getTransaction(scope, id), baseVersion);
}

export const deleteTransaction = ({ db }: Scope, id: string): Promise<void> =>
  deleteWithOtherSides(db, eq(transactions.id, id), 'any account');

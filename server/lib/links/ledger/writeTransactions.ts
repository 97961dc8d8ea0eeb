import { isIncomeOrExpense, isTrade } from '@family-office/core/ledger/transactionRules';
import type { TransactionRow } from '@family-office/core/linking/model';
import type { SyncChanges } from '@family-office/core/schemas/links';
import { sql } from 'drizzle-orm';
import { isAnyOf, rowSource, updateMany } from '@/db/bulk';
import type { Db } from '@/db/client';
import { holdings, transactions } from '@/db/schema/ledger';
import type { Destination } from './writeHoldings';
import { type Difference, keepingEdits } from './written';

type Stored = typeof transactions.$inferSelect;

/** Fields that only make sense together: when a user has changed one, the others stay as well. */
const KEPT_WITH: Record<string, string[]> = {
  kind: ['household', 'holdingId', 'transferId'],
  household: ['kind', 'holdingId', 'transferId'],
  amount: ['currency'],
  currency: ['amount'],
  accountId: ['holdingId'],
  holdingId: ['accountId'],
};

function merge(wanted: TransactionRow, stored: Stored): Partial<Stored> & { id: string } {
  const edited = stored.editedFields.flatMap((field) => [field, ...(KEPT_WITH[field] ?? [])]);
  const row = keepingEdits(wanted, stored, [...edited, 'externalId']);
  // An amount's sign belongs to the kind that it was worked out for.
  const signed = edited.includes('kind')
    ? stored.amount
    : edited.includes('amount')
      ? row.amount
      : wanted.amount;
  const sign = isIncomeOrExpense(row.kind) && signed.startsWith('-') ? '-' : '';
  return { ...row, amount: sign + row.amount.replace('-', ''), version: stored.version + 1 };
}

/** A position that the user deleted is outside what is measured, so money spent on it has left the account. */
function withoutHolding(row: TransactionRow): TransactionRow {
  if (!isTrade(row.kind)) return { ...row, holdingId: null };
  return { ...row, holdingId: null, kind: row.kind === 'buy' ? 'withdrawal' : 'contribution' };
}

/** `skippedIds` are other sides of transfers whose holding is not there. */
export async function writeTransactions(
  tx: Db,
  { portfolioId, accountId }: Destination,
  { added, changed, removedIds }: Difference<TransactionRow>,
): Promise<Partial<SyncChanges> & { skippedIds: string[] }> {
  if (removedIds.length > 0) await tx.delete(transactions).where(isAnyOf(transactions.id, removedIds));

  const namedIds = [...new Set([...added, ...changed].flatMap(({ holdingId }) => holdingId ?? []))];
  const named = await tx.select().from(holdings).where(isAnyOf(holdings.id, namedIds));
  const accountOfHolding = new Map(named.map((holding) => [holding.id, holding.accountId]));
  const hasHolding = (row: TransactionRow): boolean =>
    !row.holdingId || accountOfHolding.get(row.holdingId) === row.accountId;
  const isWritable = (row: TransactionRow): boolean => hasHolding(row) || row.accountId === accountId;
  const writable = (rows: TransactionRow[]): TransactionRow[] =>
    rows.filter(isWritable).map((row) => (hasHolding(row) ? row : withoutHolding(row)));

  const created = writable(added).map((row) => ({ ...row, portfolioId, source: 'linked' as const }));
  if (created.length > 0) {
    const { from, columns } = rowSource(transactions, created);
    // A row kept by hand under the same external id is the same transaction.
    await tx.execute(
      sql`insert into ${transactions} (${sql.join(columns, sql`, `)}) select * from ${from} on conflict do nothing`,
    );
  }

  const wanted = new Map(writable(changed).map((row) => [row.id, row]));
  const stored = await tx
    .select()
    .from(transactions)
    .where(isAnyOf(transactions.id, [...wanted.keys()]));
  await updateMany(
    tx,
    transactions,
    stored.map((old) => merge(wanted.get(old.id)!, old)),
  );

  return {
    transactionsAdded: created.length,
    transactionsChanged: stored.length,
    transactionsRemoved: removedIds.length,
    skippedIds: added.filter((row) => !isWritable(row)).map(({ id }) => id),
  };
}

import { payeeKey, payeeOf } from '@family-office/core/linking/text';
import type { Page } from '@family-office/core/schemas/common';
import type { ImportedRow, ReviewQuery, UpdateImportedRow } from '@family-office/core/schemas/importedRows';
import { type SQL, and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts, transactions } from '@/db/schema/ledger';
import { entries, feedImports, feeds } from '@/db/schema/links';
import { found } from '@/lib/http/errors';
import { type PageRequest, keyset } from '@/lib/http/paging';
import { nextVersion } from '@/lib/http/versioning';
import { equalsIfGiven } from '@/lib/ledger/conditions';
import type { Scope } from '@/lib/ledger/scope';
import { readPayeeChoices } from '../ledger/load';
import { changeAndReconcile } from '../ledger/reconcile';
import { storePayeeRule } from './rules';
import { checkedTarget, targetNamer } from './targets';

const IMPORTED_ROW = 'Imported transaction';

/** A row that the user has edited in Data has been looked at. */
export const isUpForReview = sql<boolean>`(${transactions.id} = any(${feedImports.reviewIds}) and cardinality(${transactions.editedFields}) = 0)`;

async function findRows(
  { db, portfolioId }: Scope,
  condition: SQL | undefined,
  request: PageRequest,
): Promise<Page<ImportedRow>> {
  const paging = keyset([transactions.date, transactions.id], 'desc', request);
  const { id, accountId, date, kind, amount, currency, category } = transactions;
  const { items, nextCursor } = paging.page(
    await db
      .select({
        row: { id, accountId, date, kind, amount, currency, category },
        accountName: accounts.name,
        entry: entries,
        flipped: feeds.flipTransactions,
        needsReview: isUpForReview,
        position: paging.position,
      })
      .from(transactions)
      .innerJoin(entries, eq(entries.id, id))
      .innerJoin(feeds, eq(feeds.id, entries.feedId))
      .innerJoin(feedImports, eq(feedImports.feedId, feeds.id))
      .innerJoin(accounts, eq(accounts.id, accountId))
      .where(and(eq(feeds.portfolioId, portfolioId), condition, paging.afterCursor))
      .orderBy(...paging.order)
      .limit(paging.limit),
  );
  const choices = await readPayeeChoices(db, portfolioId);
  const targets = items.map(({ entry }) => entry.transfer ?? choices.get(payeeKey(entry))?.transfer ?? null);
  const named = await targetNamer(db, targets);
  return {
    nextCursor,
    items: items.map(({ row, entry, flipped, ...rest }, index) => ({
      ...row,
      ...rest,
      direction: entry.cents > 0n !== Boolean(flipped) ? 'in' : 'out',
      payee: payeeOf(entry),
      transfer: named(targets[index] ?? null),
    })),
  };
}

export function listRowsForReview(scope: Scope, query: ReviewQuery): Promise<Page<ImportedRow>> {
  const listed = sql`select unnest(review_ids) from ${feedImports} i join ${feeds} f on f.id = i.feed_id
    where f.portfolio_id = ${scope.portfolioId}`;
  return findRows(
    scope,
    and(sql`${transactions.id} in (${listed})`, isUpForReview, equalsIfGiven(feeds.linkId, query.linkId)),
    query,
  );
}

export async function getImportedRow(scope: Scope, id: string): Promise<ImportedRow> {
  return found((await findRows(scope, eq(transactions.id, id), { limit: 1 })).items[0], IMPORTED_ROW);
}

/** The choice made here is newer than any edit in Data, so those fields follow the derivation again. */
async function forgetEdits(
  tx: Db,
  feedId: string,
  stored: typeof transactions.$inferSelect,
  fields: string[],
): Promise<void> {
  const editedFields = stored.editedFields.filter((field) => !fields.includes(field));
  if (editedFields.length === stored.editedFields.length) return;
  await tx.update(transactions).set({ editedFields }).where(eq(transactions.id, stored.id));
  const outOfDate = sql`jsonb_set(${feedImports.transactions}::jsonb, array[${stored.id}::text], '""')::json`;
  await tx
    .update(feedImports)
    .set({ transactions: outOfDate, fingerprint: null })
    .where(eq(feedImports.feedId, feedId));
}

export async function updateImportedRow(
  scope: Scope,
  id: string,
  changes: UpdateImportedRow,
): Promise<ImportedRow> {
  await changeAndReconcile(scope, async (tx) => {
    const [row] = await tx
      .select()
      .from(transactions)
      .innerJoin(entries, eq(entries.id, transactions.id))
      .where(eq(transactions.id, id));
    const { transactions: stored, link_entries: entry } = found(row, IMPORTED_ROW);
    const { category, always } = changes;
    const transfer =
      changes.transfer && (await checkedTarget({ ...scope, db: tx }, changes.transfer, stored.accountId));
    const isRule = always && (transfer !== undefined || category !== undefined);

    if (isRule) await storePayeeRule(tx, scope.portfolioId, entry, { transfer, category });
    const mark = transfer === undefined ? {} : { transfer: isRule ? null : transfer, settled: false };
    await tx
      .update(entries)
      .set({ ...mark, reviewed: true })
      .where(eq(entries.id, id));
    const rederived = transfer
      ? ['kind', 'household', 'holdingId', 'category']
      : category
        ? ['category']
        : [];
    await forgetEdits(tx, entry.feedId, stored, rederived);
    if (category && !isRule) {
      const editedFields = sql`array_append(${transactions.editedFields}, 'category')`;
      await tx
        .update(transactions)
        .set({ category, editedFields, version: nextVersion(transactions) })
        .where(eq(transactions.id, id));
    }
  });
  return getImportedRow(scope, id);
}

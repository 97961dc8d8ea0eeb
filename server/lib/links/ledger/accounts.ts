import type { Handover } from '@family-office/core/linking/model';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { isAnyOf } from '@/db/bulk';
import type { Db } from '@/db/client';
import { accounts, holdings, transactions } from '@/db/schema/ledger';
import { entries, feedImports } from '@/db/schema/links';
import { type StoredFeed, updateFeed } from '../records';
import { idOf } from './ids';
import { removeHoldings, writeValuations } from './writeHoldings';
import { NOTHING_WRITTEN, readWritten } from './written';

/** Its external id stays, so that it is recognised if it is ever linked again. */
export async function makeManual(tx: Db, accountId: string): Promise<void> {
  await tx
    .update(accounts)
    .set({
      source: 'manual',
      linkId: null,
      linkStatus: null,
      lastSyncedAt: null,
      type: null,
      balanceDate: null,
    })
    .where(eq(accounts.id, accountId));
}

/** The same id each time, so that views of an account that was left out work again when it returns. */
export async function createOwnAccount(tx: Db, feed: StoredFeed): Promise<string> {
  const { portfolioId, name, institution, currency, linkId } = feed;
  const id = idOf(feed.id, 'account');
  await tx
    .insert(accounts)
    .values({ id, portfolioId, name, institution, currency, source: 'linked', linkId })
    .onConflictDoNothing();
  return id;
}

export async function includeFeed(tx: Db, feed: StoredFeed): Promise<StoredFeed> {
  if (feed.accountId) return feed;
  await removeImportedRows(tx, feed);
  const accountId = await createOwnAccount(tx, feed);
  return updateFeed(tx, feed, { state: 'included', accountId, handover: null, candidateIds: [] });
}

/** Removes what a feed wrote, the other sides of its transfers included, and nothing that was entered by hand. */
async function removeImportedRows(tx: Db, feed: StoredFeed, sparedIds = new Set<string>()): Promise<void> {
  const written = await readWritten(tx, feed.id);
  const byHand = feed.handover?.holdings.map(({ id }) => id) ?? [];
  const transactionIds = Object.keys(written.transactions).filter((id) => !sparedIds.has(id));
  await tx.delete(transactions).where(isAnyOf(transactions.id, transactionIds));
  await writeValuations(tx, written.valuations, {});
  await removeHoldings(
    tx,
    Object.keys(written.holdings).filter((id) => !byHand.includes(id)),
  );
  await tx.delete(feedImports).where(eq(feedImports.feedId, feed.id));
}

/** An account that a feed has left is deleted, unless someone has entered something in it by hand. */
async function releaseAccount(tx: Db, { accountId, handover }: StoredFeed): Promise<void> {
  if (!accountId) return;
  const enteredByHand =
    (await tx.$count(holdings, eq(holdings.accountId, accountId))) +
    (await tx.$count(
      transactions,
      and(eq(transactions.accountId, accountId), eq(transactions.source, 'manual')),
    ));
  if (handover || enteredByHand > 0) await makeManual(tx, accountId);
  else await tx.delete(accounts).where(eq(accounts.id, accountId));
}

export async function leaveOutFeed(tx: Db, feed: StoredFeed): Promise<StoredFeed> {
  await removeImportedRows(tx, feed);
  await releaseAccount(tx, feed);
  return updateFeed(tx, feed, { state: 'left_out', accountId: null, handover: null, candidateIds: [] });
}

/** The feed's transactions after a day that a user has changed or deleted. */
async function correctedRowIds(tx: Db, feedId: string, after: string | null): Promise<string[]> {
  const written = await readWritten(tx, feedId);
  const rows = await tx
    .select({ id: entries.id })
    .from(entries)
    .leftJoin(transactions, eq(transactions.id, entries.id))
    .where(
      and(
        eq(entries.feedId, feedId),
        after ? gt(entries.date, after) : undefined,
        ne(sql`coalesce(cardinality(${transactions.editedFields}), 1)`, 0),
      ),
    );
  return rows.map(({ id }) => id).filter((id) => id in written.transactions);
}

/** Points a feed at another account. The next derivation fills it; the user's corrections move there now. */
export async function moveFeed(
  tx: Db,
  feed: StoredFeed,
  accountId: string,
  handover: Handover | null,
): Promise<StoredFeed> {
  const corrected = await correctedRowIds(tx, feed.id, handover?.keptUntil ?? null);
  await tx
    .update(transactions)
    .set({
      accountId,
      holdingId: null,
      editedFields: sql`array_remove(${transactions.editedFields}, 'holdingId')`,
    })
    .where(isAnyOf(transactions.id, corrected));
  await removeImportedRows(tx, feed, new Set(corrected));
  await tx.insert(feedImports).values({
    ...NOTHING_WRITTEN,
    feedId: feed.id,
    transactions: Object.fromEntries(corrected.map((id) => [id, ''])),
    reviewIds: [],
    awaitingTakeover: false,
  });
  await releaseAccount(tx, feed);
  return updateFeed(tx, feed, { state: 'included', accountId, handover, candidateIds: [] });
}

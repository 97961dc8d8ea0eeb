import { and, eq, inArray } from 'drizzle-orm';
import { isAnyOf } from '@/db/bulk';
import type { Db } from '@/db/client';
import { accounts, holdings, transactions, valuations } from '@/db/schema/ledger';
import { entries, feeds, links } from '@/db/schema/links';
import { conflict } from '@/lib/http/errors';
import type { Scope } from '@/lib/ledger/scope';
import { leaveOutFeed, makeManual } from './ledger/accounts';
import { readPairedPostings } from './ledger/load';
import { changeAndReconcile, reconcile } from './ledger/reconcile';
import { readWritten } from './ledger/written';
import { type StoredFeed, feedsOfLink, storedFeed } from './records';

/** The entries of other feeds that are transfers with these, and must stay transfers without them. */
async function partnersOf({ db, portfolioId }: Scope, leaving: StoredFeed[]): Promise<string[]> {
  const isLeaving = (feedId: string): boolean => leaving.some(({ id }) => id === feedId);
  const { pairs } = (await readPairedPostings(db, portfolioId)).transfers;
  return pairs
    .filter(([a, b]) => isLeaving(a.feed.id) !== isLeaving(b.feed.id))
    .map(([a, b]) => (isLeaving(a.feed.id) ? b : a).key);
}

async function keepByHand(tx: Db, { id, accountId }: StoredFeed): Promise<void> {
  if (!accountId) return;
  const written = Object.keys((await readWritten(tx, id)).transactions);
  const ownHoldings = tx.select({ id: holdings.id }).from(holdings).where(eq(holdings.accountId, accountId));
  await tx.update(transactions).set({ source: 'manual' }).where(isAnyOf(transactions.id, written));
  await tx
    .update(valuations)
    .set({ source: 'manual' })
    .where(and(inArray(valuations.holdingId, ownHoldings), eq(valuations.source, 'linked')));
  await makeManual(tx, accountId);
}

/** Ends the feeds and leaves their rows as they are, as accounts kept by hand. */
async function keepFeeds(
  scope: Scope,
  find: (db: Db) => Promise<StoredFeed[]>,
  end: (tx: Db) => Promise<unknown>,
): Promise<void> {
  await reconcile(scope.db, scope.portfolioId);
  const partners = await partnersOf(scope, await find(scope.db));
  await changeAndReconcile(scope, async (tx) => {
    for (const feed of await find(tx)) await keepByHand(tx, feed);
    await tx.update(entries).set({ settled: true }).where(isAnyOf(entries.id, partners));
    await end(tx);
  });
}

/** Erases the credentials and all that the provider said. An account that was joined keeps its hand-kept part. */
export async function unlink(scope: Scope, linkId: string, data: 'keep' | 'delete'): Promise<void> {
  const erase = (tx: Db): Promise<unknown> => tx.delete(links).where(eq(links.id, linkId));
  if (data === 'keep') return keepFeeds(scope, (db) => feedsOfLink(db, linkId), erase);
  await changeAndReconcile(scope, async (tx) => {
    for (const feed of await feedsOfLink(tx, linkId)) {
      await leaveOutFeed(tx, feed);
      if (feed.accountId && !feed.handover) await tx.delete(accounts).where(eq(accounts.id, feed.accountId));
    }
    await erase(tx);
  });
}

export async function stopFollowing(scope: Scope, feedId: string): Promise<void> {
  const feed = await storedFeed(scope.db, feedId);
  if (feed.problem?.code !== 'account_missing')
    throw conflict('The provider still reports this account. Leave it out, or unlink, instead.');
  await keepFeeds(
    scope,
    async (db) => [await storedFeed(db, feedId)],
    (tx) => tx.delete(feeds).where(eq(feeds.id, feedId)),
  );
}

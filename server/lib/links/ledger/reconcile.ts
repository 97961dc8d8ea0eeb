import { setImmediate as letOthersRun } from 'node:timers/promises';
import { deriveFeed } from '@family-office/core/linking/deriveFeed';
import type { TransactionRow } from '@family-office/core/linking/model';
import type { SyncChanges } from '@family-office/core/schemas/links';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { writeToPortfolio } from '@/db/locks';
import { accounts } from '@/db/schema/ledger';
import { derivations, feedImports, feeds } from '@/db/schema/links';
import { loadCategoryRenames } from '@/lib/labels/categoryRenames';
import { leaveOutFeed } from './accounts';
import { addChanges } from './changes';
import { idOf } from './ids';
import { readPairedPostings, readPayeeChoices } from './load';
import { planFeed, writeFeed } from './writeFeed';

type Progress = (done: number, total: number) => Promise<void>;

/** Call this in the transaction that changes anything that the ledger is derived from, and `reconcile` after it. */
export async function askForDerivation(tx: Db, portfolioId: string): Promise<void> {
  await tx
    .insert(derivations)
    .values({ portfolioId })
    .onConflictDoUpdate({ target: derivations.portfolioId, set: { asked: sql`${derivations.asked} + 1` } });
}

async function askedCount(db: Db, portfolioId: string): Promise<number | undefined> {
  return (await db.select().from(derivations).where(eq(derivations.portfolioId, portfolioId)))[0]?.asked;
}

/** Drops the other sides of transfers to deleted accounts, and follows the portfolio's renamed categories. */
async function fitterFor(db: Db, portfolioId: string): Promise<(rows: TransactionRow[]) => TransactionRow[]> {
  const existing = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.portfolioId, portfolioId));
  const accountIds = new Set(existing.map(({ id }) => id));
  const chosen = new Set(
    [...(await readPayeeChoices(db, portfolioId)).values()].map(({ category }) => category),
  );
  const renamed = await loadCategoryRenames(db, portfolioId);
  return (rows) =>
    rows
      .filter(({ accountId }) => accountIds.has(accountId))
      .map((row) =>
        row.category && !chosen.has(row.category) ? { ...row, category: renamed(row.category) } : row,
      );
}

async function leaveOutDeletedAccounts(db: Db, portfolioId: string): Promise<void> {
  const isOrphan = and(
    eq(feeds.portfolioId, portfolioId),
    eq(feeds.state, 'included'),
    isNull(feeds.accountId),
  );
  if ((await db.$count(feeds, isOrphan)) === 0) return;
  await writeToPortfolio(db, portfolioId, async (tx) => {
    for (const feed of await tx.select().from(feeds).where(isOrphan)) await leaveOutFeed(tx, feed);
  });
}

/** False if its inputs changed on the way, so that it has to start again. */
async function attempt(
  db: Db,
  portfolioId: string,
  changes: Map<string, SyncChanges>,
  onProgress?: Progress,
): Promise<boolean> {
  const asked = await askedCount(db, portfolioId);
  if (asked === undefined) return true;
  await leaveOutDeletedAccounts(db, portfolioId);
  const fit = await fitterFor(db, portfolioId);
  const paired = await readPairedPostings(db, portfolioId);

  for (const [done, feed] of [...paired.postingsByFeed.keys()].entries()) {
    await letOthersRun();
    await onProgress?.(done, paired.postingsByFeed.size);
    const rows = deriveFeed(feed, paired, idOf);
    const plan = planFeed(feed, { ...rows, transactions: fit(rows.transactions) });
    const isWritten = and(
      eq(feedImports.feedId, feed.id),
      eq(feedImports.fingerprint, plan.record.fingerprint ?? ''),
    );
    if ((await db.$count(feedImports, isWritten)) > 0) continue;

    await letOthersRun();
    const made = await writeToPortfolio(db, portfolioId, async (tx) => {
      const accountRemains = (await tx.$count(accounts, eq(accounts.id, feed.accountId))) > 0;
      return (
        accountRemains && (await askedCount(tx, portfolioId)) === asked && writeFeed(tx, portfolioId, plan)
      );
    });
    if (!made) return false;
    changes.set(feed.id, addChanges([made, changes.get(feed.id) ?? {}]));
  }

  const finished = await db
    .update(derivations)
    .set({ applied: asked })
    .where(and(eq(derivations.portfolioId, portfolioId), eq(derivations.asked, asked)))
    .returning();
  return finished.length > 0;
}

/**
 * Brings the ledger into line with what providers and users have said, and returns what changed, by feed id.
 * Each account is written whole, in a transaction of its own, so that other requests are served in between.
 */
export async function reconcile(
  db: Db,
  portfolioId: string,
  onProgress?: Progress,
): Promise<Map<string, SyncChanges>> {
  const changes = new Map<string, SyncChanges>();
  while (!(await attempt(db, portfolioId, changes, onProgress)));
  return changes;
}

/** Makes a change to what the ledger is derived from, and answers once the ledger shows it. */
export async function changeAndReconcile<Result>(
  { db, portfolioId }: { db: Db; portfolioId: string },
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const result = await writeToPortfolio(db, portfolioId, async (tx) => {
    await askForDerivation(tx, portfolioId);
    return change(tx);
  });
  await reconcile(db, portfolioId);
  return result;
}

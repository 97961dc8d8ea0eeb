import type { DerivedFeed } from '@family-office/core/linking/deriveFeed';
import type { Feed } from '@family-office/core/linking/model';
import { formatCents } from '@family-office/core/money/decimal';
import type { SyncChanges } from '@family-office/core/schemas/links';
import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts } from '@/db/schema/ledger';
import { feedImports } from '@/db/schema/links';
import { addChanges } from './changes';
import { digestOf } from './ids';
import { removeHoldings, writeHoldings, writeValuations } from './writeHoldings';
import { writeTransactions } from './writeTransactions';
import { type Written, asWritten, difference, readWritten } from './written';

export interface Plan {
  feed: Feed;
  rows: DerivedFeed;
  record: Written & typeof feedImports.$inferInsert;
}

const balanceDateOf = ({ snapshots }: Feed): string | null => snapshots.at(-1)?.date ?? null;

export function planFeed(feed: Feed, rows: DerivedFeed): Plan {
  const record = {
    ...asWritten(rows),
    feedId: feed.id,
    reviewIds: rows.reviewIds,
    unexplainedRemainder: rows.unexplainedRemainder === null ? null : formatCents(rows.unexplainedRemainder),
    awaitingTakeover: feed.handover !== null && rows.holdings.length === 0,
    holes: rows.holes.map(({ after, by }) => ({ after, by })),
  };
  const fingerprint = digestOf([record, feed.accountId, feed.type, balanceDateOf(feed)]);
  return { feed, rows, record: { ...record, fingerprint } };
}

/** Writes only what differs from what was last written, so whatever a user has done to the rest stands. */
export async function writeFeed(
  tx: Db,
  portfolioId: string,
  { feed, rows, record }: Plan,
): Promise<SyncChanges> {
  const before = await readWritten(tx, feed.id);
  const destination = { portfolioId, accountId: feed.accountId, currency: feed.currency };
  const holdings = difference(rows.holdings, before.holdings, record.holdings);

  const holdingChanges = await writeHoldings(tx, destination, holdings);
  const valuationsChanged = await writeValuations(tx, before.valuations, record.valuations);
  const { skippedIds, ...transactionChanges } = await writeTransactions(
    tx,
    destination,
    difference(rows.transactions, before.transactions, record.transactions),
  );
  const byHand = feed.handover?.holdings.map(({ id }) => id) ?? [];
  await removeHoldings(
    tx,
    holdings.removedIds.filter((id) => !byHand.includes(id)),
  );
  await tx
    .update(accounts)
    .set({ type: feed.type, balanceDate: balanceDateOf(feed) })
    .where(eq(accounts.id, feed.accountId));

  for (const id of skippedIds) delete record.transactions[id];
  await tx.delete(feedImports).where(eq(feedImports.feedId, feed.id));
  await tx.insert(feedImports).values(skippedIds.length > 0 ? { ...record, fingerprint: null } : record);
  return addChanges([holdingChanges, transactionChanges, { valuationsChanged }]);
}

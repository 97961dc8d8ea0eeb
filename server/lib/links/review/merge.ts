import type { Day } from '@family-office/core/calendar/days';
import { extendSpan } from '@family-office/core/linking/windows';
import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { entries, feedAddresses, feeds } from '@/db/schema/links';
import { readSnapshots } from '../ledger/load';
import { type StoredFeed, dropLinkIfSuperseded, updateFeed } from '../records';
import { recordEntries, recordSnapshot } from '../sync/record';

/** The newcomer is a known account under new ids: the known one takes its news, its addresses and its link. */
export async function mergeFeeds(
  tx: Db,
  newcomer: StoredFeed,
  known: StoredFeed,
  today: Day,
): Promise<StoredFeed> {
  const reported = await tx.select().from(entries).where(eq(entries.feedId, newcomer.id));
  await recordEntries(tx, known.id, reported, newcomer.covered, today);
  for (const snapshot of await readSnapshots(tx, newcomer.id)) await recordSnapshot(tx, known.id, snapshot);
  await tx.update(feedAddresses).set({ feedId: known.id }).where(eq(feedAddresses.feedId, newcomer.id));
  await tx.delete(feeds).where(eq(feeds.id, newcomer.id));

  const { linkId, providerId, institutionKey, institution, name, problem, lastSyncedAt, covered } = newcomer;
  const merged = await updateFeed(tx, known, {
    linkId,
    providerId,
    institutionKey,
    institution,
    name,
    problem,
    lastSyncedAt,
    covered: known.covered && covered ? extendSpan(known.covered, [covered]) : (known.covered ?? covered),
  });
  await dropLinkIfSuperseded(tx, known.linkId);
  return merged;
}

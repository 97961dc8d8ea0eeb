import { randomUUID } from 'node:crypto';
import { type Day, EARLIEST_DAY, addDays } from '@family-office/core/calendar/days';
import { recentSpan } from '@family-office/core/linking/holes';
import { matchEntries } from '@family-office/core/linking/matchEntries';
import type { ReportedEntry, Snapshot } from '@family-office/core/linking/model';
import {
  OVERLAP_DAYS,
  type Span,
  earlier,
  extendCoverage,
  extendSpan,
} from '@family-office/core/linking/windows';
import { and, between, desc, eq, gte, sql, sum } from 'drizzle-orm';
import { insertMany, isAnyOf, updateMany } from '@/db/bulk';
import type { Db } from '@/db/client';
import { entries, feeds, snapshots } from '@/db/schema/links';
import { type StoredFeed, updateFeed } from '../records';
import type { AccountReport } from './reports';

type Content = ReportedEntry & { date: Day };

const CONTENT = ['providerId', 'postedOn', 'date', 'cents', 'description', 'payee'] as const;

function contentOf({ providerId, postedOn, cents, description, payee }: ReportedEntry, today: Day): Content {
  return { providerId, postedOn, date: earlier(postedOn, today), cents, description, payee };
}

async function addEntries(tx: Db, feedId: string, added: Content[]): Promise<void> {
  if (added.length === 0) return;
  const inUse = await tx
    .select({ externalId: entries.externalId })
    .from(entries)
    .where(eq(entries.feedId, feedId));
  const taken = new Set(['', ...inUse.map(({ externalId }) => externalId)]);
  const rows = added.map((content) => {
    const id = randomUUID();
    const externalId = taken.has(content.providerId)
      ? `${content.providerId}~${id.slice(-12)}`
      : content.providerId;
    taken.add(externalId);
    return { ...content, id, feedId, externalId };
  });
  await insertMany(tx, entries, rows);
}

export async function recordEntries(
  tx: Db,
  feedId: string,
  reported: ReportedEntry[],
  complete: Span | null,
  today: Day,
): Promise<void> {
  if (reported.length === 0) return;
  const earliest = reported.map(({ postedOn }) => postedOn).reduce(earlier, complete?.from ?? today);
  const stored = await tx
    .select()
    .from(entries)
    .where(and(eq(entries.feedId, feedId), gte(entries.postedOn, addDays(earliest, -OVERLAP_DAYS))));
  const { kept, added, withdrawn } = matchEntries(stored, reported, complete);

  const changed = kept.flatMap(([old, entry]) => {
    const content = contentOf(entry, today);
    return CONTENT.every((field) => old[field] === content[field]) ? [] : { ...content, id: old.id };
  });
  await updateMany(tx, entries, changed);
  await addEntries(
    tx,
    feedId,
    added.map((entry) => contentOf(entry, today)),
  );
  // After the additions, so that no new entry takes an external id which the ledger still has.
  if (withdrawn.length > 0)
    await tx.delete(entries).where(
      isAnyOf(
        entries.id,
        withdrawn.map(({ id }) => id),
      ),
    );
}

async function latestSnapshot(db: Db, feedId: string): Promise<typeof snapshots.$inferSelect | undefined> {
  const [latest] = await db
    .select()
    .from(snapshots)
    .where(eq(snapshots.feedId, feedId))
    .orderBy(desc(snapshots.sequence))
    .limit(1);
  return latest;
}

async function recentCentsOf(db: Db, feedId: string, date: Day): Promise<bigint> {
  const { from, through } = recentSpan(date);
  const [recent] = await db
    .select({ cents: sum(entries.cents) })
    .from(entries)
    .where(and(eq(entries.feedId, feedId), between(entries.date, from, through)));
  return BigInt(recent?.cents ?? 0);
}

const sharesOf = ({ positions }: Snapshot): string =>
  positions.map(({ key, shares }) => `${key} ${shares}`).join();

/** A later reading on the same day replaces the earlier one, unless something was traded between them. */
export async function recordSnapshot(tx: Db, feedId: string, snapshot: Snapshot): Promise<void> {
  const last = await latestSnapshot(tx, feedId);
  if (last && snapshot.date < last.date) return;
  const replaces =
    last?.date === snapshot.date &&
    sharesOf(last) === sharesOf(snapshot) &&
    (snapshot.complete || !last.complete);
  const { date, cents, positions, complete, recentCents } = snapshot;
  await tx
    .insert(snapshots)
    .values({
      feedId,
      sequence: (last?.sequence ?? 0) + (replaces ? 0 : 1),
      date,
      cents,
      positions,
      complete,
      recentCents,
    })
    .onConflictDoUpdate({
      target: [snapshots.feedId, snapshots.sequence],
      set: { cents, positions, complete, recentCents: recentCents ?? undefined },
    });
  await tx
    .update(feeds)
    .set({
      balance: cents,
      balanceDate: date,
      hasPositions: positions.length > 0 || undefined,
      signVotes: sql`(select sum(sign(cents)) from ${snapshots} where feed_id = ${feedId})`,
    })
    .where(eq(feeds.id, feedId));
}

/** Stores what a sync learnt about one account. */
export async function recordReport(
  tx: Db,
  feed: StoredFeed,
  report: AccountReport,
  today: Day,
): Promise<void> {
  const { latest, whole, inDoubt, balanceDate } = report;
  await recordEntries(tx, feed.id, report.entries, inDoubt ? null : extendSpan(latest, whole), today);

  // A new balance without all the entries that led to it would show them as a gain or a loss, so it waits.
  const isGapless = whole.length > 0 && extendSpan(feed.covered ?? latest, whole).through >= latest.through;
  if (isGapless || feed.balance === null) {
    const date = earlier(balanceDate, today);
    // A provider that is cut off from the institution may repeat the old balance under a new date.
    const mayBeOld = inDoubt && report.cents === feed.balance;
    await recordSnapshot(tx, feed.id, {
      date,
      cents: report.cents,
      positions: report.positions ?? [],
      complete: report.positions !== null && !inDoubt,
      recentCents: isGapless && !mayBeOld ? await recentCentsOf(tx, feed.id, date) : null,
    });
  }

  const { providerId, institutionKey, institution, name } = report;
  const covered = extendCoverage(feed, whole, inDoubt ? EARLIEST_DAY : balanceDate);
  await updateFeed(tx, feed, { providerId, institutionKey, institution, name, covered });
}

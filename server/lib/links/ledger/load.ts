import { setImmediate as letOthersRun } from 'node:timers/promises';
import { settingsOf } from '@family-office/core/linking/accountSettings';
import type { PairedPostings } from '@family-office/core/linking/deriveFeed';
import {
  BALANCE_KEY,
  type Entry,
  type Feed,
  type PayeeChoice,
  type Snapshot,
  holdingIdOf,
} from '@family-office/core/linking/model';
import { type Posting, readPostings } from '@family-office/core/linking/postings';
import { findTransfers } from '@family-office/core/linking/transfers';
import type { AssetClass } from '@family-office/core/schemas/holdings';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts, holdings, transactions } from '@/db/schema/ledger';
import { entries, feedImports, payeeRules, snapshots } from '@/db/schema/links';
import { type StoredFeed, feedsOfPortfolio } from '../records';
import { idOf } from './ids';

export const readSnapshots = (db: Db, feedId: string): Promise<Snapshot[]> =>
  db.select().from(snapshots).where(eq(snapshots.feedId, feedId)).orderBy(snapshots.sequence);

type EntryRow = Omit<Entry, 'cents' | 'overruled'> & { cents: string; kindEdited: boolean | null };

async function readEntries(db: Db, feedId: string): Promise<Entry[]> {
  // As one JSON value, which the embedded database hands over several times faster than rows.
  const { rows } = await db.execute<{ found: EntryRow[] | null; written: Record<string, string> | null }>(sql`
    select json_agg(item) as found, (select transactions from ${feedImports} where feed_id = ${feedId}) as written
    from (
      select e.id, e.external_id as "externalId", e.date, e.cents::text, e.description, e.payee, e.transfer,
        e.settled, e.reviewed, (select 'kind' = any(edited_fields) from ${transactions} where id = e.id) as "kindEdited"
      from ${entries} e where e.feed_id = ${feedId}
    ) item`);
  const written = rows[0]?.written ?? {};
  return (rows[0]?.found ?? []).map(({ cents, kindEdited, ...entry }) => ({
    ...entry,
    cents: BigInt(cents),
    overruled: kindEdited ?? entry.id in written,
  }));
}

async function chosenRemainderClass(db: Db, feed: StoredFeed): Promise<AssetClass | null> {
  const id = holdingIdOf(feed, BALANCE_KEY, idOf);
  const [holding] = await db.select().from(holdings).where(eq(holdings.id, id));
  const isByHand = id !== idOf(feed.id, BALANCE_KEY);
  return holding && (isByHand || holding.editedFields.includes('assetClass')) ? holding.assetClass : null;
}

async function readFeed(db: Db, stored: StoredFeed, accountId: string): Promise<Feed> {
  const { id, currency, handover, covered } = stored;
  const [account] = await db.select({ name: accounts.name }).from(accounts).where(eq(accounts.id, accountId));
  return {
    ...settingsOf(stored),
    id,
    accountId,
    name: account?.name ?? stored.name,
    currency,
    handover,
    coveredFrom: covered?.from ?? null,
    snapshots: await readSnapshots(db, id),
    entries: await readEntries(db, id),
    remainderClass: await chosenRemainderClass(db, stored),
  };
}

export async function readPayeeChoices(db: Db, portfolioId: string): Promise<Map<string, PayeeChoice>> {
  const rules = await db.select().from(payeeRules).where(eq(payeeRules.portfolioId, portfolioId));
  return new Map(rules.map((rule) => [rule.payeeKey, rule]));
}

/** Reads every counted feed of a portfolio, since a transfer may run between any two. */
export async function readPairedPostings(db: Db, portfolioId: string): Promise<PairedPostings> {
  const choices = await readPayeeChoices(db, portfolioId);
  const postingsByFeed = new Map<Feed, Posting[]>();
  for (const stored of await feedsOfPortfolio(db, portfolioId)) {
    if (!stored.accountId) continue;
    await letOthersRun();
    const feed = await readFeed(db, stored, stored.accountId);
    postingsByFeed.set(feed, readPostings(feed, choices));
  }
  return { postingsByFeed, transfers: findTransfers(postingsByFeed) };
}

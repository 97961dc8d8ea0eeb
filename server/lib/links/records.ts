import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { feeds, links } from '@/db/schema/links';
import { found } from '@/lib/http/errors';
import { portfolioOfRow } from '@/lib/http/portfolioSource';

export type StoredLink = typeof links.$inferSelect;
export type StoredFeed = typeof feeds.$inferSelect;

export const linkInPath = portfolioOfRow('Link', links);
export const feedInPath = portfolioOfRow('Linked account', feeds);

export async function storedLink(db: Db, id: string): Promise<StoredLink> {
  return found((await db.select().from(links).where(eq(links.id, id)))[0], 'Link');
}

export async function storedFeed(db: Db, id: string): Promise<StoredFeed> {
  return found((await db.select().from(feeds).where(eq(feeds.id, id)))[0], 'Linked account');
}

export const feedsOfLink = (db: Db, linkId: string): Promise<StoredFeed[]> =>
  db.select().from(feeds).where(eq(feeds.linkId, linkId));

/** In an order that does not depend on ids, since it breaks ties between transfers. */
export const feedsOfPortfolio = (db: Db, portfolioId: string): Promise<StoredFeed[]> =>
  db
    .select()
    .from(feeds)
    .where(eq(feeds.portfolioId, portfolioId))
    .orderBy(feeds.institution, feeds.name, feeds.id);

export async function updateFeed(
  db: Db,
  feed: StoredFeed,
  changes: Partial<StoredFeed>,
): Promise<StoredFeed> {
  await db.update(feeds).set(changes).where(eq(feeds.id, feed.id));
  return { ...feed, ...changes };
}

/** Deleting a linked account in Data leaves it out. */
export const stateOf = ({ state, accountId }: StoredFeed): StoredFeed['state'] =>
  state === 'included' && !accountId ? 'left_out' : state;

/** A link whose accounts have all passed to a newer one has nothing left to do. */
export async function dropLinkIfSuperseded(db: Db, linkId: string): Promise<void> {
  if ((await db.$count(feeds, eq(feeds.linkId, linkId))) === 0)
    await db.delete(links).where(eq(links.id, linkId));
}

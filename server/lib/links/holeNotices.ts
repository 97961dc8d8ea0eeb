import { holeNotice } from '@family-office/core/linking/holes';
import { and, eq, ne } from 'drizzle-orm';
import { accounts } from '@/db/schema/ledger';
import { feedImports, feeds } from '@/db/schema/links';
import type { Scope } from '@/lib/ledger/scope';

/** A notice for each counted account whose entries have holes. It lasts as long as they do. */
export async function readHoleNotices({
  db,
  portfolioId,
}: Scope): Promise<{ linkId: string; text: string }[]> {
  const rows = await db
    .select({ linkId: feeds.linkId, name: accounts.name, holes: feedImports.holes })
    .from(feeds)
    .innerJoin(accounts, eq(accounts.id, feeds.accountId))
    .innerJoin(feedImports, eq(feedImports.feedId, feeds.id))
    .where(and(eq(feeds.portfolioId, portfolioId), ne(feedImports.holes, [])))
    .orderBy(accounts.name, feeds.id);
  return rows.map(({ linkId, name, holes }) => ({ linkId, text: holeNotice(name, holes) }));
}

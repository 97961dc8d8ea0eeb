import { settingsOf } from '@family-office/core/linking/accountSettings';
import { isStale } from '@family-office/core/linking/staleness';
import { formatCents } from '@family-office/core/money/decimal';
import type { LinkedAccount } from '@family-office/core/schemas/links';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '@/db/bulk';
import { accounts, holdings, transactions } from '@/db/schema/ledger';
import { feedImports, feeds } from '@/db/schema/links';
import type { Scope } from '@/lib/ledger/scope';
import { healthOf, ownProblem } from './problems';
import { type StoredLink, stateOf } from './records';
import { isUpForReview } from './review/rows';

/** The accounts of a portfolio's links, as the review shows them. */
export async function readLinkedAccounts(
  { db, portfolioId, today }: Scope,
  links: StoredLink[],
): Promise<LinkedAccount[]> {
  const rows = await db
    .select({
      feed: feeds,
      ownName: accounts.name,
      advisor: accounts.advisor,
      unexplainedRemainder: feedImports.unexplainedRemainder,
      awaitingTakeover: feedImports.awaitingTakeover,
      holdingCount: db.$count(holdings, eq(holdings.accountId, feeds.accountId)),
      transactionCount: db.$count(transactions, eq(transactions.accountId, feeds.accountId)),
      reviewCount: db.$count(transactions, and(eq(transactions.accountId, feeds.accountId), isUpForReview)),
    })
    .from(feeds)
    .leftJoin(accounts, eq(accounts.id, feeds.accountId))
    .leftJoin(feedImports, eq(feedImports.feedId, feeds.id))
    .where(eq(feeds.portfolioId, portfolioId))
    .orderBy(feeds.institution, feeds.name, feeds.id);

  const byHand = await db
    .select({ id: accounts.id, name: accounts.name, institution: accounts.institution })
    .from(accounts)
    .where(
      and(
        eq(accounts.source, 'manual'),
        isAnyOf(
          accounts.id,
          rows.flatMap(({ feed }) => feed.candidateIds),
        ),
      ),
    );
  const candidates = [
    ...rows.map(({ feed: { id, name, institution }, ownName }) => ({
      id,
      name: ownName ?? name,
      institution,
      keptByHand: false,
    })),
    ...byHand.map((account) => ({ ...account, keptByHand: true })),
  ];

  return rows.flatMap(({ feed, ownName, awaitingTakeover, ...fromLedger }) => {
    const link = links.find(({ id }) => id === feed.linkId);
    if (!link) return [];
    const { id, linkId, accountId, institution, currency, balanceDate, syncs } = feed;
    const settings = settingsOf(feed);
    return {
      id,
      linkId,
      accountId,
      institution,
      currency,
      balanceDate,
      syncs,
      ...fromLedger,
      ...settings,
      ...healthOf(ownProblem(link), feed.problem),
      name: ownName ?? feed.name,
      state: stateOf(feed),
      candidates: candidates.filter((candidate) => feed.candidateIds.includes(candidate.id)),
      balance:
        feed.balance === null ? null : formatCents(settings.flipBalance ? -feed.balance : feed.balance),
      stale: isStale(balanceDate, today),
      joined: accountId !== null && feed.handover !== null,
      awaitingTakeover: awaitingTakeover ?? false,
      lastSyncedAt: feed.lastSyncedAt?.toISOString() ?? null,
    };
  });
}

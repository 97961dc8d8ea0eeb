import { utcDay } from '@family-office/core/calendar/days';
import {
  type AccountTraits,
  type KnownAccount,
  matchAccounts,
  sameWords,
} from '@family-office/core/linking/matchAccounts';
import { newCoverage } from '@family-office/core/linking/windows';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts } from '@/db/schema/ledger';
import { entries, feedAddresses, feeds } from '@/db/schema/links';
import { includeFeed } from '../ledger/accounts';
import {
  type StoredFeed,
  type StoredLink,
  dropLinkIfSuperseded,
  feedsOfPortfolio,
  updateFeed,
} from '../records';
import type { AccountReport } from './reports';

const ENTRIES_COMPARED = 60;

/** The feed at each address that a link has reported. It may since have passed to another link. */
export async function feedsByAddress(db: Db, linkId: string): Promise<Map<string, StoredFeed>> {
  const rows = await db
    .select({ address: feedAddresses.address, feed: feeds })
    .from(feedAddresses)
    .innerJoin(feeds, eq(feeds.id, feedAddresses.feedId))
    .where(eq(feedAddresses.linkId, linkId));
  return new Map(rows.map(({ address, feed }) => [address, feed]));
}

const traitsOf = (report: AccountReport): AccountTraits => ({ ...report, balance: report.cents });

async function describe(tx: Db, feed: StoredFeed, linkId: string): Promise<KnownAccount> {
  const recent = await tx
    .select()
    .from(entries)
    .where(eq(entries.feedId, feed.id))
    .orderBy(desc(entries.postedOn))
    .limit(ENTRIES_COMPARED);
  return { ...feed, entries: recent, vanished: feed.linkId === linkId, sibling: false };
}

/** An account kept by hand that looks like this one, or that was this one before it was unlinked. */
async function handKeptLookalikes(tx: Db, portfolioId: string, report: AccountReport): Promise<string[]> {
  const byHand = await tx
    .select()
    .from(accounts)
    .where(
      and(
        eq(accounts.portfolioId, portfolioId),
        eq(accounts.source, 'manual'),
        eq(accounts.currency, report.currency),
      ),
    );
  return byHand
    .filter(
      ({ name, institution, externalId }) =>
        sameWords(institution, report.institution) &&
        (sameWords(name, report.name) || externalId === report.providerId),
    )
    .map(({ id }) => id);
}

async function createFeed(
  tx: Db,
  link: StoredLink,
  report: AccountReport,
  similar: string[],
): Promise<StoredFeed> {
  const { portfolioId } = link;
  const { providerId, institutionKey, institution, name, currency } = report;
  const candidateIds = [...similar, ...(await handKeptLookalikes(tx, portfolioId, report))];
  const [feed] = await tx
    .insert(feeds)
    .values({
      ...newCoverage(utcDay(new Date())),
      portfolioId,
      linkId: link.id,
      state: 'undecided',
      candidateIds,
      providerId,
      institutionKey,
      institution,
      name,
      currency,
    })
    .returning();
  return candidateIds.length > 0 ? feed! : includeFeed(tx, feed!);
}

/** Gives each reported account a feed: the one at its address, one that it turns out to be, or a new one. */
async function placeNewcomers(
  tx: Db,
  link: StoredLink,
  reports: AccountReport[],
  placed: Map<string, StoredFeed>,
): Promise<void> {
  const newcomers = reports.filter(({ address }) => !placed.has(address));
  if (newcomers.length === 0) return;
  const present = new Set(reports.map(({ address }) => placed.get(address)?.id));
  const elsewhere = (await feedsOfPortfolio(tx, link.portfolioId)).filter(({ id }) => !present.has(id));
  const described: KnownAccount[] = [];
  for (const feed of elsewhere) described.push(await describe(tx, feed, link.id));
  const identities = matchAccounts(newcomers.map(traitsOf), described);

  // One token may also carry the same account twice, when its bank was added at the provider twice.
  function twinAmongPlaced(report: AccountReport): { same?: StoredFeed; candidates: string[] } {
    const others = reports.flatMap((other) => {
      const feed = placed.get(other.address);
      const sibling = other.institutionKey === report.institutionKey;
      return feed
        ? {
            ...traitsOf(other),
            entries: other.entries.slice(-ENTRIES_COMPARED),
            id: feed.id,
            vanished: false,
            sibling,
          }
        : [];
    });
    const [{ same, candidates } = { candidates: [] }] = matchAccounts([traitsOf(report)], others);
    return { same: [...placed.values()].find(({ id }) => id === same), candidates };
  }

  for (const [index, report] of newcomers.entries()) {
    const { same, candidates } = identities[index]!;
    const known = elsewhere.find(({ id }) => id === same);
    let feed: StoredFeed;
    if (known) {
      feed = await updateFeed(tx, known, { linkId: link.id });
      await dropLinkIfSuperseded(tx, known.linkId);
    } else {
      const twin = twinAmongPlaced(report);
      feed = twin.same ?? (await createFeed(tx, link, report, [...candidates, ...twin.candidates]));
    }
    await tx.insert(feedAddresses).values({ linkId: link.id, address: report.address, feedId: feed.id });
    placed.set(report.address, feed);
  }
}

/** The best report for each of the link's own feeds, by feed id. */
export async function identifyAccounts(
  tx: Db,
  link: StoredLink,
  reports: AccountReport[],
): Promise<Map<string, AccountReport>> {
  const placed = await feedsByAddress(tx, link.id);
  await placeNewcomers(tx, link, reports, placed);

  const chosen = new Map<string, AccountReport>();
  const rank = ({ problem, balanceDate }: AccountReport): string => `${problem ? 0 : 1} ${balanceDate}`;
  for (const report of reports) {
    const feed = placed.get(report.address);
    const rival = feed && chosen.get(feed.id);
    if (feed?.linkId === link.id && (!rival || rank(report) > rank(rival))) chosen.set(feed.id, report);
  }
  return chosen;
}

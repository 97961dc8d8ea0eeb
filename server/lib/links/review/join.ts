import type { BookAccount } from '@family-office/core/engine/book';
import { settingsOf } from '@family-office/core/linking/accountSettings';
import { planHandover } from '@family-office/core/linking/planHandover';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { holdings } from '@/db/schema/ledger';
import { entries, feeds, payeeRules } from '@/db/schema/links';
import { conflict, found, invalidField } from '@/lib/http/errors';
import { createOwnAccount, moveFeed } from '../ledger/accounts';
import { readSnapshots } from '../ledger/load';
import { readWritten } from '../ledger/written';
import type { StoredFeed } from '../records';

/** Transfers that were marked as going to one account now go to the account that it has become. */
async function redirectTransfers(
  tx: Db,
  portfolioId: string,
  fromAccountId: string,
  accountId: string,
): Promise<void> {
  const transfer = { accountId, holdingId: null };
  const pointsThere = sql`transfer = ${JSON.stringify({ accountId: fromAccountId, holdingId: null })}::text::jsonb`;
  const ownFeeds = tx.select({ id: feeds.id }).from(feeds).where(eq(feeds.portfolioId, portfolioId));
  await tx
    .update(entries)
    .set({ transfer })
    .where(and(inArray(entries.feedId, ownFeeds), pointsThere));
  await tx
    .update(payeeRules)
    .set({ transfer })
    .where(and(eq(payeeRules.portfolioId, portfolioId), pointsThere));
}

export async function joinFeed(
  tx: Db,
  feed: StoredFeed,
  byHand: BookAccount | undefined,
): Promise<StoredFeed> {
  const account = found(byHand, 'Account');
  if (account.id === feed.accountId && feed.handover) return feed;
  if ((await tx.$count(feeds, eq(feeds.accountId, account.id))) > 0) {
    const message = 'That account is linked already. Choose one that is kept by hand.';
    throw conflict(message, { joinAccountId: message });
  }
  if (account.currency !== feed.currency)
    throw invalidField(
      'joinAccountId',
      `Choose an account in ${feed.currency}, the currency of the linked one.`,
    );

  const history = await readSnapshots(tx, feed.id);
  const { type, flipBalance } = settingsOf(feed);
  const balance = feed.balance ?? 0n;
  const symbols = await tx.select().from(holdings).where(eq(holdings.accountId, account.id));
  // The other sides that this feed's own transfers put there are about to go.
  const written = await readWritten(tx, feed.id);
  const transactions = account.transactions.filter(({ id }) => !(id in written.transactions));
  const handover = planHandover(
    { ...account, transactions },
    new Map(symbols.map(({ id, symbol }) => [id, symbol])),
    {
      type,
      currency: feed.currency,
      balance: flipBalance ? -balance : balance,
      positions: history.toReversed().flatMap(({ positions }) => positions),
    },
  );
  if (feed.accountId && !feed.handover)
    await redirectTransfers(tx, feed.portfolioId, feed.accountId, account.id);
  return moveFeed(tx, feed, account.id, handover);
}

/** The account kept by hand is again as it was, and the linked one stands beside it. */
export async function partFeed(tx: Db, feed: StoredFeed): Promise<StoredFeed> {
  return feed.handover ? moveFeed(tx, feed, await createOwnAccount(tx, feed), null) : feed;
}

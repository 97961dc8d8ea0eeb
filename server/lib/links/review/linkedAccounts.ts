import type { Day } from '@family-office/core/calendar/days';
import type { Book } from '@family-office/core/engine/book';
import { BALANCE_KEY, holdingIdOf } from '@family-office/core/linking/model';
import type { AssetClass } from '@family-office/core/schemas/holdings';
import type { UpdateLinkedAccount } from '@family-office/core/schemas/links';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts, holdings } from '@/db/schema/ledger';
import { feeds } from '@/db/schema/links';
import { conflict, invalidField, notFound } from '@/lib/http/errors';
import { nextVersion } from '@/lib/http/versioning';
import type { Scope } from '@/lib/ledger/scope';
import { type Reader, bookOf } from '@/lib/reports/requests';
import { includeFeed, leaveOutFeed } from '../ledger/accounts';
import { idOf } from '../ledger/ids';
import { changeAndReconcile } from '../ledger/reconcile';
import { type StoredFeed, storedFeed, updateFeed } from '../records';
import { publishStatus } from '../status';
import { joinFeed, partFeed } from './join';
import { mergeFeeds } from './merge';

const joinTo = (tx: Db, feed: StoredFeed, book: Book | undefined, accountId: string): Promise<StoredFeed> =>
  joinFeed(
    tx,
    feed,
    book?.accounts.find(({ id }) => id === accountId),
  );

async function answerSameAs(
  tx: Db,
  feed: StoredFeed,
  sameAs: string | null,
  book: Book | undefined,
  today: Day,
): Promise<StoredFeed> {
  if (feed.state !== 'undecided') throw conflict('It has already been decided which account this is.');
  if (sameAs === null) return includeFeed(tx, feed);
  if (!feed.candidateIds.includes(sameAs)) throw notFound('Candidate');
  const [known] = await tx.select().from(feeds).where(eq(feeds.id, sameAs));
  return known ? mergeFeeds(tx, feed, known, today) : joinTo(tx, feed, book, sameAs);
}

async function classRemainder(tx: Db, feed: StoredFeed, assetClass: AssetClass): Promise<void> {
  const editedFields = sql`array_append(array_remove(${holdings.editedFields}, 'assetClass'), 'assetClass')`;
  await tx
    .update(holdings)
    .set({ assetClass, editedFields, version: nextVersion(holdings) })
    .where(eq(holdings.id, holdingIdOf(feed, BALANCE_KEY, idOf)));
}

/** Applies the user's review of an account, and returns the id of its link. */
export async function reviewLinkedAccount(
  scope: Scope & Reader,
  id: string,
  { included, joinAccountId, sameAs, advisor, remainderClass, ...settings }: UpdateLinkedAccount,
): Promise<string> {
  const book = (joinAccountId ?? sameAs) ? await bookOf(scope) : undefined;
  return changeAndReconcile(scope, async (tx) => {
    let feed = await storedFeed(tx, id);
    if (Object.keys(settings).length > 0) feed = await updateFeed(tx, feed, settings);
    if (sameAs !== undefined) feed = await answerSameAs(tx, feed, sameAs, book, scope.today);
    if (joinAccountId !== undefined)
      feed = await (joinAccountId ? joinTo(tx, feed, book, joinAccountId) : partFeed(tx, feed));
    if (included !== undefined) feed = await (included ? includeFeed(tx, feed) : leaveOutFeed(tx, feed));

    if (feed.accountId && advisor !== undefined)
      await tx
        .update(accounts)
        .set({ advisor, version: nextVersion(accounts) })
        .where(eq(accounts.id, feed.accountId));
    else if (advisor && included !== false)
      throw invalidField('advisor', 'Include the account before giving it an advisor.');
    if (remainderClass) await classRemainder(tx, feed, remainderClass);
    await publishStatus(tx, feed.linkId);
    return feed.linkId;
  });
}

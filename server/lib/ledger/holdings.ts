import { randomUUID } from 'node:crypto';
import { absolute, formatCents, parseCents } from '@family-office/core/money/decimal';
import type {
  CloseHolding,
  CreateHolding,
  Holding,
  UpdateHolding,
} from '@family-office/core/schemas/holdings';
import { eq } from 'drizzle-orm';
import { holdings, transactions } from '@/db/schema/ledger';
import { conflict, invalidField } from '@/lib/http/errors';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { editedFieldsAfter } from './edits';
import { getHolding } from './holdingQueries';
import { type Scope, ownAccount, ownHolding, refuseFuture } from './scope';
import { createTransaction } from './transactions';
import { deleteWithOtherSides } from './transfers';
import { storeValuation } from './valuations';

export async function createHolding(
  scope: Scope,
  { firstValue, purchase, ...input }: CreateHolding,
): Promise<Holding> {
  refuseFuture(scope, 'firstValue.asOf', firstValue?.asOf);
  refuseFuture(scope, 'purchase.date', purchase?.date);
  if (purchase && input.alreadyOwned) {
    throw invalidField('purchase', 'A holding is either already owned or bought in this account, not both.');
  }
  if (purchase && firstValue && purchase.date > firstValue.asOf) {
    throw invalidField('purchase.date', 'The purchase must be on or before the day of the first value.');
  }
  const { portfolioId, ...account } = await ownAccount(scope, input.accountId);
  const { id = randomUUID(), currency = account.currency } = input;
  await scope.db.insert(holdings).values({ ...input, id, portfolioId, currency });
  if (firstValue) await storeValuation(scope, { holdingId: id, ...firstValue });
  if (purchase)
    await createTransaction(scope, {
      ...purchase,
      accountId: account.id,
      holdingId: id,
      kind: 'buy',
      currency,
    });
  return getHolding(scope, id);
}

async function checkMove(
  scope: Scope,
  holding: { id: string; accountId: string },
  accountId: string,
): Promise<void> {
  const sides = [await ownAccount(scope, holding.accountId), await ownAccount(scope, accountId)];
  const obstacle = sides.some(({ source }) => source === 'linked')
    ? 'The provider decides what a linked account holds.'
    : (await scope.db.$count(transactions, eq(transactions.holdingId, holding.id))) > 0 &&
      'Transactions name this holding, so it cannot move. Close it, and add it to the other account.';
  if (obstacle) throw conflict(obstacle, { accountId: obstacle });
}

export async function updateHolding(
  scope: Scope,
  id: string,
  { baseVersion, ...changes }: UpdateHolding,
): Promise<Holding> {
  const stored = await ownHolding(scope, id);
  if (changes.accountId && changes.accountId !== stored.accountId)
    await checkMove(scope, stored, changes.accountId);
  await scope.db
    .update(holdings)
    .set({ ...changes, editedFields: editedFieldsAfter(stored, changes), version: nextVersion(holdings) })
    .where(eq(holdings.id, id));
  return withConflict(await getHolding(scope, id), baseVersion);
}

/** Ends a holding with a zero valuation, which keeps its history, and records what it fetched. */
export async function closeHolding(
  scope: Scope,
  id: string,
  { date, proceeds }: CloseHolding,
): Promise<Holding> {
  refuseFuture(scope, 'date', date);
  const { accountId, currency, firstValuedOn, lastValuedOn, latestValue } = await getHolding(scope, id);
  if (!lastValuedOn || !latestValue) throw conflict('This holding has never had a value. Delete it instead.');
  if (parseCents(latestValue) === 0n) throw conflict('This holding is already closed.');
  if (date < lastValuedOn)
    throw invalidField('date', `It has a later value, on ${lastValuedOn}. Close it on or after that day.`);
  // The zero would replace the only value, and the proceeds would come from nothing.
  if (date === firstValuedOn)
    throw invalidField('date', 'Close it after the day of its first value, or delete it.');

  await storeValuation(scope, { holdingId: id, asOf: date, marketValue: '0.00' });
  await scope.db
    .update(holdings)
    .set({ quantity: '0', version: nextVersion(holdings) })
    .where(eq(holdings.id, id));
  if (proceeds) {
    const cents = parseCents(proceeds.amount);
    await createTransaction(scope, {
      accountId,
      holdingId: id,
      date,
      currency,
      counterpart: proceeds.counterpart,
      kind: cents > 0n ? 'sell' : 'buy',
      amount: formatCents(absolute(cents)),
    });
  }
  return getHolding(scope, id);
}

export async function deleteHolding({ db }: Scope, id: string): Promise<void> {
  await deleteWithOtherSides(db, eq(transactions.holdingId, id), 'same account');
  await db.delete(holdings).where(eq(holdings.id, id));
}

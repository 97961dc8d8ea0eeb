import { eq } from 'drizzle-orm';
import type { Db } from './client';
import { portfolios, users } from './schema/identity';

/** Makes writes to one portfolio take turns, until the transaction ends. */
export async function lockPortfolio(tx: Db, portfolioId: string): Promise<void> {
  await tx
    .select({ id: portfolios.id })
    .from(portfolios)
    .where(eq(portfolios.id, portfolioId))
    .for('no key update');
}

export async function lockUser(tx: Db, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}

/** A write transaction for work outside `route()`, or for a route with `ownTransactions`. */
export function writeToPortfolio<Result>(
  db: Db,
  portfolioId: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockPortfolio(tx, portfolioId);
    return work(tx);
  });
}

import { setImmediate as breathe } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '@/db/bulk';
import type { Db } from '@/db/client';
import { writeToPortfolio } from '@/db/locks';
import { memberships, portfolios } from '@/db/schema/identity';
import { holdings, transactions } from '@/db/schema/ledger';
import { links } from '@/db/schema/links';
import { benchmarks, fxRates } from '@/db/schema/marketData';
import { type Job, FREQUENT_SWEEP } from '@/lib/jobs/job';
import { runtime } from '@/lib/runtime';

// Years of rows take seconds to delete, and the embedded database would serve nobody meanwhile. So a portfolio is
// closed in one small transaction, and then erased in steps.

/** The large tables, with the rows that one step takes. A holding or a benchmark takes its history along. */
const BULK = [
  [transactions, 2000],
  [holdings, 4],
  [fxRates, 5000],
  [benchmarks, 2],
] as const;

/** Puts the portfolio out of everyone's reach for good, and ends its links. Call it in a transaction. */
export async function closePortfolio(tx: Db, id: string): Promise<void> {
  await tx.update(portfolios).set({ closed: true }).where(eq(portfolios.id, id));
  await tx.delete(memberships).where(eq(memberships.portfolioId, id));
  await tx.delete(links).where(eq(links.portfolioId, id));
}

/** True while there is more to erase. */
async function eraseSome(tx: Db, id: string): Promise<boolean> {
  // Someone else may have finished the work, and a new portfolio may have taken the id since.
  if ((await tx.$count(portfolios, and(eq(portfolios.id, id), eq(portfolios.closed, true)))) === 0)
    return false;
  for (const [table, count] of BULK) {
    const some = await tx.select({ id: table.id }).from(table).where(eq(table.portfolioId, id)).limit(count);
    if (some.length === 0) continue;
    const ids = some.map((row) => row.id);
    await tx.delete(table).where(isAnyOf(table.id, ids));
    return true;
  }
  await tx.delete(portfolios).where(eq(portfolios.id, id));
  return false;
}

export async function eraseClosedPortfolio(id: string): Promise<void> {
  while (await writeToPortfolio(runtime().db, id, (tx) => eraseSome(tx, id))) await breathe();
}

/** Finishes what a crash cut short. */
export const eraseClosedJob: Job = {
  name: 'erase-closed-portfolios',
  cron: '*/5 * * * *',
  queue: FREQUENT_SWEEP,
  async run() {
    const { db } = runtime();
    const closed = await db.select({ id: portfolios.id }).from(portfolios).where(eq(portfolios.closed, true));
    for (const { id } of closed) await eraseClosedPortfolio(id);
  },
};

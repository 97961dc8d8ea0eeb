import { setImmediate as breathe } from 'node:timers/promises';
import { desc, eq, getTableName, inArray } from 'drizzle-orm';
import { updateMany } from '@/db/bulk';
import type { Db } from '@/db/client';
import { writeToPortfolio } from '@/db/locks';
import { importJournal } from '@/db/schema/imports';
import { accounts, groupings, holdings, transactions, valuations } from '@/db/schema/ledger';
import { benchmarkCloses, benchmarks, fxRates } from '@/db/schema/marketData';
import type { RecordTable } from './plan';
import type { Step } from './steps';

/**
 * The embedded database runs one transaction at a time, so one long one would stop the whole server. There an import
 * commits a step at a time, each with the way to undo it, and takes effect when its journal is cleared.
 */
const TABLES: RecordTable[] = [
  accounts,
  holdings,
  groupings,
  valuations,
  transactions,
  fxRates,
  benchmarks,
  benchmarkCloses,
];

export function runJournalled(db: Db, portfolioId: string, { run, undo }: Step): Promise<void> {
  return writeToPortfolio(db, portfolioId, async (tx) => {
    await run(tx);
    await tx.insert(importJournal).values({ portfolioId, ...undo });
  });
}

export async function clearJournal(tx: Db, portfolioId: string): Promise<void> {
  await tx.delete(importJournal).where(eq(importJournal.portfolioId, portfolioId));
}

/** Takes back what unfinished imports have written: one portfolio's after a failure, or all of them at start-up. */
export async function undoUnfinishedImports(db: Db, portfolioId?: string): Promise<void> {
  const chosen = portfolioId === undefined ? undefined : eq(importJournal.portfolioId, portfolioId);
  for (;;) {
    const [last] = await db
      .select()
      .from(importJournal)
      .where(chosen)
      .orderBy(desc(importJournal.step))
      .limit(1);
    if (!last) return;
    const table = TABLES.find((each) => getTableName(each) === last.tableName);
    await writeToPortfolio(db, last.portfolioId, async (tx) => {
      if (table) {
        await tx.delete(table).where(inArray(table.id, last.addedIds));
        await updateMany(tx, table, last.previousRows);
      }
      await tx.delete(importJournal).where(eq(importJournal.step, last.step));
    });
    await breathe();
  }
}

import { eq, is } from 'drizzle-orm';
import { PgTransaction } from 'drizzle-orm/pg-core';
import type { Db } from './client';
import { portfolios, users } from './schema/identity';

type LockedWrite = <Result>(db: Db, id: string, work: (tx: Db) => Promise<Result>) => Promise<Result>;

/** The last in line for each row, while anyone is. */
const queues = new Map<string, Promise<unknown>>();

/** Writers wait here, not in the database, where each would hold one of the connections that all users share. */
async function inQueue<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const done = (queues.get(key) ?? Promise.resolve()).then(work, work);
  queues.set(key, done);
  try {
    return await done;
  } finally {
    if (queues.get(key) === done) queues.delete(key);
  }
}

function lockingRowOf(table: typeof portfolios | typeof users): LockedWrite {
  return (db, id, work) => {
    const write = (): ReturnType<typeof work> =>
      db.transaction(async (tx) => {
        await tx.select({ id: table.id }).from(table).where(eq(table.id, id)).for('no key update');
        return work(tx);
      });
    // A transaction already has its connection, and may be what the queue is waiting for.
    return is(db, PgTransaction) ? write() : inQueue(id, write);
  };
}

/** A transaction that takes turns with every other write to the portfolio, on any instance. */
export const writeToPortfolio = lockingRowOf(portfolios);
export const writeToUser = lockingRowOf(users);

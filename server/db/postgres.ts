import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Database, Db } from './client';
import { toStatement } from './prepared';

export const POOL_SIZE = 20;
const SET_UP_LOCK = 4600;

async function withConnection<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

/** Fails at once if PostgreSQL cannot be reached. */
export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    options: '-c timezone=UTC',
  });
  // A dropped connection fails the query that uses it. Left unheard, its event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = drizzle({ client: pool });
  // Drizzle's own version never returns the connection when `begin` fails, as it does while PostgreSQL restarts.
  db.transaction = (work, config) =>
    withConnection(pool, (client) => drizzle({ client }).transaction(work, config));

  await pool.query('select');

  return {
    db: db as unknown as Db,
    isEmbedded: false,
    async query<Row>(text: string, values?: unknown[]) {
      const results = [await pool.query(text, values)].flat();
      const rows = results.flatMap((result) => result.rows as Row[]);
      return { rows, rowCount: rows.length || (results.at(-1)?.rowCount ?? 0) };
    },
    queryPrepared: async (query) => (await pool.query(toStatement(query))).rows,
    inTurn: (work) =>
      db.transaction(async (tx) => {
        await tx.execute(sql`select pg_advisory_xact_lock(${SET_UP_LOCK})`);
        return work();
      }),
    close: () => pool.end(),
  };
}

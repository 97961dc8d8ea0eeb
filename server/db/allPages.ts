import { setImmediate as breathe } from 'node:timers/promises';
import { type Column, type SQL, and, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Db } from './client';
import { selectAsJson } from './selectAsJson';

const PAGE_SIZE = 2000;

const listOf = (parts: (SQL | Column)[]): SQL => sql.join(parts, sql`, `);

/** Walks a table's chosen rows in the order of `keys`, which together must be unique, and lets other requests run. */
export async function* allPages<Columns extends Record<string, Column>>(
  db: Db,
  columns: Columns,
  chosen: SQL | undefined,
  keys: (keyof Columns & string)[],
): AsyncGenerator<SelectResultFields<Columns>[]> {
  const order = listOf(keys.map((key) => columns[key]!));
  const { table } = columns[keys[0]!]!;
  let beyond: SQL | undefined;
  do {
    const rest = sql`from ${table} where ${and(chosen, beyond)} order by ${order} limit ${PAGE_SIZE}`;
    const page = await selectAsJson(db, columns, rest);
    const last = page[PAGE_SIZE - 1] as Record<string, unknown> | undefined;
    beyond = last && sql`(${order}) > (${listOf(keys.map((key) => sql`${last[key]}`))})`;
    yield page;
    await breathe();
  } while (beyond);
}

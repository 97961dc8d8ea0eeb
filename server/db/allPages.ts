import { setImmediate as breathe } from 'node:timers/promises';
import { type Column, type InferColumnsDataTypes, type SQL, and, sql } from 'drizzle-orm';
import type { Db } from './client';

const PAGE_SIZE = 2000;

const listOf = (parts: (SQL | Column)[]): SQL => sql.join(parts, sql`, `);

/** JSON would turn a decimal into a double. */
const exactly = (column: Column): SQL =>
  column.getSQLType().startsWith('numeric') ? sql`${column}::text` : sql`${column}`;

/**
 * Walks a table's chosen rows in the order of `keys`, which together must be unique, and lets other requests run
 * between its pages. A page travels as one JSON value, which the embedded database hands over far faster than rows.
 */
export async function* allPages<Columns extends Record<string, Column>>(
  db: Db,
  columns: Columns,
  chosen: SQL | undefined,
  keys: (keyof Columns & string)[],
): AsyncGenerator<InferColumnsDataTypes<Columns>[]> {
  const fields = Object.entries(columns);
  const selected = listOf(fields.map(([name, column]) => sql`${exactly(column)} as ${sql.identifier(name)}`));
  const order = listOf(keys.map((key) => columns[key]!));
  let beyond: SQL | undefined;
  do {
    const { rows } = await db.execute<{ page: Record<string, unknown>[] | null }>(sql`
      select json_agg(r) as page from (
        select ${selected} from ${fields[0]![1].table} where ${and(chosen, beyond) ?? sql`true`}
        order by ${order} limit ${PAGE_SIZE}
      ) r`);
    const page = rows[0]!.page ?? [];
    const last = page[PAGE_SIZE - 1];
    beyond = last && sql`(${order}) > (${listOf(keys.map((key) => sql`${last[key]}`))})`;
    for (const row of page) {
      for (const [name, column] of fields) row[name] &&= column.mapFromDriverValue(row[name]);
    }
    yield page as InferColumnsDataTypes<Columns>[];
    await breathe();
  } while (beyond);
}

import { Column, type SQL, is, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Db } from './client';

/** JSON would turn a decimal into a double. */
const exactly = (field: Column | SQL): SQL =>
  is(field, Column) && field.getSQLType().startsWith('numeric') ? sql`${field}::text` : sql`${field}`;

/** A query's rows, sent as one JSON value, which the embedded database hands over several times faster. */
export async function jsonRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  const { rows } = await db.execute<{ found: Row[] | null }>(
    sql`select json_agg(r) as found from (${query}) r`,
  );
  return rows[0]!.found ?? [];
}

/** The same for `select fields` and the rest of a query, with each column as Drizzle would give it. */
export async function selectAsJson<Fields extends Record<string, Column | SQL>>(
  db: Db,
  fields: Fields,
  rest: SQL,
): Promise<SelectResultFields<Fields>[]> {
  const named = Object.entries(fields);
  const selected = named.map(([name, field]) => sql`${exactly(field)} as ${sql.identifier(name)}`);
  const query = sql`select ${sql.join(selected, sql`, `)} ${rest}`;
  const found = await jsonRows<Record<string, unknown>>(db, query);
  for (const [name, field] of named) {
    if (is(field, Column)) for (const row of found) row[name] &&= field.mapFromDriverValue(row[name]);
  }
  return found as SelectResultFields<Fields>[];
}

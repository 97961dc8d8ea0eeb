import { type SQL, type SQLWrapper, getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './client';

export interface RowSource {
  /** The rows as a table named `given`, with the real table's column names and types. */
  from: SQL;
  columns: SQL[];
}

const bigintAsText = (_: string, value: unknown): unknown =>
  typeof value === 'bigint' ? String(value) : value;

/** Many rows as one parameter, which is several times quicker than one for each value. The first row names the columns. */
export function rowSource<Table extends PgTable>(
  table: Table,
  rows: Partial<Table['$inferInsert']>[],
): RowSource {
  const used = Object.entries(getTableColumns(table)).filter(([field]) => field in rows[0]!);
  const types = used.map(([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`);
  const columns = used.map(([, column]) => sql`${sql.identifier(column.name)}`);
  // A replacer makes JSON.stringify three times slower.
  const replacer = used.some(([, column]) => column.dataType === 'bigint') ? bigintAsText : undefined;
  const records = sql`select * from json_to_recordset(${JSON.stringify(rows, replacer)}::text::json) as item(${sql.join(types, sql`, `)})`;
  return { columns, from: sql`(${records}) as given(${sql.join(columns, sql`, `)})` };
}

/** Every row must have the same fields, and a missing value is null. */
export async function insertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const { from, columns } = rowSource(table, rows);
  await db.execute(sql`insert into ${table} (${sql.join(columns, sql`, `)}) select * from ${from}`);
}

/** Sets the given fields of rows found by `id`. */
export async function updateMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: (Partial<Table['$inferInsert']> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const { from, columns } = rowSource(table, rows);
  const assignments = columns.map((column) => sql`${column} = given.${column}`);
  await db.execute(
    sql`update ${table} set ${sql.join(assignments, sql`, `)} from ${from} where ${table}.id = given.id`,
  );
}

/** Like `inArray`, with any number of ids as one parameter. */
export const isAnyOf = (column: SQLWrapper, ids: string[]): SQL =>
  sql`${column} in (select unnest(${`{${ids.join()}}`}::text::uuid[]))`;

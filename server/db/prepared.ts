import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

const dialect = new PgDialect();
const names = new Map<string, string>();

/** A query as a prepared statement, whose name is the same whenever its text is. */
export function toStatement(query: SQL): { name: string; text: string; values: string[] } {
  const { sql: text, params } = dialect.sqlToQuery(query);
  if (!names.has(text)) names.set(text, `statement_${names.size}`);
  return { name: names.get(text)!, text, values: params as string[] };
}

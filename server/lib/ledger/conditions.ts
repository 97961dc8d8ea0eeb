import { type Column, type SQL, type SQLWrapper, and, eq, ilike, sql } from 'drizzle-orm';

/** A condition on an optional query parameter. */
export const equalsIfGiven = (column: Column, value: string | undefined): SQL | undefined =>
  value === undefined ? undefined : eq(column, value);

export const searchWords = (search: string | undefined): string[] =>
  search?.split(/\s+/).filter(Boolean) ?? [];

const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** Every word of the search is somewhere in the columns. */
export function matchesSearch(search: string | undefined, columns: SQLWrapper[]): SQL | undefined {
  const text = sql`concat_ws(' ', ${sql.join(columns, sql`, `)})`;
  return and(...searchWords(search).map((word) => ilike(text, containing(word))));
}

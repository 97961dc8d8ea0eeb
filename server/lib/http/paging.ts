import type { Page } from '@family-office/core/schemas/common';
import { type Column, type SQL, type SQLWrapper, and, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import type { Db } from '@/db/client';
import { selectAsJson } from '@/db/selectAsJson';
import { invalidField } from './errors';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Keyset {
  /** Select this as `position`. */
  position: SQL<string>;
  /** The keys of the previous page's last row. */
  after: string[] | undefined;
  afterCursor: SQL | undefined;
  order: SQL[];
  /** One more than the page holds, to learn whether another follows. */
  limit: number;
  page<Row extends { position: string }>(rows: Row[]): Page<Omit<Row, 'position'>>;
}

const commaSeparated = (parts: SQLWrapper[]): SQL => sql.join(parts, sql`, `);

function cursorValues(cursor: string, count: number): string[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(count).parse(values);
  } catch {
    throw invalidField('cursor', 'The cursor is not one that this list gave out.');
  }
}

/** Pages by the last row's sort keys, which together must be unique, so a deep page costs the same as the first. */
export function keyset(
  keys: SQLWrapper[],
  direction: 'asc' | 'desc',
  { cursor, limit }: PageRequest,
): Keyset {
  const beyond = direction === 'asc' ? sql`>` : sql`<`;
  const after = cursor ? cursorValues(cursor, keys.length) : undefined;
  return {
    position: sql<string>`json_build_array(${commaSeparated(keys)})::text`,
    after,
    afterCursor:
      after && sql`(${commaSeparated(keys)}) ${beyond} (${commaSeparated(after.map((key) => sql`${key}`))})`,
    order: keys.map((key) => sql`${key} ${sql.raw(direction)}`),
    limit: limit + 1,
    page: (rows) => ({
      items: rows.slice(0, limit).map(({ position, ...item }) => item),
      nextCursor: rows.length > limit ? Buffer.from(rows[limit - 1]!.position).toString('base64url') : null,
    }),
  };
}

/** The whole query for a page of plain columns, which for a long page is several times faster. */
export async function readPage<Fields extends Record<string, Column | SQL>>(
  db: Db,
  { position, afterCursor, order, limit, page }: Keyset,
  fields: Fields,
  from: SQLWrapper,
  chosen: SQL | undefined,
): Promise<Page<SelectResultFields<Fields>>> {
  const rest = sql`from ${from} where ${and(chosen, afterCursor)} order by ${commaSeparated(order)} limit ${limit}`;
  const rows = await selectAsJson(db, { ...fields, position }, rest);
  return page(rows as { position: string }[]) as Page<SelectResultFields<Fields>>;
}

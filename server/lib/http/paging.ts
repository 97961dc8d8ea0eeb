import { setImmediate as breathe } from 'node:timers/promises';
import type { Page } from '@family-office/core/schemas/common';
import { type SQL, type SQLWrapper, and, getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from '@/db/client';
import { invalidField } from './errors';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Keyset {
  /** Select this as `position`. */
  position: SQL<string>;
  afterCursor: SQL | undefined;
  order: SQL[];
  /** One more than the page holds, to learn whether another follows. */
  limit: number;
  page<Row extends { position: string }>(rows: Row[]): Page<Omit<Row, 'position'>>;
}

const commaSeparated = (parts: SQLWrapper[]): SQL => sql.join(parts, sql`, `);

function cursorValues(cursor: string, count: number): SQL[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z
      .array(z.string())
      .length(count)
      .parse(values)
      .map((value) => sql`${value}`);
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
  return {
    position: sql<string>`json_build_array(${commaSeparated(keys)})::text`,
    afterCursor: cursor
      ? sql`(${commaSeparated(keys)}) ${beyond} (${commaSeparated(cursorValues(cursor, keys.length))})`
      : undefined,
    order: keys.map((key) => sql`${key} ${sql.raw(direction)}`),
    limit: limit + 1,
    page: (rows) => ({
      items: rows.slice(0, limit).map(({ position, ...item }) => item),
      nextCursor: rows.length > limit ? Buffer.from(rows[limit - 1]!.position).toString('base64url') : null,
    }),
  };
}

const WALK_PAGE_SIZE = 2000;

/** Walks a table's chosen rows in ascending order, and lets other requests run between its pages. */
export async function* allPages<Table extends PgTable>(
  db: Db,
  table: Table,
  chosen: SQL | undefined,
  keys: SQLWrapper[],
): AsyncGenerator<Table['$inferSelect'][]> {
  let cursor: string | undefined;
  do {
    const paging = keyset(keys, 'asc', { cursor, limit: WALK_PAGE_SIZE });
    const rows = await db
      .select({ ...getTableColumns(table as PgTable), position: paging.position })
      .from(table as PgTable)
      .where(and(chosen, paging.afterCursor))
      .orderBy(...paging.order)
      .limit(paging.limit);
    const { items, nextCursor } = paging.page(rows);
    yield items as Table['$inferSelect'][];
    cursor = nextCursor ?? undefined;
    await breathe();
  } while (cursor);
}

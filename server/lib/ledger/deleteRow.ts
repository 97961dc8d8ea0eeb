import { type Column, eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '@/db/client';

/** A DELETE handler for a record whose dependants the database removes with it. */
export function deleteRowOf(
  table: PgTable & { id: Column },
): (context: { db: Db; params: { id: string } }) => Promise<void> {
  return async ({ db, params }) => {
    await db.delete(table).where(eq(table.id, params.id));
  };
}

import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { found } from './errors';

/** For `.set({ ...changes, version: nextVersion(table) })`. */
export function nextVersion(table: { version: AnyColumn }): SQL {
  return sql`${table.version} + 1`;
}

/**
 * Finishes a PUT from the row that its update returned: 404 when there is none, and `conflict` when the caller
 * had not seen the version that was replaced.
 */
export function withConflict<Row extends { version: number }>(
  updated: Row | undefined,
  baseVersion: number | undefined,
): Row & { conflict: boolean } {
  const row = found(updated, 'Record');
  return { ...row, conflict: baseVersion !== undefined && baseVersion < row.version - 1 };
}

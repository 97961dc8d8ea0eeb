import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '@/db/client';
import { createSecrets } from '@/lib/secrets';

/*
 * A backup is gzipped text that either database can read: a line of JSON, then lines of a table's name and an array
 * of its rows. Only PostgreSQL parses the rows, so no amount passes through a floating-point number.
 */
export const BACKUP_FAMILY = 'family-office-backup';
export const BACKUP_FORMAT = `${BACKUP_FAMILY}-1`;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schema: z.string(),
  key: z.string(),
  /** The key that the server made for itself. One that the operator set is theirs to keep. */
  generatedKey: z.string().optional(),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

/** Rebuilt as the server runs. */
const TRANSIENT_TABLES = ['ledger_changes', 'rate_limits', 'sign_in_codes'];

export const keyFingerprint = (secretKey: string): string => createSecrets(secretKey).sign('backup');

/** The tables to keep, each after those that it refers to. */
export async function tablesInOrder(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string; parents: string[] }>(sql`
    select relname::text as name,
      array(select confrelid::regclass::text from pg_constraint where conrelid = c.oid and contype = 'f') as parents
    from pg_class c where relnamespace = current_schema()::regnamespace and relkind = 'r' order by relname`);
  const parentsOf = new Map(rows.map(({ name, parents }) => [name, parents]));

  const ordered = new Set<string>();
  function place(name: string): void {
    for (const parent of parentsOf.get(name) ?? []) if (parent !== name) place(parent);
    ordered.add(name);
  }
  rows.forEach(({ name }) => place(name));
  return [...ordered].filter((name) => !TRANSIENT_TABLES.includes(name));
}

import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { schemaFingerprint } from '@/db/fingerprint';
import { schemaVersion } from '@/db/migrate';
import { BACKUP_FORMAT, keyFingerprint, tablesInOrder, type BackupHeader } from './backupFormat';
import type { Storage } from './storage';

const ROWS_PER_LINE = 2000;

async function* backupLines(tx: Db, header: BackupHeader): AsyncGenerator<string> {
  yield `${JSON.stringify(header)}\n`;
  for (const table of await tablesInOrder(tx)) {
    await tx.execute(
      sql`declare backup_rows cursor for select to_jsonb(r)::text as json from ${sql.identifier(table)} r`,
    );
    for (;;) {
      const { rows } = await tx.execute<{ json: string }>(sql.raw(`fetch ${ROWS_PER_LINE} from backup_rows`));
      if (rows.length === 0) break;
      yield `${table} [${rows.map(({ json }) => json).join()}]\n`;
    }
    await tx.execute(sql`close backup_rows`);
  }
}

export type BackupKeys = Pick<BackupHeader, 'key' | 'generatedKey'>;

export function keysOf({ settings, secretKey }: Pick<Storage, 'settings' | 'secretKey'>): BackupKeys {
  return { key: keyFingerprint(secretKey), generatedKey: settings.SECRET_KEY ? undefined : secretKey };
}

/** Writes every table as of one moment. The file appears only once it is whole. */
export async function writeBackup(
  db: Db,
  keys: BackupKeys,
  file: string,
  signal?: AbortSignal,
): Promise<string> {
  const version = await schemaVersion(db);
  if (version === 0) throw new Error('The database is empty: no server has used it yet.');
  const header: BackupHeader = { format: BACKUP_FORMAT, schema: schemaFingerprint(version), ...keys };

  const draft = `${file}.partial`;
  try {
    await db.transaction(
      (tx) =>
        pipeline(
          backupLines(tx, header),
          createGzip(),
          createWriteStream(draft, { mode: 0o600, flush: true }),
          { signal },
        ),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return `Backed up to ${file}.`;
}

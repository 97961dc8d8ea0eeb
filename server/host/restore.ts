import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { versionOfFingerprint } from '@/db/fingerprint';
import { dropSchema, migrateTo, schemaVersion } from '@/db/migrate';
import { users } from '@/db/schema/identity';
import { undoUnfinishedImports } from '@/lib/imports/journal';
import { BACKUP_FAMILY, backupHeaderSchema, keyFingerprint, type BackupHeader } from './backupFormat';
import { replaceSecretKey } from './secretKey';
import type { Storage } from './storage';

/** Throws when the file is cut short or altered, which gzip's checksum shows at its end. */
export async function* readLines(file: string): AsyncGenerator<string, undefined> {
  let rest = '';
  try {
    for await (const chunk of pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding(
      'utf8',
    )) {
      const lines = (chunk as string).split('\n');
      lines[0] = rest + lines[0];
      rest = lines.pop()!;
      yield* lines;
    }
  } catch (error) {
    const isDamaged = (error as NodeJS.ErrnoException).code?.startsWith('Z_');
    throw isDamaged ? new Error(`${file} is damaged, or is not a backup. Nothing was restored.`) : error;
  }
}

function readHeader(file: string, line = ''): BackupHeader & { version: number } {
  if (!line.startsWith(`{"format":"${BACKUP_FAMILY}`)) throw new Error(`${file} is not a backup.`);
  const header = backupHeaderSchema.safeParse(JSON.parse(line)).data;
  const version = header && versionOfFingerprint(header.schema);
  if (!version) {
    throw new Error(`${file} was made by a later version of family-office. Upgrade, then restore it.`);
  }
  return { ...header, version };
}

/** Gives an empty database the tables of the release that made the backup. */
async function buildSchema(tx: Db, version: number, isEmbedded: boolean): Promise<void> {
  const current = await schemaVersion(tx);
  if (current > 0 && (await tx.$count(users))) {
    throw new Error(
      'This database already has users. Restore into a new DATA_DIR, or an empty PostgreSQL database.',
    );
  }
  if (current > version) {
    // A PostgreSQL database may also hold tables that are not ours to drop.
    if (!isEmbedded) {
      throw new Error(
        'The backup is older than the tables that a server has made in this database. Restore into an empty database.',
      );
    }
    await dropSchema(tx);
  }
  await migrateTo(tx, version);
}

/** Stores a backup's lines in the tables of the release that made it. */
export async function loadRows(tx: Db, lines: AsyncIterable<string>): Promise<void> {
  for await (const line of lines) {
    const gap = line.indexOf(' ');
    const table = sql.identifier(line.slice(0, gap));
    await tx.execute(sql`insert into ${table} overriding system value
      select * from json_populate_recordset(null::${table}, ${line.slice(gap)}::text::json)`);
  }
}

/** Fills an empty database from a backup of this release or an earlier one: all of it, or nothing. */
export async function restoreBackup(
  { database, settings, secretKey }: Omit<Storage, 'close'>,
  file: string,
): Promise<string> {
  const lines = readLines(file);
  const { key, generatedKey, version } = readHeader(file, (await lines.next()).value);
  const adoptedKey = settings.SECRET_KEY ? undefined : generatedKey;

  await database.inTurn(() =>
    database.db.transaction(async (tx) => {
      await buildSchema(tx, version, database.isEmbedded);
      await loadRows(tx, lines);
      await migrateTo(tx);
      await undoUnfinishedImports(tx);
      if (adoptedKey) replaceSecretKey(settings, adoptedKey);
    }),
  );
  await database.query('analyze');

  if (keyFingerprint(adoptedKey ?? secretKey) === key) return `Restored ${file}.`;
  return `Restored ${file}. It was made under another secret key: set SECRET_KEY to that key, or linked accounts must be re-linked.`;
}

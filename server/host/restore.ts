import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { schemaFingerprint } from '@/db/fingerprint';
import { users } from '@/db/schema/identity';
import { backupHeaderSchema, keyFingerprint, type BackupHeader } from './backupFormat';
import { replaceSecretKey, type Storage } from './storage';

/** Throws when the file is cut short or altered, which gzip's checksum shows at its end. */
async function* readLines(file: string): AsyncGenerator<string, undefined> {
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

function readHeader(file: string, line = ''): BackupHeader {
  let header: BackupHeader;
  try {
    header = backupHeaderSchema.parse(JSON.parse(line));
  } catch {
    throw new Error(`${file} is not a backup.`);
  }
  if (header.schema !== schemaFingerprint()) {
    throw new Error(`${file} was made by another version. Restore it with that version, then upgrade.`);
  }
  return header;
}

async function insertLine(tx: Db, line: string): Promise<void> {
  const gap = line.indexOf(' ');
  const table = sql.identifier(line.slice(0, gap));
  await tx.execute(sql`insert into ${table} overriding system value
    select * from json_populate_recordset(null::${table}, ${line.slice(gap)}::text::json)`);
}

/** Fills an empty database from a backup: all of it, or nothing. */
export async function restoreBackup(
  { database, settings, secretKey }: Storage,
  file: string,
): Promise<string> {
  const lines = readLines(file);
  const { key, generatedKey } = readHeader(file, (await lines.next()).value);
  const adoptedKey = settings.SECRET_KEY ? undefined : generatedKey;

  await database.db.transaction(async (tx) => {
    if (await tx.$count(users)) {
      throw new Error(
        'This database already has users. Restore into a new DATA_DIR, or an empty PostgreSQL database.',
      );
    }
    for await (const line of lines) await insertLine(tx, line);
    if (adoptedKey) replaceSecretKey(settings, adoptedKey);
  });
  await database.query('analyze');

  if (keyFingerprint(adoptedKey ?? secretKey) === key) return `Restored ${file}.`;
  return `Restored ${file}. It was made under another secret key: set SECRET_KEY to that key, or linked accounts must be re-linked.`;
}

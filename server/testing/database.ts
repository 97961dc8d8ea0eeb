import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import type { Database } from '@/db/client';
import { openEmbedded } from '@/db/embedded';
import { schemaFingerprint } from '@/db/fingerprint';
import { migrate } from '@/db/migrate';
import { openPostgres } from '@/db/postgres';
import { serverFolder } from '@/lib/paths';

/** Creating a database takes seconds, so the first test to need one leaves a migrated copy for the rest. */
async function openFromTemplate(): Promise<Database> {
  const folder = join(serverFolder, '.cache');
  const template = join(folder, `template-${schemaFingerprint()}.tar`);
  if (existsSync(template)) return openEmbedded({ loadDataDir: new Blob([await readFile(template)]) });

  const database = await openEmbedded();
  await migrate(database);
  const draft = join(folder, randomUUID());
  await mkdir(folder, { recursive: true });
  await writeFile(draft, (await database.client.dumpDataDir('none')).stream());
  await rename(draft, template);
  return database;
}

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function createPostgresDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  async function administer(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** A migrated, empty database: in memory, or in PostgreSQL when TEST_DATABASE_URL is set. */
export async function openTestDatabase(): Promise<Database> {
  if (!process.env.TEST_DATABASE_URL) return openFromTemplate();
  const { url, drop } = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const database = await openPostgres(url);
  await migrate(database);
  return { ...database, close: () => database.close().then(drop) };
}

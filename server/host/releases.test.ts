// What a release stored must open whole in every later one. docs/testing.md says what the files in releases/ hold.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql, type SQL } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import type { Db } from '@/db/client';
import { schemaFingerprint, versionOfFingerprint } from '@/db/fingerprint';
import { allMigrations, dropSchema, migrate, migrateTo, schemaVersion } from '@/db/migrate';
import { links } from '@/db/schema/links';
import { undoUnfinishedImports } from '@/lib/imports/journal';
import { BANK_PASSWORD, startBank } from '@/lib/links/testing/bank';
import { serverFolder } from '@/lib/paths';
import { createSecrets } from '@/lib/secrets';
import { startApi } from '@/testing/api';
import { scratchFolder } from '@/testing/builtServer';
import { keysOf, writeBackup } from './backup';
import { tablesInOrder } from './backupFormat';
import { loadRows, readLines, restoreBackup } from './restore';

const BACKUP = join(serverFolder, 'testing', 'releases', '0.1.0.backup');
const unzip = (file: string): string => gunzipSync(readFileSync(file)).toString();
const released = JSON.parse(unzip(BACKUP.replace(/backup$/, 'json.gz')));
const header = JSON.parse(unzip(BACKUP).split('\n', 1)[0]!);
const withHeader = (change: object): Buffer => gzipSync(`${JSON.stringify({ ...header, ...change })}\n`);

vi.setSystemTime(`${released.today}T12:00Z`);
const scratch = scratchFolder();
const bank = await startBank();
const { db, runtime, anonymous, withToken } = await startApi({
  AGGREGATOR_URL: bank.url,
  SECRET_KEY: header.generatedKey,
});
runtime.secrets = createSecrets(header.generatedKey);
// A prepared statement does not outlive its tables, which these tests drop.
runtime.database.queryPrepared = async <Row>(query: SQL) => (await db.execute(query)).rows as Row[];
const storage = { ...runtime, secretKey: header.generatedKey };
const owner = withToken(released.token);

beforeEach(() => dropSchema(db));

async function expectReleasedAnswers(): Promise<void> {
  for (const [path, answer] of Object.entries<object>(released.answers))
    expect(await owner.read(path), path).toMatchObject(answer);
}

/** Every row of every table, but for the revision, which only says that a portfolio's rows were written. */
async function storedRows(connection: Db): Promise<Record<string, object[]>> {
  const tables: Record<string, object[]> = {};
  for (const table of await tablesInOrder(connection)) {
    const { rows } = await connection.execute<{ fields: object }>(sql`
      select (select jsonb_object_agg(key, value::text) from jsonb_each(to_jsonb(r) - 'revision')) as fields
      from ${sql.identifier(table)} r order by r::text`);
    tables[table] = rows.map(({ fields }) => fields);
  }
  return tables;
}

test('a database of the release upgrades with its rows and reports unchanged', async () => {
  const lines = readLines(BACKUP);
  await lines.next();
  await migrateTo(db, versionOfFingerprint(header.schema));
  await loadRows(db, lines);
  const before = await storedRows(db);
  expect(Object.keys(before).filter((table) => before[table]!.length === 0)).toEqual([]);

  await migrate(runtime.database);
  expect(await storedRows(db)).toMatchObject(before);
  await undoUnfinishedImports(db);
  await expectReleasedAnswers();
});

test('a backup of the release restores, and its password, link and imports carry on', async () => {
  expect(await restoreBackup(storage, BACKUP)).toBe(`Restored ${BACKUP}.`);
  expect(await schemaVersion(db)).toBe(allMigrations().length);
  await expectReleasedAnswers();

  const { email, password, portfolioId, linkId, importedCsv, bankAccounts } = released;
  expect((await anonymous.post('/auth/sign-in', { email, password })).status).toBe(200);
  const [link] = await db.select().from(links);
  expect(runtime.secrets.decrypt(link!.sealedAccess!)).toContain(BANK_PASSWORD);

  const { sessionId } = await owner.create(`/links/${linkId}/relink`);
  await owner.create('/links/complete', { sessionId, setupToken: bank.customer(bankAccounts).token() });
  const again = await owner.create('/imports/transactions', importedCsv, { query: { portfolioId } });
  expect(again).toMatchObject({ created: 0, skipped: 2 });
  await expectReleasedAnswers();
});

test("today's backup keeps every row", async () => {
  await restoreBackup(storage, BACKUP);
  const before = await storedRows(db);
  await writeBackup(db, keysOf(storage), join(scratch, 'today.backup'));
  await dropSchema(db);
  await restoreBackup(storage, join(scratch, 'today.backup'));
  expect(await storedRows(db)).toEqual(before);
});

test("an older backup replaces a new server's empty tables, but not in PostgreSQL, which others may share", async () => {
  const file = join(scratch, 'older.backup');
  writeFileSync(file, withHeader({ schema: schemaFingerprint(1) }));
  await migrate(runtime.database);
  const outcome = await restoreBackup(storage, file).catch((error: Error) => error.message);
  expect(outcome).toMatch(runtime.database.isEmbedded ? /^Restored/ : /into an empty database/);
  expect(await schemaVersion(db)).toBe(allMigrations().length);
});

test('a backup or a database of a later release is refused, as is a damaged backup, and nothing changes', async () => {
  const file = join(scratch, 'refused.backup');
  for (const [content, refusal] of [
    [withHeader({ schema: 'later' }), 'made by a later version'],
    [withHeader({ format: 'family-office-backup-2' }), 'made by a later version'],
    [gzipSync('account,date\n'), 'is not a backup'],
    [readFileSync(BACKUP).subarray(0, -100), 'is damaged'],
  ] as const) {
    writeFileSync(file, content);
    await expect(restoreBackup(storage, file)).rejects.toThrow(refusal);
  }
  expect(await schemaVersion(db)).toBe(0);

  await migrate(runtime.database);
  await db.execute(sql`insert into drizzle.__drizzle_migrations (hash) values ('later')`);
  await expect(migrate(runtime.database)).rejects.toThrow('belongs to a later version');
});

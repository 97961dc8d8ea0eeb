import fs from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { openDurable } from '@/db/durable';
import { tidyEmbedded } from '@/db/upkeep';
import { findClientAddress } from '@/lib/http/clientAddress';
import { describeError } from '@/lib/log';
import { createSecrets } from '@/lib/secrets';
import { readSettings } from '@/lib/settings';
import { scratchFolder } from '@/testing/builtServer';
import { lockFolder } from './folderLock';
import { sql } from 'drizzle-orm';

test('the embedded database flushes its log before a commit returns, keeps statistics, and logs no values', async () => {
  const folder = join(scratchFolder(), 'database');
  const database = await openDurable(folder);
  await database.query('create table figures (amount numeric)');

  const flushed: number[] = [];
  const { fsyncSync } = fs;
  vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    flushed.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  await database.db.transaction((tx) => tx.execute(sql`insert into figures select generate_series(1, 2000)`));
  vi.restoreAllMocks();
  const { rows } = await database.query<{ name: string }>(
    'select pg_walfile_name(pg_current_wal_lsn()) as name',
  );
  expect(flushed).toContain(fs.statSync(join(folder, 'pg_wal', rows[0]!.name)).ino);

  await expect(database.query('begin; select 1 / 0; commit')).rejects.toThrow('division by zero');
  await tidyEmbedded(database);
  expect((await database.query(`select reltuples from pg_class where relname = 'figures'`)).rows).toEqual([
    { reltuples: 2000 },
  ]);

  const failure = await database.db
    .execute(sql`insert into figures values (${'7654321.09\n    at 7654321'})`)
    .catch((error: unknown) => error);
  expect(describeError(failure)).toMatchObject({ code: '22P02' });
  expect(JSON.stringify(describeError(failure))).not.toContain('7654321');
  await database.close();
}, 180_000);

test('of two that lock a folder at once one wins, however long its path', async () => {
  const folder = join(scratchFolder(), 'long'.repeat(40));
  fs.mkdirSync(folder);
  const attempts = await Promise.allSettled([lockFolder(folder), lockFolder(folder)]);
  expect(attempts.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  for (const attempt of attempts) if (attempt.status === 'fulfilled') attempt.value.close();
  (await lockFolder(folder)).close();
});

describe('settings', () => {
  test('have defaults, and take an empty variable as unset', () => {
    expect(readSettings({ DATA_DIR: 'data', PORT: '', SMTP_URL: '' })).toMatchObject({
      PORT: 4600,
      HOST: '127.0.0.1',
      SIGN_UP: 'open',
      AGGREGATOR_DAILY_REQUESTS: 24,
    });
  });

  test.each([
    [{ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535.'],
    [{ SIGN_UP: 'closed' }, 'SIGN_UP must be "open" or "invited".'],
    [
      { DATABASE_URL: 'mysql://root:hidden@127.0.0.1' },
      'DATABASE_URL must be an address such as postgres://user:password@host/database.',
    ],
    [{ SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM is needed with SMTP_URL.'],
  ])('refuse %j by name', (environment, message) => {
    expect(() => readSettings({ DATA_DIR: 'data', ...environment })).toThrow(new Error(message));
  });
});

test('what is encrypted opens only unaltered and with its own key', () => {
  const secrets = createSecrets('one key');
  const sealed = secrets.encrypt('pässword');
  expect(secrets.decrypt(sealed)).toBe('pässword');
  expect(secrets.encrypt('pässword')).not.toBe(sealed);
  expect(() => createSecrets('another key').decrypt(sealed)).toThrow();
  expect(() => secrets.decrypt(`${sealed.startsWith('A') ? 'B' : 'A'}${sealed.slice(1)}`)).toThrow();
});

test('X-Forwarded-For is believed only as far as the trusted proxies wrote it', () => {
  const request = {
    headers: { 'x-forwarded-for': 'invented, 192.0.2.7' },
    socket: { remoteAddress: '127.0.0.1' },
  } as unknown as IncomingMessage;
  expect(findClientAddress(request, 0)).toBe('');
  expect(findClientAddress(request, 1)).toBe('192.0.2.7');
});

// One server on one data folder, taken through its faults in order.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { JSON_BODY_LIMIT } from '@/lib/http/input';
import { runCommand, scratchFolder, startServer } from '@/testing/builtServer';
import { portfolioState } from '@/testing/portfolioState';

const EMAIL = 'owner@example.com';
const AMOUNT = '7654321.09';
const scratch = scratchFolder();
const settings = { DATA_DIR: join(scratch, 'data'), LOG_LEVEL: 'debug' };
let server = await startServer(settings);
let earlierOutput = '';
const token = await server.signIn(EMAIL);
const owner = () => server.withToken(token);

async function crashAndRestart(): Promise<void> {
  await server.stop('SIGKILL');
  earlierOutput += server.output();
  server = await startServer(settings);
}

const newPortfolio = async (): Promise<string> =>
  (await owner().create('/portfolios', { name: 'Smith Family', baseCurrency: 'USD' })).id;

describe('over HTTP', () => {
  test('the app is served compressed, at any of its addresses, with security headers', async () => {
    const page = await fetch(server.origin, { headers: { 'accept-encoding': 'br' } });
    const html = await page.text();
    expect(page.url).toBe(`${server.origin}/app/`);
    expect(Object.fromEntries(page.headers)).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect((await owner().get('/app/data/accounts')).body).toBe(html);

    const script = await fetch(server.origin + /src="([^"]+\.js)"/.exec(html)![1], {
      headers: { 'accept-encoding': 'br' },
    });
    await script.arrayBuffer();
    expect(script.headers.get('content-encoding')).toBe('br');
    expect(script.headers.get('cache-control')).toContain('immutable');
    expect((await owner().get('/app/..%2f..%2fpackage.json')).status).toBe(404);
  });

  test("the sandbox's pages are at the main address, and its protocol is not", async () => {
    expect((await owner().get('/sandbox/create')).body).toContain('<form');
    expect((await owner().post('/sandbox/claim/anything')).status).toBe(404);
    expect(await owner().read('/auth/options')).toEqual({
      codeDelivery: 'console',
      signUp: 'open',
      linking: 'sandbox',
    });
  });

  test.each([
    ['GET', '/nothing', 404],
    ['GET', '/_next/image', 404],
    ['GET', '/accounts/not-an-id', 404],
    ['GET', '/accounts/%E0%A4%A', 400],
    ['PATCH', '/me', 405],
  ])('%s %s answers %i in JSON, never to be cached', async (method, path, status) => {
    const reply = await owner().send(method, path);
    expect(reply).toMatchObject({ status, body: { error: { code: expect.any(String) } } });
    expect(reply.headers.get('cache-control')).toBe('no-store');
  });

  test('an oversized body is refused, whether or not it states its length', async () => {
    const bytes = new Uint8Array(JSON_BODY_LIMIT + 1);
    for (const body of [bytes, new Blob([bytes]).stream()]) {
      const reply = await fetch(`${server.origin}/auth/code`, {
        method: 'POST',
        body,
        duplex: 'half',
      } as RequestInit);
      expect([reply.status, (await reply.json()).error.code]).toEqual([413, 'too_large']);
    }
  });
});

test('a second server on the same folder is refused', async () => {
  expect(await runCommand([], settings)).toEqual({
    succeeded: false,
    output: expect.stringContaining('Another process is already using'),
  });
  expect((await owner().get('/health')).status).toBe(200);
});

test('the licence command works while the server runs', async () => {
  const licence = (...args: string[]) => runCommand(['licence', ...args], settings);
  expect((await licence(EMAIL, '--suspend')).output).toBe(`${EMAIL}: suspended, no end date`);
  expect((await owner().get('/portfolios')).status).toBe(403);
  expect((await licence(EMAIL, '--activate', '--until', '2001-01-31')).output).toBe(
    `${EMAIL}: expired, last day 2001-01-31`,
  );
  expect(await licence('nobody@example.com', '--suspend')).toEqual({
    succeeded: false,
    output: 'No user has the address nobody@example.com.',
  });
  expect((await licence(EMAIL, '--until', '2001-02-30')).succeeded).toBe(false);
  await licence(EMAIL, '--activate');
  expect((await owner().get('/portfolios')).status).toBe(200);
});

describe('kill -9', () => {
  test('during writes loses nothing acknowledged, and repeating them all doubles nothing', async () => {
    const portfolioId = await newPortfolio();
    const account = await owner().create('/accounts', { portfolioId, name: 'Bank', currency: 'USD' });
    // Money from outside makes each of these two rows, so a half-done write would show.
    const buy = (key: string) =>
      owner().create(
        '/transactions',
        {
          accountId: account.id,
          date: '2024-01-15',
          kind: 'buy',
          amount: AMOUNT,
          note: key,
          counterpart: { type: 'outside' },
        },
        { idempotencyKey: key },
      );
    const stored = async (): Promise<{ id: string; kind: string }[]> =>
      (await owner().read('/transactions', { portfolioId, limit: 500 })).items;

    const sent: string[] = [];
    const acknowledged: string[] = [];
    async function keepWriting(): Promise<void> {
      for (;;) {
        sent.push(randomUUID());
        acknowledged.push((await buy(sent.at(-1)!)).id);
        if (acknowledged.length === 20) await server.stop('SIGKILL');
      }
    }
    await Promise.allSettled([keepWriting(), keepWriting(), keepWriting()]);
    await crashAndRestart();

    const survivors = await stored();
    expect(acknowledged.length).toBeGreaterThanOrEqual(20);
    expect(survivors.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
    expect(survivors).toHaveLength(2 * survivors.filter(({ kind }) => kind === 'buy').length);
    for (const key of sent) await buy(key);
    expect(await stored()).toHaveLength(2 * sent.length);
  });
});

test('a backup of the running server restores to the same figures, whole or not at all', async () => {
  const { id, createdAt } = await owner().create('/portfolios/sample');
  const asOf = createdAt.slice(0, 10);
  const file = join(scratch, 'office.backup');
  expect((await runCommand(['backup', file], settings)).output).toBe(`Backed up to ${file}.`);
  expect(statSync(file).mode & 0o077).toBe(0);
  expect((await runCommand(['backup', file], settings)).output).toContain('already exists');
  expect((await runCommand(['restore', file], settings)).succeeded).toBe(false);

  const elsewhere = { DATA_DIR: join(scratch, 'restored') };
  const cutShort = join(scratch, 'cut.backup');
  writeFileSync(cutShort, readFileSync(file).subarray(0, -100));
  expect((await runCommand(['restore', cutShort], elsewhere)).output).toContain('is damaged');
  expect((await runCommand(['restore', file], elsewhere)).output).toBe(`Restored ${file}.`);

  const restored = await startServer(elsewhere);
  expect(await portfolioState(restored.withToken(token), id, asOf)).toEqual(
    await portfolioState(owner(), id, asOf),
  );
  const keyIn = ({ DATA_DIR }: typeof elsewhere) => readFileSync(join(DATA_DIR, 'secret.key'), 'utf8');
  expect(keyIn(elsewhere)).toBe(keyIn(settings));
});

test('it stops cleanly, having printed no amount or token', async () => {
  expect(await server.stop('SIGTERM')).toBe(0);
  for (const secret of [AMOUNT, token]) expect(earlierOutput + server.output()).not.toContain(secret);
  expect(earlierOutput + server.output()).not.toMatch(/"level":50/);
});

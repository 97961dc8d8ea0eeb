import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { JSON_BODY_LIMIT } from '@/lib/http/input';
import { runCommand, scratchFolder, startServer } from '@/testing/builtServer';

const EMAIL = 'owner@example.com';
const SECURITY_HEADERS = {
  'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
};
const AMOUNT = '7654321.09';
// No request is known to cause these, so a signal does.
const STRAY_FAILURES = `process.on('SIGUSR2', () => {
  const failure = () => new Error('params: ${AMOUNT}', { cause: new RangeError('${AMOUNT}') });
  console.error('Failed with ${AMOUNT}:', failure());
  Promise.reject(failure());
  setTimeout(() => { throw failure(); });
})`;
const settings = { DATA_DIR: scratchFolder() };
const preload = join(scratchFolder(), 'failures.cjs');
writeFileSync(preload, STRAY_FAILURES);
const server = await startServer({ ...settings, NODE_OPTIONS: `--require "${preload}"` });
const token = await server.signIn(EMAIL);
const owner = server.withToken(token);

describe('over HTTP', () => {
  test('the app is served compressed, at any of its addresses, with security headers', async () => {
    const page = await fetch(server.origin, { headers: { 'accept-encoding': 'br' } });
    const html = await page.text();
    expect(page.url).toBe(`${server.origin}/app/`);
    expect(Object.fromEntries(page.headers)).toMatchObject({
      ...SECURITY_HEADERS,
      'cache-control': 'no-cache',
    });
    expect((await owner.get('/app/data/accounts')).body).toBe(html);

    const script = await fetch(server.origin + /src="([^"]+\.js)"/.exec(html)![1], {
      headers: { 'accept-encoding': 'br' },
    });
    await script.arrayBuffer();
    expect(script.headers.get('content-encoding')).toBe('br');
    expect(script.headers.get('cache-control')).toContain('immutable');
    expect((await owner.get('/app/..%2f..%2fpackage.json')).status).toBe(404);
  });

  test("the sandbox's pages are at the main address, and its protocol is not", async () => {
    const page = await owner.get('/sandbox/create');
    expect(page.body).toContain('<form');
    expect(Object.fromEntries(page.headers)).toMatchObject(SECURITY_HEADERS);
    expect((await owner.post('/sandbox/claim/anything')).status).toBe(404);
    expect(await owner.read('/auth/options')).toEqual({
      codeDelivery: 'console',
      signUp: 'open',
      linking: 'sandbox',
    });
  });

  test.each([0, 9, Infinity])(
    'a caller who leaves after %d bytes of a write can send it again under the same key',
    async (sent) => {
      const change = { displayName: `Ada ${sent}` };
      const body = JSON.stringify(change);
      const socket = connect(Number(new URL(server.origin).port), '127.0.0.1');
      const headers = `host: server\r\nauthorization: Bearer ${token}\r\nidempotency-key: ${sent}\r\ncontent-length: ${body.length}`;
      socket.end(`PUT /me HTTP/1.1\r\n${headers}\r\n\r\n${body.slice(0, sent)}`).resume();
      await once(socket, 'close');
      expect((await owner.put('/me', change, { idempotencyKey: String(sent) })).body).toMatchObject(change);
    },
  );

  test.each([
    ['GET', '/nothing', 404],
    ['GET', '/_next/image', 404],
    ['GET', '/accounts/not-an-id', 404],
    ['GET', '/accounts/%E0%A4%A', 400],
    ['PATCH', '/me', 405],
  ])('%s %s answers %i in JSON, never to be cached', async (method, path, status) => {
    const reply = await owner.send(method, path);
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
  expect((await owner.get('/health')).status).toBe(200);
});

test('the licence command works while the server runs', async () => {
  const licence = (...args: string[]) => runCommand(['licence', ...args], settings);
  expect((await licence(EMAIL, '--suspend')).output).toBe(`${EMAIL}: suspended, no end date`);
  expect((await owner.get('/portfolios')).status).toBe(403);
  expect((await licence(EMAIL, '--activate', '--until', '2001-01-31')).output).toBe(
    `${EMAIL}: expired, last day 2001-01-31`,
  );
  expect(await licence('nobody@example.com', '--suspend')).toEqual({
    succeeded: false,
    output: 'No user has the address nobody@example.com.',
  });
  expect((await licence(EMAIL, '--until', '2001-02-30')).succeeded).toBe(false);
  await licence(EMAIL, '--activate');
  expect((await owner.get('/portfolios')).status).toBe(200);
});

test('a failure that nothing handles stops the server, and is logged without its values', async () => {
  expect(await server.stop('SIGUSR2')).toBe(1);
  expect(server.output()).toMatch(/"type":"RangeError".*nothing handled/);
  expect(server.output()).not.toContain(AMOUNT);
});

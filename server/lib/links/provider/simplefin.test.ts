import type { IncomingMessage, ServerResponse } from 'node:http';
import { beforeEach, expect, test } from 'vitest';
import { readSettings } from '@/lib/settings';
import { serve, tokenFor } from '../testing/bank';
import { urlOnOrigin } from './origin';
import { simplefin } from './simplefin';
import { readAnswer } from './simplefinAnswer';

const SPAN = { from: '2026-06-01', through: '2026-06-28' };

let respond: (response: ServerResponse) => unknown;
let requests: IncomingMessage[];
let requestsElsewhere: IncomingMessage[];
const root = await serve((request, response) => requests.push(request) && respond(response));
const elsewhere = await serve((request, response) => requestsElsewhere.push(request) && response.end());
const provider = simplefin(root);
const access = root.replace('//', '//me:p%40ss@');

beforeEach(() => {
  [requests, requestsElsewhere] = [[], []];
});

test('a claim is one POST with no body, and is never repeated', async () => {
  respond = (response) => response.end(`${access}/simplefin\n`);
  expect(await provider.claim(tokenFor(`${root}/claim/1`))).toEqual({ access: `${access}/simplefin` });
  respond = (response) => response.writeHead(503).end();
  expect(await provider.claim(tokenFor(`${root}/claim/2`))).toEqual({ refusal: 'provider_down' });
  respond = (response) => response.writeHead(402).end();
  expect(await provider.claim(tokenFor(`${root}/claim/3`))).toEqual({ refusal: 'payment_required' });
  expect(requests.map(({ method, headers }) => [method, headers['content-length']])).toEqual(
    Array(3).fill(['POST', '0']),
  );
});

test('credentials go in a header, and the dates as Unix seconds with the end excluded', async () => {
  respond = (response) => response.end('{"accounts":[]}');
  await provider.fetchAccounts(`${access}/simplefin/`, SPAN);
  expect(requests).toMatchObject([
    {
      url: '/simplefin/accounts?version=2&start-date=1780272000&end-date=1782691200',
      headers: { authorization: `Basic ${btoa('me:p@ss')}` },
    },
  ]);
});

test('no token, access URL or redirect leads to another origin', async () => {
  expect(await provider.claim(tokenFor(`${elsewhere}/claim`))).toEqual({ refusal: 'token_foreign' });
  await expect(provider.fetchAccounts(elsewhere, SPAN)).rejects.toMatchObject({ code: 'token_refused' });
  respond = (response) => response.end(elsewhere);
  expect(await provider.claim(tokenFor(`${root}/claim`))).toEqual({ refusal: 'token_foreign' });
  respond = (response) => response.writeHead(307, { location: elsewhere }).end();
  expect(await provider.claim(tokenFor(`${root}/claim`))).toEqual({ refusal: 'provider_down' });
  await expect(provider.fetchAccounts(access, SPAN)).rejects.toMatchObject({ code: 'bad_answer' });
  expect(requestsElsewhere).toEqual([]);
});

test('plain HTTP is for loopback alone', () => {
  const allowed = (url: string) => urlOnOrigin(url, new URL(url)) !== undefined;
  expect(['https://provider.example', 'http://localhost:1', 'http://[::1]'].every(allowed)).toBe(true);
  expect(['http://provider.example', 'http://127.0.0.1.example'].some(allowed)).toBe(false);
  expect(() => readSettings({ DATA_DIR: '.', AGGREGATOR_URL: 'http://provider.example' })).toThrow('https');
});

test('an answer is bounded in time and in size', async () => {
  respond = (response) => response.write('{"accounts":[');
  const impatient = simplefin(root, { timeoutMs: 50, maxBytes: 1000 });
  await expect(impatient.fetchAccounts(access, SPAN)).rejects.toMatchObject({
    code: 'provider_down',
    details: { retryable: true },
  });
  respond = (response) => response.write(' '.repeat(2000));
  const frugal = simplefin(root, { timeoutMs: 50_000, maxBytes: 1000 });
  await expect(frugal.fetchAccounts(access, SPAN)).rejects.toMatchObject({ code: 'bad_answer' });
});

test('a currency that is a URL is skipped with a notice, and never fetched', async () => {
  const miles = { id: 'm', name: 'Miles', currency: `${elsewhere}/miles`, balance: '1', 'balance-date': 1 };
  respond = (response) => response.end(JSON.stringify({ accounts: [miles] }));
  expect(await provider.fetchAccounts(access, SPAN)).toEqual({
    accounts: [],
    problems: [],
    notices: [expect.stringContaining('Miles')],
  });
  expect(requestsElsewhere).toEqual([]);
});

test('one unreadable record spoils only itself, and is reported', () => {
  const account = {
    org: { name: 'Bank' },
    name: 'A\0B',
    currency: 'usd',
    balance: '+.125',
    'balance-date': 1782650000,
  };
  const posted = { id: 1, posted: 1782650000, description: 'Shop' };
  const { accounts, problems } = readAnswer({
    accounts: [
      {
        ...account,
        id: 'good',
        transactions: [{ ...posted, amount: -4.5 }, { ...posted, amount: '1,5' }, null],
      },
      { ...account, id: 'huge', balance: '9'.repeat(30) },
      {
        ...account,
        id: 'lots',
        holdings: [{ symbol: 'A', shares: '1E-8', market_value: '1' }, { symbol: 'B' }],
      },
    ],
  });
  expect(accounts).toMatchObject([
    {
      name: 'A B',
      currency: 'USD',
      cents: 13n,
      positions: null,
      entries: [{ providerId: '1', cents: -450n, postedOn: '2026-06-28' }],
    },
    { positions: [{ symbol: 'A', shares: '0.00000001' }] },
  ]);
  expect(problems.map(({ providerId, code }) => `${providerId} ${code}`)).toEqual([
    'good bad_answer',
    'huge account_failed',
    'lots bad_answer',
  ]);
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startSandbox, type Sandbox } from './start';
import { obtainSetupToken } from './testing/setupToken';

interface WireAccount {
  id: string;
  name: string;
  balance: string;
  'balance-date': number;
  org?: { name: string };
  transactions: { id: string; posted: number; amount: string; description: string }[];
  holdings?: { symbol: string; market_value: string }[];
}
interface Answer {
  status: number;
  accounts: WireAccount[];
  errors?: string[];
  errlist?: { code: string }[];
  connections?: { name: string }[];
}

const DAY_MS = 86_400_000;
const dataDir = mkdtempSync(join(tmpdir(), 'sandbox-'));
let clock = 0;
let sandbox: Sandbox;

const start = () => startSandbox({ port: 0, dataDir, now: () => clock });
const claim = (token: string) => fetch(atob(token), { method: 'POST' });
const cents = (amount: string) => Math.round(Number(amount) * 100);
const names = (answer: Answer) => answer.accounts.map((account) => account.name);

async function link(username?: string) {
  const access = new URL(await (await claim(await obtainSetupToken(sandbox.url, username))).text());
  const headers = { Authorization: `Basic ${btoa(`${access.username}:${access.password}`)}` };
  return async (query = 'version=2'): Promise<Answer> => {
    const response = await fetch(`${sandbox.url}/accounts?${query}`, { headers });
    return { ...((await response.json()) as Answer), status: response.status };
  };
}

beforeAll(async () => void (sandbox = await start()));
beforeEach(() => void (clock = Date.UTC(2026, 5, 15, 9)));
afterAll(async () => {
  await sandbox.close();
  rmSync(dataDir, { recursive: true });
});

describe('the protocol', () => {
  it('shows its test credentials, links only relatively and refuses a wrong password', async () => {
    const page = await (await fetch(`${sandbox.url}/create`)).text();
    expect(page).toContain('<code>demo</code>');
    expect(page).not.toMatch(/(href|src|action)="(\/|http)/);
    const body = new URLSearchParams({ username: 'demo', password: 'guess' });
    expect((await fetch(`${sandbox.url}/consent`, { method: 'POST', body })).status).toBe(403);
  });

  it('reads a form that a proxy sends in chunks, and refuses an oversized one', async () => {
    const send = (form: string) =>
      fetch(`${sandbox.url}/create`, { method: 'POST', body: new Blob([form]).stream(), duplex: 'half' });
    expect(await (await send('username=demo&password=sandbox')).text()).toContain('Share your accounts?');
    expect((await send('x'.repeat(5000))).status).toBe(413);
  });

  it('lets a token be claimed once, within an hour', async () => {
    const [token, late] = [await obtainSetupToken(sandbox.url), await obtainSetupToken(sandbox.url)];
    expect([(await claim(token)).status, (await claim(token)).status]).toEqual([200, 403]);
    clock += 61 * 60_000;
    expect((await claim(late)).status).toBe(403);
    expect((await fetch(`${sandbox.url}/accounts`)).status).toBe(403);
  });

  it('gives the default user the same two accounts in both versions, also after a restart', async () => {
    const sync = await link();
    const first = await sync();
    expect(names(first)).toEqual(['Checking', 'Brokerage']);
    expect(first.connections).toMatchObject([{ name: 'Sandbox Trust' }]);
    expect(await sync('')).toMatchObject({ errors: [], accounts: [{ org: { name: 'Sandbox Trust' } }, {}] });
    await sandbox.close();
    sandbox = await start();
    expect(await sync()).toEqual(first);
  });

  it('takes the start as inclusive, the end as exclusive, and chosen accounts', async () => {
    const sync = await link();
    const payday = Date.UTC(2026, 5, 1, 12) / 1000;
    const between = async (from: number, to: number) =>
      (await sync(`account=ACT-checking&start-date=${from}&end-date=${to}`)).accounts.map(
        (each) => each.transactions.length,
      );
    expect(await between(payday, payday + 1)).toEqual([1]);
    expect(await between(payday - 1, payday)).toEqual([0]);
    expect((await sync('start-date=soon')).status).toBe(400);
  });

  it.each([2019, 2026, 2045])('keeps history fixed and cash explained by its entries in %i', async (year) => {
    clock = Date.UTC(year, 1, 27);
    const sync = await link();
    const before = await sync();
    clock += 40 * DAY_MS;
    const cash = ({ balance, holdings = [] }: WireAccount) =>
      holdings.reduce((rest, holding) => rest - cents(holding.market_value), cents(balance));
    (await sync()).accounts.forEach((account, index) => {
      const earlier = before.accounts[index]!;
      const added = account.transactions.slice(earlier.transactions.length);
      expect(account.transactions).toEqual([...earlier.transactions, ...added]);
      expect(new Set(account.transactions.map(({ id }) => id)).size).toBe(account.transactions.length);
      expect(cash(account) - cash(earlier)).toBe(added.reduce((sum, { amount }) => sum + cents(amount), 0));
      expect(cash(account)).toBeGreaterThan(0);
    });
  });
});

describe('the scenario users', () => {
  it('counts gapless windows as one sync', async () => {
    const sync = await link('expired');
    expect((await sync('start-date=100&end-date=200')).status).toBe(200);
    expect((await sync('start-date=200&end-date=300')).status).toBe(200);
    expect(await sync('version=2&start-date=290')).toMatchObject({
      status: 403,
      errlist: [{ code: 'gen.auth' }],
    });
  });

  it('reissues ids for the same entries', async () => {
    const sync = await link('reissued');
    const [first, second, relinked] = [await sync(), await sync(), await (await link('reissued'))()].map(
      (answer) => answer.accounts[0]!,
    );
    expect(second!.transactions[0]).toEqual({
      ...first!.transactions[0],
      id: expect.not.stringMatching(first!.transactions[0]!.id),
    });
    expect([second!.id === first!.id, relinked!.id === first!.id]).toEqual([true, false]);
  });

  it('sells a position', async () => {
    const sync = await link('sold');
    const symbols = async () => (await sync()).accounts[1]!.holdings!.map(({ symbol }) => symbol);
    expect(await symbols()).toEqual(['SBXT', 'SBXB', 'NWND', 'NWND']);
    expect(await symbols()).toEqual(['SBXT', 'SBXB']);
  });

  it('reports a card below zero, a mortgage above, and pending entries only when the parameter is there', async () => {
    const sync = await link('debts');
    const pendingCount = (answer: Answer) =>
      answer.accounts[1]!.transactions.filter(({ posted }) => posted === 0).length;
    const answer = await sync();
    expect(answer.accounts.slice(1, 3).map(({ balance }) => Math.sign(Number(balance)))).toEqual([-1, 1]);
    expect([pendingCount(answer), pendingCount(await sync('pending=0'))]).toEqual([0, 1]);
  });

  it.each([
    ['attention', 'con.auth'],
    ['partial', 'act.failed'],
  ])('%s loses one bank under HTTP 200 until the user signs in again', async (username, code) => {
    const sync = await link(username);
    expect(names(await sync())).toEqual(['Checking', 'Savings']);
    expect(await sync()).toMatchObject({
      status: 200,
      errlist: [{ code }],
      accounts: [{ name: 'Checking' }],
    });
    await obtainSetupToken(sandbox.url, username);
    expect(await sync()).toMatchObject({ errlist: [], accounts: [{}, {}] });
  });

  it('acts out an outage, a demand for payment and old balances', async () => {
    const [outage, unpaid, stale] = [await link('outage'), await link('unpaid'), await link('stale')];
    expect([(await outage()).status, (await unpaid()).status]).toEqual([503, 200]);
    clock += 60_000;
    expect([(await outage()).status, (await unpaid()).status]).toEqual([200, 402]);
    expect((await stale()).accounts[0]!['balance-date']).toBe(Date.UTC(2026, 5, 6) / 1000);
  });
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSandbox } from '@family-office/sandbox/start';
import { obtainSetupToken } from '@family-office/sandbox/testing/setupToken';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { goTo, openOffice, startOnFixedDay } from './testing/office';

const api = await startOnFixedDay({});
const sandbox = await startSandbox({ port: 0, now: () => Date.now() });
api.runtime.aggregator = { url: sandbox.url, isSandbox: true };
afterAll(() => sandbox.close());

async function linkAs(username: string) {
  const office = await openOffice(api);
  const result = await office.link(await obtainSetupToken(sandbox.url, username));
  return { office, ...result };
}

test('check 12: the sandbox’s accounts arrive as linked, and a repeat sync adds nothing', async () => {
  const { office, link, accounts } = await linkAs('demo');
  expect(accounts).toMatchObject([
    { name: 'Brokerage', source: 'linked', linkStatus: 'ok', type: 'brokerage', balanceDate: '2026-06-28' },
    { name: 'Checking', source: 'linked', linkStatus: 'ok', type: 'bank' },
  ]);
  expect(link).toMatchObject({
    name: 'Sandbox Trust',
    sandbox: true,
    status: 'ok',
    requestsLeft: null,
    progress: null,
  });
  const balances = link.accounts.reduce((sum, { balance }) => sum + Number(balance), 0);
  expect(await office.value()).toBe(balances.toFixed(2));

  const imported = await office.transactions();
  expect(imported.length).toBeGreaterThan(200);
  expect(link.syncs[0]).toMatchObject({ trigger: 'link', changes: { transactionsAdded: imported.length } });
  const { syncs } = await office.sync();
  expect(Object.values(syncs[0]!.changes)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(await office.transactions()).toEqual(imported);
});

test('a link survives the sandbox restarting on another port', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'sandbox-'));
  async function whileRunning<Result>(work: (url: string) => Promise<Result>): Promise<Result> {
    const { url, close } = await startSandbox({ port: 0, dataDir });
    api.runtime.aggregator.url = url;
    return work(url).finally(close);
  }
  onTestFinished(async () => {
    api.runtime.aggregator.url = sandbox.url;
    await rm(dataDir, { recursive: true });
  });
  const office = await openOffice(api);
  await whileRunning(async (url) => office.link(await obtainSetupToken(url)));
  expect((await whileRunning(() => office.sync())).status).toBe('ok');
});

test('the session leads to the sandbox through this server’s own address', async () => {
  const { owner, portfolioId } = await openOffice(api);
  const session = await owner.create(
    '/links/session',
    { portfolioId },
    { headers: { host: 'office.example:4600' } },
  );
  expect(session).toMatchObject({ url: 'http://office.example:4600/sandbox/create', sandbox: true });
});

test('reissued ids and a re-link keep the same accounts and transactions', async () => {
  const { office, link, accounts } = await linkAs('reissued');
  const imported = await office.transactions();
  await office.sync();
  const renewed = await office.relink(link.id, await obtainSetupToken(sandbox.url, 'reissued'));
  expect(renewed.accounts.map(({ id }) => id)).toEqual(accounts.map(({ id }) => id));
  expect(await office.transactions()).toEqual(imported);
});

test('debts count against net worth, air miles are skipped, and paying off the card is a transfer', async () => {
  const { office, link } = await linkAs('debts');
  expect(link.accounts.map(({ name, type, balance }) => [name, type, Number(balance) < 0])).toEqual([
    ['Family credit card', 'card', true],
    ['Home mortgage', 'loan', true],
    ['Checking', 'bank', false],
  ]);
  expect(link.notices).toEqual([expect.stringContaining('Air miles')]);
  const payoffs = (await office.transactions()).filter(({ amount }) => amount === '1800.00');
  expect(new Set(payoffs.map(({ kind }) => kind))).toEqual(new Set(['withdrawal', 'contribution']));
});

test('a sold position is closed by the provider’s own sale', async () => {
  const { office } = await linkAs('sold');
  expect((await office.sync()).syncs[0]!.changes.holdingsClosed).toBe(1);
  const sold = (await office.holdings()).find(({ symbol }) => symbol === 'NWND')!;
  expect(sold).toMatchObject({ latestValue: '0.00', quantity: '0' });
  expect((await office.transactions()).filter(({ holdingId }) => holdingId === sold.id)).toMatchObject([
    { kind: 'sell', inferred: false },
  ]);
});

test.each([
  ['expired', 'token_refused', ['needs_reauth', 'needs_reauth']],
  ['unpaid', 'payment_required', ['error', 'error']],
  ['attention', 'institution_sign_in', ['ok', 'needs_reauth']],
  ['partial', 'account_failed', ['ok', 'error']],
])('the “%s” story shows as %s and loses nothing', async (username, code, statuses) => {
  const { office } = await linkAs(username);
  const before = await office.value();
  expect((await office.sync()).problem?.code).toBe(code);
  expect((await office.accounts()).map(({ linkStatus }) => linkStatus)).toEqual(statuses);
  expect(await office.value()).toBe(before);
});

test('over weeks of syncs, the provider’s own trades explain every change and cash earns only its interest', async () => {
  const { office } = await linkAs('demo');
  for (const day of ['2026-06-30', '2026-07-01', '2026-07-08', '2026-07-09', '2026-07-31', '2026-08-01']) {
    await goTo(api, day);
    await office.sync();
  }
  const july = (await office.transactions()).filter(({ date }) => date.startsWith('2026-07'));
  expect(july.filter(({ inferred }) => inferred)).toEqual([]);
  const earned = july
    .filter(({ category }) => category === 'Interest' || category === 'Fees')
    .reduce((sum, { kind, amount }) => sum + (kind === 'income' ? 1 : -1) * Number(amount), 0);
  expect((await office.gains(1)).cash).toBe(earned.toFixed(2));
});

import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@family-office/core/calendar/days';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { links } from '@/db/schema/links';
import { finishImportJob, queueDueLinksJob, syncLinkJob } from './jobs';
import { BANK_PASSWORD, type CannedReply, type Customer, tokenFor } from './testing/bank';
import { goTo, openOffice } from './testing/office';
import { checking, entry, startStories } from './testing/stories';

vi.mock('node:timers/promises', async (original) => {
  const timers = await original<typeof import('node:timers/promises')>();
  return { ...timers, setTimeout: vi.fn(() => timers.setTimeout(1)) };
});

const { api, bank, linkedTo } = await startStories();
const SAVINGS = { name: 'Savings', institution: 'Second Bank', balance: '900' };
const SHOP = entry('2026-06-20', '-20', 'Shop');

afterEach(() => {
  api.runtime.settings.AGGREGATOR_DAILY_REQUESTS = 1000;
  vi.mocked(sleep).mockClear();
});

const dayOf = (query: URLSearchParams, name: string) =>
  new Date(Number(query.get(name)) * 1000).toISOString().slice(0, 10);
const windowsOf = ({ requests }: Customer) =>
  requests.splice(0).map((query) => [dayOf(query, 'start-date'), dayOf(query, 'end-date')] as const);

/** Holds the customer's next request until it is let go. */
function holdNextRequest(customer: Customer): { arrived: Promise<void>; letGo(): void } {
  let letGo = () => {};
  const arrived = new Promise<void>((announce) => {
    customer.intercept = () => {
      customer.intercept = undefined;
      announce();
      return new Promise<void>((resolve) => (letGo = resolve));
    };
  });
  return { arrived, letGo: () => letGo() };
}

describe('completing a session', () => {
  async function begun() {
    const office = await openOffice(api);
    const customer = bank.customer([checking('100', SHOP)]);
    const { sessionId, url } = await office.owner.create('/links/session', {
      portfolioId: office.portfolioId,
    });
    const complete = (setupToken: string, member = office.owner) =>
      member.post('/links/complete', { sessionId, setupToken });
    const state = () => office.owner.read(`/links/session/${sessionId}`);
    return { office, customer, url, complete, state };
  }

  test('a bad, foreign or used token is told apart, leaves nothing, and keeps the session open', async () => {
    const { office, customer, url, complete } = await begun();
    expect(url).toBe(`${bank.url}/create`);
    const refusal = async (token: string) => (await complete(token)).body.error;
    expect(await refusal('not a token')).toMatchObject({ code: 'link_token_invalid' });
    expect(await refusal(tokenFor(bank.url.replace('127.0.0.1', 'localhost')))).toMatchObject({
      message: expect.stringContaining('another provider'),
    });
    expect(await refusal(tokenFor(`${bank.url}/claim/used`))).toMatchObject({
      code: 'link_token_used',
      message: expect.stringContaining('compromised'),
    });
    expect([await office.links(), await office.accounts()]).toEqual([[], []]);
    expect((await complete(` ${customer.token()}\n`)).status).toBe(201);
  });

  test('a session is its user’s alone, works once, and expires without spending the token', async () => {
    const { office, customer, complete } = await begun();
    expect((await complete(customer.token(), office.editor)).status).toBe(404);
    const replies = await Promise.all([complete(customer.token()), complete(customer.token())]);
    expect(replies.map(({ body }) => body.error?.code).sort()).toEqual(['link_session_used', undefined]);

    const late = await begun();
    const token = late.customer.token();
    await goTo(api, '2026-06-28', '12:31');
    expect([(await late.complete(token)).body.error.code, (await late.state()).state]).toEqual([
      'link_session_expired',
      'expired',
    ]);
    expect((await late.office.link(token)).accounts).toHaveLength(1);
  });

  test('progress can be followed, and the credentials are neither stored in the clear nor shown', async () => {
    const { customer, complete, state } = await begun();
    const { arrived, letGo } = holdNextRequest(customer);
    const completing = complete(customer.token());
    await arrived;
    expect(await state()).toMatchObject({ state: 'importing', progress: { step: 'fetching', done: 0 } });
    letGo();
    const { body } = await completing;
    expect(await state()).toEqual({ state: 'done', linkId: body.link.id, progress: null });
    expect(JSON.stringify([body, await api.db.select().from(links)])).not.toContain(BANK_PASSWORD);
  });

  test('a claimed token outlives a failed first import', async () => {
    const { office, customer, complete } = await begun();
    customer.intercept = () => ({ status: 503 });
    expect((await complete(customer.token())).body).toMatchObject({
      accounts: [],
      link: { status: 'error', problem: { code: 'provider_down' } },
    });
    customer.intercept = undefined;
    expect((await office.sync()).status).toBe('ok');
    expect(await office.value('net_worth', 11)).toBe('120.00');
  });
});

describe('signals', () => {
  const page = {
    status: 403,
    body: '<html>Checking your browser</html>',
    headers: { 'content-type': 'text/html' },
  };
  const errlist = (code: string) => ({
    status: 200,
    body: JSON.stringify({ errlist: [{ code, msg: 'Nope' }], accounts: [] }),
  });

  test.each<[string, CannedReply, string, string, number]>([
    ['403', { status: 403 }, 'needs_reauth', 'token_refused', 1],
    ['gen.auth', errlist('gen.auth'), 'needs_reauth', 'token_refused', 1],
    ['a 403 page', page, 'needs_reauth', 'token_refused', 3],
    ['402', { status: 402 }, 'error', 'payment_required', 1],
    ['429', { status: 429 }, 'error', 'provider_down', 3],
    [
      '429 with a long Retry-After',
      { status: 429, headers: { 'retry-after': '3600' } },
      'error',
      'provider_down',
      1,
    ],
    ['500', { status: 500 }, 'error', 'provider_down', 3],
    ['nonsense', { status: 200, body: '{"accounts":' }, 'error', 'bad_answer', 1],
    ['an unknown code', errlist('new.code'), 'error', 'provider_message', 1],
  ])(
    '%s marks the link and its accounts, loses nothing, and success clears it',
    async (_, reply, status, code, tries) => {
      const { office, customer } = await linkedTo(checking('100', SHOP));
      customer.requests = [];
      customer.intercept = () => reply;
      const link = await office.sync();
      expect(link).toMatchObject({
        status,
        problem: { code },
        accounts: [{ status, syncs: [{ problem: { code } }, { problem: null }] }],
      });
      expect(customer.requests).toHaveLength(tries);
      expect(await office.accounts()).toMatchObject([{ linkStatus: status }]);
      expect(await office.report('net_worth')).toMatchObject({ warnings: [{ code: 'stale_link' }] });
      expect(await office.value()).toBe('100.00');

      customer.intercept = undefined;
      await office.sync();
      expect(await office.accounts()).toMatchObject([{ linkStatus: 'ok' }]);
    },
  );

  test('credentials that the secret key no longer opens ask for a re-link', async () => {
    const { office, link } = await linkedTo(checking('100'));
    await api.db.update(links).set({ sealedAccess: 'under another key' }).where(eq(links.id, link.id));
    expect(await office.sync()).toMatchObject({ status: 'needs_reauth', problem: { code: 'token_refused' } });
  });

  test('a passing failure is retried with growing waits, first within the sync and then by the schedule', async () => {
    const { office, customer } = await linkedTo(checking('100'));
    const failures = [page, { status: 502 }];
    customer.intercept = () => failures.shift();
    expect(await office.sync()).toMatchObject({ status: 'ok', nextSyncAt: '2026-06-29T12:00:00.000Z' });
    expect(vi.mocked(sleep).mock.calls).toEqual([[500], [2000]]);

    customer.intercept = () => ({ status: 500 });
    for (const next of ['28T12:05', '28T12:30', '28T15:00', '29T12:00'])
      expect((await office.sync()).nextSyncAt).toBe(`2026-06-${next}:00.000Z`);
  });

  test.each<[string, 1 | 2, unknown, string]>([
    ['con.auth', 2, { code: 'con.auth', message: 'Sign in', conn_id: 'Second Bank' }, 'needs_reauth'],
    ['“may need attention”', 1, 'Connection to Second Bank may need attention', 'needs_reauth'],
    ['an unknown con code', 2, { code: 'con.odd', msg: '<b>Odd</b>', conn_id: 'Second Bank' }, 'error'],
    ['act.failed', 2, { code: 'act.failed', msg: 'Failed', account_id: 'Savings' }, 'error'],
  ])('%s concerns one institution or account, and the others sync on', async (_, version, error, status) => {
    const office = await openOffice(api);
    const customer = Object.assign(bank.customer([checking('100'), SAVINGS]), { version });
    await office.link(customer.token());
    Object.assign(customer, { errors: [error], accounts: [checking('150')] });
    const link = await office.sync();
    expect(link.accounts).toMatchObject([
      { status: 'ok' },
      { status, problem: { providerText: expect.any(String) } },
    ]);
    expect([link.status, await office.value()]).toEqual([status, '1050.00']);

    Object.assign(customer, { errors: [], accounts: [checking('150'), SAVINGS] });
    expect(await office.sync()).toMatchObject({
      status: 'ok',
      institutions: [{ status: 'ok' }, { status: 'ok' }],
    });
  });

  test('act.missingdata keeps the account’s position, and its balance waits for the entries behind it', async () => {
    const { office, customer, syncOn } = await linkedTo(checking('100', SHOP));
    customer.errors = [{ code: 'act.missingdata', account_id: 'Checking' }];
    await syncOn('2026-07-15', { balance: '5100' });
    expect([await office.value(), (await office.gains()).total]).toEqual(['100.00', '0.00']);

    customer.errors = [];
    customer.requests = [];
    await syncOn('2026-07-16', { entries: [SHOP, entry('2026-06-30', '5000', 'Salary')] });
    expect(windowsOf(customer)).toEqual([['2026-06-18', '2026-07-17']]);
    expect([await office.value(), (await office.gains()).total]).toEqual(['5100.00', '0.00']);
  });
});

describe('requests', () => {
  test('a year comes in gapless windows of at most 45 days, and a later sync overlaps by ten', async () => {
    const { customer, syncOn } = await linkedTo(checking('100'), SAVINGS);
    expect([...customer.requests[0]!.keys()]).toEqual(['version', 'start-date', 'end-date']);
    const windows = windowsOf(customer);
    expect([windows.length, windows[0]![1], windows.at(-1)![0]]).toEqual([9, '2026-06-29', '2025-06-27']);
    windows.forEach(([start, end], index) => {
      expect(end <= addDays(start, 45)).toBe(true);
      expect(end).toBe(windows[index - 1]?.[0] ?? end);
    });
    await syncOn('2026-06-29');
    expect(windowsOf(customer)).toEqual([['2026-06-18', '2026-06-30']]);
  });

  test('the budget is never passed, and an import that it cuts short is carried on', async () => {
    api.runtime.settings.AGGREGATOR_DAILY_REQUESTS = 6;
    const { office, customer, link, syncOn } = await linkedTo(
      checking('100', entry('2025-07-20', '-20', 'Shop'), SHOP),
    );
    expect(link).toMatchObject({
      problem: { code: 'budget_spent' },
      requestsLeft: 0,
      nextSyncAt: '2026-06-29T12:10:00.000Z',
    });
    const refused = await office.owner.post(`/links/${link.id}/sync`);
    expect([refused.status, refused.body.error.code, customer.requests.length]).toEqual([
      429,
      'link_budget_spent',
      6,
    ]);
    expect([await office.value(), await office.value('net_worth', 11)]).toEqual(['100.00', null]);

    expect((await syncOn('2026-06-29')).status).toBe('ok');
    expect(await office.transactions()).toHaveLength(2);
  });
});

describe('one sync at a time', () => {
  test('a second sync waits for the first, and asks the provider for nothing', async () => {
    const { office, customer, link } = await linkedTo(checking('100'));
    customer.requests = [];
    const { arrived, letGo } = holdNextRequest(customer);
    const first = office.sync(link.id);
    await arrived;
    const second = office.sync(link.id);
    await vi.waitUntil(() => vi.mocked(sleep).mock.calls.length > 0, { timeout: 30_000 });
    await syncLinkJob.run({ linkId: link.id, portfolioId: link.portfolioId });
    letGo();
    await Promise.all([first, second]);
    expect(customer.requests).toHaveLength(1);
  });

  test('a sync that hangs is taken over by the schedule, and can write nothing when it wakes', async () => {
    const { office, customer, link } = await linkedTo(checking('100'));
    const { arrived, letGo } = holdNextRequest(customer);
    const hung = office.sync(link.id);
    await arrived;
    await api.db
      .update(links)
      .set({ leaseExpiresAt: new Date(0), leaseId: link.id })
      .where(eq(links.id, link.id));
    customer.accounts = [checking('80', SHOP)];
    await syncLinkJob.run({ linkId: link.id, portfolioId: link.portfolioId });
    customer.accounts = [checking('1')];
    letGo();
    expect((await hung).syncs.map(({ trigger }) => trigger)).toEqual(['scheduled', 'link']);
    expect(await office.value()).toBe('80.00');
  });

  test('removing a member stops their links until someone re-links', async () => {
    const office = await openOffice(api);
    const customer = bank.customer([checking('100')]);
    const { link } = await office.link(customer.token(), office.editor);
    const members = await office.list<{ id: string; userId: string }>('/members');
    await office.owner.delete(
      `/members/${members.find(({ userId }) => userId === office.editor.user.id)!.id}`,
    );

    expect(await office.links()).toMatchObject([
      { status: 'needs_reauth', problem: { code: 'member_removed' }, nextSyncAt: null },
    ]);
    expect(await api.db.select().from(links).where(eq(links.id, link.id))).toMatchObject([
      { sealedAccess: null },
    ]);
    expect((await office.owner.post(`/links/${link.id}/sync`)).body.error.code).toBe('link_needs_reauth');
    expect((await office.relink(link.id, customer.token())).link).toMatchObject({
      status: 'ok',
      createdBy: office.owner.user.id,
    });
  });

  test('pg-boss syncs a link once it is due, catching up on a long gap', async () => {
    await api.db.update(links).set({ nextSyncAt: null });
    const { office, customer, link } = await linkedTo(checking('100', SHOP));
    customer.requests = [];
    await syncLinkJob.run({ linkId: link.id, portfolioId: link.portfolioId });
    expect(customer.requests).toEqual([]);

    await goTo(api, '2026-10-01');
    customer.accounts = [checking('70', SHOP, entry('2026-07-10', '-30', 'Shop'))];
    await api.runtime.jobs.start([syncLinkJob, finishImportJob]);
    await queueDueLinksJob.run({});
    // The queue hands out only jobs from before now, and the embedded database reads the test's clock.
    await goTo(api, '2026-10-01', '12:01');
    await expect
      .poll(async () => (await office.links())[0]!.syncs[0]!.trigger, { timeout: 50_000, interval: 200 })
      .toBe('scheduled');
    await api.runtime.jobs.stop();
    expect(windowsOf(customer).sort()).toEqual([
      ['2026-06-18', '2026-08-02'],
      ['2026-08-02', '2026-08-18'],
      ['2026-08-18', '2026-10-02'],
    ]);
    expect([await office.value(), await office.value('net_worth', 4)]).toEqual(['70.00', '100.00']);
  });
});

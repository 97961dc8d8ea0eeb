import type { Report } from '@family-office/core/schemas/reports';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { views } from '@/db/schema/views';
import { startApi } from '@/testing/api';

// A Sunday evening in UTC, and already Monday in Tokyo.
vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-03-01T22:30:00Z') });
afterAll(() => vi.useRealTimers());

const api = await startApi();
const { portfolioId, owner, viewer, outsider } = await api.family();

const account = (name: string, more = {}) =>
  owner.create('/accounts', { portfolioId, name, currency: 'USD', ...more });

async function holding(accountId: string, name: string, start: number, end: number, more = {}) {
  const firstValue = { asOf: '2026-01-31', marketValue: start };
  const created = await owner.create('/holdings', {
    accountId,
    name,
    assetClass: 'equity',
    firstValue,
    ...more,
  });
  await owner.create('/valuations', { holdingId: created.id, asOf: '2026-02-28', marketValue: end });
  return created;
}

const brokerage = await account('Brokerage', { advisor: 'Northgate' });
const abroad = await account('Abroad', { institution: 'Banque Léman' });
const fund = await holding(brokerage.id, 'Fund', 100_000, 110_000);
const yen = await holding(abroad.id, 'Yen', 1_000_000, 1_000_000, { currency: 'JPY', assetClass: 'cash' });
const record = (kind: string, amount: number, more = {}) =>
  owner.create('/transactions', { accountId: brokerage.id, date: '2026-02-14', kind, amount, ...more });
await record('contribution', 5000);
await owner.create('/fx-rates', { portfolioId, date: '2026-01-31', base: 'USD', quote: 'EUR', rate: 3 });
for (const note of ['One', 'Two', 'Three'])
  await record('expense', 1, { currency: 'EUR', category: 'Fees', note });
await owner.create('/benchmarks', { portfolioId, symbol: 'IDX', date: '2026-01-30', close: 200 });
await owner.create('/benchmarks', { portfolioId, symbol: 'IDX', date: '2026-02-27', close: 206.2 });

const february = { portfolioId, asOf: '2026-02-28' };

describe('GET /reports', () => {
  it('answers a viewer with 12 periods, the benchmark beside the return', async () => {
    const query = { ...february, groupBy: 'asset_class', benchmark: 'IDX' };
    const { periods, currency } = await viewer.read<Report>('/reports/performance', query);
    expect([periods.length, currency]).toEqual([12, 'USD']);
    expect(periods[11]).toMatchObject({
      start: '2026-02-01',
      benchmarkReturn: '0.031000',
      total: {
        value: '110000.00',
        startValue: '100000.00',
        netFlows: '5000.00',
        gain: '5000.00',
        return: '0.048780',
      },
      groups: [{ key: 'equity', label: 'Equity', value: '110000.00', return: '0.048780' }],
    });
    expect((await outsider.get('/reports/performance', query)).status).toBe(404);
  });

  it("takes blank parameters for defaults, and today from the user's zone", async () => {
    const blanks = { portfolioId, period: '', groupBy: '', currency: '', benchmark: '' };
    await viewer.put('/me', { timezone: 'Asia/Tokyo' });
    expect(await owner.read('/reports/net_worth', blanks)).toMatchObject({
      asOf: '2026-03-01',
      period: 'month',
    });
    expect((await viewer.read('/reports/net_worth', blanks)).asOf).toBe('2026-03-02');
  });

  it.each([
    ['net_worth', { groupBy: 'category' }, 'groupBy'],
    ['performance', { filters: { category: { in: ['Fees'] } } }, 'filters.category'],
    ['cash', { filters: { asset_class: { in: ['equity'] } } }, 'filters.asset_class'],
    ['cash', { filters: { acount: { in: [] } } }, 'filters'],
    ['cash', { filters: '{' }, 'filters'],
    ['cash', { asOf: '2026-03-02' }, 'asOf'],
    ['cash/holdings', { group: 'cash' }, 'group'],
    ['income/holdings', {}, 'widgetType'],
  ])('refuses %s with %j', async (path, query, field) => {
    const { status, body } = await owner.get(`/reports/${path}`, { portfolioId, ...query });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  it('is empty, with a notice, once the only account of a filter is deleted', async () => {
    const doomed = await account('Doomed');
    await holding(doomed.id, 'Shares', 100, 100);
    const read = () =>
      owner.read<Report>('/reports/net_worth', { portfolioId, filters: { account: { in: [doomed.id] } } });
    expect((await read()).periods[11]!.total.value).toBe('100.00');
    await owner.delete(`/accounts/${doomed.id}`);
    const { periods, warnings } = await read();
    expect([periods[11]!.total.value, warnings.map(({ code }) => code)]).toEqual([
      null,
      ['filter_target_missing'],
    ]);
  });
});

describe('drill-downs', () => {
  it('opens a group into its holdings, and a holding into its valuations', async () => {
    const query = { ...february, groupBy: 'advisor' };
    expect(
      await viewer.read('/reports/performance/holdings', { ...query, group: 'Northgate' }),
    ).toMatchObject({
      label: 'Northgate',
      filters: { advisor: { in: ['Northgate'] } },
      items: [
        { id: fund.id, gain: '5000.00', valuation: { date: '2026-02-28', originalAmount: '110000.00' } },
      ],
    });
    expect(await viewer.read('/reports/net_worth/holdings', { ...query, group: '' })).toMatchObject({
      label: 'Unassigned',
      items: [{ id: yen.id, value: null, leftOut: true }],
    });
    const { items } = await viewer.read('/reports/net_worth/valuations', {
      ...february,
      holdingId: fund.id,
      currency: 'EUR',
    });
    expect(items).toMatchObject([
      { value: '330000.00', rateDate: '2026-01-31', atEnd: true },
      { value: '300000.00', atStart: true },
    ]);

    const theirs = await outsider.create('/portfolios', { name: 'Other', baseCurrency: 'USD' });
    const refused = await outsider.get('/reports/net_worth/valuations', {
      portfolioId: theirs.id,
      holdingId: fund.id,
    });
    expect(refused.status).toBe(404);
  });

  it('pages through converted transactions that add up to the row', async () => {
    const query = { ...february, groupBy: 'category', group: 'Fees', limit: 2 };
    const first = await viewer.read('/reports/expenses/transactions', query);
    const second = await viewer.read('/reports/expenses/transactions', {
      ...query,
      cursor: first.nextCursor,
    });
    const items: { value: string; note: string }[] = [...first.items, ...second.items];
    expect([first.total.value, second.nextCursor]).toEqual(['1.00', null]);
    expect(items.map(({ value }) => value).sort()).toEqual(['0.33', '0.33', '0.34']);
    expect(items.map(({ note }) => note).sort()).toEqual(['One', 'Three', 'Two']);
  });
});

describe('filter options', () => {
  const options = (query: object) =>
    viewer.read('/filter-options', { portfolioId, widgetType: 'net_worth', ...query });

  it('lists real values with counts under the other filters, Unassigned last', async () => {
    const filters = { advisor: { in: ['Gone'] }, asset_class: { in: ['equity'] } };
    expect(await options({ dimension: 'advisor', filters })).toMatchObject({
      items: [
        { value: 'Northgate', count: 1 },
        { value: null, label: 'Unassigned', count: 0 },
      ],
      chosen: [{ value: 'Gone', missing: true }],
      matched: 0,
    });
    expect(await options({ widgetType: 'expenses', dimension: 'category' })).toMatchObject({
      unit: 'transaction',
      items: [{ value: 'Fees', count: 3 }],
    });
    expect(
      (await viewer.get('/filter-options', { portfolioId, widgetType: 'cash', dimension: 'category' }))
        .status,
    ).toBe(400);
  });

  it('searches without case or accents, and names chosen ids', async () => {
    expect(await options({ dimension: 'account', search: 'LEMAN' })).toMatchObject({
      total: 1,
      items: [{ label: 'Abroad' }],
    });
    const filters = { holding: { in: [fund.id] }, account: { notIn: [portfolioId] } };
    expect((await viewer.read('/filter-labels', { portfolioId, filters })).labels).toEqual({
      [fund.id]: 'Fund',
      [portfolioId]: null,
    });
  });
});

describe('GET /home', () => {
  it("gives the caller's bookmarks in order, as their reports, and survives one that fails", async () => {
    const view = (name: string, more = {}) =>
      viewer.create('/views', { portfolioId, name, widgetType: 'net_worth', bookmarked: true, ...more });
    const [worth, broken] = [await view('Worth', { groupBy: 'account' }), await view('Broken')];
    await view('Not bookmarked', { bookmarked: false });
    await viewer.put('/views/order', { portfolioId, viewIds: [broken.id, worth.id] });
    await api.db.update(views).set({ groupBy: 'category' }).where(eq(views.id, broken.id));

    const { items } = await viewer.read('/home', { portfolioId, compact: '1' });
    expect(items).toMatchObject([
      { view: { name: 'Broken' }, report: null, error: { code: 'invalid' } },
      { view: { name: 'Worth' }, report: { warnings: [{ code: 'missing_fx', base: 'JPY' }] } },
    ]);
    expect(items[1].report).toEqual(
      await viewer.read('/reports/net_worth', { portfolioId, groupBy: 'account' }),
    );
    expect(await owner.read('/home', { portfolioId })).toEqual({ items: [] });
  });
});

describe('notifications', () => {
  it("writes digests in the user's zone, masked if Stealth is on by default or asked for", async () => {
    await viewer.put('/me', { timezone: 'Asia/Tokyo', stealthDefault: true });
    const daily = await owner.read('/digests/daily', { portfolioId });
    expect(daily.title).toBe('Smith Family: daily report');
    expect(daily.body).toMatch(
      /^28 February: net worth change \+\$10,000\.00, return \+4\.88%\..* 1 Mar 2026, 22:30\.$/,
    );
    expect((await owner.read('/digests/daily', { portfolioId, stealth: '1' })).body).toContain(
      'change •••••,',
    );
    const weekly = await viewer.read('/digests/weekly', { portfolioId });
    expect(weekly).toMatchObject({ start: '2026-02-23', end: '2026-03-01', masked: true });
    expect(weekly.body).toMatch(/change •••••, return \+4\.88%\..* 2 Mar 2026, 07:30\.$/);
  });

  it("keeps each member's own preferences, a viewer's too", async () => {
    const save = (body: object) => viewer.put('/notification-prefs', body, { query: { portfolioId } });
    await save({ daily: true, sendAtLocal: '07:15', deviceToken: 'local' });
    expect((await save({ weekly: true, baseVersion: 0 })).body.conflict).toBe(true);
    expect((await save({ sendAtLocal: '24:00' })).status).toBe(400);
    const read = (member: typeof owner) => member.read('/notification-prefs', { portfolioId });
    expect(await read(viewer)).toMatchObject({
      daily: true,
      weekly: true,
      sendAtLocal: '07:15',
      deviceToken: 'local',
    });
    expect(await read(owner)).toMatchObject({ daily: false, weekly: false, sendAtLocal: '08:00' });
  });
});

import type { Filters } from '@family-office/core/schemas/filters';
import type { Report } from '@family-office/core/schemas/reports';
import type { View } from '@family-office/core/schemas/views';
import { expect, test, vi } from 'vitest';
import { loadCategoryRenames } from '@/lib/labels/categoryRenames';
import { startApi } from '@/testing/api';

vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-03-20T12:00:00Z') });
const api = await startApi();

/** Account A holds 100 and earned 10; B holds 200 and earned 20. The views are the viewer's, the edits the owner's. */
async function office() {
  const family = await api.family();
  const { portfolioId, owner, viewer } = family;

  async function account(name: string, value: number) {
    const { id } = await owner.create('/accounts', {
      portfolioId,
      name,
      currency: 'USD',
      advisor: `Advisor ${name}`,
    });
    const firstValue = { asOf: '2026-03-01', marketValue: value };
    const holding = await owner.create('/holdings', {
      accountId: id,
      name: `Fund ${name}`,
      assetClass: 'equity',
      strategy: `Strategy ${name}`,
      firstValue,
    });
    await owner.create('/transactions', {
      accountId: id,
      date: '2026-03-02',
      kind: 'income',
      amount: value / 10,
      category: `Category ${name}`,
    });
    return { id, holdingId: holding.id };
  }

  const watch = (filters: Filters, widgetType = 'net_worth'): Promise<View> =>
    viewer.create('/views', { portfolioId, name: 'Watched', widgetType, filters, bookmarked: true });

  async function shown({ id }: View) {
    const { items } = await viewer.read('/home', { portfolioId });
    const { periods, warnings }: Report = items.find((item: { view: View }) => item.view.id === id).report;
    return { value: periods.at(-1)?.total.value, warnings: warnings.map(({ code }) => code) };
  }

  const rename = (dimension: string, from: string, to: string, user = owner) =>
    user.post('/labels/rename', { portfolioId, dimension, from, to });

  return { ...family, a: await account('A', 100), b: await account('B', 200), watch, shown, rename };
}

const showing = (value: string) => ({ value, warnings: [] });
const EMPTY_WITH_NOTICE = { value: null, warnings: ['filter_target_missing'] };

test('a renamed account or grouping keeps its figures, and an edited grouping is followed', async () => {
  const { portfolioId, owner, a, b, watch, shown } = await office();
  const grouping = await owner.create('/groupings', {
    portfolioId,
    name: 'Europe',
    holdingIds: [a.holdingId],
  });
  const [ofAccount, ofGrouping] = [
    await watch({ account: { in: [a.id] } }),
    await watch({ custom: { in: [grouping.id] } }),
  ];

  await owner.put(`/accounts/${a.id}`, { name: 'Trust' });
  await owner.put(`/groupings/${grouping.id}`, { name: 'Abroad' });
  expect([await shown(ofAccount), await shown(ofGrouping)]).toEqual([showing('100.00'), showing('100.00')]);

  await owner.put(`/groupings/${grouping.id}`, { holdingIds: [b.holdingId] });
  expect(await shown(ofGrouping)).toEqual(showing('200.00'));
});

test.each([
  ['advisor', 'Advisor', 'net_worth', '100.00', '200.00'],
  ['strategy', 'Strategy', 'net_worth', '100.00', '200.00'],
  ['category', 'Category', 'income', '10.00', '20.00'],
])(
  "a renamed %s keeps another member's views on the same figures",
  async (dimension, label, widgetType, ofA, ofB) => {
    const { viewer, watch, shown, rename } = await office();
    const only = await watch({ [dimension]: { in: [`${label} A`] } }, widgetType);
    const allBut = await watch({ [dimension]: { notIn: [`${label} A`] } }, widgetType);
    const deleted = await watch(only.filters, widgetType);
    await viewer.delete(`/views/${deleted.id}`);

    expect((await rename(dimension, `${label} A`, 'Renamed')).body).toEqual({ records: 1, views: 2 });
    await viewer.create(`/views/${deleted.id}/restore`, {});
    expect([await shown(only), await shown(allBut), await shown(deleted)]).toEqual([
      showing(ofA),
      showing(ofB),
      showing(ofA),
    ]);
  },
);

test('a rename is refused onto a name in use, from an unknown name and for a viewer, and stays in its portfolio', async () => {
  const [{ viewer, watch, shown, rename }, neighbour] = [await office(), await office()];
  const view = await watch({ advisor: { in: ['Advisor A'] } });

  expect(await rename('advisor', 'Advisor A', 'Advisor B')).toMatchObject({
    status: 409,
    body: { error: { fields: { to: expect.any(String) } } },
  });
  expect((await rename('advisor', 'Nobody', 'Somebody')).status).toBe(404);
  expect((await rename('advisor', 'Advisor A', 'Mine', viewer)).status).toBe(403);
  expect((await neighbour.rename('advisor', 'Advisor A', 'Next door')).status).toBe(200);
  expect(await viewer.read(`/views/${view.id}`)).toEqual(view);
  expect(await shown(view)).toEqual(showing('100.00'));
});

test('later syncs are given the newest name of a category that was renamed twice', async () => {
  const { portfolioId, rename } = await office();
  await rename('category', 'Category A', 'Rent');
  await rename('category', 'Rent', 'Lettings');
  const renamed = await loadCategoryRenames(api.db, portfolioId);
  expect(['Category A', 'Rent', 'Category B'].map((category) => renamed(category))).toEqual([
    'Lettings',
    'Lettings',
    'Category B',
  ]);
});

test('a view of a deleted account is empty with a notice, not 200, and can still be saved, copied and restored', async () => {
  const { owner, viewer, a, b, watch, shown } = await office();
  const view = await watch({ account: { in: [a.id] } });
  const path = `/views/${view.id}`;
  await owner.delete(`/accounts/${a.id}`);
  expect(await shown(view)).toEqual(EMPTY_WITH_NOTICE);

  await viewer.delete(path);
  await viewer.create(`${path}/restore`, {});
  expect((await viewer.put(path, { name: 'Still here', filters: view.filters })).status).toBe(200);
  expect((await owner.create(`${path}/copy`, {})).filters).toEqual(view.filters);
  expect(await shown(view)).toEqual(EMPTY_WITH_NOTICE);

  await viewer.put(path, { filters: { account: { in: [a.id, b.id] } } });
  expect(await shown(view)).toEqual({ value: '200.00', warnings: ['filter_target_missing'] });
});

test("a filter cannot name another portfolio's records", async () => {
  const [{ portfolioId, viewer, watch }, { a: theirs }] = [await office(), await office()];
  const { id } = await watch({});
  for (const filters of [
    { account: { in: [theirs.id] } },
    { holding: { notIn: [theirs.holdingId] } },
    { custom: { in: [theirs.id] } },
  ]) {
    expect(
      (await viewer.post('/views', { portfolioId, name: 'Theirs', widgetType: 'cash', filters })).status,
    ).toBe(404);
    expect((await viewer.put(`/views/${id}`, { filters })).status).toBe(404);
  }
});

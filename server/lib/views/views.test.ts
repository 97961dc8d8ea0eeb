import { randomUUID } from 'node:crypto';
import { MAX_NAME_LENGTH } from '@family-office/core/schemas/common';
import { MAX_VIEWS, type View } from '@family-office/core/schemas/views';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { memberships } from '@/db/schema/identity';
import { views } from '@/db/schema/views';
import { startApi, type TestUser } from '@/testing/api';

const api = await startApi();

async function office() {
  const family = await api.family('EUR');
  const { portfolioId, owner } = family;
  const add = (name: string, widgetType = 'net_worth', rest = {}, user = owner): Promise<View> =>
    user.create('/views', { portfolioId, name, widgetType, ...rest });
  const list = async (user: TestUser = owner, query = {}): Promise<View[]> =>
    (await user.read('/views', { portfolioId, ...query })).items;
  const names = async (user?: TestUser) => (await list(user)).map(({ name }) => name);
  return { ...family, add, list, names };
}

describe('settings', () => {
  test('each view of a widget keeps its own, and another device sees the same', async () => {
    const { owner, add, list } = await office();
    const settings = {
      id: randomUUID(),
      period: 'year',
      groupBy: 'advisor',
      currency: 'CHF',
      benchmarkSymbol: 'SPX',
      bookmarked: true,
      filters: { advisor: { notIn: ['Northgate', null] } },
    };
    await add('Plain', 'performance');
    await add('Detailed', 'performance', settings);

    expect(await list(await api.signIn(owner.user.email))).toMatchObject([
      {
        name: 'Plain',
        period: 'month',
        groupBy: null,
        currency: 'EUR',
        benchmarkSymbol: null,
        bookmarked: false,
        sortOrder: 0,
      },
      { name: 'Detailed', ...settings, sortOrder: 1 },
    ]);
  });

  test.each([
    ['filters.category', { widgetType: 'net_worth', filters: { category: { in: ['Rent'] } } }],
    ['filters.asset_class', { widgetType: 'cash', filters: { asset_class: { in: ['equity'] } } }],
    ['groupBy', { widgetType: 'performance', groupBy: 'category' }],
    ['benchmarkSymbol', { widgetType: 'income', benchmarkSymbol: 'SPX' }],
    ['filters', { widgetType: 'cash', filters: { acount: { in: [] } } }],
    ['name', { widgetType: 'cash', name: ' ' }],
  ])('a bad %s is refused by name', async (field, body) => {
    const { portfolioId, owner } = await office();
    const answer = await owner.post('/views', { portfolioId, name: 'View', ...body });
    expect(answer.status).toBe(400);
    expect(Object.keys(answer.body.error.fields)).toEqual([field]);
  });

  test('changing the period or the widget keeps the filters that still apply', async () => {
    const { owner, add } = await office();
    const filters = { category: { in: ['Rent'] }, advisor: { in: ['Northgate'] } };
    const path = `/views/${(await add('Rent', 'income', { groupBy: 'category', filters, bookmarked: true })).id}`;

    expect((await owner.put(path, { period: 'year' })).body).toMatchObject({
      groupBy: 'category',
      filters,
      bookmarked: true,
    });
    expect((await owner.put(path, { widgetType: 'cash', filters })).status).toBe(400);
    const { body } = await owner.put(path, { widgetType: 'cash' });
    expect([body.groupBy, body.filters, body.period]).toEqual([null, { advisor: filters.advisor }, 'year']);
  });

  test('the last write wins and is told of a conflict, which a move is not', async () => {
    const { portfolioId, owner, add } = await office();
    await add('A');
    const { id, version } = await add('B');
    await owner.put('/views/order', { portfolioId, viewIds: [id] });
    expect((await owner.put(`/views/${id}`, { name: 'C', baseVersion: version })).body.conflict).toBe(false);
    expect((await owner.put(`/views/${id}`, { name: 'D', baseVersion: version })).body).toMatchObject({
      name: 'D',
      conflict: true,
    });
  });

  test('a view past the limit is refused, by any way in', async () => {
    const { portfolioId, owner, viewer, add, list } = await office();
    const [kept, deleted] = [await add('Kept'), await add('Deleted')];
    await owner.delete(`/views/${deleted.id}`);
    await api.db.insert(views).values(
      Array.from({ length: MAX_VIEWS - 1 }, (_, index) => ({
        ...kept,
        id: randomUUID(),
        sortOrder: index + 1,
      })),
    );

    for (const path of ['/views', `/views/${kept.id}/copy`, `/views/${deleted.id}/restore`]) {
      const { status, body } = await owner.post(path, { portfolioId, name: 'More', widgetType: 'cash' });
      expect([status, body.error.code]).toEqual([409, 'view_limit']);
    }
    expect(await list()).toHaveLength(MAX_VIEWS);
    await add("Another member's", 'cash', {}, viewer);
  });
});

describe('order', () => {
  test('a new view joins its run, and a copy goes to the very end without the bookmark', async () => {
    const { owner, add, names } = await office();
    const first = await add('Worth', 'net_worth', { bookmarked: true, period: 'year' });
    await add('Cash', 'cash');
    const copy = await owner.create(`/views/${first.id}/copy`, {});
    await add('Worth 2');

    expect(copy).toMatchObject({ bookmarked: false, period: 'year' });
    expect(await names()).toEqual(['Worth', 'Worth 2', 'Cash', 'Worth (copy)']);
  });

  test('a copy of the longest name still ends in "(copy)", under the id that the client chose', async () => {
    const { owner, add } = await office();
    const id = randomUUID();
    const copy = await owner.create(`/views/${(await add('x'.repeat(MAX_NAME_LENGTH))).id}/copy`, { id });
    expect(copy).toMatchObject({ id, name: `${'x'.repeat(112)}… (copy)` });
  });

  test("unknown ids and other members' are ignored, and views left out follow", async () => {
    const { portfolioId, owner, viewer, add, names } = await office();
    const [, , c] = [await add('A'), await add('B'), await add('C')];
    const [, y] = [await add('X', 'cash', {}, viewer), await add('Y', 'cash', {}, viewer)];
    await owner.put('/views/order', {
      portfolioId,
      viewIds: [y.id, randomUUID(), 'nonsense', c.id.toUpperCase(), c.id],
    });

    expect(await names()).toEqual(['C', 'A', 'B']);
    expect(await names(viewer)).toEqual(['X', 'Y']);
  });

  test("reordering Home's cards leaves the other views in their places", async () => {
    const { portfolioId, owner, add, names } = await office();
    const [a, , c] = [await add('A'), await add('B'), await add('C'), await add('D')];
    await owner.put('/views/order', { portfolioId, viewIds: [c.id, a.id], keepPlaces: true });
    expect(await names()).toEqual(['C', 'B', 'A', 'D']);
  });

  test('two devices reordering, adding and deleting at once lose and double nothing', async () => {
    const { portfolioId, owner, add, list } = await office();
    const tablet = await api.signIn(owner.user.email);
    const ids: string[] = [];
    for (const name of 'ABCDEF') ids.push((await add(name)).id);

    await Promise.all([
      owner.put('/views/order', { portfolioId, viewIds: [...ids].reverse() }),
      tablet.delete(`/views/${ids[2]}`),
      add('G', 'net_worth', {}, tablet),
      tablet.put('/views/order', { portfolioId, viewIds: [...ids.slice(3), ...ids.slice(0, 2)] }),
      add('H'),
    ]);

    const after = await list();
    expect(after.map(({ name }) => name).sort()).toEqual([...'ABDEFGH']);
    expect(new Set(after.map(({ sortOrder }) => sortOrder)).size).toBe(7);
  });

  test('Undo restores the place and the bookmark, once, and only for the one who deleted', async () => {
    const { owner, editor, add, list, names } = await office();
    await add('A');
    const { id } = await add('B', 'cash', { bookmarked: true });
    await add('C', 'income');
    const before = await list();

    await owner.delete(`/views/${id}`);
    expect(await names()).toEqual(['A', 'C']);
    expect((await owner.put(`/views/${id}`, { name: 'Revived' })).status).toBe(404);
    expect((await editor.post(`/views/${id}/restore`, {})).status).toBe(404);

    const restore = () => owner.post(`/views/${id}/restore`, {}, { idempotencyKey: 'undo' });
    expect([(await restore()).status, (await restore()).status]).toEqual([201, 201]);
    expect(await list()).toEqual(before);
  });
});

describe('members', () => {
  test("a viewer makes, orders and bookmarks their own, and can open and copy but not change another's", async () => {
    const { portfolioId, owner, viewer, outsider, add, list } = await office();
    const path = `/views/${(await add('Theirs', 'cash', { bookmarked: true })).id}`;
    const own = await add('Own', 'cash', {}, viewer);

    const theirs = { name: 'Theirs', ownerName: owner.user.displayName };
    expect(await list(viewer, { owner: 'others' })).toMatchObject([theirs]);
    expect(await viewer.read(path)).toMatchObject(theirs);
    expect((await viewer.put(path, { bookmarked: false })).status).toBe(403);
    expect((await viewer.delete(path)).status).toBe(403);
    expect((await owner.delete(`/views/${own.id}`)).status).toBe(403);
    expect((await outsider.post(`${path}/copy`, {})).status).toBe(404);

    const copy = await viewer.create(`${path}/copy`, {});
    await viewer.put('/views/order', { portfolioId, viewIds: [copy.id] });
    await viewer.put(`/views/${own.id}`, { bookmarked: true });
    expect(await list(viewer)).toMatchObject([
      { name: 'Theirs (copy)', userId: viewer.user.id, bookmarked: false },
      { name: 'Own', bookmarked: true },
    ]);
  });

  test("other members' views come in pages, and go when the member does", async () => {
    const { portfolioId, owner, viewer, add, list } = await office();
    const { id } = await add('A', 'cash', {}, viewer);
    await add('B', 'cash', {}, viewer);

    const query = { portfolioId, owner: 'others', limit: 1 };
    const { nextCursor } = await owner.read('/views', query);
    expect(await owner.read('/views', { ...query, cursor: nextCursor })).toMatchObject({
      items: [{ name: 'B' }],
      nextCursor: null,
    });

    await api.db.update(memberships).set({ status: 'removed' }).where(eq(memberships.userId, viewer.user.id));
    expect(await list(owner, { owner: 'others' })).toEqual([]);
    expect((await owner.get(`/views/${id}`)).status).toBe(404);
  });
});

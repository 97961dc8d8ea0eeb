import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startApi } from '@/testing/api';

const api = await startApi();

async function office() {
  const family = await api.family();
  const { owner, portfolioId } = family;
  const addAccount = (name, extra = {}) =>
    owner.create('/accounts', { portfolioId, name, currency: 'USD', ...extra });
  const account = await addAccount('Brokerage');
  const addHolding = (name, extra = {}) =>
    owner.create('/holdings', { accountId: account.id, name, assetClass: 'equity', ...extra });
  const entry = (extra = {}) => ({
    accountId: account.id,
    date: '2025-02-10',
    kind: 'expense',
    amount: 10,
    ...extra,
  });
  const list = async (path, query = {}) => (await owner.read(path, { portfolioId, ...query })).items;
  const ledger = async () =>
    (await list('/transactions'))
      .map((row) => `${row.accountName} ${row.kind} ${row.amount} ${row.date} ${row.holdingName ?? '-'}`)
      .sort();
  return { ...family, account, addAccount, addHolding, entry, list, ledger };
}

const firstValue = (marketValue) => ({ firstValue: { asOf: '2025-01-31', marketValue } });

describe('records', () => {
  test('a holding takes its first value, and a second value on a day replaces the first', async () => {
    const { owner, addHolding, list } = await office();
    const id = randomUUID();
    const holding = await addHolding('Fund', { id, quantity: '0.12345678', ...firstValue(100000) });
    expect(holding).toMatchObject({
      id,
      currency: 'USD',
      quantity: '0.12345678',
      latestValue: '100000.00',
      version: 1,
    });

    await owner.create('/valuations', { holdingId: id, asOf: '2025-02-28', marketValue: '1' });
    await owner.create('/valuations', { holdingId: id, asOf: '2025-02-28', marketValue: '-2.5' });
    expect(await list('/valuations', { holdingId: id })).toMatchObject([
      { asOf: '2025-02-28', marketValue: '-2.50', version: 2 },
      { asOf: '2025-01-31', marketValue: '100000.00' },
    ]);
    expect(await owner.read(`/holdings/${id}/summary`)).toEqual({
      firstValuedOn: '2025-01-31',
      lastValuedOn: '2025-02-28',
      valuationCount: 2,
      transactionCount: 0,
    });
    expect(await list('/accounts')).toMatchObject([{ holdingCount: 1, hasCash: false, source: 'manual' }]);
  });

  test('a PUT changes only its fields, reports a conflict, and never revives', async () => {
    const { owner, addAccount } = await office();
    const { id } = await addAccount('Bank', { advisor: 'Northgate', institution: 'Harbor' });
    const path = `/accounts/${id}`;
    expect((await owner.put(path, { name: 'A', baseVersion: 1 })).body).toMatchObject({
      advisor: 'Northgate',
      conflict: false,
    });
    expect((await owner.put(path, { advisor: '', baseVersion: 1 })).body).toMatchObject({
      name: 'A',
      institution: 'Harbor',
      advisor: null,
      version: 3,
      conflict: true,
    });
    expect((await owner.delete(path)).status).toBe(204);
    expect((await owner.put(path, { name: 'B' })).status).toBe(404);
  });

  test.each([
    [{ amount: '1.005' }, 'amount'],
    [{ amount: 0 }, 'amount'],
    [{ kind: 'buy', amount: -5 }, 'amount'],
    [{ kind: 'contribution', household: true }, 'household'],
    [{ currency: 'XYZ' }, 'currency'],
    [{ date: '2999-01-01' }, 'date'],
    [{ date: '2025-02-30' }, 'date'],
    [{ counterpart: { type: 'outside' } }, 'counterpart'],
  ])('the transaction %j is refused at %s', async (extra, field) => {
    const { owner, entry, list } = await office();
    const { status, body } = await owner.post('/transactions', entry(extra));
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    expect(await list('/transactions')).toEqual([]);
  });

  test('a refund cannot become a negative buy by a change of kind', async () => {
    const { owner, entry } = await office();
    const { id } = await owner.create('/transactions', entry({ amount: -10 }));
    expect((await owner.put(`/transactions/${id}`, { kind: 'buy' })).body.error.fields).toHaveProperty(
      'amount',
    );
  });

  test("a transaction's grouping is made by name, follows a rename, and outlives the grouping", async () => {
    const { owner, entry, list } = await office();
    const { id, groupingId } = await owner.create('/transactions', entry({ grouping: 'Chalet' }));
    expect((await owner.create('/transactions', entry({ grouping: 'chalet' }))).groupingId).toBe(groupingId);
    await owner.put(`/groupings/${groupingId}`, { name: 'Lodge' });
    expect((await owner.read(`/transactions/${id}`)).grouping).toBe('Lodge');
    await owner.delete(`/groupings/${groupingId}`);
    expect((await list('/transactions')).map((row) => row.grouping)).toEqual([null, null]);
  });

  test('rates and closes keep twelve decimals and one value a day', async () => {
    const { owner, portfolioId, list } = await office();
    const rate = { portfolioId, date: '2025-01-31', base: 'EUR', quote: 'usd' };
    await owner.create('/fx-rates', { ...rate, rate: 1.1 });
    await owner.create('/fx-rates', { ...rate, rate: '1.038900000001' });
    expect(await list('/fx-rates', { search: 'eur us' })).toMatchObject([
      { quote: 'USD', rate: '1.038900000001' },
    ]);
    expect(await list('/fx-rates', { search: 'gbp' })).toEqual([]);
    expect((await owner.post('/fx-rates', { ...rate, quote: 'EUR', rate: 1 })).status).toBe(400);

    const close = { portfolioId, symbol: 'IDX', close: 100 };
    await owner.create('/benchmarks', { ...close, date: '2025-01-31' });
    const { benchmarkId } = await owner.create('/benchmarks', {
      ...close,
      date: '2025-02-28',
      currency: 'USD',
    });
    expect((await owner.post('/benchmarks', { ...close, date: '2025-03-31', currency: 'EUR' })).status).toBe(
      409,
    );
    expect(await list('/benchmarks')).toMatchObject([
      { symbol: 'IDX', currency: 'USD', closeCount: 2, lastDate: '2025-02-28' },
    ]);
    expect(await list(`/benchmarks/${benchmarkId}/closes`)).toHaveLength(2);
  });
});

describe('both sides of a movement', () => {
  test('a purchase paid from another account is recorded, changed and deleted as one', async () => {
    const { owner, addAccount, addHolding, list, ledger } = await office();
    const bank = await addAccount('Bank');
    const counterpart = { type: 'account', accountId: bank.id };
    await addHolding('House', {
      ...firstValue(500),
      purchase: { date: '2025-01-20', amount: 500, counterpart },
    });
    const [buy] = await list('/transactions', { kind: 'buy' });

    await owner.put(`/transactions/${buy.id}`, { amount: 450, date: '2025-01-21' });
    expect(await ledger()).toEqual([
      'Bank withdrawal 450.00 2025-01-21 -',
      'Brokerage buy 450.00 2025-01-21 House',
      'Brokerage contribution 450.00 2025-01-21 -',
    ]);
    expect((await owner.put(`/transactions/${buy.id}`, { kind: 'sell' })).status).toBe(409);
    await owner.delete(`/transactions/${buy.id}`);
    expect(await ledger()).toEqual([]);
  });

  test('closing records the sale, or the repayment of a debt, or nothing for a write-off', async () => {
    const { owner, addHolding, ledger } = await office();
    const close = async (name, value, proceeds) =>
      owner.post(`/holdings/${(await addHolding(name, firstValue(value))).id}/close`, {
        date: '2025-02-20',
        proceeds,
      });
    const { body: house } = await close('House', 500, { amount: 500, counterpart: { type: 'outside' } });
    await close('Loan', -70, { amount: -70 });
    await close('Venture', 30, null);

    expect(house).toMatchObject({ latestValue: '0.00', quantity: '0', firstValuedOn: '2025-01-31' });
    expect(await ledger()).toEqual([
      'Brokerage buy 70.00 2025-02-20 Loan',
      'Brokerage sell 500.00 2025-02-20 House',
      'Brokerage withdrawal 500.00 2025-02-20 -',
    ]);
    expect(
      (await owner.post(`/holdings/${house.id}/close`, { date: '2025-02-21', proceeds: null })).status,
    ).toBe(409);
  });

  test('deleting a holding leaves the money that really left another account', async () => {
    const { owner, addAccount, addHolding, ledger } = await office();
    const counterpart = {
      type: 'account',
      accountId: (await addAccount('Bank')).id,
      received: { amount: 9, currency: 'EUR' },
    };
    const { id } = await addHolding('Fund', { purchase: { date: '2025-01-20', amount: 10, counterpart } });
    await owner.delete(`/holdings/${id}`);
    expect(await ledger()).toEqual(['Bank withdrawal 9.00 2025-01-20 -']);
  });
});

test('nothing of another portfolio can be referred to, even by a member of both', async () => {
  const { owner, portfolioId, account, addHolding, entry, list } = await office();
  const own = await addHolding('Own', firstValue(1));
  const { id: transactionId } = await owner.create('/transactions', entry());
  const other = await owner.create('/portfolios', { name: 'Other', baseCurrency: 'USD' });
  const { id: accountId } = await owner.create('/accounts', {
    portfolioId: other.id,
    name: 'Theirs',
    currency: 'USD',
  });
  const { id: holdingId } = await owner.create('/holdings', {
    accountId,
    name: 'Theirs',
    assetClass: 'cash',
  });
  const grouping = await owner.create('/groupings', {
    portfolioId: other.id,
    name: 'Theirs',
    holdingIds: [holdingId],
  });
  const counterpart = { type: 'account', accountId };

  const answers = [
    await owner.post('/transactions', entry({ holdingId })),
    await owner.post('/transactions', entry({ grouping: grouping.id })),
    await owner.post('/transactions', entry({ newValue: { holdingId, marketValue: 1 } })),
    await owner.post('/transactions', entry({ kind: 'withdrawal', counterpart })),
    await owner.post(
      '/transactions',
      entry({ kind: 'withdrawal', counterpart: { ...counterpart, accountId: account.id, holdingId } }),
    ),
    await owner.put(`/transactions/${transactionId}`, { accountId }),
    await owner.put(`/transactions/${transactionId}`, { holdingId }),
    await owner.put(`/holdings/${own.id}`, { accountId }),
    await owner.post(`/holdings/${own.id}/close`, {
      date: '2025-03-01',
      proceeds: { amount: 1, counterpart },
    }),
    await owner.post('/groupings', { portfolioId, name: 'Mixed', holdingIds: [own.id, holdingId] }),
  ];
  expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 404));
  expect(await list('/holdings', { accountId })).toEqual([]);
  expect(await list('/transactions')).toHaveLength(1);
  expect(grouping.holdingIds).toEqual([holdingId]);
});

test('pages hold each row once, and search takes its words as text', async () => {
  const { owner, portfolioId, addHolding, entry, list } = await office();
  const { id: holdingId } = await addHolding('Étoile Fund');
  const notes = ['Roof 100% done', 'Roof tiles, SHOP.EXAMPLE', 'School fees', "O'Neill_1", 'Boiler'];
  for (const note of notes)
    await owner.create('/transactions', entry({ note, holdingId: note === 'Boiler' ? holdingId : null }));

  const seen = [];
  let cursor;
  do {
    const page = await owner.read('/transactions', { portfolioId, limit: 2, ...(cursor && { cursor }) });
    seen.push(...page.items.map((row) => row.note));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen.sort()).toEqual([...notes].sort());

  const found = async (search) => (await list('/transactions', { search })).map((row) => row.note).sort();
  expect(await found('roof')).toEqual(['Roof 100% done', 'Roof tiles, SHOP.EXAMPLE']);
  expect(await found('til ROOF')).toEqual(['Roof tiles, SHOP.EXAMPLE']);
  expect(await found("o'neill")).toEqual(["O'Neill_1"]);
  expect(await found('%')).toEqual([]);
  expect(await found('shop.examp')).toEqual(['Roof tiles, SHOP.EXAMPLE']);
  expect(await list('/transactions', { search: 'roof', limit: 1 })).toHaveLength(1);
  expect(await found('Étoile')).toEqual(['Boiler']);
  expect(await found('étoi')).toEqual(['Boiler']);
  expect(await found('oof')).toEqual([]);
  expect(await found('brokerage school')).toEqual(['School fees']);
  expect((await owner.get('/transactions', { portfolioId, cursor: 'nonsense' })).status).toBe(400);
});

test('a search pages through several accounts in the order of the plain list, within its other conditions', async () => {
  const { owner, portfolioId, entry } = await office();
  const other = await owner.create('/accounts', { portfolioId, name: 'Bank', currency: 'USD' });
  for (let index = 0; index < 14; index += 1) {
    const fields = { date: `2025-03-0${1 + (index % 3)}`, note: index % 4 ? 'Roof' : 'Proof' };
    const kind = index % 5 ? 'expense' : 'income';
    await owner.create(
      '/transactions',
      entry({ ...fields, kind, ...(index % 2 && { accountId: other.id }) }),
    );
  }
  async function everyPage(query) {
    const rows = [];
    for (let cursor; cursor !== null;) {
      const page = await owner.read('/transactions', { portfolioId, ...query, ...(cursor && { cursor }) });
      rows.push(...page.items);
      cursor = page.nextCursor;
    }
    return rows;
  }
  for (const conditions of [{}, { kind: 'expense' }, { accountId: other.id }]) {
    const roofs = (await everyPage(conditions)).filter(({ note }) => note === 'Roof');
    expect(roofs.length).toBeGreaterThan(4);
    expect(await everyPage({ ...conditions, search: 'roof', limit: 2 })).toEqual(roofs);
  }
});

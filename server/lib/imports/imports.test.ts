import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { addDays } from '@family-office/core/calendar/days';
import { FILE_KINDS } from '@family-office/core/schemas/imports';
import { WIDGET_TYPES, groupBysOf } from '@family-office/core/schemas/widgets';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { importJournal } from '@/db/schema/imports';
import { runtime } from '@/lib/runtime';
import { startApi } from '@/testing/api';

const api = await startApi({ LOG_LEVEL: 'silent' });

async function office(user?, id?) {
  const owner = user ?? (await api.signIn());
  const portfolioId =
    id ?? (await owner.create('/portfolios', { name: 'Smith Family', baseCurrency: 'USD' })).id;
  const send = (kind, csv, query = {}) =>
    owner.post(`/imports/${kind}`, csv, { query: { portfolioId, ...query } });
  const load = (kind, csv, query = {}) =>
    owner.create(`/imports/${kind}`, csv, { query: { portfolioId, ...query } });
  const read = (path, query = {}) => owner.read(path, { portfolioId, ...query });
  const list = async (path, query = {}) => (await read(path, query)).items;
  /** Each exported row's first cells. */
  const stored = async (kind, cells = 4) =>
    (await read(`/exports/${kind}`))
      .trim()
      .split('\r\n')
      .slice(1)
      .map((line) => line.split(',').slice(0, cells).join())
      .sort();
  return { owner, portfolioId, send, load, read, list, stored };
}

const VALUATIONS =
  'account,holding,date,value,asset class\nBank,Bond,2025-01-31,1234.50,fixed_income\nBank,Loan,2025-02-03,-3000,other\n';

describe('a file as people save it', () => {
  test.each([
    [
      'semicolons and decimal commas',
      'account;holding;date;value;asset class\nBank;Bond;31.01.2025;1.234,50;Fixed income\nBank;Loan;03.02.2025;-3.000;Other',
    ],
    [
      'tabs, a mark and old line ends',
      '\uFEFFACCOUNT\tHOLDING\tDATE\tVALUE\tASSET_CLASS\rBank\tBond\t1/31/25\t1,234.50\tFIXED INCOME\rbank.\tLoan\t2/3/25\t(3,000.00)\t\r',
    ],
    [
      'a title, gaps and another order',
      'Smith "family", 2025\r\n\r\nMarket Value, Date, Holding, Account, Asset Class,\r\n,,,,\r\n"$1,234.50", "Jan 31, 2025", Bond, Bank, Bonds,\r\n\r\n"-$3,000",3 Feb 2025,Loan,Bank\r\n',
    ],
    [
      'a separator hint and a repeated header',
      'sep=;\naccount;holding;date;value;class\nBank;Bond;2025/01/31;1 234,50 USD;fixed-income\naccount;holding;date;value;class\nBank;Loan;20250203;−3 000;',
    ],
  ])('with %s reads as the clean one', async (_name, csv) => {
    const { load, stored } = await office();
    expect(await load('valuations', csv)).toMatchObject({
      created: 2,
      updated: 0,
      skipped: 0,
      newAccounts: ['Bank'],
    });
    expect(await stored('valuations', 6)).toEqual([
      'Bank,Bond,2025-01-31,1234.50,USD,Fixed income',
      'Bank,Loan,2025-02-03,-3000.00,USD,Other',
    ]);
  });

  test('what reads two ways is refused until a parameter settles it', async () => {
    const { send, load, stored } = await office();
    const csv = 'account;holding;date;value\nBank;Fund;03/04/2025;3.000';
    expect((await send('valuations', csv)).body.error).toMatchObject({
      code: 'ambiguous_date',
      message: expect.stringContaining('03/04/2025'),
    });
    expect((await send('valuations', csv, { dateOrder: 'mdy' })).body.error.code).toBe('ambiguous_number');
    await load('valuations', csv, { dateOrder: 'mdy', decimalMark: 'comma' });
    expect(await stored('valuations')).toEqual(['Bank,Fund,2025-03-04,3000.00']);
  });

  test.each([
    [
      'Latin-1',
      Buffer.from('account,holding,date,value\nSociété,F,2025-01-31,1', 'latin1'),
      400,
      'CSV UTF-8',
    ],
    ['UTF-16', Buffer.from(VALUATIONS, 'utf16le'), 400, 'CSV UTF-8'],
    ['nothing', '\n', 400, 'is empty'],
    ['no value column', 'account,holding,date\nA,B,2025-01-31', 400, 'column value'],
    ['a column twice', 'account,holding,date,value,Value\n', 400, 'two columns'],
    ['an open quote', `${VALUATIONS}\n"Bank,Fund,2025-01-31,1\n`, 400, 'Line 5 has a quotation mark'],
    ['too many rows', `account,holding,date,value\n${'a\n'.repeat(1_000_001)}`, 413, '1,000,000 rows'],
  ])('with %s is refused with the cause', async (_name, csv, status, cause) => {
    const answer = await (await office()).send('valuations', csv);
    expect([answer.status, answer.body.error.message]).toEqual([status, expect.stringContaining(cause)]);
  });
});

test('the preview names each bad row by line and cause, and a file with one imports nothing', async () => {
  const { send, load, list } = await office();
  const csv = [
    'Report',
    'account,holding,date,value,currency',
    'A,"Two\nlines",31/01/2025,1.00,USD',
    '',
    'A,F,30/01/2025,1,200.00,',
    'A,F,01/29/2025,1,USD',
    'A,F,31/01/2999,1,USD',
    'A,F,28/01/2025,1.234,USD',
    'A,F,27/01/2025,€5,USD',
    'A,F,26/01/2025,1.2E+11,USD',
    'A,G,25/01/2025,1,USD',
    'A,G,25/01/2025,2,USD',
    'Bank,Total,,12,equity',
  ].join('\n');
  const { problems } = await load('valuations', csv, { dryRun: '1' });
  expect(problems).toEqual(
    [
      [6, 'more cells'],
      [7, 'day first'],
      [8, 'future'],
      [9, '2 decimals'],
      [10, 'marked €'],
      [11, 'Scientific'],
      [13, 'Line 12'],
      [14, 'date is missing'],
    ].map(([line, cause]) => ({ line, message: expect.stringContaining(cause) })),
  );
  expect((await send('valuations', csv)).body.error).toMatchObject({
    code: 'invalid_rows',
    message: expect.stringContaining('Line 6'),
  });
  expect(await list('/accounts')).toEqual([]);
});

test('a preview changes nothing, a repeat adds nothing, and a new value replaces the old', async () => {
  const { send, load, list, stored } = await office();
  expect(await load('valuations', VALUATIONS, { dryRun: '1' })).toMatchObject({
    created: 2,
    questions: { newHoldings: 2 },
  });
  expect(await list('/accounts')).toEqual([]);
  await Promise.all([
    load('valuations', VALUATIONS, { alreadyOwned: '1' }),
    load('valuations', VALUATIONS, { alreadyOwned: '1' }),
  ]);
  expect(await load('valuations', VALUATIONS.replace('1234.50', '7'))).toMatchObject({
    created: 0,
    updated: 1,
    skipped: 1,
  });
  expect(await stored('valuations')).toEqual(['Bank,Bond,2025-01-31,7.00', 'Bank,Loan,2025-02-03,-3000.00']);
  expect((await list('/holdings')).map((holding) => holding.alreadyOwned)).toEqual([true, true]);
  expect(
    (await send('valuations', 'account,holding,date,value,currency\nBank,Bond,2025-03-01,1,EUR')).body.error
      .message,
  ).toContain('kept in USD');
});

test('identical rows stay two, and stay imported after they are edited', async () => {
  const { owner, portfolioId, load, list } = await office();
  await load('valuations', VALUATIONS);
  const coffees = (count) =>
    `account,date,kind,amount,category\n${'Bank,2025-02-10,expense,4.50,Coffee\n'.repeat(count)}`;
  expect(await load('transactions', coffees(2))).toMatchObject({ created: 2, skipped: 0 });
  await owner.put(`/transactions/${(await list('/transactions'))[0].id}`, { category: 'Treats', amount: 5 });
  expect(await load('transactions', coffees(2))).toMatchObject({ created: 0, skipped: 2 });
  expect(await load('transactions', coffees(3).toUpperCase())).toMatchObject({ created: 1, skipped: 2 });
  expect((await list('/transactions')).map((row) => row.category).sort()).toEqual([
    'Coffee',
    'Coffee',
    'Treats',
  ]);
  const { id: accountId } = await owner.create('/accounts', { portfolioId, name: 'Card', currency: 'USD' });
  await owner.put(`/transactions/${(await list('/transactions'))[0].id}`, { accountId });
  expect(await load('transactions', coffees(3))).toMatchObject({ created: 0, skipped: 3 });
});

describe('a house sold at its value, in an account with no cash', () => {
  const values =
    'account,holding,date,value,asset class\nHomes,House,2025-01-31,500,real estate\nHomes,House,2025-02-20,0,\nBank,Cash,2025-01-31,10,cash\n';
  const sale = 'account,date,kind,amount,holding\nHomes,2025-02-20,sell,500,House\n';
  const february = async ({ read }) =>
    (await read('/reports/performance', { period: 'month', asOf: '2025-02-28' })).periods[11].total;

  test.each([
    ['left unexplained', sale, 1],
    ['with its withdrawal listed', `${sale}Homes,2025-02-20,withdrawal,500,\n`, 0],
  ])('%s is no loss', async (_name, csv, asked) => {
    const family = await office();
    await family.load('valuations', values);
    expect((await family.load('transactions', csv)).questions.tradesWithoutCash).toBe(asked);
    await family.load('transactions', csv);
    expect(await february(family)).toMatchObject({ gain: '0.00', netFlows: '-500.00' });
  });

  test('can pay into another account, of this portfolio alone', async () => {
    const family = await office();
    await family.load('valuations', `${values}Bank,Cash,2025-02-20,510,\n`);
    expect((await family.send('transactions', sale, { tradeMoney: randomUUID() })).status).toBe(404);
    await family.load('transactions', sale, { tradeMoney: (await family.list('/accounts'))[0].id });
    expect(await february(family)).toMatchObject({ gain: '0.00', netFlows: '0.00' });
  });
});

test.each([
  ['FRED', 'observation_date,IDX\n2025-01-30,10.5\n2025-01-31,\n2025-02-03,.\n'],
  [
    'Yahoo',
    'Date,Open,High,Low,Close,Adj Close,Volume\n2025-01-30,1,1,1,11,10.500000,0\n2025-01-31,null,null,null,null,null,null\n',
  ],
  ['Stooq', 'Data,Otwarcie,Najwyzszy,Najnizszy,Zamkniecie,Wolumen\n2025-01-30,1,1,1,10.5,0\n'],
])("a benchmark in %s's layout gives its closes", async (_name, csv) => {
  const { send, load, stored } = await office();
  expect((await send('benchmarks', csv)).body.error.fields).toHaveProperty('symbol');
  await load('benchmarks', csv, { symbol: '^IDX', currency: 'USD' });
  expect(await stored('benchmarks')).toEqual(['^IDX,2025-01-30,10.5,USD']);
});

test("rates in the ECB's layout are per euro", async () => {
  const { load, stored } = await office();
  const { notices } = await load('fx-rates', 'Date, USD, CYP, GBP, \n31 January 2025, 1.0400, 0.58, N/A, \n');
  expect(await stored('fx-rates')).toEqual(['2025-01-31,EUR,USD,1.04']);
  expect(notices).toEqual([expect.stringContaining('CYP')]);
});

test("the limit on rows counts each rate of the ECB's layout", async () => {
  const file = `Date${',USD'.repeat(100)}\n${'2025-01-31,1\n'.repeat(10_001)}`;
  const { status, body } = await (await office()).send('fx-rates', file);
  expect([status, body.error.message]).toEqual([413, expect.stringContaining('1,000,000 rates')]);
});

test('a row of totals is passed over and said to be, but no dated row is taken for one', async () => {
  const { load, stored } = await office();
  const file = `${VALUATIONS}Bank,Total,2025-01-31,7\nBank,Subtotal,,-1758.50\nGrand total:,,,-1758.50`;
  const { created, notices } = await load('valuations', file);
  expect([created, notices.filter((notice) => notice.includes('totals')).length]).toEqual([3, 1]);
  expect(await stored('valuations')).toContain('Bank,Total,2025-01-31,7.00');

  const bad = 'account,holding,date,value\nBank,Total,2025-02-28,seven\nBank,Bond,45688,1\nBank,Bond,,1';
  expect((await load('valuations', bad, { dryRun: 1 })).problems.map(({ message }) => message)).toEqual([
    expect.stringContaining('Must be a number'),
    expect.stringContaining("spreadsheet's day number"),
    'The date is missing.',
  ]);
});

test('any text is stored as it was written', async () => {
  const { load, list } = await office();
  await load('valuations', VALUATIONS);
  const notes = ['a\tb', 'a\r\nb\rc\nd', '\\N', '\\.', 'a\n\\.\nb', 'C:\\new\\', 'say "null"', '屋根 🏠'];
  const rows = notes.map((note) => `Bank,2025-02-01,expense,1,"${note.replaceAll('"', '""')}"`);
  await load('transactions', ['account,date,kind,amount,note', ...rows].join('\n'));
  expect((await list('/transactions')).map(({ note }) => note).reverse()).toEqual(notes);
});

test('a failure part-way leaves nothing, and no request sees the part', async () => {
  const { send, load, stored, list, read } = await office();
  await load('valuations', VALUATIONS);
  const before = await stored('valuations');
  const rows = Array.from({ length: 2500 }, (_, index) => `New,Fund ${index},2025-01-31,${index + 1}`);
  const csv = ['account,holding,date,value', ...rows, 'Bank,Bond,2025-01-31,987654'].join('\n');

  await api.db.execute(
    sql`alter table valuations add constraint injected_fault check (market_value <> 987654)`,
  );
  let answer;
  const importing = send('valuations', csv).then((reply) => (answer = reply));
  async function seenMeanwhile(look) {
    const seen = new Set();
    for (; !answer; await setTimeout(5)) seen.add(await look());
    return [...seen];
  }
  const seen = await Promise.all([
    seenMeanwhile(async () => (await list('/accounts')).length),
    seenMeanwhile(async () => (await stored('valuations')).length),
    seenMeanwhile(async () => (await read('/reports/net_worth')).coverage.available),
  ]);
  await importing;
  await api.db.execute(sql`alter table valuations drop constraint injected_fault`);

  expect(answer.status).toBeGreaterThanOrEqual(400);
  expect(seen).toEqual([[1], [2], [2]]);
  expect(await stored('valuations')).toEqual(before);
  expect(await api.db.$count(importJournal)).toBe(0);
});

test('Home, reports and views do not wait for an import, and show none of it until it is whole', async () => {
  const { owner, portfolioId, load, read } = await office();
  await load('valuations', VALUATIONS);
  const netWorth = async () => (await read('/home')).items[0].report.periods.at(-1).total.value;
  const { gates, shelf } = runtime();

  await gates.whileClosed(portfolioId, () =>
    shelf.whileFrozen(portfolioId, async () => {
      await api.db.execute(sql`
        update valuations set market_value = 1
        where holding_id in (select id from holdings where portfolio_id = ${portfolioId})`);
      await owner.create('/views', { portfolioId, name: 'All', widgetType: 'net_worth', bookmarked: true });
      expect(await netWorth()).toBe('-1765.50');
    }),
  );
  expect(await netWorth()).toBe('2.00');
});

test('an import outlives the token that it began with, but not the session', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) => `Bank,Fund,${addDays('2015-01-01', index)},1`);
  async function statusAfter(change) {
    const { owner, send } = await office();
    const progressId = randomUUID();
    const importing = send('valuations', ['account,holding,date,value', ...rows].join('\n'), { progressId });
    while (!runtime().importProgress.has(owner.user.id + progressId)) await setImmediate();
    await api.db.execute(sql`${change} where user_id = ${owner.user.id}`);
    return (await importing).status;
  }
  expect(await statusAfter(sql`update sessions set token_expires_at = now() - interval '1 day'`)).toBe(200);
  expect(await statusAfter(sql`delete from sessions`)).toBe(401);
});

describe('exports', () => {
  test('like reports, run on past their first page, with every digit of an amount', async () => {
    const { load, read, stored } = await office();
    const rows = Array.from(
      { length: 5001 },
      (_, index) => `Bank,${addDays('2020-01-01', index % 7)},expense,9999999999${100_000 + index}.99`,
    );
    await load('valuations', VALUATIONS);
    const file = ['account,date,kind,amount', ...rows].join('\n');
    await load('transactions', file);
    expect(await stored('transactions')).toEqual(rows.sort());
    expect(await load('transactions', file)).toMatchObject({ created: 0, skipped: 5001 });
    expect((await read('/reports/expenses')).coverage.available).toBe(5001);
  });

  async function copyOf(source) {
    const copy = await office(source.owner);
    for (const kind of FILE_KINDS) {
      const file = await source.read(`/exports/${kind}`);
      expect((await copy.load(kind, file)).questions).toEqual({ newHoldings: 0, tradesWithoutCash: 0 });
      expect(await source.load(kind, file)).toMatchObject({ created: 0, updated: 0, notices: [] });
    }
    return copy;
  }

  test('fill an empty portfolio that gives the same reports', async () => {
    const owner = await api.signIn();
    const source = await office(owner, (await owner.create('/portfolios/sample')).id);
    const copy = await copyOf(source);
    const figures = async ({ read }, widgetType, groupBy) => {
      const benchmark = widgetType === 'performance' ? 'Sample Index' : undefined;
      const { periods } = await read(`/reports/${widgetType}`, { period: 'quarter', groupBy, benchmark });
      return periods.map(({ groups, ...period }) => ({
        ...period,
        groups: Object.fromEntries(groups.map(({ key, colour, label, ...group }) => [label, group])),
      }));
    };
    for (const widgetType of WIDGET_TYPES) {
      for (const groupBy of groupBysOf(widgetType)) {
        expect(await figures(copy, widgetType, groupBy)).toEqual(await figures(source, widgetType, groupBy));
      }
    }
  });

  test('keep formulas as text, namesakes apart, and what has no value yet', async () => {
    const source = await office();
    const { owner, portfolioId } = source;
    const addAccount = (name) => owner.create('/accounts', { portfolioId, name, currency: 'EUR' });
    const [{ id: accountId }] = [
      await addAccount('=SUM(A1)'),
      await addAccount('=SUM(A1)'),
      await addAccount("'@home"),
    ];
    const addHolding = (extra) =>
      owner.create('/holdings', { accountId, name: 'Fund', assetClass: 'equity', ...extra });
    const { id: holdingId } = await addHolding({ firstValue: { asOf: '2025-01-31', marketValue: -5 } });
    await addHolding({ quantity: '1.234' });
    await owner.create('/groupings', { portfolioId, name: 'A | B\\', holdingIds: [holdingId] });
    await owner.create('/transactions', {
      accountId,
      holdingId,
      date: '2025-02-01',
      kind: 'buy',
      amount: 1,
      note: '-1;=2\n"x"',
    });

    expect(await source.read('/exports/valuations')).toMatch(
      /^'=SUM\(A1\) \[\w+\],Fund \[\w+\],2025-01-31,-5\.00,/m,
    );
    const copy = await copyOf(source);
    expect((await copy.list('/accounts')).map(({ name }) => name).sort()).toEqual([
      "'@home",
      '=SUM(A1)',
      '=SUM(A1)',
    ]);
    expect(await copy.stored('valuations', 99)).toEqual(await source.stored('valuations', 99));
    expect(await copy.list('/transactions')).toMatchObject([{ kind: 'buy', note: '-1;=2\n"x"' }]);
    expect(await copy.list('/groupings')).toMatchObject([{ name: 'A | B\\' }]);
  });

  test('the templates import as they are', async () => {
    const { read, load } = await office();
    const created = [];
    for (const kind of FILE_KINDS)
      created.push((await load(kind, await read(`/exports/${kind}`, { template: '1' }))).created);
    expect(created).toEqual([5, 3, 2, 2]);
  });
});

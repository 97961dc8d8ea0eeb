import type { ImportedRow, PayeeRule } from '@family-office/core/schemas/importedRows';
import type { Transaction } from '@family-office/core/schemas/transactions';
import { describe, expect, test } from 'vitest';
import { entries, feeds, links } from '@/db/schema/links';
import { eq } from 'drizzle-orm';
import { type Office, openOffice, summaryOf } from './testing/office';
import { brokerage, checking, entry, position, startStories } from './testing/stories';

const { api, bank, linkedTo } = await startStories();

const HISTORY = ['10', '12', '14', '16'].map((day) => entry(`2026-06-${day}`, `-${day}`, `Shop ${day}`));
const forReview = (office: Office) => office.list<ImportedRow>('/links/review');
const mark = (office: Office, id: string, body: object) =>
  office.put<ImportedRow>(`/links/transactions/${id}`, body);
const states = async (office: Office) =>
  (await office.links()).flatMap(({ accounts }) => accounts.map(({ state }) => state)).sort();

describe('the same account under new ids', () => {
  test('a re-link keeps accounts, history and views, and clears the request', async () => {
    const { office, customer, link } = await linkedTo(checking('100', ...HISTORY), {
      name: 'Savings',
      balance: '900',
    });
    const [accounts, transactions] = [await office.accounts(), await office.transactions()];
    await office.owner.create(`/links/${link.id}/relink`);
    expect((await office.sync()).problem?.code).toBe('relink_requested');
    expect((await office.accounts()).map(({ linkStatus }) => linkStatus)).toEqual([
      'needs_reauth',
      'needs_reauth',
    ]);

    const reissued = HISTORY.map((each) => ({ ...each, id: `new-${each.id}` }));
    customer.accounts = [
      { ...checking('100', ...reissued), id: 'x', name: 'Everyday account', connection: 'second' },
      { name: 'Savings', id: 'y', balance: '950', connection: 'second' },
    ];
    const renewed = await office.relink(link.id, customer.token());
    expect(renewed.link).toMatchObject({ id: link.id, status: 'ok', syncs: [{ trigger: 'relink' }, {}, {}] });
    expect(renewed.accounts).toMatchObject(accounts.map(({ id }) => ({ id, linkStatus: 'ok' })));
    expect(await office.transactions()).toEqual(transactions);
    const filtered = await office.report('net_worth', { filters: { account: { in: [accounts[1]!.id] } } });
    expect(filtered.periods[11]!.total.value).toBe('950.00');
  });

  test('a re-link that is called off leaves the link as it was', async () => {
    const { office, link } = await linkedTo(checking('100'));
    await office.owner.create(`/links/${link.id}/relink`);
    await office.owner.delete(`/links/${link.id}/relink`);
    expect([await office.links(), await office.accounts()]).toMatchObject([[link], [{ linkStatus: 'ok' }]]);
  });

  test('linking the same bank twice, with two tokens or within one, counts it once', async () => {
    const { office, customer } = await linkedTo(checking('100', ...HISTORY));
    const before = await office.transactions();
    const { link } = await office.link(customer.token(), office.editor);
    expect((await office.links()).map(({ id }) => id)).toEqual([link.id]);

    customer.accounts.push({
      ...checking('90', ...HISTORY, entry('2026-06-28', '-10', 'Shop')),
      connection: 'again',
    });
    customer.errors = [{ code: 'con.auth', conn_id: 'First Bank' }];
    await office.sync();
    expect([await states(office), await office.value()]).toEqual([['included'], '90.00']);
    expect((await office.transactions()).length).toBe(before.length + 1);
  });

  test('two people’s accounts of one name at one bank stay two', async () => {
    const { office } = await linkedTo(checking('100', ...HISTORY));
    const others = HISTORY.map((each) => ({ ...each, amount: '-99' }));
    await office.link(bank.customer([checking('200', ...others)]).token());
    expect([await states(office), await office.value()]).toEqual([['included', 'included'], '300.00']);
  });

  test('in doubt it asks, and keeps the newcomer out of totals meanwhile', async () => {
    const { office, customer, link } = await linkedTo({ name: 'Savings', balance: '900' });
    const [account] = await office.accounts();
    customer.accounts = [
      { name: 'Bonus saver', balance: '950' },
      { name: 'Holiday pot', balance: '50' },
    ];
    await office.relink(link.id, customer.token());
    expect([await states(office), await office.value()]).toEqual([
      ['included', 'undecided', 'undecided'],
      '900.00',
    ]);

    const { candidates } = await office.linked('Bonus saver');
    expect(candidates).toMatchObject([{ name: 'Savings', keptByHand: false }]);
    await office.review('Bonus saver', { sameAs: candidates[0]!.id });
    await office.review('Holiday pot', { sameAs: null });
    expect((await office.sync()).status).toBe('ok');
    expect(await office.value()).toBe('1000.00');
    expect((await office.accounts()).map(({ id }) => id)).toContain(account!.id);
  });

  test('“the same account” doubles no transaction that the provider now words differently', async () => {
    const visits = (id: string, text: string) =>
      ['03', '04', '05'].map((month) => entry(`2026-${month}-10`, '-100', text, id + month));
    const { office, customer, link } = await linkedTo(checking('900', ...visits('old', 'POS 4411 NOVE')));
    const before = (await office.report('net_worth')).periods;
    customer.accounts = [{ ...checking('900', ...visits('new', 'Cafe Nove')), id: 'reissued' }];
    const { accounts } = (await office.relink(link.id, customer.token())).link;
    const { id, candidates } = accounts.find(({ state }) => state === 'undecided')!;
    await office.put(`/links/accounts/${id}`, { sameAs: candidates[0]!.id });
    expect((await office.transactions()).map(({ note }) => note)).toEqual(Array(3).fill('Cafe Nove'));
    expect((await office.report('net_worth')).periods).toEqual(before);
  });
});

describe('transfers and payees', () => {
  test('a large sum that reaches a bank is put up for review, even if it reads as a dividend', async () => {
    const { office } = await linkedTo(
      checking('900000', entry('2026-06-10', '500000', 'Cedar distribution')),
    );
    expect(await forReview(office)).toMatchObject([{ amount: '500000.00' }]);
  });

  test('a large unmatched row is put up for review, and marking it records the other side', async () => {
    const { office } = await linkedTo(
      checking(
        '100000',
        entry('2026-06-10', '-500000', 'Wire Cedar Fund'),
        entry('2026-06-11', '40000', 'Payroll'),
        ...HISTORY,
      ),
    );
    const fund = await office.keepByHand('Cedar', [
      { assetClass: 'private_equity', values: { '2026-05-31': '1000000', '2026-06-20': '1500000' } },
    ]);
    const [row, ...others] = await forReview(office);
    expect([row, others]).toMatchObject([
      { amount: '500000.00', direction: 'out', payee: 'Wire Cedar Fund' },
      [],
    ]);
    expect((await office.linked('Checking')).reviewCount).toBe(1);
    expect((await office.gains()).total).toBe('500000.00');

    const transfer = { accountId: fund.accountId, holdingId: fund.holdingIds[0] };
    expect(await mark(office, row!.id, { transfer })).toMatchObject({
      kind: 'withdrawal',
      needsReview: false,
      transfer: { holdingName: 'Cedar' },
    });
    await office.sync();
    expect(await office.gains()).toEqual({ total: '0.00', cash: '0.00', private_equity: '0.00' });
    expect([await office.value('expenses'), await forReview(office)]).toEqual(['52.00', []]);

    await mark(office, row!.id, { transfer: null });
    expect(
      (await office.transactions()).filter(({ amount }) => amount === '500000.00').map(summaryOf),
    ).toEqual(['expense 500000.00 household']);
  });

  test('“always for this payee” covers past and later mortgage payments and rent', async () => {
    const month = (number: string) => [
      entry(`2026-${number}-02`, '-3000', `MORTGAGE PAYMENT REF${number}`),
      entry(`2026-${number}-03`, '2000', `Tenant ${number}/26`),
    ];
    const { office, customer, syncOn } = await linkedTo(checking('9000', ...month('05'), ...month('06')), {
      name: 'Mortgage',
      balance: '400000',
    });
    const building = await office.keepByHand('Building', [
      { assetClass: 'real_estate', values: { '2026-01-01': '700000' } },
    ]);
    const [payment, rent] = await office.transactions();
    expect((await forReview(office)).map(({ category }) => category)).toEqual([
      'Loan payments',
      'Loan payments',
    ]);
    await mark(office, payment!.id, {
      transfer: { accountId: (await office.linked('Mortgage')).accountId },
      always: true,
    });
    await mark(office, rent!.id, {
      transfer: { accountId: building.accountId, holdingId: building.holdingIds[0] },
      always: true,
    });

    customer.accounts[1]!.balance = '398000';
    await syncOn('2026-07-04', checking('8000', ...month('05'), ...month('06'), ...month('07')));
    await office.owner.create('/valuations', {
      holdingId: building.holdingIds[0],
      asOf: '2026-06-30',
      marketValue: '700000',
    });
    await office.owner.create('/valuations', {
      holdingId: building.holdingIds[0],
      asOf: '2026-07-04',
      marketValue: '700000',
    });
    expect(await office.gains()).toEqual({
      total: '1000.00',
      cash: '0.00',
      other: '-1000.00',
      real_estate: '2000.00',
    });
    expect((await office.transactions()).filter(({ household }) => household)).toEqual([]);

    for (const { id } of await office.list<PayeeRule>('/links/rules'))
      await office.owner.delete(`/links/rules/${id}`);
    expect((await office.transactions()).map(({ household }) => household)).toEqual(Array(6).fill(true));
  });

  test('a marked row takes a linked account’s own entry as its other side', async () => {
    const { office } = await linkedTo(
      { ...checking('1000', entry('2026-06-10', '-20000', 'Auftrag')), currency: 'EUR' },
      {
        ...brokerage('90000', position('ACME', '1', '60000')),
        entries: [entry('2026-06-12', '22000', 'Wire in')],
      },
    );
    const [sent] = await office.transactions();
    await mark(office, sent!.id, { transfer: { accountId: (await office.linked('Brokerage')).accountId } });
    expect((await office.transactions()).map(summaryOf)).toEqual([
      'withdrawal 20000.00',
      'contribution 22000.00',
    ]);
    expect(await forReview(office)).toEqual([]);
  });

  test('a payee’s category applies to later syncs, yields to single corrections, and follows a rename', async () => {
    const visits = ['20', '21', '29'].map((day) => ({
      ...entry(`2026-06-${day}`, '-9', `POS ${day}`),
      payee: 'Nove',
    }));
    const { office, syncOn } = await linkedTo(checking('100', visits[0]!, visits[1]!));
    const [first, second] = await office.transactions();
    await mark(office, first!.id, { category: 'Business' });
    await office.put(`/transactions/${second!.id}`, { category: 'Mistake' });
    await mark(office, second!.id, { category: 'Eating out', always: true });
    await office.owner.create('/labels/rename', {
      portfolioId: office.portfolioId,
      dimension: 'category',
      from: 'Eating out',
      to: 'Meals',
    });
    await syncOn('2026-06-29', { entries: visits });
    expect((await office.transactions()).map(({ category }) => category)).toEqual([
      'Business',
      'Meals',
      'Meals',
    ]);
    expect(await office.list('/links/rules')).toMatchObject([{ payee: 'Nove', category: 'Meals' }]);
  });

  test('a transfer cannot lead to its own account, or to a holding of another account', async () => {
    const { office } = await linkedTo(checking('100', HISTORY[0]!));
    const [row] = await office.transactions();
    const other = await office.keepByHand('Other', []);
    for (const transfer of [
      { accountId: row!.accountId },
      { accountId: other.accountId, holdingId: row!.holdingId },
    ])
      expect((await office.owner.put(`/links/transactions/${row!.id}`, { transfer })).status).toBe(400);
  });
});

describe('joining an account kept by hand', () => {
  const monthlyGains = async (office: Office) =>
    (await office.report('performance')).periods.slice(-3).map(({ total }) => total.gain);

  test('a bank account keeps its history, doubles nothing and shows no gain', async () => {
    const office = await openOffice(api);
    const { accountId, holdingIds } = await office.keepByHand('Old current', [
      { assetClass: 'cash', values: { '2026-03-31': '8000', '2026-04-30': '8100' } },
    ]);
    const salary = { accountId, date: '2026-05-10', kind: 'income', amount: '3000', household: true };
    await office.owner.create('/transactions', salary);
    const customer = bank.customer([checking('12000', entry('2026-05-10', '3000', 'Salary'), ...HISTORY)]);
    await office.link(customer.token());
    const edited = (await office.transactions()).at(-1)!;
    await office.put(`/transactions/${edited.id}`, { category: 'Gifts' });

    await office.review('Checking', { joinAccountId: accountId });
    await office.sync();
    expect(await office.accounts()).toMatchObject([{ id: accountId, source: 'linked', linkStatus: 'ok' }]);
    expect(await office.holdings()).toMatchObject([{ id: holdingIds[0], latestValue: '12000.00' }]);
    expect([
      await office.value('net_worth', 2),
      await office.value('income', 1),
      await office.value('expenses'),
    ]).toEqual(['8100.00', '3000.00', '52.00']);
    expect(await monthlyGains(office)).toEqual(['100.00', '0.00', '0.00']);
    expect((await office.transactions()).at(-1)).toMatchObject({
      id: edited.id,
      accountId,
      category: 'Gifts',
    });

    await office.review('Old current', { joinAccountId: null });
    expect(await office.values('Old current')).toEqual({ '2026-03-31': '8000.00', '2026-04-30': '8100.00' });
    expect(await office.list('/transactions', { accountId })).toHaveLength(1);
    expect(await office.value()).toBe('20100.00');
  });

  test('a brokerage account carries on its matching holdings and closes the rest, with no gain in any class', async () => {
    const office = await openOffice(api);
    const { accountId, holdingIds } = await office.keepByHand('Broker', [
      {
        name: 'Acme',
        symbol: 'ACME',
        assetClass: 'equity',
        values: { '2026-03-31': '5000', '2026-04-30': '6500' },
      },
      { name: 'Bonds', assetClass: 'fixed_income', values: { '2026-03-31': '3000', '2026-04-30': '3000' } },
    ]);
    for (const date of ['2026-04-15', '2026-05-15'])
      await office.owner.create('/transactions', { accountId, date, kind: 'contribution', amount: '1000' });
    const customer = bank.customer([
      {
        ...brokerage('20000', position('ACME', '10', '9000'), position('NEW', '1', '8000')),
        entries: [
          entry('2026-06-01', '70', 'Dividend ACME'),
          entry('2026-06-02', '900', 'Transfer in'),
          entry('2026-06-03', '-800', 'Buy NEW'),
        ],
      },
    ]);
    await office.link(customer.token());
    await office.review('Brokerage', { joinAccountId: accountId });
    expect(await monthlyGains(office)).toEqual(['500.00', '0.00', '0.00']);
    expect(new Set(Object.values(await office.gains()))).toEqual(new Set(['0.00']));
    expect([await office.value(), await office.value('income')]).toEqual(['20000.00', '70.00']);
    expect(await office.holdings()).toMatchObject([
      { id: holdingIds[0], name: 'Acme', quantity: '10', latestValue: '9000.00' },
      { id: holdingIds[1], latestValue: '0.00' },
      { name: 'Cash' },
      { name: 'NEW' },
    ]);
  });

  test('a mortgage replaces the debt and not the house, and a value entered today stands until tomorrow', async () => {
    const { office, syncOn } = await linkedTo({ name: 'Mortgage', balance: '390000' });
    const { accountId } = await office.keepByHand('Home', [
      { name: 'House', assetClass: 'real_estate', values: { '2026-06-01': '900000' } },
      { name: 'Loan', assetClass: 'other', values: { '2026-06-28': '-400000' } },
    ]);
    expect((await office.review('Mortgage', { joinAccountId: accountId })).accounts).toMatchObject([
      { joined: true, awaitingTakeover: true },
    ]);
    expect(await office.value()).toBe('500000.00');
    await syncOn('2026-06-29');
    expect([await office.value(), (await office.gains()).total]).toEqual(['510000.00', '0.00']);
  });

  test('a payee’s rule that led to the debt kept by hand goes on to its link, and doubles no payment', async () => {
    const paid = (month: string, amount: string) => entry(`2026-${month}-02`, amount, 'Mortgage payment');
    const { office, customer, syncOn } = await linkedTo(checking('9000', paid('06', '-3000')), {
      name: 'Mortgage',
      balance: '397000',
      entries: [paid('06', '3000')],
    });
    const { accountId, holdingIds } = await office.keepByHand('Loan', [
      { assetClass: 'other', values: { '2026-05-31': '-400000' } },
    ]);
    const payment = (await office.transactions()).find(({ accountName }) => accountName === 'Checking');
    await mark(office, payment!.id, { transfer: { accountId, holdingId: holdingIds[0] }, always: true });
    await office.review('Mortgage', { joinAccountId: accountId });

    Object.assign(customer.accounts[1]!, {
      balance: '394000',
      entries: [paid('06', '3000'), paid('07', '3000')],
    });
    await syncOn('2026-07-03', checking('6000', paid('06', '-3000'), paid('07', '-3000')));
    expect(await monthlyGains(office)).toEqual(['0.00', '0.00', '0.00']);
    expect((await office.list<Transaction>('/transactions', { accountId })).map(summaryOf)).toEqual(
      Array(2).fill('contribution 3000.00'),
    );
  });

  test('it is refused for another currency, and for an account that is linked', async () => {
    const { office } = await linkedTo(
      { ...checking('100'), currency: 'EUR' },
      { name: 'Savings', balance: '1', currency: 'EUR' },
    );
    const path = `/links/accounts/${(await office.linked('Checking')).id}`;
    const statusFor = async (joinAccountId: string | null) =>
      (await office.owner.put(path, { joinAccountId })).status;
    expect(await statusFor((await office.keepByHand('Dollars', [])).accountId)).toBe(400);
    expect(await statusFor((await office.linked('Savings')).accountId)).toBe(409);
  });
});

describe('leaving out and unlinking', () => {
  async function twoLinks() {
    const { office, link, customer } = await linkedTo(
      checking('100', entry('2026-06-10', '-500', 'Transfer')),
    );
    const savings = {
      name: 'Savings',
      institution: 'Second Bank',
      balance: '900',
      entries: [entry('2026-06-11', '500', 'Transfer')],
    };
    const other = await office.link(bank.customer([savings]).token());
    return { office, link, customer, otherId: other.link.id };
  }

  test('an account that is left out, or deleted in Data, stays out until it is included again', async () => {
    const { office } = await linkedTo(checking('100', ...HISTORY), { name: 'Savings', balance: '900' });
    const ids = (await office.accounts()).map(({ id }) => id);
    await office.review('Checking', { included: false });
    await office.owner.delete(`/accounts/${ids[1]}`);
    await office.sync();
    expect([await office.accounts(), await states(office)]).toEqual([[], ['left_out', 'left_out']]);

    await office.review('Checking', { included: true, advisor: 'Northgate' });
    await office.review('Savings', { included: true });
    expect(await office.accounts()).toMatchObject([{ id: ids[0], advisor: 'Northgate' }, { id: ids[1] }]);
    expect(await office.value()).toBe('1000.00');
  });

  test('keeping the data erases the credentials, changes no figure, and is recognised when linked again', async () => {
    const { office, link, customer, otherId } = await twoLinks();
    const before = (await office.transactions()).map(summaryOf);
    expect((await office.owner.delete(`/links/${link.id}`)).status).toBe(204);
    await office.sync(otherId);
    expect((await office.transactions()).map(summaryOf)).toEqual(before);
    expect((await office.accounts())[0]).toMatchObject({ source: 'manual', linkId: null, linkStatus: null });
    expect(await api.db.$count(links, eq(links.id, link.id))).toBe(0);
    expect(await api.db.$count(feeds, eq(feeds.linkId, link.id))).toBe(0);
    expect(await api.db.$count(entries, eq(entries.feedId, link.accounts[0]!.id))).toBe(0);

    const [again] = (await office.link(customer.token())).link.accounts;
    expect(again).toMatchObject({ state: 'undecided', candidates: [{ name: 'Checking', keptByHand: true }] });
    expect(await office.value()).toBe('1000.00');
    await office.put(`/links/accounts/${again!.id}`, { sameAs: again!.candidates[0]!.id });
    expect([await office.value(), (await office.transactions()).map(summaryOf)]).toEqual(['1000.00', before]);
  });

  test('deleting the data leaves only the other link’s', async () => {
    const { office, link } = await twoLinks();
    await office.owner.delete(`/links/${link.id}`, { query: { data: 'delete' } });
    expect(await office.accounts()).toMatchObject([{ name: 'Savings' }]);
    expect([await office.value(), (await office.gains()).total]).toEqual(['900.00', '0.00']);
  });

  test('an account that is no longer reported says so, and can be kept by hand', async () => {
    const { office, customer } = await linkedTo(checking('100'), { name: 'Savings', balance: '900' });
    const path = `/links/accounts/${(await office.linked('Savings')).id}`;
    expect((await office.owner.delete(path)).status).toBe(409);
    customer.accounts.pop();
    expect((await office.sync()).problem?.code).toBe('account_missing');
    await office.owner.delete(path);
    expect([(await office.sync()).status, await office.value()]).toEqual(['ok', '1000.00']);
  });
});

import { expect, test } from 'vitest';
import type { BankAccount, BankEntry } from './testing/bank';
import { type Office, goTo } from './testing/office';
import { checking, entry, startStories } from './testing/stories';

const { api, linkedTo } = await startStories();

const OLD = [entry('2025-12-10', '1000', 'Payroll'), entry('2026-01-28', '-300', 'Groceries')];
const RECENT = [entry('2026-04-10', '-200', 'Groceries'), entry('2026-06-05', '1000', 'Payroll')];
const LATE_SALARY = entry('2026-01-31', '4000', 'Salary');

/** The account as it was read on a day. Most stories stay on 28 June, and begin with a balance from January. */
const readOn = (day: string, balance: string, ...entries: BankEntry[]): BankAccount => ({
  ...checking(balance, ...entries),
  day,
});
const inJanuary = (): BankAccount => readOn('2026-01-31', '5000', ...OLD);

const lastMonths = async (office: Office, type: string, count = 8) =>
  (await office.report(type)).periods
    .slice(-count)
    .map(({ total }) => Number(type === 'performance' ? total.gain : total.value));
const adjustments = async (office: Office) =>
  (await office.transactions())
    .filter(({ category }) => category === 'Adjustment')
    .map(({ date, kind, amount }) => `${date} ${kind} ${amount}`);
const NO_GAINS = Array(8).fill(0);

test.each([
  ['lists only recent entries', RECENT],
  ['still lists what it had before', [...OLD, ...RECENT]],
])('values before a hole stay, when the provider %s', async (_, entries) => {
  const { office, syncOn } = await linkedTo(inJanuary());
  const known = await office.values('Checking');
  const link = await syncOn('2026-06-28', readOn('2026-06-28', '12800', ...entries));

  expect(await office.values('Checking')).toEqual({
    ...known,
    '2026-04-10': '11800.00',
    '2026-04-30': '11800.00',
    '2026-05-31': '11800.00',
    '2026-06-05': '12800.00',
    '2026-06-28': '12800.00',
  });
  expect(await adjustments(office)).toEqual(['2026-04-10 contribution 7000.00']);
  expect(await lastMonths(office, 'performance')).toEqual(NO_GAINS);
  expect(await lastMonths(office, 'income')).toEqual([0, 1000, 0, 0, 0, 0, 0, 1000]);
  expect(await lastMonths(office, 'expenses')).toEqual([0, 0, 300, 0, 0, 200, 0, 0]);
  expect(link).toMatchObject({
    status: 'ok',
    notices: [expect.stringMatching(/Checking.*31 Jan 2026 and 10 Apr 2026/)],
  });

  const ledger = await office.transactions();
  expect((await syncOn('2026-06-28')).notices).toEqual(link.notices);
  expect(await office.transactions()).toEqual(ledger);
});

test.each<[string, string, BankEntry[]]>([
  ['was read before its day’s last entry', '9800', [LATE_SALARY]],
  ['already held an entry that was listed later', '5800', [LATE_SALARY]],
  ['came before a purchase that is dated earlier', '5750', [entry('2026-01-29', '-50', 'Fuel')]],
])('a long silence is no hole if the last balance %s', async (_, balance, late) => {
  const { office, syncOn } = await linkedTo(inJanuary());
  const now = readOn('2026-06-28', balance, ...OLD, ...late, ...RECENT);
  expect((await syncOn('2026-06-28', now)).notices).toEqual([]);
  expect(await adjustments(office)).toEqual([]);
  const clean = await linkedTo(now);
  expect(await office.values('Checking')).toEqual(await clean.office.values('Checking'));
});

test('nor is it one if the last balance held a pending sum, and the one before it adds up', async () => {
  const { office, syncOn } = await linkedTo(readOn('2026-01-30', '5000', ...OLD));
  await syncOn('2026-06-28', readOn('2026-01-31', '4950', ...OLD));
  await syncOn('2026-06-28', readOn('2026-06-28', '4942', ...OLD, entry('2026-02-02', '-58', 'Fuel')));
  expect([await adjustments(office), await office.value('net_worth', 5)]).toEqual([[], '5000.00']);
});

test.each([
  ['all the entries', [entry('2026-02-03', '7000', 'Bonus')], 12000, []],
  ['a hole', [], 5000, ['2026-04-10 contribution 7000.00']],
])(
  'an old balance repeated beside an error is passed over, before %s',
  async (_, more, february, expected) => {
    const { office, customer, syncOn } = await linkedTo(inJanuary());
    customer.errors = [{ code: 'gen.', msg: 'Connection is out of date' }];
    for (const day of ['2026-01-31', '2026-02-20']) await syncOn('2026-06-28', { day });
    customer.errors = [];
    await syncOn('2026-06-28', readOn('2026-06-28', '12800', ...more, ...RECENT));
    expect((await lastMonths(office, 'net_worth')).slice(0, 4)).toEqual([4300, 5300, 5000, february]);
    expect(await adjustments(office)).toEqual(expected);
  },
);

test('late entries on either side of a hole are no part of it', async () => {
  const nextDay = entry('2026-02-01', '-100', 'Fuel');
  const { office, syncOn } = await linkedTo(readOn('2026-01-31', '5000', ...OLD, nextDay));
  const listed = [...OLD, LATE_SALARY, nextDay, ...RECENT];
  await syncOn('2026-06-28', readOn('2026-06-28', '16700', ...listed));
  await syncOn('2026-06-29', readOn('2026-06-29', '20700', ...listed, entry('2026-06-28', '4000', 'Salary')));
  expect(await lastMonths(office, 'net_worth')).toEqual([4300, 5300, 9000, 8900, 8900, 15700, 15700, 20700]);
  expect(await adjustments(office)).toEqual(['2026-04-10 contribution 7000.00']);
  expect(await lastMonths(office, 'performance')).toEqual(NO_GAINS);
});

test('each of a card’s holes has its adjustment, with the signs that the user chose', async () => {
  const visa = (day: string, balance: string, ...entries: BankEntry[]) => ({
    ...readOn(day, balance, ...entries),
    name: 'Visa',
  });
  const hotel = entry('2026-01-28', '800', 'Hotel');
  const { office, syncOn } = await linkedTo(visa('2026-01-31', '1800', hotel));
  await office.review('Visa', { flipTransactions: true });
  await syncOn('2026-06-28', visa('2026-04-15', '2500', hotel, entry('2026-01-30', '50', 'Fuel')));
  const { notices } = await syncOn(
    '2026-06-28',
    visa('2026-06-28', '400', entry('2026-06-01', '90', 'Shop')),
  );
  expect(await lastMonths(office, 'net_worth', 7)).toEqual([-1000, -1850, -1850, -1850, -2500, -2500, -400]);
  expect(await adjustments(office)).toEqual([
    '2026-04-15 withdrawal 650.00',
    '2026-06-01 contribution 2190.00',
  ]);
  expect(await lastMonths(office, 'performance')).toEqual(NO_GAINS);
  expect(notices).toEqual([expect.stringMatching(/15 Apr 2026.*1 Jun 2026/)]);
});

test('reported balances stay, when the first entries come after a hole', async () => {
  const { office, syncOn } = await linkedTo(readOn('2026-01-31', '5000'));
  await syncOn('2026-06-28', readOn('2026-02-02', '5010'));
  await syncOn('2026-06-28', readOn('2026-06-28', '12800', ...RECENT));
  expect(await lastMonths(office, 'net_worth', 6)).toEqual([5000, 5010, 5010, 11800, 11800, 12800]);
  expect(await lastMonths(office, 'performance', 6)).toEqual([0, 10, 0, 0, 0, 0]);
});

test('a hole that a history kept by hand covers needs no adjustment of its own', async () => {
  const { office, syncOn } = await linkedTo(inJanuary());
  await syncOn('2026-06-28', readOn('2026-06-28', '12800', ...RECENT));
  const { accountId } = await office.keepByHand('By hand', [
    { assetClass: 'cash', values: { '2026-03-31': '9000' } },
  ]);
  expect((await office.review('Checking', { joinAccountId: accountId })).notices).toEqual([]);
  expect(await adjustments(office)).toEqual(['2026-04-10 contribution 3000.00']);
  expect(await lastMonths(office, 'performance')).toEqual(NO_GAINS);
});

test('an interrupted catch-up ends in the same ledger, and a hole closes when its entries arrive', async () => {
  const { office, customer, syncOn } = await linkedTo(inJanuary());
  const failsFrom = customer.requests.length + 3;
  customer.intercept = (number) => (number >= failsFrom ? { status: 402 } : undefined);
  await syncOn('2026-06-28', readOn('2026-06-28', '12800', ...RECENT));
  expect(await lastMonths(office, 'net_worth')).toEqual([4300, 5300, ...Array(6).fill(5000)]);
  customer.intercept = undefined;
  await syncOn('2026-06-28');
  expect(await lastMonths(office, 'net_worth')).toEqual([4300, 5300, 5000, 5000, 5000, 11800, 11800, 12800]);
  expect(await adjustments(office)).toEqual(['2026-04-10 contribution 7000.00']);

  const all = [...OLD, entry('2026-02-20', '7000', 'Bonus'), ...RECENT];
  const elsewhere = { ...readOn('2026-06-28', '12800', ...all), institution: 'Renamed Bank' };
  customer.accounts = [elsewhere];
  const { link } = await office.link(customer.token());
  const { id, candidates } = link.accounts[0]!;
  await office.put(`/links/accounts/${id}`, { sameAs: candidates[0]!.id });
  expect(await lastMonths(office, 'net_worth', 6)).toEqual([5000, 12000, 12000, 11800, 11800, 12800]);
  expect([await adjustments(office), await office.links()]).toMatchObject([[], [{ notices: [] }]]);
});

test('a re-link after five months, to a provider that keeps 90 days, leaves past net worth alone', async () => {
  const { office, customer, link } = await linkedTo(checking('5000', ...RECENT));
  await goTo(api, '2026-11-28');
  const before = await lastMonths(office, 'net_worth', 12);
  customer.accounts = [{ ...checking('2000', entry('2026-09-15', '-500', 'Rent')), id: 'new' }];
  await office.relink(link.id, customer.token());
  expect(await lastMonths(office, 'net_worth', 12)).toEqual([...before.slice(0, 9), 2000, 2000, 2000]);
  expect(await adjustments(office)).toEqual(['2026-09-15 withdrawal 2500.00']);
  expect(await lastMonths(office, 'performance')).toEqual(NO_GAINS);
});

import { describe, expect, test } from 'vitest';
import { goTo, openOffice, summaryOf } from './testing/office';
import { brokerage, checking, entry, position, startStories } from './testing/stories';

const { api, bank, linkedTo } = await startStories();

const COFFEES = [entry('2026-06-25', '-4.50', 'Coffee', 'a'), entry('2026-06-25', '-4.50', 'Coffee', 'b')];
const NO_GAIN = { total: '0.00', cash: '0.00', equity: '0.00' };

describe('positions', () => {
  test('a balance includes its positions, whose lots are one holding', async () => {
    const { office } = await linkedTo(
      brokerage('10000', position('ACME', '60', '6000'), position('acme', '30', '3000')),
    );
    expect([await office.value(), await office.value('cash')]).toEqual(['10000.00', '1000.00']);
    expect(await office.holdings()).toMatchObject([
      { symbol: 'ACME', quantity: '90', latestValue: '9000.00', assetClass: 'equity' },
      { name: 'Cash', latestValue: '1000.00' },
    ]);
  });

  test('the remainder is negative on margin, and above half the balance it is “other” until reviewed', async () => {
    const { office, syncOn } = await linkedTo(brokerage('10000', position('ACME', '1', '14000')));
    expect([await office.value(), await office.value('cash')]).toEqual(['10000.00', '-4000.00']);

    await syncOn('2026-06-29', { balance: '30000' });
    expect((await office.holdings()).map(({ assetClass }) => assetClass)).toEqual(['equity', 'other']);
    expect((await office.linked('Brokerage')).unexplainedRemainder).toBe('16000.00');
    await office.review('Brokerage', { remainderClass: 'cash' });
    await syncOn('2026-06-30');
    expect((await office.linked('Brokerage')).unexplainedRemainder).toBeNull();
    expect(await office.value('cash')).toBe('16000.00');
  });

  test('a position in another currency stays inside the balance, with a notice', async () => {
    const foreign = { ...position('SAP', '1', '900'), currency: 'EUR' };
    const { office, link } = await linkedTo(brokerage('10000', position('ACME', '1', '9000'), foreign));
    expect(await office.value()).toBe('10000.00');
    expect(link.notices).toEqual([expect.stringContaining('another currency')]);
  });

  test('only a complete answer closes a position, and earlier months keep it', async () => {
    const kept = position('KEEP', '10', '7000');
    const { office, customer, syncOn, summaries } = await linkedTo(
      brokerage('10000', kept, position('GONE', '10', '2000')),
    );
    await syncOn('2026-07-01', { holdings: undefined });
    customer.errors = [{ code: 'gen.', msg: 'Some data may be missing' }];
    await syncOn('2026-07-02', { holdings: [position('KEEP', '5', '3500')] });
    expect([await office.value(), await office.value('cash'), await summaries()]).toEqual([
      '10000.00',
      '1000.00',
      [],
    ]);

    customer.errors = [];
    await syncOn('2026-07-03', { holdings: [kept] });
    expect(await office.values('GONE')).toMatchObject({ '2026-06-28': '2000.00', '2026-07-03': '0.00' });
    expect([await office.value('cash', 1), await office.value('cash')]).toEqual(['1000.00', '3000.00']);
    expect(await summaries()).toEqual(['sell 2000.00 inferred']);
    expect(await office.gains()).toEqual(NO_GAIN);
  });

  test('a position that vanishes on the day of linking is closed too', async () => {
    const { office, syncOn } = await linkedTo(
      brokerage('10000', position('KEEP', '1', '7000'), position('GONE', '1', '2000')),
    );
    await syncOn('2026-06-28', { holdings: [position('KEEP', '1', '7000')] });
    expect(await office.values('GONE')).toEqual({ '2026-06-28': '0.00' });
    expect(await office.value()).toBe('10000.00');
  });

  test.each([
    ['cash', '200000', { cash: '0.00' }],
    ['other', '900000', { other: '0.00' }],
  ])(
    'a new 50,000 position in a flat account is 0.00%%, when the remainder is %s',
    async (_, balance, remainder) => {
      const held = position('ACME', '100', '120000');
      const { office, syncOn } = await linkedTo(brokerage(balance, held));
      await syncOn('2026-07-01', { holdings: [held, position('NEW', '500', '50000')] });
      expect(await office.gains()).toEqual({ total: '0.00', equity: '0.00', ...remainder });
      expect((await office.report('performance')).periods[11]!.total.return).toBe('0.000000');
      expect(await office.transactions()).toContainEqual(
        expect.objectContaining({ kind: 'buy', amount: '50000.00', holdingName: 'NEW', inferred: true }),
      );
    },
  );

  test('more shares are a buy at the day’s price, and a split is no trade', async () => {
    const { office, syncOn, summaries } = await linkedTo(
      brokerage('15000', position('ACME', '100', '10000')),
    );
    await syncOn('2026-07-01', brokerage('16000', position('ACME', '125', '13750')));
    await syncOn('2026-07-02', brokerage('16250', position('ACME', '500', '14000')));
    expect(await summaries()).toEqual(['buy 2750.00 inferred']);
    expect(await office.gains()).toEqual({ total: '1250.00', equity: '1250.00', cash: '0.00' });
  });

  test.each([
    ['settles later', '2026-07-03', 'YOU BOUGHT NEW', ['buy 49900.00']],
    ['was dated before the link', '2026-06-27', 'Purchase', ['buy 49900.00']],
    ['is too late to be the same', '2026-07-07', 'YOU BOUGHT NEW', ['buy 50000.00 inferred', 'buy 49900.00']],
  ])('the provider’s trade that %s', async (_, day, description, expected) => {
    const held = position('ACME', '100', '120000');
    const { office, syncOn, summaries } = await linkedTo(brokerage('200000', held));
    await syncOn('2026-06-30', { balance: '200100', holdings: [held, position('NEW', '500', '50000')] });
    await syncOn('2026-07-08', { entries: [entry(day, '-49900', description)] });
    expect(await summaries()).toEqual(expected);
    expect(await office.gains()).toEqual(NO_GAIN);
    if (expected.length === 1)
      expect(await office.gains(1)).toEqual({ total: '100.00', equity: '100.00', cash: '0.00' });
  });

  test('a deposit that the balance shows a day late is no gain, and a dividend is its position’s', async () => {
    const { office, syncOn } = await linkedTo(brokerage('200000', position('ACME', '100', '180000')));
    const entries = [
      entry('2026-06-28', '30000', 'Wire transfer in'),
      entry('2026-06-29', '500', 'DIVIDEND ACME'),
    ];
    await syncOn('2026-06-29', { balance: '230500', entries });
    expect(await office.gains()).toEqual({ total: '500.00', equity: '500.00', cash: '0.00' });
  });
});

describe('bank and card accounts', () => {
  test('a first link shows a year of history, and a late salary is no loss', async () => {
    const past = [entry('2025-07-10', '1000', 'Payroll'), entry('2026-05-20', '-300', 'Groceries')];
    const { office, syncOn } = await linkedTo(checking('5000', ...past));
    const values = (await office.report('net_worth')).periods.map(({ total }) => total.value);
    expect(values).toEqual([...Array(10).fill('5300.00'), '5000.00', '5000.00']);

    await syncOn('2026-06-30');
    await syncOn('2026-07-01', checking('9000', ...past, entry('2026-06-30', '4000', 'Salary')));
    expect(await office.value('net_worth', 1)).toBe('9000.00');
    expect([(await office.gains(1)).total, (await office.gains()).total]).toEqual(['0.00', '0.00']);
  });

  test('the same data again, or from two syncs at once, creates nothing', async () => {
    const { office, link } = await linkedTo(checking('100', ...COFFEES));
    const before = await office.transactions();
    await Promise.all([office.sync(link.id), office.sync(link.id)]);
    expect(await office.transactions()).toEqual(before);
    expect(before.map(({ externalId }) => externalId).sort()).toEqual(['a', 'b']);
  });

  test('a pending 50 that posts as 58 is one row of 58', async () => {
    const { syncOn, summaries } = await linkedTo(
      checking('100', { ...entry('2026-06-28', '-50', 'Fuel'), pending: true }),
    );
    expect(await summaries()).toEqual([]);
    await syncOn('2026-06-29', checking('42', entry('2026-06-29', '-58', 'Fuel')));
    expect(await summaries()).toEqual(['expense 58.00 household']);
  });

  test('reissued ids are matched one to one, even when they are each other’s', async () => {
    const lunch = entry('2026-06-26', '-20', 'Lunch', 'c');
    const { office, syncOn } = await linkedTo(checking('100', ...COFFEES, lunch));
    const before = await office.transactions();
    const renumbered = (ids: string[]) =>
      [...COFFEES, lunch].map((each, index) => ({ ...each, id: ids[index] }));
    await syncOn('2026-06-29', { entries: renumbered(['x', 'y', 'z']) });
    await syncOn('2026-06-30', { entries: renumbered(['z', 'a', 'x']) });
    expect(await office.transactions()).toEqual(before);

    await syncOn('2026-06-30', { entries: [...renumbered(['z', 'a', 'x']), { ...COFFEES[0]!, id: 'b' }] });
    expect(await office.value('expenses')).toBe('33.50');
  });

  test('an entry that the provider corrects or takes back follows, but not one that it merely no longer lists', async () => {
    const [old, first, tip, error] = ['20', '22', '24', '25'].map((day) =>
      entry(`2026-06-${day}`, `-${day}`, 'Shop'),
    );
    const { syncOn, summaries } = await linkedTo(checking('100', old!, first!, tip!, error!));
    await syncOn('2026-06-29', { entries: [first!, { ...tip!, amount: '-28' }] });
    expect(await summaries()).toEqual(['20', '22', '28'].map((amount) => `expense ${amount}.00 household`));
  });

  test('a card at −1,800 and a mortgage at +7,500 both reduce net worth, and neither is cash', async () => {
    const { office } = await linkedTo(
      checking('10000'),
      { name: 'Visa', balance: '-1800' },
      { name: 'Mortgage', balance: '7500' },
    );
    expect([await office.value(), await office.value('cash')]).toEqual(['700.00', '10000.00']);
  });

  test('correcting the type and each sign derives everything again', async () => {
    const { office, summaries } = await linkedTo({
      name: 'Platinum',
      balance: '1800',
      entries: [entry('2026-06-10', '800', 'Hotel')],
    });
    expect(await office.value()).toBe('1800.00');
    await office.review('Platinum', { type: 'card', flipTransactions: true });
    expect([await office.value('net_worth', 1), await office.value()]).toEqual(['-1000.00', '-1800.00']);
    expect(await summaries()).toEqual(['expense 800.00 household']);
    expect(await office.gains()).toEqual({ total: '0.00', other: '0.00' });
    await office.review('Platinum', { flipBalance: false });
    expect(await office.value()).toBe('1800.00');
  });

  test('money between linked accounts within four days is a transfer, and so is paying off a card', async () => {
    const { office } = await linkedTo(
      checking(
        '5000',
        entry('2026-06-01', '-500', 'Online 123'),
        entry('2026-06-10', '-700', 'Online 456'),
        entry('2026-06-20', '-1800', 'Card autopay'),
        entry('2026-06-22', '60', 'From Sam'),
      ),
      {
        name: 'Savings',
        balance: '9000',
        entries: [entry('2026-06-05', '500', 'Deposit'), entry('2026-06-15', '700', 'Deposit')],
      },
      {
        name: 'Visa',
        balance: '-60',
        entries: [entry('2026-06-19', '1800', 'Payment, thank you'), entry('2026-06-22', '-60', 'Florist')],
      },
    );
    expect([await office.value('income'), await office.value('expenses')]).toEqual(['760.00', '760.00']);
    const transfers = (await office.transactions()).filter(({ transferId }) => transferId);
    expect(transfers.map(summaryOf)).toEqual([
      'withdrawal 500.00',
      'contribution 500.00',
      'contribution 1800.00',
      'withdrawal 1800.00',
    ]);
    expect((await office.gains()).total).toBe('0.00');
  });

  test.each([
    ['Checking', 'Transfer to High Interest Savings', 'Savings', 'Transfer from Interest Checking'],
    ['Savings', 'Overdraft protection to 1234', 'Checking', 'Overdraft protection from 5678'],
    ['Checking', 'COSTCO CITI PAYMENT', 'Visa', 'Payment, thank you'],
    ['Checking', 'College savings plan', '529', 'Contribution'],
    ['IRA', 'Normal distribution', 'Checking', 'IRA distribution'],
  ])('from %s as “%s” to %s as “%s” is a transfer too', async (from, sent, to, received) => {
    const { office } = await linkedTo(
      { name: from, balance: '1000', entries: [entry('2026-06-10', '-500', sent)] },
      { name: to, balance: '0', entries: [entry('2026-06-11', '500', received)] },
    );
    expect((await office.transactions()).map(summaryOf)).toEqual([
      'withdrawal 500.00',
      'contribution 500.00',
    ]);
    expect((await office.gains()).total).toBe('0.00');
  });

  test('a purchase, a salary or the rent stays so beside an equal sum that something else explains', async () => {
    const { office } = await linkedTo(
      checking(
        '1000',
        entry('2026-06-10', '-500', 'Rent'),
        entry('2026-06-12', '-500', 'Online 123'),
        entry('2026-06-20', '900', 'Payroll'),
      ),
      { name: 'Savings', balance: '500', entries: [entry('2026-06-10', '500', 'Rent, flat 2')] },
      { name: 'Visa', balance: '0', entries: [entry('2026-06-10', '500', 'Payment')] },
      { name: 'IRA', balance: '0', entries: [entry('2026-06-20', '-900', 'Withdrawal')] },
    );
    expect([await office.value('income'), await office.value('expenses')]).toEqual(['1400.00', '500.00']);
  });

  test('salary and purchases are household, interest and fees are not, and a brokerage purchase is a buy', async () => {
    const everyday = [
      ['4000', 'ACME PAYROLL'],
      ['-120', 'Whole Foods'],
      ['20', 'Whole Foods refund'],
      ['15', 'Interest paid'],
      ['-5', 'Monthly fee'],
    ] as const;
    const { office, summaries } = await linkedTo(
      checking(
        '9000',
        ...everyday.map(([amount, text], index) => entry(`2026-06-0${index + 1}`, amount, text)),
      ),
      { ...brokerage('1000', position('ACME', '9', '900')), entries: [entry('2026-06-09', '-900', 'ACME')] },
    );
    expect(await summaries()).toEqual([
      'income 4000.00 household',
      'expense 120.00 household',
      'expense -20.00 household',
      'income 15.00',
      'expense 5.00',
      'buy 900.00',
    ]);
    expect([await office.value('expenses'), (await office.gains()).total]).toEqual(['105.00', '10.00']);
  });
});

describe('dates and corrections', () => {
  test('a balance dated nine days ago is valued on that day, and shows as stale', async () => {
    const { office, link } = await linkedTo({ ...checking('100'), day: '2026-06-19' });
    expect(await office.values('Checking')).toEqual({ '2026-06-19': '100.00' });
    expect(link).toMatchObject({ stale: true, accounts: [{ stale: true, balanceDate: '2026-06-19' }] });
    expect((await office.report('net_worth')).warnings).toMatchObject([
      { code: 'stale_link', date: '2026-06-19' },
    ]);
  });

  test('nothing is dated after the user’s today', async () => {
    const office = await openOffice(api);
    await office.put('/me', { timezone: 'Pacific/Honolulu' });
    await goTo(api, '2026-06-28', '03:00');
    await office.link(bank.customer([checking('100', entry('2026-06-28', '-5', 'Coffee'))]).token());
    expect((await office.holdings())[0]).toMatchObject({ lastValuedOn: '2026-06-27', latestValue: '100.00' });
    expect(await office.transactions()).toMatchObject([{ date: '2026-06-27' }]);
  });

  test('what the user recategorised, reclassified, corrected or deleted stays so', async () => {
    const entries = [
      entry('2026-06-24', '-10', 'Shop'),
      entry('2026-06-25', '-20', 'Shop'),
      entry('2026-06-26', '-30', 'Shop'),
    ];
    const { office, customer, syncOn, summaries } = await linkedTo(
      checking('100', ...entries),
      brokerage('1000', position('GOLD', '1', '500'), position('JUNK', '1', '400')),
    );
    const [first, second, third] = await office.transactions();
    const holdingId = async (name: string) =>
      (await office.holdings()).find((each) => each.name === name)!.id;
    await office.put(`/transactions/${first!.id}`, { category: 'Gifts' });
    await office.put(`/transactions/${second!.id}`, { kind: 'withdrawal' });
    await office.owner.delete(`/transactions/${third!.id}`);
    await office.put(`/holdings/${await holdingId('GOLD')}`, { assetClass: 'private_equity' });
    await office.owner.delete(`/holdings/${await holdingId('JUNK')}`);
    await office.owner.create('/valuations', {
      holdingId: await holdingId('Checking'),
      asOf: '2026-06-24',
      marketValue: '7',
    });

    customer.accounts[1] = brokerage('1000', position('GOLD', '1.1', '550'), position('JUNK', '1.1', '440'));
    await syncOn(
      '2026-06-29',
      checking('50', ...entries.map((each) => ({ ...each, id: `new${each.id}`, description: 'Shop Ltd' }))),
    );
    expect((await summaries()).sort()).toEqual([
      'buy 50.00 inferred',
      'expense 10.00 household',
      'withdrawal 20.00',
      'withdrawal 40.00 inferred',
    ]);
    expect((await office.transactions())[0]).toMatchObject({
      id: first!.id,
      category: 'Gifts',
      note: 'Shop Ltd',
    });
    expect((await office.holdings()).filter(({ symbol }) => symbol)).toMatchObject([
      { assetClass: 'private_equity', quantity: '1.1' },
    ]);
    expect(await office.values('Checking')).toMatchObject({ '2026-06-24': '7.00', '2026-06-26': '50.00' });
  });
});

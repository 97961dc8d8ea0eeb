import { describe, expect, it } from 'vitest';
import type { Filters } from '../schemas/filters';
import type { ReportRequest } from './report';
import { type Dated, FEB, JAN, MAR, type TestLedger, reportOf } from './testing/ledger';
import { cash, codes, flow, held, latest, oneAccount, values } from './testing/readings';

const worth = (ledger: TestLedger, settings?: Partial<ReportRequest>) =>
  reportOf(ledger, { widgetType: 'net_worth', ...settings });

describe('rates', () => {
  const pounds = (rates: Record<string, Dated>, date = '2026-02-10') =>
    worth({ ...oneAccount([{ name: 'Pounds', currency: 'GBP', values: { [date]: 100 } }]), rates });
  const [old, fresh, late] = ['2026-02-01', '2026-02-09', '2026-02-11'];

  it.each<[string, Record<string, Dated>, string | null]>([
    ["the valuation's date, not the period's end", { GBPUSD: { [fresh]: 2, [late]: 9 } }, '200.00'],
    ['a fresher inverse', { GBPUSD: { [old]: 2 }, USDGBP: { [fresh]: 0.25 } }, '400.00'],
    ['a fresher cross', { GBPUSD: { [old]: 2 }, GBPEUR: { [fresh]: 2 }, EURUSD: { [fresh]: 3 } }, '600.00'],
    [
      "a cross's older leg",
      { GBPUSD: { '2026-02-02': 2 }, GBPEUR: { [old]: 2 }, EURUSD: { [fresh]: 3 } },
      '200.00',
    ],
    ['direct on a tie', { GBPUSD: { [old]: 2 }, USDGBP: { [old]: 0.25 } }, '200.00'],
    [
      'inverse before a cross',
      { USDGBP: { [old]: 0.25 }, GBPEUR: { [old]: 2 }, EURUSD: { [old]: 3 } },
      '400.00',
    ],
    ['no later rate', { GBPUSD: { [late]: 2 } }, null],
    [
      'no chain through two currencies',
      { GBPEUR: { [old]: 2 }, EURCHF: { [old]: 2 }, CHFUSD: { [old]: 2 } },
      null,
    ],
    ['all 12 decimals', { USDGBP: { [old]: '0.000000000003' } }, '33333333333333.33'],
  ])('uses %s', (_, rates, expected) => expect(values(pounds(rates)).total).toBe(expected));

  it('uses a rate over a month old, warns of it and gives its date', () => {
    expect(codes(pounds({ GBPUSD: { '2026-01-10': 2 } }))).toEqual([]);
    const report = pounds({ GBPUSD: { '2026-01-09': 2 } });
    expect(report.warnings).toMatchObject([{ code: 'stale_fx', base: 'GBP', date: '2026-02-10' }]);
    expect(latest(report)).toMatchObject({
      total: { value: '200.00' },
      rates: [{ currency: 'GBP', latest: '2026-01-09' }],
    });
  });

  it('does not pass off a first rate as a rise', () => {
    const ledger = oneAccount([held('Dollars', 1, 1), held('Euros', 50, 50, { currency: 'EUR' })]);
    expect(latest(worth({ ...ledger, rates: { EURUSD: { [FEB]: 2 } } })).total).toMatchObject({
      value: '101.00',
      change: null,
    });
  });

  it('rounds once, half away from zero, and never to a negative zero', () => {
    const total = (rate: number, ...amounts: string[]) => {
      const holdings = amounts.map((amount, index) => ({
        name: `H${index}`,
        currency: 'EUR',
        values: { [FEB]: amount },
      }));
      return values(worth({ ...oneAccount(holdings), rates: { USDEUR: { [FEB]: rate } } })).total;
    };
    expect(total(1.2, '0.01', '0.01', '0.01')).toBe('0.03');
    expect(total(1.2, '-0.01', '-0.01', '-0.01')).toBe('-0.03');
    expect(total(3, '0.01', '0.01', '0.01')).toBe('0.01');
    expect(total(3, '-0.01')).toBe('0.00');
    expect(total(1, '9999999999999999.99', '0.02')).toBe('10000000000000000.01');
    expect(total(0.001, '9999999999999999.99', '-0.02')).toBe('9999999999999999970.00');
  });
});

describe('periods', () => {
  const ledger = oneAccount([
    { name: 'Fund', values: { '2024-02-29': 100, '2026-02-10': 150, '2026-02-20': 999 } },
  ]);

  it.each([
    ['month', '2025-03-01', '2025-03-31', '2026-02-01', 0],
    ['quarter', '2023-04-01', '2023-06-30', '2026-01-01', 3],
    ['year', '2015-01-01', '2015-12-31', '2026-01-01', 9],
  ] as const)('gives 12 of a %s, blank before any data', (period, start, end, lastStart, blanks) => {
    const { periods } = worth(ledger, { period, asOf: '2026-02-15' });
    expect(periods.map(({ total }) => total.value)).toEqual([
      ...Array(blanks).fill(null),
      ...Array(11 - blanks).fill('100.00'),
      '150.00',
    ]);
    expect(periods[0]).toMatchObject({ start, end, toDate: false });
    expect(periods[11]).toMatchObject({ start: lastStart, end: '2026-02-15', toDate: true });
    expect(periods[11]!.total).toMatchObject({ change: '50.00', changeRatio: '0.500000' });
  });

  it("is to date on a month's last day, but not once the month is past", () => {
    expect([FEB, MAR].map((today) => latest(worth(ledger, { today })).toDate)).toEqual([true, false]);
  });

  it('warns of a valuation over a year old, unless the holding is closed', () => {
    const lastValued = (values: Dated) => worth(oneAccount([{ name: 'House', values }])).warnings;
    expect(lastValued({ '2025-02-28': 5 })).toEqual([]);
    expect(lastValued({ '2025-02-27': 5 })).toMatchObject([{ code: 'stale_valuation', periods: [11] }]);
    expect(lastValued({ '2020-01-01': 5, '2021-01-01': 0 })).toEqual([]);
  });
});

describe('groups and filters', () => {
  const ledger: TestLedger = {
    accounts: [
      {
        name: 'A',
        advisor: 'Northgate',
        link: { status: 'needs_reauth', balanceDate: FEB },
        holdings: [held('Villa', 60, 60, { assetClass: 'real_estate' }), held('Fund', 40, 40)],
        transactions: [
          flow('income', 5, { holding: 'Villa', category: 'Rent' }),
          flow('income', 7, { holding: 'Villa', grouping: 'Asia' }),
          flow('income', 11, { currency: 'EUR', category: 'Rent' }),
          flow('income', -1, { category: 'Rent' }),
          flow('contribution', 1000),
        ],
      },
      { name: 'B', link: { status: 'ok', balanceDate: FEB }, holdings: [cash(200, 200)] },
    ],
    groupings: { Europe: ['Villa', 'Fund'], Heir: ['Villa'], Asia: [] },
    rates: { EURUSD: { '2026-02-14': 2, '2026-02-15': 9 } },
  };
  const filtered = (filters: Filters) => worth(ledger, { filters, groupBy: 'custom' });

  it('shows overlapping groupings in full and counts a holding once', () => {
    expect(values(filtered({}))).toEqual({
      total: '300.00',
      Unassigned: '200.00',
      Europe: '100.00',
      Heir: '60.00',
    });
    expect(values(filtered({ custom: { in: ['Heir', null] } }))).toEqual({
      total: '260.00',
      Unassigned: '200.00',
      Heir: '60.00',
    });
  });

  it("groups income by its own grouping, else its holding's, at its own day's rate", () => {
    const income = reportOf(ledger, { widgetType: 'income', groupBy: 'custom' });
    expect(values(income)).toEqual({
      total: '33.00',
      Unassigned: '21.00',
      Asia: '7.00',
      Europe: '5.00',
      Heir: '5.00',
    });
    expect(income.periods.slice(-3).map(({ total }) => total.value)).toEqual([null, '0.00', '33.00']);
    expect(values(reportOf(ledger, { widgetType: 'expenses' }))).toEqual({ total: null });
  });

  it.each<[Filters, string | null]>([
    [{ advisor: { notIn: ['Northgate'] } }, '200.00'],
    [{ advisor: { notIn: [null] }, asset_class: { in: ['equity', 'cash'] } }, '40.00'],
    [{ custom: { notIn: ['Heir'] } }, '240.00'],
    [{ holding: { in: ['Villa'] }, currency: { in: ['USD'] } }, '60.00'],
    [{ account: { in: [] } }, null],
    [{ account: { notIn: [] } }, '300.00'],
  ])('filters by %j', (filters, expected) => expect(values(filtered(filters)).total).toBe(expected));

  it.each(['account', 'holding', 'custom', 'advisor', 'strategy'])(
    'matches nothing for a deleted %s',
    (dimension) => {
      const report = filtered({ [dimension]: { in: ['Gone'] } });
      expect(report.periods.every(({ total, groups }) => total.value === null && groups.length === 0)).toBe(
        true,
      );
      expect(report.warnings).toMatchObject([{ code: 'filter_target_missing', dimension, count: 1 }]);
    },
  );

  it("counts what it covers, and keeps a group's colour in every view", () => {
    const accountB = worth(ledger, { groupBy: 'account', filters: { account: { in: ['B'] } } });
    expect(accountB.coverage).toEqual({
      unit: 'holding',
      matched: 1,
      available: 3,
      accounts: 1,
      currencies: ['USD'],
    });
    const colours = latest(worth(ledger, { groupBy: 'account' })).groups.map(({ key, colour }) => [
      key,
      colour,
    ]);
    expect(colours).toEqual([
      ['B', latest(accountB).groups[0]!.colour],
      ['A', 0],
    ]);
    expect(colours[0]![1]).toBe(1);
  });

  it('warns of a broken or old link only in the views and on the days that rest on it', () => {
    const stale = (account: string, asOf: string) =>
      codes(worth(ledger, { asOf, filters: { account: { in: [account] } } })).includes('stale_link');
    expect([stale('A', FEB), stale('A', JAN), stale('B', FEB), stale('B', '2026-03-09')]).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });
});

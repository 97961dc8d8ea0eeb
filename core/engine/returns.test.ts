import { describe, expect, it } from 'vitest';
import { type Dated, FEB, JAN, MAR, type TestLedger, reportOf } from './testing/ledger';
import { cash, codes, flow, held, latest, oneAccount, returns } from './testing/readings';

const gains = (ledger: TestLedger) =>
  reportOf(ledger, { asOf: MAR })
    .periods.slice(-2)
    .map(({ total }) => total.gain);

describe('opening balances', () => {
  it('takes transactions up to the first valuation as history, which income still shows', () => {
    const history = [
      flow('contribution', 9000, { date: JAN }),
      flow('income', 70, { date: '2025-12-05', household: true }),
    ];
    const ledger = oneAccount([held('Fund', 100_000, 101_000)], ...history);
    expect(
      reportOf(ledger)
        .periods.slice(-3)
        .map(({ total }) => total.return),
    ).toEqual([null, '0.000000', '0.010000']);
    expect(reportOf(ledger, { widgetType: 'income' }).periods[9]!.total.value).toBe('70.00');
  });

  it('measures a bought holding from its price', () => {
    const holdings = [cash(100_000, 50_000), { name: 'Fund', values: { [FEB]: 51_000 } }];
    const report = reportOf(oneAccount(holdings, flow('buy', 50_000, { holding: 'Fund' })));
    expect(returns(report)).toEqual({ total: '1.00%', Equity: '4.00%', Cash: '0.00%' });
  });

  it('does not count money twice when it reaches a holding before its opening balance', () => {
    const proceeds = { name: 'Cash', assetClass: 'cash', values: { [FEB]: 50_000 } } as const;
    const sale = flow('sell', 50_000, { holding: 'Fund' });
    expect(gains(oneAccount([held('Fund', 100_000, 50_000), proceeds], sale))).toEqual(['0.00', '0.00']);
  });

  it('leaves the past as it was when cash is added to an account later', () => {
    const added = { name: 'Cash', assetClass: 'cash', values: { [MAR]: 700 } } as const;
    const ledger = oneAccount([held('Fund', 100_000, 110_000), added], flow('contribution', 5000));
    expect(gains(ledger)).toEqual(['5000.00', '0.00']);
  });
});

describe('legs', () => {
  it('counts both legs of a dividend when the cash is next valued', () => {
    const slowCash = cash(0, 0, { values: { [JAN]: 100_000, [MAR]: 102_000 } });
    const ledger = oneAccount(
      [held('Fund', 100_000, 100_000), slowCash],
      flow('income', 2000, { holding: 'Fund' }),
    );
    expect(returns(reportOf(ledger))).toEqual({ total: '0.00%', Equity: '0.00%', Cash: '0.00%' });
    expect(returns(reportOf(ledger, { asOf: MAR }))).toEqual({
      total: '1.00%',
      Equity: '2.02%',
      Cash: '0.00%',
    });
  });

  it('charges a fee to its holding, and turns a refund round', () => {
    const fee = (amount: number) =>
      oneAccount(
        [held('Fund', 100_000, 100_000), cash(5000, 5000 - amount)],
        flow('expense', amount, { holding: 'Fund' }),
      );
    expect(returns(reportOf(fee(1000)))).toMatchObject({ Equity: '−1.00%', Cash: '0.00%' });
    expect(returns(reportOf(fee(-1000)))).toMatchObject({ Equity: '1.01%', Cash: '0.00%' });
  });

  it('gives no legs to a dividend in an account without cash, or to interest on cash', () => {
    const dividend = oneAccount([held('Fund', 100, 102)], flow('income', 2, { holding: 'Fund' }));
    expect(latest(reportOf(dividend)).total).toMatchObject({ netFlows: '0.00', return: '0.020000' });

    const holdings = [cash(100, 100), cash(100, 101, { name: 'Savings', strategy: 'Savings' })];
    const interest = reportOf(oneAccount(holdings, flow('income', 1, { holding: 'Savings' })), {
      groupBy: 'strategy',
    });
    expect(returns(interest)).toEqual({ total: '0.50%', Savings: '1.00%', Unassigned: '0.00%' });
  });

  it("prefers cash in the transaction's currency, and cash that is open", () => {
    const closed = cash(0, 0, {
      name: 'A closed one',
      currency: 'EUR',
      values: { '2025-12-31': 10, [JAN]: 0 },
    });
    const euros = cash(100, 150, { name: 'Euros', currency: 'EUR', strategy: 'Euros' });
    const ledger = oneAccount([cash(100, 100), closed, euros], flow('contribution', 50, { currency: 'EUR' }));
    const report = reportOf({ ...ledger, rates: { EURUSD: { '2025-12-31': 2 } } }, { groupBy: 'strategy' });
    expect(returns(report)).toEqual({ total: '0.00%', Euros: '0.00%', Unassigned: '0.00%' });
  });

  it('spreads by the size of start and end values, debts included', () => {
    const holdings = [held('Fund', 100, 200), held('Loan', -50, -50, { assetClass: 'other' })];
    const { groups } = latest(reportOf(oneAccount(holdings, flow('contribution', 40))));
    expect(groups.map(({ netFlows }) => netFlows)).toEqual(['30.00', '10.00']);
  });

  it('reads 0.00% for a house that is sold at its value, though the money moves after it is closed', () => {
    const house = { name: 'House', values: { [JAN]: 500_000, '2026-02-10': 0 } };
    const sold = oneAccount(
      [house],
      flow('sell', 500_000, { holding: 'House' }),
      flow('withdrawal', 500_000),
    );
    const withdrawn = oneAccount([house], flow('withdrawal', 500_000));
    for (const ledger of [sold, withdrawn]) {
      expect(latest(reportOf(ledger)).total).toMatchObject({ return: '0.000000', waiting: '0.00' });
    }
    expect(returns(reportOf(oneAccount([house]))).total).toBe('−100.00%');
  });

  it('does not take empty cash for closed cash when money passes through it', () => {
    const holdings = [held('Fund', 100, 150), cash(0, 0, { values: { [JAN]: 0 } })];
    const ledger = oneAccount(holdings, flow('contribution', 50), flow('buy', 50, { holding: 'Fund' }));
    expect(returns(reportOf(ledger)).total).toBe('0.00%');
  });

  it('sees a transfer in each account but not in the family', () => {
    const accounts = [
      { name: 'From', holdings: [cash(100, 60)], transactions: [flow('withdrawal', 40)] },
      { name: 'To', holdings: [held('Fund', 100, 140)], transactions: [flow('contribution', 40)] },
    ];
    const { total, groups } = latest(reportOf({ accounts }, { groupBy: 'account' }));
    expect([total, ...groups].map(({ netFlows, gain }) => [netFlows, gain])).toEqual([
      ['0.00', '0.00'],
      ['40.00', '0.00'],
      ['-40.00', '0.00'],
    ]);
  });

  it('leaves a holding out if one of its legs has no rate', () => {
    const holdings = [held('Fund', 100, 900), held('Other fund', 100, 101)];
    const report = reportOf(
      oneAccount(holdings, flow('contribution', 7, { holding: 'Fund', currency: 'CHF' })),
    );
    expect(latest(report).total).toMatchObject({ value: '101.00', return: '0.010000' });
    expect(report.warnings).toMatchObject([
      { code: 'missing_fx', base: 'CHF', date: '2026-02-14', items: [{ name: 'Fund' }] },
    ]);
  });

  it('applies the formula to a quarter as a whole, and gives n/a for a debt', () => {
    const fund = { name: 'Fund', values: { '2025-12-31': 100, [JAN]: 200, [MAR]: 130 } };
    const loan = { name: 'Loan', assetClass: 'other', values: { '2025-12-31': -20 } } as const;
    const ledger = oneAccount([fund, loan], flow('contribution', 20, { holding: 'Fund' }));
    expect(returns(reportOf(ledger, { period: 'quarter', asOf: MAR }))).toEqual({
      total: '11.11%',
      Equity: '9.09%',
      Other: 'n/a',
    });
  });
});

describe('the benchmark', () => {
  function compared(closes: Dated, more: Partial<TestLedger> = {}, currency?: string) {
    const ledger = {
      ...oneAccount([held('Fund', 100, 105)]),
      benchmarks: { IDX: { closes, currency } },
      ...more,
    };
    return reportOf(ledger, { benchmark: 'IDX' });
  }

  it('uses the last close on or before each end', () => {
    const report = compared({ '2026-01-30': 200, '2026-02-02': 1, '2026-02-27': 206.2, '2026-03-02': 1 });
    expect(latest(report)).toMatchObject({ benchmarkReturn: '0.031000', excessReturn: '0.019000' });
  });

  it('covers the same window as a period that began late', () => {
    const late = oneAccount([{ name: 'Fund', values: { '2026-02-10': 100, [FEB]: 105 } }]);
    expect(latest(compared({ [JAN]: 50, '2026-02-09': 100, [FEB]: 110 }, late)).benchmarkReturn).toBe(
      '0.100000',
    );
  });

  it('converts both closes first, and is unavailable without a rate', () => {
    const closes = { [JAN]: 100, [FEB]: 110 };
    expect(
      latest(compared(closes, { rates: { EURUSD: { [JAN]: 1, [FEB]: 1.1 } } }, 'EUR')).benchmarkReturn,
    ).toBe('0.210000');
    expect(codes(compared(closes, {}, 'EUR'))).toEqual(['missing_fx', 'benchmark_unavailable']);
  });

  it.each<[string, Dated, string | null]>([
    ['no close inside the window', { [JAN]: 100, '2026-03-01': 110 }, null],
    ['no close before it', { '2026-02-01': 100, [FEB]: 110 }, null],
    ['a first close 36 days old', { '2025-12-26': 100, [FEB]: 110 }, null],
    ['a first close 35 days old', { '2025-12-27': 100, [FEB]: 110 }, '0.100000'],
  ])('with %s', (_, closes, expected) => {
    const report = compared(closes);
    expect(latest(report).benchmarkReturn).toBe(expected);
    expect(report.warnings.some(({ periods }) => periods.includes(11))).toBe(expected === null);
  });

  it('is unavailable with a last close over 35 days old, or with no such series', () => {
    const ledger = {
      ...oneAccount([{ name: 'Fund', values: { '2025-12-31': 100 } }]),
      benchmarks: { IDX: { closes: { '2025-12-31': 100, '2026-01-23': 101 } } },
    };
    const upTo = (asOf: string) =>
      latest(reportOf(ledger, { benchmark: 'IDX', period: 'year', asOf })).benchmarkReturn;
    expect([upTo('2026-02-27'), upTo(FEB)]).toEqual(['0.010000', null]);
    expect(reportOf(ledger, { benchmark: 'GONE' }).warnings[0]!.message).toMatch(/^Benchmark unavailable/);
  });
});

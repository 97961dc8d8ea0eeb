import { describe, expect, it } from 'vitest';
import { FEB, JAN, MAR, type TestLedger, reportOf } from './testing/ledger';
import { cash, codes, flow, held, latest, oneAccount, returns, values } from './testing/readings';

const netWorth = (ledger: TestLedger, currency = 'USD') =>
  reportOf(ledger, { widgetType: 'net_worth', currency });
const flat = (name: string, value: number, currency = 'USD') => held(name, value, value, { currency });

describe('the worked cases', () => {
  it('1: converts at a direct rate', () => {
    const ledger = oneAccount([flat('Dollars', 100_000), flat('Euros', 50_000, 'EUR')]);
    const report = netWorth({ ...ledger, rates: { EURUSD: { [JAN]: 1.1 } } });
    expect(values(report).total).toBe('155000.00');
    expect(codes(report)).toEqual([]);
  });

  it('2: converts at an inverse rate', () => {
    const ledger = { ...oneAccount([flat('Dollars', 110)]), rates: { EURUSD: { [JAN]: 1.1 } } };
    expect(values(netWorth(ledger, 'EUR')).total).toBe('100.00');
  });

  it('3: converts at a cross rate', () => {
    const rates = { EURUSD: { [JAN]: 1.0389 }, EURGBP: { [JAN]: 0.82918 } };
    expect(values(netWorth({ ...oneAccount([flat('Pounds', 100_000, 'GBP')]), rates })).total).toBe(
      '125292.46',
    );
  });

  it('4: leaves out and names what has no rate', () => {
    const report = netWorth(oneAccount([flat('Dollars', 100), flat('Yen fund', 1_000_000, 'JPY')]));
    expect(values(report).total).toBe('100.00');
    expect(report.warnings).toEqual([
      {
        code: 'missing_fx',
        message: 'No JPY to USD rate on or before 31 Jan 2026. Left out: Yen fund.',
        base: 'JPY',
        quote: 'USD',
        date: JAN,
        periods: [10, 11],
        count: 1,
        items: [{ kind: 'holding', id: 'Yen fund', name: 'Yen fund' }],
      },
    ]);
  });

  it('5: takes a card off net worth, but not off cash', () => {
    const ledger = oneAccount([cash(2000, 2000), held('Card', -1800, -1800, { assetClass: 'other' })]);
    expect(latest(netWorth(ledger)).total).toMatchObject({
      value: '200.00',
      assets: '2000.00',
      liabilities: '-1800.00',
    });
    expect(values(reportOf(ledger, { widgetType: 'cash' })).total).toBe('2000.00');
  });

  it('6: spreads a contribution in an account without cash', () => {
    const report = reportOf(oneAccount([held('Fund', 100_000, 110_000)], flow('contribution', 5000)));
    expect(returns(report)).toEqual({ total: '4.88%', Equity: '4.88%' });
    expect(latest(report).total).toMatchObject({
      startValue: '100000.00',
      netFlows: '5000.00',
      gain: '5000.00',
      return: '0.048780',
    });
  });

  it('7: measures from a first valuation within the period', () => {
    const fund = { name: 'Fund', values: { '2026-02-01': 100_000, [FEB]: 110_000 } };
    const report = reportOf(oneAccount([fund], flow('contribution', 5000)));
    expect(returns(report).total).toBe('4.88%');
    expect(latest(report)).toMatchObject({ since: '2026-02-01', total: { startValue: '100000.00' } });
  });

  it('8: sees no return in a buy', () => {
    const holdings = [held('Fund', 100_000, 150_000), cash(100_000, 50_000)];
    const report = reportOf(oneAccount(holdings, flow('buy', 50_000, { holding: 'Fund' })));
    expect(returns(report)).toEqual({ total: '0.00%', Equity: '0.00%', Cash: '0.00%' });
  });

  it('9: sees no gain in an opening balance', () => {
    const house = { name: 'House', assetClass: 'real_estate', values: { '2026-02-20': 500_000 } } as const;
    const report = reportOf(oneAccount([flat('Fund', 100_000), house]));
    expect(returns(report)).toEqual({ total: '0.00%', Equity: '0.00%', 'Real estate': '0.00%' });
    expect(latest(report).total).toMatchObject({
      netFlows: '500000.00',
      openingBalances: '500000.00',
      since: null,
    });
  });

  it.each([null, 'Fund'])('10: holds a contribution to %s until the next valuation', (holding) => {
    const fund = { name: 'Fund', values: { [JAN]: 100_000, [MAR]: 133_000 } };
    const ledger = oneAccount([fund], flow('contribution', 30_000, { holding }));
    expect(latest(reportOf(ledger)).total).toMatchObject({ return: '0.000000', waiting: '30000.00' });
    expect(codes(reportOf(ledger))).toEqual(['awaiting_valuation']);
    expect(latest(netWorth(ledger)).total).toMatchObject({ value: '100000.00', waiting: '30000.00' });
    expect(codes(netWorth(ledger))).toEqual(['awaiting_valuation']);

    const later = reportOf(ledger, { asOf: MAR });
    expect(returns(later).total).toBe('2.61%');
    expect(later.periods.slice(-2).map(({ total }) => total.waiting)).toEqual(['30000.00', '0.00']);
  });

  it('11: credits a dividend to the holding that paid it', () => {
    const holdings = [flat('Fund', 100_000), cash(100_000, 102_000)];
    const report = reportOf(oneAccount(holdings, flow('income', 2000, { holding: 'Fund' })));
    expect(returns(report)).toEqual({ total: '1.00%', Equity: '2.02%', Cash: '0.00%' });
  });

  it('12: sees no return in a salary', () => {
    const ledger = oneAccount([cash(100_000, 110_000)], flow('income', 10_000, { household: true }));
    expect(returns(reportOf(ledger)).total).toBe('0.00%');
    expect(values(reportOf(ledger, { widgetType: 'income' })).total).toBe('10000.00');
  });

  it('13: sees no loss in a full withdrawal, and no return afterwards', () => {
    const ledger = oneAccount([held('Fund', 100_000, 0)], flow('withdrawal', 100_000));
    expect(returns(reportOf(ledger)).total).toBe('0.00%');
    expect(latest(reportOf(ledger, { asOf: MAR })).total).toMatchObject({ value: '0.00', return: null });
  });

  it('14: leaves a holding out of a period in which its first rate arrives', () => {
    const ledger = oneAccount([held('Dollars', 100_000, 101_000), flat('Euros', 50_000, 'EUR')]);
    const report = reportOf({ ...ledger, rates: { EURUSD: { '2026-02-15': 1.1 } } });
    expect(returns(report).total).toBe('1.00%');
    expect(codes(report)).toEqual(['missing_fx']);
  });

  it('15: sees no gain in a call paid into a fund that was already owned', () => {
    const fund = { name: 'Fund', alreadyOwned: true, values: { '2026-02-20': 2_000_000 } };
    const report = reportOf(
      oneAccount([cash(100_000, 50_000), fund], flow('buy', 50_000, { holding: 'Fund' })),
    );
    expect(returns(report)).toEqual({ total: '0.00%', Equity: '0.00%', Cash: '0.00%' });
  });
});

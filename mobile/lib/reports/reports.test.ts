import { formatAmount } from '@family-office/core/format/amounts';
import type { Figures, Report, ReportPeriod } from '@family-office/core/schemas/reports';
import type { Warning } from '@family-office/core/schemas/warnings';
import fc from 'fast-check';
import { barsOf, outlineOf } from '@/components/Charts/bars';
import { stacked, valueAxisOf, type Plot } from '@/components/Charts/plot';
import { fileNameOf } from './fileName';
import { noteOnTotal, sharesOf } from './groups';
import { badgesOf, dataRemedyOf, warningsAt } from './warnings';
import { sumsOf } from './workings';

const SEEDED = { seed: 1, numRuns: 500 };
const SUFFIX_SIZES: Record<string, number> = { K: 1e3, M: 1e6, B: 1e9, T: 1e12 };

const linesOf = (...row: Parameters<typeof sumsOf>) =>
  sumsOf(...row).map(({ terms, result }) =>
    [...terms, result].map(({ label, value }) => `${label} ${value}`),
  );

describe('workings', () => {
  const measured: Figures = {
    value: '610.00',
    count: 2,
    share: null,
    startValue: '100.00',
    netFlows: '505.00',
    openingBalances: '500.00',
    gain: '5.00',
    since: null,
  };

  test('tell flows from opening balances', () => {
    expect(linesOf('performance', measured)).toEqual([
      ['Start value 100.00', 'Flows 5.00', 'Opening balances 500.00', 'Gain 5.00', 'End value 610.00'],
    ]);
  });

  test('count the opening balances once in the period where measuring began', () => {
    const first = {
      ...measured,
      startValue: '600.00',
      netFlows: '5.00',
      openingBalances: '600.00',
      since: '2026-01-01',
    };
    expect(linesOf('performance', first)).toEqual([
      ['Start value 600.00', 'Flows 5.00', 'Gain 5.00', 'End value 610.00'],
    ]);
  });

  test('show a cent that rounding leaves over', () => {
    expect(linesOf('performance', { ...measured, gain: '5.01' })[0]).toContain('Rounding -0.01');
  });

  test('do not explain a value by a return that left a holding out', () => {
    const worth = {
      value: '700.00',
      count: 3,
      share: null,
      change: '600.00',
      assets: '700.00',
      liabilities: '0.00',
    };
    expect(linesOf('net_worth', worth, measured)).toEqual([
      ['Start value 100.00', 'Change 600.00', 'End value 700.00'],
    ]);
  });
});

describe('warnings', () => {
  const warning = (code: Warning['code'], periods: number[]): Warning => ({
    code,
    periods,
    message: '',
    count: 1,
    items: [],
  });
  const warnings = [
    warning('missing_fx', [2]),
    warning('missing_fx', [11]),
    warning('stale_link', [11]),
    warning('awaiting_valuation', [9]),
  ];
  const badgesAt = (index: number) =>
    badgesOf(warningsAt({ warnings } as Report, index)).map(({ label }) => label);

  test('follow the selected period, but a missing rate shows in all', () => {
    expect(badgesAt(11)).toEqual(['2 rates missing', 'Link out of date']);
    expect(badgesAt(9)).toEqual(['2 rates missing', 'Awaiting valuation']);
  });

  test('lead to where they are put right', () => {
    const waiting = {
      ...warning('awaiting_valuation', [9]),
      items: [{ kind: 'holding' as const, id: 'fund', name: 'Fund' }],
    };
    expect(dataRemedyOf(waiting)?.href).toEqual({
      pathname: '/data/valuation',
      params: { holdingId: 'fund' },
    });
    expect(dataRemedyOf(warning('benchmark_unavailable', []), 'SPX')?.href).toMatchObject({
      params: { symbol: 'SPX' },
    });
    expect(dataRemedyOf(warning('stale_link', [11]))?.href).toBe('/data/accounts');
  });
});

test.each([
  ['account', '3.00', undefined],
  ['account', '3.01', 'Each row is rounded to the cent after conversion.'],
  ['custom', '2.00', 'Groupings may overlap. The total counts each holding once.'],
])('groups by %s of 1.00 and 2.00 with a total of %s are noted as: %s', (groupBy, value, note) => {
  const report = { widgetType: 'net_worth', groupBy, coverage: { unit: 'holding' } } as Report;
  const period = { total: { value }, groups: [{ value: '1.00' }, { value: '2.00' }] } as ReportPeriod;
  expect(noteOnTotal(report, period)).toBe(note);
});

describe('charts', () => {
  test('an axis spans every value, and its compact labels are exact', () => {
    const values = fc
      .tuple(
        fc.integer({ min: -2e9, max: 2e9 }),
        fc.integer({ min: -3, max: 3 }),
        fc.array(fc.option(fc.nat())),
      )
      .map(([level, power, steps]) => steps.map((step) => step && (level + step / 1000) * 10 ** power));
    const read = (label: string) =>
      parseFloat(label.replace('−', '-').replace('$', '')) * (SUFFIX_SIZES[label.slice(-1)] ?? 1);

    fc.assert(
      fc.property(values, fc.boolean(), (plotted, fromZero) => {
        const { low, high, ticks } = valueAxisOf([{ color: '', values: plotted }], fromZero, 1);
        const slack = (high - low) / 1e6;
        expect(
          plotted.every((value) => value === null || (value >= low - slack && value <= high + slack)),
        ).toBe(true);
        expect(ticks.length).toBeGreaterThan(0);
        for (const tick of ticks) {
          expect(read(formatAmount(tick.toFixed(2), 'USD', { form: 'compact' }))).toBeCloseTo(tick, 2);
        }
      }),
      SEEDED,
    );
  });

  test('a bar runs from zero to its value, a zero is a sliver, and a blank has none', () => {
    const plot: Plot = {
      columnWidth: 20,
      height: 200,
      x: (index) => 10 + 20 * index,
      y: (value) => 100 - value,
    };
    const [bars] = barsOf(plot, [{ color: '', values: [40, -25, 0, null] }]);
    expect(bars).toMatchObject([
      { left: 4, width: 12, top: 60, height: 40 },
      { left: 24, width: 12, top: 100, height: 25 },
      { left: 44, width: 12, top: 98.5, height: 1.5 },
      null,
    ]);
    expect(outlineOf(bars![0]!)).toBe(
      'M7 60h6a3 3 0 0 1 3 3v34a3 3 0 0 1 -3 3h-6a3 3 0 0 1 -3 -3v-34a3 3 0 0 1 3 -3z',
    );

    const pile = barsOf(plot, stacked([30, -10, 20].map((value) => ({ color: '', values: [value] }))));
    expect(pile).toMatchObject([
      [{ left: 4, top: 71.5, height: 28.5 }],
      [{ left: 4, top: 100, height: 8.5 }],
      [{ left: 4, top: 51.5, height: 18.5 }],
    ]);
  });

  test('a share bar gives the groups past the tenth one part, and debts none', () => {
    const shares = [...Array<string>(16).fill('0.0625'), '-0.25', null];
    const period = { groups: shares.map((share) => ({ share, colour: 0 })) } as ReportPeriod;
    const parts = sharesOf({ widgetType: 'net_worth', groupBy: 'account' } as Report, period);
    expect(parts.map(({ share }) => share)).toEqual([...Array<number>(10).fill(0.0625), 0.375]);
  });

  test('a stack piles debts below zero, and leaves blanks blank', () => {
    const series = [
      [5, null],
      [-2, null],
      [3, 4],
    ].map((values) => ({ color: '', values }));
    expect(stacked(series)).toMatchObject([
      { bases: [0, 0], values: [5, null] },
      { bases: [0, 0], values: [-2, null] },
      { bases: [5, 0], values: [8, 4] },
    ]);
  });
});

test.each([
  ['../Zürich: cash/50%', 'Zürich cash 50 2026-12-31.csv'],
  ['💰', 'View 2026-12-31.csv'],
])('the view %s is saved as %s', (name, fileName) => {
  expect(fileNameOf(name, '2026-12-31', 'csv')).toBe(fileName);
});

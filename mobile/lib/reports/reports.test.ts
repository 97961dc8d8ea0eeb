import { formatAmount } from '@family-office/core/format/amounts';
import type { Figures } from '@family-office/core/schemas/reports';
import fc from 'fast-check';
import { stacked, valueAxisOf } from '@/components/Charts/plot';
import { fileNameOf } from './fileName';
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

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatAmount, formatCount, formatQuantity, STEALTH_MASK } from './amounts';
import { formatDay, formatInstant, formatPeriod, formatPeriodBriefly, formatPeriodTick } from './dates';
import { directionOf, formatPercent, formatPoints } from './percentages';

const SEEDED = { seed: 1, numRuns: 300 };
const amounts = fc.bigInt(-(10n ** 20n), 10n ** 20n).map((cents) => {
  const digits = (cents < 0n ? -cents : cents).toString().padStart(3, '0');
  return `${cents < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
});

describe('amounts', () => {
  it.each([
    ['155000.00', '$155,000.00', '$155,000', '$155K'],
    ['1234.5', '$1,234.50', '$1,235', '$1.23K'],
    ['-1234.50', '−$1,234.50', '−$1,235', '−$1.23K'],
    ['999.50', '$999.50', '$1,000', '$1K'],
    ['999950', '$999,950.00', '$999,950', '$1M'],
    ['48216940.49', '$48,216,940.49', '$48,216,940', '$48.2M'],
    ['-0.40', '−$0.40', '−$0.40', '−$0.40'],
    ['-0.004', '$0.00', '$0', '$0'],
    ['9007199254740993.01', '$9,007,199,254,740,993.01', '$9,007,199,254,740,993', '$9,010T'],
  ])('writes %s exactly, whole and compact', (value, exact, whole, compact) => {
    expect(formatAmount(value, 'USD')).toBe(exact);
    expect(formatAmount(value, 'USD', { form: 'whole' })).toBe(whole);
    expect(formatAmount(value, 'USD', { form: 'compact' })).toBe(compact);
  });

  it('signs a change, but never a zero', () => {
    const signed = ['5.00', '-5.00', '0.00', '-0.00'].map((v) => formatAmount(v, 'EUR', { signed: true }));
    expect(signed).toEqual(['+€5.00', '−€5.00', '€0.00', '€0.00']);
  });

  it('tells currencies apart', () => {
    const written = ['CAD', 'JPY', 'CNY', 'CHF'].map((code) => formatAmount('1', code, { form: 'whole' }));
    expect(written).toEqual(['CA$1', 'JP¥1', 'CN¥1', 'CHF\u00a01']);
  });

  it('keeps every digit of an exact amount', () => {
    const read = (text: string) => text.replace('−', '-').replace(/[$,]/g, '');
    fc.assert(
      fc.property(amounts, (value) => read(formatAmount(value, 'USD')) === value),
      SEEDED,
    );
  });

  it('masks every amount and quantity alike', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom('USD', 'CHF'), (value, currency) => {
        expect(formatAmount(value, currency, { masked: true, signed: true })).toBe(STEALTH_MASK);
        expect(formatQuantity(value, { masked: true })).toBe(STEALTH_MASK);
      }),
      SEEDED,
    );
  });

  it('shows a blank as a dash', () => {
    expect(formatAmount(null, 'USD')).toBe('–');
  });

  it('writes quantities and counts', () => {
    const quantities = ['1250.50000000', '1000', '0', '-0.00000001'].map((value) => formatQuantity(value));
    expect(quantities).toEqual(['1,250.5', '1,000', '0', '−0.00000001']);
    expect([formatCount(1, 'rate'), formatCount(2000, 'holding')]).toEqual(['1 rate', '2,000 holdings']);
  });
});

describe('percentages', () => {
  it.each([
    ['0.048780', '+4.88%', 'up'],
    ['-0.000050', '−0.01%', 'down'],
    ['-0.000049', '0.00%', 'flat'],
    ['12.5', '+1,250.00%', 'up'],
    [null, 'n/a', 'flat'],
  ])('writes %s as %s', (ratio, text, direction) => {
    expect(formatPercent(ratio, { signed: true })).toBe(text);
    expect(directionOf(text)).toBe(direction);
  });

  it('writes shares and points', () => {
    expect(formatPercent('0.38', { decimals: 1 })).toBe('38.0%');
    expect(formatPercent('0.02', { decimals: 0 })).toBe('2%');
    expect(formatPoints('-0.0063')).toBe('0.63 points');
  });
});

describe('dates', () => {
  it('writes days and instants', () => {
    expect(formatDay('2026-12-01')).toBe('1 Dec 2026');
    expect(formatDay('2026-12-28', 'withoutYear')).toBe('28 December');
    const morning = new Date(2026, 11, 28, 8, 2).getTime();
    expect(formatInstant(morning, morning + 60_000)).toBe('08:02');
    expect(formatInstant(morning, morning + 86_400_000)).toBe('28 Dec 2026, 08:02');
  });

  it.each([
    ['month', 'October 2026', 'October', 'Oct'],
    ['quarter', 'Q4 2026', 'Q4', 'Q4 ’26'],
    ['year', '2026', '2026', '2026'],
  ] as const)('names a %s', (kind, ...names) => {
    const written = [formatPeriod, formatPeriodBriefly, formatPeriodTick].map((f) => f('2026-10-01', kind));
    expect(written).toEqual(names);
  });
});

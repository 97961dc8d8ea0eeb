import { expect, it } from 'vitest';
import { monthsBefore, periodOf, periodsUpTo, weekBefore } from './periods';

it('finds calendar periods across years and leap days', () => {
  expect(periodOf('2024-03-31', 'month', -1)).toEqual({ start: '2024-02-01', end: '2024-02-29' });
  expect(periodOf('2026-02-10', 'quarter', -1)).toEqual({ start: '2025-10-01', end: '2025-12-31' });
  expect(periodsUpTo('2026-01-01', 'year', 2)).toEqual([
    { start: '2025-01-01', end: '2025-12-31' },
    { start: '2026-01-01', end: '2026-01-01' },
  ]);
});

it('finds the last whole week, which on a Sunday is not the one ending', () => {
  expect(weekBefore('2027-01-03')).toEqual({ start: '2026-12-21', end: '2026-12-27' });
  expect(weekBefore('2027-01-04')).toEqual({ start: '2026-12-28', end: '2027-01-03' });
});

it('goes back to the end of a shorter month', () => {
  expect([monthsBefore('2026-03-31', 1), monthsBefore('2024-02-29', 12)]).toEqual([
    '2026-02-28',
    '2023-02-28',
  ]);
});

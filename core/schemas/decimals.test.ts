import { expect, test } from 'vitest';
import { divideRounded, formatCents, parseCents } from '../money/decimal';
import { amountSchema, quantitySchema, rateSchema } from './decimals';

const problem = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test('halves round away from zero, and nothing is minus zero', () => {
  expect([divideRounded(5n, 2n), divideRounded(-5n, 2n), divideRounded(5n, -2n)]).toEqual([3n, -3n, -3n]);
  expect(formatCents(parseCents('-0.004'))).toBe('0.00');
  expect(formatCents(parseCents('-0.005'))).toBe('-0.01');
});

test('decimals come in as strings or numbers, and stay exact', () => {
  expect(amountSchema.parse(12.5)).toBe('12.50');
  expect(amountSchema.parse(0)).toBe('0.00');
  expect(amountSchema.parse('9999999999999999.99')).toBe('9999999999999999.99');
  expect(quantitySchema.parse(1e-8)).toBe('0.00000001');
  expect(quantitySchema.parse('100')).toBe('100');
  expect(rateSchema.parse('1.1234567890125')).toBe('1.123456789013');
});

test('what cannot be kept exactly is refused, with its cause', () => {
  expect(problem(amountSchema, '1.005')).toBe('Use at most 2 decimals');
  expect(problem(amountSchema, 1e-30)).toBe('Use at most 2 decimals');
  expect(problem(quantitySchema, '0.000000001')).toBe('Use at most 8 decimals');
  expect(problem(amountSchema, 2 ** 53)).toMatch(/send it as a string/);
  expect(problem(rateSchema, '0.0000000000001')).toBe('Must be more than zero');
  for (const input of ['NaN', 'Infinity', '1e3', '', 1e21, null])
    expect(problem(amountSchema, input)).toMatch(/number/);
});

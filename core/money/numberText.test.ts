import { expect, test } from 'vitest';
import { numberReadings, readTypedNumber } from './numberText';

test.each([
  ['1,234.50', '1234.5'],
  ['1 234,50', '1234.5'],
  ['1\u202f234,50\u00a0€', '1234.5'],
  ['1.234,50', '1234.5'],
  ["CHF 1'234.50", '1234.5'],
  ['12,34,567.89', '1234567.89'],
  ['100,000', '100000'],
  ['1.000.000', '1000000'],
  ['(1,200.00)', '-1200'],
  ['$ (1,200.00)', '-1200'],
  ['($1,200.00)', '-1200'],
  ['-$5', '-5'],
  ['$-5', '-5'],
  ['−5,5', '-5.5'],
  ['12.50-', '-12.5'],
  ['.5', '0.5'],
  ['007', '7'],
  ['1.042505E+05', '104250.5'],
  ['-0.00', '0'],
])('the typed amount %s is %s', (text, value) => {
  expect(readTypedNumber(text, 2)).toEqual({ value });
});

test.each(['', 'abc', '1,2,3', '12 34', '1.2.3', '--5', '(5', '5k', '5 mio', '100 CR', '1.2E+11', '5%', '.'])(
  '"%s" is not a number',
  (text) => {
    expect(numberReadings(text)).toBeNull();
  },
);

test('a third decimal is an error, never a thousands separator', () => {
  expect(readTypedNumber('10.123', 2)).toEqual({ problem: 'Use at most 2 decimals' });
  expect(readTypedNumber('10,123', 2, 'comma')).toEqual({ problem: 'Use at most 2 decimals' });
  expect(readTypedNumber('10.123', 2, 'comma')).toEqual({ value: '10123' });
});

test('a rate that reads two ways is not guessed', () => {
  expect(readTypedNumber('1.085', 12)).toEqual({ value: '1.085' });
  expect(readTypedNumber('1,085', 12)).toEqual({ problem: expect.stringContaining('thousands or decimals') });
  expect(readTypedNumber('0,085', 12)).toEqual({ value: '0.085' });
  expect(readTypedNumber('6.25E-05', 12)).toEqual({ value: '0.0000625' });
});

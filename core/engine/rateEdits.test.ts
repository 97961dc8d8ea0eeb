import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayNumber } from '../calendar/days';
import { editedRates } from './rateEdits';
import { buildReport } from './report';
import { bookOf, requestOf } from './testing/ledger';

const dayAt = (offset) => addDays('2025-06-01', offset);
const valuedEvery = (step) =>
  Object.fromEntries(Array.from({ length: 260 / step }, (_, n) => [dayAt(n * step), 1000 + n]));
const accounts = [
  { name: 'Often', holdings: [{ name: 'Fund', currency: 'EUR', values: valuedEvery(10) }] },
  { name: 'Once', holdings: [{ name: 'House', currency: 'GBP', values: { [dayAt(20)]: 500 } }] },
  {
    name: 'Bank',
    holdings: [{ name: 'Cash', assetClass: 'cash', values: valuedEvery(26) }],
    transactions: [35, 100, 101, 240].map((offset) => {
      return { date: dayAt(offset), kind: 'income', amount: 70, currency: 'GBP', household: true };
    }),
  },
];
const reportsOf = (book) =>
  ['performance', 'net_worth', 'income'].map((widgetType) => buildReport(book, requestOf({ widgetType })));

const edit = fc.record({
  pair: fc.constantFrom('EURUSD', 'EURGBP', 'USDGBP'),
  offset: fc.nat(26).map((tens) => tens * 10),
  rate: fc.option(fc.integer({ min: 1, max: 99 }), { freq: 3 }),
  isRead: fc.boolean(),
});

test('after any run of rates added, changed and removed, kept figures equal fresh ones', () => {
  const property = fc.property(fc.array(edit, { minLength: 20, maxLength: 50 }), (edits) => {
    const rates = { EURUSD: {}, EURGBP: {}, USDGBP: {} };
    let kept = bookOf({ accounts, rates });
    for (const { pair, offset, rate, isRead } of edits) {
      if (rate) rates[pair][dayAt(offset)] = rate;
      else delete rates[pair][dayAt(offset)];
      const fresh = bookOf({ accounts, rates });
      const day = dayNumber(dayAt(offset));
      kept = { ...kept, rates: editedRates(kept.rates, fresh.rates.pairs, { from: day, to: day }) };
      if (isRead) expect(reportsOf(kept)).toEqual(reportsOf(fresh));
    }
  });
  fc.assert(property, { seed: 7, numRuns: 12 });
});

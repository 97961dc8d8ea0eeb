import { readFile } from 'node:fs/promises';
import { afterAll, expect, test, vi } from 'vitest';
import { startApi } from '@/testing/api';

vi.setSystemTime('2026-06-01T12:00:00Z');
afterAll(() => vi.useRealTimers());
const api = await startApi();

async function office() {
  const { owner, portfolioId } = await api.family();
  const load = (kind, csv, query = {}) =>
    owner.create(`/imports/${kind}`, csv, { query: { portfolioId, ...query } });
  const loadFile = async (kind, name, query = {}) =>
    load(kind, await readFile(new URL(`../../../../shared/data/${name}`, import.meta.url)), query);
  const latest = async (widgetType, query) =>
    (await owner.read(`/reports/${widgetType}`, { portfolioId, ...query })).periods[11];
  return { owner, portfolioId, load, loadFile, latest };
}

test("the ECB's history and FRED's S&P 500 give the known answers", async () => {
  const { load, loadFile, latest } = await office();
  await loadFile('fx-rates', 'eurofxref-hist.csv');
  await loadFile('benchmarks', 'fred_sp500.csv', { symbol: 'SP500', currency: 'USD' });
  await load(
    'valuations',
    [
      'account,holding,date,value,currency',
      'Dollars,Cash,2020-01-31,1,USD',
      'Pounds,Cash,2024-12-31,100000,GBP',
      'Yen,Cash,2024-12-31,100000000,JPY',
    ].join('\n'),
  );

  const { groups } = await latest('net_worth', { groupBy: 'account', asOf: '2024-12-31' });
  expect(Object.fromEntries(groups.map(({ label, value }) => [label, value]))).toEqual({
    Dollars: '1.00',
    Pounds: '125292.46',
    Yen: '637127.44',
  });

  const percent = async (query) =>
    ((await latest('performance', { benchmark: 'SP500', ...query })).benchmarkReturn * 100).toFixed(2);
  expect(await percent({ period: 'year', asOf: '2025-12-31' })).toBe('16.39');
  expect(await percent({ period: 'year', asOf: '2025-12-31', currency: 'EUR' })).toBe('2.91');
  expect(await percent({ period: 'month', asOf: '2024-03-31' })).toBe('3.10');
});

test("the ECB's one-day file gives its rate", async () => {
  const { owner, portfolioId, loadFile } = await office();
  await loadFile('fx-rates', 'eurofxref.csv');
  expect((await owner.read('/fx-rates', { portfolioId, quote: 'USD' })).items).toMatchObject([
    { date: '2026-04-13', base: 'EUR', rate: '1.1684' },
  ]);
});

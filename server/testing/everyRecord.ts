import { createLinkRecords } from '@/lib/links/testing/linkRecords';
import type { Family } from './api';

/** An id for each kind of record that a route can name, under the name that a request gives it. */
export type RecordIds = Record<string, string>;

/** Fills a portfolio with one record of every kind. Each holds `telltale` as its name, or `amount` as its figure. */
export async function createEveryRecord(
  { owner, portfolioId }: Family,
  telltale: string,
  amount: string,
): Promise<RecordIds> {
  const idOf = async (path: string, body: object): Promise<string> => (await owner.create(path, body)).id;
  const firstIdAt = async (path: string): Promise<string> =>
    (await owner.read(path, { portfolioId })).items[0].id;
  const named = { portfolioId, name: telltale, currency: 'USD' };
  const date = '2024-01-15';

  const accountId = await idOf('/accounts', { ...named, advisor: telltale });
  const holdingId = await idOf('/holdings', { ...named, accountId, assetClass: 'equity' });
  await owner.create('/benchmarks', { portfolioId, symbol: telltale, date, close: amount });
  const benchmarkId = await firstIdAt('/benchmarks');
  const deletedViewId = await idOf('/views', { ...named, widgetType: 'cash' });
  await owner.delete(`/views/${deletedViewId}`);

  return {
    portfolioId,
    accountId,
    holdingId,
    benchmarkId,
    deletedViewId,
    closeId: await firstIdAt(`/benchmarks/${benchmarkId}/closes`),
    valuationId: await idOf('/valuations', { holdingId, asOf: date, marketValue: amount }),
    transactionId: await idOf('/transactions', {
      accountId,
      date,
      kind: 'income',
      amount,
      category: telltale,
    }),
    groupingId: await idOf('/groupings', { ...named, holdingIds: [holdingId] }),
    rateId: await idOf('/fx-rates', { portfolioId, date, base: 'EUR', quote: 'USD', rate: amount }),
    viewId: await idOf('/views', { ...named, widgetType: 'net_worth', bookmarked: true }),
    memberId: await idOf('/members', { portfolioId, email: `${telltale}@example.com`, role: 'viewer' }),
    ...(await createLinkRecords(owner, portfolioId, telltale, amount)),
  };
}

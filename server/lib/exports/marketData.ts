import { eq } from 'drizzle-orm';
import { benchmarkCloses, benchmarks, fxRates } from '@/db/schema/marketData';
import type { Cell } from '@/lib/csv/write';
import { allPages } from '@/lib/http/paging';
import type { Scope } from '@/lib/ledger/scope';

export async function* ratePages({ db, portfolioId }: Scope): AsyncGenerator<Cell[][]> {
  yield [['date', 'base', 'quote', 'rate']];
  for await (const page of allPages(db, fxRates, eq(fxRates.portfolioId, portfolioId), [
    fxRates.date,
    fxRates.base,
    fxRates.quote,
  ])) {
    yield page.map(({ date, base, quote, rate }) => [date, base, quote, { number: rate }]);
  }
}

export async function* benchmarkPages({ db, portfolioId }: Scope): AsyncGenerator<Cell[][]> {
  yield [['symbol', 'date', 'close', 'currency']];
  const series = await db
    .select()
    .from(benchmarks)
    .where(eq(benchmarks.portfolioId, portfolioId))
    .orderBy(benchmarks.symbol);
  for (const { id, symbol, currency } of series) {
    for await (const page of allPages(db, benchmarkCloses, eq(benchmarkCloses.benchmarkId, id), [
      benchmarkCloses.date,
    ])) {
      yield page.map(({ date, close }) => [symbol, date, { number: close }, currency]);
    }
  }
}

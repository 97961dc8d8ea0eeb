import { eq } from 'drizzle-orm';
import { allPages } from '@/db/allPages';
import { benchmarkCloses, benchmarks, fxRates } from '@/db/schema/marketData';
import type { Cell } from '@/lib/csv/write';
import type { Scope } from '@/lib/ledger/scope';

export async function* ratePages({ db, portfolioId }: Scope): AsyncGenerator<Cell[][]> {
  yield [['date', 'base', 'quote', 'rate']];
  const { date, base, quote, rate } = fxRates;
  const chosen = eq(fxRates.portfolioId, portfolioId);
  for await (const page of allPages(db, { date, base, quote, rate }, chosen, ['date', 'base', 'quote'])) {
    yield page.map((row) => [row.date, row.base, row.quote, { number: row.rate }]);
  }
}

export async function* benchmarkPages({ db, portfolioId }: Scope): AsyncGenerator<Cell[][]> {
  yield [['symbol', 'date', 'close', 'currency']];
  const series = await db
    .select()
    .from(benchmarks)
    .where(eq(benchmarks.portfolioId, portfolioId))
    .orderBy(benchmarks.symbol);
  const { date, close, benchmarkId } = benchmarkCloses;
  for (const { id, symbol, currency } of series) {
    for await (const page of allPages(db, { date, close }, eq(benchmarkId, id), ['date'])) {
      yield page.map((row) => [symbol, row.date, { number: row.close }, currency]);
    }
  }
}

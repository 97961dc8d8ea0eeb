import type { FileKind } from '@family-office/core/schemas/imports';
import type { Cell } from '@/lib/csv/write';
import type { Scope } from '@/lib/ledger/scope';
import { runtime } from '@/lib/runtime';
import { transactionPages, valuationPages } from './ledger';
import { benchmarkPages, ratePages } from './marketData';

const EXPORTERS: Record<FileKind, (scope: Scope) => AsyncGenerator<Cell[][]>> = {
  valuations: valuationPages,
  transactions: transactionPages,
  'fx-rates': ratePages,
  benchmarks: benchmarkPages,
};

/** The pages are read long after the request was let in, so each waits for any import that has begun since. */
export async function* exportPages(scope: Scope, kind: FileKind): AsyncGenerator<Cell[][]> {
  const pages = EXPORTERS[kind](scope);
  for (;;) {
    const { done, value } = await runtime().gates.pass(scope.portfolioId, () => pages.next());
    if (done) return;
    yield value;
  }
}

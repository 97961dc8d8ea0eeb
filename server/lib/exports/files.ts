import type { FileKind } from '@family-office/core/schemas/imports';
import type { Cell } from '@/lib/csv/write';
import type { Scope } from '@/lib/ledger/scope';
import { transactionPages, valuationPages } from './ledger';
import { benchmarkPages, ratePages } from './marketData';

const EXPORTERS: Record<FileKind, (scope: Scope) => AsyncGenerator<Cell[][]>> = {
  valuations: valuationPages,
  transactions: transactionPages,
  'fx-rates': ratePages,
  benchmarks: benchmarkPages,
};

export const exportPages = (scope: Scope, kind: FileKind): AsyncGenerator<Cell[][]> => EXPORTERS[kind](scope);

import type { ImportQuery, ImportResult } from '@family-office/core/schemas/imports';
import type { Column } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Scope } from '@/lib/ledger/scope';
import type { Layout, Sheet } from './sheet';

export interface ImportContext extends Scope {
  query: ImportQuery;
  baseCurrency: string;
}

export type RecordTable = PgTable & { id: Column };
export type Fields = Record<string, unknown>;
export type Identified = Fields & { id: string };

/** One kind of change to one table. A row added to a table with ids gets one if it has none. */
export type Change =
  { table: PgTable; add: object[] } | { table: RecordTable; update: { from: Identified; to: Identified }[] };

export type Counts = Pick<ImportResult, 'created' | 'updated' | 'skipped'>;

/** What a file would do. Parents come before the rows that refer to them. */
export interface Plan extends Counts, Partial<Pick<ImportResult, 'newAccounts' | 'newHoldings'>> {
  changes: Change[];
  questions?: Partial<ImportResult['questions']>;
}

export interface Importer {
  layout: Layout;
  /** The needed columns that a line lacks, to find the header by. */
  missingFrom(titles: string[]): string[];
  plan(sheet: Sheet, context: ImportContext): Promise<Plan>;
}

/** Small enough that the embedded database, which does one thing at a time, keeps nobody waiting long. */
export const BATCH_SIZE = 2000;

export function* batchesOf<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}

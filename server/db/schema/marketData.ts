import { sql } from 'drizzle-orm';
import { char, check, date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { recordColumns, trimmedNumeric } from './columns';
import { portfolioRecordColumns } from './owned';

const RATE = { precision: 24, scale: 12 };

export const fxRates = pgTable(
  'fx_rates',
  {
    ...portfolioRecordColumns,
    date: date('date').notNull(),
    base: char('base', { length: 3 }).notNull(),
    quote: char('quote', { length: 3 }).notNull(),
    rate: trimmedNumeric('rate', RATE).notNull(),
  },
  (table) => [
    unique('fx_rates_one_a_day').on(table.portfolioId, table.date, table.base, table.quote),
    check('fx_rates_valid', sql`${table.rate} > 0 and ${table.base} <> ${table.quote}`),
  ],
);

export const benchmarks = pgTable(
  'benchmarks',
  { ...portfolioRecordColumns, symbol: text('symbol').notNull(), currency: char('currency', { length: 3 }) },
  (table) => [unique('benchmarks_unique_symbol').on(table.portfolioId, table.symbol)],
);

export const benchmarkCloses = pgTable(
  'benchmark_closes',
  {
    ...recordColumns,
    benchmarkId: uuid('benchmark_id')
      .notNull()
      .references(() => benchmarks.id, { onDelete: 'cascade' }),
    date: date('date').notNull(),
    close: trimmedNumeric('close', RATE).notNull(),
  },
  (table) => [
    unique('benchmark_closes_one_a_day').on(table.benchmarkId, table.date),
    check('benchmark_closes_positive', sql`${table.close} > 0`),
  ],
);

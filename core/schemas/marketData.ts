import { z } from 'zod';
import {
  createFields,
  currencySchema,
  daySchema,
  idSchema,
  listQuerySchema,
  pagingFields,
  recordFields,
  searchField,
  textSchema,
  updateFields,
} from './common';
import { decimalTextSchema, rateSchema } from './decimals';

export const SAME_CURRENCY_MESSAGE = 'Must differ from the base currency';

/** One unit of `base` is worth `rate` of `quote`. */
const editableRate = z.object({
  date: daySchema,
  base: currencySchema,
  quote: currencySchema,
  rate: rateSchema,
});

/** A second rate for a pair on one day replaces the first, and keeps its id. */
export const createFxRateSchema = editableRate
  .extend({ ...createFields, portfolioId: idSchema })
  .refine(({ base, quote }) => base !== quote, { path: ['quote'], message: SAME_CURRENCY_MESSAGE });
export const updateFxRateSchema = editableRate.partial().extend(updateFields);

/** Newest first. `search` takes currency codes, such as "eur usd". */
export const fxRatesQuerySchema = listQuerySchema.extend({
  ...searchField,
  base: currencySchema.optional(),
  quote: currencySchema.optional(),
  date: daySchema.optional(),
});

export const fxRateSchema = z.object({
  ...recordFields,
  portfolioId: idSchema,
  date: daySchema,
  base: z.string(),
  quote: z.string(),
  rate: decimalTextSchema,
});

export const benchmarkSymbolSchema = textSchema(40).min(1, 'Enter a symbol');

/** Stores one close, replacing that day's. The first one creates the series. */
export const createBenchmarkCloseSchema = z.object({
  ...createFields,
  portfolioId: idSchema,
  symbol: benchmarkSymbolSchema,
  date: daySchema,
  close: rateSchema,
  currency: currencySchema.nullish(),
});

export const benchmarkCloseSchema = z.object({
  ...recordFields,
  portfolioId: idSchema,
  benchmarkId: idSchema,
  symbol: z.string(),
  currency: z.string().nullable(),
  date: daySchema,
  close: decimalTextSchema,
});

export const benchmarkClosesQuerySchema = z.object(pagingFields);

export const updateBenchmarkSchema = z.object({ ...updateFields, currency: currencySchema.nullish() });

/** A series of closes. */
export const benchmarkSchema = z.object({
  ...recordFields,
  portfolioId: idSchema,
  symbol: z.string(),
  currency: z.string().nullable(),
  firstDate: daySchema.nullable(),
  lastDate: daySchema.nullable(),
  closeCount: z.int(),
});

export type FxRate = z.infer<typeof fxRateSchema>;
export type CreateFxRate = z.infer<typeof createFxRateSchema>;
export type UpdateFxRate = z.infer<typeof updateFxRateSchema>;
export type FxRatesQuery = z.infer<typeof fxRatesQuerySchema>;
export type Benchmark = z.infer<typeof benchmarkSchema>;
export type UpdateBenchmark = z.infer<typeof updateBenchmarkSchema>;
export type BenchmarkClose = z.infer<typeof benchmarkCloseSchema>;
export type CreateBenchmarkClose = z.infer<typeof createBenchmarkCloseSchema>;

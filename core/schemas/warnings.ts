import { z } from 'zod';
import { daySchema } from './common';
import { filterDimensionSchema } from './filters';

export const WARNING_CODES = [
  'filter_target_missing',
  'missing_fx',
  'stale_link',
  'benchmark_unavailable',
  'awaiting_valuation',
  'stale_valuation',
  'stale_fx',
] as const;
export type WarningCode = (typeof WARNING_CODES)[number];

export const MAX_WARNING_ITEMS = 5;

/** A report lists its warnings in the order of `WARNING_CODES`, gravest first. */
export const warningSchema = z.object({
  code: z.enum(WARNING_CODES),
  /** Never contains an amount, so it can be shown under Stealth. */
  message: z.string(),
  /** The indexes of the periods that it concerns. */
  periods: z.array(z.int()),
  /** How many holdings, accounts or filter values it concerns. */
  count: z.int(),
  /** The first few of those. */
  items: z.array(z.object({ kind: z.enum(['holding', 'account']), id: z.string(), name: z.string() })),
  /** `missing_fx` and `stale_fx`, one warning a currency: the pair that needs a rate. */
  base: z.string().optional(),
  quote: z.string().optional(),
  /** With a pair, the earliest day that needs the rate. For `stale_link`, the oldest balance date. */
  date: daySchema.optional(),
  /** `filter_target_missing`, one warning a dimension. */
  dimension: filterDimensionSchema.optional(),
});

export type Warning = z.infer<typeof warningSchema>;
export type WarningItem = Warning['items'][number];

import { z } from 'zod';
import { currencySchema, daySchema, portfolioQuerySchema, textSchema } from './common';
import { decimalTextSchema } from './decimals';
import { filtersSchema } from './filters';
import { warningSchema } from './warnings';
import { groupBySchema, periodSchema, widgetTypeSchema } from './widgets';

/** A group's `colour` is below this. The last is the grey of "Other" and "Unassigned". */
export const COLOUR_COUNT = 7;
export const UNASSIGNED_LABEL = 'Unassigned';

const filtersJsonSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({ code: 'custom', message: 'Must be JSON' });
      return z.NEVER;
    }
  })
  .pipe(filtersSchema);

/** `?groupBy=&currency=` is the same as leaving them out. */
const orBlank = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();

export const reportParamsSchema = z.object({ widgetType: widgetTypeSchema });

/** By default: monthly, ungrouped, in the portfolio's currency, up to today. */
export const reportQuerySchema = portfolioQuerySchema.extend({
  period: orBlank(periodSchema),
  groupBy: orBlank(groupBySchema),
  currency: orBlank(currencySchema),
  /** Used by performance only. */
  benchmark: orBlank(textSchema(40)),
  filters: orBlank(filtersJsonSchema),
  asOf: orBlank(daySchema),
});

/** Null is blank or n/a. */
const figure = decimalTextSchema.nullable();

/** Amounts have 2 decimals. Ratios have 6: "0.048780" is 4.88%. */
export const figuresSchema = z.object({
  /** The value at the period's end, or the period's income or expenses. */
  value: figure,
  /** The holdings behind `value` (a closed one stops counting), or its transactions. */
  count: z.int(),
  /** `value` over the total's assets, or over its income or expenses. Null unless those are positive. */
  share: figure,

  /** All but performance: `value` less the previous period's, and that over the previous period's. */
  change: figure.optional(),
  changeRatio: figure.optional(),

  /** Net worth, market value and cash. `liabilities` is zero or negative. */
  assets: figure.optional(),
  liabilities: figure.optional(),

  /** Widgets of holdings: net money in that no valuation shows yet. */
  waiting: figure.optional(),

  /** Performance: `gain` is `value` − `startValue` − `netFlows`, and `return` is Simple Dietz. */
  startValue: figure.optional(),
  netFlows: figure.optional(),
  /** Already within `netFlows`, or within `startValue` when `since` is set. */
  openingBalances: figure.optional(),
  gain: figure.optional(),
  return: figure.optional(),
  /** Performance: the first valuation's day, in the period where measuring began. */
  since: daySchema.nullable().optional(),
});

export const groupSchema = figuresSchema.extend({
  /** The value that a filter on the same dimension takes. Null is "Unassigned". */
  key: z.string().nullable(),
  label: z.string(),
  /** The same for a group in every view and period. */
  colour: z.int(),
});

/** The dates of the oldest and newest rates that converted one currency. */
export const ratesUsedSchema = z.object({ currency: z.string(), earliest: daySchema, latest: daySchema });

export const reportPeriodSchema = z.object({
  start: daySchema,
  end: daySchema,
  /** True of the last period, which ends on `asOf`. */
  toDate: z.boolean(),
  /** The total's `since`. The benchmark covers the same window. */
  since: daySchema.nullable(),
  benchmarkReturn: figure,
  /** The total's return less the benchmark's. */
  excessReturn: figure,
  total: figuresSchema,
  /** Largest value first, without those that have nothing in the period. Empty if ungrouped. */
  groups: z.array(groupSchema),
  rates: z.array(ratesUsedSchema),
});

/** What the filters let through: "41 of 63 holdings", "3 accounts · EUR, CHF". */
export const coverageSchema = z.object({
  /** Holdings, closed ones included, or transactions up to `asOf`. */
  unit: z.enum(['holding', 'transaction']),
  matched: z.int(),
  /** The same count without filters. */
  available: z.int(),
  accounts: z.int(),
  currencies: z.array(z.string()),
});

export const reportSchema = z.object({
  widgetType: widgetTypeSchema,
  period: periodSchema,
  groupBy: groupBySchema.nullable(),
  currency: z.string(),
  benchmark: z.string().nullable(),
  asOf: daySchema,
  /** Always 12, oldest first. */
  periods: z.array(reportPeriodSchema),
  coverage: coverageSchema,
  warnings: z.array(warningSchema),
});

export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type Figures = z.infer<typeof figuresSchema>;
export type ReportGroup = z.infer<typeof groupSchema>;
export type RatesUsed = z.infer<typeof ratesUsedSchema>;
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;
export type Coverage = z.infer<typeof coverageSchema>;
export type Report = z.infer<typeof reportSchema>;

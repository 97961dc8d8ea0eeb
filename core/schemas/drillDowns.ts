import { z } from 'zod';
import { PERIOD_COUNT } from '../calendar/periods';
import { MAX_NAME_LENGTH, daySchema, idSchema, pagingFields, textSchema } from './common';
import { decimalTextSchema } from './decimals';
import { filtersSchema } from './filters';
import { assetClassSchema } from './holdings';
import { figuresSchema, ratesUsedSchema, reportQuerySchema } from './reports';
import { warningSchema } from './warnings';
import { widgetTypeSchema } from './widgets';

/** A report's query, and the period of it to open: 0 is the oldest. */
const periodQuerySchema = reportQuerySchema.extend({
  ...pagingFields,
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'Must be a nextCursor of this list')
    .optional(),
  periodIndex: z.coerce
    .number()
    .int()
    .min(0)
    .max(PERIOD_COUNT - 1)
    .default(PERIOD_COUNT - 1),
});

export const drillQuerySchema = periodQuerySchema.extend({
  /** A group's key, or empty for "Unassigned". Leave it out to open the total. */
  group: textSchema(MAX_NAME_LENGTH).optional(),
});

export const holdingsDrillParamsSchema = z.object({
  widgetType: widgetTypeSchema.exclude(['income', 'expenses']),
});
export const transactionsDrillParamsSchema = z.object({
  widgetType: widgetTypeSchema.extract(['income', 'expenses']),
});

export const valuationsDrillQuerySchema = periodQuerySchema.extend({ holdingId: idSchema });

const pageFields = {
  /** The group's or the holding's name, or "Total". */
  label: z.string(),
  currency: z.string(),
  start: daySchema,
  end: daySchema,
  nextCursor: z.string().nullable(),
};

const rowFields = {
  ...pageFields,
  /** The row that was opened. Over all pages, the items' amounts add up to it to the cent. */
  total: figuresSchema,
  rates: z.array(ratesUsedSchema),
  warnings: z.array(warningSchema),
  /** The filters of a view that shows this row alone, or null if no filters can. */
  filters: filtersSchema.nullable(),
};

/** An amount as entered, and the date of the rate that converted it: null if none was needed or found. */
const originalFields = {
  originalAmount: decimalTextSchema,
  originalCurrency: z.string(),
  rateDate: daySchema.nullable(),
};

/** `return` and `since` are the holding's own. Its opening balance is placed as the row's is. */
export const drillHoldingSchema = figuresSchema.omit({ assets: true, liabilities: true }).extend({
  id: idSchema,
  name: z.string(),
  accountId: idSchema,
  accountName: z.string(),
  assetClass: assetClassSchema,
  /** The valuation that gives the value at the period's end. */
  valuation: z.object({ ...originalFields, date: daySchema }).nullable(),
  /** It lacks a rate, so its figures are null. */
  leftOut: z.boolean(),
});

/** `GET /reports/:widgetType/holdings`, largest first. */
export const holdingsDrillSchema = z.object({ ...rowFields, items: z.array(drillHoldingSchema) });

export const drillTransactionSchema = z.object({
  ...originalFields,
  id: idSchema,
  date: daySchema,
  /** In the report's currency. Null if it lacks a rate. */
  value: decimalTextSchema.nullable(),
  accountName: z.string(),
  holdingName: z.string().nullable(),
  category: z.string().nullable(),
  note: z.string().nullable(),
});

/** `GET /reports/:widgetType/transactions`, newest first. */
export const transactionsDrillSchema = z.object({ ...rowFields, items: z.array(drillTransactionSchema) });

export const drillValuationSchema = z.object({
  ...originalFields,
  date: daySchema,
  /** In the report's currency. Null if it lacks a rate. */
  value: decimalTextSchema.nullable(),
  /** Whether it gives the value at the period's start, and at its end. */
  atStart: z.boolean(),
  atEnd: z.boolean(),
});

/** `GET /reports/:widgetType/valuations`: a holding's, up to the period's end, newest first. */
export const valuationsDrillSchema = z.object({ ...pageFields, items: z.array(drillValuationSchema) });

export type DrillQuery = z.infer<typeof drillQuerySchema>;
export type DrillHolding = z.infer<typeof drillHoldingSchema>;
export type HoldingsDrill = z.infer<typeof holdingsDrillSchema>;
export type DrillTransaction = z.infer<typeof drillTransactionSchema>;
export type TransactionsDrill = z.infer<typeof transactionsDrillSchema>;
export type DrillValuation = z.infer<typeof drillValuationSchema>;
export type ValuationsDrill = z.infer<typeof valuationsDrillSchema>;

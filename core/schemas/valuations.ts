import { z } from 'zod';
import { SOURCES } from './accounts';
import { createFields, daySchema, idSchema, pagingFields, recordFields, updateFields } from './common';
import { amountSchema, decimalTextSchema } from './decimals';

const editable = z.object({ asOf: daySchema, marketValue: amountSchema });

/** A second valuation of a holding on one day replaces the first's value, and keeps its id. */
export const createValuationSchema = editable.extend({ ...createFields, holdingId: idSchema });
export const updateValuationSchema = editable.partial().extend(updateFields);

/** Newest first. `asOf` finds the one of a day. */
export const valuationsQuerySchema = z.object({
  ...pagingFields,
  holdingId: idSchema,
  asOf: daySchema.optional(),
});

export const valuationSchema = z.object({
  ...recordFields,
  holdingId: idSchema,
  asOf: daySchema,
  marketValue: decimalTextSchema,
  source: z.enum(SOURCES),
});

export type Valuation = z.infer<typeof valuationSchema>;
export type CreateValuation = z.infer<typeof createValuationSchema>;
export type UpdateValuation = z.infer<typeof updateValuationSchema>;
export type ValuationsQuery = z.infer<typeof valuationsQuerySchema>;

import { z } from 'zod';
import {
  createFields,
  currencySchema,
  daySchema,
  idSchema,
  nameSchema,
  optionalTextSchema,
  pagingFields,
  recordFields,
  searchField,
  updateFields,
} from './common';
import { counterpartSchema } from './counterpart';
import {
  amountSchema,
  decimalTextSchema,
  nonZeroAmountSchema,
  positiveAmountSchema,
  quantitySchema,
} from './decimals';

export const ASSET_CLASSES = [
  'cash',
  'equity',
  'fixed_income',
  'real_estate',
  'private_equity',
  'alternative',
  'other',
] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

export const ASSET_CLASS_LABELS: Record<AssetClass, string> = {
  cash: 'Cash',
  equity: 'Equity',
  fixed_income: 'Fixed income',
  real_estate: 'Real estate',
  private_equity: 'Private equity',
  alternative: 'Alternative',
  other: 'Other',
};

export const assetClassSchema = z.enum(ASSET_CLASSES, `Must be one of ${ASSET_CLASSES.join(', ')}`);

const editable = z.object({
  accountId: idSchema,
  name: nameSchema(),
  symbol: optionalTextSchema(40).optional(),
  assetClass: assetClassSchema,
  strategy: optionalTextSchema().optional(),
  quantity: quantitySchema.optional(),
  /** The account's, unless given. */
  currency: currencySchema.optional(),
  alreadyOwned: z.boolean().optional(),
});

export const createHoldingSchema = editable.extend({
  ...createFields,
  firstValue: z.object({ asOf: daySchema, marketValue: amountSchema }).optional(),
  /** "Bought in this account": records the buy, in the holding's currency. */
  purchase: z
    .object({ date: daySchema, amount: positiveAmountSchema, counterpart: counterpartSchema.optional() })
    .optional(),
});

export const updateHoldingSchema = editable.partial().extend(updateFields);

export const closeHoldingSchema = z.object({
  date: daySchema,
  /** What it fetched; negative for a debt that was paid off. Null is a write-off. */
  proceeds: z.object({ amount: nonZeroAmountSchema, counterpart: counterpartSchema.optional() }).nullable(),
});

/** Give `portfolioId`, or `accountId` for one account's. */
export const holdingsQuerySchema = z.object({
  ...pagingFields,
  ...searchField,
  portfolioId: idSchema.optional(),
  accountId: idSchema.optional(),
  groupingId: idSchema.optional(),
  assetClass: assetClassSchema.optional(),
});

export const holdingSchema = z.object({
  ...recordFields,
  portfolioId: idSchema,
  accountId: idSchema,
  accountName: z.string(),
  name: z.string(),
  symbol: z.string().nullable(),
  assetClass: assetClassSchema,
  strategy: z.string().nullable(),
  quantity: decimalTextSchema,
  currency: z.string(),
  alreadyOwned: z.boolean(),
  firstValuedOn: daySchema.nullable(),
  lastValuedOn: daySchema.nullable(),
  /** In the holding's currency. Zero means that it is closed. */
  latestValue: decimalTextSchema.nullable(),
});

export type Holding = z.infer<typeof holdingSchema>;
export type CreateHolding = z.infer<typeof createHoldingSchema>;
export type UpdateHolding = z.infer<typeof updateHoldingSchema>;
export type CloseHolding = z.infer<typeof closeHoldingSchema>;
export type HoldingsQuery = z.infer<typeof holdingsQuerySchema>;

import { z } from 'zod';
import { MAX_NAME_LENGTH, currencySchema, idSchema, textSchema } from './common';
import { assetClassSchema } from './holdings';

export const MAX_FILTER_VALUES = 200;

/** `null` stands for "Unassigned". An empty `in` matches nothing. */
export type FilterRule = { in: (string | null)[] } | { notIn: (string | null)[] };

function ruleSchema(value: z.ZodType<string, string>): z.ZodOptional<z.ZodType<FilterRule, FilterRule>> {
  const values = z.array(value.nullable()).max(MAX_FILTER_VALUES, `Choose at most ${MAX_FILTER_VALUES}`);
  return z.union([z.strictObject({ in: values }), z.strictObject({ notIn: values })]).optional();
}

const label = textSchema(MAX_NAME_LENGTH);

// Strict, because a misspelt dimension that was dropped would widen the view to everything.
export const filtersSchema = z.strictObject({
  account: ruleSchema(idSchema),
  holding: ruleSchema(idSchema),
  custom: ruleSchema(idSchema),
  asset_class: ruleSchema(assetClassSchema),
  strategy: ruleSchema(label),
  advisor: ruleSchema(label),
  currency: ruleSchema(currencySchema),
  category: ruleSchema(label),
});

export const filterDimensionSchema = filtersSchema.keyof();
export const FILTER_DIMENSIONS = filterDimensionSchema.options;

export type Filters = z.infer<typeof filtersSchema>;
export type FilterDimension = keyof Filters;

export const ruleValues = (rule: FilterRule): (string | null)[] => ('in' in rule ? rule.in : rule.notIn);

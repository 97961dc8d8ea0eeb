import { z } from 'zod';
import { pagingFields, portfolioQuerySchema, searchField } from './common';
import { filterDimensionSchema } from './filters';
import { coverageSchema, reportQuerySchema } from './reports';
import { widgetTypeSchema } from './widgets';

const filters = reportQuerySchema.shape.filters;

export const filterOptionsQuerySchema = portfolioQuerySchema.extend({
  ...searchField,
  limit: pagingFields.limit,
  widgetType: widgetTypeSchema,
  dimension: filterDimensionSchema,
  /** The view's filters so far. Counts follow those of the other dimensions. */
  filters,
});

export const filterOptionSchema = z.object({
  /** Null is "Unassigned". */
  value: z.string().nullable(),
  label: z.string(),
  /** A holding's account, or an account's institution. */
  detail: z.string().nullable(),
  count: z.int(),
  /** A chosen value that the portfolio no longer has. */
  missing: z.boolean(),
});

/** `GET /filter-options` */
export const filterOptionsSchema = z.object({
  unit: coverageSchema.shape.unit,
  /** By name, with "Unassigned" last. Search to reach those past `limit`. */
  items: z.array(filterOptionSchema),
  /** How many match the search. */
  total: z.int(),
  /** The values that `filters` names in this dimension, whatever the search. */
  chosen: z.array(filterOptionSchema),
  /** How many holdings or transactions all of `filters` let through. */
  matched: z.int(),
});

export const filterLabelsQuerySchema = portfolioQuerySchema.extend({ filters });

/** `GET /filter-labels`: the name of each account, holding and grouping that `filters` names. Null if deleted. */
export const filterLabelsSchema = z.object({ labels: z.record(z.string(), z.string().nullable()) });

export type FilterOptionsQuery = z.infer<typeof filterOptionsQuerySchema>;
export type FilterOption = z.infer<typeof filterOptionSchema>;
export type FilterOptions = z.infer<typeof filterOptionsSchema>;
export type FilterLabels = z.infer<typeof filterLabelsSchema>;

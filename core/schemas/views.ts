import { z } from 'zod';
import {
  MAX_PAGE_SIZE,
  createFields,
  currencySchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  pagingFields,
  recordFields,
  updateFields,
} from './common';
import { filtersSchema } from './filters';
import { benchmarkSymbolSchema } from './marketData';
import { groupBySchema, periodSchema, widgetTypeSchema } from './widgets';

/** For each member of a portfolio. They all fit one page. */
export const MAX_VIEWS = MAX_PAGE_SIZE;
export const VIEW_LIMIT_MESSAGE = `You have ${MAX_VIEWS} views in this portfolio, which is the limit. Delete one first.`;

/** What the editor changes. */
export const viewSettingsSchema = z.object({
  name: nameSchema(),
  widgetType: widgetTypeSchema,
  period: periodSchema,
  groupBy: groupBySchema.nullable(),
  filters: filtersSchema,
  benchmarkSymbol: benchmarkSymbolSchema.nullable(),
  currency: currencySchema,
});

/** A view that is not saved yet. Left out, the rest is monthly, ungrouped, unfiltered and in the base currency. */
export const viewDraftSchema = viewSettingsSchema.extend({ bookmarked: z.boolean() }).partial();

export const createViewSchema = viewDraftSchema
  .required({ name: true, widgetType: true })
  .extend({ ...createFields, portfolioId: idSchema });

export const updateViewSchema = viewDraftSchema.extend(updateFields);

export const copyViewSchema = z.object(createFields);

export const viewOrderSchema = z.object({ viewIds: z.array(idSchema) });

export const orderViewsSchema = z.object({
  portfolioId: idSchema,
  viewIds: z.array(z.string().toLowerCase()).max(2 * MAX_VIEWS),
  /** The views left out stay where they are, and the named ones share out their own places. */
  keepPlaces: z.boolean().optional(),
});

export const viewsQuerySchema = listQuerySchema.extend({
  owner: z.enum(['me', 'others']).default('me'),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'Must be the nextCursor of an earlier page')
    .optional(),
  limit: pagingFields.limit.unwrap().default(MAX_VIEWS),
});

export const viewSchema = z.object({
  ...recordFields,
  userId: idSchema,
  portfolioId: idSchema,
  name: z.string(),
  widgetType: widgetTypeSchema,
  period: periodSchema,
  groupBy: groupBySchema.nullable(),
  filters: filtersSchema,
  benchmarkSymbol: z.string().nullable(),
  currency: z.string(),
  bookmarked: z.boolean(),
  sortOrder: z.int(),
  /** Only on another member's view. */
  ownerName: z.string().optional(),
});

export type View = z.infer<typeof viewSchema>;
export type ViewSettings = z.infer<typeof viewSettingsSchema>;
export type ViewDraft = z.infer<typeof viewDraftSchema>;
export type CreateView = z.infer<typeof createViewSchema>;
export type UpdateView = z.infer<typeof updateViewSchema>;
export type OrderViews = z.infer<typeof orderViewsSchema>;
export type ViewsQuery = z.infer<typeof viewsQuerySchema>;

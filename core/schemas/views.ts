import { z } from 'zod';
import { idSchema, recordFields } from './common';
import { filtersSchema } from './filters';
import { groupBySchema, periodSchema, widgetTypeSchema } from './widgets';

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
});

export type View = z.infer<typeof viewSchema>;

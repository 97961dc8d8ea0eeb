import { z } from 'zod';
import { errorSchema, flagSchema, portfolioQuerySchema } from './common';
import { reportSchema } from './reports';
import { viewSchema } from './views';

export const homeQuerySchema = portfolioQuerySchema.extend({
  /** A report of over 12 groups then has them for its last period only, which is all that a card shows. */
  compact: flagSchema.optional(),
});

/** A card that fails has `error` in place of its report, and leaves the others standing. */
export const homeItemSchema = z.object({
  view: viewSchema,
  report: reportSchema.nullable(),
  error: errorSchema.shape.error.optional(),
});

export const homeSchema = z.object({ items: z.array(homeItemSchema) });

export type HomeItem = z.infer<typeof homeItemSchema>;
export type Home = z.infer<typeof homeSchema>;

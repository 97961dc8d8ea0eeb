import { z } from 'zod';
import { idSchema, nameSchema } from './common';

/** The dimensions whose values are free text on the data, and not records of their own. */
export const LABEL_DIMENSIONS = ['advisor', 'strategy', 'category'] as const;
export type LabelDimension = (typeof LABEL_DIMENSIONS)[number];

export const renameLabelSchema = z.object({
  portfolioId: idSchema,
  dimension: z.enum(LABEL_DIMENSIONS),
  from: nameSchema(),
  to: nameSchema(),
});

/** How many accounts, holdings or transactions carried the label, and how many views named it. */
export const renamedLabelSchema = z.object({ records: z.int(), views: z.int() });

export type RenameLabel = z.infer<typeof renameLabelSchema>;
export type RenamedLabel = z.infer<typeof renamedLabelSchema>;

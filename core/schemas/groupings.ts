import { z } from 'zod';
import {
  createFields,
  idSchema,
  listQuerySchema,
  nameSchema,
  recordFields,
  searchField,
  updateFields,
} from './common';

export const MAX_GROUPING_SIZE = 10_000;

const editable = z.object({
  /** Unique in its portfolio, whatever the letter case. */
  name: nameSchema(),
  holdingIds: z.array(idSchema).max(MAX_GROUPING_SIZE).optional(),
});

export const createGroupingSchema = editable.extend({ ...createFields, portfolioId: idSchema });
export const updateGroupingSchema = editable.partial().extend(updateFields);
export const groupingsQuerySchema = listQuerySchema.extend(searchField);

export const groupingSchema = z.object({
  ...recordFields,
  portfolioId: idSchema,
  name: z.string(),
  holdingIds: z.array(idSchema),
});

export type Grouping = z.infer<typeof groupingSchema>;
export type CreateGrouping = z.infer<typeof createGroupingSchema>;
export type UpdateGrouping = z.infer<typeof updateGroupingSchema>;
export type GroupingsQuery = z.infer<typeof groupingsQuerySchema>;

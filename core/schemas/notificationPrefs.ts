import { z } from 'zod';
import { idSchema, optionalTextSchema, updateFields } from './common';

export const DEFAULT_SEND_TIME = '08:00';

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time, written HH:MM');

export const updateNotificationPrefSchema = z.object({
  ...updateFields,
  daily: z.boolean().optional(),
  weekly: z.boolean().optional(),
  sendAtLocal: timeSchema.optional(),
  deviceToken: optionalTextSchema(500).optional(),
});

/** Until the first PUT, both reports are off and `version` is 0. */
export const notificationPrefSchema = z.object({
  userId: idSchema,
  portfolioId: idSchema,
  daily: z.boolean(),
  weekly: z.boolean(),
  sendAtLocal: timeSchema,
  deviceToken: z.string().nullable(),
  version: z.int(),
  conflict: z.boolean().optional(),
});

export type NotificationPref = z.infer<typeof notificationPrefSchema>;
export type UpdateNotificationPref = z.infer<typeof updateNotificationPrefSchema>;

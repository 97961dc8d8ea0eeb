import { z } from 'zod';
import { daySchema, flagSchema, portfolioQuerySchema, timestampSchema } from './common';

export const DIGEST_KINDS = ['daily', 'weekly'] as const;
export type DigestKind = (typeof DIGEST_KINDS)[number];

export const digestQuerySchema = portfolioQuerySchema.extend({
  /** The day that it will be shown: today by default. */
  sendOn: daySchema.optional(),
  /** Masks the amounts even if Stealth is off by default. */
  stealth: flagSchema.optional(),
});

export const digestSchema = z.object({
  title: z.string(),
  /** Names the days that it covers and the time of its figures. Masked if Stealth is on by default. */
  body: z.string(),
  /** The day before `sendOn`, or the last Monday-to-Sunday week before it. */
  start: daySchema,
  end: daySchema,
  /** False while those days are not over. The body then says "so far", or has no figure if none has begun. */
  complete: z.boolean(),
  figuresAt: timestampSchema,
  masked: z.boolean(),
});

export type DigestQuery = z.infer<typeof digestQuerySchema>;
export type Digest = z.infer<typeof digestSchema>;

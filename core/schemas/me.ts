import { z } from 'zod';
import { daySchema, nameSchema, recordFields, updateFields } from './common';

export const LOCK_TIMEOUTS_MIN = [1, 5, 15] as const;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

/** The `code` of the 403 that refuses portfolio requests while a licence is suspended or has ended. */
export const LICENCE_ERROR_CODE = 'licence_inactive';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string('Choose a time zone')
  .trim()
  .refine(isTimeZone, 'Must be a time zone, such as Europe/London');

export const licenceSchema = z.object({
  status: z.enum(['active', 'suspended', 'expired']),
  expiresOn: daySchema.nullable(),
});
export type Licence = z.infer<typeof licenceSchema>;

const preferenceFields = {
  displayName: nameSchema(),
  biometricEnabled: z.boolean(),
  lockTimeoutMin: z.literal(LOCK_TIMEOUTS_MIN, 'Must be 1, 5 or 15'),
  stealthDefault: z.boolean(),
  timezone: timeZoneSchema,
};

export const userSchema = z.object({
  ...recordFields,
  ...preferenceFields,
  authId: z.string(),
  email: z.string(),
  hasPassword: z.boolean(),
  licence: licenceSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateMeSchema = z.object(preferenceFields).partial().extend(updateFields);
export type UpdateMe = z.infer<typeof updateMeSchema>;

export const changePasswordSchema = z.object({
  password: z
    .string('Enter a password')
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`),
  /** Not needed within 15 minutes of a sign-in by code. */
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
});
export type ChangePassword = z.infer<typeof changePasswordSchema>;

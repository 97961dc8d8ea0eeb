import { z } from 'zod';
import { emailSchema } from './auth';
import { createFields, idSchema, recordFields, updateFields } from './common';
import { roleSchema } from './portfolios';

export const MEMBERSHIP_STATUSES = ['invited', 'active', 'removed'] as const;

export const memberSchema = z.object({
  ...recordFields,
  portfolioId: idSchema,
  email: z.string(),
  role: roleSchema,
  status: z.enum(MEMBERSHIP_STATUSES),
  /** Both null until the invitation is accepted, so that inviting does not show who has an account. */
  userId: idSchema.nullable(),
  displayName: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const inviteMemberSchema = z.object({
  ...createFields,
  portfolioId: idSchema,
  email: emailSchema,
  role: z.enum(['editor', 'viewer'], 'Must be editor or viewer'),
});
export type InviteMember = z.infer<typeof inviteMemberSchema>;

export const updateMemberSchema = z.object({ role: roleSchema, ...updateFields });

/** An invitation as its recipient sees it. `id` is the membership's. */
export const invitationSchema = z.object({
  id: idSchema,
  portfolioId: idSchema,
  portfolioName: z.string(),
  role: roleSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

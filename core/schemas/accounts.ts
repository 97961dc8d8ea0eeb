import { z } from 'zod';
import {
  MAX_NAME_LENGTH,
  createFields,
  currencySchema,
  daySchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  optionalTextSchema,
  recordFields,
  searchField,
  textSchema,
  timestampSchema,
  updateFields,
} from './common';

export const SOURCES = ['manual', 'linked'] as const;
export const LINK_STATUSES = ['ok', 'needs_reauth', 'error'] as const;
export const ACCOUNT_TYPES = ['bank', 'card', 'loan', 'brokerage'] as const;

export type Source = (typeof SOURCES)[number];
export type LinkStatus = (typeof LINK_STATUSES)[number];
export type AccountType = (typeof ACCOUNT_TYPES)[number];

const editable = z.object({
  name: nameSchema(),
  institution: textSchema(MAX_NAME_LENGTH).optional(),
  currency: currencySchema,
  advisor: optionalTextSchema().optional(),
});

export const createAccountSchema = editable.extend({ ...createFields, portfolioId: idSchema });
export const updateAccountSchema = editable.partial().extend(updateFields);
export const accountsQuerySchema = listQuerySchema.extend(searchField);

export const accountSchema = z.object({
  ...recordFields,
  portfolioId: idSchema,
  name: z.string(),
  institution: z.string(),
  currency: z.string(),
  advisor: z.string().nullable(),
  source: z.enum(SOURCES),
  externalId: z.string().nullable(),
  linkId: idSchema.nullable(),
  linkStatus: z.enum(LINK_STATUSES).nullable(),
  lastSyncedAt: timestampSchema.nullable(),
  /** Known only for a linked account, like `balanceDate`. */
  type: z.enum(ACCOUNT_TYPES).nullable(),
  balanceDate: daySchema.nullable(),
  holdingCount: z.int(),
  hasCash: z.boolean(),
});

/** What a form needs to say how an entry will count, and a delete prompt to say what else goes. */
export const historySummarySchema = z.object({
  firstValuedOn: daySchema.nullable(),
  lastValuedOn: daySchema.nullable(),
  valuationCount: z.int(),
  transactionCount: z.int(),
});

export type Account = z.infer<typeof accountSchema>;
export type CreateAccount = z.infer<typeof createAccountSchema>;
export type UpdateAccount = z.infer<typeof updateAccountSchema>;
export type AccountsQuery = z.infer<typeof accountsQuerySchema>;
export type HistorySummary = z.infer<typeof historySummarySchema>;

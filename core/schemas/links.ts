import { z } from 'zod';
import { ACCOUNT_TYPES, LINK_STATUSES, accountSchema } from './accounts';
import {
  daySchema,
  idSchema,
  optionalTextSchema,
  portfolioQuerySchema,
  textSchema,
  timestampSchema,
} from './common';
import { decimalTextSchema } from './decimals';
import { assetClassSchema } from './holdings';

/** The `error.code` of a refused linking request. Each comes with a message fit to show. */
export const LINK_ERROR_CODES = [
  'link_session_expired',
  'link_session_used',
  'link_token_invalid',
  'link_token_used',
  'link_provider_down',
  'link_payment_required',
  'link_budget_spent',
  'link_needs_reauth',
] as const;
export type LinkErrorCode = (typeof LINK_ERROR_CODES)[number];

/** Why a link, an institution or an account is not `ok`. */
export const LINK_PROBLEM_CODES = [
  // The link needs a new token.
  'token_refused',
  'relink_requested',
  'member_removed',
  // The user signs in again at the provider, and the token stays.
  'institution_sign_in',
  'payment_required',
  'provider_down',
  'budget_spent',
  'bad_answer',
  'provider_message',
  'account_failed',
  'account_missing',
  'sync_failed',
] as const;
export type LinkProblemCode = (typeof LINK_PROBLEM_CODES)[number];

const problemSchema = z.object({
  code: z.enum(LINK_PROBLEM_CODES),
  message: z.string(),
  /** The provider's own words, to be shown as text. They may hold an amount, so Stealth hides them. */
  providerText: z.string().nullable(),
});
export type LinkProblem = z.infer<typeof problemSchema>;

const healthFields = { status: z.enum(LINK_STATUSES), problem: problemSchema.nullable() };

const progressSchema = z.object({
  /** `fetching` counts requests to the provider; the later steps count accounts. */
  step: z.enum(['fetching', 'recording', 'importing']),
  done: z.int(),
  total: z.int(),
});
export type SyncProgress = z.infer<typeof progressSchema>;

const changesSchema = z.object({
  transactionsAdded: z.int(),
  transactionsChanged: z.int(),
  transactionsRemoved: z.int(),
  holdingsAdded: z.int(),
  holdingsClosed: z.int(),
  valuationsChanged: z.int(),
});
export type SyncChanges = z.infer<typeof changesSchema>;

const syncRecordSchema = z.object({
  id: idSchema,
  at: timestampSchema,
  trigger: z.enum(['link', 'relink', 'manual', 'scheduled']),
  changes: changesSchema,
  /** Null when it went well. */
  problem: problemSchema.nullable(),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type SyncTrigger = SyncRecord['trigger'];

const candidateSchema = z.object({
  /** Send it back as `sameAs`. */
  id: idSchema,
  name: z.string(),
  institution: z.string(),
  keptByHand: z.boolean(),
});

export const LINKED_ACCOUNT_STATES = ['included', 'left_out', 'undecided'] as const;

/** An account as the provider reports it, whether or not it is counted. */
export const linkedAccountSchema = z.object({
  id: idSchema,
  linkId: idSchema,
  /** The account in Data. Null unless `included`. */
  accountId: idSchema.nullable(),
  /** `undecided` may be an account that the portfolio has, and stays out of totals until the user says. */
  state: z.enum(LINKED_ACCOUNT_STATES),
  candidates: z.array(candidateSchema),
  name: z.string(),
  institution: z.string(),
  currency: z.string(),
  advisor: z.string().nullable(),
  type: z.enum(ACCOUNT_TYPES),
  /** Whether the provider's sign is reversed. */
  flipBalance: z.boolean(),
  flipTransactions: z.boolean(),
  /** As it counts in net worth, so after `flipBalance`. */
  balance: decimalTextSchema.nullable(),
  balanceDate: daySchema.nullable(),
  stale: z.boolean(),
  /** Continues an account that was kept by hand. */
  joined: z.boolean(),
  /** Joined, but the value entered by hand stands until the provider reports a balance dated after it. */
  awaitingTakeover: z.boolean().optional(),
  /** What the balance holds beyond its positions, when that is over half of it and nobody has classed it. */
  unexplainedRemainder: decimalTextSchema.nullable(),
  holdingCount: z.int(),
  transactionCount: z.int(),
  reviewCount: z.int(),
  ...healthFields,
  lastSyncedAt: timestampSchema.nullable(),
  /** Newest first. */
  syncs: z.array(syncRecordSchema),
});
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

export const linkSchema = z.object({
  id: idSchema,
  portfolioId: idSchema,
  /** Its institutions, as one line. */
  name: z.string(),
  sandbox: z.boolean(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  /** The worst of its own state, its institutions' and its counted accounts'. */
  ...healthFields,
  stale: z.boolean(),
  lastSyncedAt: timestampSchema.nullable(),
  nextSyncAt: timestampSchema.nullable(),
  /** Null unless a sync is running. */
  progress: progressSchema.nullable(),
  /** Null where there is no budget. */
  requestsLeft: z.int().nullable(),
  /** What the last sync skipped, such as an account kept in air miles, and any holes in an account's entries. */
  notices: z.array(z.string()),
  institutions: z.array(z.object({ name: z.string(), ...healthFields })),
  accounts: z.array(linkedAccountSchema),
  syncs: z.array(syncRecordSchema),
});
export type Link = z.infer<typeof linkSchema>;

export const createLinkSessionSchema = portfolioQuerySchema;

export const linkSessionSchema = z.object({
  sessionId: idSchema,
  url: z.string(),
  sandbox: z.boolean(),
  expiresAt: timestampSchema,
});
export type LinkSession = z.infer<typeof linkSessionSchema>;

/** To poll while `POST /links/complete` runs, or after its answer was lost. */
export const linkSessionStateSchema = z.object({
  state: z.enum(['open', 'expired', 'claiming', 'importing', 'done']),
  linkId: idSchema.nullable(),
  progress: progressSchema.nullable(),
});
export type LinkSessionState = z.infer<typeof linkSessionStateSchema>;

export const completeLinkSchema = z.object({
  sessionId: idSchema,
  setupToken: textSchema(4000).min(1, 'Paste the setup token'),
});
export type CompleteLink = z.infer<typeof completeLinkSchema>;

/** A provider's failure is no refusal: it shows in `link.status`, `link.problem` and `link.syncs[0]`. */
export const syncResultSchema = z.object({ link: linkSchema, accounts: z.array(accountSchema) });
export type SyncResult = z.infer<typeof syncResultSchema>;

export const unlinkQuerySchema = z.object({ data: z.enum(['keep', 'delete']).default('keep') });

export const updateLinkedAccountSchema = z
  .object({
    type: z.enum(ACCOUNT_TYPES),
    flipBalance: z.boolean(),
    flipTransactions: z.boolean(),
    advisor: optionalTextSchema(),
    included: z.boolean(),
    /** An account kept by hand, in the same currency, that this one continues. Null parts them again. */
    joinAccountId: idSchema.nullable(),
    /** Answers "Is this the same account?" with a candidate's id, or null for a different account. */
    sameAs: idSchema.nullable(),
    /** Classes the `unexplainedRemainder`. */
    remainderClass: assetClassSchema,
  })
  .partial();
export type UpdateLinkedAccount = z.infer<typeof updateLinkedAccountSchema>;

import { z } from 'zod';
import { SOURCES } from './accounts';
import {
  createFields,
  currencySchema,
  daySchema,
  idSchema,
  optionalTextSchema,
  pagingFields,
  recordFields,
  searchField,
  updateFields,
} from './common';
import { counterpartSchema } from './counterpart';
import { amountSchema, decimalTextSchema, nonZeroAmountSchema } from './decimals';

export const TRANSACTION_KINDS = ['income', 'expense', 'contribution', 'withdrawal', 'buy', 'sell'] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const MAX_NOTE_LENGTH = 1000;

export const transactionKindSchema = z.enum(
  TRANSACTION_KINDS,
  `Must be one of ${TRANSACTION_KINDS.join(', ')}`,
);

const editable = z.object({
  accountId: idSchema,
  /** Must be in the same account. */
  holdingId: idSchema.nullish(),
  date: daySchema,
  kind: transactionKindSchema,
  amount: nonZeroAmountSchema,
  /** The account's, unless given. */
  currency: currencySchema.optional(),
  category: optionalTextSchema().optional(),
  /** A grouping's name or id. A new name creates the grouping. */
  grouping: optionalTextSchema().optional(),
  note: optionalTextSchema(MAX_NOTE_LENGTH).optional(),
  household: z.boolean().optional(),
  externalId: optionalTextSchema(200).optional(),
});

export const createTransactionSchema = editable.extend({
  ...createFields,
  counterpart: counterpartSchema.optional(),
  /** Also records this value, on the transaction's date, for a holding of the same account. */
  newValue: z.object({ holdingId: idSchema, marketValue: amountSchema }).optional(),
});

export const updateTransactionSchema = editable.partial().extend(updateFields);

/** Newest first. Give `portfolioId`, `accountId` or `holdingId`. */
export const transactionsQuerySchema = z.object({
  ...pagingFields,
  ...searchField,
  portfolioId: idSchema.optional(),
  accountId: idSchema.optional(),
  holdingId: idSchema.optional(),
  transferId: idSchema.optional(),
  kind: transactionKindSchema.optional(),
});

export const transactionSchema = z.object({
  ...recordFields,
  portfolioId: idSchema,
  accountId: idSchema,
  accountName: z.string(),
  holdingId: idSchema.nullable(),
  holdingName: z.string().nullable(),
  date: daySchema,
  kind: transactionKindSchema,
  amount: decimalTextSchema,
  currency: z.string(),
  category: z.string().nullable(),
  grouping: z.string().nullable(),
  groupingId: idSchema.nullable(),
  note: z.string().nullable(),
  household: z.boolean(),
  externalId: z.string().nullable(),
  source: z.enum(SOURCES),
  /** A trade worked out from a change in a linked position. */
  inferred: z.boolean(),
  /** Shared by the sides of one movement of money. Sides entered by hand change and go together. */
  transferId: idSchema.nullable(),
});

export type Transaction = z.infer<typeof transactionSchema>;
export type CreateTransaction = z.infer<typeof createTransactionSchema>;
export type UpdateTransaction = z.infer<typeof updateTransactionSchema>;
export type TransactionsQuery = z.infer<typeof transactionsQuerySchema>;

import { z } from 'zod';
import { daySchema, idSchema, listQuerySchema, nameSchema } from './common';
import { decimalTextSchema } from './decimals';
import { transactionKindSchema } from './transactions';

const transferTargetSchema = z.object({
  accountId: idSchema,
  /** Must be in that account. */
  holdingId: idSchema.nullable().default(null),
});
export type TransferTarget = z.infer<typeof transferTargetSchema>;

/** A name is null once its account or holding has been deleted. */
const namedTargetSchema = z.object({
  accountId: idSchema,
  accountName: z.string().nullable(),
  holdingId: idSchema.nullable(),
  holdingName: z.string().nullable(),
});
export type NamedTarget = z.infer<typeof namedTargetSchema>;

/** A transaction that a provider reported. Its id is the transaction's. */
export const importedRowSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  accountName: z.string(),
  date: daySchema,
  kind: transactionKindSchema,
  direction: z.enum(['in', 'out']),
  amount: decimalTextSchema,
  currency: z.string(),
  category: z.string().nullable(),
  payee: z.string(),
  /** Set by the user, for this row or its payee. */
  transfer: namedTargetSchema.nullable(),
  needsReview: z.boolean(),
});
export type ImportedRow = z.infer<typeof importedRowSchema>;

/** Large rows that matched nothing, newest first. */
export const reviewQuerySchema = listQuerySchema.extend({ linkId: idSchema.optional() });
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

/** Any update takes the row off the review list, so `{}` means "it is right as it is". */
export const updateImportedRowSchema = z.object({
  /** The other side; the row's direction says whether it is "to" or "from". Null takes the row's mark away. */
  transfer: transferTargetSchema.nullable().optional(),
  category: nameSchema().optional(),
  /** Also for this payee's other rows, past and future, but for those that the user has corrected. */
  always: z.boolean().default(false),
});
export type UpdateImportedRow = z.infer<typeof updateImportedRowSchema>;

export const payeeRuleSchema = z.object({
  id: idSchema,
  payee: z.string(),
  category: z.string().nullable(),
  transfer: namedTargetSchema.nullable(),
});
export type PayeeRule = z.infer<typeof payeeRuleSchema>;

import { optionalTextSchema } from '@family-office/core/schemas/common';
import type { ImportedRow, UpdateImportedRow } from '@family-office/core/schemas/importedRows';
import { z } from 'zod';

export const rowDraftSchema = z
  .object({
    isTransfer: z.boolean(),
    accountId: z.string(),
    holdingId: z.string().nullable(),
    category: optionalTextSchema(),
    always: z.boolean(),
  })
  .refine(({ isTransfer, accountId }) => !isTransfer || accountId, {
    path: ['accountId'],
    error: 'Choose an account',
  })
  .refine(({ isTransfer, always, category }) => isTransfer || !always || category, {
    path: ['category'],
    error: 'Enter the category to use for this payee',
  });
export type RowDraft = z.infer<typeof rowDraftSchema>;

export function draftOfRow({ transfer, category }: ImportedRow): RowDraft {
  return {
    isTransfer: transfer !== null,
    accountId: transfer?.accountId ?? '',
    holdingId: transfer?.holdingId ?? null,
    category: transfer ? null : category,
    always: false,
  };
}

export function correctionOf(
  row: ImportedRow,
  { isTransfer, accountId, holdingId, category, always }: RowDraft,
): UpdateImportedRow {
  if (isTransfer) return { transfer: { accountId, holdingId }, always };
  const keepsCategory = category === null || (category === row.category && !always);
  return {
    transfer: row.transfer ? null : undefined,
    category: keepsCategory ? undefined : category,
    always,
  };
}

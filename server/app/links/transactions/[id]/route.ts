import { idParamsSchema } from '@family-office/core/schemas/common';
import { importedRowSchema, updateImportedRowSchema } from '@family-office/core/schemas/importedRows';
import { transactions } from '@/db/schema/ledger';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { getImportedRow, updateImportedRow } from '@/lib/links/review/rows';

export const GET = route({
  summary: 'Get an imported transaction, with its payee and transfer',
  role: 'viewer',
  portfolio: portfolioOfRow('Imported transaction', transactions),
  params: idParamsSchema,
  response: importedRowSchema,
  handler: (context) => getImportedRow(context, context.params.id),
});

export const PUT = route({
  summary: 'Mark an imported transaction as a transfer or set its category, once or for its payee always',
  role: 'editor',
  portfolio: portfolioOfRow('Imported transaction', transactions),
  params: idParamsSchema,
  body: updateImportedRowSchema,
  response: importedRowSchema,
  ownTransactions: true,
  handler: (context) => updateImportedRow(context, context.params.id, context.body),
});

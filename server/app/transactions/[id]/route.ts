import { idParamsSchema } from '@family-office/core/schemas/common';
import { transactionSchema, updateTransactionSchema } from '@family-office/core/schemas/transactions';
import { transactions } from '@/db/schema/ledger';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { getTransaction } from '@/lib/ledger/transactionQueries';
import { deleteTransaction, updateTransaction } from '@/lib/ledger/transactions';

const portfolio = portfolioOfRow('Transaction', transactions);

export const GET = route({
  summary: 'Get a transaction',
  role: 'viewer',
  portfolio,
  params: idParamsSchema,
  response: transactionSchema,
  handler: (context) => getTransaction(context, context.params.id),
});

export const PUT = route({
  summary: 'Change a transaction',
  role: 'editor',
  portfolio,
  params: idParamsSchema,
  body: updateTransactionSchema,
  response: transactionSchema,
  handler: (context) => updateTransaction(context, context.params.id, context.body),
});

export const DELETE = route({
  summary: 'Delete a transaction with its other hand-entered sides',
  role: 'editor',
  portfolio,
  params: idParamsSchema,
  handler: (context) => deleteTransaction(context, context.params.id),
});

import { pageSchema } from '@family-office/core/schemas/common';
import {
  createTransactionSchema,
  transactionSchema,
  transactionsQuerySchema,
} from '@family-office/core/schemas/transactions';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { accountIdIn, holdingIdIn } from '@/lib/ledger/scope';
import { listTransactions } from '@/lib/ledger/transactionQueries';
import { createTransaction } from '@/lib/ledger/transactions';

export const GET = route({
  summary: 'List transactions, newest first',
  role: 'viewer',
  portfolio: [portfolioIn('query'), accountIdIn('query'), holdingIdIn('query')],
  query: transactionsQuerySchema,
  response: pageSchema(transactionSchema),
  handler: (context) => listTransactions(context, context.query),
});

export const POST = route({
  summary: 'Add a transaction',
  role: 'editor',
  portfolio: accountIdIn('body'),
  body: createTransactionSchema,
  response: transactionSchema,
  handler: (context) => createTransaction(context, context.body),
});

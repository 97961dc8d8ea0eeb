import {
  accountSchema,
  accountsQuerySchema,
  createAccountSchema,
} from '@family-office/core/schemas/accounts';
import { pageSchema } from '@family-office/core/schemas/common';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { createAccount, listAccounts } from '@/lib/ledger/accounts';

export const GET = route({
  summary: 'List accounts, by name',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  query: accountsQuerySchema,
  response: pageSchema(accountSchema),
  handler: (context) => listAccounts(context, context.query),
});

export const POST = route({
  summary: 'Add an account',
  role: 'editor',
  portfolio: portfolioIn('body'),
  body: createAccountSchema,
  response: accountSchema,
  handler: (context) => createAccount(context, context.body),
});

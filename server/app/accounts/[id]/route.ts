import { accountSchema, updateAccountSchema } from '@family-office/core/schemas/accounts';
import { idParamsSchema } from '@family-office/core/schemas/common';
import { accounts } from '@/db/schema/ledger';
import { route } from '@/lib/http/route';
import { getAccount, updateAccount } from '@/lib/ledger/accounts';
import { deleteRowOf } from '@/lib/ledger/deleteRow';
import { accountInPath } from '@/lib/ledger/scope';

export const GET = route({
  summary: 'Get an account',
  role: 'viewer',
  portfolio: accountInPath,
  params: idParamsSchema,
  response: accountSchema,
  handler: (context) => getAccount(context, context.params.id),
});

export const PUT = route({
  summary: 'Change an account',
  role: 'editor',
  portfolio: accountInPath,
  params: idParamsSchema,
  body: updateAccountSchema,
  response: accountSchema,
  handler: (context) => updateAccount(context, context.params.id, context.body),
});

export const DELETE = route({
  summary: 'Delete an account with its holdings, valuations and transactions',
  role: 'editor',
  portfolio: accountInPath,
  params: idParamsSchema,
  handler: deleteRowOf(accounts),
});

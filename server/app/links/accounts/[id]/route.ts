import { idParamsSchema } from '@family-office/core/schemas/common';
import { linkSchema, updateLinkedAccountSchema } from '@family-office/core/schemas/links';
import { route } from '@/lib/http/route';
import { getLink } from '@/lib/links/read';
import { feedInPath } from '@/lib/links/records';
import { reviewLinkedAccount } from '@/lib/links/review/linkedAccounts';
import { stopFollowing } from '@/lib/links/unlink';

export const PUT = route({
  summary: 'Review a linked account: its type, signs and advisor, and whether and as what it counts',
  role: 'editor',
  portfolio: feedInPath,
  params: idParamsSchema,
  body: updateLinkedAccountSchema,
  response: linkSchema,
  ownTransactions: true,
  handler: async (context) =>
    getLink(context, await reviewLinkedAccount(context, context.params.id, context.body)),
});

export const DELETE = route({
  summary: 'Keep by hand an account that the provider no longer reports',
  role: 'editor',
  portfolio: feedInPath,
  params: idParamsSchema,
  ownTransactions: true,
  handler: (context) => stopFollowing(context, context.params.id),
});

import { idParamsSchema } from '@family-office/core/schemas/common';
import { linkSchema, unlinkQuerySchema } from '@family-office/core/schemas/links';
import { route } from '@/lib/http/route';
import { getLink } from '@/lib/links/read';
import { linkInPath } from '@/lib/links/records';
import { unlink } from '@/lib/links/unlink';

export const GET = route({
  summary: 'Get a link',
  role: 'viewer',
  portfolio: linkInPath,
  params: idParamsSchema,
  response: linkSchema,
  handler: (context) => getLink(context, context.params.id),
});

export const DELETE = route({
  summary: 'Unlink: erase the credentials, and keep the data as manual accounts or delete it',
  role: 'editor',
  portfolio: linkInPath,
  params: idParamsSchema,
  query: unlinkQuerySchema,
  ownTransactions: true,
  handler: (context) => unlink(context, context.params.id, context.query.data),
});

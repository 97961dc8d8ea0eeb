import { listQuerySchema, pageSchema } from '@family-office/core/schemas/common';
import { linkSchema } from '@family-office/core/schemas/links';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { pageOfList } from '@/lib/http/wholeList';
import { listLinks } from '@/lib/links/read';

export const GET = route({
  summary: 'List links, each with its institutions, accounts and last syncs',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  query: listQuerySchema,
  response: pageSchema(linkSchema),
  handler: async (context) => pageOfList(await listLinks(context), context.query),
});

import { pageSchema } from '@family-office/core/schemas/common';
import {
  createGroupingSchema,
  groupingSchema,
  groupingsQuerySchema,
} from '@family-office/core/schemas/groupings';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { createGrouping, listGroupings } from '@/lib/ledger/groupings';

export const GET = route({
  summary: 'List groupings, by name',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  query: groupingsQuerySchema,
  response: pageSchema(groupingSchema),
  handler: (context) => listGroupings(context, context.query),
});

export const POST = route({
  summary: 'Add a grouping',
  role: 'editor',
  portfolio: portfolioIn('body'),
  body: createGroupingSchema,
  response: groupingSchema,
  handler: (context) => createGrouping(context, context.body),
});

import { pageSchema } from '@family-office/core/schemas/common';
import {
  createHoldingSchema,
  holdingSchema,
  holdingsQuerySchema,
} from '@family-office/core/schemas/holdings';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { listHoldings } from '@/lib/ledger/holdingQueries';
import { createHolding } from '@/lib/ledger/holdings';
import { accountIdIn } from '@/lib/ledger/scope';

export const GET = route({
  summary: 'List holdings, by name',
  role: 'viewer',
  portfolio: [portfolioIn('query'), accountIdIn('query')],
  query: holdingsQuerySchema,
  response: pageSchema(holdingSchema),
  handler: (context) => listHoldings(context, context.query),
});

export const POST = route({
  summary: 'Add a holding',
  role: 'editor',
  portfolio: accountIdIn('body'),
  body: createHoldingSchema,
  response: holdingSchema,
  handler: (context) => createHolding(context, context.body),
});

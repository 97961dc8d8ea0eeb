import { pageSchema } from '@family-office/core/schemas/common';
import {
  createValuationSchema,
  valuationSchema,
  valuationsQuerySchema,
} from '@family-office/core/schemas/valuations';
import { route } from '@/lib/http/route';
import { holdingIdIn } from '@/lib/ledger/scope';
import { listValuations, storeValuation } from '@/lib/ledger/valuations';

export const GET = route({
  summary: "List a holding's valuations, newest first",
  role: 'viewer',
  portfolio: holdingIdIn('query'),
  query: valuationsQuerySchema,
  response: pageSchema(valuationSchema),
  handler: (context) => listValuations(context, context.query),
});

export const POST = route({
  summary: 'Add or replace a valuation',
  role: 'editor',
  portfolio: holdingIdIn('body'),
  body: createValuationSchema,
  response: valuationSchema,
  handler: (context) => storeValuation(context, context.body),
});

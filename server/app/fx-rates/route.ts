import { pageSchema } from '@family-office/core/schemas/common';
import { createFxRateSchema, fxRateSchema, fxRatesQuerySchema } from '@family-office/core/schemas/marketData';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { listFxRates, storeFxRate } from '@/lib/ledger/fxRates';

export const GET = route({
  summary: 'List exchange rates, newest first',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  query: fxRatesQuerySchema,
  response: pageSchema(fxRateSchema),
  handler: (context) => listFxRates(context, context.query),
});

export const POST = route({
  summary: 'Add or replace an exchange rate',
  role: 'editor',
  portfolio: portfolioIn('body'),
  body: createFxRateSchema,
  response: fxRateSchema,
  handler: (context) => storeFxRate(context, context.body),
});

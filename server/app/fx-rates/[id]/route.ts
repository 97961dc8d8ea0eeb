import { idParamsSchema } from '@family-office/core/schemas/common';
import { fxRateSchema, updateFxRateSchema } from '@family-office/core/schemas/marketData';
import { fxRates } from '@/db/schema/marketData';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { deleteRowOf } from '@/lib/ledger/deleteRow';
import { getFxRate, updateFxRate } from '@/lib/ledger/fxRates';

const portfolio = portfolioOfRow('Rate', fxRates);

export const GET = route({
  summary: 'Get an exchange rate',
  role: 'viewer',
  portfolio,
  params: idParamsSchema,
  response: fxRateSchema,
  handler: (context) => getFxRate(context, context.params.id),
});

export const PUT = route({
  summary: 'Change an exchange rate',
  role: 'editor',
  portfolio,
  params: idParamsSchema,
  body: updateFxRateSchema,
  response: fxRateSchema,
  handler: (context) => updateFxRate(context, context.params.id, context.body),
});

export const DELETE = route({
  summary: 'Delete an exchange rate',
  role: 'editor',
  portfolio,
  params: idParamsSchema,
  handler: deleteRowOf(fxRates),
});

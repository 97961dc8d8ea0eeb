import { idParamsSchema } from '@family-office/core/schemas/common';
import { updateValuationSchema, valuationSchema } from '@family-office/core/schemas/valuations';
import { valuations } from '@/db/schema/ledger';
import { route } from '@/lib/http/route';
import { deleteRowOf } from '@/lib/ledger/deleteRow';
import { valuationInPath } from '@/lib/ledger/scope';
import { getValuation, updateValuation } from '@/lib/ledger/valuations';

export const GET = route({
  summary: 'Get a valuation',
  role: 'viewer',
  portfolio: valuationInPath,
  params: idParamsSchema,
  response: valuationSchema,
  handler: (context) => getValuation(context, context.params.id),
});

export const PUT = route({
  summary: 'Change a valuation',
  role: 'editor',
  portfolio: valuationInPath,
  params: idParamsSchema,
  body: updateValuationSchema,
  response: valuationSchema,
  handler: (context) => updateValuation(context, context.params.id, context.body),
});

export const DELETE = route({
  summary: 'Delete a valuation',
  role: 'editor',
  portfolio: valuationInPath,
  params: idParamsSchema,
  handler: deleteRowOf(valuations),
});

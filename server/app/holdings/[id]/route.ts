import { idParamsSchema } from '@family-office/core/schemas/common';
import { holdingSchema, updateHoldingSchema } from '@family-office/core/schemas/holdings';
import { route } from '@/lib/http/route';
import { getHolding } from '@/lib/ledger/holdingQueries';
import { deleteHolding, updateHolding } from '@/lib/ledger/holdings';
import { holdingInPath } from '@/lib/ledger/scope';

export const GET = route({
  summary: 'Get a holding',
  role: 'viewer',
  portfolio: holdingInPath,
  params: idParamsSchema,
  response: holdingSchema,
  handler: (context) => getHolding(context, context.params.id),
});

export const PUT = route({
  summary: 'Change a holding',
  role: 'editor',
  portfolio: holdingInPath,
  params: idParamsSchema,
  body: updateHoldingSchema,
  response: holdingSchema,
  handler: (context) => updateHolding(context, context.params.id, context.body),
});

export const DELETE = route({
  summary: 'Delete a holding with its valuations and transactions',
  role: 'editor',
  portfolio: holdingInPath,
  params: idParamsSchema,
  handler: (context) => deleteHolding(context, context.params.id),
});

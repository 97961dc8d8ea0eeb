import { idParamsSchema } from '@family-office/core/schemas/common';
import { closeHoldingSchema, holdingSchema } from '@family-office/core/schemas/holdings';
import { route } from '@/lib/http/route';
import { closeHolding } from '@/lib/ledger/holdings';
import { holdingInPath } from '@/lib/ledger/scope';

export const POST = route({
  summary: 'Close a holding, and record what it fetched',
  role: 'editor',
  portfolio: holdingInPath,
  params: idParamsSchema,
  body: closeHoldingSchema,
  response: holdingSchema,
  status: 200,
  handler: (context) => closeHolding(context, context.params.id, context.body),
});

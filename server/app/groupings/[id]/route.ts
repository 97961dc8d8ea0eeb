import { idParamsSchema } from '@family-office/core/schemas/common';
import { groupingSchema, updateGroupingSchema } from '@family-office/core/schemas/groupings';
import { groupings } from '@/db/schema/ledger';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { deleteRowOf } from '@/lib/ledger/deleteRow';
import { getGrouping, updateGrouping } from '@/lib/ledger/groupings';

const portfolio = portfolioOfRow('Grouping', groupings);

export const GET = route({
  summary: 'Get a grouping',
  role: 'viewer',
  portfolio,
  params: idParamsSchema,
  response: groupingSchema,
  handler: (context) => getGrouping(context, context.params.id),
});

export const PUT = route({
  summary: 'Change a grouping',
  role: 'editor',
  portfolio,
  params: idParamsSchema,
  body: updateGroupingSchema,
  response: groupingSchema,
  handler: (context) => updateGrouping(context, context.params.id, context.body),
});

export const DELETE = route({
  summary: 'Delete a grouping; its holdings and transactions stay',
  role: 'editor',
  portfolio,
  params: idParamsSchema,
  handler: deleteRowOf(groupings),
});

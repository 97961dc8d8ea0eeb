import { historySummarySchema } from '@family-office/core/schemas/accounts';
import { idParamsSchema } from '@family-office/core/schemas/common';
import { route } from '@/lib/http/route';
import { holdingHistory } from '@/lib/ledger/history';
import { holdingInPath } from '@/lib/ledger/scope';

export const GET = route({
  summary: 'Summarise the history of one holding',
  role: 'viewer',
  portfolio: holdingInPath,
  params: idParamsSchema,
  response: historySummarySchema,
  handler: ({ db, params }) => holdingHistory(db, params.id),
});

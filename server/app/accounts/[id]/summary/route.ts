import { historySummarySchema } from '@family-office/core/schemas/accounts';
import { idParamsSchema } from '@family-office/core/schemas/common';
import { route } from '@/lib/http/route';
import { accountHistory } from '@/lib/ledger/history';
import { accountInPath } from '@/lib/ledger/scope';

export const GET = route({
  summary: 'Summarise the history of one account',
  role: 'viewer',
  portfolio: accountInPath,
  params: idParamsSchema,
  response: historySummarySchema,
  handler: ({ db, params }) => accountHistory(db, params.id),
});

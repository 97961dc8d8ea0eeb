import { completeLinkSchema, syncResultSchema } from '@family-office/core/schemas/links';
import { linkSessions } from '@/db/schema/links';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { syncResult } from '@/lib/links/read';
import { completeSession } from '@/lib/links/sessions';

export const POST = route({
  summary: 'Claim a setup token and import its accounts',
  role: 'editor',
  portfolio: portfolioOfRow('Link session', linkSessions, 'body', 'sessionId'),
  body: completeLinkSchema,
  response: syncResultSchema,
  ownTransactions: true,
  handler: async (context) => syncResult(context, await completeSession(context, context.body)),
});

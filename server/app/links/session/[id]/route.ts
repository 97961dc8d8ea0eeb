import { idParamsSchema } from '@family-office/core/schemas/common';
import { linkSessionStateSchema } from '@family-office/core/schemas/links';
import { linkSessions } from '@/db/schema/links';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { sessionState } from '@/lib/links/sessions';

export const GET = route({
  summary: 'How far one’s own linking session has come',
  role: 'editor',
  portfolio: portfolioOfRow('Link session', linkSessions),
  params: idParamsSchema,
  response: linkSessionStateSchema,
  handler: (context) => sessionState(context, context.params.id),
});

import { idParamsSchema } from '@family-office/core/schemas/common';
import { linkSessionSchema } from '@family-office/core/schemas/links';
import { route } from '@/lib/http/route';
import { linkInPath } from '@/lib/links/records';
import { setRelinkRequested, startSession } from '@/lib/links/sessions';

export const POST = route({
  summary: 'Start a re-link; the link needs re-authorising until it is completed',
  role: 'editor',
  portfolio: linkInPath,
  params: idParamsSchema,
  response: linkSessionSchema,
  async handler(context) {
    await setRelinkRequested(context.db, context.params.id, true);
    return startSession(context, context.params.id);
  },
});

export const DELETE = route({
  summary: 'Withdraw a re-link that was started',
  role: 'editor',
  portfolio: linkInPath,
  params: idParamsSchema,
  handler: ({ db, params }) => setRelinkRequested(db, params.id, false),
});

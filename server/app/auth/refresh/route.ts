import { refreshSchema, sessionSchema } from '@family-office/core/schemas/auth';
import { refreshSession } from '@/lib/auth/sessions';
import { route } from '@/lib/http/route';

export const POST = route({
  summary: 'Replace both tokens',
  role: 'anyone',
  body: refreshSchema,
  response: sessionSchema,
  status: 200,
  handler: ({ db, body }) => refreshSession(db, body.refreshToken),
});

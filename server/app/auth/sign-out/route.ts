import { signOutSchema } from '@family-office/core/schemas/auth';
import { endSession } from '@/lib/auth/sessions';
import { bearerToken } from '@/lib/http/access';
import { route } from '@/lib/http/route';

export const POST = route({
  summary: 'End the session of the bearer token or of the refresh token',
  role: 'anyone',
  body: signOutSchema,
  handler: ({ db, body, request }) => endSession(db, { ...body, token: bearerToken(request) }),
});

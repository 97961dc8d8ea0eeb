import { sessionSchema, signInSchema } from '@family-office/core/schemas/auth';
import { countAttempt } from '@/lib/auth/rateLimits';
import { signIn } from '@/lib/auth/signIn';
import { clientAddress } from '@/lib/http/clientAddress';
import { route } from '@/lib/http/route';

export const POST = route({
  summary: 'Sign in with a code or a password',
  role: 'anyone',
  body: signInSchema,
  response: sessionSchema,
  status: 200,
  async handler({ db, body, request }) {
    await countAttempt('networkAddress', clientAddress(request));
    return signIn(db, body);
  },
});

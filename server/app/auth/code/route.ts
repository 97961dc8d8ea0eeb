import { codeRequestSchema } from '@family-office/core/schemas/auth';
import { sendCode } from '@/lib/auth/codes';
import { countAttempt } from '@/lib/auth/rateLimits';
import { clientAddress } from '@/lib/http/clientAddress';
import { route } from '@/lib/http/route';

export const POST = route({
  summary: 'Send a sign-in code, whether or not the user exists',
  role: 'anyone',
  body: codeRequestSchema,
  async handler({ db, body, request }) {
    await countAttempt('networkAddress', clientAddress(request));
    await sendCode(db, body.email);
  },
});

import { serverOptionsSchema, type ServerOptions } from '@family-office/core/schemas/auth';
import { route } from '@/lib/http/route';
import { runtime } from '@/lib/runtime';

export const GET = route({
  summary: 'How this server delivers codes, admits users and links accounts',
  role: 'anyone',
  response: serverOptionsSchema,
  handler(): ServerOptions {
    const { settings, aggregator } = runtime();
    return {
      codeDelivery: settings.SMTP_URL ? 'mail' : 'console',
      signUp: settings.SIGN_UP,
      linking: aggregator.isSandbox ? 'sandbox' : 'provider',
    };
  },
});

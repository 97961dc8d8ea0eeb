import { changePasswordSchema } from '@family-office/core/schemas/me';
import { preparePasswordChange } from '@/lib/auth/passwords';
import { route } from '@/lib/http/route';

export const PUT = route({
  summary: 'Set a password, and end the other sessions',
  role: 'user',
  withoutLicence: true,
  ownTransactions: true,
  body: changePasswordSchema,
  handler: async (context) => context.finish(await preparePasswordChange(context.db, context, context.body)),
});

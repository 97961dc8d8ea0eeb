import { createLinkSessionSchema, linkSessionSchema } from '@family-office/core/schemas/links';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { startSession } from '@/lib/links/sessions';

export const POST = route({
  summary: 'Start linking: gives the address of the provider’s sign-in page',
  role: 'editor',
  portfolio: portfolioIn('body'),
  body: createLinkSessionSchema,
  response: linkSessionSchema,
  handler: (context) => startSession(context, null),
});

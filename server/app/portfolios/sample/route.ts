import { portfolioSchema } from '@family-office/core/schemas/portfolios';
import { route } from '@/lib/http/route';
import { createSample } from '@/lib/sample/createSample';

export const POST = route({
  summary: 'Create a made-up sample portfolio',
  role: 'user',
  response: portfolioSchema,
  handler: ({ db, user, today }) => createSample(db, user, today),
});

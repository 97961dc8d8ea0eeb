import { digestQuerySchema, digestSchema } from '@family-office/core/schemas/digests';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { readDigest } from '@/lib/reports/digests';

export const GET = route({
  summary: "Write the previous week's report, for a notification",
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  query: digestQuerySchema,
  response: digestSchema,
  handler: (context) => readDigest(context.db, context, 'weekly', context.query),
});

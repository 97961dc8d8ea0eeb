import { homeQuerySchema, homeSchema } from '@family-office/core/schemas/home';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { readHome } from '@/lib/reports/home';

export const GET = route({
  summary: "List the caller's bookmarked views with their reports",
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  query: homeQuerySchema,
  response: homeSchema,
  handler: (context) => readHome(context.db, context, context.query.compact ?? false),
});

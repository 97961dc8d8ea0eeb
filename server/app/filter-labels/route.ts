import { filterLabels } from '@family-office/core/engine/filterOptions';
import { filterLabelsQuerySchema, filterLabelsSchema } from '@family-office/core/schemas/filterOptions';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { bookOf } from '@/lib/reports/requests';

export const GET = route({
  summary: 'Name the accounts, holdings and groupings in a set of filters',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  query: filterLabelsQuerySchema,
  response: filterLabelsSchema,
  handler: async (context) => filterLabels(await bookOf(context), context.query.filters ?? {}),
});

import { filterOptions } from '@family-office/core/engine/filterOptions';
import { filterOptionsQuerySchema, filterOptionsSchema } from '@family-office/core/schemas/filterOptions';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { bookOf, checkApplies } from '@/lib/reports/requests';

export const GET = route({
  summary: 'List the values that a filter can take, with counts',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  query: filterOptionsQuerySchema,
  response: filterOptionsSchema,
  async handler(context) {
    const { widgetType, dimension, filters = {} } = context.query;
    checkApplies({ widgetType, filters: { ...filters, [dimension]: { in: [] } } });
    return filterOptions(await bookOf(context), { ...context.query, filters });
  },
});

import { drillHoldings } from '@family-office/core/engine/drillHoldings';
import {
  drillQuerySchema,
  holdingsDrillParamsSchema,
  holdingsDrillSchema,
} from '@family-office/core/schemas/drillDowns';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { bookOf, drillRequest } from '@/lib/reports/requests';

export const GET = route({
  summary: "List the holdings behind a report's row",
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  params: holdingsDrillParamsSchema,
  query: drillQuerySchema,
  response: holdingsDrillSchema,
  async handler(context) {
    const request = drillRequest(context, context.params.widgetType, context.query);
    return drillHoldings(await bookOf(context), request);
  },
});

import { drillValuations } from '@family-office/core/engine/drillHoldings';
import { valuationsDrillQuerySchema, valuationsDrillSchema } from '@family-office/core/schemas/drillDowns';
import { reportParamsSchema } from '@family-office/core/schemas/reports';
import { found } from '@/lib/http/errors';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { bookOf, drillRequest } from '@/lib/reports/requests';

export const GET = route({
  summary: "List a holding's valuations in a report's currency",
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  params: reportParamsSchema,
  query: valuationsDrillQuerySchema,
  response: valuationsDrillSchema,
  async handler(context) {
    const request = drillRequest(context, context.params.widgetType, context.query);
    return found(drillValuations(await bookOf(context), request, context.query.holdingId), 'Holding');
  },
});

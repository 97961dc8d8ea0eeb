import { buildReport } from '@family-office/core/engine/report';
import { reportParamsSchema, reportQuerySchema, reportSchema } from '@family-office/core/schemas/reports';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { bookOf, reportRequest } from '@/lib/reports/requests';

export const GET = route({
  summary: "Work out a widget's last 12 periods",
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  params: reportParamsSchema,
  query: reportQuerySchema,
  response: reportSchema,
  async handler(context) {
    const request = reportRequest(context, context.params.widgetType, context.query);
    return buildReport(await bookOf(context), request);
  },
});

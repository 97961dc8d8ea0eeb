import { buildReport } from '@family-office/core/engine/report';
import { reportParamsSchema, reportQuerySchema } from '@family-office/core/schemas/reports';
import { csvDownload } from '@/lib/csv/write';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { bookOf, reportRequest } from '@/lib/reports/requests';
import { tableOf } from '@/lib/reports/table';

export const GET = route({
  summary: "Export a widget's last 12 periods as CSV",
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  params: reportParamsSchema,
  query: reportQuerySchema,
  produces: 'text/csv',
  async handler(context) {
    const request = reportRequest(context, context.params.widgetType, context.query);
    const report = buildReport(await bookOf(context), request);
    return csvDownload(`${report.widgetType}-${report.asOf}.csv`, [tableOf(report)]);
  },
});

import { exportQuerySchema, fileKindParamsSchema } from '@family-office/core/schemas/imports';
import { csvDownload } from '@/lib/csv/write';
import { exportPages } from '@/lib/exports/files';
import { templateRows } from '@/lib/exports/templates';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';

export const GET = route({
  summary: 'Export one kind of data as CSV that imports back, or its template',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  params: fileKindParamsSchema,
  query: exportQuerySchema,
  produces: 'text/csv',
  handler: (context) => {
    const { kind } = context.params;
    return context.query.template
      ? csvDownload(`${kind}-template.csv`, [templateRows(kind)])
      : csvDownload(`${kind}-${context.today}.csv`, exportPages(context, kind));
  },
});

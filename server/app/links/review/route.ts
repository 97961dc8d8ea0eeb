import { pageSchema } from '@family-office/core/schemas/common';
import { importedRowSchema, reviewQuerySchema } from '@family-office/core/schemas/importedRows';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { listRowsForReview } from '@/lib/links/review/rows';

export const GET = route({
  summary: 'List the large imported transactions that matched nothing',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  query: reviewQuerySchema,
  response: pageSchema(importedRowSchema),
  handler: (context) => listRowsForReview(context, context.query),
});

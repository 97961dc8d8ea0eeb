import {
  drillQuerySchema,
  transactionsDrillParamsSchema,
  transactionsDrillSchema,
} from '@family-office/core/schemas/drillDowns';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { readTransactionLines } from '@/lib/reports/transactionLines';

export const GET = route({
  summary: 'List the transactions behind a row of income or expenses',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  params: transactionsDrillParamsSchema,
  query: drillQuerySchema,
  response: transactionsDrillSchema,
  handler: (context) => readTransactionLines(context.db, context, context.params.widgetType, context.query),
});

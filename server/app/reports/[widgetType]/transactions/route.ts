import { drillTransactions } from '@family-office/core/engine/drillTransactions';
import {
  drillQuerySchema,
  transactionsDrillParamsSchema,
  transactionsDrillSchema,
} from '@family-office/core/schemas/drillDowns';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { bookOf, drillRequest } from '@/lib/reports/requests';

export const GET = route({
  summary: 'List the transactions behind a row of income or expenses',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  params: transactionsDrillParamsSchema,
  query: drillQuerySchema,
  response: transactionsDrillSchema,
  async handler(context) {
    const { widgetType } = context.params;
    const request = { ...drillRequest(context, widgetType, context.query), widgetType };
    return drillTransactions(await bookOf(context), request);
  },
});

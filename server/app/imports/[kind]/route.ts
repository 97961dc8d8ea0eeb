import {
  fileKindParamsSchema,
  importQuerySchema,
  importResultSchema,
} from '@family-office/core/schemas/imports';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { withProgress } from '@/lib/imports/progress';
import { runImport } from '@/lib/imports/runImport';
import { inTurn } from '@/lib/imports/turns';

export const POST = route({
  summary: 'Import a CSV file, all or nothing, or preview it with dryRun=1',
  role: 'editor',
  portfolio: portfolioIn('query'),
  params: fileKindParamsSchema,
  query: importQuerySchema,
  rawBody: 'text/csv',
  response: importResultSchema,
  status: 200,
  ownTransactions: true,
  handler: (context) =>
    withProgress(context.user.id, context.query.progressId, (progress) =>
      inTurn(context.bytes.length, () => runImport({ ...context, kind: context.params.kind, progress })),
    ),
});

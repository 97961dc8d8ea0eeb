import { idParamsSchema } from '@family-office/core/schemas/common';
import { benchmarkCloses } from '@/db/schema/marketData';
import { route } from '@/lib/http/route';
import { deleteRowOf } from '@/lib/ledger/deleteRow';
import { closeInPath } from '@/lib/ledger/scope';

export const DELETE = route({
  summary: 'Delete one close of a benchmark',
  role: 'editor',
  portfolio: closeInPath,
  params: idParamsSchema,
  handler: deleteRowOf(benchmarkCloses),
});

import { idParamsSchema } from '@family-office/core/schemas/common';
import { syncResultSchema } from '@family-office/core/schemas/links';
import { route } from '@/lib/http/route';
import { syncResult } from '@/lib/links/read';
import { linkInPath } from '@/lib/links/records';
import { syncOnRequest } from '@/lib/links/sync/syncLink';

export const POST = route({
  summary: 'Sync a link now; answers when done',
  role: 'editor',
  portfolio: linkInPath,
  params: idParamsSchema,
  response: syncResultSchema,
  status: 200,
  ownTransactions: true,
  async handler(context) {
    await syncOnRequest(context.db, context.params.id);
    return syncResult(context, context.params.id);
  },
});

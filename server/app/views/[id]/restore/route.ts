import { idParamsSchema } from '@family-office/core/schemas/common';
import { viewSchema } from '@family-office/core/schemas/views';
import { deletedViews } from '@/db/schema/views';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { restoreView } from '@/lib/views/deletion';

export const POST = route({
  summary: 'Bring back a view that the caller deleted, in its place and with its bookmark',
  role: 'viewer',
  portfolio: portfolioOfRow('Deleted view', deletedViews),
  duringImports: true,
  params: idParamsSchema,
  response: viewSchema,
  handler: ({ db, portfolioId, user, params }) =>
    restoreView(db, { portfolioId, userId: user.id }, params.id),
});

import { idParamsSchema } from '@family-office/core/schemas/common';
import { copyViewSchema, viewSchema } from '@family-office/core/schemas/views';
import { views } from '@/db/schema/views';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { copyView } from '@/lib/views/write';

export const POST = route({
  summary: "Copy any member's view to the end of the caller's list",
  role: 'viewer',
  portfolio: portfolioOfRow('View', views),
  duringImports: true,
  params: idParamsSchema,
  body: copyViewSchema,
  response: viewSchema,
  handler: ({ db, portfolioId, user, params, body }) =>
    copyView(db, { portfolioId, userId: user.id }, params.id, body.id),
});

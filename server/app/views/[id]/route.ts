import { idParamsSchema } from '@family-office/core/schemas/common';
import { updateViewSchema, viewSchema } from '@family-office/core/schemas/views';
import { views } from '@/db/schema/views';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { deleteView } from '@/lib/views/deletion';
import { readView } from '@/lib/views/read';
import { updateView } from '@/lib/views/write';

const oneView = { role: 'viewer', portfolio: portfolioOfRow('View', views), params: idParamsSchema } as const;

export const GET = route({
  ...oneView,
  summary: "Read any member's view",
  response: viewSchema,
  handler: ({ db, portfolioId, user, params }) => readView(db, { portfolioId, userId: user.id }, params.id),
});

export const PUT = route({
  ...oneView,
  summary: "Change or bookmark one of the caller's views",
  body: updateViewSchema,
  response: viewSchema,
  handler: ({ db, portfolioId, user, params, body }) =>
    updateView(db, { portfolioId, userId: user.id }, params.id, body),
});

export const DELETE = route({
  ...oneView,
  summary: "Delete one of the caller's views",
  handler: ({ db, portfolioId, user, params }) => deleteView(db, { portfolioId, userId: user.id }, params.id),
});

import { orderViewsSchema, viewOrderSchema } from '@family-office/core/schemas/views';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { reorderViews } from '@/lib/views/order';

export const PUT = route({
  summary: "Put the caller's views in order",
  role: 'viewer',
  portfolio: portfolioIn('body'),
  duringImports: true,
  body: orderViewsSchema,
  response: viewOrderSchema,
  handler: async ({ db, portfolioId, user, body }) => ({
    viewIds: await reorderViews(db, { portfolioId, userId: user.id }, body),
  }),
});

import { pageSchema } from '@family-office/core/schemas/common';
import { createViewSchema, viewSchema, viewsQuerySchema } from '@family-office/core/schemas/views';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { listViews } from '@/lib/views/read';
import { createView } from '@/lib/views/write';

export const GET = route({
  summary: "List the caller's views in order, or the other members'",
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  query: viewsQuerySchema,
  response: pageSchema(viewSchema),
  handler: ({ db, portfolioId, user, query }) => listViews(db, { portfolioId, userId: user.id }, query),
});

export const POST = route({
  summary: 'Create a view, after the others of its widget type',
  role: 'viewer',
  portfolio: portfolioIn('body'),
  duringImports: true,
  body: createViewSchema,
  response: viewSchema,
  handler: ({ db, portfolioId, user, body, baseCurrency }) =>
    createView(db, { portfolioId, userId: user.id }, body, baseCurrency),
});

import { pageSchema } from '@family-office/core/schemas/common';
import { createPortfolioSchema, portfolioSchema } from '@family-office/core/schemas/portfolios';
import { route } from '@/lib/http/route';
import { pageOfList, pagingQuerySchema } from '@/lib/http/wholeList';
import { createPortfolio, listPortfolios } from '@/lib/portfolios/portfolios';

export const GET = route({
  summary: "List the caller's portfolios",
  role: 'user',
  query: pagingQuerySchema,
  response: pageSchema(portfolioSchema),
  handler: async ({ db, user, query }) => pageOfList(await listPortfolios(db, user.id), query),
});

export const POST = route({
  summary: 'Create a portfolio',
  role: 'user',
  body: createPortfolioSchema,
  response: portfolioSchema,
  handler: ({ db, user, body }) => createPortfolio(db, user, body),
});

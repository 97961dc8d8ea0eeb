import { portfolioSchema, updatePortfolioSchema } from '@family-office/core/schemas/portfolios';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { closePortfolio, eraseClosedPortfolio } from '@/lib/portfolios/deletion';
import { readPortfolio, renamePortfolio } from '@/lib/portfolios/portfolios';

const portfolio = portfolioIn('params', 'id');

export const GET = route({
  summary: 'Read a portfolio',
  role: 'viewer',
  portfolio,
  response: portfolioSchema,
  handler: ({ db, portfolioId, role }) => readPortfolio(db, portfolioId, role),
});

export const PUT = route({
  summary: 'Rename a portfolio',
  role: 'owner',
  portfolio,
  body: updatePortfolioSchema,
  response: portfolioSchema,
  handler: ({ db, portfolioId, body }) => renamePortfolio(db, portfolioId, body),
});

export const DELETE = route({
  summary: 'Delete a portfolio and everything in it',
  role: 'owner',
  portfolio,
  async handler({ db, portfolioId, afterCommit }) {
    await closePortfolio(db, portfolioId);
    afterCommit(() => eraseClosedPortfolio(portfolioId));
  },
});

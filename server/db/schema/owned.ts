import { uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from './columns';
import { portfolios } from './identity';

/** On every record that belongs directly to a portfolio, and goes with it. */
export const portfolioRecordColumns = {
  ...recordColumns,
  portfolioId: uuid('portfolio_id')
    .notNull()
    .references(() => portfolios.id, { onDelete: 'cascade' }),
};

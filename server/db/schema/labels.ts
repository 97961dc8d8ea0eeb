import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { portfolioRecordColumns } from './owned';

/** What a category is called now, so that a sync does not bring its old name back. */
export const categoryRenames = pgTable(
  'category_renames',
  {
    portfolioId: portfolioRecordColumns.portfolioId,
    original: text('original').notNull(),
    current: text('current').notNull(),
  },
  (table) => [primaryKey({ columns: [table.portfolioId, table.original] })],
);

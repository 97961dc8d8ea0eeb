import { bigserial, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { portfolios } from './identity';

/** How to take back each step of an import that has not finished. Empty between imports. */
export const importJournal = pgTable('import_journal', {
  step: bigserial('step', { mode: 'number' }).primaryKey(),
  portfolioId: uuid('portfolio_id')
    .notNull()
    .references(() => portfolios.id, { onDelete: 'cascade' }),
  tableName: text('table_name').notNull(),
  addedIds: uuid('added_ids').array().notNull(),
  previousRows: json('previous_rows').$type<{ id: string }[]>().notNull(),
});

import { DEFAULT_SEND_TIME } from '@family-office/core/schemas/notificationPrefs';
import { boolean, char, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { portfolios, users } from './identity';

export const notificationPrefs = pgTable(
  'notification_prefs',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    portfolioId: uuid('portfolio_id')
      .notNull()
      .references(() => portfolios.id, { onDelete: 'cascade' }),
    daily: boolean('daily').notNull().default(false),
    weekly: boolean('weekly').notNull().default(false),
    sendAtLocal: char('send_at_local', { length: 5 }).notNull().default(DEFAULT_SEND_TIME),
    deviceToken: text('device_token'),
    version: integer('version').notNull().default(1),
  },
  (table) => [primaryKey({ columns: [table.userId, table.portfolioId] })],
);

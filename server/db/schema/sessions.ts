import { bigint, index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn } from './columns';
import { portfolios, users } from './identity';

const userIdColumn = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    ...userIdColumn,
    tokenHash: text('token_hash').notNull().unique(),
    tokenExpiresAt: timestamp('token_expires_at', { withTimezone: true }).notNull(),
    refreshHash: text('refresh_hash').notNull().unique(),
    refreshExpiresAt: timestamp('refresh_expires_at', { withTimezone: true }).notNull(),
    /** Still accepted until the tokens that replaced it are first used, in case they never arrived. */
    previousRefreshHash: text('previous_refresh_hash').unique(),
    /** When the user proved, with a code, that they read their mail. Null after a sign-in by password. */
    codeEnteredAt: timestamp('code_entered_at', { withTimezone: true }),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

/** rate-limiter-flexible's table, in the column order that it writes. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    ...userIdColumn,
    key: text('key').notNull(),
    portfolioId: uuid('portfolio_id').references(() => portfolios.id, { onDelete: 'cascade' }),
    answer: text('answer').notNull(),
    ...createdAtColumn,
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

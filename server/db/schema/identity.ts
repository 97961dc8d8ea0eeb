import { MEMBERSHIP_STATUSES } from '@family-office/core/schemas/members';
import { ROLES } from '@family-office/core/schemas/portfolios';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  char,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, isCurrencyCode, recordColumns } from './columns';

export const roleEnum = pgEnum('role', ROLES);
export const membershipStatusEnum = pgEnum('membership_status', MEMBERSHIP_STATUSES);

export const users = pgTable(
  'users',
  {
    ...recordColumns,
    authId: text('auth_id').notNull().unique(),
    email: text('email').notNull().unique(),
    displayName: text('display_name').notNull(),
    biometricEnabled: boolean('biometric_enabled').notNull().default(false),
    lockTimeoutMin: integer('lock_timeout_min').$type<1 | 5 | 15>().notNull().default(5),
    stealthDefault: boolean('stealth_default').notNull().default(false),
    timezone: text('timezone').notNull().default('UTC'),
    passwordHash: text('password_hash'),
    licenceSuspended: boolean('licence_suspended').notNull().default(false),
    /** The last day on which the licence holds. */
    licenceExpiresOn: date('licence_expires_on'),
    ...createdAtColumn,
  },
  (table) => [check('users_lock_timeout', sql`${table.lockTimeoutMin} in (1, 5, 15)`)],
);

export const portfolios = pgTable(
  'portfolios',
  {
    ...recordColumns,
    name: text('name').notNull(),
    baseCurrency: char('base_currency', { length: 3 }).notNull(),
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id),
    /** Rises with every change to the portfolio's figures. */
    revision: bigint('revision', { mode: 'number' }).notNull().default(0),
    /** Deleted, and waiting for its rows to be erased. */
    closed: boolean('closed').notNull().default(false),
    ...createdAtColumn,
  },
  (table) => [
    check('portfolios_name_length', sql`char_length(${table.name}) between 1 and 60`),
    check('portfolios_currency', isCurrencyCode(table.baseCurrency)),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    ...recordColumns,
    portfolioId: uuid('portfolio_id')
      .notNull()
      .references(() => portfolios.id, { onDelete: 'cascade' }),
    /** Null while the invitation waits for someone with no account. */
    userId: uuid('user_id').references(() => users.id),
    email: text('email').notNull(),
    role: roleEnum('role').notNull(),
    status: membershipStatusEnum('status').notNull(),
    ...createdAtColumn,
  },
  (table) => [
    unique('memberships_one_per_address').on(table.portfolioId, table.email),
    index('memberships_by_user').on(table.userId, table.portfolioId),
    index('memberships_by_address').on(table.email),
  ],
);

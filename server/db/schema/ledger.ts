import { ACCOUNT_TYPES, LINK_STATUSES, SOURCES } from '@family-office/core/schemas/accounts';
import { ASSET_CLASSES } from '@family-office/core/schemas/holdings';
import { TRANSACTION_KINDS } from '@family-office/core/schemas/transactions';
import { sql } from 'drizzle-orm';
import {
  boolean,
  char,
  check,
  date,
  foreignKey,
  index,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, isCurrencyCode, recordColumns, trimmedNumeric } from './columns';
import { portfolioRecordColumns } from './owned';

export const sourceEnum = pgEnum('source', SOURCES);
export const linkStatusEnum = pgEnum('link_status', LINK_STATUSES);
export const accountTypeEnum = pgEnum('account_type', ACCOUNT_TYPES);
export const assetClassEnum = pgEnum('asset_class', ASSET_CLASSES);
export const transactionKindEnum = pgEnum('transaction_kind', TRANSACTION_KINDS);

const AMOUNT = { precision: 18, scale: 2 };

/** The fields, by their API names, that a user has changed. A sync leaves those alone. */
const editedFieldsColumn = { editedFields: text('edited_fields').array().notNull().default([]) };

/** The composite key to the account keeps a row inside its account's portfolio. */
const accountRecordColumns = {
  ...recordColumns,
  portfolioId: uuid('portfolio_id').notNull(),
  accountId: uuid('account_id').notNull(),
};

export const accounts = pgTable(
  'accounts',
  {
    ...portfolioRecordColumns,
    name: text('name').notNull(),
    institution: text('institution').notNull().default(''),
    currency: char('currency', { length: 3 }).notNull(),
    advisor: text('advisor'),
    source: sourceEnum('source').notNull().default('manual'),
    externalId: text('external_id'),
    linkId: uuid('link_id'),
    linkStatus: linkStatusEnum('link_status'),
    lastSyncedAt: timestamp('last_synced_at', { withTimezone: true }),
    type: accountTypeEnum('type'),
    balanceDate: date('balance_date'),
    ...editedFieldsColumn,
    ...createdAtColumn,
  },
  (table) => [
    unique('accounts_in_portfolio').on(table.portfolioId, table.id),
    check('accounts_currency', isCurrencyCode(table.currency)),
  ],
);

export const holdings = pgTable(
  'holdings',
  {
    ...accountRecordColumns,
    name: text('name').notNull(),
    symbol: text('symbol'),
    assetClass: assetClassEnum('asset_class').notNull(),
    strategy: text('strategy'),
    quantity: trimmedNumeric('quantity', { precision: 26, scale: 8 }).notNull().default('1'),
    currency: char('currency', { length: 3 }).notNull(),
    alreadyOwned: boolean('already_owned').notNull().default(false),
    ...editedFieldsColumn,
    ...createdAtColumn,
  },
  (table) => [
    foreignKey({
      name: 'holdings_account',
      columns: [table.portfolioId, table.accountId],
      foreignColumns: [accounts.portfolioId, accounts.id],
    }).onDelete('cascade'),
    index('holdings_by_account').on(table.accountId),
    index('holdings_by_name').on(table.portfolioId, sql`lower(${table.name})`, table.id),
    check('holdings_currency', isCurrencyCode(table.currency)),
  ],
);

export const valuations = pgTable(
  'valuations',
  {
    ...recordColumns,
    holdingId: uuid('holding_id')
      .notNull()
      .references(() => holdings.id, { onDelete: 'cascade' }),
    asOf: date('as_of').notNull(),
    marketValue: numeric('market_value', AMOUNT).notNull(),
    source: sourceEnum('source').notNull().default('manual'),
  },
  (table) => [unique('valuations_one_a_day').on(table.holdingId, table.asOf)],
);

export const groupings = pgTable(
  'groupings',
  { ...portfolioRecordColumns, name: text('name').notNull(), ...createdAtColumn },
  (table) => [uniqueIndex('groupings_unique_name').on(table.portfolioId, sql`lower(${table.name})`)],
);

export const groupingHoldings = pgTable(
  'grouping_holdings',
  {
    groupingId: uuid('grouping_id')
      .notNull()
      .references(() => groupings.id, { onDelete: 'cascade' }),
    holdingId: uuid('holding_id')
      .notNull()
      .references(() => holdings.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.groupingId, table.holdingId] }),
    index('grouping_holdings_by_holding').on(table.holdingId),
  ],
);

export const transactions = pgTable(
  'transactions',
  {
    ...accountRecordColumns,
    holdingId: uuid('holding_id').references(() => holdings.id, { onDelete: 'cascade' }),
    date: date('date').notNull(),
    kind: transactionKindEnum('kind').notNull(),
    amount: numeric('amount', AMOUNT).notNull(),
    currency: char('currency', { length: 3 }).notNull(),
    category: text('category'),
    groupingId: uuid('grouping_id').references(() => groupings.id, { onDelete: 'set null' }),
    note: text('note'),
    household: boolean('household').notNull().default(false),
    externalId: text('external_id'),
    source: sourceEnum('source').notNull().default('manual'),
    inferred: boolean('inferred').notNull().default(false),
    transferId: uuid('transfer_id'),
    /** The file row that it came from, so that importing that row again adds nothing. */
    fileFingerprint: text('file_fingerprint'),
    ...editedFieldsColumn,
  },
  (table) => [
    foreignKey({
      name: 'transactions_account',
      columns: [table.portfolioId, table.accountId],
      foreignColumns: [accounts.portfolioId, accounts.id],
    }).onDelete('cascade'),
    index('transactions_by_date').on(table.portfolioId, table.date, table.id),
    index('transactions_by_account').on(table.accountId, table.date, table.id),
    index('transactions_by_holding')
      .on(table.holdingId)
      .where(sql`${table.holdingId} is not null`),
    index('transactions_by_grouping')
      .on(table.groupingId)
      .where(sql`${table.groupingId} is not null`),
    index('transactions_by_transfer')
      .on(table.transferId)
      .where(sql`${table.transferId} is not null`),
    uniqueIndex('transactions_unique_external_id')
      .on(table.accountId, table.externalId)
      .where(sql`${table.externalId} is not null`),
    check('transactions_sign', sql`${table.amount} > 0 or ${table.kind} in ('income', 'expense')`),
    check('transactions_household', sql`not ${table.household} or ${table.kind} in ('income', 'expense')`),
  ],
);

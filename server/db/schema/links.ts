import type { Handover, HoleDays, Position } from '@family-office/core/linking/model';
import type { Span } from '@family-office/core/linking/windows';
import type { TransferTarget } from '@family-office/core/schemas/importedRows';
import {
  LINKED_ACCOUNT_STATES,
  type LinkProblem,
  type SyncProgress,
  type SyncRecord,
} from '@family-office/core/schemas/links';
import {
  bigint,
  boolean,
  char,
  date,
  index,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn } from './columns';
import { portfolios, users } from './identity';
import { accountTypeEnum, accounts } from './ledger';
import { portfolioRecordColumns } from './owned';

export const feedStateEnum = pgEnum('feed_state', LINKED_ACCOUNT_STATES);

const ZONED = { withTimezone: true };
const ownedColumns = { id: portfolioRecordColumns.id, portfolioId: portfolioRecordColumns.portfolioId };

const healthColumns = {
  problem: jsonb('problem').$type<LinkProblem>(),
  lastSyncedAt: timestamp('last_synced_at', ZONED),
  syncs: jsonb('syncs').$type<SyncRecord[]>().notNull().default([]),
};

/** One token at the provider, which may cover several institutions. */
export const links = pgTable(
  'links',
  {
    ...ownedColumns,
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id),
    /** The access URL, encrypted. Null once the link has been stopped. */
    sealedAccess: text('sealed_access'),
    sandbox: boolean('sandbox').notNull(),
    relinkRequested: boolean('relink_requested').notNull().default(false),
    ...healthColumns,
    institutions: jsonb('institutions')
      .$type<{ name: string; problem: LinkProblem | null }[]>()
      .notNull()
      .default([]),
    notices: jsonb('notices').$type<string[]>().notNull().default([]),
    nextSyncAt: timestamp('next_sync_at', ZONED),
    failuresInARow: integer('failures_in_a_row').notNull().default(0),
    /** When the last day's requests were made, in milliseconds. */
    requestTimes: jsonb('request_times').$type<number[]>().notNull().default([]),
    leaseId: uuid('lease_id'),
    leaseExpiresAt: timestamp('lease_expires_at', ZONED),
    progress: jsonb('progress').$type<SyncProgress>(),
    ...createdAtColumn,
  },
  (table) => [
    index('links_by_portfolio').on(table.portfolioId),
    index('links_by_next_sync').on(table.nextSyncAt),
  ],
);

export const linkSessions = pgTable('link_sessions', {
  ...ownedColumns,
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The link to renew, and after the claim the link that was made. */
  linkId: uuid('link_id').references(() => links.id, { onDelete: 'set null' }),
  expiresAt: timestamp('expires_at', ZONED).notNull(),
  claimingUntil: timestamp('claiming_until', ZONED),
  used: boolean('used').notNull().default(false),
});

/** An account as the provider reports it. A null setting is guessed. */
export const feeds = pgTable(
  'link_feeds',
  {
    ...ownedColumns,
    linkId: uuid('link_id')
      .notNull()
      .references(() => links.id, { onDelete: 'cascade' }),
    accountId: uuid('account_id')
      .unique()
      .references(() => accounts.id, { onDelete: 'set null' }),
    state: feedStateEnum('state').notNull(),
    /** The feeds, or accounts kept by hand, that an undecided feed may be. */
    candidateIds: jsonb('candidate_ids').$type<string[]>().notNull().default([]),
    providerId: text('provider_id').notNull(),
    institutionKey: text('institution_key').notNull(),
    institution: text('institution').notNull(),
    name: text('name').notNull(),
    currency: char('currency', { length: 3 }).notNull(),
    type: accountTypeEnum('type'),
    flipBalance: boolean('flip_balance'),
    flipTransactions: boolean('flip_transactions'),
    /** These four sum up its snapshots. */
    balance: bigint('balance', { mode: 'bigint' }),
    balanceDate: date('balance_date'),
    hasPositions: boolean('has_positions').notNull().default(false),
    signVotes: integer('sign_votes').notNull().default(0),
    handover: jsonb('handover').$type<Handover>(),
    wantedFrom: date('wanted_from').notNull(),
    covered: jsonb('covered').$type<Span>(),
    ...healthColumns,
  },
  (table) => [
    index('link_feeds_by_portfolio').on(table.portfolioId),
    index('link_feeds_by_link').on(table.linkId),
  ],
);

const feedColumn = {
  feedId: uuid('feed_id')
    .notNull()
    .references(() => feeds.id, { onDelete: 'cascade' }),
};

/** Every id under which a link has reported a feed: a re-link or a second sign-in adds one. */
export const feedAddresses = pgTable(
  'link_feed_addresses',
  {
    linkId: uuid('link_id')
      .notNull()
      .references(() => links.id, { onDelete: 'cascade' }),
    address: text('address').notNull(),
    ...feedColumn,
  },
  (table) => [primaryKey({ columns: [table.linkId, table.address] })],
);

export const entries = pgTable(
  'link_entries',
  {
    id: uuid('id').primaryKey(),
    ...feedColumn,
    providerId: text('provider_id').notNull(),
    /** The id that it first came with, made unique within the feed. */
    externalId: text('external_id').notNull(),
    postedOn: date('posted_on').notNull(),
    /** `postedOn`, unless that was still tomorrow for the user. */
    date: date('date').notNull(),
    cents: bigint('cents', { mode: 'bigint' }).notNull(),
    description: text('description').notNull(),
    payee: text('payee').notNull(),
    transfer: jsonb('transfer').$type<TransferTarget>(),
    settled: boolean('settled').notNull().default(false),
    reviewed: boolean('reviewed').notNull().default(false),
  },
  (table) => [index('link_entries_by_day').on(table.feedId, table.postedOn)],
);

export const snapshots = pgTable(
  'link_snapshots',
  {
    ...feedColumn,
    sequence: integer('sequence').notNull(),
    date: date('date').notNull(),
    cents: bigint('cents', { mode: 'bigint' }).notNull(),
    positions: jsonb('positions').$type<Position[]>().notNull(),
    complete: boolean('complete').notNull(),
    recentCents: bigint('recent_cents', { mode: 'bigint' }),
  },
  (table) => [primaryKey({ columns: [table.feedId, table.sequence] })],
);

/** What was last written to the ledger for a feed. A row that is listed here and missing there was deleted by a user. */
export const feedImports = pgTable(
  'link_feed_imports',
  {
    ...feedColumn,
    /** Digests of the rows' contents, by id. */
    holdings: json('holdings').$type<Record<string, string>>().notNull(),
    transactions: json('transactions').$type<Record<string, string>>().notNull(),
    /** Values by holding id and day. */
    valuations: json('valuations').$type<Record<string, Record<string, string>>>().notNull(),
    /** A digest of all that was wanted. Null while some of it could not be written. */
    fingerprint: text('fingerprint'),
    reviewIds: uuid('review_ids').array().notNull(),
    unexplainedRemainder: text('unexplained_remainder'),
    awaitingTakeover: boolean('awaiting_takeover').notNull(),
    holes: jsonb('holes').$type<HoleDays[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.feedId] })],
);

/** The ledger is behind what providers and users have said while `applied` is less than `asked`. */
export const derivations = pgTable('link_derivations', {
  portfolioId: uuid('portfolio_id')
    .primaryKey()
    .references(() => portfolios.id, { onDelete: 'cascade' }),
  asked: integer('asked').notNull().default(1),
  applied: integer('applied').notNull().default(0),
});

export const payeeRules = pgTable(
  'payee_rules',
  {
    ...ownedColumns,
    payeeKey: text('payee_key').notNull(),
    payee: text('payee').notNull(),
    category: text('category'),
    transfer: jsonb('transfer').$type<TransferTarget>(),
  },
  (table) => [unique('payee_rules_one_a_payee').on(table.portfolioId, table.payeeKey)],
);

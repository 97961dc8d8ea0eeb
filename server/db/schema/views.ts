import type { Filters } from '@family-office/core/schemas/filters';
import type { ViewSettings } from '@family-office/core/schemas/views';
import { GROUP_BYS, PERIODS, WIDGET_TYPES } from '@family-office/core/schemas/widgets';
import { boolean, char, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn } from './columns';
import { users } from './identity';
import { portfolioRecordColumns } from './owned';

export const widgetTypeEnum = pgEnum('widget_type', WIDGET_TYPES);
export const periodEnum = pgEnum('report_period', PERIODS);
export const groupByEnum = pgEnum('group_by', GROUP_BYS);

export const views = pgTable(
  'views',
  {
    ...portfolioRecordColumns,
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    widgetType: widgetTypeEnum('widget_type').notNull(),
    period: periodEnum('period').notNull(),
    groupBy: groupByEnum('group_by'),
    filters: jsonb('filters').$type<Filters>().notNull().default({}),
    benchmarkSymbol: text('benchmark_symbol'),
    currency: char('currency', { length: 3 }).notNull(),
    bookmarked: boolean('bookmarked').notNull().default(false),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [index('views_in_order').on(table.portfolioId, table.userId, table.sortOrder)],
);

/** A member's last few deleted views, kept for Undo. Apart from `views`, so that no reader has to skip them. */
export const deletedViews = pgTable(
  'deleted_views',
  {
    ...portfolioRecordColumns,
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    settings: jsonb('settings').$type<ViewSettings>().notNull(),
    bookmarked: boolean('bookmarked').notNull(),
    position: integer('position').notNull(),
    ...createdAtColumn,
  },
  (table) => [index('deleted_views_by_member').on(table.portfolioId, table.userId)],
);

import type { Filters } from '@family-office/core/schemas/filters';
import { GROUP_BYS, PERIODS, WIDGET_TYPES } from '@family-office/core/schemas/widgets';
import { boolean, char, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

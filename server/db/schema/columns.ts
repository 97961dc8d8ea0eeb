import { trimZeros } from '@family-office/core/money/decimal';
import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, customType, integer, timestamp, uuid } from 'drizzle-orm/pg-core';

/** On every record that clients edit. */
export const recordColumns = {
  id: uuid('id').primaryKey().defaultRandom(),
  version: integer('version').notNull().default(1),
};

export const createdAtColumn = {
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
};

/** A quantity, rate or close: exact, and read without the zeros that pad it to its scale. */
export const trimmedNumeric = customType<{
  data: string;
  driverData: string;
  config: { precision: number; scale: number };
  configRequired: true;
}>({
  dataType: ({ precision, scale }) => `numeric(${precision}, ${scale})`,
  fromDriver: trimZeros,
});

export const isCurrencyCode = (column: AnyPgColumn): SQL => sql`${column} ~ '^[A-Z]{3}$'`;

import type { WantedRows } from '@family-office/core/linking/model';
import { formatCents } from '@family-office/core/money/decimal';
import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { feedImports } from '@/db/schema/links';
import { digestOf } from './ids';

/** A feed's rows, in the form in which they are remembered. */
export type Written = Pick<typeof feedImports.$inferSelect, 'holdings' | 'transactions' | 'valuations'>;

export const NOTHING_WRITTEN: Written = { holdings: {}, transactions: {}, valuations: {} };

export async function readWritten(db: Db, feedId: string): Promise<Written> {
  const { holdings, transactions, valuations } = feedImports;
  const [written] = await db
    .select({ holdings, transactions, valuations })
    .from(feedImports)
    .where(eq(feedImports.feedId, feedId));
  return written ?? NOTHING_WRITTEN;
}

export function asWritten({ holdings, transactions, valuations }: WantedRows): Written {
  const digests = (rows: { id: string }[]): Record<string, string> =>
    Object.fromEntries(rows.map((row) => [row.id, digestOf(row)]));
  return {
    holdings: digests(holdings),
    transactions: digests(transactions),
    valuations: Object.fromEntries(
      [...valuations].map(([holdingId, values]) => [
        holdingId,
        Object.fromEntries([...values].map(([day, cents]) => [day, formatCents(cents)])),
      ]),
    ),
  };
}

export interface Difference<Row> {
  added: Row[];
  changed: Row[];
  removedIds: string[];
}

export function difference<Row extends { id: string }>(
  rows: Row[],
  before: Record<string, string>,
  after: Record<string, string>,
): Difference<Row> {
  return {
    added: rows.filter(({ id }) => !(id in before)),
    changed: rows.filter(({ id }) => id in before && before[id] !== after[id]),
    removedIds: Object.keys(before).filter((id) => !(id in after)),
  };
}

/** The wanted fields, but for those that a user has changed. */
export function keepingEdits<Row extends object>(
  wanted: Row,
  stored: Partial<Record<keyof Row, unknown>>,
  edited: string[],
): Row {
  const kept = edited.filter((field) => field in wanted).map((field) => [field, stored[field as keyof Row]]);
  return { ...wanted, ...Object.fromEntries(kept) };
}

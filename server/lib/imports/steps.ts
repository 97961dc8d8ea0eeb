import { randomUUID } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { updateMany } from '@/db/bulk';
import type { Db } from '@/db/client';
import { type Change, type Fields, type Identified, batchesOf } from './plan';

/** How to take one step back. */
export interface Undo {
  tableName: string;
  addedIds: string[];
  previousRows: Identified[];
}

export interface Step {
  rowCount: number;
  undo: Undo;
  run(tx: Db): Promise<void>;
}

type Insert = (tx: Db, table: PgTable, rows: Fields[]) => Promise<void>;

export const rowCountOf = (change: Change): number => ('add' in change ? change.add : change.update).length;

/** Ids that rise: the index then grows at one place, and a day's rows keep the file's order. */
function risingIds(): () => string {
  const stem = randomUUID().slice(0, -6);
  let count = 0;
  return () => stem + (count++).toString(16).padStart(6, '0');
}

/** A plan's changes, a batch at a time. */
export function* stepsOf(changes: Change[], insert: Insert): Generator<Step> {
  const nextId = risingIds();
  for (const change of changes) {
    const { table } = change;
    const nothing: Undo = { tableName: getTableName(table), addedIds: [], previousRows: [] };
    if ('update' in change) {
      for (const batch of batchesOf(change.update)) {
        const undo = { ...nothing, previousRows: batch.map(({ from }) => from) };
        yield {
          rowCount: batch.length,
          undo,
          run: (tx) =>
            updateMany(
              tx,
              table,
              batch.map(({ to }) => to),
            ),
        };
      }
      continue;
    }
    for (const batch of batchesOf(change.add)) {
      const rows = batch.map((row) => ({ id: nextId(), ...row }));
      // A row with no id of its own goes when the new row that it refers to does.
      const undo = { ...nothing, addedIds: 'id' in table ? rows.map(({ id }) => id) : [] };
      yield { rowCount: batch.length, undo, run: (tx) => insert(tx, table, rows) };
    }
  }
}

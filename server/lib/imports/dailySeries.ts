import { setImmediate as breathe } from 'node:timers/promises';
import { type Column, getTableColumns, sql } from 'drizzle-orm';
import { rowSource } from '@/db/bulk';
import type { Db } from '@/db/client';
import { type Change, type Counts, type Fields, type Identified, type RecordTable, batchesOf } from './plan';
import { RowProblem } from './sheet';

interface Stored {
  position: number;
  id: string;
  version: number;
  value: string;
  differs: boolean;
}

/** Rows that hold one value for a key and day: valuations, rates and closes. A file's value replaces the stored one. */
export class DailySeries<Table extends RecordTable> {
  private readonly points = new Map<string, { line: number; fields: Fields }>();
  private repeats = 0;

  constructor(
    private readonly table: Table,
    private readonly keyFields: (keyof Table['$inferInsert'] & string)[],
    private readonly valueField: keyof Table['$inferInsert'] & string,
  ) {}

  add(line: number, fields: Table['$inferInsert'] & Fields): void {
    const key = this.keyFields.map((field) => fields[field]).join();
    const earlier = this.points.get(key);
    if (!earlier) this.points.set(key, { line, fields });
    else if (earlier.fields[this.valueField] === fields[this.valueField]) this.repeats++;
    else
      throw new RowProblem(`Line ${earlier.line} gives another value for the same day. Keep one of the two.`);
  }

  /** `isNew` spares the look-up for rows of a parent that the file itself adds. */
  async plan(
    db: Db,
    isNew: (fields: Fields) => boolean = () => false,
  ): Promise<Counts & { changes: Change[] }> {
    const add: Fields[] = [];
    const update: { from: Identified; to: Identified }[] = [];
    for (const batch of batchesOf([...this.points.values()])) {
      const given = batch.map(({ fields }) => fields);
      const found = given.every(isNew) ? [] : await this.storedAmong(db, given);
      const stored = new Map(found.map((row) => [row.position, row]));
      for (const [position, fields] of given.entries()) {
        const row = stored.get(position);
        if (!row) add.push(fields);
        if (!row?.differs) continue;
        const { id, version, value } = row;
        update.push({
          from: { id, version, [this.valueField]: value },
          to: { id, version: version + 1, [this.valueField]: fields[this.valueField] },
        });
      }
      await breathe();
    }
    const skipped = this.repeats + this.points.size - add.length - update.length;
    const { table } = this;
    return {
      changes: [
        { table, add },
        { table, update },
      ],
      created: add.length,
      updated: update.length,
      skipped,
    };
  }

  private async storedAmong(db: Db, given: Fields[]): Promise<Stored[]> {
    const columns: Record<string, Column> = getTableColumns(this.table);
    const name = (field: string): ReturnType<typeof sql.identifier> => sql.identifier(columns[field]!.name);
    const sameKey = this.keyFields.map((field) => sql`${name(field)} = given.${name(field)}`);
    const value = name(this.valueField);
    // The limit keeps this to one index probe a row, whatever the planner believes about the table.
    const { rows } = await db.execute<Stored & Fields>(sql`
      select position, stored.id, stored.version, stored.${value}::text as value, stored.${value} <> given.${value} as differs
      from (select *, (row_number() over ())::int - 1 as position from ${rowSource(this.table, given as never).from}) as given,
        lateral (select * from ${this.table} where ${sql.join(sameKey, sql` and `)} limit 1) as stored`);
    return rows;
  }
}

import type { AnyRecord, Collection, Scope } from '@/store/endpoints/records';

/** Whether a row that is waiting to be sent belongs in a list. */
export function inScope(collection: Collection, scope: Scope, row: AnyRecord): boolean {
  // A series and its closes are edits to one resource.
  if (collection === 'benchmarks') return 'closeCount' in row;
  const fields: Scope = Object(row);
  return Object.entries(scope).every(([name, value]) => value === undefined || fields[name] === value);
}

function dayOf(row: AnyRecord): string {
  if ('asOf' in row) return row.asOf;
  return 'date' in row ? row.date : '';
}

/** Puts dated rows back in order once pending ones are among them. Others keep the server's order. */
export function newestFirst<Row extends AnyRecord>(rows: Row[]): Row[] {
  return [...rows].sort((a, b) => Number(dayOf(a) < dayOf(b)) - Number(dayOf(a) > dayOf(b)));
}

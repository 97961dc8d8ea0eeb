import type { QueuedEdit } from './edit';

interface Row {
  id: string;
  version?: number;
}

export type Pending<Record> = Record & { pending: boolean };

export interface OverlayOptions<Record> {
  /** Whether a created or changed row belongs in this list, for lists that are filtered. */
  belongs?: (row: Record) => boolean;
  /** Where a created row goes. Defaults to first. */
  place?: 'first' | 'last';
}

const settledCopies = new WeakMap<object, object>();

/** A row as the server has it. The same object each time, so that a list redraws only the rows that change. */
export function settled<Record extends Row>(row: Record): Pending<Record> {
  const copy = settledCopies.get(row) ?? { ...row, pending: false };
  settledCopies.set(row, copy);
  return copy as Pending<Record>;
}

/** Lays one create, update or delete over a list. Changes nothing where the list already shows it. */
export function applyEdit<Record extends Row>(
  rows: Pending<Record>[],
  edit: QueuedEdit,
  { belongs = () => true, place = 'first' }: OverlayOptions<Record> = {},
): Pending<Record>[] {
  if (edit.action || !edit.recordId) return rows;
  const without = (): Pending<Record>[] => rows.filter(({ id }) => id !== edit.recordId);
  if (edit.method === 'DELETE') return without();

  const current = rows.find(({ id }) => id === edit.recordId);
  if (current ? alreadyShows(current, edit) : edit.method === 'PUT') return rows;

  const changes = { ...definedFields(edit.preview ?? edit.body), ...edit.answer };
  const row = {
    version: 1,
    ...current,
    ...changes,
    id: edit.recordId,
    pending: !edit.sent,
  } as Pending<Record>;
  if (!belongs(row)) return without();
  if (current) return rows.map((other) => (other === current ? row : other));
  return place === 'first' ? [row, ...rows] : [...rows, row];
}

function alreadyShows(row: Row, { method, answer }: QueuedEdit): boolean {
  return method === 'POST' || (row.version ?? 0) >= (answer?.version ?? Infinity);
}

// JSON leaves undefined fields out, so the server will not change them either.
function definedFields(fields: object = {}): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

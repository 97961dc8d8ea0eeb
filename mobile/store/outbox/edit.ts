import type { ApiError } from '@/lib/api/errors';
import type { Tag } from '@/store/tags';

/** A change to the server's data, as plain data that can wait on the device. */
export interface Edit {
  method: 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  resource: Tag;
  recordId?: string;
  /** Names the change in a toast, such as `Account “Checking”`. Never holds an amount. */
  label: string;
  /** The row, or its changed fields, to show until the server answers. Defaults to `body`. */
  preview?: object;
  /** Names an edit that its resource lays over in its own way, such as `order`. */
  action?: string;
  /** What to refetch afterwards. Defaults to everything that the resource can change. */
  invalidates?: readonly Tag[];
}

export interface QueuedEdit extends Edit {
  /** The idempotency key. */
  key: string;
  position: number;
  portfolioId: string | null;
  /** The server has it. It stays laid over until the refetched data shows it too. */
  sent: boolean;
  answer?: { version?: number; conflict?: boolean };
}

export type WriteOutcome<Saved = unknown> =
  { status: 'saved'; record: Saved } | { status: 'queued' } | { status: 'refused'; error: ApiError };

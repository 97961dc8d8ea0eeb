import type { ApiError } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';
import type { QueuedEdit, WriteOutcome } from './edit';

interface Waiter {
  resolve: (outcome: WriteOutcome) => void;
  showsRefusal: () => boolean;
}

const waiters = new Map<string, Waiter>();

export function outcomeOf(edit: QueuedEdit, showsRefusal: () => boolean): Promise<WriteOutcome> {
  return new Promise((resolve) => waiters.set(edit.key, { resolve, showsRefusal }));
}

function tell(key: string, outcome: WriteOutcome): void {
  waiters.get(key)?.resolve(outcome);
  waiters.delete(key);
}

export function reportSaved({ key, label, answer }: QueuedEdit): void {
  if (answer?.conflict) showToast({ message: `${label} was also changed elsewhere. Your change was kept.` });
  tell(key, { status: 'saved', record: answer });
}

/** A refusal is always shown: by the form that still waits for it, or else by a toast. */
export function reportRefused({ key, label }: QueuedEdit, error: ApiError): void {
  if (!waiters.get(key)?.showsRefusal())
    showToast({ message: `${label}: change undone. ${error.message}`, tone: 'error' });
  tell(key, { status: 'refused', error });
}

export function reportQueued(edits: QueuedEdit[]): void {
  for (const { key } of edits) tell(key, { status: 'queued' });
}

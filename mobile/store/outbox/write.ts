import { NO_SESSION, type ApiError } from '@/lib/api/errors';
import { newId } from '@/lib/device/ids';
import type { AppThunk } from '@/store';
import { selectIsImporting } from '@/store/imports/slice';
import { selectOpenPortfolio, selectUserId } from '@/store/session/selectors';
import type { Edit, QueuedEdit, WriteOutcome } from './edit';
import { outcomeOf, reportQueued, reportRefused } from './outcomes';
import { dropEdits, keepEdit } from './records';
import { sendEdits } from './sending';

export const MAX_QUEUED_EDITS = 500;

const QUEUE_FULL: ApiError = {
  status: 0,
  code: 'queue_full',
  message: `${MAX_QUEUED_EDITS} changes are already waiting. Connect to send them first.`,
};
const STORAGE_FULL: ApiError = {
  status: 0,
  code: 'storage_full',
  message: 'This device could not store the change. Free some space and try again.',
};

/**
 * The one path for every change: show it at once, store it, and send it in its turn.
 * Resolves with the server's verdict, or with `queued` as soon as it is clear that the verdict must wait.
 */
export const write =
  (change: Edit, showsRefusal: () => boolean = () => false): AppThunk<Promise<WriteOutcome>> =>
  async (dispatch, getState) => {
    if (!selectUserId(getState())) return { status: 'refused', error: NO_SESSION };
    const { edits } = getState().outbox;
    const edit: QueuedEdit = {
      ...change,
      key: newId(),
      // The time orders edits across browser tabs; the last position keeps the order if the clock goes back.
      position: Math.max(Date.now(), (edits.at(-1)?.position ?? 0) + 1),
      portfolioId: change.resource === 'me' ? null : (selectOpenPortfolio(getState())?.id ?? null),
      sent: false,
    };
    const outcome = outcomeOf(edit, showsRefusal);
    if (edits.length >= MAX_QUEUED_EDITS) {
      reportRefused(edit, QUEUE_FULL);
      return outcome;
    }

    try {
      await dispatch(keepEdit(edit));
    } catch {
      reportRefused(edit, STORAGE_FULL);
      await dispatch(dropEdits([edit])).catch(() => undefined);
      return outcome;
    }

    const { connection, outbox } = getState();
    if (!connection.online || outbox.stalled || selectIsImporting(getState())) reportQueued([edit]);
    if (connection.online) void dispatch(sendEdits());
    return outcome;
  };

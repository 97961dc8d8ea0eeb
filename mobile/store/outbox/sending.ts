import { isLicenceRefusal, isTemporary, UNREACHABLE, type ApiError } from '@/lib/api/errors';
import { inOneTab } from '@/lib/device/tabs';
import { vaultOf } from '@/lib/storage/vault';
import type { AppThunk } from '@/store';
import { baseQuery } from '@/store/baseQuery';
import { selectUserId } from '@/store/session/selectors';
import type { QueuedEdit } from './edit';
import { reportQueued, reportRefused, reportSaved } from './outcomes';
import { dropEdits, keepEdit } from './records';
import { attemptEnded, editsPut, sendingStarted, sendingStopped } from './slice';

const RETRY_DELAYS_MS = [500, 1_000, 2_000];

/** Sends the queue in order, and stops at the first edit that gets no verdict. */
export const sendEdits = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (!userId || getState().outbox.sending) return;
  const signedIn = (): boolean => selectUserId(getState()) === userId;
  const nextEdit = (): QueuedEdit | undefined => getState().outbox.edits.find(({ sent }) => !sent);

  dispatch(sendingStarted());
  let moving = true;
  do {
    // Storage that fails leaves the edit queued, like a server that does.
    moving = await inOneTab('outbox', async () => {
      await dispatch(adoptOtherTabsEdits(userId));
      for (let edit = nextEdit(); edit && signedIn(); edit = nextEdit()) {
        if (!(await dispatch(deliver(userId, edit)))) return false;
      }
      return true;
    }).catch(() => false);
  } while (moving && signedIn() && nextEdit());

  if (!signedIn()) return;
  reportQueued(getState().outbox.edits);
  dispatch(sendingStopped());
};

const adoptOtherTabsEdits =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const stored = await vaultOf(userId).readAll<QueuedEdit>('outbox');
    const known = new Set(getState().outbox.edits.map(({ key }) => key));
    const others = stored.filter(({ key, sent }) => !sent && !known.has(key));
    if (others.length > 0 && selectUserId(getState()) === userId) dispatch(editsPut(others));
  };

/** Resolves with whether the queue may move on. */
const deliver =
  (userId: string, queued: QueuedEdit): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const isWaiting = (): boolean => getState().outbox.edits.some(({ key }) => key === queued.key);
    const edit = await vaultOf(userId).read<QueuedEdit>('outbox', queued.key);
    if (!edit || edit.sent) {
      // Another tab sent it.
      if (isWaiting()) dispatch(editsPut([edit ?? { ...queued, sent: true }]));
      return true;
    }

    for (let retries = 0; isWaiting(); retries++) {
      const { method, path, body, key } = edit;
      const { data, error } = await baseQuery(
        { method, path, body, idempotencyKey: key },
        { dispatch, getState },
      );
      if (!isWaiting()) break;

      const stalled = error !== undefined && !isVerdict(error);
      dispatch(attemptEnded({ stalled }));
      if (!error || (method === 'DELETE' && error.status === 404)) {
        await dispatch(
          acknowledge({ ...edit, sent: true, answer: (data || undefined) as QueuedEdit['answer'] }),
        );
      } else if (!stalled) {
        reportRefused(edit, error);
        await dispatch(dropEdits([edit]));
      } else {
        reportQueued(getState().outbox.edits);
        const delay = RETRY_DELAYS_MS[retries];
        if (delay === undefined || !isTemporary(error) || error.code === UNREACHABLE.code) return false;
        await new Promise((resolve) => setTimeout(resolve, delay));
        continue;
      }
      break;
    }
    return true;
  };

/** An ended session or licence says nothing of the edit itself, which waits for the user's return. */
function isVerdict(error: ApiError): boolean {
  return !isTemporary(error) && error.status !== 401 && !isLicenceRefusal(error);
}

const acknowledge =
  (edit: QueuedEdit): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // Later edits of the record were made on top of this one, so they must not look like a conflict with it.
    const version = edit.answer?.version;
    const followers = getState().outbox.edits.filter(
      ({ key, sent, recordId, body }) =>
        version !== undefined &&
        key !== edit.key &&
        !sent &&
        recordId === edit.recordId &&
        body &&
        'baseVersion' in body,
    );
    const rebased = followers.map((follower) => ({
      ...follower,
      body: { ...follower.body, baseVersion: version },
    }));
    const stored = Promise.all([...rebased, edit].map((changed) => dispatch(keepEdit(changed))));
    reportSaved(edit);
    await stored;
  };

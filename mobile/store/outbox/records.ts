import { vaultOf } from '@/lib/storage/vault';
import type { AppThunk } from '@/store';
import { selectUserId } from '@/store/session/selectors';
import type { QueuedEdit } from './edit';
import { editsDropped, editsPut } from './slice';

// Each edit is a storage entry of its own, so two browser tabs never write over each other's.

/** Puts an edit in the queue at once, and resolves when it is also on disk. */
export const keepEdit =
  (edit: QueuedEdit): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    dispatch(editsPut([edit]));
    const vault = vaultOf(userId);
    // When storage is full the cache gives way: it can be fetched again, and an edit cannot.
    await vault.write('outbox', edit.key, edit).catch(async () => {
      await Promise.all([vault.clear('cache'), vault.write('outbox', edit.key, edit)]);
    });
  };

export const dropEdits =
  (edits: QueuedEdit[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId || edits.length === 0) return;
    const keys = edits.map(({ key }) => key);
    dispatch(editsDropped(keys));
    await vaultOf(userId).remove('outbox', keys);
  };

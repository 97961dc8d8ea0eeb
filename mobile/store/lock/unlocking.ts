import { canIdentifyOwner, promptForOwner } from '@/lib/device/biometrics';
import { vaultOf } from '@/lib/storage/vault';
import type { AppThunk } from '@/store';
import { forceSignOut } from '@/store/session/lifecycle';
import { selectUserId } from '@/store/session/selectors';
import { appUnlocked, failuresCounted } from './slice';

export const MAX_FAILURES = 5;

export const askToUnlock = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const result = await promptForOwner('Unlock Family Office');
  const userId = selectUserId(getState());
  if (!userId || result === 'cancelled') return;

  if (result === 'passed') {
    await vaultOf(userId).remove('session', ['failures']);
    dispatch(appUnlocked());
  } else if (result === 'unavailable') {
    if (!(await canIdentifyOwner()))
      await dispatch(forceSignOut('This device can no longer check who you are. Sign in again.'));
  } else {
    // A prompt gives one result however many tries it took, and the system locks out after five of them.
    const failures = result === 'lockedOut' ? MAX_FAILURES : getState().lock.failures + 1;
    if (failures >= MAX_FAILURES)
      return dispatch(forceSignOut('Unlocking failed five times. Sign in again.'));
    dispatch(failuresCounted(failures));
    await vaultOf(userId).write('session', 'failures', failures);
  }
};

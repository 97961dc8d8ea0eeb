import { send } from '@/lib/api/http';
import type { AppThunk } from '@/store';
import { refetchShown } from './cache/shown';
import { connectionLost, connectionRestored } from './connection';
import { startListening } from './listeners';
import { sendEdits } from './outbox/sending';

const PROBE_TIMEOUT_MS = 5_000;

/** Sends what is waiting and refetches what is on screen. */
export const syncNow = (): AppThunk => (dispatch) => {
  void dispatch(sendEdits());
  dispatch(refetchShown());
};

export const probeServer = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const reached = await send(getState().connection.serverUrl, {
    path: '/health',
    timeoutMs: PROBE_TIMEOUT_MS,
  }).then(
    () => true,
    () => false,
  );
  if (reached !== getState().connection.online) dispatch(reached ? connectionRestored() : connectionLost());
};

startListening({ actionCreator: connectionRestored, effect: (_action, { dispatch }) => dispatch(syncNow()) });

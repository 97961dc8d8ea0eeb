import { createAction, type Dispatch } from '@reduxjs/toolkit';
import {
  HELD_BY_IMPORT,
  NO_SESSION,
  TIMED_OUT,
  toApiError,
  UNREACHABLE,
  type ApiError,
} from '@/lib/api/errors';
import type { ApiRequest } from '@/lib/api/http';
import { sendAsUser } from '@/lib/api/sendAsUser';
import type { RootState } from '@/store';
import { connectionLost, connectionRestored } from './connection';
import { selectIsImporting } from './imports/slice';
import { selectUserId } from './session/selectors';

/** The server said no in a way that may mean the session, a membership or the licence has ended. */
export const requestRefused = createAction<{ error: ApiError; path: string }>('connection/requestRefused');

export type ApiResult = { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };

/** Every signed-in request passes here, so each one tells the app whether it is online and still allowed in. */
export async function baseQuery(
  request: ApiRequest,
  { dispatch, getState }: { dispatch: Dispatch; getState: () => unknown },
): Promise<ApiResult> {
  const state = getState as () => RootState;
  const userId = selectUserId(state());
  if (!userId) return { error: NO_SESSION };

  const beganOffline = !state().connection.online;
  const result: ApiResult = await sendAsUser(state().connection.serverUrl, userId, request).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toApiError(error) }),
  );
  if (selectUserId(state()) !== userId) return { error: NO_SESSION };

  if (request.signal?.aborted) return result;

  const { error } = result;
  // A request with its own, longer timeout has waited for more than an import.
  if (error?.code === TIMED_OUT.code && !request.timeoutMs && selectIsImporting(state()))
    return { error: HELD_BY_IMPORT };
  const answered = error?.message !== UNREACHABLE.message;
  const { online } = state().connection;
  if (!answered && online) dispatch(connectionLost());
  // An answer that was already on its way when the network went proves nothing.
  if (answered && !online && beganOffline) dispatch(connectionRestored());
  if (error && [401, 403, 404].includes(error.status))
    dispatch(requestRefused({ error, path: request.path }));
  return result;
}

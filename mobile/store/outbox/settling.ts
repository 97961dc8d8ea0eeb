import { isApiError, isTemporary } from '@/lib/api/errors';
import type { RootState } from '@/store';
import { api } from '@/store/api';
import { startListening } from '@/store/listeners';
import { sessionEnded } from '@/store/session/slice';
import { tagsChangedBy, type Tag } from '@/store/tags';
import { reportQueued } from './outcomes';
import { dropEdits } from './records';
import { sendingStopped } from './slice';

// Once a run of edits is sent, refetch what they changed. Only then stop laying them over, so that nothing flickers.
startListening({
  actionCreator: sendingStopped,
  effect: async (_action, { dispatch, getState, condition }) => {
    const sent = getState().outbox.edits.filter((edit) => edit.sent);
    if (sent.length === 0) return;
    const tags = [...new Set(sent.flatMap((edit) => edit.invalidates ?? tagsChangedBy(edit.resource)))];
    const quiet = async (): Promise<void> => {
      while (isFetching(getState())) await condition((_next, state) => !isFetching(state));
    };

    await quiet();
    dispatch(api.util.invalidateTags(tags));
    await quiet();
    if (!refetchFailed(getState(), tags)) await dispatch(dropEdits(sent));
  },
});

startListening({
  actionCreator: sessionEnded,
  effect: (_action, { getOriginalState }) => reportQueued(getOriginalState().outbox.edits),
});

// RTK Query holds an invalidation back while any request is in flight.
function isFetching({ api: { queries, mutations } }: RootState): boolean {
  return [...Object.values(queries), ...Object.values(mutations)].some(
    (entry) => entry?.status === 'pending',
  );
}

function refetchFailed(state: RootState, tags: Tag[]): boolean {
  return api.util.selectInvalidatedBy(state, tags).some(({ queryCacheKey }) => {
    const entry = state.api.queries[queryCacheKey];
    return entry?.status === 'rejected' && isApiError(entry.error) && isTemporary(entry.error);
  });
}

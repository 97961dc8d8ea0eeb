import { isApiError } from '@/lib/api/errors';
import type { AppThunk, RootState } from '@/store';
import { api } from '@/store/api';

type Entry = NonNullable<RootState['api']['queries'][string]>;

interface Refetchable {
  initiate(args: unknown, options: { subscribe: false; forceRefetch: true }): AppThunk<unknown>;
}

/** Whether a mounted screen reads this cache entry. */
export function isShown(state: RootState, cacheKey: string): boolean {
  return Object.keys(state.api.subscriptions[cacheKey] ?? {}).length > 0;
}

function shownEntries(state: RootState): Entry[] {
  return Object.entries(state.api.queries).flatMap(([key, entry]) =>
    entry && isShown(state, key) ? [entry] : [],
  );
}

/** RTK Query's own refetch on focus discards every entry that is not shown, which would empty the offline cache. */
export const refetchShown = (): AppThunk => (dispatch, getState) => {
  const endpoints = api.endpoints as Record<string, Refetchable | undefined>;
  for (const { endpointName = '', originalArgs } of shownEntries(getState())) {
    const refetch = endpoints[endpointName]?.initiate(originalArgs, { subscribe: false, forceRefetch: true });
    if (refetch) dispatch(refetch);
  }
};

/** When the oldest data on screen arrived, so that the banner never calls anything fresher than it is. */
export function selectShownAsOf(state: RootState): number | undefined {
  const times = shownEntries(state).flatMap(({ fulfilledTimeStamp }) => fulfilledTimeStamp ?? []);
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** Whether cached data is on screen because the server failed to refresh it. */
export function selectRefreshFailed(state: RootState): boolean {
  return shownEntries(state).some(
    ({ data, error }) => data !== undefined && isApiError(error) && error.status >= 500,
  );
}

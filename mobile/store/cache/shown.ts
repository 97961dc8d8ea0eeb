import { isApiError } from '@/lib/api/errors';
import type { AppThunk, RootState } from '@/store';
import { api } from '@/store/api';

type Entry = NonNullable<RootState['api']['queries'][string]>;

interface Refetchable {
  initiate(args: unknown, options: { subscribe: false; forceRefetch: true }): AppThunk<unknown>;
}

/** Whether a mounted screen reads this cache entry now. */
export const isShown =
  (cacheKey: string): AppThunk<boolean> =>
  (dispatch) =>
    (dispatch(api.util.getMiddlewareState())?.getSubscriptionCount(cacheKey) ?? 0) > 0;

/** RTK Query's own refetch on focus discards every entry that is not shown, which would empty the offline cache. */
export const refetchShown = (): AppThunk => (dispatch, getState) => {
  const endpoints = api.endpoints as Record<string, Refetchable | undefined>;
  const running = dispatch(api.util.getRunningQueriesThunk());

  function refetch(cacheKey: string): void {
    const entry = getState().api.queries[cacheKey];
    const endpoint = endpoints[entry?.endpointName ?? ''];
    if (endpoint && dispatch(isShown(cacheKey)))
      dispatch(endpoint.initiate(entry?.originalArgs, { subscribe: false, forceRefetch: true }));
  }

  for (const cacheKey of Object.keys(getState().api.queries)) {
    // An answer that is already on its way may be from before what prompted this, so another follows it.
    const earlier = running.find(({ queryCacheKey }) => queryCacheKey === cacheKey);
    if (earlier) void earlier.then(() => getState().connection.online && refetch(cacheKey));
    else refetch(cacheKey);
  }
};

/** The store's own list of subscriptions is up to half a second late, so it serves only for drawing. */
function shownEntries({ api: { queries, subscriptions } }: RootState): Entry[] {
  return Object.entries(subscriptions).flatMap(([cacheKey, readers = {}]) =>
    Object.keys(readers).length > 0 ? (queries[cacheKey] ?? []) : [],
  );
}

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

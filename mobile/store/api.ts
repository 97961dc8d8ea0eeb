import { createApi, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';
import type { ApiError } from '@/lib/api/errors';
import type { ApiRequest } from '@/lib/api/http';
import { baseQuery } from './baseQuery';
import { cacheRestored, type CachedAnswer } from './cache/actions';
import { TAGS, type Tag } from './tags';

type ApiState = CombinedState<Record<never, never>, Tag, 'api'>;

/** The one cache of server data. Each resource adds its endpoints in store/endpoints/. */
export const api = createApi({
  baseQuery: baseQuery as BaseQueryFn<ApiRequest, unknown, ApiError>,
  tagTypes: TAGS,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  // Answers are kept for offline use; cache/persistence.ts bounds them by size instead of age.
  keepUnusedDataFor: Infinity,
  extractRehydrationInfo: (action) => (cacheRestored.match(action) ? apiStateOf(action.payload) : undefined),
});

function apiStateOf(answers: CachedAnswer[]): ApiState {
  return {
    queries: Object.fromEntries(answers.map(({ cacheKey, entry }) => [cacheKey, entry])),
    mutations: {},
    provided: { keys: Object.fromEntries(answers.map((answer) => [answer.cacheKey, answer.tags])) },
  } as unknown as ApiState;
}

import type { Page } from '@family-office/core/schemas/common';
import type { View } from '@family-office/core/schemas/views';
import { api } from '@/store/api';

export const viewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getViews: build.query<View[], string>({
      query: (portfolioId) => ({ path: '/views', params: { portfolioId } }),
      transformResponse: (page: Page<View>) => page.items,
      providesTags: ['views'],
    }),
    getOthersViews: build.infiniteQuery<Page<View>, string, string>({
      infiniteQueryOptions: { initialPageParam: '0', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: portfolioId, pageParam: cursor }) => ({
        path: '/views',
        params: { portfolioId, cursor, owner: 'others' },
      }),
      providesTags: ['views'],
    }),
  }),
});

export const { useGetViewsQuery, useGetOthersViewsInfiniteQuery } = viewsApi;

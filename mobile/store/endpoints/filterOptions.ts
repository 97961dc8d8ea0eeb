import type {
  FilterLabels,
  FilterOptions,
  FilterOptionsQuery,
} from '@family-office/core/schemas/filterOptions';
import type { Filters } from '@family-office/core/schemas/filters';
import { api } from '@/store/api';

export const { useGetFilterOptionsQuery, useGetFilterLabelsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getFilterOptions: build.query<FilterOptions, FilterOptionsQuery>({
      query: (query) => ({
        path: '/filter-options',
        params: { ...query, filters: JSON.stringify(query.filters) },
      }),
      providesTags: ['reports'],
      keepUnusedDataFor: 30,
    }),
    getFilterLabels: build.query<FilterLabels, { portfolioId: string; filters: Filters }>({
      query: ({ portfolioId, filters }) => ({
        path: '/filter-labels',
        params: { portfolioId, filters: JSON.stringify(filters) },
      }),
      providesTags: ['reports'],
    }),
  }),
});

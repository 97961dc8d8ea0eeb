import { MAX_PAGE_SIZE, type Page } from '@family-office/core/schemas/common';
import type { ImportedRow, PayeeRule, UpdateImportedRow } from '@family-office/core/schemas/importedRows';
import { api } from '@/store/api';
import { LEDGER_TAGS } from '@/store/tags';
import { IMPORT_TIMEOUT_MS } from './links';

const REVIEWED_AT_ONCE = 10;

export const {
  useGetRowsToReviewQuery,
  useGetImportedRowQuery,
  useCorrectImportedRowMutation,
  useGetPayeeRulesQuery,
  useDeletePayeeRuleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getRowsToReview: build.query<Page<ImportedRow>, { portfolioId: string; linkId: string }>({
      query: (params) => ({ path: '/links/review', params: { ...params, limit: REVIEWED_AT_ONCE } }),
      providesTags: ['links'],
    }),
    getImportedRow: build.query<ImportedRow, string>({
      query: (id) => ({ path: `/links/transactions/${encodeURIComponent(id)}` }),
      // It fills a form, which must not start from an earlier answer.
      keepUnusedDataFor: 0,
    }),
    correctImportedRow: build.mutation<ImportedRow, { id: string; changes: UpdateImportedRow }>({
      query: ({ id, changes }) => ({
        method: 'PUT',
        path: `/links/transactions/${id}`,
        body: changes,
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
      invalidatesTags: LEDGER_TAGS,
    }),
    getPayeeRules: build.query<Page<PayeeRule>, string>({
      query: (portfolioId) => ({ path: '/links/rules', params: { portfolioId, limit: MAX_PAGE_SIZE } }),
      providesTags: ['links'],
    }),
    deletePayeeRule: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/links/rules/${id}`, timeoutMs: IMPORT_TIMEOUT_MS }),
      invalidatesTags: LEDGER_TAGS,
    }),
  }),
});

import { MAX_PAGE_SIZE, type Page } from '@family-office/core/schemas/common';
import type { Invitation } from '@family-office/core/schemas/members';
import type { CreatePortfolio, Portfolio } from '@family-office/core/schemas/portfolios';
import { api } from '@/store/api';

const SAMPLE_TIMEOUT_MS = 60_000;
const params = { limit: MAX_PAGE_SIZE };

// These writes are not queued: there is nothing to show of a portfolio until the server has it.
export const portfoliosApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPortfolios: build.query<Portfolio[], void>({
      query: () => ({ path: '/portfolios', params }),
      transformResponse: ({ items }: Page<Portfolio>) => items,
      providesTags: ['portfolios'],
    }),
    getInvitations: build.query<Invitation[], void>({
      query: () => ({ path: '/invitations', params }),
      transformResponse: ({ items }: Page<Invitation>) => items,
      providesTags: ['portfolios'],
    }),
    createPortfolio: build.mutation<Portfolio, { portfolio: CreatePortfolio; idempotencyKey: string }>({
      query: ({ portfolio, idempotencyKey }) => ({
        method: 'POST',
        path: '/portfolios',
        body: portfolio,
        idempotencyKey,
      }),
      invalidatesTags: ['portfolios'],
    }),
    createSample: build.mutation<Portfolio, { idempotencyKey: string }>({
      query: ({ idempotencyKey }) => ({
        method: 'POST',
        path: '/portfolios/sample',
        idempotencyKey,
        timeoutMs: SAMPLE_TIMEOUT_MS,
      }),
      invalidatesTags: ['portfolios'],
    }),
    acceptInvitation: build.mutation<Portfolio, string>({
      query: (id) => ({ method: 'POST', path: `/members/${id}/accept` }),
      invalidatesTags: ['portfolios'],
    }),
    declineInvitation: build.mutation<void, string>({
      query: (id) => ({ method: 'POST', path: `/members/${id}/decline` }),
      invalidatesTags: ['portfolios'],
    }),
  }),
});

export const {
  useGetPortfoliosQuery,
  useGetInvitationsQuery,
  useCreatePortfolioMutation,
  useCreateSampleMutation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} = portfoliosApi;

import { MAX_PAGE_SIZE, type Page } from '@family-office/core/schemas/common';
import type {
  CompleteLink,
  Link,
  LinkSession,
  LinkSessionState,
  SyncResult,
  UpdateLinkedAccount,
} from '@family-office/core/schemas/links';
import type { AppDispatch } from '@/store';
import { api } from '@/store/api';
import { LEDGER_TAGS } from '@/store/tags';

/** These requests answer only once the provider has been read. */
export const IMPORT_TIMEOUT_MS = 180_000;

const linksApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLinks: build.query<Link[], string>({
      query: (portfolioId) => ({ path: '/links', params: { portfolioId, limit: MAX_PAGE_SIZE } }),
      transformResponse: (page: Page<Link>) => page.items,
      providesTags: ['links'],
    }),
    getLinkSession: build.query<LinkSessionState, string>({
      query: (sessionId) => ({ path: `/links/session/${sessionId}` }),
      keepUnusedDataFor: 0,
    }),
    startLinkSession: build.mutation<LinkSession, { portfolioId: string; relinkId?: string }>({
      query: ({ portfolioId, relinkId }) =>
        relinkId
          ? { method: 'POST', path: `/links/${encodeURIComponent(relinkId)}/relink` }
          : { method: 'POST', path: '/links/session', body: { portfolioId } },
      invalidatesTags: (_session, _error, { relinkId }) => (relinkId ? LEDGER_TAGS : []),
    }),
    completeLink: build.mutation<SyncResult, CompleteLink>({
      query: (body) => ({ method: 'POST', path: '/links/complete', body, timeoutMs: IMPORT_TIMEOUT_MS }),
      onQueryStarted: (_body, { dispatch, queryFulfilled }) => showAtOnce(dispatch, queryFulfilled),
      invalidatesTags: LEDGER_TAGS,
    }),
    syncLink: build.mutation<SyncResult, string>({
      query: (id) => ({ method: 'POST', path: `/links/${id}/sync`, timeoutMs: IMPORT_TIMEOUT_MS }),
      onQueryStarted: (_id, { dispatch, queryFulfilled }) => showAtOnce(dispatch, queryFulfilled),
      invalidatesTags: LEDGER_TAGS,
    }),
    withdrawRelink: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/links/${id}/relink` }),
      invalidatesTags: LEDGER_TAGS,
    }),
    unlink: build.mutation<unknown, { id: string; data: 'keep' | 'delete' }>({
      query: ({ id, data }) => ({
        method: 'DELETE',
        path: `/links/${id}`,
        params: { data },
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
      invalidatesTags: LEDGER_TAGS,
    }),
    correctLinkedAccount: build.mutation<Link, { id: string; changes: UpdateLinkedAccount }>({
      query: ({ id, changes }) => ({
        method: 'PUT',
        path: `/links/accounts/${id}`,
        body: changes,
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
      onQueryStarted: (_changes, { dispatch, queryFulfilled }) => showAtOnce(dispatch, queryFulfilled),
      invalidatesTags: LEDGER_TAGS,
    }),
    stopFollowingAccount: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/links/accounts/${id}` }),
      invalidatesTags: LEDGER_TAGS,
    }),
  }),
});

/** Puts an answer into the list, so that the old state does not show again while the list is refetched. */
async function showAtOnce(
  dispatch: AppDispatch,
  answer: Promise<{ data: Link | SyncResult }>,
): Promise<void> {
  const data = (await answer.catch(() => undefined))?.data;
  if (!data) return;
  const link = 'link' in data ? data.link : data;
  dispatch(
    linksApi.util.updateQueryData('getLinks', link.portfolioId, (links) => {
      const index = links.findIndex(({ id }) => id === link.id);
      links[index < 0 ? links.length : index] = link;
    }),
  );
}

export const {
  useGetLinksQuery,
  useGetLinkSessionQuery,
  useLazyGetLinkSessionQuery,
  useStartLinkSessionMutation,
  useCompleteLinkMutation,
  useSyncLinkMutation,
  useWithdrawRelinkMutation,
  useUnlinkMutation,
  useCorrectLinkedAccountMutation,
  useStopFollowingAccountMutation,
} = linksApi;

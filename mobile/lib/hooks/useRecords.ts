import { MAX_SEARCH_LENGTH } from '@family-office/core/schemas/common';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import type { RemoteOptions } from '@/components/Fields/OptionList';
import { errorMessage } from '@/lib/api/errors';
import { inScope, newestFirst } from '@/lib/ledger/listing';
import {
  COLLECTIONS,
  useListRecordsInfiniteQuery,
  useSearchRecordsInfiniteQuery,
  type Collection,
  type Records,
  type Scope,
} from '@/store/endpoints/records';
import type { Pending } from '@/store/outbox/overlay';
import { useDebounced } from './useDebounced';
import { usePendingRows } from './usePendingEdits';
import { usePortfolio } from './usePortfolio';

export interface RecordList<Row> extends RemoteOptions {
  rows: Pending<Row>[];
  search: string;
  /** The server has answered, now or on an earlier visit. */
  loaded: boolean;
  hasMore: boolean;
  loadMore: () => void;
}

/** One of the open portfolio's lists, searched and paged by the server, with unsent edits laid over. A null scope asks nothing. */
export function useRecords<Name extends Collection>(
  collection: Name,
  scope: Scope | null = {},
): RecordList<Records[Name]> {
  const portfolioId = usePortfolio().id;
  const [search, setSearch] = useState('');
  const settledSearch = useDebounced(search.trim().slice(0, MAX_SEARCH_LENGTH));
  const words = search.trim() && settledSearch;
  const params = { portfolioId, ...scope };

  const all = useListRecordsInfiniteQuery(scope ? { collection, params } : skipToken);
  const found = useSearchRecordsInfiniteQuery(
    scope && words ? { collection, params: { ...params, search: words } } : skipToken,
  );
  const query = words ? found : all;

  const pages = query.currentData?.pages;
  const serverRows = useMemo(() => pages?.flatMap(({ items }) => items as Records[Name][]), [pages]);
  const rows = usePendingRows(COLLECTIONS[collection].tag, serverRows, {
    belongs: (row) => {
      const listed = serverRows?.some(({ id }) => id === row.id) ?? false;
      // Only the server knows what a search matches, and which holdings a grouping has.
      if (words || (collection === 'holdings' && scope?.groupingId)) return listed;
      return scope !== null && inScope(collection, scope, row);
    },
  });

  return {
    rows: newestFirst(rows),
    search,
    setSearch,
    loaded: pages !== undefined,
    loading: query.isFetching && (pages === undefined || query.isFetchingNextPage),
    hasMore: query.hasNextPage,
    error:
      query.isError && (pages === undefined || query.isFetchNextPageError)
        ? errorMessage(query.error)
        : undefined,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
    },
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}

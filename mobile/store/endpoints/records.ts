import type { Account, HistorySummary } from '@family-office/core/schemas/accounts';
import type { Page } from '@family-office/core/schemas/common';
import type { Grouping } from '@family-office/core/schemas/groupings';
import type { Holding } from '@family-office/core/schemas/holdings';
import type { Benchmark, BenchmarkClose, FxRate } from '@family-office/core/schemas/marketData';
import type { Transaction } from '@family-office/core/schemas/transactions';
import type { Valuation } from '@family-office/core/schemas/valuations';
import type { ApiRequest } from '@/lib/api/http';
import { api } from '../api';
import type { Tag } from '../tags';

/** The ledger's resources, which the server lists, pages and edits all in one way. */
export interface Records {
  accounts: Account;
  holdings: Holding;
  valuations: Valuation;
  transactions: Transaction;
  groupings: Grouping;
  fxRates: FxRate;
  benchmarks: Benchmark;
  benchmarkCloses: BenchmarkClose;
}

export type Collection = keyof Records;
export type AnyRecord = Records[Collection];

export const COLLECTIONS: Record<
  Collection,
  { path: string; createPath?: string; tag: Tag; pageSize: number }
> = {
  // Accounts are grouped on the device, which takes all of them.
  accounts: { path: '/accounts', tag: 'accounts', pageSize: 500 },
  holdings: { path: '/holdings', tag: 'holdings', pageSize: 100 },
  valuations: { path: '/valuations', tag: 'valuations', pageSize: 50 },
  transactions: { path: '/transactions', tag: 'transactions', pageSize: 50 },
  groupings: { path: '/groupings', tag: 'groupings', pageSize: 100 },
  fxRates: { path: '/fx-rates', tag: 'fxRates', pageSize: 50 },
  benchmarks: { path: '/benchmarks', tag: 'benchmarks', pageSize: 500 },
  benchmarkCloses: { path: '/benchmark-closes', createPath: '/benchmarks', tag: 'benchmarks', pageSize: 50 },
};

/** A list's query parameters. Most are also fields of its rows. */
export type Scope = Record<string, string | undefined>;

export interface ListRequest {
  collection: Collection;
  params: Scope;
}

interface RecordRequest {
  collection: Collection;
  id: string;
}

function pageRequest({ collection, params }: ListRequest, cursor: string | null = null): ApiRequest {
  const { path, pageSize } = COLLECTIONS[collection];
  return {
    path: collection === 'benchmarkCloses' ? `/benchmarks/${params.benchmarkId}/closes` : path,
    params: { ...params, limit: pageSize, cursor: cursor ?? undefined },
  };
}

export const recordPath = ({ collection, id }: RecordRequest): string =>
  `${COLLECTIONS[collection].path}/${encodeURIComponent(id)}`;

const providesTags = (
  _answer: unknown,
  _error: unknown,
  { collection }: { collection: Collection },
): Tag[] => [COLLECTIONS[collection].tag];

const pagedList = {
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page: Page<unknown>) => page.nextCursor,
  },
  query: ({ queryArg, pageParam }: { queryArg: ListRequest; pageParam: string | null }) =>
    pageRequest(queryArg, pageParam),
  providesTags,
};

export const recordsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRecords: build.infiniteQuery<Page<AnyRecord>, ListRequest, string | null>(pagedList),
    /** Apart from `listRecords`, so that searches do not crowd the offline cache. */
    searchRecords: build.infiniteQuery<Page<AnyRecord>, ListRequest, string | null>({
      ...pagedList,
      keepUnusedDataFor: 30,
    }),
    lookUpRecords: build.query<Page<AnyRecord>, ListRequest>({
      query: (request) => pageRequest(request),
      keepUnusedDataFor: 0,
    }),
    getRecord: build.query<AnyRecord, RecordRequest>({
      query: (request) => ({ path: recordPath(request) }),
      providesTags,
      keepUnusedDataFor: 30,
    }),
    getHistorySummary: build.query<HistorySummary, RecordRequest>({
      query: (request) => ({ path: `${recordPath(request)}/summary` }),
      providesTags,
    }),
  }),
});

export const {
  useListRecordsInfiniteQuery,
  useSearchRecordsInfiniteQuery,
  useLazyLookUpRecordsQuery,
  useGetRecordQuery,
  useGetHistorySummaryQuery,
} = recordsApi;

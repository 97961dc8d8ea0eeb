import type { Page } from '@family-office/core/schemas/common';
import type {
  HoldingsDrill,
  TransactionsDrill,
  ValuationsDrill,
} from '@family-office/core/schemas/drillDowns';
import type { Home } from '@family-office/core/schemas/home';
import type { Report } from '@family-office/core/schemas/reports';
import type { ApiRequest } from '@/lib/api/http';
import type { ReportRequest } from '@/lib/reports/request';
import { api } from '@/store/api';

export interface RowRequest extends ReportRequest {
  periodIndex: number;
  /** A group's key, or empty for "Unassigned". Left out for the total. */
  group?: string;
}

export interface HoldingRequest extends ReportRequest {
  periodIndex: number;
  holdingId: string;
}

type Cursor = string | null;

const DRILL_PAGE_SIZE = 50;

const DRILL_DOWN = {
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page: Page<unknown>) => page.nextCursor,
  },
  providesTags: ['reports' as const],
  // Drill-downs are many and seldom reopened, so they leave the device's cache to the reports.
  keepUnusedDataFor: 0,
};

const pageOf =
  (list: string) =>
  ({
    queryArg: { widgetType, ...params },
    pageParam,
  }: {
    queryArg: ReportRequest;
    pageParam: Cursor;
  }): ApiRequest => ({
    path: `/reports/${widgetType}/${list}`,
    params: { ...params, limit: DRILL_PAGE_SIZE, cursor: pageParam ?? undefined },
  });

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query<Home, string>({
      query: (portfolioId) => ({ path: '/home', params: { portfolioId, compact: 1 } }),
      providesTags: ['views', 'reports'],
    }),
    getReport: build.query<Report, ReportRequest>({
      query: ({ widgetType, ...params }) => ({ path: `/reports/${widgetType}`, params }),
      providesTags: ['reports'],
    }),
    getRowHoldings: build.infiniteQuery<HoldingsDrill, RowRequest, Cursor>({
      ...DRILL_DOWN,
      query: pageOf('holdings'),
    }),
    getRowTransactions: build.infiniteQuery<TransactionsDrill, RowRequest, Cursor>({
      ...DRILL_DOWN,
      query: pageOf('transactions'),
    }),
    getHoldingValuations: build.infiniteQuery<ValuationsDrill, HoldingRequest, Cursor>({
      ...DRILL_DOWN,
      query: pageOf('valuations'),
    }),
    exportReport: build.mutation<string, ReportRequest>({
      query: ({ widgetType, ...params }) => ({
        path: `/reports/${widgetType}/table`,
        params,
        responseType: 'text',
      }),
    }),
  }),
});

export const {
  useGetHomeQuery,
  useGetRowHoldingsInfiniteQuery,
  useGetRowTransactionsInfiniteQuery,
  useGetHoldingValuationsInfiniteQuery,
  useExportReportMutation,
} = reportsApi;

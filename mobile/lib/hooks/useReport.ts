import type { Report } from '@family-office/core/schemas/reports';
import { haveSameReport, reportRequestOf, type ReportSettings } from '@/lib/reports/request';
import { reportsApi, useGetReportQuery } from '@/store/endpoints/reports';

export interface ReportState {
  report: Report | undefined;
  /** Set only when there is no report to show. */
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** A view's report. Home's copy serves while it is the fresher one, so a card opens at once, and offline. */
export function useReport(settings: ReportSettings): ReportState {
  const request = reportRequestOf(settings);
  // Selected narrowly, so that a refresh redraws nothing until it brings something new.
  const { refetch, ...own } = useGetReportQuery(request, {
    selectFromResult: ({ currentData, fulfilledTimeStamp, error, isFetching }) => ({
      report: currentData,
      arrivedAt: fulfilledTimeStamp ?? 0,
      error: isFetching ? undefined : error,
    }),
  });
  const { onHome } = reportsApi.endpoints.getHome.useQueryState(settings.portfolioId, {
    selectFromResult: ({ currentData, fulfilledTimeStamp = 0 }) => ({
      onHome:
        !own.report || fulfilledTimeStamp > own.arrivedAt
          ? currentData?.items.find(({ view }) => haveSameReport(view, settings))?.report
          : undefined,
    }),
  });

  const report = onHome ?? own.report;
  return { report, error: report ? undefined : own.error, refetch };
}

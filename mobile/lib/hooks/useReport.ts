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
  const own = useGetReportQuery(reportRequestOf(settings));
  const home = reportsApi.endpoints.getHome.useQueryState(settings.portfolioId);

  const onHome = home.currentData?.items.find(({ view }) => haveSameReport(view, settings))?.report;
  const homeIsFresher = (home.fulfilledTimeStamp ?? 0) > (own.fulfilledTimeStamp ?? 0);
  const report = onHome && (homeIsFresher || !own.currentData) ? onHome : own.currentData;

  return { report, error: report || own.isFetching ? undefined : own.error, refetch: own.refetch };
}

import type { Report } from '@family-office/core/schemas/reports';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { haveSameReport, reportRequestOf, type ReportSettings } from '@/lib/reports/request';
import { reportsApi } from '@/store/endpoints/reports';

const { getHome, getReport } = reportsApi.endpoints;

export interface ReportState {
  report: Report | undefined;
  /** Set only when there is no report to show. */
  error: unknown;
  refetch: () => Promise<unknown>;
}

/**
 * A view's report. Home's copy serves while it is the fresher one, so a card opens at once, and offline.
 * A report that the device already has is refreshed once `settled` has caught up with `settings`.
 */
export function useReport(settings: ReportSettings, settled = settings): ReportState {
  // Selected narrowly, so that a refresh redraws nothing until it brings something new.
  const { onHome, homeArrivedAt } = getHome.useQueryState(settings.portfolioId, {
    selectFromResult: ({ currentData, fulfilledTimeStamp = 0 }) => {
      const onHome =
        currentData?.items.find(({ view }) => haveSameReport(view, settings))?.report ?? undefined;
      return { onHome, homeArrivedAt: onHome ? fulfilledTimeStamp : 0 };
    },
  });
  const { own, error } = getReport.useQueryState(reportRequestOf(settings), {
    selectFromResult: ({ currentData, fulfilledTimeStamp = 0, error, isFetching }) => ({
      own: fulfilledTimeStamp >= homeArrivedAt ? currentData : undefined,
      error: isFetching ? undefined : error,
    }),
  });

  const report = useMemo(
    () => (own ? copyWithStructuralSharing<Report>(onHome, own) : onHome),
    [onHome, own],
  );
  const { refetch } = getReport.useQuerySubscription(reportRequestOf(report ? settled : settings));
  return { report, error: report ? undefined : error, refetch };
}

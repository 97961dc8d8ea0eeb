import type { View } from '@family-office/core/schemas/views';
import type { Period } from '@family-office/core/schemas/widgets';
import { useDeferredValue, useMemo } from 'react';
import { useReport, type ReportState } from './useReport';
import { useStateFor } from './useStateFor';

export interface ExploredReport extends ReportState {
  /** The view with the period length that is on screen. */
  settings: View;
  selectPeriod: (period: Period) => void;
}

/** A view's report as the user explores it. The period length is not saved, and ends with the view. */
export function useExploredReport(view: View): ExploredReport {
  const [period, selectPeriod] = useStateFor(`${view.id} ${view.period}`, view.period);
  const settings = useMemo(() => ({ ...view, period }), [view, period]);
  const { report, error, refetch } = useReport(settings, useDeferredValue(settings));

  return useMemo(
    () => ({ report, error, refetch, settings, selectPeriod }),
    [report, error, refetch, settings, selectPeriod],
  );
}

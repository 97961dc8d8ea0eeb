import { PERIOD_COUNT } from '@family-office/core/calendar/periods';
import type { View } from '@family-office/core/schemas/views';
import type { Period } from '@family-office/core/schemas/widgets';
import { useCallback, useMemo, useState } from 'react';
import { useReport, type ReportState } from './useReport';

export interface ExploredReport extends ReportState {
  /** The view with the period length that is on screen. */
  settings: View;
  /** The selected period. */
  index: number;
  selectIndex: (index: number) => void;
  selectPeriod: (period: Period) => void;
}

const LATEST = PERIOD_COUNT - 1;

/** A view's report as the user explores it. The choices here are not saved, and end with the view. */
export function useExploredReport(view: View): ExploredReport {
  const opening = { subject: `${view.id} ${view.period}`, period: view.period, index: LATEST };
  const [choice, setChoice] = useState(opening);
  const isCurrent = choice.subject === opening.subject;
  if (!isCurrent) setChoice(opening);
  const { period, index } = isCurrent ? choice : opening;

  const settings = useMemo(() => ({ ...view, period }), [view, period]);
  const { report, error, refetch } = useReport(settings);
  const selectIndex = useCallback(
    (to: number) => setChoice((last) => (last.index === to ? last : { ...last, index: to })),
    [],
  );
  const selectPeriod = useCallback(
    (to: Period) => setChoice((last) => ({ ...last, period: to, index: LATEST })),
    [],
  );

  return useMemo(
    () => ({ report, error, refetch, settings, index, selectIndex, selectPeriod }),
    [report, error, refetch, settings, index, selectIndex, selectPeriod],
  );
}

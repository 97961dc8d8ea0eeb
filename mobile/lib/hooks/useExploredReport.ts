import { PERIOD_COUNT } from '@family-office/core/calendar/periods';
import type { View } from '@family-office/core/schemas/views';
import type { Period } from '@family-office/core/schemas/widgets';
import { useCallback, useState } from 'react';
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

  const settings = { ...view, period };
  return {
    ...useReport(settings),
    settings,
    index,
    selectIndex: useCallback(
      (to) => setChoice((last) => (last.index === to ? last : { ...last, index: to })),
      [],
    ),
    selectPeriod: (to) => setChoice((last) => ({ ...last, period: to, index: LATEST })),
  };
}

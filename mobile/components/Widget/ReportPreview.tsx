import type { ReactElement } from 'react';
import type { ReportState } from '@/lib/hooks/useReport';
import { latestIndex } from '@/lib/reports/periods';
import { warningsAt } from '@/lib/reports/warnings';
import { ReportSummary } from './ReportSummary';
import { SummaryPlaceholder } from './SummaryPlaceholder';
import { WarningBadges } from './WarningBadges';

/** A summary with its warnings, for a view that is not saved yet. */
export function ReportPreview({
  report,
  brief = true,
  ...state
}: ReportState & { brief?: boolean }): ReactElement {
  if (!report) return <SummaryPlaceholder {...state} />;
  return (
    <>
      <ReportSummary report={report} brief={brief} />
      <WarningBadges warnings={warningsAt(report, latestIndex(report))} />
    </>
  );
}

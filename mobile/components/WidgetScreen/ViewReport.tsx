import { PERIODS } from '@family-office/core/schemas/widgets';
import { PERIOD_LABELS } from '@family-office/core/views/labels';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { FilterChips } from '@/components/Filters/FilterChips';
import { Card } from '@/components/Kit/Card';
import { Segments } from '@/components/Kit/Segments';
import { AssetsAndLiabilities } from '@/components/Widget/AssetsAndLiabilities';
import { PeriodHeadline } from '@/components/Widget/PeriodHeadline';
import { ReportChart } from '@/components/Widget/ReportChart';
import { SummaryPlaceholder } from '@/components/Widget/ReportPreview';
import { WarningNotices } from '@/components/Widget/WarningNotices';
import { editorHref } from '@/lib/editorHref';
import type { ExploredReport } from '@/lib/hooks/useExploredReport';
import { emptinessOf } from '@/lib/reports/emptiness';
import { warningsAt } from '@/lib/reports/warnings';
import { Breakdown } from './Breakdown';
import { EmptyReport } from './EmptyReport';
import { PeriodsTable } from './PeriodsTable';
import { CHART_HEIGHT, LOW_CHART_HEIGHT, styles } from './style';

const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

interface ViewReportProps {
  explored: ExploredReport;
  isOwn: boolean;
}

export const ViewReport = memo(function ViewReport({ explored, isOwn }: ViewReportProps) {
  const { report, settings, index, selectPeriod } = explored;
  const onEdit = isOwn ? () => router.push(editorHref({ viewId: settings.id })) : undefined;
  // A new view's headline and chart paint first. Until its tables follow, the last view's are kept out of sight.
  const tablesAreDue = useDeferredValue(settings.id, '') !== settings.id;

  return (
    <>
      <Card testID="headline-card" style={styles.headlineCard}>
        <Overview explored={explored} onEdit={onEdit} />
        <Segments label="Period" options={PERIOD_OPTIONS} value={settings.period} onChange={selectPeriod} />
      </Card>
      <FilterChips view={settings} onPress={onEdit} wrap />
      {report && (
        <WarningNotices
          warnings={warningsAt(report, index)}
          benchmark={report.benchmark ?? undefined}
          onEditFilters={onEdit}
        />
      )}
      <View style={[styles.page, tablesAreDue && styles.hidden]}>
        <Tables explored={explored} isDue={tablesAreDue} />
      </View>
    </>
  );
});

function Overview({ explored, onEdit }: { explored: ExploredReport; onEdit?: () => void }): ReactElement {
  const { report, index, selectIndex } = explored;
  if (!report) {
    return (
      <View style={styles.overviewPlaceholder}>
        <SummaryPlaceholder error={explored.error} refetch={explored.refetch} />
      </View>
    );
  }
  const emptiness = emptinessOf(report);
  if (emptiness) return <EmptyReport report={report} emptiness={emptiness} onEdit={onEdit} />;
  const height = report.widgetType === 'net_worth' ? LOW_CHART_HEIGHT : CHART_HEIGHT;
  return (
    <>
      <PeriodHeadline report={report} index={index} />
      <AssetsAndLiabilities report={report} index={index} />
      <ReportChart report={report} height={height} detailed selected={index} onSelect={selectIndex} />
    </>
  );
}

/** Market value leads with the periods, and every other widget with the selected period's breakdown. */
const Tables = memo(
  function Tables({ explored, isDue }: { explored: ExploredReport; isDue: boolean }) {
    const { report, index, selectIndex } = explored;
    if (isDue || !report || emptinessOf(report)) return null;
    const periods = <PeriodsTable report={report} selected={index} onSelect={selectIndex} />;
    const periodsLead = report.widgetType === 'market_value';
    return (
      <>
        {periodsLead && periods}
        <Breakdown explored={explored} report={report} />
        {!periodsLead && periods}
      </>
    );
  },
  (_last, next) => next.isDue,
);

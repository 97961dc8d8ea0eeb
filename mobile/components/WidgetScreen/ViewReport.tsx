import { PERIOD_COUNT } from '@family-office/core/calendar/periods';
import { PERIOD_OPTIONS } from '@family-office/core/views/labels';
import { router } from 'expo-router';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { FilterChips } from '@/components/Filters/FilterChips';
import { Card } from '@/components/Kit/Card';
import { Segments } from '@/components/Kit/Segments';
import { ShareSheet } from '@/components/Sharing/ShareSheet';
import { AssetsAndLiabilities } from '@/components/Widget/AssetsAndLiabilities';
import { PeriodHeadline } from '@/components/Widget/PeriodHeadline';
import { ReportChart } from '@/components/Widget/ReportChart';
import { SummaryPlaceholder } from '@/components/Widget/SummaryPlaceholder';
import { WarningNotices } from '@/components/Widget/WarningNotices';
import { editorHref } from '@/lib/editorHref';
import type { ExploredReport } from '@/lib/hooks/useExploredReport';
import { useStateFor } from '@/lib/hooks/useStateFor';
import { emptinessOf } from '@/lib/reports/emptiness';
import { warningsAt } from '@/lib/reports/warnings';
import { EmptyReport } from './EmptyReport';
import { CHART_HEIGHT, LOW_CHART_HEIGHT, styles } from './style';
import { Tables } from './Tables';

interface ViewReportProps {
  explored: ExploredReport;
  isOwn: boolean;
  isSharing: boolean;
  onShared: () => void;
}

/** Keeps the selected period, so that a finger sliding along the chart redraws nothing outside it. */
export const ViewReport = memo(function ViewReport({
  explored,
  isOwn,
  isSharing,
  onShared,
}: ViewReportProps) {
  const { report, settings, selectPeriod } = explored;
  const [index, selectIndex] = useStateFor(`${settings.id} ${settings.period}`, PERIOD_COUNT - 1);
  const edit = useCallback(() => router.push(editorHref({ viewId: settings.id })), [settings.id]);
  const onEdit = isOwn ? edit : undefined;

  function overview(): ReactElement {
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

  return (
    <>
      <Card testID="headline-card" style={styles.headlineCard}>
        {overview()}
        <Segments label="Period" options={PERIOD_OPTIONS} value={settings.period} onChange={selectPeriod} />
      </Card>
      <FilterChips view={settings} onPress={onEdit} />
      {report && (
        <WarningNotices
          warnings={warningsAt(report, index)}
          benchmark={report.benchmark ?? undefined}
          onEditFilters={onEdit}
        />
      )}
      {report && !emptinessOf(report) && (
        <Tables settings={settings} report={report} index={index} onSelect={selectIndex} />
      )}
      {report && isSharing && <ShareSheet view={settings} report={report} index={index} onClose={onShared} />}
    </>
  );
});

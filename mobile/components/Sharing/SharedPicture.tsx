import { formatDay } from '@family-office/core/format/dates';
import type { Report } from '@family-office/core/schemas/reports';
import type { View as SavedView } from '@family-office/core/schemas/views';
import { describeCoverage, describeFilters } from '@family-office/core/views/describe';
import { WIDGET_LABELS } from '@family-office/core/views/labels';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Kit/Text';
import { AssetsAndLiabilities } from '@/components/Widget/AssetsAndLiabilities';
import { FactLine } from '@/components/Widget/FactLine';
import { GroupRow } from '@/components/Widget/GroupRow';
import { PeriodHeadline } from '@/components/Widget/PeriodHeadline';
import { ReportChart } from '@/components/Widget/ReportChart';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useTargetNames } from '@/lib/hooks/useTargetNames';
import { emptinessOf } from '@/lib/reports/emptiness';
import { groupsInOrder } from '@/lib/reports/groups';
import { periodAt } from '@/lib/reports/periods';
import { warningsAt } from '@/lib/reports/warnings';
import { colors, spacing } from '@/lib/theme';

const CHART_HEIGHT = 140;
const GROUPS_SHOWN = 7;

export interface SharedPictureProps {
  view: SavedView;
  report: Report;
  /** The selected period. */
  index: number;
}

/** A view for someone who cannot ask questions of it: it says whose, as of when, how much of it, and what is amiss. */
export function SharedPicture({
  ref,
  view,
  report,
  index,
}: SharedPictureProps & { ref: Ref<View> }): ReactElement {
  const portfolio = usePortfolio();
  const { coverage } = report;
  const filters = describeFilters(view.filters, useTargetNames(view.filters));
  const emptiness = emptinessOf(report);

  return (
    <View ref={ref} testID="shared-picture" collapsable={false} style={styles.picture}>
      <View>
        <Text variant="title">{view.name}</Text>
        <FactLine>
          {portfolio.name}
          {WIDGET_LABELS[report.widgetType]}
          {`as of ${formatDay(report.asOf, 'long')}`}
        </FactLine>
      </View>
      {emptiness ? (
        <Text tone="secondary">{emptiness.message}</Text>
      ) : (
        <Figures report={report} index={index} />
      )}
      {warningsAt(report, index).map(({ message }) => (
        <Text key={message} variant="caption" tone="warning">
          Note: {message}
        </Text>
      ))}
      <FactLine>
        {`In ${report.currency}`}
        {filters.map(({ text }) => text)}
        {coverage.matched < coverage.available && describeCoverage(coverage)}
        {report.widgetType === 'performance' && 'Simple Dietz returns'}
      </FactLine>
    </View>
  );
}

function Figures({ report, index }: Omit<SharedPictureProps, 'view'>): ReactElement {
  const { groupBy } = report;
  const groups = groupsInOrder(report, periodAt(report, index));
  return (
    <>
      <PeriodHeadline report={report} index={index} />
      <AssetsAndLiabilities report={report} index={index} />
      <ReportChart report={report} height={CHART_HEIGHT} detailed selected={index} />
      {groupBy && (
        <View>
          {groups.slice(0, GROUPS_SHOWN).map((group) => (
            <GroupRow key={group.key ?? ''} report={report} groupBy={groupBy} group={group} />
          ))}
          {groups.length > GROUPS_SHOWN && (
            <Text variant="caption">and {groups.length - GROUPS_SHOWN} more</Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.page },
});

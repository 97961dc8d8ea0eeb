import type { Report, ReportPeriod } from '@family-office/core/schemas/reports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { groupAppearance, groupsOverlap } from '@/lib/reports/groups';
import { styles } from './style';

/** A smaller share would be thinner than the gaps between the parts. */
const SMALLEST_SHARE = 0.005;

/** One bar, split between the groups. */
export function ShareBar({ report, period }: { report: Report; period: ReportPeriod }): ReactElement | null {
  const { widgetType, groupBy } = report;
  const parts = period.groups.filter(({ share }) => Number(share) >= SMALLEST_SHARE);
  if (!groupBy || widgetType === 'performance' || groupsOverlap(report) || parts.length < 2) return null;

  return (
    <View aria-hidden style={styles.shares}>
      {parts.map((group, place) => (
        <View
          key={place}
          style={{ flex: Number(group.share) * 100, backgroundColor: groupAppearance(group, groupBy).color }}
        />
      ))}
    </View>
  );
}

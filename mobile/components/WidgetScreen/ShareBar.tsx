import type { Report, ReportPeriod } from '@family-office/core/schemas/reports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sharesOf } from '@/lib/reports/groups';
import { styles } from './style';

/** One bar, split between the groups. */
export function ShareBar({ report, period }: { report: Report; period: ReportPeriod }): ReactElement | null {
  const parts = sharesOf(report, period);
  if (parts.length < 2) return null;
  return (
    <View aria-hidden style={styles.shares}>
      {parts.map(({ share, color }, place) => (
        <View key={place} style={{ flex: share * 100, backgroundColor: color }} />
      ))}
    </View>
  );
}

import type { Warning } from '@family-office/core/schemas/warnings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Kit/Badge';
import { badgesOf, isGrave } from '@/lib/reports/warnings';
import { spacing } from '@/lib/theme';

interface WarningBadgesProps {
  warnings: Warning[];
  onPress?: (warning: Warning) => void;
}

export function WarningBadges({ warnings, onPress }: WarningBadgesProps): ReactElement | null {
  if (warnings.length === 0) return null;
  return (
    <View style={styles.badges}>
      {badgesOf(warnings).map(({ label, first }) => (
        <Badge
          key={first.code}
          label={label}
          icon={isGrave(first) ? 'warning-outline' : 'time-outline'}
          tone={isGrave(first) ? 'warning' : 'neutral'}
          onPress={onPress && (() => onPress(first))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';
import { Text } from './Text';

/** One step of a long job, and the part of the bar that it fills. */
export interface ProgressStep {
  label: string;
  from: number;
  to: number;
}

export function ProgressBar({
  step: { label, from, to },
  done = 0,
  total = 0,
}: {
  step: ProgressStep;
  done?: number;
  total?: number;
}): ReactElement {
  const share = total ? Math.min(1, done / total) : 0;
  const percent = Math.round(100 * (from + (to - from) * share));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.block}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption">{label}…</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, paddingVertical: spacing.sm },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.hairline },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
});

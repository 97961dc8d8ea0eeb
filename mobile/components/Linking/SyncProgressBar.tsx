import type { SyncProgress } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Kit/Text';
import { colors, radius, spacing } from '@/lib/theme';

const STEPS = {
  connecting: { label: 'Connecting to the provider', from: 0.05, to: 0.05 },
  fetching: { label: 'Fetching balances and transactions', from: 0.05, to: 0.6 },
  recording: { label: 'Checking for duplicates', from: 0.6, to: 0.75 },
  importing: { label: 'Adding accounts and holdings', from: 0.75, to: 1 },
};

export function SyncProgressBar({ progress }: { progress: SyncProgress | null }): ReactElement {
  const { label, from, to } = STEPS[progress?.step ?? 'connecting'];
  const share = progress?.total ? Math.min(1, progress.done / progress.total) : 0;
  const percent = Math.round(100 * (from + (to - from) * share));
  return (
    <View accessible role="progressbar" accessibilityLabel={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={styles.block}>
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

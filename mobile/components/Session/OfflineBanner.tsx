import { formatCount } from '@family-office/core/format/amounts';
import { formatInstant } from '@family-office/core/format/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Kit/Icon';
import { Text } from '@/components/Kit/Text';
import { useOnline } from '@/lib/hooks/useOnline';
import { colors, radius, spacing } from '@/lib/theme';
import { selectRefreshFailed, selectShownAsOf } from '@/store/cache/shown';
import { useAppSelector } from '@/store/hooks';
import { selectUnsentCount } from '@/store/outbox/slice';

/** Says when the screen's data may be old, and when edits are held up. Draws nothing while all is well. */
export function OfflineBanner(): ReactElement | null {
  const online = useOnline();
  const refreshFailed = useAppSelector(selectRefreshFailed);
  const stale = !online || refreshFailed;
  const asOf = useAppSelector((state) => (stale ? selectShownAsOf(state) : undefined));
  const waiting = useAppSelector((state) => (stale || state.outbox.stalled ? selectUnsentCount(state) : 0));
  if (!stale && waiting === 0) return null;

  const cause = online ? "Can't refresh" : 'Offline';
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.warning} />
      {stale && (
        <Text variant="label" tone="primary" medium>
          {asOf ? `${cause} – as of ${formatInstant(asOf)}` : cause}
        </Text>
      )}
      {waiting > 0 && <Text variant="label">{`${formatCount(waiting, 'change')} waiting`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.raised,
  },
});

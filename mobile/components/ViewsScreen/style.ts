import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';

const TILE_GAP = 6;

export const styles = StyleSheet.create({
  runHeader: { paddingBottom: spacing.sm },
  card: {
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    userSelect: 'none',
  },
  lifted: {
    borderColor: colors.accent,
    backgroundColor: colors.raised,
    boxShadow: `0 10px 24px ${colors.scrim}`,
  },
  swipeable: { overflow: 'visible', marginBottom: spacing.sm },
  bookmarkTray: { width: 92, flexDirection: 'row', paddingRight: TILE_GAP },
  actionTray: { width: 148, flexDirection: 'row', gap: TILE_GAP, paddingLeft: TILE_GAP },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.row - 2 },
  accentTile: { backgroundColor: colors.accent },
  dangerTile: { backgroundColor: colors.danger },
  hint: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm, textAlign: 'center' },
  others: { gap: spacing.sm },
  done: { paddingHorizontal: spacing.xs },
});

import { StyleSheet } from 'react-native';
import { colors, spacing, TOUCH_TARGET } from '@/lib/theme';

export const styles = StyleSheet.create({
  slot: { paddingBottom: spacing.md },
  card: { padding: 0 },
  lifted: { borderColor: colors.accent, backgroundColor: colors.raised },
  face: { minHeight: TOUCH_TARGET, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  below: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: 2,
    paddingRight: TOUCH_TARGET - spacing.sm,
  },
  title: { flexShrink: 1 },
  menu: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  footer: { gap: spacing.xs },
  updated: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});

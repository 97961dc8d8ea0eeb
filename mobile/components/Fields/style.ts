import { StyleSheet } from 'react-native';
import { colors, fonts, spacing, TOUCH_TARGET } from '@/lib/theme';

export const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingTop: spacing.xs },
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.handle,
  },
  focusedLine: { borderBottomColor: colors.accentText },
  invalidLine: { borderBottomColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  opener: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, fontSize: 17, lineHeight: 23 },
  chips: { paddingVertical: 6 },
  pair: { flexDirection: 'row', gap: spacing.lg },
  half: { flex: 1, minWidth: 0 },
  options: { height: 380, flexGrow: 0, flexShrink: 1 },
  fewOptions: { flexGrow: 0, flexShrink: 1 },
  note: { paddingVertical: spacing.lg, textAlign: 'center' },
  lastButton: { paddingTop: spacing.md },
});

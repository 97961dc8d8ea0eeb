import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  // A list is virtualised by row, so each row draws its own slice of the card.
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstSlice: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSlice: {
    marginBottom: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  sectionLine: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  figure: { maxWidth: '70%', alignItems: 'flex-end' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginBottom: -spacing.sm },
  fact: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  factValue: { flex: 1, textAlign: 'right' },
});

import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  summary: { gap: 2, paddingBottom: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  // The list's rows are drawn one by one, so each draws its own stretch of the card.
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstItem: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  none: { paddingHorizontal: spacing.xs },
});

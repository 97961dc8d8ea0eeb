import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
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

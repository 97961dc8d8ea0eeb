import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  summary: { gap: 2, paddingBottom: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  none: { paddingHorizontal: spacing.xs },
});

import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
});

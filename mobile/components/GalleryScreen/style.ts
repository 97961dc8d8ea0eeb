import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  offers: { gap: spacing.md, paddingTop: spacing.sm },
  ownCard: { paddingVertical: spacing.sm },
});

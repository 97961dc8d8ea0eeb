import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  answers: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  form: { gap: spacing.lg },
});

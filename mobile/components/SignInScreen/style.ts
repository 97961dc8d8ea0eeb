import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

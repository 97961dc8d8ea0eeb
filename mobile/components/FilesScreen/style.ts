import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  counts: { flexDirection: 'row', gap: spacing.md },
  count: { flex: 1 },
  problem: { flexDirection: 'row', gap: spacing.md },
  line: { minWidth: 56 },
  cause: { flex: 1 },
});

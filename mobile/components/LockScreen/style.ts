import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({ actions: { gap: spacing.sm } });

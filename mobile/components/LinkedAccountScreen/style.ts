import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({ stack: { gap: spacing.sm } });

import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({ below: { gap: spacing.sm, paddingTop: spacing.sm } });

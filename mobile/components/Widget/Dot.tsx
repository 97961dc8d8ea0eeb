import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/lib/theme';

export const Dot = memo(function Dot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
});

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: radius.pill } });

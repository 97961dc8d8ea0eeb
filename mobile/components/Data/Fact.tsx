import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Kit/Text';
import { styles } from './style';

/** A label and its value on one line. Left out when there is no value. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement | null {
  if (!children) return null;
  return (
    <View style={styles.fact}>
      <Text variant="label">{label}</Text>
      <Text variant="label" tone="primary" style={styles.factValue}>
        {children}
      </Text>
    </View>
  );
}

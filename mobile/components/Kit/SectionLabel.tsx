import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="overline" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Kit/Icon';
import { RoundIcon } from '@/components/Kit/RoundIcon';
import { Text } from '@/components/Kit/Text';
import { spacing } from '@/lib/theme';

export function Brand({ icon = 'pie-chart', message }: { icon?: IconName; message?: string }): ReactElement {
  return (
    <View style={styles.brand}>
      <RoundIcon name={icon} size={64} />
      <Text variant="figure" role="heading" style={styles.words}>
        Family Office
      </Text>
      {message ? (
        <Text tone="secondary" aria-live="polite" style={styles.words}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm },
  words: { textAlign: 'center' },
});

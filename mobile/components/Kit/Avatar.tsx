import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/lib/theme';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View style={styles.disc} aria-hidden>
      <Text variant="heading" tone="onAccent" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});

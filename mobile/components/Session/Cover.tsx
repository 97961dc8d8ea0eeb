import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/lib/theme';
import { Brand } from './Brand';

/** What the app switcher shows in place of the figures. */
export function Cover(): ReactElement {
  return (
    <View testID="cover" accessibilityViewIsModal style={styles.cover}>
      <Brand />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFillObject, justifyContent: 'center', backgroundColor: colors.page },
});

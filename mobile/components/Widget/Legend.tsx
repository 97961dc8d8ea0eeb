import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Series } from '@/components/Charts/plot';
import { Text } from '@/components/Kit/Text';
import { spacing } from '@/lib/theme';
import { Dot } from './Dot';

/** Names the series that have a name. */
export const Legend = memo(function Legend({ series }: { series: Series[] }) {
  if (!series.some(({ name }) => name)) return null;
  return (
    <View style={styles.legend}>
      {series.map(({ name, color }, position) => (
        <View key={position} style={styles.entry}>
          <Dot color={color} />
          <Text variant="caption" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});

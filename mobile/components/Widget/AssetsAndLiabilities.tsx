import type { Report } from '@family-office/core/schemas/reports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/Figures/Amount';
import { Text } from '@/components/Kit/Text';
import { periodAt } from '@/lib/reports/periods';
import { colors, radius, spacing } from '@/lib/theme';

export function AssetsAndLiabilities({
  report,
  index,
}: {
  report: Report;
  index: number;
}): ReactElement | null {
  if (report.widgetType !== 'net_worth' && report.widgetType !== 'market_value') return null;
  const { assets, liabilities } = periodAt(report, index).total;
  const sides = [
    { name: 'Assets', value: assets },
    { name: 'Liabilities', value: liabilities?.replace('-', '') },
  ];
  return (
    <View style={styles.sides}>
      {sides.map(({ name, value }) => (
        <View key={name} testID="side" accessible style={styles.side}>
          <Text variant="caption">{name}</Text>
          <Amount variant="heading" form="whole" value={value ?? null} currency={report.currency} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  side: {
    minWidth: '40%',
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.pressed,
  },
});

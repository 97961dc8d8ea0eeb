import { isNonZero } from '@family-office/core/format/digits';
import type { Report, ReportPeriod } from '@family-office/core/schemas/reports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Figures/Amount';
import { Text } from '@/components/Kit/Text';
import { groupAppearance } from '@/lib/reports/groups';
import { styles } from './style';

/** A smaller share would be thinner than the gaps between the parts. */
const SMALLEST_SHARE = 0.005;

/** Assets beside liabilities, over a bar that is split between the groups. */
export function Allocation({
  report,
  period,
}: {
  report: Report;
  period: ReportPeriod;
}): ReactElement | null {
  const { widgetType, groupBy, currency } = report;
  if (widgetType === 'performance') return null;
  const { assets = null, liabilities = null } = period.total;
  const showsBothSides = widgetType === 'cash' ? isNonZero(liabilities) : assets !== null;
  const parts = period.groups.filter(({ share }) => Number(share) >= SMALLEST_SHARE);
  // Overlapping groupings are not parts of one whole.
  const hasBar = groupBy !== null && parts.length > 1 && !(groupBy === 'custom' && assets !== null);

  return (
    <>
      {showsBothSides && (
        <View style={styles.sides}>
          <View style={styles.side}>
            <Text variant="caption">Assets</Text>
            <Amount variant="heading" form="whole" value={assets} currency={currency} />
          </View>
          <View style={styles.side}>
            <Text variant="caption">Liabilities</Text>
            <Amount
              variant="heading"
              form="whole"
              value={liabilities?.replace('-', '') ?? null}
              currency={currency}
            />
          </View>
        </View>
      )}
      {hasBar && (
        <View aria-hidden style={styles.shares}>
          {parts.map((group) => (
            <View
              key={group.key ?? ''}
              style={{
                flex: Number(group.share) * 100,
                backgroundColor: groupAppearance(group, groupBy).color,
              }}
            />
          ))}
        </View>
      )}
    </>
  );
}

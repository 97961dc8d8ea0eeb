import { formatNumber } from '@family-office/core/format/amounts';
import type { Link } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Kit/Card';
import { RoundIcon } from '@/components/Kit/RoundIcon';
import { Text } from '@/components/Kit/Text';
import { palette } from '@/lib/theme';
import { styles } from './style';

export function ImportSummary({ link }: { link: Link }): ReactElement {
  const counted = link.accounts.filter(({ state }) => state === 'included');
  const counts = {
    Accounts: counted.length,
    Holdings: counted.reduce((sum, { holdingCount }) => sum + holdingCount, 0),
    Transactions: counted.reduce((sum, { transactionCount }) => sum + transactionCount, 0),
  };
  return (
    <Card style={styles.stack}>
      <View style={styles.line}>
        <RoundIcon name="checkmark" color={palette.green} />
        <Text variant="title" role="heading" style={styles.grow}>
          Here is what came in
        </Text>
      </View>
      <View style={styles.counts}>
        {Object.entries(counts).map(([label, count]) => (
          <View key={label} accessible accessibilityLabel={`${label}: ${count}`}>
            <Text variant="figure">{formatNumber(String(count), 0)}</Text>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption">
        Banks do not say what kind of account each is, so check our guesses below. From now on it syncs daily.
      </Text>
    </Card>
  );
}

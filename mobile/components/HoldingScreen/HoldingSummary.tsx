import { isClosed } from '@family-office/core/entry/closingDraft';
import { formatDay } from '@family-office/core/format/dates';
import { ASSET_CLASS_LABELS, type Holding } from '@family-office/core/schemas/holdings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/Data/Fact';
import { styles } from '@/components/Data/style';
import { HeroAmount } from '@/components/Figures/HeroAmount';
import { Quantity } from '@/components/Figures/Quantity';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { openData } from '@/lib/ledger/routes';

export function HoldingSummary({ holding }: { holding: Holding }): ReactElement {
  const { id, lastValuedOn, latestValue, currency, quantity } = holding;
  const { canEdit } = usePortfolio();
  const closed = isClosed(holding);
  return (
    <Card
      title={
        lastValuedOn ? `${closed ? 'Closed' : 'Value'} on ${formatDay(lastValuedOn, 'long')}` : 'No value yet'
      }
    >
      <HeroAmount value={latestValue} currency={currency} />
      <View>
        <Fact label="Asset class">{ASSET_CLASS_LABELS[holding.assetClass]}</Fact>
        <Fact label="Symbol">{holding.symbol}</Fact>
        <Fact label="Quantity">
          {Number(quantity) !== 0 && <Quantity variant="label" tone="primary" value={quantity} />}
        </Fact>
        <Fact label="Strategy">{holding.strategy}</Fact>
      </View>
      {canEdit && lastValuedOn && !closed && (
        <View style={styles.links}>
          <Button
            variant="text"
            label="Update value"
            onPress={() => openData('valuation', { holdingId: id })}
          />
          <Button variant="text" label="Close holding" onPress={() => openData('close-holding', { id })} />
        </View>
      )}
    </Card>
  );
}

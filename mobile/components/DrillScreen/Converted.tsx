import type { DrillValuation } from '@family-office/core/schemas/drillDowns';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { Text } from '@/components/Kit/Text';
import { WARNING_TITLES } from '@/lib/reports/warnings';

/** An item's amount in the view's currency, or why it has none. */
export function ConvertedAmount({
  value,
  currency,
}: {
  value: string | null;
  currency: string;
}): ReactElement {
  if (value !== null)
    return <Amount testID="item-amount" variant="heading" value={value} currency={currency} />;
  return (
    <Text variant="label" tone="warning">
      {WARNING_TITLES.missing_fx}
    </Text>
  );
}

interface OriginalAmountProps {
  item: Pick<DrillValuation, 'originalAmount' | 'originalCurrency'> | null;
  currency: string;
}

/** The amount as it was entered, where that was in another currency. */
export function OriginalAmount({ item, currency }: OriginalAmountProps): ReactElement | null {
  if (!item || item.originalCurrency === currency) return null;
  return <Amount variant="caption" value={item.originalAmount} currency={item.originalCurrency} />;
}

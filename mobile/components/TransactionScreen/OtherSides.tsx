import type { Transaction } from '@family-office/core/schemas/transactions';
import type { ReactElement } from 'react';
import { TransactionRow } from '@/components/Data/TransactionList';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { useRecords } from '@/lib/hooks/useRecords';

export function OtherSides({
  transaction: { id, transferId, source },
}: {
  transaction: Transaction;
}): ReactElement | null {
  const sides = useRecords('transactions', transferId ? { transferId } : null).rows.filter(
    (side) => side.id !== id,
  );
  if (sides.length === 0) return null;
  return (
    <Card title={sides.length === 1 ? 'Its other side' : 'Its other sides'}>
      {sides.map((side) => (
        <TransactionRow key={side.id} transaction={side} />
      ))}
      {source === 'manual' && (
        <Text variant="caption">
          Sides entered by hand follow a change of date, and of amount unless they are in another currency.
        </Text>
      )}
    </Card>
  );
}

import type { Transaction } from '@family-office/core/schemas/transactions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/Kit/Card';
import { Row } from '@/components/Kit/Row';
import { useCanChangeLinks } from '@/lib/hooks/useLink';

export function TransferAction({ transaction }: { transaction: Transaction }): ReactElement | null {
  const canChange = useCanChangeLinks();
  if (transaction.source !== 'linked' || transaction.externalId === null || transaction.inferred) return null;
  return (
    <Card>
      <Row
        icon="swap-horizontal"
        title="Mark as a transfer"
        subtitle="Or set a category for this payee, always"
        chevron
        disabled={!canChange}
        // Takes the form's place, whose fields would be out of date afterwards.
        onPress={() => router.replace({ pathname: '/links/transaction', params: { id: transaction.id } })}
      />
    </Card>
  );
}

import type { Holding } from '@family-office/core/schemas/holdings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountChoiceGate } from '@/components/Data/AccountChoiceGate';
import { FormGate, RecordGate } from '@/components/Data/RecordGate';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import type { DataParams } from '@/lib/ledger/routes';
import { TransactionDetails } from './TransactionDetails';
import { TransactionForm } from './TransactionForm';

const TITLE = 'Transaction';

export function TransactionScreen(): ReactElement {
  const { id, accountId, holdingId } = useLocalSearchParams<DataParams<'transaction'>>();
  const { canEdit } = usePortfolio();
  if (id && !canEdit) {
    return (
      <RecordGate collection="transactions" id={id} title={TITLE}>
        {(transaction) => <TransactionDetails transaction={transaction} />}
      </RecordGate>
    );
  }

  const newFor = (holding?: Holding): ReactElement => (
    <AccountChoiceGate title={TITLE} accountId={holding?.accountId ?? accountId}>
      {(account) => <TransactionForm account={account} holding={holding} />}
    </AccountChoiceGate>
  );
  const blank = (
    <FormGate collection="holdings" id={holdingId} title={TITLE} blank={newFor()}>
      {newFor}
    </FormGate>
  );
  return (
    <FormGate collection="transactions" id={id} title={TITLE} blank={blank}>
      {(transaction) => <TransactionForm transaction={transaction} />}
    </FormGate>
  );
}

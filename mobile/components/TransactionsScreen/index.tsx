import type { ReactElement } from 'react';
import { TransactionList } from '@/components/Data/TransactionList';
import { TabScreen } from '@/components/Data/ListScreen';
import { openData } from '@/lib/ledger/routes';

export function TransactionsScreen(): ReactElement {
  return (
    <TabScreen
      title="Transactions"
      add={{ label: 'New transaction', onPress: () => openData('transaction') }}
    >
      {(scrollProps) => <TransactionList scrollProps={scrollProps} />}
    </TabScreen>
  );
}

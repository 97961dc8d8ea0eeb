import type { ReactElement } from 'react';
import { HoldingList } from '@/components/Data/HoldingList';
import { TabScreen } from '@/components/Data/ListScreen';
import { openData } from '@/lib/ledger/routes';

export function HoldingsScreen(): ReactElement {
  return (
    <TabScreen title="Holdings" add={{ label: 'New holding', onPress: () => openData('holding') }}>
      {(scrollProps) => <HoldingList scrollProps={scrollProps} />}
    </TabScreen>
  );
}

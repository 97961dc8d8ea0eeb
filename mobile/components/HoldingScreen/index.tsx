import type { Holding } from '@family-office/core/schemas/holdings';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/Data/ListScreen';
import { RecordActions } from '@/components/Data/RecordActions';
import { RecordGate } from '@/components/Data/RecordGate';
import { TransactionList } from '@/components/Data/TransactionList';
import { HoldingFormScreen } from '@/components/HoldingFormScreen';
import { Segments } from '@/components/Kit/Segments';
import { useHoldingScreen } from '@/lib/hooks/useHoldingScreen';
import { openData, type DataParams } from '@/lib/ledger/routes';
import { HoldingSummary } from './HoldingSummary';
import { ValuationList } from './ValuationList';

const SECTIONS = [
  { value: 'valuation', label: 'Values' },
  { value: 'transaction', label: 'Transactions' },
] as const;

export function HoldingScreen(): ReactElement {
  const { id } = useLocalSearchParams<DataParams<'holding'>>();
  if (!id) return <HoldingFormScreen />;
  return (
    <RecordGate collection="holdings" id={id} title="Holding">
      {(holding) => <HoldingPage stored={holding} />}
    </RecordGate>
  );
}

function HoldingPage({ stored }: { stored: Holding }): ReactElement {
  const { holding, valuations, deleteHolding } = useHoldingScreen(stored);
  const [section, setSection] = useState<'valuation' | 'transaction'>('valuation');
  const holdingId = holding.id;
  const header = (
    <>
      <HoldingSummary holding={holding} />
      <Segments label="Show" options={SECTIONS} value={section} onChange={setSection} />
    </>
  );

  return (
    <ListScreen
      title={holding.name}
      subtitle={holding.accountName}
      backTo="/data/holdings"
      actions={
        <RecordActions
          noun="holding"
          onEdit={() => openData('edit-holding', { id: holdingId })}
          onDelete={deleteHolding}
        />
      }
      add={{ label: `New ${section}`, onPress: () => openData(section, { holdingId }) }}
    >
      {(scrollProps) =>
        section === 'valuation' ? (
          <ValuationList scrollProps={scrollProps} header={header} holding={holding} list={valuations} />
        ) : (
          <TransactionList scrollProps={scrollProps} header={header} scope={{ holdingId }} />
        )
      }
    </ListScreen>
  );
}

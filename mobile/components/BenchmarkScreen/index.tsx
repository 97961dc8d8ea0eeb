import { formatNumber } from '@family-office/core/format/amounts';
import { formatDay } from '@family-office/core/format/dates';
import { RATE_SCALE } from '@family-office/core/money/decimal';
import type { Benchmark, BenchmarkClose } from '@family-office/core/schemas/marketData';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorsOnly } from '@/components/Data/EditorsOnly';
import { ListScreen } from '@/components/Data/ListScreen';
import { PagedList } from '@/components/Data/PagedList';
import { RecordActions } from '@/components/Data/RecordActions';
import { RecordGate } from '@/components/Data/RecordGate';
import { IconButton } from '@/components/Kit/IconButton';
import { Row } from '@/components/Kit/Row';
import { Text } from '@/components/Kit/Text';
import { useDeleteRecord } from '@/lib/hooks/useDeleteRecord';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useRecords } from '@/lib/hooks/useRecords';
import { openData, type DataParams } from '@/lib/ledger/routes';
import type { Pending } from '@/store/outbox/overlay';
import { CloseForm } from './CloseForm';

export function BenchmarkScreen(): ReactElement {
  const { id, symbol } = useLocalSearchParams<DataParams<'benchmark'>>();
  if (!id) {
    return (
      <EditorsOnly title="Benchmark">
        <CloseForm symbol={symbol} />
      </EditorsOnly>
    );
  }
  return (
    <RecordGate collection="benchmarks" id={id} title="Benchmark">
      {(series) => <BenchmarkPage series={series} />}
    </RecordGate>
  );
}

function BenchmarkPage({ series: { id, symbol, currency } }: { series: Benchmark }): ReactElement {
  const { canEdit } = usePortfolio();
  const closes = useRecords('benchmarkCloses', { benchmarkId: id });
  const deleteSeries = useDeleteRecord('benchmarks');
  const deleteClose = useDeleteRecord('benchmarkCloses');
  const addClose = (): void => openData('benchmark', { symbol });

  function renderClose(close: Pending<BenchmarkClose>): ReactElement {
    const name = `the close of ${formatDay(close.date)}`;
    const remove = (): unknown =>
      deleteClose({ id: close.id, name, loss: 'Periods that used it take the close before it.' });
    return (
      <Row
        title={formatDay(close.date, 'withoutYear')}
        pending={close.pending}
        trailing={<Text>{formatNumber(close.close, RATE_SCALE)}</Text>}
        accessory={
          canEdit && (
            <IconButton icon="trash-outline" variant="plain" label={`Delete ${name}`} onPress={remove} />
          )
        }
      />
    );
  }

  return (
    <ListScreen
      title={symbol}
      subtitle={currency ? `Closes in ${currency}` : undefined}
      backTo="/data/benchmarks"
      actions={
        <RecordActions
          noun="benchmark"
          onEdit={() => openData('edit-benchmark', { id })}
          onDelete={() =>
            deleteSeries({
              id,
              name: `“${symbol}”`,
              loss: 'This also deletes all its closes.',
              target: { benchmark: symbol },
            })
          }
        />
      }
      add={{ label: 'New close', onPress: addClose }}
    >
      {(scrollProps) => (
        <PagedList
          scrollProps={scrollProps}
          list={closes}
          sectionOf={({ date }) => date.slice(0, 4)}
          renderRow={renderClose}
          empty={{
            icon: 'analytics-outline',
            title: 'No closes yet',
            action: { label: 'Add a close', onPress: addClose },
          }}
        />
      )}
    </ListScreen>
  );
}

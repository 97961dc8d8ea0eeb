import { formatNumber } from '@family-office/core/format/amounts';
import { formatDay } from '@family-office/core/format/dates';
import { RATE_SCALE } from '@family-office/core/money/decimal';
import type { ReactElement } from 'react';
import { ImportButton } from '@/components/Data/ImportButton';
import { ListScreen } from '@/components/Data/ListScreen';
import { PagedList } from '@/components/Data/PagedList';
import { Row } from '@/components/Kit/Row';
import { Text } from '@/components/Kit/Text';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useRecords } from '@/lib/hooks/useRecords';
import { openData } from '@/lib/ledger/routes';

const addRate = (): void => openData('rate');

export function RatesScreen(): ReactElement {
  const rates = useRecords('fxRates');
  const { canEdit } = usePortfolio();
  return (
    <ListScreen
      title="Exchange rates"
      actions={<ImportButton kind="fx-rates" />}
      add={{ label: 'New rate', onPress: addRate }}
    >
      {(scrollProps) => (
        <PagedList
          scrollProps={scrollProps}
          list={rates}
          searchLabel="Search by currency code"
          sectionOf={({ date }) => formatDay(date, 'long')}
          renderRow={({ id, base, quote, rate, pending }) => (
            <Row
              title={`1 ${base}`}
              pending={pending}
              trailing={<Text>{`${formatNumber(rate, RATE_SCALE)} ${quote}`}</Text>}
              onPress={canEdit ? () => openData('rate', { id }) : undefined}
            />
          )}
          empty={{
            icon: 'swap-horizontal-outline',
            title: 'No rates yet',
            message:
              "A value in another currency is left out until there is a rate on or before its date. Add one, or import the ECB's files.",
            action: { label: 'Add a rate', onPress: addRate },
          }}
        />
      )}
    </ListScreen>
  );
}

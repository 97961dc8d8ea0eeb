import { formatDay } from '@family-office/core/format/dates';
import type { Holding } from '@family-office/core/schemas/holdings';
import type { Valuation } from '@family-office/core/schemas/valuations';
import type { ReactElement } from 'react';
import { PagedList, type ListFrame } from '@/components/Data/PagedList';
import { Amount } from '@/components/Figures/Amount';
import { Row } from '@/components/Kit/Row';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import type { RecordList } from '@/lib/hooks/useRecords';
import { openData } from '@/lib/ledger/routes';

interface ValuationListProps extends ListFrame {
  holding: Holding;
  list: RecordList<Valuation>;
}

export function ValuationList({ holding, ...frame }: ValuationListProps): ReactElement {
  const { id: holdingId, currency } = holding;
  const { canEdit } = usePortfolio();
  return (
    <PagedList
      {...frame}
      sectionOf={({ asOf }) => asOf.slice(0, 4)}
      renderRow={({ id, asOf, marketValue, source, pending }) => (
        <Row
          title={formatDay(asOf, 'withoutYear')}
          subtitle={source === 'linked' && 'From the link'}
          pending={pending}
          trailing={<Amount value={marketValue} currency={currency} />}
          onPress={canEdit ? () => openData('valuation', { id }) : undefined}
        />
      )}
      empty={{
        icon: 'pricetag-outline',
        title: 'No values yet',
        message: 'It counts in no widget until it has one.',
        action: { label: 'Add a value', onPress: () => openData('valuation', { holdingId }) },
      }}
    />
  );
}

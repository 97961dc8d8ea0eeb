import { formatCount } from '@family-office/core/format/amounts';
import type { ReactElement } from 'react';
import { TabScreen } from '@/components/Data/ListScreen';
import { PagedList } from '@/components/Data/PagedList';
import { Row } from '@/components/Kit/Row';
import { useRecords } from '@/lib/hooks/useRecords';
import { openData } from '@/lib/ledger/routes';
import { palette } from '@/lib/theme';

const addGrouping = (): void => openData('grouping');

export function GroupingsScreen(): ReactElement {
  const groupings = useRecords('groupings');
  return (
    <TabScreen title="Groupings" add={{ label: 'New grouping', onPress: addGrouping }}>
      {(scrollProps) => (
        <PagedList
          scrollProps={scrollProps}
          list={groupings}
          searchLabel="Search groupings"
          renderRow={({ id, name, holdingIds, pending }) => (
            <Row
              icon="folder"
              color={palette.violet}
              title={name}
              subtitle={formatCount(holdingIds.length, 'holding')}
              pending={pending}
              chevron
              onPress={() => openData('grouping', { id })}
            />
          )}
          empty={{
            icon: 'folder-outline',
            title: 'No groupings yet',
            message:
              'Gather holdings your own way, such as by region or by heir, then compare or filter by them in any view.',
            action: { label: 'Add a grouping', onPress: addGrouping },
          }}
        />
      )}
    </TabScreen>
  );
}

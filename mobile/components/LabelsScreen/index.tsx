import { MAX_SEARCH_LENGTH } from '@family-office/core/schemas/common';
import { LABEL_DIMENSIONS, type LabelDimension } from '@family-office/core/schemas/labels';
import { DIMENSION_LABELS } from '@family-office/core/views/labels';
import { useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/Data/ListScreen';
import { PagedList } from '@/components/Data/PagedList';
import { EditorsOnly } from '@/components/Data/EditorsOnly';
import { Row } from '@/components/Kit/Row';
import { Segments } from '@/components/Kit/Segments';
import { useDebounced } from '@/lib/hooks/useDebounced';
import { useLabels } from '@/lib/hooks/useLabels';
import { openData } from '@/lib/ledger/routes';

const TITLE = 'Rename a label';
const DIMENSIONS = LABEL_DIMENSIONS.map((value) => ({ value, label: DIMENSION_LABELS[value] }));
const CARRIERS: Record<LabelDimension, string> = {
  advisor: 'an account',
  strategy: 'a holding',
  category: 'income or an expense',
};

export function LabelsScreen(): ReactElement {
  const [dimension, setDimension] = useState<LabelDimension>('advisor');
  const [search, setSearch] = useState('');
  const { labels, error, retry } = useLabels(
    dimension,
    useDebounced(search.trim().slice(0, MAX_SEARCH_LENGTH)),
  );
  const rows = labels?.map((name) => ({ id: name, pending: false })) ?? [];
  return (
    <EditorsOnly title={TITLE}>
      <ListScreen title={TITLE}>
        {(scrollProps) => (
          <PagedList
            scrollProps={scrollProps}
            header={<Segments label="Label" options={DIMENSIONS} value={dimension} onChange={setDimension} />}
            list={{ rows, search, setSearch, retry, error, loading: !labels && !error }}
            searchLabel="Search labels"
            renderRow={({ id: name }) => (
              <Row title={name} chevron onPress={() => openData('label', { dimension, name })} />
            )}
            empty={{
              icon: 'pricetag-outline',
              title: 'None in use',
              message: `They are set in the form of ${CARRIERS[dimension]}.`,
            }}
          />
        )}
      </ListScreen>
    </EditorsOnly>
  );
}

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { RemoteOptions } from '@/components/Fields/OptionList';
import { CardList, type RowDrawing } from '@/components/Kit/CardList';
import type { ScreenScrollProps } from '@/components/Kit/Screen';
import { SearchField } from '@/components/Kit/SearchField';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import type { RecordList } from '@/lib/hooks/useRecords';
import type { Pending } from '@/store/outbox/overlay';
import { styles } from './style';

const SEARCHABLE_FROM = 6;

/** What a screen hands to the list that it shows. */
export interface ListFrame {
  scrollProps: ScreenScrollProps;
  header?: ReactNode;
}

interface PagedListProps<Row> extends ListFrame, RowDrawing<Pending<Row>> {
  list: RemoteOptions & Pick<RecordList<Row>, 'rows' | 'search'>;
  searchLabel?: string;
  /** Viewers are not offered its action. */
  empty: ComponentProps<typeof EmptyState>;
  footer?: ReactNode;
}

export function PagedList<Row extends { id: string }>(props: PagedListProps<Row>): ReactElement {
  const { list, scrollProps, header, searchLabel, empty, footer, ...drawing } = props;
  const { rows, search } = list;
  const { canEdit } = usePortfolio();
  const searchable = searchLabel !== undefined && (search !== '' || rows.length >= SEARCHABLE_FROM);

  function state(): ReactNode {
    if (list.loading) return <LoadingState />;
    if (list.error) return <ErrorState message={list.error} onRetry={list.retry} />;
    if (rows.length > 0) return null;
    if (search) return <EmptyState icon="search" title="Nothing matches" message="Try fewer words." />;
    return canEdit ? <EmptyState {...empty} /> : <EmptyState icon={empty.icon} title={empty.title} />;
  }

  return (
    <CardList
      {...scrollProps}
      {...drawing}
      data={rows}
      keyExtractor={({ id }) => id}
      onEndReached={list.loadMore}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={(Boolean(header) || searchable) && styles.header}>
          {header}
          {searchable && <SearchField label={searchLabel} value={search} onChangeText={list.setSearch} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.stack}>
          {state()}
          {footer}
        </View>
      }
    />
  );
}

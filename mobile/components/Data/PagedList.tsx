import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { RemoteOptions } from '@/components/Fields/OptionList';
import type { ScreenScrollProps } from '@/components/Kit/Screen';
import { SearchField } from '@/components/Kit/SearchField';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { Text } from '@/components/Kit/Text';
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

interface PagedListProps<Row> extends ListFrame {
  list: RemoteOptions & Pick<RecordList<Row>, 'rows' | 'search'>;
  searchLabel?: string;
  renderRow: (row: Pending<Row>) => ReactNode;
  /** Neighbouring rows of one section share a card, with this as its title. */
  sectionOf?: (row: Row) => string;
  sectionAccessory?: (first: Row) => ReactNode;
  /** Viewers are not offered its action. */
  empty: ComponentProps<typeof EmptyState>;
  footer?: ReactNode;
}

export function PagedList<Row extends { id: string }>(props: PagedListProps<Row>): ReactElement {
  const { list, scrollProps, header, searchLabel, renderRow, sectionOf, sectionAccessory, empty, footer } =
    props;
  const { rows, search } = list;
  const { canEdit } = usePortfolio();
  const searchable = searchLabel !== undefined && (search !== '' || rows.length >= SEARCHABLE_FROM);
  const differs = (row: Row, neighbour?: Row): boolean =>
    !neighbour || sectionOf?.(row) !== sectionOf?.(neighbour);

  function renderSlice({ item, index }: { item: Pending<Row>; index: number }): ReactElement {
    const first = differs(item, rows[index - 1]);
    return (
      <View
        style={[styles.slice, first && styles.firstSlice, differs(item, rows[index + 1]) && styles.lastSlice]}
      >
        {first && sectionOf && (
          <View style={styles.sectionLine}>
            <Text variant="label" role="heading" style={styles.grow}>
              {sectionOf(item)}
            </Text>
            {sectionAccessory?.(item)}
          </View>
        )}
        {renderRow(item)}
      </View>
    );
  }

  function state(): ReactNode {
    if (list.loading) return <LoadingState />;
    if (list.error) return <ErrorState message={list.error} onRetry={list.retry} />;
    if (rows.length > 0) return null;
    if (search) return <EmptyState icon="search" title="Nothing matches" message="Try fewer words." />;
    return canEdit ? <EmptyState {...empty} /> : <EmptyState icon={empty.icon} title={empty.title} />;
  }

  return (
    <FlatList
      {...scrollProps}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderSlice}
      initialNumToRender={16}
      windowSize={7}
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

import type { Page } from '@family-office/core/schemas/common';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/Kit/CardList';
import { Screen } from '@/components/Kit/Screen';
import { SectionLabel } from '@/components/Kit/SectionLabel';
import { ErrorState, LoadingState } from '@/components/Kit/States';
import { Text } from '@/components/Kit/Text';
import { errorMessage } from '@/lib/api/errors';
import { useRefresh } from '@/lib/hooks/useRefresh';
import type { DrillTarget } from '@/lib/reports/drillTarget';
import { RowSummary, type OpenedRow } from './RowSummary';
import { styles } from './style';

interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

interface DrillListProps<Item> {
  target: DrillTarget;
  row: OpenedRow | undefined;
  /** Names the list: "Holdings". */
  heading: string;
  query: PagedQuery<Item>;
  /** Why the row itself is missing, when another query brings it. */
  rowError?: unknown;
  refetch: () => Promise<unknown>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  actions?: ReactNode;
}

/** The opened row's own figures, over the items behind it, a page at a time. */
export function DrillList<Item>(props: DrillListProps<Item>): ReactElement {
  const { target, row, heading, query, rowError, refetch, keyOf, renderRow, actions } = props;
  const refresh = useRefresh(refetch);
  const items = (row && query.currentData?.pages.flatMap((page) => page.items)) ?? [];
  const error = query.isFetching ? undefined : (query.error ?? rowError);
  const isComplete = row && query.currentData && !query.hasNextPage;

  function footer(): ReactElement | null {
    if (isComplete) {
      return items.length > 0 ? null : (
        <Text tone="secondary" style={styles.none}>
          No {heading.toLowerCase()} in this {target.view.period}.
        </Text>
      );
    }
    if (!error) return <LoadingState />;
    return (
      <ErrorState message={errorMessage(error)} onRetry={items.length > 0 ? query.fetchNextPage : refetch} />
    );
  }

  return (
    <Screen title={target.label} subtitle={target.view.name} actions={actions} {...refresh}>
      {(scrollProps) => (
        <CardList
          {...scrollProps}
          testID="drill-list"
          data={items}
          keyExtractor={keyOf}
          renderRow={renderRow}
          onEndReached={() => query.hasNextPage && !query.isFetching && !error && query.fetchNextPage()}
          ListHeaderComponent={
            row && (
              <View style={styles.header}>
                <RowSummary target={target} row={row} />
                <SectionLabel>{heading}</SectionLabel>
              </View>
            )
          }
          ListFooterComponent={footer()}
        />
      )}
    </Screen>
  );
}

import { formatCount } from '@family-office/core/format/amounts';
import { WIDGET_LABELS } from '@family-office/core/views/labels';
import { router } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DragList } from '@/components/DragList/DragList';
import { Button } from '@/components/Kit/Button';
import { IconButton } from '@/components/Kit/IconButton';
import { Screen } from '@/components/Kit/Screen';
import { SearchField } from '@/components/Kit/SearchField';
import { SectionLabel } from '@/components/Kit/SectionLabel';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { Text } from '@/components/Kit/Text';
import { errorMessage } from '@/lib/api/errors';
import { useViewsList } from '@/lib/hooks/useViewsList';
import type { ListEntry } from '@/lib/views/listEntries';
import { OthersViews } from './OthersViews';
import { styles } from './style';
import type { OpenRow } from './SwipeRow';
import { ViewRow } from './ViewRow';

const VIEW_ROW_HEIGHT = 74;
const keyOf = (entry: ListEntry): string => entry.key;

export const ViewsScreen = memo(function ViewsScreen() {
  const list = useViewsList();
  const { views, entries, others, search, setSearch, commands } = list;
  const rowsInSight = Math.ceil(useWindowDimensions().height / VIEW_ROW_HEIGHT);
  const openRow: OpenRow = useRef(null);

  function renderEntry({ item }: { item: ListEntry }): ReactElement {
    if ('header' in item) {
      return (
        <View style={styles.runHeader}>
          <SectionLabel>{WIDGET_LABELS[item.header]}</SectionLabel>
        </View>
      );
    }
    const { view } = item;
    return (
      <ViewRow
        view={view}
        isFirst={view === views[0]}
        isLast={view === views.at(-1)}
        commands={commands}
        openRow={openRow}
      />
    );
  }

  function nothingListed(): ReactElement | null {
    if (!list.isLoaded) {
      return list.error ? (
        <ErrorState message={errorMessage(list.error)} onRetry={list.refetch} />
      ) : (
        <LoadingState />
      );
    }
    if (!search?.trim()) {
      return (
        <EmptyState
          icon="albums-outline"
          title="No views yet"
          message="A view is one widget with its own period, grouping and filters. Bookmark it to see it on Home."
          action={{ label: 'Browse ready-made views', onPress: () => router.push('/gallery') }}
        />
      );
    }
    if (others.length > 0) return null;
    return (
      <EmptyState
        icon="search"
        title="No views match"
        message="Try part of a name, or a widget such as “cash”."
      />
    );
  }

  const actions = (
    <>
      {list.regroup && <IconButton icon="layers-outline" label="Regroup" onPress={list.regroup} />}
      <IconButton icon="search" label="Search" onPress={() => setSearch('')} />
      <IconButton icon="add" label="New view" variant="filled" onPress={() => router.push('/views/edit')} />
    </>
  );

  const footer = (
    <>
      {entries.length > 0 && search === null && (
        <Text variant="caption" style={styles.hint}>
          Swipe right to bookmark, left to copy or delete. Hold and drag to reorder.
        </Text>
      )}
      <OthersViews views={others} error={list.othersError} onRetry={list.refetch} commands={commands} />
    </>
  );

  return (
    <Screen
      title="Views"
      subtitle={
        views.length > 0
          ? `${formatCount(views.length, 'view')} · ${views.filter((view) => view.bookmarked).length} on Home`
          : undefined
      }
      titleContent={
        search === null ? undefined : (
          <SearchField autoFocus label="Search views" value={search} onChangeText={setSearch} />
        )
      }
      actions={
        search === null ? (
          actions
        ) : (
          <View style={styles.done}>
            <Button variant="text" label="Done" onPress={() => setSearch(null)} />
          </View>
        )
      }
    >
      {(scrollProps) => (
        <DragList
          {...scrollProps}
          data={entries}
          keyOf={keyOf}
          renderItem={renderEntry}
          onMove={list.drop}
          initialNumToRender={rowsInSight}
          maxToRenderPerBatch={3}
          windowSize={5}
          ListEmptyComponent={nothingListed()}
          ListFooterComponent={footer}
        />
      )}
    </Screen>
  );
});

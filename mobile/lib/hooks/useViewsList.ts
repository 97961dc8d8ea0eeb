import type { View } from '@family-office/core/schemas/views';
import { isGrouped, regroup } from '@family-office/core/views/ordering';
import { useMemo, useState } from 'react';
import { showToast } from '@/lib/toast';
import type { ListedView } from '@/lib/views/edits';
import { entriesOf, idsAfterDrop, searchViews, type ListEntry } from '@/lib/views/listEntries';
import { useViewActions } from './useViewActions';
import { useViewCommands, type ViewCommands } from './useViewCommands';
import { useOthersViews, useViews } from './useViews';

interface ViewsList {
  views: ListedView[];
  entries: ListEntry[];
  others: View[];
  /** Why some or all of the other members' views are missing. */
  othersError: unknown;
  isLoaded: boolean;
  error: unknown;
  refetch: () => void;
  /** Null while the search field is closed. */
  search: string | null;
  setSearch: (search: string | null) => void;
  commands: ViewCommands;
  drop: (from: number, to: number) => void;
  /** Present while some widget type has more than one run. */
  regroup?: () => void;
}

const idsOf = (views: readonly View[]): string[] => views.map(({ id }) => id);

export function useViewsList(): ViewsList {
  const { views, isLoaded, error, refetch } = useViews();
  const others = useOthersViews();
  const { reorder } = useViewActions();
  const [search, setSearch] = useState<string | null>(null);
  const shown = useMemo(() => searchViews(views, search ?? ''), [views, search]);
  const entries = useMemo(() => entriesOf(shown), [shown]);

  function drop(from: number, to: number): void {
    const ids = idsAfterDrop(entries, from, to);
    if (ids.some((id, index) => id !== shown[index]?.id)) reorder(ids);
  }

  function gatherRuns(): void {
    reorder(idsOf(regroup(views)));
    showToast({
      message: 'Grouped by widget. Home follows this order.',
      action: { label: 'Undo', onPress: () => reorder(idsOf(views)) },
    });
  }

  return {
    views,
    entries,
    others: useMemo(() => searchViews(others.views, search ?? ''), [others.views, search]),
    // Until the user's own views load, their error stands for both.
    othersError: isLoaded && !others.isLoaded ? others.error : undefined,
    isLoaded,
    error,
    refetch: () => void Promise.all([refetch(), others.refetch()]),
    search,
    setSearch,
    commands: useViewCommands(views),
    drop,
    regroup: isGrouped(views) ? undefined : gatherRuns,
  };
}

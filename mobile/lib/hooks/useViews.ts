import type { View } from '@family-office/core/schemas/views';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { withQueuedEdits, type ListedView } from '@/lib/views/edits';
import { useGetOthersViewsInfiniteQuery, useGetViewsQuery } from '@/store/endpoints/views';
import { usePendingEdits } from './usePendingEdits';
import { usePortfolio } from './usePortfolio';

interface Listing<Item> {
  views: Item[];
  isLoaded: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Lays the queued edits over the user's views, or over some of them, such as Home's. */
export function useViewOverlay(views: readonly View[] | undefined): ListedView[] {
  const edits = usePendingEdits('views');
  return useMemo(() => withQueuedEdits(views ?? [], edits), [views, edits]);
}

/** The user's own views, in order. */
export function useViews(): Listing<ListedView> {
  const { currentData, error, refetch } = useGetViewsQuery(usePortfolio().id, {
    selectFromResult: ({ currentData, error }) => ({ currentData, error }),
  });
  return { views: useViewOverlay(currentData), isLoaded: currentData !== undefined, error, refetch };
}

export function useOthersViews(wanted = true): Listing<View> {
  const { id } = usePortfolio();
  const { currentData, error, hasNextPage, isPageDue, refetch, fetchNextPage } =
    useGetOthersViewsInfiniteQuery(wanted ? id : skipToken, {
      selectFromResult: ({ currentData, error, hasNextPage, isFetching }) => ({
        currentData,
        error,
        hasNextPage,
        isPageDue: hasNextPage && !isFetching && !error,
      }),
    });

  // Search and Widget detail look through all of them, so every page is read.
  useEffect(() => {
    if (isPageDue) void fetchNextPage();
  }, [isPageDue, currentData, fetchNextPage]);

  const views = useMemo(() => currentData?.pages.flatMap(({ items }) => items) ?? [], [currentData]);
  return { views, isLoaded: currentData !== undefined && !hasNextPage, error, refetch };
}

interface FoundView {
  view: View | undefined;
  isOwn: boolean;
  isLoading: boolean;
  /** With no view, no error and nothing loading, the view has been deleted. */
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The user's own view or another member's. */
export function useView(id: string | undefined): FoundView {
  const own = useViews();
  const ownView = own.views.find((view) => view.id === id);
  const askOthers = own.isLoaded && !ownView;
  const others = useOthersViews(askOthers);
  const view = ownView ?? others.views.find((other) => other.id === id);
  const { isLoaded, error, refetch } = askOthers ? others : own;
  const unknown = !view && !isLoaded;
  return {
    view,
    isOwn: ownView !== undefined,
    isLoading: unknown && !error,
    error: unknown ? error : undefined,
    refetch,
  };
}

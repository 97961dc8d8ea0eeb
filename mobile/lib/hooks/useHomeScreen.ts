import type { HomeItem } from '@family-office/core/schemas/home';
import type { View } from '@family-office/core/schemas/views';
import { move } from '@family-office/core/views/ordering';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo } from 'react';
import type { MenuAction } from '@/components/Kit/useActionMenu';
import { haveSameReport } from '@/lib/reports/request';
import { showToast } from '@/lib/toast';
import type { ListedView } from '@/lib/views/edits';
import { movesFrom } from '@/lib/views/moves';
import { useGetHomeQuery } from '@/store/endpoints/reports';
import { useKnownViews } from './useKnownViews';
import { useLatest } from './useLatest';
import { usePortfolio } from './usePortfolio';
import { useViewActions } from './useViewActions';

export interface HomeEntry {
  view: ListedView;
  /** Absent while the server has yet to hear of the bookmark, or of a change to the view's settings. */
  item: HomeItem | undefined;
}

interface HomeController {
  entries: HomeEntry[];
  isLoaded: boolean;
  error: unknown;
  updatedAt: number | undefined;
  refetch: () => Promise<unknown>;
  moveCard: (from: number, to: number) => void;
  actionsFor: (view: View) => MenuAction[];
}

export function useHomeScreen(): HomeController {
  const { home, error, updatedAt, refetch } = useGetHomeQuery(usePortfolio().id, {
    selectFromResult: ({ currentData, error, fulfilledTimeStamp }) => ({
      home: currentData,
      error,
      updatedAt: fulfilledTimeStamp,
    }),
  });
  const { reorder, toggleBookmark } = useViewActions();
  const views = useKnownViews();

  const latest = useMemo(
    () =>
      // Until Home has answered, each card would ask for a report of its own.
      (home ? views : [])
        .filter(({ bookmarked }) => bookmarked)
        .map((view) => ({
          view,
          item: home?.items.find((item) => item.view.id === view.id && haveSameReport(item.view, view)),
        })),
    [home, views],
  );

  // Under another screen, Home's cards follow an edit without holding that screen up.
  const deferred = useDeferredValue(latest);
  const entries = useNavigation().isFocused() ? latest : deferred;
  const shown = useLatest(entries);

  const moveCard = useCallback(
    (from: number, to: number) => reorder(move(shown.current, from, to).map(({ view }) => view.id)),
    [shown, reorder],
  );

  const actionsFor = useCallback(
    (view: View): MenuAction[] => {
      const at = shown.current.findIndex((entry) => entry.view.id === view.id);
      const unbookmark = (): void => {
        toggleBookmark(view);
        showToast({
          message: `Removed “${view.name}” from Home`,
          action: { label: 'Undo', onPress: () => toggleBookmark({ ...view, bookmarked: false }) },
        });
      };
      const place = { isFirst: at === 0, isLast: at === shown.current.length - 1 };
      return [
        ...movesFrom(place, (destination) => moveCard(at, destination(at))),
        { label: 'Remove from Home', icon: 'bookmark-outline', onPress: unbookmark },
      ];
    },
    [shown, moveCard, toggleBookmark],
  );

  return {
    entries,
    isLoaded: home !== undefined,
    error,
    updatedAt,
    refetch,
    moveCard,
    actionsFor,
  };
}

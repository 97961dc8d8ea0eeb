import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { ListedView } from '@/lib/views/edits';
import { reportsApi } from '@/store/endpoints/reports';
import { viewsApi } from '@/store/endpoints/views';
import { useAppSelector } from '@/store/hooks';
import { usePortfolio } from './usePortfolio';
import { useViewOverlay } from './useViews';

/**
 * The user's views as far as the device knows them, without a request. Home's answer and the list of views each
 * may be missing or the older one, and the newer one decides what is bookmarked.
 */
export function useKnownViews(): ListedView[] {
  const { id } = usePortfolio();
  const [selectHome, selectList] = useMemo(
    () => [reportsApi.endpoints.getHome.select(id), viewsApi.endpoints.getViews.select(id)] as const,
    [id],
  );
  const { listed, newerHome } = useAppSelector((state) => {
    const [home, list] = [selectHome(state), selectList(state)];
    const listIsNewer = (list.fulfilledTimeStamp ?? 0) > (home.fulfilledTimeStamp ?? 0);
    return { listed: list.data, newerHome: listIsNewer ? undefined : home.data };
  }, shallowEqual);

  const saved = useMemo(() => {
    if (!newerHome) return listed;
    const bookmarks = new Map(newerHome.items.map(({ view }) => [view.id, view]));
    const rest = (listed ?? [])
      .filter((view) => !bookmarks.has(view.id))
      .map((view) => (view.bookmarked ? { ...view, bookmarked: false } : view));
    return [...bookmarks.values(), ...rest].sort((one, other) => one.sortOrder - other.sortOrder);
  }, [listed, newerHome]);

  return useViewOverlay(saved);
}

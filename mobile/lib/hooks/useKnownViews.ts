import { useMemo } from 'react';
import type { ListedView } from '@/lib/views/edits';
import { reportsApi } from '@/store/endpoints/reports';
import { viewsApi } from '@/store/endpoints/views';
import { usePortfolio } from './usePortfolio';
import { useViewOverlay } from './useViews';

/**
 * The user's views as far as the device knows them, without a request. Home's answer and the list of views each
 * may be missing or the older one, and the newer one decides what is bookmarked.
 */
export function useKnownViews(): ListedView[] {
  const { id } = usePortfolio();
  const home = reportsApi.endpoints.getHome.useQueryState(id);
  const list = viewsApi.endpoints.getViews.useQueryState(id);
  const listIsNewer = (list.fulfilledTimeStamp ?? 0) > (home.fulfilledTimeStamp ?? 0);

  const saved = useMemo(() => {
    const listed = list.currentData ?? [];
    if (listIsNewer) return listed;
    const bookmarks = home.currentData?.items.map(({ view }) => view) ?? [];
    const rest = listed
      .filter((view) => !bookmarks.some((bookmark) => bookmark.id === view.id))
      .map((view) => ({ ...view, bookmarked: false }));
    return [...bookmarks, ...rest].sort((one, other) => one.sortOrder - other.sortOrder);
  }, [home.currentData, list.currentData, listIsNewer]);

  return useViewOverlay(saved);
}

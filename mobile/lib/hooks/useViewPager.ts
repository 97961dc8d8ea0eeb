import type { View } from '@family-office/core/schemas/views';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { reportRequestOf } from '@/lib/reports/request';
import { reportsApi } from '@/store/endpoints/reports';
import { useKnownViews } from './useKnownViews';
import { useView } from './useViews';

const NEIGHBOUR_FRESH_SECONDS = 60;

export interface ViewPager {
  view: View | undefined;
  isOwn: boolean;
  isLoading: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
  /** The user's views of the same widget, in order. None for another member's view. */
  siblings: View[];
  previous: View | undefined;
  next: View | undefined;
  show: (viewId: string) => void;
}

/** The view that the route names, among the others of its widget. */
export function useViewPager(): ViewPager {
  const { viewId } = useLocalSearchParams<{ viewId: string }>();
  const found = useView(viewId);
  const own = useKnownViews();
  const ownView = own.find(({ id }) => id === viewId);
  const widgetType = ownView?.widgetType;
  const siblings = useMemo(() => own.filter((view) => view.widgetType === widgetType), [own, widgetType]);
  const position = siblings.findIndex(({ id }) => id === viewId);
  const [previous, next] = [siblings[position - 1], siblings[position + 1]];

  const prefetch = reportsApi.usePrefetch('getReport', { ifOlderThan: NEIGHBOUR_FRESH_SECONDS });
  useEffect(() => {
    for (const neighbour of [previous, next]) if (neighbour) prefetch(reportRequestOf(neighbour));
  }, [next, prefetch, previous]);

  const show = useCallback((id: string) => router.setParams({ viewId: id }), []);
  return {
    ...found,
    view: ownView ?? found.view,
    isOwn: ownView !== undefined,
    siblings,
    previous,
    next,
    show,
  };
}

import type { View } from '@family-office/core/schemas/views';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { reportRequestOf } from '@/lib/reports/request';
import { reportsApi } from '@/store/endpoints/reports';
import { useKnownViews } from './useKnownViews';
import { useView } from './useViews';

const NEIGHBOUR_FRESH_SECONDS = 60;
/** What the new page does not need waits until it has slid in. */
const AFTER_SLIDE_MS = 250;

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

/** The view on show. The address follows it afterwards, because a change of address redraws every open screen. */
function useShownId(): [string, (viewId: string) => void] {
  const { viewId: routeId } = useLocalSearchParams<{ viewId: string }>();
  const navigation = useNavigation<{ setParams(params: { viewId: string }): void }>();
  const [shownId, show] = useState(routeId);

  useEffect(() => {
    if (shownId === routeId) return;
    const timer = setTimeout(() => navigation.setParams({ viewId: shownId }), AFTER_SLIDE_MS);
    return () => clearTimeout(timer);
  }, [navigation, routeId, shownId]);

  return [shownId, show];
}

/** The view that the route names, among the others of its widget. */
export function useViewPager(): ViewPager {
  const [viewId, show] = useShownId();
  const found = useView(viewId);
  const own = useKnownViews();
  const ownView = own.find(({ id }) => id === viewId);
  const widgetType = ownView?.widgetType;
  const siblings = useMemo(() => own.filter((view) => view.widgetType === widgetType), [own, widgetType]);
  const position = siblings.findIndex(({ id }) => id === viewId);
  const [previous, next] = [siblings[position - 1], siblings[position + 1]];

  const prefetch = reportsApi.usePrefetch('getReport', { ifOlderThan: NEIGHBOUR_FRESH_SECONDS });
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const neighbour of [next, previous]) if (neighbour) prefetch(reportRequestOf(neighbour));
    }, AFTER_SLIDE_MS);
    return () => clearTimeout(timer);
  }, [next, prefetch, previous]);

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

import type { View, ViewDraft, ViewSettings } from '@family-office/core/schemas/views';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { settingsOf, takesBenchmark } from '@family-office/core/views/settings';
import { feelImpact } from '@/lib/device/haptics';
import { haveSameReport, type ReportSettings } from '@/lib/reports/request';
import { useKnownViews } from './useKnownViews';
import { usePortfolio } from './usePortfolio';
import { useRecords } from './useRecords';
import { useViewActions } from './useViewActions';
import { useViews } from './useViews';

export interface Offer {
  settings: ViewSettings & ReportSettings;
  isOnHome: boolean;
  /** Adds the view and bookmarks it, or takes the bookmark off again. */
  toggle: () => void;
}

interface GalleryController {
  isLoading: boolean;
  offerOf: (widgetType: WidgetType, draft: ViewDraft) => Offer;
}

export function useGalleryScreen(): GalleryController {
  const { id: portfolioId, baseCurrency } = usePortfolio();
  const list = useViews();
  const views = useKnownViews();
  const benchmarks = useRecords('benchmarks');
  const { create, toggleBookmark } = useViewActions();

  function offerOf(widgetType: WidgetType, draft: ViewDraft): Offer {
    const benchmarkSymbol = takesBenchmark(widgetType) ? benchmarks.rows[0]?.symbol : null;
    const settings = { ...settingsOf({ ...draft, widgetType, benchmarkSymbol }, baseCurrency), portfolioId };
    // A view that the user already has is bookmarked, not made a second time.
    const alike = views.filter((view) => haveSameReport(view, settings));
    const existing: View | undefined = alike.find(({ bookmarked }) => bookmarked) ?? alike[0];

    function toggle(): void {
      feelImpact();
      if (existing) toggleBookmark(existing);
      else void create({ ...settings, bookmarked: true });
    }
    return { settings, isOnHome: existing?.bookmarked ?? false, toggle };
  }

  return { isLoading: (!list.isLoaded && !list.error) || benchmarks.loading, offerOf };
}

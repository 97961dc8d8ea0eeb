import { FILTER_DIMENSIONS, type Filters } from '../schemas/filters';
import type { ViewDraft, ViewSettings } from '../schemas/views';
import { filterDimensionsOf, groupBysOf, type WidgetType } from '../schemas/widgets';
import { dimensionNoun, WIDGET_LABELS } from './labels';

export const takesBenchmark = (widgetType: WidgetType): boolean => widgetType === 'performance';

/** Fills in what a draft leaves out, and drops whatever else a whole view carries. */
export function settingsOf(draft: ViewDraft, baseCurrency: string): ViewSettings {
  return {
    name: draft.name ?? '',
    widgetType: draft.widgetType ?? 'net_worth',
    period: draft.period ?? 'month',
    groupBy: draft.groupBy ?? null,
    filters: draft.filters ?? {},
    benchmarkSymbol: draft.benchmarkSymbol ?? null,
    currency: draft.currency ?? baseCurrency,
  };
}

/** The same view as another widget, keeping every setting that still applies. */
export function asWidget<Settings extends ViewSettings>(
  settings: Settings,
  widgetType: WidgetType,
): Settings {
  const { groupBy, filters, benchmarkSymbol } = settings;
  const kept = filterDimensionsOf(widgetType).filter((dimension) => filters[dimension]);
  return {
    ...settings,
    widgetType,
    groupBy: groupBy && groupBysOf(widgetType).includes(groupBy) ? groupBy : null,
    filters: Object.fromEntries(kept.map((dimension) => [dimension, filters[dimension]])) as Filters,
    benchmarkSymbol: takesBenchmark(widgetType) ? benchmarkSymbol : null,
  };
}

/** The settings that do not apply to their widget, as messages by field. */
export function misappliedSettings({
  widgetType,
  groupBy,
  filters,
  benchmarkSymbol,
}: ViewSettings): Record<string, string> {
  const widget = WIDGET_LABELS[widgetType];
  const problems: Record<string, string> = {};
  if (groupBy && !groupBysOf(widgetType).includes(groupBy)) {
    problems.groupBy = `${widget} cannot be grouped by ${dimensionNoun(groupBy)}`;
  }
  for (const dimension of FILTER_DIMENSIONS) {
    if (filters[dimension] && !filterDimensionsOf(widgetType).includes(dimension)) {
      problems[`filters.${dimension}`] = `${widget} cannot be filtered by ${dimensionNoun(dimension)}`;
    }
  }
  if (benchmarkSymbol && !takesBenchmark(widgetType)) {
    problems.benchmarkSymbol = 'Only a performance view has a benchmark';
  }
  return problems;
}

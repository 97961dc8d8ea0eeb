import { FILTER_DIMENSIONS } from '@family-office/core/schemas/filters';
import type { View } from '@family-office/core/schemas/views';
import type { GroupBy, Period, WidgetType } from '@family-office/core/schemas/widgets';

/** The part of a view that decides its figures. */
export type ReportSettings = Pick<
  View,
  'portfolioId' | 'widgetType' | 'period' | 'groupBy' | 'filters' | 'benchmarkSymbol' | 'currency'
>;

export interface ReportRequest {
  widgetType: WidgetType;
  portfolioId: string;
  period: Period;
  currency: string;
  groupBy?: GroupBy;
  benchmark?: string;
  filters?: string;
  asOf?: string;
}

/** Views with the same settings make the same request, and so share one cached report. */
export function reportRequestOf(settings: ReportSettings): ReportRequest {
  const { widgetType, portfolioId, period, currency, groupBy, benchmarkSymbol } = settings;
  const rules = FILTER_DIMENSIONS.flatMap((dimension) =>
    settings.filters[dimension] ? [[dimension, settings.filters[dimension]]] : [],
  );
  return {
    widgetType,
    portfolioId,
    period,
    currency,
    groupBy: groupBy ?? undefined,
    benchmark: benchmarkSymbol ?? undefined,
    filters: rules.length > 0 ? JSON.stringify(Object.fromEntries(rules)) : undefined,
  };
}

const keys = new WeakMap<ReportSettings, string>();

/** Kept, since Home's views are compared at every change of the store. */
function keyOf(settings: ReportSettings): string {
  const key = keys.get(settings) ?? JSON.stringify(reportRequestOf(settings));
  keys.set(settings, key);
  return key;
}

export const haveSameReport = (one: ReportSettings, other: ReportSettings): boolean =>
  keyOf(one) === keyOf(other);

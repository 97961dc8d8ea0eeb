import { z } from 'zod';
import { FILTER_DIMENSIONS, type FilterDimension } from './filters';

export const WIDGET_TYPES = [
  'net_worth',
  'market_value',
  'performance',
  'cash',
  'income',
  'expenses',
] as const;
export const PERIODS = ['month', 'quarter', 'year'] as const;
export const GROUP_BYS = ['asset_class', 'strategy', 'advisor', 'account', 'custom', 'category'] as const;

export const widgetTypeSchema = z.enum(WIDGET_TYPES);
export const periodSchema = z.enum(PERIODS);
export const groupBySchema = z.enum(GROUP_BYS);

export type WidgetType = (typeof WIDGET_TYPES)[number];
export type Period = (typeof PERIODS)[number];
export type GroupBy = (typeof GROUP_BYS)[number];

/** Income and expenses add up transactions; the other widgets add up holdings. */
export const sumsTransactions = (widgetType: WidgetType): boolean =>
  widgetType === 'income' || widgetType === 'expenses';

/** Only transactions have a category. */
const appliesTo = (widgetType: WidgetType, dimension: FilterDimension): boolean =>
  dimension !== 'category' || sumsTransactions(widgetType);

export const groupBysOf = (widgetType: WidgetType): GroupBy[] =>
  GROUP_BYS.filter((groupBy) => appliesTo(widgetType, groupBy));

/** Cash is already one asset class. */
export const filterDimensionsOf = (widgetType: WidgetType): FilterDimension[] =>
  FILTER_DIMENSIONS.filter(
    (dimension) =>
      appliesTo(widgetType, dimension) && !(widgetType === 'cash' && dimension === 'asset_class'),
  );

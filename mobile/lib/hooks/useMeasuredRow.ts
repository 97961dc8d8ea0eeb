import type { Figures } from '@family-office/core/schemas/reports';
import { sumsTransactions } from '@family-office/core/schemas/widgets';
import { skipToken } from '@reduxjs/toolkit/query';
import { rowRequestOf, type DrillTarget } from '@/lib/reports/drillTarget';
import { useGetRowHoldingsInfiniteQuery } from '@/store/endpoints/reports';
import { usePortfolio } from './usePortfolio';

/** A row of values as performance measures it, which tells its flows from its gain. */
export function useMeasuredRow(target: DrillTarget): Figures | undefined {
  const portfolioId = usePortfolio().id;
  const { widgetType, filters } = target.view;
  const isOfValues = widgetType !== 'performance' && !sumsTransactions(widgetType);
  const view = {
    ...target.view,
    widgetType: 'performance' as const,
    filters: widgetType === 'cash' ? { ...filters, asset_class: { in: ['cash'] } } : filters,
  };
  const { currentData } = useGetRowHoldingsInfiniteQuery(
    isOfValues ? rowRequestOf({ ...target, view }, portfolioId) : skipToken,
  );
  return currentData?.pages[0]?.total;
}

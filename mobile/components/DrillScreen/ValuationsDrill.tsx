import { formatDay } from '@family-office/core/format/dates';
import type { DrillValuation } from '@family-office/core/schemas/drillDowns';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { IconButton } from '@/components/Kit/IconButton';
import { FigureRow } from '@/components/Widget/FigureRow';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { rowRequestOf, type DrillTarget } from '@/lib/reports/drillTarget';
import {
  useGetHoldingValuationsInfiniteQuery,
  useGetRowHoldingsInfiniteQuery,
} from '@/store/endpoints/reports';
import { ConvertedAmount, OriginalAmount } from './Converted';
import { DrillList } from './DrillList';

export function ValuationsDrill({
  target,
  holdingId,
}: {
  target: DrillTarget;
  holdingId: string;
}): ReactElement {
  const request = rowRequestOf(target, usePortfolio().id);
  const row = useGetRowHoldingsInfiniteQuery(request);
  const valuations = useGetHoldingValuationsInfiniteQuery({ ...request, holdingId });
  const openInData = (): void => router.push({ pathname: '/data/holding', params: { id: holdingId } });

  const renderRow = useCallback(
    (valuation: DrillValuation) => <ValuationRow valuation={valuation} currency={target.view.currency} />,
    [target],
  );
  return (
    <DrillList<DrillValuation>
      target={target}
      row={row.currentData?.pages[0]}
      rowError={row.error}
      heading="Valuations"
      query={valuations}
      refetch={() => Promise.all([row.refetch(), valuations.refetch()])}
      keyOf={({ date }) => date}
      renderRow={renderRow}
      actions={<IconButton icon="server-outline" label="Open in Data" onPress={openInData} />}
    />
  );
}

function roleOf({ atStart, atEnd }: DrillValuation): string | false {
  if (atStart) return atEnd ? 'Start and end value' : 'Start value';
  return atEnd && 'End value';
}

function ValuationRow({
  valuation,
  currency,
}: {
  valuation: DrillValuation;
  currency: string;
}): ReactElement {
  const { date, value, rateDate } = valuation;
  return (
    <FigureRow
      title={formatDay(date)}
      subtitle={[roleOf(valuation), rateDate && `Rate of ${formatDay(rateDate)}`].filter(Boolean).join(' · ')}
      figure={<ConvertedAmount value={value} currency={currency} />}
      note={<OriginalAmount item={valuation} currency={currency} />}
    />
  );
}

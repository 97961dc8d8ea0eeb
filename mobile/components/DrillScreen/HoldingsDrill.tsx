import { formatDay } from '@family-office/core/format/dates';
import type { DrillHolding } from '@family-office/core/schemas/drillDowns';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { Percent } from '@/components/Figures/Percent';
import { FactLine } from '@/components/Widget/FactLine';
import { FigureRow } from '@/components/Widget/FigureRow';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { drillHref, holdingTargetOf, rowRequestOf, type DrillTarget } from '@/lib/reports/drillTarget';
import { useGetRowHoldingsInfiniteQuery } from '@/store/endpoints/reports';
import { ConvertedAmount, OriginalAmount } from './Converted';
import { DrillList } from './DrillList';

export function HoldingsDrill({ target }: { target: DrillTarget }): ReactElement {
  const query = useGetRowHoldingsInfiniteQuery(rowRequestOf(target, usePortfolio().id));
  const renderRow = useCallback(
    (holding: DrillHolding) => <HoldingRow target={target} holding={holding} />,
    [target],
  );
  return (
    <DrillList<DrillHolding>
      target={target}
      row={query.currentData?.pages[0]}
      heading="Holdings"
      query={query}
      refetch={query.refetch}
      keyOf={({ id }) => id}
      renderRow={renderRow}
    />
  );
}

function HoldingRow({ target, holding }: { target: DrillTarget; holding: DrillHolding }): ReactElement {
  const { widgetType, currency } = target.view;
  const { id, name, accountName, valuation, leftOut } = holding;
  const row = { title: name, onPress: () => router.push(drillHref(holdingTargetOf(target, id, name))) };

  if (widgetType === 'performance' && !leftOut) {
    return (
      <FigureRow
        {...row}
        subtitle={
          <FactLine>
            <Amount testID="item-amount" variant="caption" value={holding.value} currency={currency} />
            {accountName}
          </FactLine>
        }
        figure={<Percent variant="heading" signed value={holding.return ?? null} />}
        note={
          <Amount
            variant="caption"
            tone="secondary"
            signed
            value={holding.gain ?? null}
            currency={currency}
          />
        }
      />
    );
  }
  return (
    <FigureRow
      {...row}
      subtitle={
        <FactLine>
          {accountName}
          {valuation ? formatDay(valuation.date) : 'not valued yet'}
        </FactLine>
      }
      figure={valuation && <ConvertedAmount value={holding.value} currency={currency} />}
      note={<OriginalAmount item={valuation} currency={currency} />}
    />
  );
}

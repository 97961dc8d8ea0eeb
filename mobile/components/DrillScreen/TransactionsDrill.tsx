import { formatDay } from '@family-office/core/format/dates';
import type { DrillTransaction } from '@family-office/core/schemas/drillDowns';
import { UNASSIGNED_LABEL } from '@family-office/core/schemas/reports';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { FactLine } from '@/components/Widget/FactLine';
import { FigureRow } from '@/components/Widget/FigureRow';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useStealth } from '@/lib/hooks/useStealth';
import { rowRequestOf, type DrillTarget } from '@/lib/reports/drillTarget';
import { useGetRowTransactionsInfiniteQuery } from '@/store/endpoints/reports';
import { ConvertedAmount, OriginalAmount } from './Converted';
import { DrillList } from './DrillList';

export function TransactionsDrill({ target }: { target: DrillTarget }): ReactElement {
  const query = useGetRowTransactionsInfiniteQuery(rowRequestOf(target, usePortfolio().id));
  const renderRow = useCallback(
    (transaction: DrillTransaction) => (
      <TransactionRow transaction={transaction} currency={target.view.currency} />
    ),
    [target],
  );
  return (
    <DrillList<DrillTransaction>
      target={target}
      row={query.currentData?.pages[0]}
      heading="Transactions"
      query={query}
      refetch={query.refetch}
      keyOf={({ id }) => id}
      renderRow={renderRow}
    />
  );
}

function TransactionRow({
  transaction,
  currency,
}: {
  transaction: DrillTransaction;
  currency: string;
}): ReactElement {
  const { canEdit } = usePortfolio();
  const { stealth } = useStealth();
  const { id, date, note, holdingName, category, accountName, value } = transaction;
  return (
    <FigureRow
      // A note is free text, often a bank's, and may state the amount.
      title={(stealth ? null : note) ?? holdingName ?? category ?? UNASSIGNED_LABEL}
      subtitle={
        <FactLine>
          {formatDay(date)}
          {accountName}
        </FactLine>
      }
      figure={<ConvertedAmount value={value} currency={currency} />}
      note={<OriginalAmount item={transaction} currency={currency} />}
      onPress={canEdit ? () => router.push({ pathname: '/data/transaction', params: { id } }) : undefined}
    />
  );
}

import { sumsTransactions } from '@family-office/core/schemas/widgets';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { parseDrillTarget } from '@/lib/reports/drillTarget';
import { HoldingsDrill } from './HoldingsDrill';
import { TransactionsDrill } from './TransactionsDrill';
import { ValuationsDrill } from './ValuationsDrill';

/** What is behind a row: a group's holdings or transactions, or a holding's valuations. */
export function DrillScreen(): ReactElement {
  const { row } = useLocalSearchParams<{ row?: string }>();
  const target = useMemo(() => parseDrillTarget(row), [row]);

  if (!target) return <Redirect href="/home" />;
  if (target.holdingId) return <ValuationsDrill target={target} holdingId={target.holdingId} />;
  return sumsTransactions(target.view.widgetType) ? (
    <TransactionsDrill target={target} />
  ) : (
    <HoldingsDrill target={target} />
  );
}

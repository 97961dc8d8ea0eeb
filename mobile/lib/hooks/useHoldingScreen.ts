import { holdingLoss } from '@family-office/core/entry/deletion';
import type { Holding } from '@family-office/core/schemas/holdings';
import type { Valuation } from '@family-office/core/schemas/valuations';
import { useGetHistorySummaryQuery } from '@/store/endpoints/records';
import { useDeleteRecord } from './useDeleteRecord';
import { useRecords, type RecordList } from './useRecords';

interface HoldingScreen {
  /** With a valuation that is still waiting to be sent as its latest. */
  holding: Holding;
  valuations: RecordList<Valuation>;
  deleteHolding: () => Promise<boolean>;
}

export function useHoldingScreen(holding: Holding): HoldingScreen {
  const { id, name } = holding;
  const valuations = useRecords('valuations', { holdingId: id });
  const summary = useGetHistorySummaryQuery({ collection: 'holdings', id }).currentData;
  const deleteRecord = useDeleteRecord('holdings');
  const [newest] = valuations.rows;
  const unsent = newest?.pending && newest.asOf >= (holding.lastValuedOn ?? '');

  return {
    holding: unsent ? { ...holding, latestValue: newest.marketValue, lastValuedOn: newest.asOf } : holding,
    valuations,
    deleteHolding: () =>
      deleteRecord({ id, name: `“${name}”`, loss: holdingLoss(summary), target: { holding: [id] } }),
  };
}

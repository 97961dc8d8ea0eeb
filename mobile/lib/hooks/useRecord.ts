import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { errorMessage, isTemporary, toApiError } from '@/lib/api/errors';
import type { RootState } from '@/store';
import {
  COLLECTIONS,
  recordsApi,
  useGetRecordQuery,
  type AnyRecord,
  type Collection,
  type Records,
} from '@/store/endpoints/records';
import { useAppSelector } from '@/store/hooks';
import type { Pending } from '@/store/outbox/overlay';
import { usePendingRows } from './usePendingEdits';
import { usePortfolio } from './usePortfolio';

export interface RecordState<Row> {
  record: Pending<Row> | undefined;
  fetching: boolean;
  /** Why there is no record, unless it is that the record does not exist. */
  error: string | undefined;
  retry: () => void;
}

/** The newest copy in any cached list, so that a row opens at once, and offline. */
function listedCopy(
  state: RootState,
  collection: Collection,
  id: string,
  newerThan: number,
): AnyRecord | undefined {
  return recordsApi.util
    .selectCachedArgsForQuery(state, 'listRecords')
    .filter((request) => request.collection === collection)
    .map((request) => recordsApi.endpoints.listRecords.select(request)(state))
    .filter(({ fulfilledTimeStamp = 0 }) => fulfilledTimeStamp > newerThan)
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => data?.pages ?? [])
    .flatMap(({ items }) => items.filter((item) => item.id === id))[0];
}

export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): RecordState<Records[Name]> {
  const portfolioId = usePortfolio().id;
  const query = useGetRecordQuery(id ? { collection, id } : skipToken);
  const listed = useAppSelector((state) =>
    id ? listedCopy(state, collection, id, query.fulfilledTimeStamp ?? 0) : undefined,
  );

  const failure = query.isError ? toApiError(query.error) : undefined;
  const gone = failure !== undefined && !isTemporary(failure);
  const stored = (listed ?? query.currentData) as Records[Name] | undefined;
  // A link may name a record of another of the user's portfolios.
  const usable = stored && !gone && (!('portfolioId' in stored) || stored.portfolioId === portfolioId);
  const serverRows = useMemo(() => (usable ? [stored] : []), [usable, stored]);
  const record = usePendingRows(COLLECTIONS[collection].tag, serverRows).find((row) => row.id === id);

  return {
    record,
    fetching: query.isFetching,
    error: failure && !gone ? errorMessage(failure) : undefined,
    retry: () => void query.refetch(),
  };
}

import type { EntrySetting } from '@family-office/core/entry/counting';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetHistorySummaryQuery } from '@/store/endpoints/records';
import { useRecord } from './useRecord';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

export interface EntryPlace {
  accountId: string;
  holdingId: string | null;
  currency: string;
}

/** What decides how an entry will count. Undefined until all of it is known, so that no note is a guess. */
export function useEntrySetting({ accountId, holdingId, currency }: EntryPlace): EntrySetting | undefined {
  const today = useToday();
  const account = useRecord('accounts', accountId).record;
  const holding = useRecord('holdings', holdingId).record ?? null;
  const summary = useGetHistorySummaryQuery(
    accountId ? { collection: 'accounts', id: accountId } : skipToken,
  ).currentData;
  const cashHoldings = useRecords('holdings', accountId ? { accountId, assetClass: 'cash' } : null);

  if (!account || !summary || !cashHoldings.loaded || (holdingId && !holding)) return undefined;
  const cash = cashHoldings.rows.find((row) => row.currency === currency) ?? cashHoldings.rows[0] ?? null;
  return { account: { name: account.name, ...summary }, holding, cash, today };
}

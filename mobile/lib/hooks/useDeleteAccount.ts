import { accountLoss } from '@family-office/core/entry/deletion';
import type { Account } from '@family-office/core/schemas/accounts';
import { useEffect } from 'react';
import { useGetHistorySummaryQuery } from '@/store/endpoints/records';
import { useDeleteRecord } from './useDeleteRecord';
import { useRecords } from './useRecords';

export function useDeleteAccount(account: Account): () => Promise<boolean> {
  const { id, name } = account;
  const deleteRecord = useDeleteRecord('accounts');
  const summary = useGetHistorySummaryQuery({ collection: 'accounts', id }).currentData;
  const { rows, loadMore } = useRecords('holdings', { accountId: id });
  // A view may name any of the account's holdings, so the prompt needs them all.
  useEffect(loadMore, [loadMore]);

  return () =>
    deleteRecord({
      id,
      name: `“${name}”`,
      loss: accountLoss(account, summary),
      target: { account: [id], holding: rows.map((holding) => holding.id) },
    });
}

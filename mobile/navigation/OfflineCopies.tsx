import { useFirstFrame } from '@/lib/hooks/useFirstFrame';
import { useListRecordsInfiniteQuery } from '@/store/endpoints/records';
import { useGetHomeQuery } from '@/store/endpoints/reports';
import { useGetViewsQuery } from '@/store/endpoints/views';

/** Keeps Home, the views and the start of each Data list in the cache, whether or not they were opened while online. */
export function OfflineCopies({ portfolioId }: { portfolioId: string }): null {
  useGetHomeQuery(portfolioId);
  useGetViewsQuery(portfolioId);
  const params = { portfolioId };
  const afterLaunch = { skip: useFirstFrame() };
  useListRecordsInfiniteQuery({ collection: 'accounts', params }, afterLaunch);
  useListRecordsInfiniteQuery({ collection: 'holdings', params }, afterLaunch);
  useListRecordsInfiniteQuery({ collection: 'transactions', params }, afterLaunch);
  useListRecordsInfiniteQuery({ collection: 'groupings', params }, afterLaunch);
  return null;
}

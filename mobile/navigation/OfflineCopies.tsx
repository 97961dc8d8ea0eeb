import { useListRecordsInfiniteQuery } from '@/store/endpoints/records';
import { useGetHomeQuery } from '@/store/endpoints/reports';
import { useGetViewsQuery } from '@/store/endpoints/views';

/** Keeps Home, the views and the start of each Data list in the cache, whether or not they were opened while online. */
export function OfflineCopies({ portfolioId }: { portfolioId: string }): null {
  const params = { portfolioId };
  useGetHomeQuery(portfolioId);
  useGetViewsQuery(portfolioId);
  useListRecordsInfiniteQuery({ collection: 'accounts', params });
  useListRecordsInfiniteQuery({ collection: 'holdings', params });
  useListRecordsInfiniteQuery({ collection: 'transactions', params });
  useListRecordsInfiniteQuery({ collection: 'groupings', params });
  return null;
}

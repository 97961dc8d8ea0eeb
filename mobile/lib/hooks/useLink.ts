import type { Link } from '@family-office/core/schemas/links';
import { useGetLinksQuery } from '@/store/endpoints/links';
import { useOnline } from './useOnline';
import { usePortfolio } from './usePortfolio';

export const PROGRESS_POLL_MS = 1000;

export interface LinkQuery {
  link: Link | undefined;
  loading: boolean;
  error: unknown;
  refetch: () => void;
}

/** One link of the open portfolio. It is followed closely while it syncs, whoever began that. */
export function useLink(linkId: string, syncing = false): LinkQuery {
  const portfolioId = usePortfolio().id;
  const { currentData, isFetching, error, refetch } = useGetLinksQuery(portfolioId);
  const link = currentData?.find(({ id }) => id === linkId);
  useGetLinksQuery(portfolioId, { skip: !syncing && !link?.progress, pollingInterval: PROGRESS_POLL_MS });
  return { link, loading: isFetching, error, refetch };
}

/** Links are never changed through the offline queue: each change needs the provider's data at hand. */
export function useCanChangeLinks(): boolean {
  const online = useOnline();
  return usePortfolio().canEdit && online;
}

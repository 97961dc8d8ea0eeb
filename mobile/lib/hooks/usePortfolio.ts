import type { Portfolio } from '@family-office/core/schemas/portfolios';
import { useMemo } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectOpenPortfolio } from '@/store/session/selectors';
import { useLastPresent } from './useLastPresent';

export type OpenPortfolio = Portfolio & { canEdit: boolean };

/** For the few screens that also open without a portfolio. */
export function useOpenPortfolio(): OpenPortfolio | null {
  const portfolio = useAppSelector(selectOpenPortfolio);
  return useMemo(() => portfolio && { ...portfolio, canEdit: portfolio.role !== 'viewer' }, [portfolio]);
}

export function usePortfolio(): OpenPortfolio {
  return useLastPresent(useOpenPortfolio(), 'an open portfolio');
}

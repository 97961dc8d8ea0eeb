import type { Portfolio } from '@family-office/core/schemas/portfolios';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { portfoliosApi } from '@/store/endpoints/portfolios';
import { useAppDispatch } from '@/store/hooks';
import { portfolioOpened } from '@/store/session/slice';

/** Opens a portfolio on its Home, with no screen of another portfolio left behind it. */
export function useEnterPortfolio(): (portfolio: Portfolio) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (portfolio) => {
      dispatch(portfolioOpened(portfolio));
      if (router.canDismiss()) router.dismissAll();
      router.replace('/home');
    },
    [dispatch],
  );
}

/** The same for a tapped notification. A portfolio that the user is no longer in leads to the picker. */
export function useOpenPortfolioById(): (portfolioId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const enter = useEnterPortfolio();
  return useCallback(
    async (portfolioId) => {
      const { getPortfolios } = portfoliosApi.endpoints;
      const { data } = await dispatch(getPortfolios.initiate(undefined, { subscribe: false }));
      const portfolio = data?.find(({ id }) => id === portfolioId);
      if (portfolio) enter(portfolio);
      else router.navigate('/portfolios');
    },
    [dispatch, enter],
  );
}

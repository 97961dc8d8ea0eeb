import { useEffect } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { pushGateway } from '@/store/notifications/pushGateway';
import { useOpenPortfolioById } from './useEnterPortfolio';

/** A tapped report opens its portfolio. Mounted behind the lock, so a tap never gets past it. */
export function useReportTaps(): void {
  const dispatch = useAppDispatch();
  const openPortfolio = useOpenPortfolioById();
  useEffect(() => dispatch(pushGateway()).onReceive(openPortfolio), [dispatch, openPortfolio]);
}

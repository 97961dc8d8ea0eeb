import { Redirect, Stack } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScreenNoticeContext } from '@/components/Kit/Screen';
import { ImportNotice } from '@/components/Session/ImportNotice';
import { OfflineBanner } from '@/components/Session/OfflineBanner';
import { useBiometricsOffer } from '@/lib/hooks/useBiometricsOffer';
import { useOpenPortfolio } from '@/lib/hooks/usePortfolio';
import { useReportTaps } from '@/lib/hooks/useReportTaps';
import { useSync } from '@/lib/hooks/useSync';
import { OfflineCopies } from './OfflineCopies';

const OPEN_WITHOUT_PORTFOLIO = [
  'portfolios',
  'settings',
  'settings/index',
  'settings/profile',
  'settings/password',
];

const notices = (
  <>
    <OfflineBanner />
    <ImportNotice />
  </>
);

export function SignedInStack(): ReactElement {
  return (
    <ScreenNoticeContext value={notices}>
      <Services />
      <Stack
        // iOS 26 would take a swipe anywhere for Back, and rows and pages have swipes of their own.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) =>
          OPEN_WITHOUT_PORTFOLIO.includes(route.name) ? children : <InPortfolio>{children}</InPortfolio>
        }
      />
    </ScreenNoticeContext>
  );
}

/** What runs for as long as the app is unlocked. Apart from the stack, so that it never redraws the screens. */
function Services(): ReactElement | null {
  useSync();
  useBiometricsOffer();
  useReportTaps();
  const portfolio = useOpenPortfolio();
  return portfolio && <OfflineCopies portfolioId={portfolio.id} />;
}

function InPortfolio({ children }: { children: ReactNode }): ReactElement {
  const portfolio = useOpenPortfolio();
  // The key keeps one portfolio's figures and typed text from carrying over to the next.
  return portfolio ? <Fragment key={portfolio.id}>{children}</Fragment> : <Redirect href="/portfolios" />;
}

import { useCallback, useEffect } from 'react';
import { readTokens, TOKENS_KEY } from '@/lib/api/tokens';
import { onNetworkChange } from '@/lib/device/network';
import { onChangeInOtherTab } from '@/lib/device/tabs';
import { connectionLost } from '@/store/connection';
import { useGetMeQuery } from '@/store/endpoints/me';
import { useGetPortfoliosQuery } from '@/store/endpoints/portfolios';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sendEdits } from '@/store/outbox/sending';
import { forceSignOut } from '@/store/session/lifecycle';
import { probeServer, syncNow } from '@/store/sync';
import { useMe } from './useMe';
import { useOnline } from './useOnline';
import { useOnReturn } from './useOnReturn';

const PROBE_EVERY_MS = 5_000;
const RESEND_EVERY_MS = 30_000;

/** Keeps a signed-in app in step with the server: at launch, on return, on reconnect, and while edits wait. */
export function useSync(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const stalled = useAppSelector((state) => state.outbox.stalled);
  const { id: userId, licence } = useMe();

  // Kept subscribed, so that each sync also learns of a changed role, membership or licence.
  useGetMeQuery();
  useGetPortfoliosQuery();

  useOnReturn(useCallback(() => dispatch(syncNow()), [dispatch]));

  useEffect(() => {
    if (licence.status === 'active') void dispatch(sendEdits());
  }, [dispatch, licence.status]);

  useEffect(
    () =>
      onNetworkChange((connected) => void (connected ? dispatch(probeServer()) : dispatch(connectionLost()))),
    [dispatch],
  );

  useEffect(() => {
    if (online && !stalled) return;
    const timer = online
      ? setInterval(() => dispatch(sendEdits()), RESEND_EVERY_MS)
      : setInterval(() => dispatch(probeServer()), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, online, stalled]);

  useEffect(
    () =>
      onChangeInOtherTab(TOKENS_KEY, async () => {
        if ((await readTokens())?.userId !== userId)
          await dispatch(forceSignOut('You were signed out in another tab.'));
      }),
    [dispatch, userId],
  );
}

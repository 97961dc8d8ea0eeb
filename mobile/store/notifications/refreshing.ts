import { isAnyOf, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { notifier } from '@/lib/device/notifications';
import type { AppThunk, RootState } from '@/store';
import { connectionRestored } from '@/store/connection';
import { notificationPrefsApi, selectNotificationPref } from '@/store/endpoints/notificationPrefs';
import { startListening } from '@/store/listeners';
import { accessLost, portfoliosReceived, sessionEnded } from '@/store/session/slice';
import { pushGateway } from './pushGateway';
import { changeScheduled, selectMasksReports, withoutAmounts } from './scheduled';

// A scheduled report's text is fixed, so it is written again whenever its figures or Stealth may have changed.

const { getNotificationPref } = notificationPrefsApi.endpoints;

let lastRefresh: Promise<unknown> = Promise.resolve();

/** With `askServer`, also learns of preferences changed on another device. */
export const refreshReports =
  ({ askServer = false, superseded = (): boolean => false } = {}): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const refresh = lastRefresh.then(async () => {
      if (superseded() || (await notifier.permission()) !== 'granted') return;
      const portfolios = getState().session.profile?.knownPortfolios ?? [];
      const refreshOne = async ({ id }: { id: string }): Promise<void> => {
        if (askServer)
          await dispatch(getNotificationPref.initiate(id, { subscribe: false, forceRefetch: true }));
        const pref = selectNotificationPref(getState(), id);
        if (pref) await dispatch(pushGateway()).schedule(pref);
      };
      await Promise.all(portfolios.map(refreshOne));
    });
    lastRefresh = refresh.catch(() => undefined);
    return refresh;
  };

// Each sync fetches the list of portfolios.
startListening({
  actionCreator: portfoliosReceived,
  effect: (_action, { dispatch }) => dispatch(refreshReports({ askServer: true })),
});

const isSignedIn = (state: RootState): boolean => state.session.profile !== null;

function stealthChanged(state: RootState, before: RootState): boolean {
  return isSignedIn(state) && isSignedIn(before) && selectMasksReports(state) !== selectMasksReports(before);
}

function wroteToServer(action: UnknownAction): boolean {
  return isFulfilled(action) && (action.meta.arg as { type?: string } | undefined)?.type === 'mutation';
}

startListening({
  predicate: (action, state, before) =>
    stealthChanged(state, before) ||
    connectionRestored.match(action) ||
    wroteToServer(action) ||
    state.outbox.edits.length !== before.outbox.edits.length,
  effect: async (_action, { dispatch, cancelActiveListeners, signal }) => {
    cancelActiveListeners();
    await dispatch(refreshReports({ superseded: () => signal.aborted }));
  },
});

// Hiding cannot wait for the server's masked text, which may never come.
startListening({
  predicate: (_action, state, before) => stealthChanged(state, before) && selectMasksReports(state),
  effect: async () => {
    await changeScheduled((present) => present.filter(({ at }) => at > Date.now()).map(withoutAmounts));
    await notifier.dismissShown();
  },
});

startListening({
  matcher: isAnyOf(sessionEnded, accessLost),
  effect: async (action) => {
    const lost = accessLost.match(action) ? action.payload.portfolioIds : undefined;
    await changeScheduled((present) =>
      present.filter(({ portfolioId }) => lost && !lost.includes(portfolioId)),
    );
    await notifier.dismissShown();
  },
});

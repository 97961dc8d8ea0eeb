import { formatCount } from '@family-office/core/format/amounts';
import type { Portfolio } from '@family-office/core/schemas/portfolios';
import { isLicenceRefusal } from '@/lib/api/errors';
import type { AppThunk } from '@/store';
import { api } from '@/store/api';
import { requestRefused } from '@/store/baseQuery';
import { meApi } from '@/store/endpoints/me';
import { portfoliosApi } from '@/store/endpoints/portfolios';
import { startListening } from '@/store/listeners';
import { dropEdits } from '@/store/outbox/records';
import { forceSignOut } from './lifecycle';
import { accessLost, portfoliosReceived, userReceived } from './slice';

// Notices the end of a session, a membership or a licence, and takes the data off the device.

const { getMe } = meApi.endpoints;
const { getPortfolios } = portfoliosApi.endpoints;
const afresh = { subscribe: false, forceRefetch: true };

startListening({
  actionCreator: requestRefused,
  effect: async ({ payload: { error, path } }, { dispatch }) => {
    if (error.status === 401) {
      await dispatch(forceSignOut('Your session has ended. Sign in again.'));
    } else if (isLicenceRefusal(error)) {
      dispatch(closeAllPortfolios());
      await dispatch(getMe.initiate(undefined, afresh));
    } else if (path !== '/portfolios') {
      // A 403 may mean a new role and a 404 a removal. The list of portfolios tells.
      await dispatch(getPortfolios.initiate(undefined, afresh));
    }
  },
});

startListening({
  matcher: getMe.matchFulfilled,
  effect: ({ payload: user }, { dispatch }) => {
    dispatch(userReceived(user));
    if (user.licence.status !== 'active') dispatch(closeAllPortfolios());
  },
});

startListening({
  matcher: getPortfolios.matchPending,
  effect: async ({ meta: { requestId } }, { dispatch, getState, take }) => {
    // Taken before the request, since a portfolio made while it is in flight is rightly missing from the answer.
    const known = getState().session.profile?.knownPortfolios ?? [];
    const [ending] = await take(
      (action) =>
        (getPortfolios.matchFulfilled(action) || getPortfolios.matchRejected(action)) &&
        action.meta.requestId === requestId,
    );
    if (!getPortfolios.matchFulfilled(ending)) return;
    const current = getState().session.profile?.knownPortfolios ?? [];
    const lost = known.filter(
      ({ id }) =>
        current.some((other) => other.id === id) && !ending.payload.some((other) => other.id === id),
    );
    dispatch(portfoliosReceived(ending.payload));
    if (lost.length > 0) await dispatch(forget(lost));
  },
});

/** Unsent edits stay: a licence can come back. */
const closeAllPortfolios = (): AppThunk => (dispatch, getState) => {
  const portfolioIds = getState().session.profile?.knownPortfolios.map(({ id }) => id) ?? [];
  if (portfolioIds.length === 0) return;
  dispatch(accessLost({ portfolioIds, notice: null }));
  dispatch(api.util.resetApiState());
};

const forget =
  (portfolios: Pick<Portfolio, 'id' | 'name'>[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const portfolioIds = portfolios.map(({ id }) => id);
    const edits = getState().outbox.edits.filter(({ portfolioId }) =>
      portfolioIds.includes(portfolioId ?? ''),
    );
    const unsent = edits.filter(({ sent }) => !sent).length;
    const names = portfolios.map(({ name }) => `“${name}”`).join(', ');
    const discarded = unsent > 0 ? ` ${formatCount(unsent, 'unsent change')} could not be saved.` : '';
    dispatch(accessLost({ portfolioIds, notice: `You no longer have access to ${names}.${discarded}` }));
    // Not every cached answer names its portfolio, so all of them go.
    dispatch(api.util.resetApiState());
    await dispatch(dropEdits(edits));
  };

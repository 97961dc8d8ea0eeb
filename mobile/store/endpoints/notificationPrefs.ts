import type { NotificationPref } from '@family-office/core/schemas/notificationPrefs';
import type { RootState } from '@/store';
import { api } from '@/store/api';

export const notificationPrefsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPref: build.query<NotificationPref, string>({
      query: (portfolioId) => ({ path: '/notification-prefs', params: { portfolioId } }),
      providesTags: ['notificationPrefs'],
    }),
  }),
});

export const { useGetNotificationPrefQuery } = notificationPrefsApi;

/** The stored preference, with queued changes laid over. */
export function selectNotificationPref(state: RootState, portfolioId: string): NotificationPref | undefined {
  const { data } = notificationPrefsApi.endpoints.getNotificationPref.select(portfolioId)(state);
  return (
    data &&
    state.outbox.edits
      .filter((edit) => edit.resource === 'notificationPrefs' && edit.portfolioId === portfolioId)
      .reduce((pref, { body }): NotificationPref => ({ ...pref, ...body }), data)
  );
}

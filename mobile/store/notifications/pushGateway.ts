import { upcomingSendTimes, type SendTime } from '@family-office/core/notifications/sendTimes';
import type { Digest } from '@family-office/core/schemas/digests';
import type { NotificationPref } from '@family-office/core/schemas/notificationPrefs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '@/lib/device/ids';
import { notifier } from '@/lib/device/notifications';
import type { PushGateway, ScheduledReport } from '@/lib/notifications/types';
import type { AppThunk, RootState } from '@/store';
import { baseQuery } from '@/store/baseQuery';
import { selectMe } from '@/store/session/selectors';
import { changeScheduled, selectMasksReports, withoutAmounts, WITHOUT_FIGURES } from './scheduled';

const TOKEN_KEY = 'family-office.device-token';

/** The spec's gateway, over local notifications. */
export const pushGateway = (): AppThunk<PushGateway> => (dispatch) => ({
  register,
  onReceive: notifier.onTap,
  schedule: (pref) => dispatch(schedule(pref)),
});

/** No push service is involved, so the token only tells this installation from the user's others. */
async function register(): Promise<string | null> {
  if ((await notifier.askPermission()) !== 'granted') return null;
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${newId()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

const schedule =
  (pref: NotificationPref): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { portfolioId } = pref;
    const times = upcomingSendTimes(pref, selectMe(getState())?.timezone ?? 'UTC', Date.now());
    const digests = await Promise.all(times.map((time) => dispatch(fetchDigest(portfolioId, time))));

    // The session, the membership and Stealth are read last: each may have changed while the server answered.
    await changeScheduled((present) => {
      const name = portfolioName(getState(), pref);
      if (name === undefined) return present;
      const now = Date.now();
      const upcoming = times.flatMap(({ kind, day, at }, index): ScheduledReport[] => {
        const id = `${portfolioId}/${kind}/${day}`;
        const digest = digests[index];
        const text = digest
          ? { title: digest.title, body: digest.body, showsAmounts: !digest.masked }
          : (present.find((report) => report.id === id) ?? {
              title: `${name}: ${kind} report`,
              ...WITHOUT_FIGURES,
            });
        return at > now ? [{ ...text, id, portfolioId, at }] : [];
      });
      // One that is due but not shown yet stays, since Android may deliver it late.
      const kept = present.filter(
        (report) =>
          report.portfolioId !== portfolioId ||
          (report.at <= now && !upcoming.some(({ id }) => id === report.id)),
      );
      return [...kept, ...(selectMasksReports(getState()) ? upcoming.map(withoutAmounts) : upcoming)];
    });
  };

/** Undefined once the user has signed out or lost the portfolio. */
function portfolioName({ session: { profile } }: RootState, pref: NotificationPref): string | undefined {
  if (profile?.user.id !== pref.userId) return undefined;
  return profile.knownPortfolios.find(({ id }) => id === pref.portfolioId)?.name;
}

/** Never from the cache: a stored text would repeat an old figure. */
const fetchDigest =
  (portfolioId: string, { kind, day, begun }: SendTime): AppThunk<Promise<Digest | undefined>> =>
  async (dispatch, getState) => {
    if (!begun) return undefined;
    const params = { portfolioId, sendOn: day, stealth: selectMasksReports(getState()) };
    const { data } = await baseQuery({ path: `/digests/${kind}`, params }, { dispatch, getState });
    return data as Digest | undefined;
  };

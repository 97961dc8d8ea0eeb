import { addDays, dayInZone, isoWeekday, type Day } from '../calendar/days';
import { instantInZone } from '../calendar/instants';
import type { DigestKind } from '../schemas/digests';
import type { NotificationPref } from '../schemas/notificationPrefs';

const DAYS_AHEAD = 7;
const MONDAY = 1;

export interface SendTime {
  kind: DigestKind;
  day: Day;
  at: number;
  /** Whether the days that it covers have begun, so that the server has something to say of them. */
  begun: boolean;
}

/** When each report is due in the coming week. */
export function upcomingSendTimes(
  { daily, weekly, sendAtLocal }: Pick<NotificationPref, 'daily' | 'weekly' | 'sendAtLocal'>,
  timeZone: string,
  now: number,
): SendTime[] {
  if (!daily && !weekly) return [];
  const today = dayInZone(new Date(now), timeZone);
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead): SendTime[] => {
    const day = addDays(today, ahead);
    const at = instantInZone(day, sendAtLocal, timeZone);
    if (at <= now) return [];
    return [
      ...(daily ? [{ kind: 'daily', day, at, begun: ahead <= 1 } as const] : []),
      ...(weekly && isoWeekday(day) === MONDAY ? [{ kind: 'weekly', day, at, begun: true } as const] : []),
    ];
  }).flat();
}

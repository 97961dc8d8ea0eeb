import type { Period } from '../schemas/widgets';
import { type Day, addDays, dayOf, isoWeekday } from './days';

export const PERIOD_COUNT = 12;

/** A run of days, both ends included. */
export interface DayRange {
  start: Day;
  end: Day;
}

const MONTHS_IN: Record<Period, number> = { month: 1, quarter: 3, year: 12 };

/** The whole calendar period that holds `day`, or the one `offset` periods from it. */
export function periodOf(day: Day, period: Period, offset: number = 0): DayRange {
  const length = MONTHS_IN[period];
  const year = Number(day.slice(0, 4));
  const month = Number(day.slice(5, 7));
  const firstMonth = month - ((month - 1) % length) + offset * length;
  return { start: dayOf(year, firstMonth, 1), end: dayOf(year, firstMonth + length, 0) };
}

/** The last periods, oldest first. The newest ends on `asOf`. */
export function periodsUpTo(asOf: Day, period: Period, count: number = PERIOD_COUNT): DayRange[] {
  return Array.from({ length: count }, (_, index) => {
    const { start, end } = periodOf(asOf, period, index + 1 - count);
    return { start, end: end < asOf ? end : asOf };
  });
}

/** The last whole Monday-to-Sunday week before `day`. */
export function weekBefore(day: Day): DayRange {
  const end = addDays(day, -isoWeekday(day));
  return { start: addDays(end, -6), end };
}

/** The same day of an earlier month, or that month's last day if it is shorter. */
export function monthsBefore(day: Day, months: number): Day {
  const { start, end } = periodOf(day, 'month', -months);
  const sameDay = start.slice(0, 8) + day.slice(8);
  return sameDay < end ? sameDay : end;
}

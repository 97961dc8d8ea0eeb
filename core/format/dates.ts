import dayjs from 'dayjs';
import type { Period } from '../schemas/widgets';

const DAY_PATTERNS = { long: 'D MMMM YYYY', short: 'D MMM YYYY', withoutYear: 'D MMMM' };

/** Writes a calendar day: "28 Dec 2026", "28 December 2026" or "28 December". */
export function formatDay(day: string, form: keyof typeof DAY_PATTERNS = 'short'): string {
  return dayjs(day).format(DAY_PATTERNS[form]);
}

/** Writes an instant in the device's time zone: "08:02" on the same day as `now`, else "28 Dec 2026, 08:02". */
export function formatInstant(instant: string | number, now: number = Date.now()): string {
  const moment = dayjs(instant);
  return moment.format(moment.isSame(now, 'day') ? 'HH:mm' : `${DAY_PATTERNS.short}, HH:mm`);
}

function quarterOf(day: string): string {
  return `Q${Math.floor(dayjs(day).month() / 3) + 1}`;
}

/** Names the period that holds `day`: "December 2026", "Q4 2026" or "2026". */
export function formatPeriod(day: string, kind: Period, form: 'long' | 'short' = 'long'): string {
  if (kind === 'month') return dayjs(day).format(form === 'long' ? 'MMMM YYYY' : 'MMM YYYY');
  return kind === 'quarter' ? `${quarterOf(day)} ${day.slice(0, 4)}` : day.slice(0, 4);
}

/** The same name within a recent year: "December", "Q4" or "2026". */
export function formatPeriodBriefly(day: string, kind: Period): string {
  if (kind === 'month') return dayjs(day).format('MMMM');
  return kind === 'quarter' ? quarterOf(day) : day.slice(0, 4);
}

/** The name under a chart: "Dec", "Q4 ’26" or "2026". */
export function formatPeriodTick(day: string, kind: Period): string {
  if (kind === 'month') return dayjs(day).format('MMM');
  return kind === 'quarter' ? `${quarterOf(day)} ’${day.slice(2, 4)}` : day.slice(0, 4);
}

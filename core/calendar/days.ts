/** A calendar day, `YYYY-MM-DD`. Never an instant, so days compare as strings. */
export type Day = string;

export const EARLIEST_DAY: Day = '1900-01-01';

const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. */
export const dayNumber = (day: Day): number => Date.parse(day) / MS_PER_DAY;

export const utcDay = (instant: Date): Day => instant.toISOString().slice(0, 10);

// A report writes hundreds of days, and a Date is slow to print.
const writtenDays = new Map<number, Day>();

export const dayFromNumber = (days: number): Day =>
  writtenDays.get(days) ?? writtenDays.set(days, utcDay(new Date(days * MS_PER_DAY))).get(days)!;

export const addDays = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** Monday is 1 and Sunday is 7. */
export const isoWeekday = (day: Day): number => new Date(day).getUTCDay() || 7;

/** Months and days past their range roll over, so day 0 is the last of the month before. */
export const dayOf = (year: number, month: number, dayOfMonth: number): Day =>
  dayFromNumber(Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY);

// Building a formatter costs far more than using one, and every request asks for today.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The day that it is in a time zone at an instant. */
export function dayInZone(instant: Date, timeZone: string): Day {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  const [month, dayOfMonth, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${dayOfMonth}`;
}

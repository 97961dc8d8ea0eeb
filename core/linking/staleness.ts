import { type Day, daysBetween } from '../calendar/days';

/** Long enough for a weekend with a holiday on each side. */
const FRESH_DAYS = 4;

/** Whether a linked account's balance is too old to pass for current. */
export const isStale = (balanceDate: Day | null, today: Day): boolean =>
  balanceDate !== null && daysBetween(balanceDate, today) > FRESH_DAYS;

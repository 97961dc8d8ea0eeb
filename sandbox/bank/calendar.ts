import type { Entry } from './types';

export const DAY_SECONDS = 86_400;
const FIRST_YEAR = 2018;

export const dayOf = (milliseconds: number): number => Math.floor(milliseconds / 1000 / DAY_SECONDS);

/** The day on which every account was opened. */
export const OPENING_DAY = dayOf(Date.UTC(FIRST_YEAR, 0, 1));

/** A payment that recurs each month, or each `everyMonths`. */
export interface Habit {
  key: string;
  dayOfMonth: number;
  payee: string;
  description: string;
  /** Dollars, positive for money in. */
  amount: number;
  /** How far the amount may stray either way, as a fraction. */
  spread?: number;
  everyMonths?: number;
  firstMonth?: number;
}

/** A repeatable number from -1 to 1. */
export function wobble(key: string, step: number): number {
  let hash = 2166136261;
  for (const letter of `${step}:${key}:`) hash = Math.imul(hash ^ letter.charCodeAt(0), 16777619);
  return hash / 2 ** 31;
}

/** Every entry that the habits have produced before `today`, oldest first. */
export function entriesBefore(today: number, habits: Habit[]): Entry[] {
  const entries: Entry[] = [];
  for (const { key, dayOfMonth, payee, description, amount, spread = 0, ...rhythm } of habits) {
    for (let month = rhythm.firstMonth ?? 0; ; month += rhythm.everyMonths ?? 1) {
      const day = dayOf(Date.UTC(FIRST_YEAR, month, dayOfMonth));
      if (day >= today) break;
      const cents = Math.round(amount * 100 * (1 + spread * wobble(key, month)));
      entries.push({ id: `TRN-${key}-${day}`, day, cents, description, payee });
    }
  }
  return entries.sort((first, second) => first.day - second.day);
}

export const totalCents = (items: { cents: number }[]): number =>
  items.reduce((sum, { cents }) => sum + cents, 0);

import type { BookHolding } from './book';
import { NEVER, type Series, indexOn } from './series';

/** The valuations that a leg waits for: a holding's, or all of an account's. */
export interface Clock {
  days: Int32Array;
  /** From this day on, every valuation is zero. */
  closedOn: number;
  /** The day of the last leg that brings money in. */
  lastMoneyIn: number;
}

function closedOn({ days, values }: Series): number {
  let index = days.length;
  while (index > 0 && values[index - 1] === 0n) index -= 1;
  return days[index] ?? NEVER;
}

export const holdingClock = ({ valuations }: BookHolding): Clock => ({
  days: valuations.days,
  closedOn: closedOn(valuations),
  lastMoneyIn: -NEVER,
});

export function accountClock(holdings: readonly Clock[], firstDay: number): Clock {
  const valued = holdings.filter(({ days }) => days.length > 0);
  const lastDay = valued.reduce((last, { days }) => Math.max(last, days.at(-1)!), firstDay);
  const days = new Int32Array(lastDay - firstDay + 1).fill(NEVER);
  for (const clock of valued) for (const day of clock.days) days[day - firstDay] = day;
  return {
    days: days.filter((day) => day !== NEVER),
    closedOn: valued.reduce((last, clock) => Math.max(last, clock.closedOn), firstDay),
    lastMoneyIn: -NEVER,
  };
}

/** The day that a leg counts: that of the next valuation, unless it is money out of something closed. */
export function countsOn(clock: Clock, day: number, moneyIn: boolean): number {
  const latest = indexOn(clock.days, day);
  if (clock.days[latest] === day) return day;
  // A zero balance that money reaches afterwards is empty, not closed.
  if (!moneyIn && day >= clock.closedOn && clock.lastMoneyIn <= clock.days[latest]!) return day;
  return clock.days[latest + 1] ?? NEVER;
}

import type { Day } from './days';

const MS_PER_DAY = 86_400_000;

/** What a zone's clocks show at an instant, read as if it were UTC. */
function wallClock(instant: number, clock: Intl.DateTimeFormat): number {
  const [month = 1, day, year = 0, hour = 0, minute] = (clock.format(instant).match(/\d+/g) ?? []).map(
    Number,
  );
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/**
 * The instant, in milliseconds, at which a zone's clocks show `time` (HH:MM) on `day`.
 * Where the clocks change, a repeated time is the first of the two and a skipped one comes an hour later.
 */
export function instantInZone(day: Day, time: string, timeZone: string): number {
  const digits = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  } as const;
  const clock = new Intl.DateTimeFormat('en-US', { ...digits, hour12: false, timeZone });
  const wanted = Date.parse(`${day}T${time}:00Z`);
  const byOffsetAt = (instant: number): number => wanted - (wallClock(instant, clock) - instant);
  const [before, after] = [byOffsetAt(wanted - MS_PER_DAY), byOffsetAt(wanted + MS_PER_DAY)];
  return [before, after].find((instant) => wallClock(instant, clock) === wanted) ?? before;
}

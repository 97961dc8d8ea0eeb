const CLOCK_DRIFT_MS = 2_000;

/** The wall clock can be set back, and the monotonic one stops while the phone sleeps, so both are read. */
export interface Moment {
  wall: number;
  monotonic: number;
}

export function currentMoment(): Moment {
  return { wall: Date.now(), monotonic: performance.now() };
}

export function mustLock(left: Moment, returned: Moment, timeoutMin: number): boolean {
  const wall = returned.wall - left.wall;
  const monotonic = returned.monotonic - left.monotonic;
  const clockWasSetBack = wall < monotonic - CLOCK_DRIFT_MS;
  return clockWasSetBack || Math.max(wall, monotonic) >= timeoutMin * 60_000;
}

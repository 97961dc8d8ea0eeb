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
  // A short sleep looks the same as a long one with the clock set back, so any disagreement locks.
  return Math.abs(wall - monotonic) > CLOCK_DRIFT_MS || Math.max(wall, monotonic) >= timeoutMin * 60_000;
}

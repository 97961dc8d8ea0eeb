// Routes import this file, so it must not load pg-boss: an installed package's routes cannot find `pg`.
import type PgBoss from 'pg-boss';

export interface Job<Data extends object = object> {
  name: string;
  /** A cron expression in UTC, for a job that runs by the clock. It runs once, however many instances there are. */
  cron?: string;
  /** pg-boss's queue options: policy, retries and expiry. */
  queue?: Omit<PgBoss.Queue, 'name'>;
  run(data: Data): Promise<unknown>;
}

/** Not retried by the queue: what is still due is simply queued again. */
export const ONE_WAITING_PER_KEY = { policy: 'short', retryLimit: 0 } as const;
export const FREQUENT_SWEEP = { ...ONE_WAITING_PER_KEY, retentionMinutes: 60 } as const;

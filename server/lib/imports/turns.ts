import pLimit from 'p-limit';
import { tooManyRequests } from '@/lib/http/errors';

// An import holds its rows in memory, and on PostgreSQL one of the connections that all users share.
const LARGE_BYTES = 10 * 1024 * 1024;
const lanes = { small: { run: pLimit(4), maxWaiting: 20 }, large: { run: pLimit(1), maxWaiting: 2 } };
const RETRY_SECONDS = 60;

/** Runs a few imports at a time, and one large one. */
export function inTurn<Result>(bytes: number, work: () => Promise<Result>): Promise<Result> {
  const { run, maxWaiting } = lanes[bytes > LARGE_BYTES ? 'large' : 'small'];
  if (run.activeCount + run.pendingCount >= run.concurrency + maxWaiting)
    throw tooManyRequests('The server is busy with other imports. Try again in a minute.', RETRY_SECONDS);
  return run(work);
}

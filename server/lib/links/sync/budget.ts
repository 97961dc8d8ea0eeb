import { runtime } from '@/lib/runtime';
import type { StoredLink } from '../records';

export const DAY_MS = 86_400_000;

type Spending = Pick<StoredLink, 'requestTimes' | 'sandbox'>;

export const recentRequests = ({ requestTimes, sandbox }: Spending): number[] =>
  sandbox ? [] : requestTimes.filter((time) => time > Date.now() - DAY_MS);

/** In any 24 hours. Null for the sandbox, which has no budget. */
export const requestsLeft = (link: Spending): number | null =>
  link.sandbox
    ? null
    : Math.max(0, runtime().settings.AGGREGATOR_DAILY_REQUESTS - recentRequests(link).length);

/** Until the requests of the oldest sync are a day old. */
export function msUntilMoreRequests(link: Spending): number {
  const oldest = recentRequests(link)[0];
  return oldest === undefined ? 0 : oldest + DAY_MS + 10 * 60_000 - Date.now();
}

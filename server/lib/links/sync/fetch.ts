import { setTimeout as sleep } from 'node:timers/promises';
import { utcDay } from '@family-office/core/calendar/days';
import {
  type Coverage,
  type Span,
  earlierWindows,
  latestWindow,
  newCoverage,
} from '@family-office/core/linking/windows';
import type { SyncProgress } from '@family-office/core/schemas/links';
import { configuredProvider, unsealAccess } from '../provider/configured';
import { type ProviderAnswer, ProviderError } from '../provider/types';
import { recentRequests, requestsLeft } from './budget';
import type { Lease } from './lease';
import { type Fetched, addressOf, problemFor } from './reports';

/** The waits before the second and third try. Longer waits are left to the schedule. */
const BACKOFF_MS = [500, 2000];
const LONGEST_WAIT_MS = 5000;

async function fetchWindow(lease: Lease, span: Span, progress: SyncProgress): Promise<ProviderAnswer> {
  const { link } = lease;
  const access = unsealAccess(link);
  for (let attempt = 0; ; attempt++) {
    if (requestsLeft(link) === 0) throw new ProviderError('budget_spent');
    link.requestTimes = [...recentRequests(link), Date.now()];
    await lease.update({ requestTimes: link.requestTimes, progress });
    try {
      return await configuredProvider().fetchAccounts(access, span);
    } catch (error) {
      if (!(error instanceof ProviderError) || !error.details.retryable) throw error;
      const wait = Math.max(BACKOFF_MS[attempt] ?? Infinity, error.details.retryAfterMs ?? 0);
      if (wait > LONGEST_WAIT_MS || requestsLeft(link) === 0) throw error;
      await sleep(wait);
    }
  }
}

/** Asking again for the past of an account that is failing would only spend the budget. */
function coveragesToFill(
  answer: ProviderAnswer,
  known: Map<string, Coverage | null>,
  today: string,
): Coverage[] {
  return answer.accounts.flatMap((account) => {
    const coverage = known.get(addressOf(account));
    if (coverage === undefined) return newCoverage(today);
    const code = problemFor(account, answer.problems)?.code;
    if (!coverage || code === 'institution_sign_in' || code === 'account_failed') return [];
    // Nor is there anything new to fetch while its balance has not moved on.
    const isIdle =
      coverage.covered?.from === coverage.wantedFrom && account.balanceDate <= coverage.covered.through;
    return isIdle ? [] : coverage;
  });
}

/**
 * Fetches what the link's accounts lack, until something fails. `known` gives each address's coverage, or null
 * where another link feeds that account.
 */
export async function fetchWindows(
  lease: Lease,
  known: Map<string, Coverage | null>,
): Promise<{ fetched: Fetched[]; failure: ProviderError | null }> {
  const today = utcDay(new Date());
  const latest = latestWindow(
    [...known.values()].filter((coverage) => coverage !== null),
    today,
  );
  const spans = [latest];
  const fetched: Fetched[] = [];
  try {
    for (const span of spans) {
      const answer = await fetchWindow(lease, span, {
        step: 'fetching',
        done: fetched.length,
        total: spans.length,
      });
      fetched.push({ span, answer });
      if (span === latest) spans.push(...earlierWindows(coveragesToFill(answer, known, today), latest));
    }
    return { fetched, failure: null };
  } catch (error) {
    if (error instanceof ProviderError) return { fetched, failure: error };
    throw error;
  }
}

import { randomUUID } from 'node:crypto';
import { sameWords } from '@family-office/core/linking/matchAccounts';
import type { LinkProblem, SyncChanges, SyncRecord, SyncTrigger } from '@family-office/core/schemas/links';
import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { links } from '@/db/schema/links';
import { addChanges } from '../ledger/changes';
import { isRetried, problemOf, worstOf } from '../problems';
import type { ProviderError, ReportedProblem } from '../provider/types';
import { type StoredFeed, type StoredLink, feedsOfLink, stateOf, updateFeed } from '../records';
import { publishStatus } from '../status';
import { DAY_MS, msUntilMoreRequests } from './budget';
import { NO_LEASE } from './lease';
import { type AccountReport, type Fetched, problemFor, worstReported } from './reports';

const SYNCS_KEPT = 10;
const NOTICES_KEPT = 50;
/** The waits after the first, second and third failure in a row. After those it is daily again. */
const RETRY_MINUTES = [5, 30, 180];

export interface Outcome {
  trigger: SyncTrigger;
  fetched: Fetched[];
  /** Why the sync stopped short. */
  failure: ProviderError | null;
  /** Both by feed id. */
  reports: Map<string, AccountReport>;
  changes: Map<string, SyncChanges>;
}

function institutionsOf(feeds: StoredFeed[], problems: ReportedProblem[]): StoredLink['institutions'] {
  const ofInstitutions = problems.filter(
    (each) => !each.providerId && (each.institution || each.institutionKey),
  );
  const named = new Map(feeds.map((feed) => [feed.institution, problemFor(feed, ofInstitutions)]));
  for (const problem of ofInstitutions) {
    const name =
      problem.institution ??
      feeds.find((feed) => feed.institutionKey === problem.institutionKey)?.institution;
    const listed =
      [...named.keys()].find((each) => sameWords(each, name ?? '')) ?? name ?? 'Unnamed institution';
    named.set(listed, worstOf([named.get(listed) ?? null, worstReported([problem])]));
  }
  return [...named].map(([name, problem]) => ({ name, problem }));
}

function msUntilNextSync(link: StoredLink, failure: ProviderError | null, retry: boolean): number {
  if (failure?.code === 'budget_spent') return msUntilMoreRequests(link);
  const backoff = (retry ? (RETRY_MINUTES[link.failuresInARow] ?? Infinity) : Infinity) * 60_000;
  return Math.min(DAY_MS, Math.max(backoff, failure?.details.retryAfterMs ?? 0));
}

/** Records how a sync went, for the link and each of its accounts, schedules the next, and gives back the lease. */
export async function finishSync(tx: Db, link: StoredLink, outcome: Outcome): Promise<void> {
  const { trigger, fetched, failure, reports, changes } = outcome;
  const now = new Date();
  const id = randomUUID();
  const logged = (syncs: SyncRecord[], made: SyncChanges, problem: LinkProblem | null): SyncRecord[] =>
    [{ id, at: now.toISOString(), trigger, changes: made, problem }, ...syncs].slice(0, SYNCS_KEPT);

  const answered = fetched.length > 0 && failure?.code !== 'sync_failed';
  const problems = fetched.flatMap(({ answer }) => answer.problems);
  const general = problems.filter((each) => !each.providerId && !each.institution && !each.institutionKey);
  const linkProblem = worstOf([
    failure && problemOf(failure.code, failure.details.text),
    worstReported(general),
  ]);
  const feeds = await feedsOfLink(tx, link.id);
  const institutions = answered ? institutionsOf(feeds, problems) : link.institutions;
  const found = [linkProblem, ...institutions.map(({ problem }) => problem)];

  for (const feed of feeds) {
    const report = reports.get(feed.id);
    const ifAbsent = problemFor(feed, problems) ?? problemOf('account_missing');
    const problem = answered ? (report ? report.problem : ifAbsent) : feed.problem;
    if (stateOf(feed) === 'included') found.push(problem);
    await updateFeed(tx, feed, {
      problem,
      lastSyncedAt: answered && report?.whole.length ? now : feed.lastSyncedAt,
      syncs: logged(feed.syncs, changes.get(feed.id) ?? addChanges([]), worstOf([linkProblem, problem])),
    });
  }

  const retry = found.some(isRetried);
  const notices = answered ? [...new Set(fetched[0]?.answer.notices)].slice(0, NOTICES_KEPT) : link.notices;
  await tx
    .update(links)
    .set({
      ...NO_LEASE,
      problem: linkProblem,
      institutions,
      notices,
      lastSyncedAt: answered ? now : link.lastSyncedAt,
      syncs: logged(link.syncs, addChanges([...changes.values()]), worstOf(found)),
      failuresInARow: retry ? link.failuresInARow + 1 : 0,
      nextSyncAt: new Date(now.getTime() + msUntilNextSync(link, failure, retry)),
    })
    .where(eq(links.id, link.id));
  await publishStatus(tx, link.id);
}

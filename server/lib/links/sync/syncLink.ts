import { setImmediate as letOthersRun } from 'node:timers/promises';
import { dayInZone } from '@family-office/core/calendar/days';
import type { SyncTrigger } from '@family-office/core/schemas/links';
import { and, eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { memberships, users } from '@/db/schema/identity';
import { ApiError } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { askForDerivation, reconcile } from '../ledger/reconcile';
import { ProviderError } from '../provider/types';
import { feedsOfLink, storedFeed, storedLink } from '../records';
import { stopLinksOfMember } from '../stop';
import { msUntilMoreRequests, requestsLeft } from './budget';
import { fetchWindows } from './fetch';
import { feedsByAddress, identifyAccounts } from './identify';
import { type Lease, LeaseLost, isSyncing, withLease } from './lease';
import { type Outcome, finishSync } from './outcome';
import { recordReport } from './record';
import { accountReports } from './reports';

/** Each step is a short transaction that is safe to repeat, so a crash at any point loses and doubles nothing. */
async function runSteps(db: Db, lease: Lease, timeZone: string, outcome: Outcome): Promise<void> {
  const { link } = lease;
  const addresses = [...(await feedsByAddress(db, link.id))];
  const coverages = new Map(
    addresses.map(([address, feed]) => [address, feed.linkId === link.id ? feed : null]),
  );
  Object.assign(outcome, await fetchWindows(lease, coverages));
  const [latest, ...earlier] = outcome.fetched;
  if (!latest) return;

  const reports = accountReports([latest, ...earlier], await feedsOfLink(db, link.id));
  await letOthersRun();
  outcome.reports = await lease.write((tx) => identifyAccounts(tx, link, reports));
  const today = dayInZone(new Date(), timeZone);
  for (const [done, [feedId, report]] of [...outcome.reports].entries()) {
    await letOthersRun();
    await lease.update({ progress: { step: 'recording', done, total: outcome.reports.size } });
    await lease.write(async (tx) => {
      await recordReport(tx, await storedFeed(tx, feedId), report, today);
      await askForDerivation(tx, link.portfolioId);
    });
  }
  outcome.changes = await reconcile(db, link.portfolioId, (done, total) =>
    lease.update({ progress: { step: 'importing', done, total } }),
  );
}

export async function syncLink(db: Db, linkId: string, trigger: SyncTrigger): Promise<void> {
  await withLease(db, linkId, trigger === 'scheduled' ? 'if due' : 'now', async (lease) => {
    const { portfolioId, createdBy } = lease.link;
    const [maker] = await db
      .select({ timezone: users.timezone })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(
        and(
          eq(memberships.portfolioId, portfolioId),
          eq(users.id, createdBy),
          eq(memberships.status, 'active'),
        ),
      );
    // The member was removed while the token was being claimed.
    if (!maker) return lease.write((tx) => stopLinksOfMember(tx, portfolioId, createdBy));

    const outcome: Outcome = { trigger, fetched: [], failure: null, reports: new Map(), changes: new Map() };
    try {
      await runSteps(db, lease, maker.timezone, outcome);
    } catch (err) {
      if (err instanceof LeaseLost) throw err;
      runtime().log.error({ err, linkId }, 'A sync failed');
      outcome.failure = new ProviderError('sync_failed');
    }
    await lease.write((tx) => finishSync(tx, lease.link, outcome));
  });
}

/** "Sync now". It is refused, and the link's state left as it is, when no request could be made. */
export async function syncOnRequest(db: Db, linkId: string): Promise<void> {
  const link = await storedLink(db, linkId);
  if (!link.sealedAccess)
    throw new ApiError(409, 'link_needs_reauth', 'This link has been stopped. Re-link it to sync again.');
  if (requestsLeft(link) === 0 && !isSyncing(link)) {
    const message = 'This link has used its requests for the day. It will sync again by itself.';
    const headers = { 'retry-after': String(Math.ceil(msUntilMoreRequests(link) / 1000)) };
    throw new ApiError(429, 'link_budget_spent', message, undefined, headers);
  }
  await syncLink(db, linkId, 'manual');
}

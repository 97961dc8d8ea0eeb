import { type SQL, and, gt, lte, notInArray } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { derivations, links } from '@/db/schema/links';
import { type Job, FREQUENT_SWEEP, ONE_WAITING_PER_KEY } from '@/lib/jobs/job';
import { runtime } from '@/lib/runtime';
import { reconcile } from './ledger/reconcile';
import { syncLink } from './sync/syncLink';

/** Like a request, a job must not see or write into a file import that may yet be undone. */
async function betweenFileImports(portfolioId: string, work: (db: Db) => Promise<unknown>): Promise<void> {
  const { db, gates } = runtime();
  await gates.pass(portfolioId, () => work(db));
}

export const syncLinkJob: Job<{ linkId: string; portfolioId: string }> = {
  name: 'sync-link',
  queue: ONE_WAITING_PER_KEY,
  run: ({ linkId, portfolioId }) =>
    betweenFileImports(portfolioId, (db) => syncLink(db, linkId, 'scheduled')),
};

export const finishImportJob: Job<{ portfolioId: string }> = {
  name: 'finish-link-import',
  queue: ONE_WAITING_PER_KEY,
  run: ({ portfolioId }) => betweenFileImports(portfolioId, (db) => reconcile(db, portfolioId)),
};

function portfoliosBehind(db: Db, condition?: SQL): Promise<{ portfolioId: string }[]> {
  return db
    .select({ portfolioId: derivations.portfolioId })
    .from(derivations)
    .where(and(gt(derivations.asked, derivations.applied), condition));
}

/** For start-up, so that no report rests on an import that a crash cut short. The schedule retries a failure. */
export async function finishInterruptedSyncs(): Promise<void> {
  const { db, log } = runtime();
  for (const { portfolioId } of await portfoliosBehind(db)) {
    await reconcile(db, portfolioId).catch((err: unknown) =>
      log.error({ err, portfolioId }, 'A sync could not be finished'),
    );
  }
}

/** Each link is due a day after its last sync, sooner after a failure, and at once after a crash. */
export const queueDueLinksJob: Job = {
  name: 'queue-due-links',
  cron: '* * * * *',
  queue: FREQUENT_SWEEP,
  async run() {
    const { db, jobs } = runtime();
    const due = await db
      .select({ linkId: links.id, portfolioId: links.portfolioId })
      .from(links)
      .where(lte(links.nextSyncAt, new Date()));
    for (const data of due) await jobs.send(syncLinkJob, data, { singletonKey: data.linkId });
    // A sync that is running brings the ledger up to date itself, and reports what that changed.
    const syncing = db
      .select({ id: links.portfolioId })
      .from(links)
      .where(gt(links.leaseExpiresAt, new Date()));
    for (const data of await portfoliosBehind(db, notInArray(derivations.portfolioId, syncing)))
      await jobs.send(finishImportJob, data, { singletonKey: data.portfolioId });
  },
};

import { gt, lte } from 'drizzle-orm';
import { derivations, links } from '@/db/schema/links';
import type { Job } from '@/lib/jobs/queue';
import { runtime } from '@/lib/runtime';
import { reconcile } from './ledger/reconcile';
import { syncLink } from './sync/syncLink';

// Neither is retried by the queue: what is still due is simply queued again.
const ONE_WAITING_PER_KEY = { policy: 'short', retryLimit: 0 } as const;

export const syncLinkJob: Job<{ linkId: string }> = {
  name: 'sync-link',
  queue: ONE_WAITING_PER_KEY,
  run: ({ linkId }) => syncLink(runtime().db, linkId, 'scheduled'),
};

export const finishImportJob: Job<{ portfolioId: string }> = {
  name: 'finish-link-import',
  queue: ONE_WAITING_PER_KEY,
  run: ({ portfolioId }) => reconcile(runtime().db, portfolioId),
};

/** Each link is due a day after its last sync, sooner after a failure, and at once after a crash. */
export const queueDueLinksJob: Job = {
  name: 'queue-due-links',
  cron: '* * * * *',
  queue: { ...ONE_WAITING_PER_KEY, retentionMinutes: 60 },
  async run() {
    const { db, jobs } = runtime();
    const due = await db.select({ linkId: links.id }).from(links).where(lte(links.nextSyncAt, new Date()));
    for (const data of due) await jobs.send(syncLinkJob, data, { singletonKey: data.linkId });
    const behind = await db
      .select({ portfolioId: derivations.portfolioId })
      .from(derivations)
      .where(gt(derivations.asked, derivations.applied));
    for (const data of behind) await jobs.send(finishImportJob, data, { singletonKey: data.portfolioId });
  },
};

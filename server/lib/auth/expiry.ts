import { lt } from 'drizzle-orm';
import { idempotencyKeys, rateLimits, sessions, signInCodes } from '@/db/schema/sessions';
import type { Job } from '@/lib/jobs/job';
import { runtime } from '@/lib/runtime';
import { REFRESH_LIFE_MS } from './sessions';

export const expiryJob: Job = {
  name: 'delete-expired',
  cron: '17 * * * *',
  async run() {
    const { db } = runtime();
    const now = new Date();
    await db.delete(sessions).where(lt(sessions.refreshExpiresAt, now));
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
    // A device can stay offline, with an edit that it may send again, for as long as its session lasts.
    await db
      .delete(idempotencyKeys)
      .where(lt(idempotencyKeys.createdAt, new Date(now.getTime() - REFRESH_LIFE_MS)));
  },
};

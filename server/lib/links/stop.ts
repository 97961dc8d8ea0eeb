import { and, eq, isNotNull } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { links } from '@/db/schema/links';
import { problemOf } from './problems';
import { publishStatus } from './status';
import { NO_LEASE } from './sync/lease';

/** Erases the credentials of the links that a member made, and cuts off any sync of them that is running. */
export async function stopLinksOfMember(tx: Db, portfolioId: string, userId: string): Promise<void> {
  const stopped = await tx
    .update(links)
    .set({ sealedAccess: null, nextSyncAt: null, problem: problemOf('member_removed'), ...NO_LEASE })
    .where(
      and(eq(links.portfolioId, portfolioId), eq(links.createdBy, userId), isNotNull(links.sealedAccess)),
    )
    .returning({ id: links.id });
  for (const { id } of stopped) await publishStatus(tx, id);
}

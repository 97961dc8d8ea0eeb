import type { Db } from '@/db/client';
import { updateMany } from '@/db/bulk';
import { accounts } from '@/db/schema/ledger';
import { healthOf, ownProblem } from './problems';
import { feedsOfLink, storedLink } from './records';

/** Copies a link's state onto its accounts, where lists and reports read it. */
export async function publishStatus(tx: Db, linkId: string): Promise<void> {
  const linkProblem = ownProblem(await storedLink(tx, linkId));
  const rows = (await feedsOfLink(tx, linkId)).flatMap(({ accountId, problem, lastSyncedAt, providerId }) => {
    const linkStatus = healthOf(linkProblem, problem).status;
    const linked = { source: 'linked' as const, linkId, externalId: providerId, linkStatus, lastSyncedAt };
    return accountId ? { id: accountId, ...linked } : [];
  });
  await updateMany(tx, accounts, rows);
}

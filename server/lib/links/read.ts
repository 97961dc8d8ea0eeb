import { MAX_PAGE_SIZE } from '@family-office/core/schemas/common';
import type { Link, LinkedAccount, SyncResult } from '@family-office/core/schemas/links';
import { and, eq } from 'drizzle-orm';
import { accounts } from '@/db/schema/ledger';
import { links } from '@/db/schema/links';
import { found } from '@/lib/http/errors';
import { findAccounts } from '@/lib/ledger/accounts';
import { equalsIfGiven } from '@/lib/ledger/conditions';
import type { Scope } from '@/lib/ledger/scope';
import { readHoleNotices } from './holeNotices';
import { healthOf, ownProblem } from './problems';
import { readLinkedAccounts } from './readAccounts';
import type { StoredLink } from './records';
import { requestsLeft } from './sync/budget';
import { isSyncing } from './sync/lease';

function describeLink(link: StoredLink, linked: LinkedAccount[], holeNotices: string[]): Link {
  const { id, portfolioId, sandbox, createdBy, notices, syncs } = link;
  const counted = linked.filter(({ state }) => state === 'included');
  // An institution that has nothing counted, because all its accounts were left out, troubles nobody.
  const isLeftOut = (name: string): boolean =>
    linked.some(({ institution }) => institution === name) &&
    linked.every(({ institution, state }) => institution !== name || state === 'left_out');
  const troubles = [...link.institutions.filter(({ name }) => !isLeftOut(name)), ...counted].map(
    ({ problem }) => problem,
  );
  const names = [
    ...new Set([...link.institutions.map(({ name }) => name), ...linked.map((each) => each.institution)]),
  ];
  return {
    id,
    portfolioId,
    sandbox,
    createdBy,
    notices: [...new Set([...notices, ...holeNotices])],
    syncs,
    ...healthOf(ownProblem(link), ...troubles),
    name: names.sort().join(', ') || 'New link',
    createdAt: link.createdAt.toISOString(),
    stale: counted.some(({ stale }) => stale),
    lastSyncedAt: link.lastSyncedAt?.toISOString() ?? null,
    nextSyncAt: link.nextSyncAt?.toISOString() ?? null,
    progress: isSyncing(link) ? (link.progress ?? { step: 'fetching', done: 0, total: 1 }) : null,
    requestsLeft: requestsLeft(link),
    institutions: link.institutions.map(({ name, problem }) => ({
      name,
      ...healthOf(ownProblem(link), problem),
    })),
    accounts: linked,
  };
}

export async function listLinks(scope: Scope, id?: string): Promise<Link[]> {
  const stored = await scope.db
    .select()
    .from(links)
    .where(and(eq(links.portfolioId, scope.portfolioId), equalsIfGiven(links.id, id)))
    .orderBy(links.createdAt, links.id);
  if (stored.length === 0) return [];
  const linked = await readLinkedAccounts(scope, stored);
  const holeNotices = await readHoleNotices(scope);
  return stored.map((link) =>
    describeLink(
      link,
      linked.filter(({ linkId }) => linkId === link.id),
      holeNotices.filter(({ linkId }) => linkId === link.id).map(({ text }) => text),
    ),
  );
}

export async function getLink(scope: Scope, id: string): Promise<Link> {
  return found((await listLinks(scope, id))[0], 'Link');
}

export async function syncResult(scope: Scope, linkId: string): Promise<SyncResult> {
  const { items } = await findAccounts(scope, eq(accounts.linkId, linkId), { limit: MAX_PAGE_SIZE });
  return { link: await getLink(scope, linkId), accounts: items };
}

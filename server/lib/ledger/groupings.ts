import { type Page, idSchema } from '@family-office/core/schemas/common';
import type {
  CreateGrouping,
  Grouping,
  GroupingsQuery,
  UpdateGrouping,
} from '@family-office/core/schemas/groupings';
import { type SQL, and, eq, inArray, sql } from 'drizzle-orm';
import { groupingHoldings, groupings, holdings } from '@/db/schema/ledger';
import { conflict, found, notFound } from '@/lib/http/errors';
import { type PageRequest, keyset } from '@/lib/http/paging';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { matchesSearch } from './conditions';
import type { Scope } from './scope';

const lowerName = sql`lower(${groupings.name})`;

async function findGroupings(
  { db, portfolioId }: Scope,
  condition: SQL | undefined,
  request: PageRequest,
): Promise<Page<Grouping>> {
  const paging = keyset([lowerName], 'asc', request);
  const members = db
    .select({ id: sql`${groupingHoldings.holdingId}::text` })
    .from(groupingHoldings)
    .where(eq(groupingHoldings.groupingId, groupings.id))
    .orderBy(groupingHoldings.holdingId);
  const rows = await db
    .select({
      id: groupings.id,
      version: groupings.version,
      portfolioId: groupings.portfolioId,
      name: groupings.name,
      holdingIds: sql<string[]>`array${members}`,
      position: paging.position,
    })
    .from(groupings)
    .where(and(eq(groupings.portfolioId, portfolioId), condition, paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows);
}

export function listGroupings(scope: Scope, query: GroupingsQuery): Promise<Page<Grouping>> {
  return findGroupings(scope, matchesSearch(query.search, [groupings.name]), query);
}

export async function getGrouping(scope: Scope, id: string): Promise<Grouping> {
  return found((await findGroupings(scope, eq(groupings.id, id), { limit: 1 })).items[0], 'Grouping');
}

async function idOfName({ db, portfolioId }: Scope, name: string): Promise<string | undefined> {
  const [grouping] = await db
    .select({ id: groupings.id })
    .from(groupings)
    .where(and(eq(groupings.portfolioId, portfolioId), eq(lowerName, sql`lower(${name})`)));
  return grouping?.id;
}

async function refuseTakenName(scope: Scope, name: string, ownId?: string): Promise<void> {
  const holder = await idOfName(scope, name);
  const message = 'Another grouping has that name.';
  if (holder && holder !== ownId) throw conflict(message, { name: message });
}

async function setMembers(
  { db, portfolioId }: Scope,
  groupingId: string,
  holdingIds: string[],
): Promise<void> {
  const distinct = [...new Set(holdingIds)];
  const own = and(eq(holdings.portfolioId, portfolioId), inArray(holdings.id, distinct));
  if ((await db.$count(holdings, own)) !== distinct.length) throw notFound('Holding');
  await db.delete(groupingHoldings).where(eq(groupingHoldings.groupingId, groupingId));
  if (distinct.length > 0)
    await db.insert(groupingHoldings).values(distinct.map((holdingId) => ({ groupingId, holdingId })));
}

export async function createGrouping(
  scope: Scope,
  { holdingIds, ...input }: CreateGrouping,
): Promise<Grouping> {
  await refuseTakenName(scope, input.name);
  const [created] = await scope.db.insert(groupings).values(input).returning({ id: groupings.id });
  if (holdingIds) await setMembers(scope, created!.id, holdingIds);
  return getGrouping(scope, created!.id);
}

export async function updateGrouping(
  scope: Scope,
  id: string,
  { baseVersion, holdingIds, name }: UpdateGrouping,
): Promise<Grouping> {
  if (name) await refuseTakenName(scope, name, id);
  await scope.db
    .update(groupings)
    .set({ name, version: nextVersion(groupings) })
    .where(eq(groupings.id, id));
  if (holdingIds) await setMembers(scope, id, holdingIds);
  return withConflict(await getGrouping(scope, id), baseVersion);
}

/** The grouping that a transaction names, by id or by name. A new name creates it. */
export async function resolveGrouping(scope: Scope, idOrName: string): Promise<string> {
  const id = idSchema.safeParse(idOrName).data;
  if (id) return (await getGrouping(scope, id)).id;
  return (
    (await idOfName(scope, idOrName)) ??
    (await createGrouping(scope, { portfolioId: scope.portfolioId, name: idOrName })).id
  );
}

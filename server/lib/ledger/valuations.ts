import type { Page } from '@family-office/core/schemas/common';
import type {
  CreateValuation,
  UpdateValuation,
  Valuation,
  ValuationsQuery,
} from '@family-office/core/schemas/valuations';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { valuations } from '@/db/schema/ledger';
import { found } from '@/lib/http/errors';
import { keyset, readPage } from '@/lib/http/paging';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { equalsIfGiven } from './conditions';
import { type Scope, refuseFuture } from './scope';

export async function listValuations({ db }: Scope, query: ValuationsQuery): Promise<Page<Valuation>> {
  const paging = keyset([valuations.asOf], 'desc', query);
  const chosen = and(eq(valuations.holdingId, query.holdingId), equalsIfGiven(valuations.asOf, query.asOf));
  return readPage(db, paging, getTableColumns(valuations), valuations, chosen);
}

export async function getValuation({ db }: Scope, id: string): Promise<Valuation> {
  return found((await db.select().from(valuations).where(eq(valuations.id, id)))[0], 'Valuation');
}

/** Replaces the holding's value for that day, if it has one. */
export async function storeValuation(scope: Scope, input: CreateValuation): Promise<Valuation> {
  refuseFuture(scope, 'asOf', input.asOf);
  const [stored] = await scope.db
    .insert(valuations)
    .values(input)
    .onConflictDoUpdate({
      target: [valuations.holdingId, valuations.asOf],
      set: { marketValue: input.marketValue, source: 'manual', version: nextVersion(valuations) },
    })
    .returning();
  return stored!;
}

export async function updateValuation(
  scope: Scope,
  id: string,
  { baseVersion, ...changes }: UpdateValuation,
): Promise<Valuation> {
  refuseFuture(scope, 'asOf', changes.asOf);
  const [updated] = await scope.db
    .update(valuations)
    .set({ ...changes, source: 'manual', version: nextVersion(valuations) })
    .where(eq(valuations.id, id))
    .returning();
  return withConflict(updated, baseVersion);
}

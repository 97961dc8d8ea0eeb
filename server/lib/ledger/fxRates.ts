import type { Page } from '@family-office/core/schemas/common';
import {
  type CreateFxRate,
  type FxRate,
  type FxRatesQuery,
  SAME_CURRENCY_MESSAGE,
  type UpdateFxRate,
} from '@family-office/core/schemas/marketData';
import { CURRENCIES } from '@family-office/core/money/currencies';
import { type SQL, and, eq, getTableColumns, inArray, or } from 'drizzle-orm';
import { fxRates } from '@/db/schema/marketData';
import { found, invalidField } from '@/lib/http/errors';
import { keyset, readPage } from '@/lib/http/paging';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { equalsIfGiven, searchWords } from './conditions';
import { type Scope, refuseFuture } from './scope';

function involves(codeStart: string): SQL | undefined {
  const codes = CURRENCIES.map(({ code }) => code).filter((code) => code.startsWith(codeStart.toUpperCase()));
  return or(inArray(fxRates.base, codes), inArray(fxRates.quote, codes));
}

export async function listFxRates({ db, portfolioId }: Scope, query: FxRatesQuery): Promise<Page<FxRate>> {
  const paging = keyset([fxRates.date, fxRates.base, fxRates.quote], 'desc', query);
  const chosen = and(
    eq(fxRates.portfolioId, portfolioId),
    equalsIfGiven(fxRates.base, query.base),
    equalsIfGiven(fxRates.quote, query.quote),
    equalsIfGiven(fxRates.date, query.date),
    ...searchWords(query.search?.replace(/[/→>-]/g, ' ')).map(involves),
  );
  return readPage(db, paging, getTableColumns(fxRates), fxRates, chosen);
}

export async function getFxRate({ db }: Scope, id: string): Promise<FxRate> {
  return found((await db.select().from(fxRates).where(eq(fxRates.id, id)))[0], 'Rate');
}

/** Replaces the pair's rate for that day, if it has one. */
export async function storeFxRate(scope: Scope, input: CreateFxRate): Promise<FxRate> {
  refuseFuture(scope, 'date', input.date);
  const [stored] = await scope.db
    .insert(fxRates)
    .values(input)
    .onConflictDoUpdate({
      target: [fxRates.portfolioId, fxRates.date, fxRates.base, fxRates.quote],
      set: { rate: input.rate, version: nextVersion(fxRates) },
    })
    .returning();
  return stored!;
}

export async function updateFxRate(
  scope: Scope,
  id: string,
  { baseVersion, ...changes }: UpdateFxRate,
): Promise<FxRate> {
  refuseFuture(scope, 'date', changes.date);
  const { base, quote } = { ...(await getFxRate(scope, id)), ...changes };
  if (base === quote) throw invalidField('quote', SAME_CURRENCY_MESSAGE);
  const [updated] = await scope.db
    .update(fxRates)
    .set({ ...changes, version: nextVersion(fxRates) })
    .where(eq(fxRates.id, id))
    .returning();
  return withConflict(updated, baseVersion);
}

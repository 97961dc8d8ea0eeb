import type { Filters } from '@family-office/core/schemas/filters';
import type { ViewSettings } from '@family-office/core/schemas/views';
import { ID_DIMENSIONS, namedValues, type IdDimension } from '@family-office/core/views/filterRules';
import { DIMENSION_LABELS } from '@family-office/core/views/labels';
import { misappliedSettings } from '@family-office/core/views/settings';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts, groupings, holdings } from '@/db/schema/ledger';
import { views } from '@/db/schema/views';
import { invalid, notFound } from '@/lib/http/errors';

const TABLES = { account: accounts, holding: holdings, custom: groupings };

/** A deleted record's id stays acceptable while a view names it, so that view can be saved, and built upon. */
async function checkTargets(
  db: Db,
  portfolioId: string,
  filters: Filters,
  dimension: IdDimension,
): Promise<void> {
  const ids = namedValues(filters, dimension);
  if (ids.length === 0) return;

  const table = TABLES[dimension];
  const existing = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.portfolioId, portfolioId), inArray(table.id, ids)));
  const known = new Set(existing.map(({ id }) => id));
  if (ids.every((id) => known.has(id))) return;

  const saved = await db
    .select({ filters: views.filters })
    .from(views)
    .where(and(eq(views.portfolioId, portfolioId), sql`${views.filters} -> ${dimension}::text is not null`));
  const named = new Set(saved.flatMap((view) => namedValues(view.filters, dimension)));
  if (ids.some((id) => !known.has(id) && !named.has(id))) {
    throw notFound(`${DIMENSION_LABELS[dimension]} in the filter`);
  }
}

export async function checkSettings(db: Db, portfolioId: string, settings: ViewSettings): Promise<void> {
  const problems = misappliedSettings(settings);
  const [first] = Object.values(problems);
  if (first) throw invalid(`${first}.`, problems);
  for (const dimension of ID_DIMENSIONS) await checkTargets(db, portfolioId, settings.filters, dimension);
}

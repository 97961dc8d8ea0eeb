import type { Filters } from '@family-office/core/schemas/filters';
import type { RenamedLabel, RenameLabel } from '@family-office/core/schemas/labels';
import { viewsAffectedBy, withLabelRenamed } from '@family-office/core/views/filterRules';
import { DIMENSION_LABELS } from '@family-office/core/views/labels';
import { and, count, eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts, holdings, transactions } from '@/db/schema/ledger';
import { deletedViews, views } from '@/db/schema/views';
import { conflict, notFound } from '@/lib/http/errors';
import { nextVersion } from '@/lib/http/versioning';
import { renameInPayeeRules } from '@/lib/links/review/rules';
import { recordCategoryRename } from './categoryRenames';

const CARRIERS = {
  advisor: { table: accounts, column: accounts.advisor },
  strategy: { table: holdings, column: holdings.strategy },
  category: { table: transactions, column: transactions.category },
};

async function countCarriers(
  db: Db,
  { portfolioId, dimension }: RenameLabel,
  label: string,
): Promise<number> {
  const { table, column } = CARRIERS[dimension];
  const [row] = await db
    .select({ carriers: count() })
    .from(table)
    .where(and(eq(table.portfolioId, portfolioId), eq(column, label)));
  return row?.carriers ?? 0;
}

async function renameInData(db: Db, { portfolioId, dimension, from, to }: RenameLabel): Promise<void> {
  const { table, column } = CARRIERS[dimension];
  await db
    .update(table)
    .set({ [dimension]: to, version: nextVersion(table) })
    .where(and(eq(table.portfolioId, portfolioId), eq(column, from)));
}

async function renameInViews(db: Db, { portfolioId, dimension, from, to }: RenameLabel): Promise<number> {
  const labels = { [dimension]: [from, to] };
  const renamed = (filters: Filters): Filters => withLabelRenamed(filters, dimension, from, to);

  const saved = viewsAffectedBy(
    await db.select().from(views).where(eq(views.portfolioId, portfolioId)),
    labels,
  );
  for (const { id, filters } of saved) {
    await db
      .update(views)
      .set({ filters: renamed(filters), version: nextVersion(views) })
      .where(eq(views.id, id));
  }

  const deleted = await db.select().from(deletedViews).where(eq(deletedViews.portfolioId, portfolioId));
  for (const { id, ...settings } of viewsAffectedBy(
    deleted.map(({ id, settings }) => ({ id, ...settings })),
    labels,
  )) {
    await db
      .update(deletedViews)
      .set({ settings: { ...settings, filters: renamed(settings.filters) } })
      .where(eq(deletedViews.id, id));
  }
  return saved.length;
}

/** A name that is in use is refused: merging two labels would change the figures of any view that tells them apart. */
export async function renameLabel(db: Db, rename: RenameLabel): Promise<RenamedLabel> {
  const { dimension, from, to } = rename;
  const records = await countCarriers(db, rename, from);
  if (records === 0) throw notFound(DIMENSION_LABELS[dimension]);
  if (from === to) return { records, views: 0 };
  if ((await countCarriers(db, rename, to)) > 0) {
    const message = `Another ${dimension} has this name, and joining the two would change what views show. Choose a different name.`;
    throw conflict(message, { to: message });
  }

  await renameInData(db, rename);
  if (dimension === 'category') {
    await recordCategoryRename(db, rename);
    await renameInPayeeRules(db, rename);
  }
  return { records, views: await renameInViews(db, rename) };
}

import type { RenameLabel } from '@family-office/core/schemas/labels';
import { and, eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { categoryRenames } from '@/db/schema/labels';

export async function recordCategoryRename(db: Db, { portfolioId, from, to }: RenameLabel): Promise<void> {
  await db
    .update(categoryRenames)
    .set({ current: to })
    .where(and(eq(categoryRenames.portfolioId, portfolioId), eq(categoryRenames.current, from)));
  await db.insert(categoryRenames).values({ portfolioId, original: from, current: to }).onConflictDoNothing();
}

/** Gives a category that was worked out automatically the name that this portfolio uses for it. */
export async function loadCategoryRenames(
  db: Db,
  portfolioId: string,
): Promise<(category: string) => string> {
  const rows = await db.select().from(categoryRenames).where(eq(categoryRenames.portfolioId, portfolioId));
  const names = new Map(rows.map(({ original, current }) => [original, current]));
  return (category) => names.get(category) ?? category;
}

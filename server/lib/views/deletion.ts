import type { View } from '@family-office/core/schemas/views';
import { settingsOf } from '@family-office/core/views/settings';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { deletedViews, views } from '@/db/schema/views';
import { found } from '@/lib/http/errors';
import { insertView, readOrder, type Member } from './order';
import { readOwnView } from './read';

const KEPT_FOR_UNDO = 20;

const deletedBy = ({ portfolioId, userId }: Member): SQL | undefined =>
  and(eq(deletedViews.portfolioId, portfolioId), eq(deletedViews.userId, userId));

export async function deleteView(db: Db, caller: Member, id: string): Promise<void> {
  const view = await readOwnView(db, caller, id);
  const position = (await readOrder(db, caller)).findIndex((placed) => placed.id === id);
  await db.delete(views).where(eq(views.id, id));

  const older = db
    .select({ id: deletedViews.id })
    .from(deletedViews)
    .where(deletedBy(caller))
    .orderBy(desc(deletedViews.createdAt))
    .offset(KEPT_FOR_UNDO - 1);
  await db.delete(deletedViews).where(inArray(deletedViews.id, older));

  const { version, bookmarked, currency } = view;
  const kept = {
    ...caller,
    id,
    version,
    bookmarked,
    position,
    settings: settingsOf(view, currency),
    createdAt: new Date(),
  };
  // A client may use an id again after deleting its view.
  await db.insert(deletedViews).values(kept).onConflictDoUpdate({ target: deletedViews.id, set: kept });
}

export async function restoreView(db: Db, caller: Member, id: string): Promise<View> {
  const [deleted] = await db
    .delete(deletedViews)
    .where(and(eq(deletedViews.id, id), deletedBy(caller)))
    .returning();
  const { settings, version, bookmarked, position } = found(deleted, 'Deleted view');
  return insertView(db, { ...settings, ...caller, id, version, bookmarked }, () => position);
}

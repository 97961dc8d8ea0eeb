import type { CreateView, UpdateView, View } from '@family-office/core/schemas/views';
import { copyName } from '@family-office/core/views/naming';
import { positionForNew } from '@family-office/core/views/ordering';
import { asWidget, settingsOf } from '@family-office/core/views/settings';
import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { views } from '@/db/schema/views';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { checkSettings } from './checks';
import { insertView, type Member } from './order';
import { readOwnView, readView } from './read';

export async function createView(
  db: Db,
  caller: Member,
  body: CreateView,
  baseCurrency: string,
): Promise<View> {
  const settings = settingsOf(body, baseCurrency);
  await checkSettings(db, caller.portfolioId, settings);
  const row = { ...settings, ...caller, id: body.id, bookmarked: body.bookmarked };
  return insertView(db, row, (order) => positionForNew(order, settings.widgetType));
}

export async function copyView(db: Db, caller: Member, id: string, copyId?: string): Promise<View> {
  const original = await readView(db, caller, id);
  const row = {
    ...settingsOf(original, original.currency),
    ...caller,
    id: copyId,
    name: copyName(original.name),
  };
  return insertView(db, row, (order) => order.length);
}

export async function updateView(db: Db, caller: Member, id: string, body: UpdateView): Promise<View> {
  const { baseVersion, bookmarked, ...changes } = body;
  const stored = await readOwnView(db, caller, id);
  const kept = asWidget(stored, changes.widgetType ?? stored.widgetType);
  const settings = settingsOf({ ...kept, ...changes }, stored.currency);
  await checkSettings(db, caller.portfolioId, settings);
  const [updated] = await db
    .update(views)
    .set({ ...settings, bookmarked, version: nextVersion(views) })
    .where(eq(views.id, id))
    .returning();
  return withConflict(updated, baseVersion);
}

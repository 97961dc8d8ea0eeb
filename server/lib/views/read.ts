import type { Page } from '@family-office/core/schemas/common';
import type { View, ViewsQuery } from '@family-office/core/schemas/views';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { memberships, users } from '@/db/schema/identity';
import { views } from '@/db/schema/views';
import { forbidden, found } from '@/lib/http/errors';
import type { Member } from './order';

/** The views of people who have left the portfolio are hidden, and return if they do. */
async function selectViews(
  db: Db,
  caller: Member,
  condition: SQL,
  limit: number,
  offset = 0,
): Promise<View[]> {
  const rows = await db
    .select({ view: views, ownerName: users.displayName })
    .from(views)
    .innerJoin(users, eq(users.id, views.userId))
    .innerJoin(
      memberships,
      and(eq(memberships.portfolioId, views.portfolioId), eq(memberships.userId, views.userId)),
    )
    .where(and(eq(views.portfolioId, caller.portfolioId), eq(memberships.status, 'active'), condition))
    .orderBy(users.displayName, views.userId, views.sortOrder, views.id)
    .limit(limit)
    .offset(offset);
  return rows.map(({ view, ownerName }) => (view.userId === caller.userId ? view : { ...view, ownerName }));
}

export async function listViews(
  db: Db,
  caller: Member,
  { owner, cursor, limit }: ViewsQuery,
): Promise<Page<View>> {
  const offset = Number(cursor ?? 0);
  const whose = (owner === 'others' ? ne : eq)(views.userId, caller.userId);
  const rows = await selectViews(db, caller, whose, limit + 1, offset);
  return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? String(offset + limit) : null };
}

export function bookmarkedViews(db: Db, { portfolioId, userId }: Member): Promise<View[]> {
  return db
    .select()
    .from(views)
    .where(and(eq(views.portfolioId, portfolioId), eq(views.userId, userId), eq(views.bookmarked, true)))
    .orderBy(views.sortOrder, views.id);
}

export async function readView(db: Db, caller: Member, id: string): Promise<View> {
  const [view] = await selectViews(db, caller, eq(views.id, id), 1);
  return found(view, 'View');
}

export async function readOwnView(db: Db, caller: Member, id: string): Promise<View> {
  const view = await readView(db, caller, id);
  if (view.userId !== caller.userId) {
    throw forbidden('This view belongs to another member. Copy it to make your own.');
  }
  return view;
}

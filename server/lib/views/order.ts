import { MAX_VIEWS, VIEW_LIMIT_MESSAGE, type OrderViews, type View } from '@family-office/core/schemas/views';
import { applyOrder, insertAt, reorderAmong } from '@family-office/core/views/ordering';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { views } from '@/db/schema/views';
import { ApiError, found } from '@/lib/http/errors';

/** Each member has an order of their own in each portfolio. */
export interface Member {
  portfolioId: string;
  userId: string;
}

type Placed = Pick<View, 'id' | 'widgetType'>;

export function readOrder(db: Db, { portfolioId, userId }: Member): Promise<Placed[]> {
  return db
    .select({ id: views.id, widgetType: views.widgetType })
    .from(views)
    .where(and(eq(views.portfolioId, portfolioId), eq(views.userId, userId)))
    .orderBy(views.sortOrder, views.id);
}

/** Leaves `version` alone: a move does not conflict with an edit. */
async function writeOrder(db: Db, order: Placed[]): Promise<void> {
  await db.execute(sql`
    update ${views} set sort_order = place.number - 1
    from jsonb_array_elements_text(${JSON.stringify(order.map(({ id }) => id))}::text::jsonb)
      with ordinality as place (id, number)
    where ${views.id} = place.id::uuid and ${views.sortOrder} <> place.number - 1`);
}

export async function reorderViews(
  db: Db,
  member: Member,
  { viewIds, keepPlaces }: OrderViews,
): Promise<string[]> {
  const order = (keepPlaces ? reorderAmong : applyOrder)(await readOrder(db, member), viewIds);
  await writeOrder(db, order);
  return order.map(({ id }) => id);
}

export async function insertView(
  db: Db,
  row: Omit<typeof views.$inferInsert, 'sortOrder'>,
  choosePosition: (order: Placed[]) => number,
): Promise<View> {
  const order = await readOrder(db, row);
  if (order.length >= MAX_VIEWS) throw new ApiError(409, 'view_limit', VIEW_LIMIT_MESSAGE);
  const sortOrder = Math.min(choosePosition(order), order.length);
  const [inserted] = await db
    .insert(views)
    .values({ ...row, sortOrder })
    .returning();
  const view = found(inserted, 'View');
  await writeOrder(db, insertAt(order, view, sortOrder));
  return view;
}

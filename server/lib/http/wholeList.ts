import { pagingFields, type Page } from '@family-office/core/schemas/common';
import { z } from 'zod';
import { invalidField } from './errors';

export const pagingQuerySchema = z.object(pagingFields);

/** Pages a list that is short enough to be read whole. Its cursor is a position. */
export function pageOfList<Item>(
  items: Item[],
  { cursor = '0', limit }: z.output<typeof pagingQuerySchema>,
): Page<Item> {
  if (!/^\d{1,9}$/.test(cursor)) throw invalidField('cursor', 'This cursor is not from this list.');
  const end = Number(cursor) + limit;
  return { items: items.slice(Number(cursor), end), nextCursor: end < items.length ? String(end) : null };
}

import type { FilterDimension } from '../schemas/filters';
import { type Book, derived } from './book';
import { KEY_OF, type Key, groupingKeys } from './dimensions';
import type { Member } from './members';

/** The same value for members with the same groups: a key, or for groupings a shared list of them. */
export type Signature = Key | readonly Key[];

/** One dimension of an account's members. A filter then tests each distinct value, and not each member. */
export interface Column {
  distinct: Signature[];
  /** For each member, its place among those. */
  places: number[];
}

export type ColumnOf = (members: Member[]) => Column;

export const keysOf = (signature: Signature): readonly Key[] =>
  typeof signature === 'string' || signature === null ? [signature] : signature;

const columnBy = (signatureOf: (member: Member) => Signature): ColumnOf =>
  derived((members: Member[]) => {
    const seen = new Map<Signature, number>();
    const places = members
      .map(signatureOf)
      .map((signature) => seen.get(signature) ?? seen.set(signature, seen.size).size - 1);
    return { distinct: [...seen.keys()], places };
  });

const NO_GROUPS: Key[] = [];
const ungrouped = columnBy(() => NO_GROUPS);
const byKey = new Map(Object.entries(KEY_OF).map(([dimension, keyOf]) => [dimension, columnBy(keyOf)]));
const byGroupings = derived((groupings: Book['groupings']) => columnBy(groupingKeys(groupings)));

export const columnsIn = (book: Book, dimension: FilterDimension | null): ColumnOf =>
  dimension === null ? ungrouped : (byKey.get(dimension) ?? byGroupings(book.groupings));

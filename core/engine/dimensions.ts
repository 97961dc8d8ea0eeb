import type { FilterDimension } from '../schemas/filters';
import { ASSET_CLASS_LABELS, type AssetClass } from '../schemas/holdings';
import { COLOUR_COUNT, UNASSIGNED_LABEL } from '../schemas/reports';
import type { GroupBy } from '../schemas/widgets';
import { type Book, type BookAccount, derived } from './book';
import type { Member } from './members';

/** A value of a dimension. Null is "Unassigned". */
export type Key = string | null;

const GREY = COLOUR_COUNT - 1;
const CLASSES_BY_COLOUR: Key[] = [
  'equity',
  'real_estate',
  'fixed_income',
  'private_equity',
  'alternative',
  'cash',
  'other',
] satisfies AssetClass[];
const UNASSIGNED: readonly Key[] = [null];

export const compareNames = new Intl.Collator('en', { numeric: true }).compare;

/** Every dimension but custom gives a member exactly one key. */
export const KEY_OF: Record<Exclude<FilterDimension, 'custom'>, (member: Member) => Key> = {
  account: ({ account }) => account.id,
  holding: ({ holding }) => holding?.id ?? null,
  asset_class: ({ holding }) => holding?.assetClass ?? null,
  strategy: ({ holding }) => holding?.strategy ?? null,
  advisor: ({ account }) => account.advisor,
  currency: ({ currency }) => currency,
  category: ({ category }) => category,
};

/** Holdings in the same groupings share one list, so that the list can stand for them all. */
const groupingsByHolding = derived((groupings: Book['groupings']) => {
  const lists = new Map<string, readonly Key[]>();
  for (const { id, holdingIds } of groupings) {
    const extended = new Map<readonly Key[] | undefined, readonly Key[]>();
    for (const holdingId of holdingIds) {
      const list = lists.get(holdingId);
      if (!extended.has(list)) extended.set(list, [...(list ?? []), id]);
      lists.set(holdingId, extended.get(list)!);
    }
  }
  return { lists, alone: new Map(groupings.map(({ id }) => [id, [id]])) };
});

/** A transaction's own grouping, else those of its holding. */
export function groupingKeys(groupings: Book['groupings']): (member: Member) => readonly Key[] {
  const { lists, alone } = groupingsByHolding(groupings);
  return ({ groupingId, holding }) =>
    (groupingId ? alone.get(groupingId) : holding && lists.get(holding.id)) ?? UNASSIGNED;
}

export const keysIn = (book: Book, dimension: FilterDimension): ((member: Member) => readonly Key[]) =>
  dimension === 'custom' ? groupingKeys(book.groupings) : (member) => [KEY_OF[dimension](member)];

const distinct = (values: Key[]): string[] => [...new Set(values)].filter((value) => value !== null);
const strategiesOf = derived(({ holdings }: BookAccount) => distinct(holdings.map((each) => each.strategy)));
const categoriesOf = derived(({ transactions }: BookAccount) =>
  distinct(transactions.map((each) => each.category)),
);

const named = (records: readonly { id: string; name: string }[]): Map<string, string> =>
  new Map(records.map(({ id, name }) => [id, name]));
const selfNamed = (values: Key[]): Map<string, string> =>
  new Map(distinct(values).map((value) => [value, value]));

/** The names of what a portfolio has, by key, for the dimensions whose values can disappear. */
const NAMES: Partial<Record<FilterDimension, (book: Book) => Map<string, string>>> = {
  account: derived(({ accounts }) => named(accounts)),
  holding: derived(({ accounts }) => named(accounts.flatMap(({ holdings }) => holdings))),
  custom: derived(({ groupings }) => named(groupings)),
  strategy: derived(({ accounts }) => selfNamed(accounts.flatMap(strategiesOf))),
  advisor: derived(({ accounts }) => selfNamed(accounts.map(({ advisor }) => advisor))),
  category: derived(({ accounts }) => selfNamed(accounts.flatMap(categoriesOf))),
};

/** Null if the portfolio no longer has it. */
export function labelOf(book: Book, dimension: FilterDimension, key: Key): string | null {
  if (key === null) return UNASSIGNED_LABEL;
  if (dimension === 'asset_class') return ASSET_CLASS_LABELS[key as AssetClass] ?? null;
  const names = NAMES[dimension];
  return names ? (names(book).get(key) ?? null) : key;
}

const ranksOf = derived((names: Map<string, string>) => {
  const sorted = [...names].sort(([a, nameA], [b, nameB]) => compareNames(nameA, nameB) || (a < b ? -1 : 1));
  return new Map(sorted.map(([key], rank) => [key, rank]));
});

/** Follows the group's place among all of the portfolio's, so no filter or period changes it. */
export function colourOf(book: Book, groupBy: GroupBy, key: Key): number {
  if (key === null) return GREY;
  const names = NAMES[groupBy];
  return names ? (ranksOf(names(book)).get(key) ?? 0) % GREY : CLASSES_BY_COLOUR.indexOf(key);
}

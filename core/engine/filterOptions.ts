import type { FilterLabels, FilterOption, FilterOptions } from '../schemas/filterOptions';
import { type FilterDimension, type Filters, ruleValues } from '../schemas/filters';
import type { WidgetType } from '../schemas/widgets';
import { ID_DIMENSIONS, isIdDimension, namedValues, withRule } from '../views/filterRules';
import type { Book } from './book';
import { type Key, compareNames, keysIn, labelOf } from './dimensions';
import { NOT_CHOSEN, coverageOf, select, weightsOf } from './selection';
import { NEVER } from './series';

export interface OptionsRequest {
  widgetType: WidgetType;
  dimension: FilterDimension;
  filters: Filters;
  search?: string;
  limit: number;
}

function countByKey(
  book: Book,
  { widgetType, dimension }: OptionsRequest,
  filters: Filters,
): Map<Key, number> {
  const keysOf = keysIn(book, dimension);
  const counts = new Map<Key, number>();
  for (const { account, members, cellOf } of select(book, { widgetType, groupBy: null, filters }).accounts) {
    const weightOf = weightsOf(account, widgetType, NEVER);
    members.forEach((member, index) => {
      if (cellOf[index] === NOT_CHOSEN) return;
      for (const key of keysOf(member)) counts.set(key, (counts.get(key) ?? 0) + weightOf(index));
    });
  }
  return counts;
}

function detailsOf({ accounts }: Book, dimension: FilterDimension): Map<Key, string> {
  if (dimension === 'account') return new Map(accounts.map(({ id, institution }) => [id, institution]));
  if (dimension !== 'holding') return new Map();
  return new Map(accounts.flatMap(({ name, holdings }) => holdings.map(({ id }) => [id, name] as const)));
}

/** Ignores case and accents. */
const plain = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Every value that the widget could show, counted under the filters of the other dimensions. */
export function filterOptions(book: Book, request: OptionsRequest): FilterOptions {
  const { widgetType, dimension, filters } = request;
  const counts = countByKey(book, request, withRule(filters, dimension, undefined));
  const details = detailsOf(book, dimension);
  const optionOf = (value: Key): FilterOption => {
    const label = labelOf(book, dimension, value);
    return {
      value,
      label: label ?? (isIdDimension(dimension) ? 'Deleted' : value!),
      detail: details.get(value) || null,
      count: counts.get(value) ?? 0,
      missing: label === null,
    };
  };

  // Accounts and groupings can be chosen before anything is in them.
  const records = dimension === 'account' ? book.accounts : dimension === 'custom' ? book.groupings : [];
  const values = new Set([...countByKey(book, request, {}).keys(), ...records.map(({ id }) => id)]);
  const words = plain(request.search ?? '')
    .split(/\s+/)
    .filter(Boolean);
  const found = [...values]
    .map(optionOf)
    .filter(({ label, detail }) => words.every((word) => plain(`${label} ${detail ?? ''}`).includes(word)))
    .sort((a, b) => Number(a.value === null) - Number(b.value === null) || compareNames(a.label, b.label));

  const rule = filters[dimension];
  const { unit, matched } = coverageOf(
    book,
    widgetType,
    select(book, { widgetType, groupBy: null, filters }),
    NEVER,
  );
  return {
    unit,
    items: found.slice(0, request.limit),
    total: found.length,
    chosen: rule ? [...new Set(ruleValues(rule))].map(optionOf) : [],
    matched,
  };
}

export function filterLabels(book: Book, filters: Filters): FilterLabels {
  const pairs = ID_DIMENSIONS.flatMap((dimension) =>
    namedValues(filters, dimension).map((id) => [id, labelOf(book, dimension, id)] as const),
  );
  return { labels: Object.fromEntries(pairs) };
}

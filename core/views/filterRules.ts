import { ruleValues, type FilterDimension, type FilterRule, type Filters } from '../schemas/filters';

export type FilterMode = 'in' | 'notIn';

/** The dimensions whose values are the ids of records. */
export const ID_DIMENSIONS = ['account', 'holding', 'custom'] as const;
export type IdDimension = (typeof ID_DIMENSIONS)[number];

export const isIdDimension = (dimension: FilterDimension): dimension is IdDimension =>
  ID_DIMENSIONS.some((candidate) => candidate === dimension);

export const modeOf = (rule: FilterRule): FilterMode => ('in' in rule ? 'in' : 'notIn');

export const ruleOf = (mode: FilterMode, values: (string | null)[]): FilterRule =>
  mode === 'in' ? { in: values } : { notIn: values };

/** The values that a filter names in one dimension, "Unassigned" aside. */
export function namedValues(filters: Filters, dimension: FilterDimension): string[] {
  const rule = filters[dimension];
  return rule ? ruleValues(rule).filter((value) => value !== null) : [];
}

/** Sets one dimension's rule, or removes it. */
export function withRule(
  filters: Filters,
  dimension: FilterDimension,
  rule: FilterRule | undefined,
): Filters {
  const { [dimension]: _replaced, ...others } = filters;
  return rule ? { ...others, [dimension]: rule } : others;
}

/**
 * Follows a label to a name that no data carries yet. If the filter already named `to`, that matched nothing, and
 * is dropped so that it does not start to match the renamed data.
 */
export function withLabelRenamed(
  filters: Filters,
  dimension: FilterDimension,
  from: string,
  to: string,
): Filters {
  const rule = filters[dimension];
  if (!rule) return filters;
  const values = ruleValues(rule)
    .filter((value) => value !== to)
    .map((value) => (value === from ? to : value));
  return withRule(filters, dimension, ruleOf(modeOf(rule), values));
}

/** What a delete takes away. An account goes with its holdings: `{ account: [id], holding: theirIds }`. */
export type DeleteTarget = Partial<Record<FilterDimension, readonly string[]>> & { benchmark?: string };

/** The views that name something that is about to be deleted. */
export function viewsAffectedBy<View extends { filters: Filters; benchmarkSymbol: string | null }>(
  views: readonly View[],
  { benchmark, ...values }: DeleteTarget,
): View[] {
  const dimensions = Object.keys(values) as FilterDimension[];
  return views.filter(
    ({ filters, benchmarkSymbol }) =>
      benchmarkSymbol === benchmark ||
      dimensions.some((dimension) =>
        namedValues(filters, dimension).some((value) => values[dimension]?.includes(value)),
      ),
  );
}

import { formatCount, formatNumber } from '../format/amounts';
import type { FilterLabels } from '../schemas/filterOptions';
import {
  FILTER_DIMENSIONS,
  ruleValues,
  type FilterDimension,
  type FilterRule,
  type Filters,
} from '../schemas/filters';
import { ASSET_CLASS_LABELS, type AssetClass } from '../schemas/holdings';
import { UNASSIGNED_LABEL, type Coverage } from '../schemas/reports';
import type { ViewSettings } from '../schemas/views';
import { isIdDimension, modeOf } from './filterRules';
import { dimensionNoun, PERIOD_ADJECTIVES } from './labels';

const NAMES_SHOWN = 3;

/** The names of accounts, holdings and groupings by id: null if deleted, and absent until they have loaded. */
export type TargetNames = FilterLabels['labels'];

export interface FilterSummary {
  dimension: FilterDimension;
  text: string;
}

function nameOf(dimension: FilterDimension, value: string | null, names: TargetNames): string | undefined {
  if (value === null) return UNASSIGNED_LABEL;
  if (dimension === 'asset_class') return ASSET_CLASS_LABELS[value as AssetClass];
  if (!isIdDimension(dimension)) return value;
  return names[value] === null ? `Deleted ${dimensionNoun(dimension)}` : names[value];
}

function describeRule(dimension: FilterDimension, rule: FilterRule, names: TargetNames): string {
  const noun = dimensionNoun(dimension);
  const values = ruleValues(rule);
  const only = modeOf(rule) === 'in';
  if (values.length === 0) return only ? `No ${noun} chosen` : `Every ${noun}`;
  if (values.every((value) => value === null)) return only ? `No ${noun}` : `Any assigned ${noun}`;

  const labels = values.map((value) => nameOf(dimension, value, names));
  if (labels.includes(undefined)) return `${only ? '' : 'All but '}${formatCount(values.length, noun)}`;
  const listed =
    labels.length > NAMES_SHOWN
      ? `${labels.slice(0, NAMES_SHOWN - 1).join(', ')} +${labels.length - NAMES_SHOWN + 1}`
      : labels.join(', ');
  return only ? listed : `Not ${listed}`;
}

/** One short phrase for each dimension in use: "Equity, Cash", "Not Northgate". */
export function describeFilters(filters: Filters, names: TargetNames): FilterSummary[] {
  return FILTER_DIMENSIONS.flatMap((dimension) => {
    const rule = filters[dimension];
    return rule ? [{ dimension, text: describeRule(dimension, rule, names) }] : [];
  });
}

/** How much the filters let through: "41 of 63 holdings", or "63 holdings" when that is all. */
export function describeCoverage({ matched, available, unit }: Coverage): string {
  const part = matched === available ? '' : `${formatNumber(String(matched), 0)} of `;
  return part + formatCount(available, unit);
}

/** The line under a view's name: "Yearly · by strategy · 1 filter · USD". */
export function describeView({ period, groupBy, filters, currency }: ViewSettings): string {
  const filterCount = FILTER_DIMENSIONS.filter((dimension) => filters[dimension]).length;
  const line = [
    (period !== 'month' || !groupBy) && PERIOD_ADJECTIVES[period],
    groupBy && `by ${dimensionNoun(groupBy)}`,
    filterCount > 0 && formatCount(filterCount, 'filter'),
    currency,
  ]
    .filter(Boolean)
    .join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}

import { MAX_NAME_LENGTH } from '../schemas/common';
import type { ViewSettings } from '../schemas/views';
import { describeFilters, type TargetNames } from './describe';
import { dimensionNoun, PERIOD_ADJECTIVES, WIDGET_LABELS } from './labels';

const COPY_SUFFIX = ' (copy)';
const MAX_SUGGESTION_LENGTH = 60;

/** Shortens with an ellipsis, never through the middle of an emoji. */
function shorten(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text
    .slice(0, length - 1)
    .replace(/\p{Surrogate}$/u, '')
    .trimEnd()}…`;
}

export function copyName(name: string): string {
  return shorten(name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}

/** Says what sets the view apart from the defaults: "Quarterly income by category: Not Northgate". */
export function suggestName(settings: ViewSettings, names: TargetNames, baseCurrency: string): string {
  const { widgetType, period, groupBy, benchmarkSymbol, currency, filters } = settings;
  const widget = WIDGET_LABELS[widgetType];
  const subject = [
    period === 'month' ? widget : `${PERIOD_ADJECTIVES[period]} ${widget.toLowerCase()}`,
    groupBy && `by ${dimensionNoun(groupBy)}`,
    benchmarkSymbol && `vs ${benchmarkSymbol}`,
    currency !== baseCurrency && `in ${currency}`,
  ]
    .filter(Boolean)
    .join(' ');
  const scope = describeFilters(filters, names)
    .map(({ text }) => text)
    .join(' · ');
  return shorten(scope ? `${subject}: ${scope}` : subject, MAX_SUGGESTION_LENGTH);
}

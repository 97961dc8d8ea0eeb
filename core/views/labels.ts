import type { FilterDimension } from '../schemas/filters';
import { PERIODS, type Period, type WidgetType } from '../schemas/widgets';

export const WIDGET_LABELS: Record<WidgetType, string> = {
  net_worth: 'Net worth',
  market_value: 'Market value',
  performance: 'Performance',
  cash: 'Cash',
  income: 'Income',
  expenses: 'Expenses',
};

export const PERIOD_LABELS: Record<Period, string> = { month: 'Month', quarter: 'Quarter', year: 'Year' };

export const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

/** Of filters, and so of group-bys too. */
export const DIMENSION_LABELS: Record<FilterDimension, string> = {
  account: 'Account',
  holding: 'Holding',
  custom: 'Grouping',
  asset_class: 'Asset class',
  strategy: 'Strategy',
  advisor: 'Advisor',
  currency: 'Currency',
  category: 'Category',
};

export const PERIOD_ADJECTIVES: Record<Period, string> = {
  month: 'Monthly',
  quarter: 'Quarterly',
  year: 'Yearly',
};

/** As it reads within a sentence: "by asset class". */
export const dimensionNoun = (dimension: FilterDimension): string =>
  DIMENSION_LABELS[dimension].toLowerCase();

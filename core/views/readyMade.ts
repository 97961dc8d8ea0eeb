import type { ViewDraft } from '../schemas/views';
import type { WidgetType } from '../schemas/widgets';

export interface ReadyMadeView {
  /** What sets it apart from the widget's others. */
  label: string;
  draft: ViewDraft;
}

interface WidgetOffer {
  /** The question that the widget answers. */
  purpose: string;
  views: [ReadyMadeView, ...ReadyMadeView[]];
}

/** The gallery's views. None has filters, so each suits any portfolio. */
export const READY_MADE: Record<WidgetType, WidgetOffer> = {
  net_worth: {
    purpose: 'Assets less debts',
    views: [
      { label: 'By asset class', draft: { name: 'Net worth', groupBy: 'asset_class' } },
      { label: 'By account', draft: { name: 'Net worth by account', groupBy: 'account' } },
      { label: 'By grouping', draft: { name: 'Net worth by grouping', groupBy: 'custom' } },
    ],
  },
  market_value: {
    purpose: 'The total over time',
    views: [
      { label: 'Monthly', draft: { name: 'Market value', groupBy: 'asset_class' } },
      {
        label: 'Quarterly',
        draft: { name: 'Market value by quarter', period: 'quarter', groupBy: 'account' },
      },
      { label: 'Yearly', draft: { name: 'Market value by year', period: 'year', groupBy: 'asset_class' } },
    ],
  },
  performance: {
    purpose: 'Returns vs an index',
    views: [
      { label: 'By asset class', draft: { name: 'Performance', groupBy: 'asset_class' } },
      {
        label: 'By advisor',
        draft: { name: 'Performance by advisor', period: 'quarter', groupBy: 'advisor' },
      },
      {
        label: 'By strategy',
        draft: { name: 'Performance by strategy', period: 'year', groupBy: 'strategy' },
      },
    ],
  },
  cash: {
    purpose: 'Ready to spend',
    views: [
      { label: 'By account', draft: { name: 'Cash', groupBy: 'account' } },
      { label: 'By advisor', draft: { name: 'Cash by advisor', period: 'quarter', groupBy: 'advisor' } },
    ],
  },
  income: {
    purpose: 'What comes in',
    views: [
      { label: 'By category', draft: { name: 'Income', groupBy: 'category' } },
      { label: 'Yearly, by account', draft: { name: 'Income by year', period: 'year', groupBy: 'account' } },
    ],
  },
  expenses: {
    purpose: 'What goes out',
    views: [
      { label: 'By category', draft: { name: 'Expenses', groupBy: 'category' } },
      {
        label: 'Quarterly, by grouping',
        draft: { name: 'Expenses by grouping', period: 'quarter', groupBy: 'custom' },
      },
    ],
  },
};

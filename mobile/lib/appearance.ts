import { ASSET_CLASS_LABELS, type AssetClass } from '@family-office/core/schemas/holdings';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { WIDGET_LABELS } from '@family-office/core/views/labels';
import type { IconName } from '@/components/Kit/Icon';
import { palette } from './theme';

export interface Appearance {
  label: string;
  icon: IconName;
  color: string;
}

export const widgetAppearance: Record<WidgetType, Appearance> = {
  net_worth: { label: WIDGET_LABELS.net_worth, icon: 'wallet', color: palette.violet },
  market_value: { label: WIDGET_LABELS.market_value, icon: 'trending-up', color: palette.orange },
  performance: { label: WIDGET_LABELS.performance, icon: 'stats-chart', color: palette.blue },
  cash: { label: WIDGET_LABELS.cash, icon: 'cash', color: palette.green },
  income: { label: WIDGET_LABELS.income, icon: 'download', color: palette.amber },
  expenses: { label: WIDGET_LABELS.expenses, icon: 'receipt', color: palette.pink },
};

export const assetClassAppearance: Record<AssetClass, Appearance> = {
  equity: { label: ASSET_CLASS_LABELS.equity, icon: 'trending-up', color: palette.violet },
  real_estate: { label: ASSET_CLASS_LABELS.real_estate, icon: 'home', color: palette.blue },
  fixed_income: { label: ASSET_CLASS_LABELS.fixed_income, icon: 'document-text', color: palette.green },
  private_equity: { label: ASSET_CLASS_LABELS.private_equity, icon: 'briefcase', color: palette.orange },
  alternative: { label: ASSET_CLASS_LABELS.alternative, icon: 'diamond', color: palette.pink },
  cash: { label: ASSET_CLASS_LABELS.cash, icon: 'cash', color: palette.amber },
  other: { label: ASSET_CLASS_LABELS.other, icon: 'shapes', color: palette.slate },
};

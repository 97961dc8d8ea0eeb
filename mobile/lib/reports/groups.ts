import { assetClassSchema } from '@family-office/core/schemas/holdings';
import type { Figures, ReportGroup } from '@family-office/core/schemas/reports';
import type { GroupBy } from '@family-office/core/schemas/widgets';
import type { IconName } from '@/components/Kit/Icon';
import { assetClassAppearance } from '@/lib/appearance';
import { palette, seriesColors } from '@/lib/theme';

const ICONS: Record<GroupBy, IconName> = {
  asset_class: 'shapes',
  strategy: 'compass',
  advisor: 'person',
  account: 'business',
  custom: 'folder',
  category: 'pricetag',
};

export function groupAppearance(group: ReportGroup, groupBy: GroupBy): { icon: IconName; color: string } {
  const assetClass = groupBy === 'asset_class' && assetClassSchema.safeParse(group.key).data;
  if (assetClass) return assetClassAppearance[assetClass];
  return { icon: ICONS[groupBy], color: seriesColors[group.colour] ?? palette.slate };
}

/** Best return first, and those without one last. */
export function rankedByReturn<Row extends Figures>(rows: Row[]): Row[] {
  const rank = (row: Row): number => (row.return == null ? -Number.MAX_VALUE : Number(row.return));
  return [...rows].sort((one, other) => rank(other) - rank(one));
}

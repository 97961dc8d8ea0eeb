import { parseCents } from '@family-office/core/money/decimal';
import { ASSET_CLASSES } from '@family-office/core/schemas/holdings';
import type { Report, ReportGroup, ReportPeriod } from '@family-office/core/schemas/reports';
import type { GroupBy } from '@family-office/core/schemas/widgets';
import type { IconName } from '@/components/Kit/Icon';
import { assetClassAppearance } from '@/lib/appearance';
import { colors, palette, seriesColors } from '@/lib/theme';

const ICONS: Record<GroupBy, IconName> = {
  asset_class: 'shapes',
  strategy: 'compass',
  advisor: 'person',
  account: 'business',
  custom: 'folder',
  category: 'pricetag',
};

export function groupAppearance(group: ReportGroup, groupBy: GroupBy): { icon: IconName; color: string } {
  const assetClass = groupBy === 'asset_class' && ASSET_CLASSES.find((known) => known === group.key);
  if (assetClass) return assetClassAppearance[assetClass];
  return { icon: ICONS[groupBy], color: seriesColors[group.colour] ?? palette.slate };
}

/** Largest first, but performance ranks its groups: best return first, and those without one last. */
export function groupsInOrder({ widgetType }: Report, { groups }: ReportPeriod): ReportGroup[] {
  if (widgetType !== 'performance') return groups;
  const rank = (group: ReportGroup): number =>
    group.return == null ? -Number.MAX_VALUE : Number(group.return);
  return [...groups].sort((one, other) => rank(other) - rank(one));
}

/** A holding may be in several groupings, so those are not parts of one whole. */
export const groupsOverlap = ({ groupBy }: Report): boolean => groupBy === 'custom';

/** A smaller share would be thinner than the gaps between the parts. */
const SMALLEST_SHARE = 0.005;
const MOST_PARTS = 10;

/** The parts of the whole, for a bar: the largest groups, then all the rest as one. */
export function sharesOf(report: Report, { groups }: ReportPeriod): { share: number; color: string }[] {
  const { widgetType, groupBy } = report;
  if (!groupBy || widgetType === 'performance' || groupsOverlap(report)) return [];
  const largest = groups
    .slice(0, MOST_PARTS)
    .map((group) => ({ share: Number(group.share), color: groupAppearance(group, groupBy).color }));
  const rest = groups.slice(MOST_PARTS).reduce((sum, { share }) => sum + Math.max(0, Number(share)), 0);
  return [...largest, { share: rest, color: colors.border }].filter(({ share }) => share >= SMALLEST_SHARE);
}

/** Why the groups' amounts do not add up to the total, if they do not. */
export function noteOnTotal(report: Report, { groups, total }: ReportPeriod): string | undefined {
  const sum = groups.reduce((cents, { value }) => cents + parseCents(value ?? '0'), 0n);
  if (groups.length === 0 || sum === parseCents(total.value ?? '0')) return undefined;
  if (groupsOverlap(report))
    return `Groupings may overlap. The total counts each ${report.coverage.unit} once.`;
  return report.widgetType === 'performance'
    ? undefined
    : 'Each row is rounded to the cent after conversion.';
}

import { PERIOD_COUNT } from '@family-office/core/calendar/periods';
import { daySchema, idSchema } from '@family-office/core/schemas/common';
import type { Filters } from '@family-office/core/schemas/filters';
import type { Report, ReportGroup } from '@family-office/core/schemas/reports';
import { viewSettingsSchema, type ViewDraft, type ViewSettings } from '@family-office/core/schemas/views';
import type { Href } from 'expo-router';
import { z } from 'zod';
import type { RowRequest } from '@/store/endpoints/reports';
import { reportRequestOf } from './request';

const drillTargetSchema = z.object({
  view: viewSettingsSchema,
  /** The report's day, so that the index still means the row's period after midnight. */
  asOf: daySchema,
  periodIndex: z.int().min(0).lt(PERIOD_COUNT),
  /** The row's name, which titles the screen before its figures arrive. */
  label: z.string(),
  group: z.string().optional(),
  holdingId: idSchema.optional(),
});

/** One row of one period of a view. It travels in the address, so a reload opens the same row. */
export type DrillTarget = z.infer<typeof drillTargetSchema>;

export function rowTargetOf(
  view: ViewSettings,
  report: Report,
  periodIndex: number,
  group?: ReportGroup,
): DrillTarget {
  return {
    view,
    asOf: report.asOf,
    periodIndex,
    label: group?.label ?? 'Total',
    group: group && (group.key ?? ''),
  };
}

/** A holding is explained as a view of that holding alone. */
export function holdingTargetOf(
  { view, asOf, periodIndex }: DrillTarget,
  id: string,
  name: string,
): DrillTarget {
  const alone = { ...view, groupBy: null, filters: { holding: { in: [id] } } };
  return { view: alone, asOf, periodIndex, label: name, holdingId: id };
}

export function drillHref(target: DrillTarget): Href {
  return { pathname: '/drill', params: { row: JSON.stringify(drillTargetSchema.parse(target)) } };
}

export function parseDrillTarget(text: string | undefined): DrillTarget | undefined {
  try {
    return drillTargetSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

export function rowRequestOf(
  { view, asOf, periodIndex, group }: DrillTarget,
  portfolioId: string,
): RowRequest {
  return { ...reportRequestOf({ ...view, portfolioId }), asOf, periodIndex, group };
}

/** A new view of the row alone. It is not grouped as before, since that would give one group. */
export function draftOfRow({ view, group }: DrillTarget, filters: Filters): ViewDraft {
  const { name, groupBy, ...kept } = view;
  return { ...kept, filters, groupBy: group === undefined ? groupBy : null };
}

import type { Day } from '@family-office/core/calendar/days';
import type { Book } from '@family-office/core/engine/book';
import type { DrillRequest } from '@family-office/core/engine/openRow';
import type { ReportRequest } from '@family-office/core/engine/report';
import { FUTURE_DAY_MESSAGE } from '@family-office/core/schemas/common';
import type { DrillQuery } from '@family-office/core/schemas/drillDowns';
import type { ReportQuery } from '@family-office/core/schemas/reports';
import type { ViewDraft } from '@family-office/core/schemas/views';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { misappliedSettings, settingsOf } from '@family-office/core/views/settings';
import type { Membership } from '@/lib/http/access';
import { invalid, invalidField } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';

/** A member who is asking for figures. */
export interface Reader extends Omit<Membership, 'role'> {
  user: { id: string };
  today: Day;
}

export const bookOf = ({ portfolioId, revision }: Reader): Promise<Book> =>
  runtime().shelf.open(portfolioId, revision);

export function checkApplies(draft: ViewDraft): void {
  const problems = misappliedSettings(settingsOf(draft, ''));
  const [first] = Object.values(problems);
  if (first) throw invalid(`${first}.`, problems);
}

/** Fills in the defaults, and refuses what does not apply to the widget. */
export function reportRequest(
  { baseCurrency, today }: Reader,
  widgetType: WidgetType,
  query: Omit<ReportQuery, 'portfolioId'>,
): ReportRequest {
  const settings = settingsOf({ ...query, widgetType }, baseCurrency);
  checkApplies(settings);
  const { asOf = today, benchmark = null } = query;
  if (asOf > today) throw invalid(`asOf: ${FUTURE_DAY_MESSAGE}`, { asOf: FUTURE_DAY_MESSAGE });
  return { ...settings, benchmark, asOf, today };
}

export function drillRequest(reader: Reader, widgetType: WidgetType, query: DrillQuery): DrillRequest {
  const { group, periodIndex, cursor, limit } = query;
  if (group !== undefined && !query.groupBy) throw invalidField('group', 'A group needs a groupBy.');
  return {
    ...reportRequest(reader, widgetType, query),
    group: group === '' ? null : group,
    periodIndex,
    offset: Number(cursor ?? 0),
    limit,
  };
}

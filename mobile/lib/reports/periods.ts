import { formatDay, formatPeriod, formatPeriodBriefly } from '@family-office/core/format/dates';
import type { Report, ReportPeriod } from '@family-office/core/schemas/reports';
import type { Period } from '@family-office/core/schemas/widgets';

type Window = Pick<ReportPeriod, 'start' | 'toDate' | 'since'>;

export const latestIndex = (report: Report): number => report.periods.length - 1;

export function periodAt(report: Report, index: number): ReportPeriod {
  const period = report.periods[index];
  if (!period) throw new RangeError(`A report has no period ${index}`);
  return period;
}

/** Newest first, without those from before any data. */
export function listedPeriods({ periods }: Report): { period: ReportPeriod; index: number }[] {
  const first = periods.findIndex(({ total }) => total.value !== null);
  return periods
    .map((period, index) => ({ period, index }))
    .slice(first)
    .reverse();
}

export const sinceText = (day: string): string => `since ${formatDay(day, 'withoutYear')}`;

/** "to date", "since 1 March", both, or nothing for a whole period. */
export function windowNote({ since, toDate }: Window): string {
  return [since && sinceText(since), toDate && 'to date'].filter(Boolean).join(' ');
}

/** "December 2026, to date". */
export function periodTitle(window: Window, kind: Period): string {
  return [formatPeriod(window.start, kind), windowNote(window)].filter(Boolean).join(', ');
}

/** "December to date", or "since 1 December" when measuring began within the period. */
export function briefPeriodTitle({ start, since, toDate }: Window, kind: Period): string {
  if (since) return sinceText(since);
  return `${formatPeriodBriefly(start, kind)}${toDate ? ' to date' : ''}`;
}

/** What follows a change: "this month", "in November". */
export function changeSpan({ start, toDate }: Window, kind: Period): string {
  return toDate ? `this ${kind}` : `in ${formatPeriodBriefly(start, kind)}`;
}

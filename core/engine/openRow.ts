import { dayFromNumber, dayNumber } from '../calendar/days';
import { formatCents } from '../money/decimal';
import type { DrillValuation, HoldingsDrill } from '../schemas/drillDowns';
import { type Filters, ruleValues } from '../schemas/filters';
import type { Book } from './book';
import { type Key, labelOf } from './dimensions';
import { type Reading, figuresOf, ratesUsed } from './figures';
import { type Gauge, type Measurement, gaugeOf, measure, windowOf } from './measure';
import { type ReportRequest, rangesOf, readingOf } from './report';
import { type Selection, chosenCount, coverageOf, narrow, select } from './selection';
import { NEVER } from './series';
import { type Findings, findInMeasurement, findStaleLinks, missingTargets, warningsOf } from './warnings';

export interface DrillRequest extends ReportRequest {
  periodIndex: number;
  /** Undefined for the total. */
  group?: Key;
  offset: number;
  limit: number;
}

/** One row of a report, measured again on its own. */
export interface OpenRow {
  gauge: Gauge;
  selection: Selection;
  now: Measurement;
  previous: Measurement;
  reading: Reading;
  heading: Omit<HoldingsDrill, 'items' | 'nextCursor'>;
}

function filtersOfRow(book: Book, request: DrillRequest, row: Selection): Filters | null {
  const { groupBy, group, filters } = request;
  if (groupBy === null || group === undefined) return filters;
  const narrowed = { ...filters, [groupBy]: { in: [group] } };
  // "In this grouping but not in that one" cannot be said in one rule, nor can a cash view filter by class.
  if (groupBy === 'asset_class' && request.widgetType === 'cash') return filters;
  if (!filters[groupBy] || ruleValues(filters[groupBy]).includes(group)) return narrowed;
  const same = chosenCount(select(book, { ...request, filters: narrowed })) === chosenCount(row);
  return same ? narrowed : null;
}

export function openRow(book: Book, request: DrillRequest): OpenRow {
  const { widgetType, groupBy, group, currency, periodIndex } = request;
  const gauge = gaugeOf(book, widgetType, currency);
  const whole = select(book, request);
  const selection = group === undefined ? whole : narrow(whole, group);
  const [earlier, range] = rangesOf(request).slice(periodIndex);
  const window = windowOf(range!);
  const now = measure(gauge, selection, window);
  const previous = measure(gauge, selection, windowOf(earlier!));
  const { matched } = coverageOf(book, widgetType, whole, dayNumber(request.asOf));
  const reading = readingOf(gauge, selection === whole ? now : measure(gauge, whole, window), matched);

  const findings: Findings = new Map();
  findInMeasurement(findings, gauge, now, periodIndex);
  findStaleLinks(findings, selection, window.end, periodIndex);
  const heading = {
    label: groupBy === null || group === undefined ? 'Total' : (labelOf(book, groupBy, group) ?? 'Deleted'),
    currency,
    ...range!,
    total: figuresOf(now.total, previous.total, reading),
    rates: ratesUsed(now.rates),
    warnings: warningsOf(findings, gauge, missingTargets(book, request.filters, [periodIndex])),
    filters: filtersOfRow(book, request, selection),
  };
  return { gauge, selection, now, previous, reading, heading };
}

export const nextCursorOf = ({ offset, limit }: DrillRequest, count: number): string | null =>
  offset + limit < count ? String(offset + limit) : null;

/** An amount as it was entered, and the date of the rate that converts it. */
export function originalOf(
  { rateOn }: Gauge,
  cents: bigint,
  currency: string,
  day: number,
): Pick<DrillValuation, 'date' | 'originalAmount' | 'originalCurrency' | 'rateDate'> {
  const rateDay = cents === 0n ? NEVER : (rateOn(currency, day)?.day ?? NEVER);
  return {
    date: dayFromNumber(day),
    originalAmount: formatCents(cents),
    originalCurrency: currency,
    rateDate: rateDay === NEVER ? null : dayFromNumber(rateDay),
  };
}

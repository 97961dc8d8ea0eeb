import { type Day, dayNumber } from '../calendar/days';
import { type DayRange, PERIOD_COUNT, periodOf, periodsUpTo } from '../calendar/periods';
import type { Report, ReportGroup, ReportPeriod } from '../schemas/reports';
import { type GroupBy, type Period, sumsTransactions } from '../schemas/widgets';
import { benchmarkReturn } from './benchmark';
import type { Book } from './book';
import { colourOf, compareNames, labelOf } from './dimensions';
import { type Reading, figuresOf, ratesUsed, returnOf, sinceOf } from './figures';
import { type Gauge, type Measurement, firstDataDay, gaugeOf, measure, windowOf } from './measure';
import { descending, ratioText, subtract } from './precise';
import { type RateUse, mergeUses } from './rates';
import { type Subject, coverageOf, select } from './selection';
import { NEVER } from './series';
import { type Tally, emptyRow, isIdle } from './tally';
import {
  type Findings,
  benchmarkUnavailable,
  findInMeasurement,
  findInRates,
  findStaleLinks,
  missingTargets,
  warningsOf,
} from './warnings';

export interface ReportRequest extends Subject {
  period: Period;
  currency: string;
  benchmark: string | null;
  asOf: Day;
  today: Day;
  /** A report of many groups then has them for its last period only. */
  compact?: boolean;
}

const LAST = PERIOD_COUNT - 1;
const MAX_COMPACT_GROUPS = 12;
const NOTHING: Tally = emptyRow();

/** The report's periods, after the one that the first is compared with. */
export const rangesOf = ({ asOf, period }: ReportRequest): DayRange[] =>
  periodsUpTo(asOf, period, PERIOD_COUNT + 1);

/** `matched` is how many holdings or transactions the report covers. With none, it stays blank. */
export const readingOf = ({ book, widgetType }: Gauge, now: Measurement, matched: number): Reading => ({
  widgetType,
  window: now.window,
  whole: now.total.value - now.total.liabilities,
  zeroFrom: sumsTransactions(widgetType) && matched > 0 ? firstDataDay(book) : NEVER,
});

function groupsOf(
  book: Book,
  groupBy: GroupBy,
  now: Measurement,
  previous: Measurement | null,
  reading: Reading,
): ReportGroup[] {
  return [...now.groups]
    .map(([key, tally]) => {
      return {
        key,
        tally,
        label: labelOf(book, groupBy, key) ?? '',
        before: previous?.groups.get(key) ?? NOTHING,
      };
    })
    .filter(({ tally, before }) => !isIdle(tally) || (tally.measured > 0 && before.value !== 0n))
    .sort(
      (a, b) =>
        descending(a.tally.value, b.tally.value) ||
        compareNames(a.label, b.label) ||
        compareNames(a.key ?? '', b.key ?? ''),
    )
    .map(({ key, label, tally, before }) =>
      Object.assign({ key, label, colour: colourOf(book, groupBy, key) }, figuresOf(tally, before, reading)),
    );
}

export function buildReport(book: Book, request: ReportRequest): Report {
  const { widgetType, period, groupBy, currency, asOf } = request;
  const gauge = gaugeOf(book, widgetType, currency);
  const selection = select(book, request);
  const coverage = coverageOf(book, widgetType, selection, dayNumber(asOf));
  const symbol = widgetType === 'performance' ? request.benchmark : null;
  const benchmark = book.benchmarks.find((series) => series.symbol === symbol);
  const trimmed = request.compact && new Set(selection.cells.flat()).size > MAX_COMPACT_GROUPS;
  const findings: Findings = new Map();
  const unavailable: number[] = [];

  const [earlier, ...ranges] = rangesOf(request);
  const comparesPeriods = widgetType !== 'performance';
  let previous = comparesPeriods ? measure(gauge, selection, windowOf(earlier!)) : null;

  const periods = ranges.map((range, index): ReportPeriod => {
    const now = measure(gauge, selection, windowOf(range));
    const reading = readingOf(gauge, now, coverage.matched);
    const total = figuresOf(now.total, previous?.total ?? NOTHING, reading);
    const detailed = index === LAST || !trimmed;
    const groups = groupBy && detailed ? groupsOf(book, groupBy, now, previous, reading) : [];
    if (comparesPeriods) previous = now;
    findInMeasurement(findings, gauge, now, index);

    const uses: RateUse[] = [];
    const window = { before: sinceOf(now.total, now.window) ?? now.window.before, end: now.window.end };
    const indexReturn = benchmark ? benchmarkReturn(gauge, benchmark, window, uses) : null;
    const ownReturn = indexReturn && returnOf(now.total, now.window);
    if (total.value !== null) {
      findInRates(findings, uses, index, null);
      if (!indexReturn) unavailable.push(index);
    }
    mergeUses(now.rates, uses);

    return {
      ...range,
      toDate: index === LAST && (asOf >= request.today || asOf < periodOf(asOf, period).end),
      since: total.since ?? null,
      benchmarkReturn: ratioText(indexReturn),
      excessReturn: indexReturn && ownReturn && ratioText(subtract(ownReturn, indexReturn)),
      total,
      groups,
      rates: ratesUsed(now.rates),
    };
  });

  findStaleLinks(findings, selection, dayNumber(asOf), LAST);
  const everyPeriod = [...periods.keys()];
  const others = missingTargets(book, request.filters, everyPeriod);
  if (symbol && (!benchmark || unavailable.length > 0)) {
    others.push(benchmarkUnavailable(symbol, benchmark !== undefined, benchmark ? unavailable : everyPeriod));
  }
  const warnings = warningsOf(findings, gauge, others);
  return { widgetType, period, groupBy, currency, benchmark: symbol, asOf, periods, coverage, warnings };
}

import { dayFromNumber } from '../calendar/days';
import { formatCount } from '../format/amounts';
import { formatDay } from '../format/dates';
import { isStale } from '../linking/staleness';
import { FILTER_DIMENSIONS, type Filters, ruleValues } from '../schemas/filters';
import {
  MAX_WARNING_ITEMS,
  WARNING_CODES,
  type Warning,
  type WarningCode,
  type WarningItem,
} from '../schemas/warnings';
import { sumsTransactions } from '../schemas/widgets';
import { dimensionNoun } from '../views/labels';
import type { Book, BookAccount, BookHolding } from './book';
import { compareNames, labelOf } from './dimensions';
import type { Gauge, Measurement } from './measure';
import type { RateUse } from './rates';
import type { Selection } from './selection';
import { NEVER } from './series';

const NAMES_IN_A_MESSAGE = 2;

type Source = BookHolding | BookAccount;

interface Finding {
  code: 'missing_fx' | 'stale_fx' | 'stale_valuation' | 'awaiting_valuation' | 'stale_link';
  base: string;
  day: number;
  periods: Set<number>;
  /** The last period that each is concerned in. */
  sources: Map<Source, number>;
}

/** Gathers what one report or drill-down has to warn of: one finding a code and currency. */
export type Findings = Map<string, Finding>;

function find(
  findings: Findings,
  code: Finding['code'],
  base: string,
  period: number,
  source: Source | null,
  day = NEVER,
): void {
  const key = base ? code + base : code;
  let finding = findings.get(key);
  if (!finding) findings.set(key, (finding = { code, base, day, periods: new Set(), sources: new Map() }));
  finding.day = Math.min(finding.day, day);
  finding.periods.add(period);
  if (source) finding.sources.set(source, period);
}

/** With no source, the rates are the benchmark's. */
export function findInRates(
  findings: Findings,
  uses: readonly RateUse[],
  period: number,
  source: Source | null,
): void {
  for (const { currency, missingOn, staleOn } of uses) {
    if (missingOn !== NEVER) find(findings, 'missing_fx', currency, period, source, missingOn);
    if (staleOn !== NEVER) find(findings, 'stale_fx', currency, period, source, staleOn);
  }
}

export function findInMeasurement(
  findings: Findings,
  gauge: Gauge,
  { flagged }: Measurement,
  period: number,
): void {
  const showsWaiting = gauge.widgetType === 'performance' || gauge.widgetType === 'net_worth';
  for (const { member, row } of flagged) {
    const source = member.holding ?? member.account;
    findInRates(findings, row.rates, period, source);
    if (row.staleValuation) find(findings, 'stale_valuation', '', period, source);
    if (row.awaitsValuation && showsWaiting) find(findings, 'awaiting_valuation', '', period, source);
  }
}

/**
 * A link is stale when its balance is old, or when it has stopped working and its balance is no newer than the
 * period. A balance is dated in UTC, which may be a day ahead of the user.
 */
export function findStaleLinks(
  findings: Findings,
  { accounts }: Selection,
  end: number,
  period: number,
): void {
  for (const { account } of accounts) {
    const { linkStatus, balanceDay } = account;
    if (linkStatus === null) continue;
    const day = balanceDay ?? end;
    if (linkStatus === 'ok' ? isStale(dayFromNumber(day), dayFromNumber(end)) : day <= end + 1) {
      find(findings, 'stale_link', '', period, account, balanceDay ?? NEVER);
    }
  }
}

function listNames(items: WarningItem[], count: number): string {
  const names = items.slice(0, NAMES_IN_A_MESSAGE).map(({ name }) => name);
  if (count > names.length) return `${names.join(', ')} and ${count - names.length} more`;
  return names.join(' and ');
}

function messageOf({ code, base, day }: Finding, names: string, { currency, widgetType }: Gauge): string {
  const date = day === NEVER ? '' : formatDay(dayFromNumber(day));
  const subject =
    names && sumsTransactions(widgetType) ? `transactions of ${names}` : names || 'the benchmark';
  switch (code) {
    case 'missing_fx':
      return `No ${base} to ${currency} rate on or before ${date}. Left out: ${subject}.`;
    case 'stale_fx':
      return `The ${base} to ${currency} rate used for ${date} is over a month older. It converts ${subject}.`;
    case 'stale_valuation':
      return `A valuation over a year old is used for ${names}.`;
    case 'awaiting_valuation':
      return `Money in or out of ${names} is awaiting valuation, and counts once that is entered.`;
    case 'stale_link':
      return `The link to ${names} is not up to date.${date && ` Its figures are as of ${date}.`}`;
  }
}

function warningOf(finding: Finding, gauge: Gauge): Warning {
  const { code, base, day, periods, sources } = finding;
  const items = [...sources]
    .sort(([a, lastA], [b, lastB]) => lastB - lastA || compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1))
    .slice(0, MAX_WARNING_ITEMS)
    .map(([source]): WarningItem => {
      return { kind: 'holdings' in source ? 'account' : 'holding', id: source.id, name: source.name };
    });
  return {
    code,
    message: messageOf(finding, listNames(items, sources.size), gauge),
    periods: [...periods].sort((a, b) => a - b),
    count: sources.size,
    items,
    ...(base && { base, quote: gauge.currency }),
    ...(day !== NEVER && { date: dayFromNumber(day) }),
  };
}

export function missingTargets(book: Book, filters: Filters, periods: number[]): Warning[] {
  return FILTER_DIMENSIONS.flatMap((dimension): Warning[] => {
    const rule = filters[dimension];
    const count = rule
      ? new Set(ruleValues(rule).filter((key) => labelOf(book, dimension, key) === null)).size
      : 0;
    if (count === 0) return [];
    const gone =
      count === 1
        ? 'a choice that no longer exists. It matches'
        : `${count} choices that no longer exist. They match`;
    const message = `The ${dimensionNoun(dimension)} filter has ${gone} nothing.`;
    return [{ code: 'filter_target_missing', message, periods, count, items: [], dimension }];
  });
}

export function benchmarkUnavailable(symbol: string, exists: boolean, periods: number[]): Warning {
  const cause = exists
    ? `${symbol} lacks the closes or rates for ${formatCount(periods.length, 'period')}`
    : `this portfolio has no series called ${symbol}`;
  return {
    code: 'benchmark_unavailable',
    message: `Benchmark unavailable: ${cause}.`,
    periods,
    count: 1,
    items: [],
  };
}

export function warningsOf(findings: Findings, gauge: Gauge, others: Warning[]): Warning[] {
  const rank = (code: WarningCode): number => WARNING_CODES.indexOf(code);
  return [...others, ...[...findings.values()].map((finding) => warningOf(finding, gauge))].sort(
    (a, b) => rank(a.code) - rank(b.code) || compareNames(a.base ?? '', b.base ?? ''),
  );
}

import { type Day, addDays } from '../calendar/days';
import { type DayRange, weekBefore } from '../calendar/periods';
import { formatAmount } from '../format/amounts';
import { formatDay } from '../format/dates';
import { formatPercent } from '../format/percentages';
import type { Digest, DigestKind } from '../schemas/digests';
import type { Figures } from '../schemas/reports';
import type { WarningCode } from '../schemas/warnings';
import type { Book } from './book';
import { figuresOf } from './figures';
import { gaugeOf, measure, windowOf } from './measure';
import { readingOf } from './report';
import { select } from './selection';
import { type Findings, findInMeasurement, findStaleLinks, warningsOf } from './warnings';

export interface DigestRequest {
  kind: DigestKind;
  portfolioName: string;
  currency: string;
  masked: boolean;
  today: Day;
  sendOn: Day;
  /** The time of day now, for the user: "08:02". */
  time: string;
}

const CAVEATS: Partial<Record<WarningCode, string>> = {
  missing_fx: 'Something that lacks an exchange rate is left out.',
  stale_link: 'A linked account is not up to date.',
};

function figuresIn(
  book: Book,
  widgetType: 'net_worth' | 'performance',
  currency: string,
  range: DayRange,
): Figures & { warnings: WarningCode[] } {
  const gauge = gaugeOf(book, widgetType, currency);
  const selection = select(book, { widgetType, groupBy: null, filters: {} });
  const window = windowOf(range);
  const now = measure(gauge, selection, window);
  const previous = measure(gauge, selection, { before: window.before - 1, end: window.before });
  const findings: Findings = new Map();
  findInMeasurement(findings, gauge, now, 0);
  findStaleLinks(findings, selection, window.end, 0);
  const warnings = warningsOf(findings, gauge, []).map(({ code }) => code);
  return { ...figuresOf(now.total, previous.total, readingOf(gauge, now, 0)), warnings };
}

function sentencesOf(book: Book, { currency, masked }: DigestRequest, range: DayRange): string[] {
  const worth = figuresIn(book, 'net_worth', currency, range);
  const performance = figuresIn(book, 'performance', currency, range);
  const codes = new Set([...worth.warnings, ...performance.warnings]);
  const caveats = [...codes].flatMap((code) => CAVEATS[code] ?? []);
  if (worth.value === null) return ['nothing has been valued yet.', ...caveats];

  const amount = (value: string | null, signed: boolean): string =>
    formatAmount(value, currency, { masked, signed });
  const change = worth.change == null ? 'n/a' : amount(worth.change, true);
  const sentences = [
    `net worth change ${change}, return ${formatPercent(performance.return ?? null, { signed: true })}.`,
  ];
  if (codes.has('awaiting_valuation')) {
    const net = worth.waiting ?? '0.00';
    sentences.push(`${net === '0.00' ? 'Some money' : amount(net, false)} is awaiting valuation.`);
  }
  return [...sentences, ...caveats];
}

/** The report to show on `sendOn`, as far as it can be known today. */
export function buildDigest(book: Book, request: DigestRequest): Omit<Digest, 'figuresAt'> {
  const { kind, today, sendOn, masked } = request;
  const dayBefore = addDays(sendOn, -1);
  const { start, end } = kind === 'daily' ? { start: dayBefore, end: dayBefore } : weekBefore(sendOn);
  const complete = end < today;
  const days = [...new Set([start, end])].map((day) => formatDay(day, 'withoutYear')).join(' to ');
  const stamp = `${formatDay(today)}, ${request.time}`;
  const body =
    start > today
      ? `Open the app for the figures of ${days}. Last updated ${stamp}.`
      : [
          `${days}${complete ? '' : ' so far'}:`,
          ...sentencesOf(book, request, { start, end: complete ? end : today }),
          `Figures as of ${stamp}.`,
        ].join(' ');
  return { title: `${request.portfolioName}: ${kind} report`, body, start, end, complete, masked };
}

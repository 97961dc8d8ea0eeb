import { type Day, addDays } from '../calendar/days';

export const WINDOW_DAYS = 45;
export const OVERLAP_DAYS = 10;
export const HISTORY_DAYS = 366;

/** UTC days, both included. */
export interface Span {
  from: Day;
  through: Day;
}

/** How much of an account's history has been fetched whole. */
export interface Coverage {
  /** A year before the account was first seen. */
  wantedFrom: Day;
  covered: Span | null;
}

export const later = (a: Day, b: Day): Day => (a > b ? a : b);
export const earlier = (a: Day, b: Day): Day => (a < b ? a : b);

export const newCoverage = (today: Day): Coverage => ({
  wantedFrom: addDays(today, -HISTORY_DAYS),
  covered: null,
});

const resumeFrom = ({ wantedFrom, covered }: Coverage): Day =>
  covered ? later(addDays(covered.through, -OVERLAP_DAYS), wantedFrom) : wantedFrom;

/** The first request of a sync. Its answer shows which accounts there are, and so what else to ask for. */
export function latestWindow(coverages: Coverage[], today: Day): Span {
  const longest = addDays(today, 1 - WINDOW_DAYS);
  const from = coverages.length > 0 ? coverages.map(resumeFrom).reduce(earlier) : longest;
  return { from: later(earlier(from, today), longest), through: today };
}

function windowsForwards({ from, through }: Span): Span[] {
  const windows: Span[] = [];
  for (let start = from; start <= through; start = addDays(start, WINDOW_DAYS))
    windows.push({ from: start, through: earlier(addDays(start, WINDOW_DAYS - 1), through) });
  return windows;
}

function windowsBackwards({ from, through }: Span): Span[] {
  const windows: Span[] = [];
  for (let end = through; end >= from; end = addDays(end, -WINDOW_DAYS))
    windows.push({ from: later(addDays(end, 1 - WINDOW_DAYS), from), through: end });
  return windows;
}

/**
 * The windows that these accounts need before the latest one. Each extends what is covered, so a sync that runs
 * out of requests is carried on by the next: forwards from the last sync, then backwards into history.
 */
export function earlierWindows(coverages: Coverage[], latest: Span): Span[] {
  const resumed = coverages.filter(({ covered }) => covered).map(resumeFrom);
  const caughtUpFrom = resumed.reduce(earlier, latest.from);
  const catchUp = windowsForwards({ from: caughtUpFrom, through: addDays(latest.from, -1) });

  const short = coverages.filter(({ wantedFrom, covered }) => !covered || covered.from > wantedFrom);
  if (short.length === 0) return catchUp;
  const from = short.map(({ wantedFrom }) => wantedFrom).reduce(earlier);
  const until = short
    .map(({ covered }) => earlier(covered?.from ?? caughtUpFrom, caughtUpFrom))
    .reduce(later);
  return [...catchUp, ...windowsBackwards({ from, through: addDays(until, -1) })];
}

/** Grows a span by the windows that touch it, and by those that then do. */
export function extendSpan(span: Span, windows: Span[]): Span {
  const next = windows.find(
    ({ from, through }) =>
      from <= addDays(span.through, 1) &&
      through >= addDays(span.from, -1) &&
      (from < span.from || through > span.through),
  );
  if (!next) return span;
  return extendSpan(
    { from: earlier(span.from, next.from), through: later(span.through, next.through) },
    windows,
  );
}

/**
 * Coverage after these windows came back whole. It stops at the balance's date: an institution that is behind
 * will still add entries to the days since.
 */
export function extendCoverage(
  { wantedFrom, covered }: Coverage,
  whole: Span[],
  balanceDate: Day,
): Span | null {
  const start = covered ?? whole[0];
  if (!start) return null;
  const { from, through } = extendSpan(start, whole);
  const first = later(from, wantedFrom);
  return { from: first, through: later(earlier(through, balanceDate), covered?.through ?? first) };
}

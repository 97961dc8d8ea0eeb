import { type Day, addDays, daysBetween } from '../calendar/days';
import { formatDay } from '../format/dates';
import { ADJUSTMENT_CATEGORY } from './categories';
import { lowest, sumCents } from './collections';
import { BALANCE_KEY, type Feed, type Hole, type HoleDays, type Snapshot } from './model';
import { type Posting, flowKind, inferredPosting } from './postings';
import { POSTING_LAG_DAYS } from './trades';
import { OVERLAP_DAYS, type Span } from './windows';

/** The days up to a balance whose entries the next sync fetches again, and so may add to or change. */
export const recentSpan = (date: Day): Span => ({ from: addDays(date, -OVERLAP_DAYS), through: date });

/** The opening balance that a reading implies, going by the entries as they are now and as they were then. */
function openingsOf(feed: Feed, { date, cents, recentCents }: Snapshot): { now: bigint; then: bigint } {
  const balance = feed.flipBalance ? -cents : cents;
  const openingAfter = (moved: bigint): bigint => balance - (feed.flipTransactions ? -moved : moved);
  const posted = feed.entries.filter((entry) => entry.date <= date);
  const { from } = recentSpan(date);
  const late =
    recentCents === null ? 0n : sumCents(posted.filter((entry) => entry.date >= from)) - recentCents;
  return { now: openingAfter(sumCents(posted)), then: openingAfter(sumCents(posted) - late) };
}

/** The days without entries that follow a reading. The entries may have run a little ahead of its balance. */
function silenceAfter({ entries }: Feed, last: Day, next: Day): HoleDays {
  const between = entries.map(({ date }) => date).filter((date) => date > last && date < next);
  const days = [...new Set([last, ...between])].sort();
  const silences = days
    .map((after, index) => ({ after, by: days[index + 1] ?? next }))
    .filter(({ after }) => daysBetween(last, after) <= POSTING_LAG_DAYS);
  return lowest(silences, ({ after, by }) => -daysBetween(after, by)) ?? { after: last, by: next };
}

export const precedesEntries = ({ entries }: Feed, { after }: Hole): boolean =>
  entries.every(({ date }) => date > after);

/**
 * A provider does not say where its history begins, so a hole shows only as a long gap between two readings across
 * which the entries do not add up. Oldest first.
 */
export function findHoles(feed: Feed): Hole[] {
  const { coveredFrom, snapshots } = feed;
  const latest = snapshots.at(-1);
  if (!latest || !coveredFrom) return [];
  const readings = snapshots.filter(
    (each) => each === latest || (each.recentCents !== null && each.date >= coveredFrom),
  );
  const openingsAround = (day: Day): bigint[] =>
    readings
      .filter(({ date }) => Math.abs(daysBetween(date, day)) <= OVERLAP_DAYS)
      .map((reading) => openingsOf(feed, reading).then);

  const holes: Hole[] = [];
  let opening = openingsOf(feed, latest).now;
  for (let index = readings.length - 1; index > 0; index--) {
    const [last, next] = [readings[index - 1]!, readings[index]!];
    if (daysBetween(last.date, next.date) <= OVERLAP_DAYS) continue;
    // Any one reading may be off by a pending or a late entry, so two that agree across the gap are enough.
    const { now, then } = openingsOf(feed, last);
    const later = [opening, ...openingsAround(next.date)];
    if ([now, ...openingsAround(last.date)].some((earlier) => later.includes(earlier))) continue;

    const hole = { ...silenceAfter(feed, last.date, next.date), cents: opening - then };
    holes.unshift(hole);
    if (precedesEntries(feed, hole)) break;
    opening = then;
  }
  return holes;
}

export const adjustmentKey = ({ after }: Hole): string => `hole ${after}`;

/** Nobody knows what the missing entries were. As a flow, their sum is no gain, loss, income or expense. */
export const adjustmentFor = (feed: Feed, hole: Hole): Posting =>
  inferredPosting(feed, {
    key: adjustmentKey(hole),
    date: hole.by,
    cents: hole.cents,
    kind: flowKind(hole.cents),
    category: ADJUSTMENT_CATEGORY,
    holdingKey: BALANCE_KEY,
    note: `Entries missing since ${formatDay(hole.after)}`,
  });

/** It names no amount, because a notice is shown even while amounts are hidden. */
export function holeNotice(accountName: string, holes: HoleDays[]): string {
  const when = holes
    .map(({ after, by }) => `between ${formatDay(after)} and ${formatDay(by)}`)
    .join(', and ');
  return (
    `The provider’s entries for “${accountName}” do not explain how its balance changed ${when}. ` +
    'The difference is recorded as an adjustment, so income, expenses and returns leave out whatever is missing.'
  );
}

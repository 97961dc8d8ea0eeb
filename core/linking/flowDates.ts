import { type Day, addDays } from '../calendar/days';
import { absolute } from '../money/decimal';
import type { Standing } from './positions';
import { type Posting, isFlow } from './postings';
import { POSTING_LAG_DAYS } from './trades';

interface Interval {
  after: Day;
  by: Day;
  /** The move in the remainder that the interval's postings do not account for. */
  unexplained: bigint;
}

const isAbout = (cents: bigint, expected: bigint): boolean =>
  absolute(cents - expected) * 10n <= absolute(expected);

function intervalsOf(standings: Standing[]): Interval[] {
  const dayEnds = [...new Map(standings.map((standing) => [standing.date, standing])).values()];
  return dayEnds.flatMap(({ date, remainder }, index) => {
    const previous = dayEnds[index - 1];
    return previous ? [{ after: previous.date, by: date, unexplained: remainder - previous.remainder }] : [];
  });
}

/**
 * Where values are the reported balances, a deposit may be dated a little before or after the balance that first
 * shows it, and would read as a loss and then a gain. This moves it to that balance's day.
 */
export function alignFlowsWithBalances(standings: Standing[], postings: Posting[]): void {
  const intervals = intervalsOf(standings);
  const ownInterval = new Map<Posting, Interval>();
  for (const posting of postings) {
    const interval = intervals.find(({ after, by }) => posting.date > after && posting.date <= by);
    if (!interval) continue;
    interval.unexplained -= posting.cents;
    ownInterval.set(posting, interval);
  }

  for (const flow of postings.filter(isFlow)) {
    const own = ownInterval.get(flow);
    if (own && !isAbout(-own.unexplained, flow.cents)) continue;
    const [first, last] = [addDays(flow.date, -POSTING_LAG_DAYS), addDays(flow.date, POSTING_LAG_DAYS)];
    const shown = intervals.find(
      ({ after, by, unexplained }) => by >= first && after < last && isAbout(unexplained, flow.cents),
    );
    if (!shown) continue;
    if (own) own.unexplained += flow.cents;
    shown.unexplained -= flow.cents;
    flow.date = flow.date > shown.by ? shown.by : addDays(shown.after, 1);
  }
}

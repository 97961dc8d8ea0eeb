import { type Day, addDays, dayOf } from '../calendar/days';
import { groupBy, sumCents } from './collections';
import type { Feed, HoleDays, Series } from './model';

/** Without entries there is nothing to work back from, and the reported balances are all that is known. */
export const followsEntries = ({ type, entries }: Feed): boolean =>
  (type === 'bank' || type === 'card') && entries.length > 0;

function monthEndsBetween(first: Day, last: Day): Day[] {
  const [year, month] = [Number(first.slice(0, 4)), Number(first.slice(5, 7))];
  const ends: Day[] = [];
  for (let end = dayOf(year, month + 1, 0); end < last; end = dayOf(year, month + 1 + ends.length, 0))
    ends.push(end);
  return ends;
}

/**
 * Works back from the latest balance, because an earlier one may have been read before its day's last entries
 * posted. Month ends are valued too, so that a quiet foreign account follows the exchange rate, but not those
 * inside a hole. The entries include each hole's adjustment.
 */
export function dayEndValues(
  latest: { date: Day; cents: bigint },
  entries: { date: Day; cents: bigint }[],
  coveredFrom: Day | null,
  holes: HoleDays[],
): Series {
  const opening = coveredFrom && coveredFrom <= latest.date ? addDays(coveredFrom, -1) : latest.date;
  const entriesByDay = groupBy(
    entries.filter(({ date }) => date > opening && date <= latest.date),
    ({ date }) => date,
  );
  const days = new Set([
    opening,
    latest.date,
    ...entriesByDay.keys(),
    ...holes.map(({ after }) => after),
    ...monthEndsBetween(opening, latest.date).filter(
      (end) => !holes.some(({ after, by }) => end > after && end < by),
    ),
  ]);

  let value = latest.cents - sumCents([...entriesByDay.values()].flat());
  const values: Series = new Map();
  for (const day of [...days].sort()) {
    value += sumCents(entriesByDay.get(day) ?? []);
    values.set(day, value);
  }
  return values;
}

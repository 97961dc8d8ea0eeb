import { dayNumber, daysBetween } from '../calendar/days';
import { TRANSFER_CATEGORY } from '../ledger/transactionRules';
import { absolute } from '../money/decimal';
import { SALARY_CATEGORY } from './categories';
import { groupBy, lowest } from './collections';
import { followsEntries } from './dayEndValues';
import type { Feed } from './model';
import { type Posting, isFlow, leadsInto, makeTransfer } from './postings';

const TRANSFER_DAYS = 4;
/** The user has said that it is a transfer, so its other side is looked for further away. */
const MARKED_TRANSFER_DAYS = 10;

export interface Transfers {
  pairs: [Posting, Posting][];
  /** Marked by the user, with no other side among the entries: it has to be recorded. */
  oneSided: Posting[];
}

const daysApart = (a: Posting, b: Posting): number => Math.abs(daysBetween(a.date, b.date));

const sizeOf = (posting: Posting): string => `${posting.feed.currency} ${absolute(posting.cents)}`;

/** Fees on the way, or a change of currency, make the two sides differ. */
function resembles(marked: Posting, other: Posting): boolean {
  if (!isFlow(other) || other.household || daysApart(marked, other) > TRANSFER_DAYS) return false;
  if (marked.feed.currency !== other.feed.currency) return true;
  return absolute(marked.cents + other.cents) * 20n <= absolute(marked.cents);
}

function otherSideOf(marked: Posting, atTarget: Posting[]): Posting | undefined {
  const possible = atTarget.filter(
    (other) =>
      other.transferKey === null &&
      other.cents > 0n !== marked.cents > 0n &&
      (other.target?.accountId ?? marked.feed.accountId) === marked.feed.accountId &&
      daysApart(marked, other) <= MARKED_TRANSFER_DAYS,
  );
  const exact = possible.filter((other) => sizeOf(other) === sizeOf(marked));
  const near =
    exact.length > 0 ? exact : possible.filter((other) => other.target || resembles(marked, other));
  return lowest(near, (other) => daysApart(marked, other));
}

interface Round {
  admits(posting: Posting): boolean;
  joins(a: Feed, b: Feed): boolean;
}

const ROUNDS: Round[] = [
  { admits: ({ wording }) => wording !== 'known', joins: (a, b) => a !== b },
  // A bank names who was paid, so its side of paying off a shop's card, or of drawing a pension, reads as something else.
  {
    admits: ({ feed, category }) =>
      feed.type === 'bank' ? category !== SALARY_CATEGORY : category === TRANSFER_CATEGORY,
    joins: (a, b) => (a.type === 'bank') !== (b.type === 'bank'),
  },
];

/** Pairs equal and opposite entries of different accounts, the closest in time first. */
function pairUnmarked(
  postings: Posting[],
  { admits, joins }: Round,
  pair: (a: Posting, b: Posting) => void,
): void {
  const eligible = postings.filter((each) => each.transferKey === null && admits(each));
  for (const sameSize of groupBy(eligible, sizeOf).values()) {
    const arrivals = groupBy(
      sameSize.filter(({ cents }) => cents > 0n),
      ({ date }) => dayNumber(date),
    );
    const departures = arrivals.size > 0 ? sameSize.filter(({ cents }) => cents < 0n) : [];
    for (let gap = 0; gap <= TRANSFER_DAYS; gap++) {
      for (const departure of departures) {
        if (departure.transferKey !== null) continue;
        const day = dayNumber(departure.date);
        const isFree = (each: Posting): boolean =>
          each.transferKey === null && joins(each.feed, departure.feed);
        const arrival = arrivals.get(day + gap)?.find(isFree) ?? arrivals.get(day - gap)?.find(isFree);
        if (arrival) pair(departure, arrival);
      }
    }
  }
}

/** The linked account that holds a marked posting's other side, unless that side is kept by hand. */
export function linkedTargetOf({ target, date }: Posting, feeds: Iterable<Feed>): Feed | undefined {
  const feed = [...feeds].find((each) => target && leadsInto(each, target));
  return date > (feed?.handover?.keptUntil ?? '') ? feed : undefined;
}

/** Turns the postings that move money within the family into withdrawals and contributions. */
export function findTransfers(postingsByFeed: Map<Feed, Posting[]>): Transfers {
  const postings = [...postingsByFeed.values()].flat();
  const transfers: Transfers = { pairs: [], oneSided: [] };
  const pair = (a: Posting, b: Posting): void => {
    const { key } = a.cents < 0n ? a : b;
    makeTransfer(a, key);
    makeTransfer(b, key);
    transfers.pairs.push([a, b]);
  };

  for (const posting of postings) if (posting.entry?.settled) makeTransfer(posting, posting.key);
  for (const marked of postings) {
    if (!marked.target || marked.transferKey !== null) continue;
    const feed = linkedTargetOf(marked, postingsByFeed.keys());
    const other = feed && otherSideOf(marked, postingsByFeed.get(feed) ?? []);
    if (other) {
      pair(marked, other);
      continue;
    }
    makeTransfer(marked, marked.key);
    // Where values follow from the entries, a flow with no entry behind it would read as a gain or a loss.
    if (!marked.entry?.overruled && !(feed && followsEntries(feed))) transfers.oneSided.push(marked);
  }
  for (const round of ROUNDS) pairUnmarked(postings, round, pair);
  return transfers;
}

import { type Day, addDays } from '../calendar/days';
import { isTrade } from '../ledger/transactionRules';
import { absolute } from '../money/decimal';
import { TRADE_CATEGORY } from './categories';
import { groupBy, lowest, sumCents } from './collections';
import { BALANCE_KEY, type Feed } from './model';
import { type PositionChange, type Standing, positionChanges } from './positions';
import { type InferredFields, type Posting, inferredPosting } from './postings';

/** How far from the day that a balance showed it a provider may date an entry. */
export const POSTING_LAG_DAYS = 5;

const tradeKind = (cents: bigint): 'buy' | 'sell' => (cents < 0n ? 'buy' : 'sell');

const inferredTrade = (feed: Feed, fields: Omit<InferredFields, 'kind' | 'category'>): Posting =>
  inferredPosting(feed, { ...fields, kind: tradeKind(fields.cents), category: TRADE_CATEGORY });

const isWithin = ({ date }: Posting, { after, by }: PositionChange): boolean => date > after && date <= by;

function nearby(open: Set<Posting>, change: PositionChange): Posting[] {
  const [first, last] = [addDays(change.after, -POSTING_LAG_DAYS), addDays(change.by, POSTING_LAG_DAYS)];
  return [...open].filter(({ date }) => date >= first && date <= last);
}

/** One entry of about the right size, which names the position or says nothing against it. */
function singleTradeFor(change: PositionChange, open: Set<Posting>): Posting[] {
  const missBy = (posting: Posting): bigint => absolute(posting.cents - change.cents);
  const close = nearby(open, change).filter((posting) => missBy(posting) * 10n <= absolute(change.cents));
  const named = close.filter(({ holdingKey }) => holdingKey === change.key);
  const unnamed = close.filter(({ holdingKey }) => holdingKey === null || holdingKey === BALANCE_KEY);
  const best = lowest(named, missBy) ?? lowest(unnamed, missBy);
  return best ? [best] : [];
}

/** Every trade in the position between the two readings, and those around them that bring the sum closer. */
function severalTradesFor(change: PositionChange, open: Set<Posting>): Posting[] {
  const named = nearby(open, change).filter(({ holdingKey }) => holdingKey === change.key);
  const trades = named.filter((posting) => isWithin(posting, change));
  for (const posting of named.filter((each) => !isWithin(each, change))) {
    const missing = change.cents - sumCents(trades);
    if (absolute(missing - posting.cents) < absolute(missing)) trades.push(posting);
  }
  return trades;
}

/**
 * Gives every change in a position its trade: the provider's own where there is one, else an inferred one.
 * Returns the inferred trades.
 */
export function explainPositionChanges(feed: Feed, standings: Standing[], postings: Posting[]): Posting[] {
  const open = new Set(
    postings.filter((each) => isTrade(each.kind) || (each.wording === 'unknown' && !each.transferKey)),
  );
  const changes = positionChanges(standings);
  const explained = new Map<PositionChange, Posting[]>();
  for (const tradesFor of [singleTradeFor, severalTradesFor]) {
    for (const change of changes.filter((each) => !explained.has(each))) {
      const trades = tradesFor(change, open);
      if (trades.length > 0) explained.set(change, trades);
      for (const trade of trades) {
        open.delete(trade);
        Object.assign(trade, { kind: tradeKind(trade.cents), category: TRADE_CATEGORY, wording: 'known' });
        trade.holdingKey = change.key;
        // Dated outside the two readings, it would count in a period in which the position did not move.
        if (!isWithin(trade, change)) trade.date = change.by;
      }
    }
  }

  // So would a trade that no reading shows, if it named its position.
  const [first, last] = [standings[0]?.date ?? '', standings.at(-1)?.date ?? ''];
  for (const trade of open)
    if (isTrade(trade.kind) && trade.date > first && trade.date <= last) trade.holdingKey = null;

  const inferred = new Map<string, Posting>();
  for (const change of changes) {
    const reported = sumCents(explained.get(change) ?? []);
    if (reported * change.cents * 2n >= change.cents * change.cents) continue;
    const key = `trade ${change.by} ${change.key}`;
    const cents = change.cents - reported + (inferred.get(key)?.cents ?? 0n);
    const note = 'Inferred from a change in the position';
    inferred.set(key, inferredTrade(feed, { key, date: change.by, cents, holdingKey: change.key, note }));
  }
  return [...inferred.values()].filter(({ cents }) => cents !== 0n);
}

/** A remainder that is not cash takes no cash legs, so each day's trades are booked against it outright. */
export function tradesAgainstRemainder(feed: Feed, postings: Posting[], measuredAfter: Day): Posting[] {
  const trades = postings.filter(
    (each) => isTrade(each.kind) && each.holdingKey && each.date > measuredAfter,
  );
  const note = 'Inferred: the other side of the day’s trades';
  return [...groupBy(trades, ({ date }) => date)]
    .map(([date, ofDay]) =>
      inferredTrade(feed, {
        key: `funding ${date}`,
        date,
        cents: -sumCents(ofDay),
        holdingKey: BALANCE_KEY,
        note,
      }),
    )
    .filter(({ cents }) => cents !== 0n);
}

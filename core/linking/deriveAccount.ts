import type { AssetClass } from '../schemas/holdings';
import { isDebt } from './accountSettings';
import { guessAssetClass } from './assetClasses';
import { dayEndValues, followsEntries } from './dayEndValues';
import { alignFlowsWithBalances } from './flowDates';
import { adjustmentFor, findHoles, precedesEntries } from './holes';
import {
  BALANCE_KEY,
  type Feed,
  type HoldingRow,
  type Hole,
  type IdMaker,
  type Position,
  type Series,
  type TransactionRow,
  type WantedRows,
  holdingIdOf,
} from './model';
import { type Standing, isLargeRemainder, standingsOf } from './positions';
import { type Posting, amountOf } from './postings';
import { explainPositionChanges, tradesAgainstRemainder } from './trades';

type KeyedHolding = Pick<HoldingRow, 'name' | 'symbol' | 'assetClass' | 'quantity'> & {
  key: string;
  values: Series;
};

export interface DerivedAccount extends WantedRows {
  /** What the balance holds beyond its positions, while that is up for review. */
  unexplainedRemainder: bigint | null;
  holes: Hole[];
}

function positionHoldings(standings: Standing[]): KeyedHolding[] {
  const seen = new Map<string, { position: Position; values: Series }>();
  standings.forEach(({ date, held }, index) => {
    for (const key of standings[index - 1]?.held.keys() ?? []) seen.get(key)?.values.set(date, 0n);
    for (const [key, { position, cents }] of held)
      seen.set(key, { position, values: (seen.get(key)?.values ?? new Map()).set(date, cents) });
  });
  return [...seen].map(([key, { position, values }]) => ({
    key,
    name: position.name,
    symbol: position.symbol,
    assetClass: guessAssetClass(position),
    quantity: standings.at(-1)?.held.has(key) ? position.shares : '0',
    values,
  }));
}

function balanceHolding(feed: Feed, assetClass: AssetClass, values: Series): KeyedHolding {
  const remainderName = assetClass === 'cash' ? 'Cash' : 'Rest of the balance';
  const name = feed.type === 'brokerage' ? remainderName : feed.name;
  return { key: BALANCE_KEY, name, symbol: null, assetClass, quantity: '1', values };
}

export function transactionOf(posting: Posting, idOf: IdMaker): TransactionRow {
  const { feed, entry, holdingKey, transferKey } = posting;
  return {
    id: entry?.id ?? idOf(feed.id, posting.key),
    accountId: feed.accountId,
    holdingId: holdingKey && holdingIdOf(feed, holdingKey, idOf),
    date: posting.date,
    kind: posting.kind,
    amount: amountOf(posting),
    currency: feed.currency,
    category: posting.chosenCategory ?? posting.category,
    note: posting.note || null,
    household: posting.household,
    externalId: entry?.externalId ?? null,
    inferred: entry === null,
    transferId: transferKey && idOf(transferKey, 'transfer'),
  };
}

/** One account's holdings, values and transactions, from postings whose transfers are known. */
export function deriveAccount(feed: Feed, reported: Posting[], idOf: IdMaker): DerivedAccount {
  const standings = standingsOf(feed);
  const [first, latest] = [standings[0], standings.at(-1)];
  if (!first || !latest)
    return { holdings: [], valuations: new Map(), transactions: [], unexplainedRemainder: null, holes: [] };

  const unexplained = feed.type === 'brokerage' && !feed.remainderClass && isLargeRemainder(latest);
  const balanceClass = feed.remainderClass ?? (unexplained || isDebt(feed.type) ? 'other' : 'cash');
  let postings = reported;
  let balances: Series = new Map(standings.map(({ date, remainder }) => [date, remainder]));
  let holes: Hole[] = [];
  if (followsEntries(feed)) {
    holes = findHoles(feed);
    postings = reported.concat(holes.map((hole) => adjustmentFor(feed, hole)));
    const dayEnds = dayEndValues(
      { date: latest.date, cents: latest.balance },
      postings,
      feed.coveredFrom,
      holes,
    );
    // With no entries before a hole, the values there were the reported balances, and stay so.
    const reportedUntil = holes.find((hole) => precedesEntries(feed, hole))?.after ?? '';
    balances = new Map([
      ...[...balances].filter(([day]) => day <= reportedUntil),
      ...[...dayEnds].filter(([day]) => day > reportedUntil),
    ]);
  } else {
    postings = reported.concat(explainPositionChanges(feed, standings, reported));
    alignFlowsWithBalances(standings, postings);
    if (balanceClass !== 'cash')
      postings = postings.concat(tradesAgainstRemainder(feed, postings, first.date));
  }

  const keyed = [balanceHolding(feed, balanceClass, balances), ...positionHoldings(standings)];
  return {
    holdings: keyed.map(({ key, values, ...holding }) => ({
      ...holding,
      id: holdingIdOf(feed, key, idOf),
      adopted: false,
    })),
    valuations: new Map(keyed.map(({ key, values }) => [holdingIdOf(feed, key, idOf), values])),
    transactions: postings.map((posting) => transactionOf(posting, idOf)),
    unexplainedRemainder: unexplained ? latest.remainder : null,
    holes,
  };
}

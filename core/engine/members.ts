import type { WidgetType } from '../schemas/widgets';
import { type BookAccount, type BookHolding, type BookTransaction, derived } from './book';
import { type RateOn, convert } from './rates';
import { type Window, daysOf, indexOn } from './series';
import { type Row, type Rows, emptyRow } from './tally';

/** The smallest thing that filters and groups tell apart: a holding, or a stream of like transactions. */
export interface Member {
  account: BookAccount;
  holding: BookHolding | null;
  currency: string;
  category: string | null;
  groupingId: string | null;
}

/** An account's income or its expenses, sorted into streams. */
export interface Streams {
  members: Member[];
  /** Oldest first, beside their days and the indexes of their members. */
  transactions: BookTransaction[];
  days: Int32Array;
  memberIndexes: number[];
  /** How many transactions each member has. */
  counts: number[];
}

const holdingMembers = derived((account: BookAccount): Member[] =>
  account.holdings.map((holding) => {
    return { account, holding, currency: holding.currency, category: null, groupingId: null };
  }),
);

function sortIntoStreams(account: BookAccount, kind: 'income' | 'expense'): Streams {
  const holdings = new Map<string | null, BookHolding>(account.holdings.map((each) => [each.id, each]));
  const transactions = account.transactions.filter((transaction) => transaction.kind === kind);
  const members: Member[] = [];
  const counts: number[] = [];
  const byHolding = new Map<string | null, Map<string, number>>();
  const memberIndexes = transactions.map(({ holdingId, currency, category, groupingId }) => {
    let indexes = byHolding.get(holdingId);
    if (!indexes) byHolding.set(holdingId, (indexes = new Map()));
    const key = `${currency}${groupingId ?? ''} ${category ?? ''}`;
    let index = indexes.get(key);
    if (index === undefined) {
      indexes.set(key, (index = members.length));
      members.push({ account, holding: holdings.get(holdingId) ?? null, currency, category, groupingId });
    }
    counts[index] = (counts[index] ?? 0) + 1;
    return index;
  });
  return { members, transactions, days: daysOf(transactions), memberIndexes, counts };
}

export const streamsOf = {
  income: derived((account: BookAccount) => sortIntoStreams(account, 'income')),
  expenses: derived((account: BookAccount) => sortIntoStreams(account, 'expense')),
};

export const streamsFor = (widgetType: WidgetType): ((account: BookAccount) => Streams) | null =>
  widgetType === 'income' || widgetType === 'expenses' ? streamsOf[widgetType] : null;

export const membersOf = (account: BookAccount, widgetType: WidgetType): Member[] =>
  streamsFor(widgetType)?.(account).members ?? holdingMembers(account);

/** The indexes of the transactions in a window: from the first, up to but without the second. */
export const rangeIn = ({ days }: Streams, window: Window): [number, number] => [
  indexOn(days, window.before) + 1,
  indexOn(days, window.end) + 1,
];

/** How many transactions each member has up to a day. */
export function countsUpTo(streams: Streams, day: number): number[] {
  const later = streams.memberIndexes.slice(indexOn(streams.days, day) + 1);
  const counts = later.length > 0 ? [...streams.counts] : streams.counts;
  for (const index of later) counts[index]! -= 1;
  return counts;
}

export function streamRows(streams: Streams, window: Window & { rateOn: RateOn }): Rows {
  const rows = streams.members.map((): Row | null => null);
  const [from, to] = rangeIn(streams, window);
  for (let index = from; index < to; index += 1) {
    const { cents, currency, day } = streams.transactions[index]!;
    const row = (rows[streams.memberIndexes[index]!] ??= emptyRow());
    const amount = convert(window.rateOn, cents, currency, day, row.rates);
    if (amount === null) row.leftOut += 1;
    else {
      row.measured = 1;
      row.count += 1;
      row.value += amount;
    }
  }
  return rows;
}

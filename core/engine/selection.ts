import { FILTER_DIMENSIONS, type FilterDimension, type Filters, ruleValues } from '../schemas/filters';
import type { Coverage } from '../schemas/reports';
import { type GroupBy, type WidgetType, sumsTransactions } from '../schemas/widgets';
import type { Book, BookAccount } from './book';
import { KEY_OF, type Key, groupingKeys } from './dimensions';
import { type Member, countsUpTo, membersOf, streamsFor } from './members';

/** What a report is about. */
export interface Subject {
  widgetType: WidgetType;
  groupBy: GroupBy | null;
  filters: Filters;
}

export const NOT_CHOSEN = -1;

/** The members that pass the filters. Those with the same groups share a cell, which is summed once. */
export interface Selection {
  /** Those with a chosen member, each with all of its members and their cells. */
  accounts: { account: BookAccount; members: Member[]; cellOf: Int32Array }[];
  /** The groups of each cell. */
  cells: (readonly Key[])[];
}

type Test = (member: Member) => boolean;

function testOf(book: Book, dimension: FilterDimension, filters: Filters): Test[] {
  const rule = filters[dimension];
  if (!rule) return [];
  const listed = new Set(ruleValues(rule));
  const wanted = 'in' in rule;
  if (dimension === 'custom') {
    const keysOf = groupingKeys(book);
    return [(member) => keysOf(member).some((key) => listed.has(key)) === wanted];
  }
  const keyOf = KEY_OF[dimension];
  return [(member) => listed.has(keyOf(member)) === wanted];
}

const suits = (widgetType: WidgetType, { holding }: Member): boolean =>
  widgetType !== 'cash' || holding?.assetClass === 'cash';

/** Gives the same value for members with the same groups. */
function signatureOf(book: Book, groupBy: GroupBy | null): (member: Member) => Key | readonly Key[] {
  const none: Key[] = [];
  if (groupBy === null) return () => none;
  return groupBy === 'custom' ? groupingKeys(book) : KEY_OF[groupBy];
}

const anyChosen = (cellOf: Int32Array): boolean => cellOf.some((cell) => cell !== NOT_CHOSEN);

export function select(book: Book, { widgetType, groupBy, filters }: Subject): Selection {
  const tests = FILTER_DIMENSIONS.flatMap((dimension) => testOf(book, dimension, filters));
  const signature = signatureOf(book, groupBy);
  const cells = new Map<Key | readonly Key[], number>();
  const accounts: Selection['accounts'] = [];
  for (const account of book.accounts) {
    const members = membersOf(account, widgetType);
    const cellOf = new Int32Array(members.length).fill(NOT_CHOSEN);
    members.forEach((member, index) => {
      if (!suits(widgetType, member)) return;
      for (const test of tests) if (!test(member)) return;
      const groups = signature(member);
      cellOf[index] = cells.get(groups) ?? cells.set(groups, cells.size).size - 1;
    });
    if (anyChosen(cellOf)) accounts.push({ account, members, cellOf });
  }
  // A view of chosen groupings shows those alone, since any that overlap them would show only in part.
  const shown = groupBy === 'custom' && filters.custom && 'in' in filters.custom ? filters.custom.in : null;
  return {
    accounts,
    cells: [...cells.keys()].map((groups) =>
      typeof groups === 'string' || groups === null
        ? [groups]
        : groups.filter((key) => shown?.includes(key) ?? true),
    ),
  };
}

/** The part of a selection that is in one group. */
export function narrow({ accounts, cells }: Selection, key: Key): Selection {
  const inGroup = cells.map((keys) => keys.includes(key));
  return {
    cells,
    accounts: accounts
      .map((each) => ({ ...each, cellOf: each.cellOf.map((cell) => (inGroup[cell] ? cell : NOT_CHOSEN)) }))
      .filter(({ cellOf }) => anyChosen(cellOf)),
  };
}

export const chosenCount = ({ accounts }: Selection): number =>
  accounts.reduce((count, { cellOf }) => count + cellOf.filter((cell) => cell !== NOT_CHOSEN).length, 0);

/** How many holdings, or transactions up to a day, each of an account's members stands for. */
export function weightsOf(
  account: BookAccount,
  widgetType: WidgetType,
  day: number,
): (index: number) => number {
  const streams = streamsFor(widgetType);
  if (!streams) return () => 1;
  const counts = countsUpTo(streams(account), day);
  return (index) => counts[index]!;
}

export function coverageOf(book: Book, widgetType: WidgetType, selection: Selection, day: number): Coverage {
  let available = 0;
  for (const account of book.accounts) {
    const weightOf = weightsOf(account, widgetType, day);
    membersOf(account, widgetType).forEach((member, index) => {
      if (suits(widgetType, member)) available += weightOf(index);
    });
  }
  let matched = 0;
  let accounts = 0;
  const currencies = new Set<string>();
  for (const { account, members, cellOf } of selection.accounts) {
    const weightOf = weightsOf(account, widgetType, day);
    const before = matched;
    members.forEach(({ currency }, index) => {
      if (cellOf[index] === NOT_CHOSEN || weightOf(index) === 0) return;
      matched += weightOf(index);
      currencies.add(currency);
    });
    if (matched > before) accounts += 1;
  }
  const unit = sumsTransactions(widgetType) ? 'transaction' : 'holding';
  return { unit, matched, available, accounts, currencies: [...currencies].sort() };
}

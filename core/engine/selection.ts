import { FILTER_DIMENSIONS, type Filters, ruleValues } from '../schemas/filters';
import type { Coverage } from '../schemas/reports';
import { type GroupBy, type WidgetType, sumsTransactions } from '../schemas/widgets';
import type { Book, BookAccount } from './book';
import { type ColumnOf, type Signature, columnsIn, keysOf } from './columns';
import type { Key } from './dimensions';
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

interface Test {
  columnOf: ColumnOf;
  passes(signature: Signature): boolean;
}

/** What a widget shows before any filter. */
const testsOfWidget = (book: Book, widgetType: WidgetType): Test[] =>
  widgetType === 'cash'
    ? [{ columnOf: columnsIn(book, 'asset_class'), passes: (key) => key === 'cash' }]
    : [];

const testsOfFilters = (book: Book, filters: Filters): Test[] =>
  FILTER_DIMENSIONS.flatMap((dimension): Test[] => {
    const rule = filters[dimension];
    if (!rule) return [];
    const listed = new Set(ruleValues(rule));
    const wanted = 'in' in rule;
    const passes = (signature: Signature): boolean =>
      keysOf(signature).some((key) => listed.has(key)) === wanted;
    return [{ columnOf: columnsIn(book, dimension), passes }];
  });

/** NOT_CHOSEN for each member that fails a test. */
function sift(members: Member[], tests: Test[]): Int32Array {
  const marks = new Int32Array(members.length);
  for (const { columnOf, passes } of tests) {
    const { distinct, places } = columnOf(members);
    const passed = distinct.map(passes);
    for (let index = 0; index < places.length; index += 1)
      if (!passed[places[index]!]) marks[index] = NOT_CHOSEN;
  }
  return marks;
}

const anyChosen = (cellOf: Int32Array): boolean => cellOf.some((cell) => cell !== NOT_CHOSEN);

export function select(book: Book, { widgetType, groupBy, filters }: Subject): Selection {
  const tests = [...testsOfWidget(book, widgetType), ...testsOfFilters(book, filters)];
  const groupsOf = columnsIn(book, groupBy);
  const cells = new Map<Signature, number>();
  const cellFor = (groups: Signature): number => cells.get(groups) ?? cells.set(groups, cells.size).size - 1;
  const accounts: Selection['accounts'] = [];
  for (const account of book.accounts) {
    const members = membersOf(account, widgetType);
    const cellOf = sift(members, tests);
    const { distinct, places } = groupsOf(members);
    const cellsHere: number[] = [];
    for (let index = 0; index < places.length; index += 1) {
      const place = places[index]!;
      if (cellOf[index] !== NOT_CHOSEN) cellOf[index] = cellsHere[place] ??= cellFor(distinct[place]!);
    }
    if (cellsHere.length > 0) accounts.push({ account, members, cellOf });
  }
  // A view of chosen groupings shows those alone, since any that overlap them would show only in part.
  const shown = groupBy === 'custom' && filters.custom && 'in' in filters.custom ? filters.custom.in : null;
  return {
    accounts,
    cells: [...cells.keys()].map((groups) => keysOf(groups).filter((key) => shown?.includes(key) ?? true)),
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
  const suited = testsOfWidget(book, widgetType);
  const currenciesOf = columnsIn(book, 'currency');
  let available = 0;
  for (const account of book.accounts) {
    const weightOf = weightsOf(account, widgetType, day);
    const marks = sift(membersOf(account, widgetType), suited);
    for (let index = 0; index < marks.length; index += 1)
      if (marks[index] !== NOT_CHOSEN) available += weightOf(index);
  }
  let matched = 0;
  let accounts = 0;
  const currencies = new Set<string>();
  for (const { account, members, cellOf } of selection.accounts) {
    const weightOf = weightsOf(account, widgetType, day);
    const { distinct, places } = currenciesOf(members);
    const before = matched;
    for (let index = 0; index < places.length; index += 1) {
      if (cellOf[index] === NOT_CHOSEN || weightOf(index) === 0) continue;
      matched += weightOf(index);
      currencies.add(distinct[places[index]!] as string);
    }
    if (matched > before) accounts += 1;
  }
  const unit = sumsTransactions(widgetType) ? 'transaction' : 'holding';
  return { unit, matched, available, accounts, currencies: [...currencies].sort() };
}

import { dayFromNumber, dayNumber } from '../calendar/days';
import { type DayRange, monthsBefore } from '../calendar/periods';
import { type WidgetType, sumsTransactions } from '../schemas/widgets';
import { type Book, type BookAccount, derived } from './book';
import type { Key } from './dimensions';
import { returnRows, valueRows } from './holdingRows';
import { firstValuedDay } from './legs';
import { type Member, membersOf, streamRows, streamsFor } from './members';
import { editionIn } from './rateEdits';
import { type RateOn, type RateUse, ratesInto } from './rates';
import { NOT_CHOSEN, type Selection } from './selection';
import { NEVER, type Span, type Window } from './series';
import { Adder, type Table, tableOf } from './tables';
import { type Row, type Rows, type Tally, addTo, emptyRow } from './tally';

/** One widget's way of measuring a book, in one currency. */
export interface Gauge {
  book: Book;
  widgetType: WidgetType;
  currency: string;
  rateOn: RateOn;
  /** How many rows a window has, with a few more for each account's upkeep. */
  size: number;
}

export interface Measurement {
  window: Window;
  total: Tally;
  groups: Map<Key, Tally>;
  rates: RateUse[];
  /** The rows that a warning may have to name. */
  flagged: { member: Member; row: Row }[];
}

export const gaugeOf = (book: Book, widgetType: WidgetType, currency: string): Gauge => ({
  book,
  widgetType,
  currency,
  rateOn: ratesInto(book, currency),
  size: book.accounts.reduce((sum, account) => sum + membersOf(account, widgetType).length + 3, 0),
});

export const windowOf = ({ start, end }: DayRange): Window => ({
  before: dayNumber(start) - 1,
  end: dayNumber(end),
});

/** The day of the portfolio's first valuation or transaction. */
export const firstDataDay = derived((book: Book): number =>
  book.accounts.reduce(
    (first, account) => Math.min(first, firstValuedDay(account), account.transactions[0]?.day ?? NEVER),
    NEVER,
  ),
);

/** Works out each member's converted figures in a window. */
export function rowsIn({ widgetType, rateOn }: Gauge, window: Window): (account: BookAccount) => Rows {
  const streams = streamsFor(widgetType);
  const measuring = {
    ...window,
    rateOn,
    staleBefore: dayNumber(monthsBefore(dayFromNumber(window.end), 12)),
  };
  if (streams) return (account) => streamRows(streams(account), measuring);
  return (account) => (widgetType === 'performance' ? returnRows : valueRows)(account, measuring);
}

interface KeptTable {
  table: Table;
  /** The days that it took rates for, and the edition of the rates on those. */
  converted: Span;
  edition: number;
}

/** The same rows, packed and kept. They depend on no filter or grouping, so all views share them. */
function tablesIn(gauge: Gauge, window: Window): (account: BookAccount) => Table {
  const { book, widgetType, currency, size } = gauge;
  const kind = sumsTransactions(widgetType) || widgetType === 'performance' ? widgetType : 'value';
  const key = `${kind} ${currency} ${window.before} ${window.end}`;
  const known = book.remember(key, size, () => new WeakMap<BookAccount, KeptTable>());

  function work(account: BookAccount): KeptTable {
    const converted = { from: NEVER, to: -NEVER };
    const rateOn: RateOn = (from, day) => {
      if (from !== currency && day < converted.from) converted.from = day;
      if (from !== currency && day > converted.to) converted.to = day;
      return gauge.rateOn(from, day);
    };
    const table = tableOf(rowsIn({ ...gauge, rateOn }, window)(account));
    return { table, converted, edition: editionIn(book.rates, converted) };
  }

  return (account) => {
    let kept = known.get(account);
    if (!kept || kept.edition !== editionIn(book.rates, kept.converted))
      known.set(account, (kept = work(account)));
    return kept.table;
  };
}

export function measure(gauge: Gauge, selection: Selection, window: Window): Measurement {
  const tableFor = tablesIn(gauge, window);
  const adder = new Adder(selection.cells.length);
  const flagged: Measurement['flagged'] = [];
  for (const { account, members, cellOf } of selection.accounts) {
    const table = tableFor(account);
    adder.add(table, cellOf);
    for (const { index, row } of table.special) {
      if (cellOf[index] !== NOT_CHOSEN) flagged.push({ member: members[index]!, row });
    }
  }

  const total = emptyRow();
  const groups = new Map<Key, Tally>();
  adder.finish().forEach((cell, index) => {
    addTo(total, cell);
    for (const key of selection.cells[index]!) {
      if (!groups.has(key)) groups.set(key, emptyRow());
      addTo(groups.get(key)!, cell);
    }
  });
  return { window, total, groups, rates: adder.rates, flagged };
}

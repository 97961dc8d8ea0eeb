import { dayFromNumber, dayNumber } from '../calendar/days';
import { type DayRange, monthsBefore } from '../calendar/periods';
import type { WidgetType } from '../schemas/widgets';
import { type Book, type BookAccount, derived } from './book';
import type { Key } from './dimensions';
import { type Measuring, returnRows, valueRows } from './holdingRows';
import { firstValuedDay } from './legs';
import { type Member, membersOf, streamRows, streamsFor } from './members';
import { type RateOn, type RateUse, editionOn, mergeUses, ratesInto } from './rates';
import type { Selection } from './selection';
import { NEVER, type Window } from './series';
import { type Row, type Rows, type Tally, addTo, emptyRow } from './tally';

/** One widget's way of measuring a book, in one currency. */
export interface Gauge {
  book: Book;
  widgetType: WidgetType;
  currency: string;
  rateOn: RateOn;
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

/** Each member's converted figures in a window. They depend on no filter or grouping, so views share them. */
export function rowsIn(gauge: Gauge, window: Window): (account: BookAccount) => Rows {
  const { book, widgetType, currency, rateOn } = gauge;
  const streams = streamsFor(widgetType);
  const kind = streams || widgetType === 'performance' ? widgetType : 'value';
  const key = `${kind} ${currency} ${window.before} ${window.end} ${editionOn(book.rates, window.end)}`;
  const size = book.accounts.reduce((sum, account) => sum + membersOf(account, widgetType).length, 0);
  const known = book.remember(key, size, () => new WeakMap<BookAccount, Rows>());
  let measuring: Measuring | undefined;
  return (account) => {
    let rows = known.get(account);
    if (rows) return rows;
    measuring ??= { ...window, rateOn, staleBefore: dayNumber(monthsBefore(dayFromNumber(window.end), 12)) };
    if (streams) rows = streamRows(streams(account), measuring);
    else rows = (kind === 'value' ? valueRows : returnRows)(account, measuring);
    known.set(account, rows);
    return rows;
  };
}

function needsWarning({ awaitsValuation, staleValuation, rates }: Row): boolean {
  if (awaitsValuation || staleValuation) return true;
  for (const use of rates) if (use.missingOn !== NEVER || use.staleOn !== NEVER) return true;
  return false;
}

export function measure(gauge: Gauge, selection: Selection, window: Window): Measurement {
  const rowsOf = rowsIn(gauge, window);
  const cells = selection.cells.map(emptyRow);
  const rates: RateUse[] = [];
  const flagged: Measurement['flagged'] = [];
  for (const { account, choices } of selection.accounts) {
    const rows = rowsOf(account);
    for (const { member, index, cell } of choices) {
      const row = rows[index];
      if (!row) continue;
      addTo(cells[cell]!, row);
      mergeUses(rates, row.rates);
      if (needsWarning(row)) flagged.push({ member, row });
    }
  }

  const total = emptyRow();
  const groups = new Map<Key, Tally>();
  cells.forEach((cell, index) => {
    addTo(total, cell);
    for (const key of selection.cells[index]!) {
      if (!groups.has(key)) groups.set(key, emptyRow());
      addTo(groups.get(key)!, cell);
    }
  });
  return { window, total, groups, rates, flagged };
}

import { formatCents } from '../money/decimal';
import type { DrillHolding, HoldingsDrill, ValuationsDrill } from '../schemas/drillDowns';
import type { Book, BookAccount, BookHolding } from './book';
import { compareNames } from './dimensions';
import { figuresOf, gainOf, sinceOf, startAndFlows } from './figures';
import { gaugeOf, rowsIn, windowOf } from './measure';
import { type DrillRequest, nextCursorOf, openRow, originalOf } from './openRow';
import { amountText, apportion, descending } from './precise';
import { convert } from './rates';
import { rangesOf } from './report';
import { NOT_CHOSEN } from './selection';
import { indexOn } from './series';
import { type Tally, emptyRow, isIdle } from './tally';

interface Line {
  account: BookAccount;
  holding: BookHolding;
  row: Tally;
  before: Tally;
}

const SUMMED = ['value', 'change', 'waiting', 'startValue', 'netFlows', 'openingBalances', 'gain'] as const;

const partsOf = (begins: boolean): Record<(typeof SUMMED)[number], (line: Line) => bigint> => ({
  value: ({ row }) => row.value,
  change: ({ row, before }) => row.value - before.value,
  waiting: ({ row }) => row.waiting,
  startValue: ({ row }) => startAndFlows(row, begins)[0],
  netFlows: ({ row }) => startAndFlows(row, begins)[1],
  openingBalances: ({ row }) => row.opening,
  gain: ({ row }) => gainOf(row),
});

/** The holdings behind a row, rounded so that each column adds up to the row's figure. */
export function drillHoldings(book: Book, request: DrillRequest): HoldingsDrill {
  const { gauge, selection, now, previous, reading, heading } = openRow(book, request);
  const [rowsNow, rowsBefore] = [rowsIn(gauge, now.window), rowsIn(gauge, previous.window)];
  const nothing = emptyRow();
  const lines = selection.accounts
    .flatMap(({ account, cellOf }) => {
      const rows = rowsNow(account);
      const earlier = request.widgetType === 'performance' ? [] : rowsBefore(account);
      return account.holdings.flatMap((holding, index): Line[] =>
        cellOf[index] === NOT_CHOSEN
          ? []
          : [{ account, holding, row: rows[index] ?? nothing, before: earlier[index] ?? nothing }],
      );
    })
    .filter(({ row, before }) => !isIdle(row) || row.leftOut > 0 || before.value !== 0n)
    .sort(
      (a, b) =>
        descending(a.row.value, b.row.value) ||
        compareNames(a.holding.name, b.holding.name) ||
        (a.holding.id < b.holding.id ? -1 : 1),
    );

  const parts = partsOf(sinceOf(now.total, now.window) !== null);
  const columns = SUMMED.filter((field) => heading.total[field] != null).map((field) => ({
    field,
    cents: apportion(lines.map(parts[field])),
  }));

  const { offset, limit } = request;
  const items = lines.slice(offset, offset + limit).map(({ account, holding, row, before }, place) => {
    const { assets, liabilities, ...figures } = figuresOf(row, before, reading);
    const { days, values } = holding.valuations;
    const latest = indexOn(days, now.window.end);
    const item: DrillHolding = {
      id: holding.id,
      name: holding.name,
      accountId: account.id,
      accountName: account.name,
      assetClass: holding.assetClass,
      valuation: latest < 0 ? null : originalOf(gauge, values[latest]!, holding.currency, days[latest]!),
      leftOut: row.leftOut > 0,
      ...figures,
    };
    for (const { field, cents } of columns) {
      const part = cents[offset + place]!;
      if (item[field] !== null || part !== 0n) item[field] = formatCents(part);
    }
    return item;
  });
  return { ...heading, items, nextCursor: nextCursorOf(request, lines.length) };
}

/** Null if the portfolio has no such holding. */
export function drillValuations(
  book: Book,
  request: DrillRequest,
  holdingId: string,
): ValuationsDrill | null {
  const holding = book.accounts.flatMap(({ holdings }) => holdings).find(({ id }) => id === holdingId);
  if (!holding) return null;
  const { currency, offset, limit } = request;
  const gauge = gaugeOf(book, request.widgetType, currency);
  const range = rangesOf(request)[request.periodIndex + 1]!;
  const { days, values } = holding.valuations;
  const { before, end } = windowOf(range);
  const last = indexOn(days, end);

  const items = Array.from({ length: Math.min(limit, last + 1 - offset) }, (_, place) => {
    const index = last - offset - place;
    const value = convert(gauge.rateOn, values[index]!, holding.currency, days[index]!, []);
    return {
      ...originalOf(gauge, values[index]!, holding.currency, days[index]!),
      value: value === null ? null : amountText(value),
      atStart: index === indexOn(days, before),
      atEnd: index === last,
    };
  });
  return { label: holding.name, currency, ...range, items, nextCursor: nextCursorOf(request, last + 1) };
}

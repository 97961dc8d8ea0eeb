import { absolute } from '../money/decimal';
import type { BookAccount, BookHolding } from './book';
import { SPREAD } from './cash';
import { firstValuedDay, legsOf } from './legs';
import { type RateOn, type RateUse, convert, mergeUses } from './rates';
import { NEVER, type Window, indexOn } from './series';
import { type Row, type Rows, emptyRow } from './tally';

export interface Measuring extends Window {
  rateOn: RateOn;
  /** A valuation before this day is over a year old at the window's end. */
  staleBefore: number;
}

function valuationOf(holding: BookHolding, index: number, rateOn: RateOn, uses: RateUse[]): bigint | null {
  const { days, values } = holding.valuations;
  return index < 0 ? 0n : convert(rateOn, values[index]!, holding.currency, days[index]!, uses);
}

/** A row with the holding's value at the window's end. */
function endRow(holding: BookHolding, { end, rateOn, staleBefore }: Measuring): Row {
  const { days } = holding.valuations;
  const row = emptyRow();
  const index = indexOn(days, end);
  if (index < 0) return row;
  const value = valuationOf(holding, index, rateOn, row.rates);
  row.measured = 1;
  row.firstValuedOn = days[0]!;
  if (value === null) row.leftOut = 1;
  else if (value) {
    row.value = value;
    if (value < 0n) row.liabilities = value;
    row.count = 1;
    row.staleValuation = days[index]! < staleBefore;
  }
  return row;
}

function addStart(row: Row, holding: BookHolding, opens: boolean, { before, rateOn }: Measuring): void {
  const opensNow = opens && row.firstValuedOn > before && row.firstValuedOn !== NEVER;
  const value = valuationOf(
    holding,
    opensNow ? 0 : indexOn(holding.valuations.days, before),
    rateOn,
    row.rates,
  );
  if (value === null) row.leftOut = 1;
  else row[opensNow ? 'opening' : 'start'] = value;
}

/** Adds the legs that wait at the window's end, and if asked those that count in it. Returns the cash to spread. */
function addLegs(account: BookAccount, rows: Row[], window: Measuring, withFlows: boolean): Row {
  const { legs, reach } = legsOf(account);
  const cash = emptyRow();
  const after = withFlows ? window.before : window.end;
  for (let index = indexOn(reach, after) + 1; index < legs.length; index += 1) {
    const { transaction, holding, adds, day, countsOn } = legs[index]!;
    if (day > window.end) break;
    if (countsOn <= after) continue;
    const row = holding === SPREAD ? cash : rows[holding]!;
    const amount = convert(window.rateOn, transaction.cents, transaction.currency, day, row.rates);
    if (countsOn > window.end) {
      row.awaitsValuation = true;
      if (amount !== null) row.waiting += adds ? amount : -amount;
    } else if (amount === null) row.leftOut = 1;
    else {
      row.measured = 1;
      row.flows += adds ? amount : -amount;
    }
  }
  return cash;
}

/** Shares an account's net among its holdings, by |start value| + |end value|, or evenly if all are zero. */
function spread(cash: Row, rows: Row[], weightOf: (index: number) => bigint): void {
  if (!cash.measured && !cash.leftOut && !cash.awaitsValuation) return;
  const valued = rows.flatMap((row, index) =>
    row.firstValuedOn === NEVER || row.leftOut ? [] : [{ row, weight: weightOf(index) }],
  );
  const weighted = valued.filter(({ weight }) => weight > 0n);
  const shares = weighted.length > 0 ? weighted : valued.map(({ row }) => ({ row, weight: 1n }));
  const whole = shares.reduce((sum, { weight }) => sum + weight, 0n);
  for (const { row, weight } of shares) {
    row.flows += (cash.flows * weight) / whole;
    row.waiting += (cash.waiting * weight) / whole;
    row.leftOut = cash.leftOut;
    row.awaitsValuation ||= cash.awaitsValuation;
    mergeUses(row.rates, cash.rates);
  }
}

/** In an account's first period, its opening balances are its start values. */
const startValue = (row: Row, account: BookAccount, window: Window): bigint =>
  row.opening && firstValuedDay(account) > window.before ? row.opening : row.start;

function finished(row: Row): Row | null {
  if (row.leftOut) return { ...emptyRow(), leftOut: 1, rates: row.rates };
  return row.measured || row.awaitsValuation ? row : null;
}

/** What each holding is worth at the window's end. */
export function valueRows(account: BookAccount, window: Measuring): Rows {
  const { holdings } = account;
  const rows = holdings.map((holding) => endRow(holding, window));
  spread(addLegs(account, rows, window, false), rows, (index) => {
    const row = { ...rows[index]!, rates: [] };
    addStart(row, holdings[index]!, legsOf(account).opens[index]!, window);
    return absolute(startValue(row, account, window)) + absolute(row.value);
  });
  return rows.map(finished);
}

/** What each holding brings to the window's return. One that lacks any rate is left out altogether. */
export function returnRows(account: BookAccount, window: Measuring): Rows {
  const { opens } = legsOf(account);
  const rows = account.holdings.map((holding, index) => {
    const row = endRow(holding, window);
    addStart(row, holding, opens[index]!, window);
    return row;
  });
  spread(addLegs(account, rows, window, true), rows, (index) => {
    const row = rows[index]!;
    return absolute(startValue(row, account, window)) + absolute(row.value);
  });
  return rows.map(finished);
}

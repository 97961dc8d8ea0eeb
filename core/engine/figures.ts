import { dayFromNumber } from '../calendar/days';
import type { Figures, RatesUsed } from '../schemas/reports';
import { type WidgetType, sumsTransactions } from '../schemas/widgets';
import { type Fraction, amountText, fractionOf, ratioText } from './precise';
import type { RateUse } from './rates';
import { NEVER, type Window } from './series';
import type { Tally } from './tally';

/** What turns any set's tally in one period into figures. */
export interface Reading {
  widgetType: WidgetType;
  window: Window;
  /** The total before liabilities, for shares. */
  whole: bigint;
  /** Income and expenses are zero, not blank, from this day on. */
  zeroFrom: number;
}

/** The day that measuring began, if the set had no valuation when the window did. */
export const sinceOf = ({ firstValuedOn }: Tally, { before }: Window): number | null =>
  firstValuedOn > before && firstValuedOn !== NEVER ? firstValuedOn : null;

export const gainOf = ({ value, start, flows, opening }: Tally): bigint => value - start - flows - opening;

/** Opening balances are the start value of a set that begins in the window, and contributions to any other. */
export const startAndFlows = ({ start, flows, opening }: Tally, begins: boolean): [bigint, bigint] =>
  begins ? [start + opening, flows] : [start, flows + opening];

/** Simple Dietz. */
export function returnOf(tally: Tally, window: Window): Fraction | null {
  const [start, flows] = startAndFlows(tally, sinceOf(tally, window) !== null);
  return fractionOf(2n * gainOf(tally), 2n * start + flows);
}

function valueOf(tally: Tally, { widgetType, zeroFrom }: Reading, end: number): bigint | null {
  if (tally.measured > 0) return tally.value;
  return sumsTransactions(widgetType) && tally.leftOut === 0 && end >= zeroFrom ? 0n : null;
}

/** Null where a missing rate would pass for a rise or a fall. */
function changeOf(tally: Tally, previous: Tally, reading: Reading): bigint | null {
  const comparable = sumsTransactions(reading.widgetType)
    ? tally.leftOut + previous.leftOut === 0
    : tally.leftOut === previous.leftOut;
  const now = valueOf(tally, reading, reading.window.end);
  const before = valueOf(previous, reading, reading.window.before);
  return comparable && now !== null && before !== null ? now - before : null;
}

export function figuresOf(tally: Tally, previous: Tally, reading: Reading): Figures {
  const { widgetType, window } = reading;
  const blank = valueOf(tally, reading, window.end) === null;
  const amount = (precise: bigint): string | null => (blank ? null : amountText(precise));
  const figures: Figures = {
    value: amount(tally.value),
    count: tally.count,
    share: blank ? null : ratioText(fractionOf(tally.value, reading.whole)),
  };
  if (!sumsTransactions(widgetType))
    figures.waiting = blank && !tally.waiting ? null : amountText(tally.waiting);

  if (widgetType === 'performance') {
    const since = sinceOf(tally, window);
    const [start, flows] = startAndFlows(tally, since !== null);
    figures.startValue = amount(start);
    figures.netFlows = amount(flows);
    figures.openingBalances = amount(tally.opening);
    figures.gain = amount(gainOf(tally));
    figures.return = ratioText(returnOf(tally, window));
    figures.since = since === null ? null : dayFromNumber(since);
    return figures;
  }

  const change = changeOf(tally, previous, reading);
  figures.change = change === null ? null : amountText(change);
  figures.changeRatio = change === null ? null : ratioText(fractionOf(change, previous.value));
  if (!sumsTransactions(widgetType)) {
    figures.assets = tally.liabilities ? amount(tally.value - tally.liabilities) : figures.value;
    figures.liabilities = amount(tally.liabilities);
  }
  return figures;
}

export const ratesUsed = (uses: readonly RateUse[]): RatesUsed[] =>
  uses
    .filter(({ earliest }) => earliest !== NEVER)
    .sort((a, b) => (a.currency < b.currency ? -1 : 1))
    .map(({ currency, earliest, latest }) => ({
      currency,
      earliest: dayFromNumber(earliest),
      latest: dayFromNumber(latest),
    }));

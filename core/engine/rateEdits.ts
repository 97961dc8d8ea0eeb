import type { BookRates, RateEdit } from './book';
import { NEVER, type Series, type Span, indexOn } from './series';

const KEPT_EDITS = 8;

export const NO_RATES: BookRates = { pairs: new Map(), edits: [] };

/** Changes whenever the rate for any day of the span may have. */
export const editionIn = ({ edits }: BookRates, { from, to }: Span): number =>
  edits.findLast((edit) => edit.from <= to && edit.to >= from)?.edition ?? 0;

/** The last day that a pair's rates within the span apply to: the day before its next one. */
function reachOf({ days }: Series, { from, to }: Span): number {
  const last = indexOn(days, to);
  return last >= 0 && days[last]! >= from ? (days[last + 1] ?? NEVER + 1) - 1 : -NEVER;
}

const joined = (older: RateEdit, newer: RateEdit): RateEdit => ({
  from: Math.min(older.from, newer.from),
  to: Math.max(older.to, newer.to),
  edition: newer.edition,
});

/** The rates after an edit that changed none outside the span. */
export function editedRates(rates: BookRates, pairs: ReadonlyMap<string, Series>, span: Span): BookRates {
  const to = Math.max(...[...rates.pairs.values(), ...pairs.values()].map((each) => reachOf(each, span)));
  const edit = { from: span.from, to, edition: (rates.edits.at(-1)?.edition ?? 0) + 1 };
  const edits = [...rates.edits.filter((older) => older.from < edit.from || older.to > edit.to), edit];
  if (edits.length > KEPT_EDITS) edits.splice(0, 2, joined(edits[0]!, edits[1]!));
  return { pairs, edits };
}

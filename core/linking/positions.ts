import type { Day } from '../calendar/days';
import { QUANTITY_SCALE, absolute, divideRounded, parseCents, parseScaled } from '../money/decimal';
import { sumCents } from './collections';
import type { Feed, Position } from './model';

export interface Held {
  position: Position;
  shares: bigint;
  cents: bigint;
}

/** An account at one reading of its balance. */
export interface Standing {
  date: Day;
  balance: bigint;
  held: Map<string, Held>;
  /** The balance less the positions. Negative on margin. */
  remainder: bigint;
}

/** A trade that must have happened after one reading, and by the next. */
export interface PositionChange {
  key: string;
  after: Day;
  by: Day;
  /** Its effect on cash, so negative for a buy. */
  cents: bigint;
}

export function standingsOf({ snapshots, flipBalance, type }: Feed): Standing[] {
  let before = new Map<string, Held>();
  return snapshots.map(({ date, cents, positions, complete }) => {
    const held = new Map(complete ? [] : before);
    for (const position of type === 'brokerage' ? positions : []) {
      const shares = parseScaled(position.shares, QUANTITY_SCALE);
      // In an incomplete answer, fewer shares may only mean that a lot is missing.
      if (absolute(shares) >= absolute(held.get(position.key)?.shares ?? 0n))
        held.set(position.key, { position, shares, cents: parseCents(position.value) });
    }
    before = held;
    const balance = flipBalance ? -cents : cents;
    return { date, balance, held, remainder: balance - sumCents([...held.values()]) };
  });
}

/** Positions that the provider does not list are a likelier reason for it than that much cash. */
export const isLargeRemainder = ({ remainder, balance }: Standing): boolean =>
  remainder > 0n && remainder * 2n > balance;

const SMALLEST_SPLIT = 1.19;
const SPLIT_DENOMINATORS = [1, 2, 3, 4, 5];

/** The shares change by a ratio of small numbers, such as 3 for 2, and the value does not follow them. */
function isSplit(before: Held, after: Held): boolean {
  const shareRatio = Number(after.shares) / Number(before.shares);
  const valueRatio = Number(after.cents) / Number(before.cents);
  const ratio = Math.max(shareRatio, 1 / shareRatio);
  const isSimple = SPLIT_DENOMINATORS.some(
    (denominator) => Math.abs(Math.round(ratio * denominator) / (ratio * denominator) - 1) < 0.01,
  );
  return ratio >= SMALLEST_SPLIT && isSimple && Math.abs(Math.log(valueRatio)) < Math.log(ratio) / 2;
}

/** What was paid for the change, at the later price; a position that is gone fetched its last value. */
function costOf(before: Held | undefined, after: Held | undefined): bigint {
  if (!before || !after) return (after?.cents ?? 0n) - (before?.cents ?? 0n);
  if (before.shares === 0n || after.shares === 0n || isSplit(before, after)) return 0n;
  return divideRounded((after.shares - before.shares) * after.cents, after.shares);
}

export function positionChanges(standings: Standing[]): PositionChange[] {
  return standings.flatMap((standing, index) => {
    const previous = standings[index - 1];
    if (!previous) return [];
    return [...new Set([...previous.held.keys(), ...standing.held.keys()])]
      .map((key) => ({
        key,
        after: previous.date,
        by: standing.date,
        cents: -costOf(previous.held.get(key), standing.held.get(key)),
      }))
      .filter(({ cents }) => cents !== 0n);
  });
}

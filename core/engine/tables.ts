import { type RateUse, mergeUses, useOf } from './rates';
import { NEVER } from './series';
import { type Row, type Rows, type Tally, addTo, emptyRow } from './tally';

// Adding BigInts allocates, and a report adds tens of thousands. So rows are kept as 32-bit pieces, which add up
// exactly in doubles for millions of members, and each sum becomes a BigInt again once.

/** A row's numbers: `firstValuedOn`, `measured`, `count`, then the pieces of each amount. */
const FIRST_PIECE = 3;
const AMOUNTS = ['value', 'start', 'flows', 'liabilities', 'opening'] as const;
const PIECES = 4;
const LARGEST = 2n ** 126n;
const SMALLEST = -LARGEST;
const FULL_WIDTH = FIRST_PIECE + AMOUNTS.length * PIECES;
/** In place of `firstValuedOn`, for a member with nothing to add. Most streams have nothing in a month. */
const NO_ROW = NEVER + 1;
/** Each currency met so far, whose index stands for it in a table. */
const CURRENCIES: string[] = [];

const codeOf = (currency: string): number =>
  CURRENCIES.includes(currency) ? CURRENCIES.indexOf(currency) : CURRENCIES.push(currency) - 1;

/** An account's rows in one window. */
export interface Table {
  /** `width` numbers for each member, then fours: a member, a currency, and its earliest and latest rates' days. */
  numbers: Int32Array;
  /** Stops at the last amount that some row has. */
  width: number;
  /** Kept whole instead: rows that a warning may name, and any too large for their pieces. */
  special: { index: number; row: Row }[];
}

const scratch = new DataView(new ArrayBuffer(PIECES * 4));

/** Signed pieces, lowest first. One that reads as negative has lent to the next. */
function pack(amount: bigint, numbers: Int32Array, at: number): void {
  scratch.setBigInt64(0, amount, true);
  scratch.setBigInt64(8, amount >> 64n, true);
  for (let piece = 0, carry = 0; piece < PIECES; piece += 1) {
    const unsigned = scratch.getUint32(piece * 4, true) + carry;
    numbers[at + piece] = unsigned;
    carry = unsigned >= 2 ** 31 ? 1 : 0;
  }
}

function unpack(numbers: Float64Array, at: number): bigint {
  let amount = 0n;
  for (let piece = at + PIECES - 1; piece >= at; piece -= 1) {
    if (amount || numbers[piece]) amount = (amount << 32n) + BigInt(numbers[piece]!);
  }
  return amount;
}

const amountsOf = (row: Row): bigint[] => [row.value, row.start, row.flows, row.liabilities, row.opening];

const isPlain = (row: Row): boolean =>
  !row.awaitsValuation &&
  !row.staleValuation &&
  row.rates.every((use) => use.missingOn === NEVER && use.staleOn === NEVER) &&
  amountsOf(row).every((amount) => amount < LARGEST && amount > SMALLEST);

export function tableOf(rows: Rows): Table {
  const special: Table['special'] = [];
  const rates: number[] = [];
  let fields = 0;
  const plain = rows.map((row, index) => {
    if (row && !isPlain(row)) special.push({ index, row });
    if (!row || special.at(-1)?.row === row) return null;
    fields = Math.max(fields, amountsOf(row).findLastIndex(Boolean) + 1);
    for (const use of row.rates) rates.push(index, codeOf(use.currency), use.earliest, use.latest);
    return row;
  });

  const width = FIRST_PIECE + fields * PIECES;
  const numbers = new Int32Array(rows.length * width + rates.length);
  numbers.set(rates, rows.length * width);
  plain.forEach((row, index) => {
    const at = index * width;
    numbers[at] = row?.firstValuedOn ?? NO_ROW;
    if (!row) return;
    numbers[at + 1] = row.measured;
    numbers[at + 2] = row.count;
    amountsOf(row).forEach(
      (amount, field) => amount && pack(amount, numbers, at + FIRST_PIECE + field * PIECES),
    );
  });
  return { numbers, width, special };
}

/** Adds up the chosen rows of many tables, by cell. */
export class Adder {
  readonly rates: RateUse[] = [];
  private readonly ratesByCode: (RateUse | undefined)[] = [];
  private readonly sums: Float64Array;
  private readonly cells: Tally[];

  constructor(cellCount: number) {
    this.cells = Array.from({ length: cellCount }, emptyRow);
    this.sums = new Float64Array(cellCount * FULL_WIDTH);
    for (let at = 0; at < this.sums.length; at += FULL_WIDTH) this.sums[at] = NEVER;
  }

  /** `cellOf` has each member's cell, or -1 if it is not chosen. */
  add({ numbers, width, special }: Table, cellOf: Int32Array): void {
    const { sums, ratesByCode } = this;
    for (let index = 0, from = 0; index < cellOf.length; index += 1, from += width) {
      const to = cellOf[index]! * FULL_WIDTH;
      if (to < 0 || numbers[from] === NO_ROW) continue;
      if (numbers[from]! < sums[to]!) sums[to] = numbers[from]!;
      sums[to + 1]! += numbers[from + 1]!;
      sums[to + 2]! += numbers[from + 2]!;
      for (let place = FIRST_PIECE; place < width; place += PIECES) {
        sums[to + place]! += numbers[from + place]!;
        sums[to + place + 1]! += numbers[from + place + 1]!;
        sums[to + place + 2]! += numbers[from + place + 2]!;
        sums[to + place + 3]! += numbers[from + place + 3]!;
      }
    }
    for (let at = cellOf.length * width; at < numbers.length; at += 4) {
      if (cellOf[numbers[at]!]! < 0) continue;
      const code = numbers[at + 1]!;
      const use = (ratesByCode[code] ??= useOf(this.rates, CURRENCIES[code]!));
      if (numbers[at + 2]! < use.earliest) use.earliest = numbers[at + 2]!;
      if (numbers[at + 3]! > use.latest) use.latest = numbers[at + 3]!;
    }
    for (const { index, row } of special) {
      if (cellOf[index]! < 0) continue;
      addTo(this.cells[cellOf[index]!]!, row);
      mergeUses(this.rates, row.rates);
    }
  }

  finish(): Tally[] {
    const { sums } = this;
    this.cells.forEach((cell, index) => {
      const at = index * FULL_WIDTH;
      cell.firstValuedOn = Math.min(cell.firstValuedOn, sums[at]!) | 0;
      cell.measured += sums[at + 1]! | 0;
      cell.count += sums[at + 2]! | 0;
      AMOUNTS.forEach((name, field) => {
        const amount = unpack(sums, at + FIRST_PIECE + field * PIECES);
        if (amount) cell[name] += amount;
      });
    });
    return this.cells;
  }
}

import type { Row } from '@/lib/csv/read';
import { type Column, cellOf, forEachPolitely } from './sheet';

export interface Evidence<Format extends string> {
  /** The format that most of the telling cells need. */
  format?: Format;
  /** The first row that the two formats read differently. */
  doubtful?: Row;
}

/** After this, any cell that needs the other format is a bad row, so reading on could change no figure. */
const DECISIVE_LEAD = 100;

/** Weighs a whole column, so that no row is read in a format of its own. */
export async function weighColumn<Format extends string>(
  rows: Row[],
  column: Column,
  [first, second]: readonly [Format, Format],
  readingsOf: (text: string) => Record<Format, string | null> | null,
): Promise<Evidence<Format>> {
  let lead = 0;
  let isTelling = false;
  let doubtful: Row | undefined;
  await forEachPolitely(rows, (row) => {
    if (Math.abs(lead) >= DECISIVE_LEAD) return;
    const readings = readingsOf(cellOf(row, column));
    if (!readings || readings[first] === readings[second]) return;
    if (readings[first] !== null && readings[second] !== null) {
      doubtful ??= row;
    } else {
      isTelling = true;
      lead += readings[first] === null ? -1 : 1;
    }
  });
  return { format: isTelling ? (lead >= 0 ? first : second) : undefined, doubtful };
}

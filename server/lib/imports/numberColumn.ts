import { type DecimalMark, markIn, numberReadings } from '@family-office/core/money/numberText';
import type { z } from 'zod';
import type { Row } from '@/lib/csv/read';
import { ApiError } from '@/lib/http/errors';
import { checked } from './cells';
import { type Evidence, weighColumn } from './columnFormat';
import type { ImportContext } from './plan';
import { type Column, RowProblem, type Sheet, cellOf } from './sheet';

export interface WrittenNumber {
  value: string;
  currencySign: string | null;
}

export type NumberReader = (row: Row) => WrittenNumber | null;

export interface NumberColumn {
  column: Column | undefined;
  schema: z.ZodType<string>;
  isAmount?: boolean;
}

/** What spreadsheets and data vendors write for "no value". */
const NO_VALUE = /^(\.|-|–|#?n\/?a|null|nan)?$/i;

/** The mark for a column in which nothing but cells like 1,200 or 1.085 has a separator. */
function markWithoutEvidence(sheet: Sheet, { column, isAmount }: NumberColumn, doubtful: Row): DecimalMark {
  const separator = markIn(cellOf(doubtful, column));
  // Semicolons are how decimal commas are usually saved. Elsewhere the point is decimal, wherever that is plausible.
  const pointIsPlausible = isAmount ? separator === 'comma' : separator === 'point';
  if (pointIsPlausible && sheet.table.header.delimiter !== ';') return 'point';
  throw new ApiError(
    400,
    'ambiguous_number',
    `Line ${doubtful.line}: the number under "${column!.title}" is ambiguous. Its ${separator} could mark thousands or three decimals, and no other row tells which.`,
    { decimalMark: 'Give decimalMark=point or decimalMark=comma.' },
  );
}

function readerWith({ column, schema }: NumberColumn, mark: DecimalMark): NumberReader {
  return (row) => {
    const text = cellOf(row, column);
    if (!column || NO_VALUE.test(text)) return null;
    const readings = numberReadings(text);
    const decimal = readings?.[mark];
    if (readings && decimal)
      return { value: checked(schema, decimal, column.title), currencySign: readings.currencySign };
    if (readings)
      throw new RowProblem(
        `${column.title}: Does not fit the rest of the column, which has a decimal ${mark}.`,
      );
    throw new RowProblem(
      /\dE\+?\d/i.test(text)
        ? `${column.title}: Scientific notation loses digits. Format the column as a number, and save the file again.`
        : `${column.title}: Must be a number, such as 1234.50.`,
    );
  };
}

/** A reader for each column, with the decimal mark that the column shows, or else the one that the file's others show. */
export async function numberReaders(
  sheet: Sheet,
  { query }: ImportContext,
  columns: NumberColumn[],
): Promise<NumberReader[]> {
  const weighed: Evidence<DecimalMark>[] = [];
  for (const { column } of columns) {
    weighed.push(
      column && !query.decimalMark
        ? await weighColumn(sheet.table.rows, column, ['point', 'comma'], numberReadings)
        : {},
    );
  }
  const fileMark = query.decimalMark ?? weighed.find(({ format }) => format)?.format;
  return columns.map((column, index) => {
    const { format, doubtful } = weighed[index]!;
    return readerWith(
      column,
      format ?? fileMark ?? (doubtful ? markWithoutEvidence(sheet, column, doubtful) : 'point'),
    );
  });
}

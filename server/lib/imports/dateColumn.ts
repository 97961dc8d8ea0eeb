import { type DateOrder, type DateReadings, dateReadings } from '@family-office/core/calendar/dateText';
import type { Day } from '@family-office/core/calendar/days';
import { FUTURE_DAY_MESSAGE, daySchema } from '@family-office/core/schemas/common';
import { ApiError } from '@/lib/http/errors';
import { type Reader, checked, readerOf } from './cells';
import { weighColumn } from './columnFormat';
import type { ImportContext } from './plan';
import { RowProblem, type Sheet, cellOf } from './sheet';

const DAY_NUMBER = /^\d{5}([.,]\d+)?$/;
const ORDER_NAMES: Record<DateOrder, string> = { dmy: 'day first', mdy: 'month first' };

/** Reads the sheet's date column in the one order that the whole column supports. */
export async function dateReader(sheet: Sheet, { query, today }: ImportContext): Promise<Reader<Day>> {
  const column = sheet.column('date')!;
  const known = new Map<string, DateReadings>();
  const readingsOf = (text: string): DateReadings =>
    known.get(text) ?? known.set(text, dateReadings(text)).get(text)!;

  const { format, doubtful } = await weighColumn(sheet.table.rows, column, ['dmy', 'mdy'], readingsOf);
  const order = query.dateOrder ?? format;
  if (!order && doubtful) {
    const message = `Line ${doubtful.line}: the date ${cellOf(doubtful, column)} is ambiguous. It could be day first or month first, and no other row tells which.`;
    throw new ApiError(400, 'ambiguous_date', message, { dateOrder: 'Give dateOrder=dmy or dateOrder=mdy.' });
  }

  return readerOf(column, (text, title) => {
    const readings = readingsOf(text);
    const day = readings[order ?? 'dmy'];
    if (day && day > today) throw new RowProblem(`${title}: ${FUTURE_DAY_MESSAGE}.`);
    if (day) return checked(daySchema, day, title);
    if (DAY_NUMBER.test(text))
      throw new RowProblem(
        `${title}: Is a spreadsheet's day number. Format the column as dates, and save the file again.`,
      );
    throw new RowProblem(
      order && (readings.dmy || readings.mdy)
        ? `${title}: ${text} does not fit the rest of the column, which is ${ORDER_NAMES[order]}.`
        : `${title}: Must be a real date, such as 2025-01-31.`,
    );
  });
}

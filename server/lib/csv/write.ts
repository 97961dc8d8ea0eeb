import { stringify } from 'csv-stringify/sync';
import { Download } from '@/lib/http/definition';
import { guardFormula } from './formulaGuard';

/** A string is text, and stays text in a spreadsheet. */
export type Cell = string | null | { number: string | null };

const cellText = (cell: Cell): string | null =>
  typeof cell === 'string' ? guardFormula(cell) : (cell?.number ?? null);

// Quoted too where a spreadsheet that splits on semicolons or tabs would start a new cell.
const csvText = (rows: Cell[][]): string =>
  stringify(
    rows.map((row) => row.map(cellText)),
    { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ },
  );

/** Streams the rows, a page at a time. The byte-order mark tells spreadsheets that it is UTF-8. */
export function csvDownload(fileName: string, pages: Iterable<Cell[][]> | AsyncIterable<Cell[][]>): Download {
  async function* text(): AsyncGenerator<string> {
    yield '\uFEFF';
    for await (const page of pages) yield csvText(page);
  }
  const headers = {
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`,
  };
  return new Download(headers, text());
}

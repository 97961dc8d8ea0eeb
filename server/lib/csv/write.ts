import { stringify } from 'csv-stringify/sync';
import { runtime } from '@/lib/runtime';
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
export function csvResponse(fileName: string, pages: Iterable<Cell[][]> | AsyncIterable<Cell[][]>): Response {
  const chunks = (async function* () {
    yield '\uFEFF';
    for await (const page of pages) yield csvText(page);
  })();
  const body = new ReadableStream<Uint8Array>({
    async pull(controller) {
      const { done, value } = await chunks.next().catch((err: unknown) => {
        // Next drops the connection, so that the file does not pass for whole, but says nothing.
        runtime().log.error({ err }, 'An export failed part-way');
        throw err;
      });
      if (done) controller.close();
      else controller.enqueue(Buffer.from(value));
    },
  });
  return new Response(body, {
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`,
    },
  });
}

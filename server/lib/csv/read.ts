import { pipeline } from 'node:stream/promises';
import { setImmediate as breathe } from 'node:timers/promises';
import { MAX_IMPORT_ROWS } from '@family-office/core/schemas/imports';
import { CsvError, Parser } from 'csv-parse';
import { tooLarge } from '@/lib/http/errors';
import { unguardFormula } from './formulaGuard';
import { type Header, findHeader, unreadable } from './header';

export interface Row {
  line: number;
  cells: string[];
}

export interface Table {
  header: Header;
  rows: Row[];
}

const CHUNK_BYTES = 64 * 1024;
const NOT_UTF8 = 'The file is not UTF-8 text. In your spreadsheet, choose Save As, then "CSV UTF-8".';

function decode(bytes: Buffer): string {
  // UTF-16 without a byte-order mark can be valid UTF-8, but is full of NULs.
  if (bytes.includes(0)) throw unreadable(NOT_UTF8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable(NOT_UTF8);
  }
}

/** Counts lines and not records, so that a file past the limit is refused without being parsed. */
function refuseTooManyRows(body: string): void {
  const filledLine = /[^\s,;|][^\r\n]*/g;
  for (let count = 0; filledLine.test(body);) {
    if (++count > MAX_IMPORT_ROWS) {
      throw tooLarge(`The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Split it.`);
    }
  }
}

async function* chunksOf(
  bytes: Buffer,
  onProgress: (done: number, total: number) => void,
): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    onProgress(start, bytes.length);
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await breathe();
  }
}

const lineBreaksIn = (cell: string): number => (cell.includes('\n') ? cell.split('\n').length - 1 : 0);

/** Collects the data rows with their lines. csv-parse's own `on_record` and `info` would double its time. */
class RowParser extends Parser {
  readonly rows: Row[] = [];
  private filledLines = 0;

  constructor(private readonly header: Header) {
    super({
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: header.delimiter !== '\t',
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
    });
  }

  /** Where the record that is being read begins. */
  get line(): number {
    return this.header.line + this.filledLines + this.info.empty_lines + 1;
  }

  override push(record: string[] | null): boolean {
    if (!record) return super.push(null);
    const cells = record.map((cell) => unguardFormula(cell.trim()));
    const isData = cells.some(Boolean) && this.header.titles.some((title, index) => title !== cells[index]);
    if (isData) this.rows.push({ line: this.line, cells });
    this.filledLines += record.reduce((lines, cell) => lines + lineBreaksIn(cell), 1);
    return true;
  }
}

/** Reads a table as people save it. Empty rows and repeats of the header are left out. */
export async function readTable(
  bytes: Buffer,
  missingFrom: (titles: string[]) => string[],
  onProgress: (done: number, total: number) => void,
): Promise<Table> {
  const text = decode(bytes);
  if (!/\S/.test(text)) throw unreadable('The file is empty.');
  const header = findHeader(text, missingFrom);
  const body = text.slice(header.end);
  refuseTooManyRows(body);

  const parser = new RowParser(header);
  try {
    await pipeline(chunksOf(Buffer.from(body), onProgress), parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Line ${parser.line} has a quotation mark that is never closed.`);
  }
  return { header, rows: parser.rows };
}

import { setImmediate as breathe } from 'node:timers/promises';
import { type ImportProblem, MAX_LISTED_PROBLEMS } from '@family-office/core/schemas/imports';
import { simplified, unreadable } from '@/lib/csv/header';
import type { Row, Table } from '@/lib/csv/read';

/** For each column, by its name in the template, the other titles that it goes by. The first found is used. */
export type Layout = Record<string, readonly string[]>;

export interface Column {
  title: string;
  index: number;
}

/** Why one row cannot be imported. Not an Error, whose stack would be slow to take a million times. */
export class RowProblem {
  constructor(readonly message: string) {}
}

const ROWS_BETWEEN_BREATHS = 2000;
const TOTAL = /^(grand |sub-? ?)?totals?:?$/i;
const CELLS_IN_A_TOTAL = 3;
const WHOLE_NUMBER = /^\D*\d+$/;
const REST_OF_A_NUMBER = /^\d{1,3}(\.\d+)?\)?$/;

function findColumn(titles: string[], name: string, otherTitles: readonly string[]): Column | undefined {
  const written = titles.map(simplified);
  const wanted = [name, ...otherTitles].map(simplified).find((title) => written.includes(title));
  if (!wanted) return undefined;
  const index = written.indexOf(wanted);
  if (written.lastIndexOf(wanted) !== index)
    throw unreadable(`The header has two columns called "${titles[index]}".`);
  return { title: titles[index]!, index };
}

export const missingColumns = (titles: string[], layout: Layout, needed: readonly string[]): string[] =>
  needed.filter((name) => !findColumn(titles, name, layout[name]!));

export const cellOf = (row: Row, column: Column | undefined): string =>
  (column && row.cells[column.index]) ?? '';

/** Lets other requests run during a long loop. */
export async function forEachPolitely<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    if (++index % ROWS_BETWEEN_BREATHS === 0) await breathe();
  }
}

/** Empties the list as it goes, so that a large file's text and what is read from it are not both held. */
function* takeEach<Item>(items: Item[]): Generator<Item> {
  for (items.reverse(); items.length > 0;) yield items.pop()!;
}

/** A table being checked: its columns by name, and what is found wrong with it or worth saying. */
export class Sheet {
  readonly problems: ImportProblem[] = [];
  problemCount = 0;
  readonly notices = new Set<string>();
  private readonly used = new Set<number>();

  constructor(
    readonly table: Table,
    private readonly layout: Layout,
    private readonly onProgress: (done: number, total: number) => void,
  ) {}

  column(name: string): Column | undefined {
    const column = findColumn(this.table.header.titles, name, this.layout[name] ?? []);
    if (column) this.used.add(column.index);
    return column;
  }

  /** The titled columns that nothing has asked for. */
  otherColumns(): Column[] {
    return this.table.header.titles
      .map((title, index) => ({ title, index }))
      .filter(({ title, index }) => title && !this.used.has(index));
  }

  noteOtherColumns(): void {
    const titles = this.otherColumns().map(({ title }) => title);
    if (titles.length > 0) this.notices.add(`These columns are not imported: ${titles.join(', ')}.`);
  }

  /** Visits each row once, and records the RowProblem that a bad one throws. */
  eachRow(visit: (row: Row) => void): Promise<void> {
    const { rows } = this.table;
    const count = rows.length;
    return forEachPolitely(takeEach(rows), (row, index) => {
      this.onProgress(index, count);
      try {
        this.refuseShifted(row);
        visit(row);
      } catch (problem) {
        if (!(problem instanceof RowProblem)) throw problem;
        if (this.isTotal(row)) this.notices.add('Rows of totals are not imported.');
        else if (++this.problemCount <= MAX_LISTED_PROBLEMS)
          this.problems.push({ line: row.line, message: problem.message });
      }
    });
  }

  /** A label and a figure, with no date. Fuller rows are data: Total is also a payee. */
  private isTotal(row: Row): boolean {
    const filled = row.cells.filter(Boolean);
    const isDated = /\d/.test(cellOf(row, this.column('date')));
    return !isDated && filled.length <= CELLS_IN_A_TOTAL && filled.some((cell) => TOTAL.test(cell));
  }

  /** An unquoted 1,200.00 splits in two, and pushes the rest of its row along. */
  private refuseShifted({ cells }: Row): void {
    const { titles, delimiter } = this.table.header;
    const titled = titles.findLastIndex(Boolean) + 1;
    if (cells.length <= titled) return;
    const splitsNumber = (cell: string, index: number): boolean =>
      WHOLE_NUMBER.test(cell) && REST_OF_A_NUMBER.test(cells[index + 1] ?? '');
    if (
      cells.slice(titled).some(Boolean) ||
      (cells.length > titles.length && delimiter === ',' && cells.some(splitsNumber))
    ) {
      throw new RowProblem(
        'The row has more cells than the header. Put quotation marks around a number or text that contains the separator.',
      );
    }
  }
}

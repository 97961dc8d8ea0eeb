// A spreadsheet runs a cell that starts with one of these, unless an apostrophe comes first.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

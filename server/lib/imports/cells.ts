import { nameSchema } from '@family-office/core/schemas/common';
import { ASSET_CLASSES, type AssetClass } from '@family-office/core/schemas/holdings';
import { TRANSACTION_KINDS, type TransactionKind } from '@family-office/core/schemas/transactions';
import type { z } from 'zod';
import { simplified } from '@/lib/csv/header';
import { nameKey } from '@/lib/csv/names';
import type { Row } from '@/lib/csv/read';
import { type Column, RowProblem, cellOf } from './sheet';

/** Reads one column of a row. An empty cell, like a missing column, is null. */
export type Reader<Value> = (row: Row) => Value | null;

export function checked<Value>(schema: z.ZodType<Value>, text: string, title: string): Value {
  const result = schema.safeParse(text);
  if (!result.success) throw new RowProblem(`${title}: ${result.error.issues[0]!.message}.`);
  return result.data;
}

/** Reads each distinct text once, since most columns repeat a few. */
export function readerOf<Value>(
  column: Column | undefined,
  read: (text: string, title: string) => Value,
): Reader<Value> {
  const known = new Map<string, Value>();
  return (row) => {
    const text = cellOf(row, column);
    if (!column || !text) return null;
    if (!known.has(text)) known.set(text, read(text, column.title));
    return known.get(text)!;
  };
}

export const schemaReader = <Value>(column: Column | undefined, schema: z.ZodType<Value>): Reader<Value> =>
  readerOf(column, (text, title) => checked(schema, text, title));

export function needed<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new RowProblem(`The ${name} is missing.`);
  return value;
}

function choiceReader<Value>(
  choices: Record<string, Value>,
  expected: string,
): (column: Column | undefined) => Reader<Value> {
  const bySpelling = new Map(
    Object.entries(choices).map(([spelling, value]) => [simplified(spelling), value]),
  );
  return (column) =>
    readerOf(column, (text, title) => {
      const word = simplified(text);
      const value = bySpelling.get(word) ?? bySpelling.get(word.replace(/s$/, ''));
      if (value === undefined)
        throw new RowProblem(`${title}: "${text.slice(0, 40)}" is not one of ${expected}.`);
      return value;
    });
}

const themselves = <Value extends string>(values: readonly Value[]): Record<string, Value> =>
  Object.fromEntries(values.map((value) => [value, value]));

export const assetClassReader = choiceReader<AssetClass>(
  {
    ...themselves(ASSET_CLASSES),
    equities: 'equity',
    stock: 'equity',
    bond: 'fixed_income',
    property: 'real_estate',
  },
  ASSET_CLASSES.join(', ').replaceAll('_', ' '),
);

export const kindReader = choiceReader<TransactionKind>(
  {
    ...themselves(TRANSACTION_KINDS),
    deposit: 'contribution',
    purchase: 'buy',
    bought: 'buy',
    sale: 'sell',
    sold: 'sell',
  },
  TRANSACTION_KINDS.join(', '),
);

export const yesNoReader = choiceReader<boolean>(
  { yes: true, y: true, true: true, 1: true, x: true, no: false, n: false, false: false, 0: false },
  'yes, no',
);

/** Gives a label the spelling that the portfolio, or else the file, used first: "travel" joins "Travel". */
function spellingAfter(stored: (string | null)[]): (label: string) => string {
  const labels = stored.filter((label) => label !== null);
  const spellings = new Map(labels.map((label) => [nameKey(label), label]));
  return (label) => {
    if (labels.includes(label)) return label;
    if (!spellings.has(nameKey(label))) spellings.set(nameKey(label), label);
    return spellings.get(nameKey(label))!;
  };
}

export function labelReader(
  column: Column | undefined,
  stored: (string | null)[],
  schema: z.ZodType<string> = nameSchema(),
): Reader<string> {
  const spell = spellingAfter(stored);
  return readerOf(column, (text, title) => spell(checked(schema, text, title)));
}

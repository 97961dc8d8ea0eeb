import type { Movement } from '@family-office/core/ledger/counterpart';
import { transactionProblems } from '@family-office/core/ledger/transactionRules';
import { currencySchema, nameSchema } from '@family-office/core/schemas/common';
import { amountSchema } from '@family-office/core/schemas/decimals';
import { MAX_NOTE_LENGTH } from '@family-office/core/schemas/transactions';
import { eq } from 'drizzle-orm';
import { transactions } from '@/db/schema/ledger';
import type { Row } from '@/lib/csv/read';
import { kindReader, needed, readerOf, schemaReader, labelReader, yesNoReader } from './cells';
import { currencyNamedBy, refuseOtherSign } from './currencySigns';
import { dateReader } from './dateColumn';
import {
  type Directory,
  type HoldingEntry,
  type NameInFile,
  findAccount,
  nameReader,
  onlyOne,
} from './directory';
import { numberReaders } from './numberColumn';
import type { ImportContext } from './plan';
import { RowProblem, type Sheet, cellOf } from './sheet';
import { fingerprintOf } from './storedEntries';

/** What a file can say about a transaction. */
export interface Entry extends Movement {
  category: string | null;
  groupingId: string | null;
  note: string | null;
  household: boolean;
}

export interface FileEntry {
  entry: Entry;
  /** Rows with the same word here are sides of one movement of money. An export gives every trade one. */
  movement: string;
  fileFingerprint: string;
}

function namedHolding(
  directory: Directory,
  name: NameInFile,
  accountId: string,
  currency: string,
): HoldingEntry {
  const namesakes = directory.holdings.called(name, accountId);
  const inCurrency = namesakes.filter((holding) => holding.currency === currency);
  const holding = onlyOne(
    inCurrency.length > 0 ? inCurrency : namesakes,
    'holding in the account',
    name,
    'leave the holding out',
  );
  if (!holding)
    throw new RowProblem(
      `The account has no holding called "${name.name}". Add it, or import the valuations, first.`,
    );
  return holding;
}

/** Reads every good row of a transactions file. */
export async function readEntries(
  sheet: Sheet,
  directory: Directory,
  context: ImportContext,
): Promise<FileEntry[]> {
  const { db, portfolioId } = context;
  const categories = await db
    .selectDistinct({ category: transactions.category })
    .from(transactions)
    .where(eq(transactions.portfolioId, portfolioId));
  const cells = {
    account: nameReader(sheet.column('account')),
    institution: schemaReader(sheet.column('institution'), nameSchema()),
    holding: nameReader(sheet.column('holding')),
    kind: kindReader(sheet.column('kind')),
    currency: schemaReader(sheet.column('currency'), currencySchema),
    category: labelReader(
      sheet.column('category'),
      categories.map(({ category }) => category),
    ),
    groupingId: readerOf(sheet.column('grouping'), directory.groupingId),
    note: schemaReader(sheet.column('note'), nameSchema(MAX_NOTE_LENGTH)),
    household: yesNoReader(sheet.column('household')),
    date: await dateReader(sheet, context),
  };
  const movement = sheet.column('movement');
  const [amountIn] = await numberReaders(sheet, context, [
    { column: sheet.column('amount'), schema: amountSchema, isAmount: true },
  ]);
  sheet.noteOtherColumns();

  function entryIn(row: Row): Entry {
    const accountName = needed(cells.account(row), 'account');
    const account = findAccount(directory, accountName, cells.institution(row));
    if (!account)
      throw new RowProblem(
        `There is no account called "${accountName.name}". Add it, or import the valuations, first.`,
      );
    const { value: amount, currencySign } = needed(amountIn!(row), 'amount');
    if (Number(amount) === 0) throw new RowProblem('amount: Cannot be zero.');
    const currency = cells.currency(row) ?? currencyNamedBy(currencySign) ?? account.currency;
    refuseOtherSign(currencySign, currency);
    const holdingName = cells.holding(row);
    const entry = {
      accountId: account.id,
      holdingId: holdingName && namedHolding(directory, holdingName, account.id, currency).id,
      date: needed(cells.date(row), 'date'),
      kind: needed(cells.kind(row), 'kind'),
      amount,
      currency,
      category: cells.category(row),
      groupingId: cells.groupingId(row),
      note: cells.note(row),
      household: cells.household(row) ?? false,
    };
    const [problem] = Object.entries(transactionProblems(entry));
    if (problem) throw new RowProblem(`${problem.join(': ')}.`);
    return entry;
  }

  const entries: FileEntry[] = [];
  await sheet.eachRow((row) => {
    const entry = entryIn(row);
    entries.push({ entry, movement: cellOf(row, movement), fileFingerprint: fingerprintOf(entry) });
  });
  return entries;
}

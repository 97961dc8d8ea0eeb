import { TRANSFER_CATEGORY } from '@family-office/core/ledger/transactionRules';
import { randomUUID } from 'node:crypto';
import { groupings, transactions } from '@/db/schema/ledger';
import { loadDirectory } from './directory';
import type { ImportContext, Importer } from './plan';
import { forEachPolitely, missingColumns } from './sheet';
import { eachStoredEntry, fingerprintOf } from './storedEntries';
import { Tally } from './tally';
import { TradeMoney } from './tradeMoney';
import { type FileEntry, readEntries } from './transactionRows';

const layout = {
  account: ['account name'],
  date: ['transaction date', 'trade date'],
  kind: ['type', 'transaction type'],
  amount: [],
  holding: ['holding name', 'asset', 'security'],
  currency: ['ccy', 'currency code'],
  note: ['notes', 'description', 'memo'],
};

/**
 * The rows that are not stored yet. Each stored transaction stands for one row: the one that it was imported from,
 * however it has been edited since, or else one that reads the same.
 */
async function newAmong(
  rows: FileEntry[],
  context: ImportContext,
  tradeMoney: TradeMoney,
): Promise<FileEntry[]> {
  const inFile = new Tally();
  await forEachPolitely(rows, ({ fileFingerprint }) => inFile.add(fileFingerprint));

  const stored = new Tally();
  await eachStoredEntry(context, rows, (entry) => {
    const origin = entry.fileFingerprint;
    stored.add(origin && inFile.take(origin) ? origin : fingerprintOf(entry));
    if (!entry.transferId) tradeMoney.notice(entry);
  });
  const fresh: FileEntry[] = [];
  await forEachPolitely(rows, (row) => stored.take(row.fileFingerprint) || fresh.push(row));
  return fresh;
}

/** An id for each word in the movement column that more than one row has. */
function transferIds(rows: FileEntry[]): Map<string, string | null> {
  const ids = new Map<string, string | null>();
  for (const { movement } of rows) if (movement) ids.set(movement, ids.has(movement) ? randomUUID() : null);
  return ids;
}

export const transactionImporter: Importer = {
  layout,
  missingFrom: (titles) => missingColumns(titles, layout, ['account', 'date', 'kind', 'amount']),
  async plan(sheet, context) {
    const { portfolioId, query } = context;
    const directory = await loadDirectory(context);
    const tradeMoney = new TradeMoney(directory, query.tradeMoney);
    const entries = await readEntries(sheet, directory, context);
    const rows = await newAmong(entries, context, tradeMoney);
    for (const { entry, movement } of rows) if (!movement) tradeMoney.notice(entry);

    const movementIds = transferIds(rows);
    const add: (typeof transactions.$inferInsert)[] = [];
    await forEachPolitely(rows, ({ entry, movement, fileFingerprint }) => {
      const sides = movement ? [] : tradeMoney.sidesOf(entry);
      const transferId = sides.length > 0 ? randomUUID() : (movementIds.get(movement) ?? null);
      const category = sides.length > 1 ? TRANSFER_CATEGORY : entry.category;
      const stored = Object.assign(entry, { portfolioId, transferId, fileFingerprint });
      add.push(stored);
      for (const side of sides) add.push({ ...stored, ...side, category, fileFingerprint: null });
    });

    const expenses = entries.filter(({ entry }) => entry.kind === 'expense');
    if (expenses.length > 1 && expenses.every(({ entry }) => entry.amount.startsWith('-'))) {
      sheet.notices.add(
        'Every expense here is negative, so each counts as a refund. Money spent is a positive expense.',
      );
    }
    if (tradeMoney.recorded > 0) {
      sheet.notices.add(
        'Trades in accounts with no cash holding also get the contribution or withdrawal that paid for them.',
      );
    }
    return {
      created: rows.length,
      updated: 0,
      skipped: entries.length - rows.length,
      questions: { tradesWithoutCash: tradeMoney.unexplained },
      changes: [
        { table: groupings, add: [...directory.groupings.added] },
        { table: transactions, add },
      ],
    };
  },
};

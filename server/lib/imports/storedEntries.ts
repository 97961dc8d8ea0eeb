import { hash } from 'node:crypto';
import { and, between, eq, getTableColumns, inArray, or } from 'drizzle-orm';
import { allPages } from '@/db/allPages';
import { isAnyOf } from '@/db/bulk';
import { transactions } from '@/db/schema/ledger';
import type { Scope } from '@/lib/ledger/scope';
import type { Entry, FileEntry } from './transactionRows';

const SHORT_FILE_ROWS = 2000;

export type StoredEntry = Entry & { fileFingerprint: string | null; transferId: string | null };

/** Stored with an imported row, so it is part of the database's format. */
export function fingerprintOf(entry: Entry): string {
  const { accountId, holdingId, date, kind, amount, currency, category, groupingId, note, household } = entry;
  const words = [category, note].map((text) => text?.toLowerCase().replace(/\s+/g, ' ') ?? null);
  return hash(
    'sha256',
    JSON.stringify([accountId, holdingId, date, kind, amount, currency, groupingId, household, words]),
    'base64url',
  ).slice(0, 22);
}

/** Visits the stored transactions that could be among the file's: a year's slack allows for a corrected date. */
export async function eachStoredEntry(
  { db, portfolioId }: Scope,
  entries: FileEntry[],
  visit: (stored: StoredEntry) => void,
): Promise<void> {
  const years = [...new Set(entries.map(({ entry }) => Number(entry.date.slice(0, 4))))];
  if (years.length === 0) return;
  const span = between(
    transactions.date,
    `${Math.min(...years) - 1}-01-01`,
    `${Math.max(...years) + 1}-12-31`,
  );
  const accountIds = [...new Set(entries.map(({ entry }) => entry.accountId))];
  // A short file need not read the other accounts, except for rows of its own that were moved there.
  const concerned =
    entries.length <= SHORT_FILE_ROWS
      ? or(
          isAnyOf(transactions.accountId, accountIds),
          inArray(
            transactions.fileFingerprint,
            entries.map(({ fileFingerprint }) => fileFingerprint),
          ),
        )
      : undefined;
  const chosen = and(eq(transactions.portfolioId, portfolioId), span, concerned);
  for await (const page of allPages(db, getTableColumns(transactions), chosen, ['date', 'id']))
    page.forEach(visit);
}

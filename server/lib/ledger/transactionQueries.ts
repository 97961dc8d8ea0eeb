import type { Page } from '@family-office/core/schemas/common';
import type { Transaction, TransactionsQuery } from '@family-office/core/schemas/transactions';
import { type SQL, and, eq, getTableColumns, sql } from 'drizzle-orm';
import { accounts, groupings, holdings, transactions } from '@/db/schema/ledger';
import { found } from '@/lib/http/errors';
import { type Keyset, type PageRequest, keyset } from '@/lib/http/paging';
import { equalsIfGiven } from './conditions';
import type { Scope } from './scope';
import { pageOfMatches } from './transactionSearch';

const { editedFields, fileFingerprint, ...columns } = getTableColumns(transactions);

const nameOf = <Name>(table: typeof accounts | typeof holdings | typeof groupings, id: SQL): SQL<Name> =>
  sql`(select name from ${table} where id = ${id})`;

const names = {
  accountName: nameOf<string>(accounts, sql`${transactions}.account_id`),
  holdingName: nameOf<string | null>(holdings, sql`${transactions}.holding_id`),
  grouping: nameOf<string | null>(groupings, sql`${transactions}.grouping_id`),
};

const newestFirst = (request: PageRequest): Keyset =>
  keyset([transactions.date, transactions.id], 'desc', request);

export async function findTransactions(
  { db, portfolioId }: Omit<Scope, 'today'>,
  condition: SQL | undefined,
  request: PageRequest,
): Promise<Page<Transaction>> {
  const paging = newestFirst(request);
  const rows = await db
    .select({ ...columns, ...names, position: paging.position })
    .from(transactions)
    .where(and(eq(transactions.portfolioId, portfolioId), condition, paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows);
}

export async function listTransactions(scope: Scope, query: TransactionsQuery): Promise<Page<Transaction>> {
  const condition = and(
    equalsIfGiven(transactions.accountId, query.accountId),
    equalsIfGiven(transactions.holdingId, query.holdingId),
    equalsIfGiven(transactions.transferId, query.transferId),
    equalsIfGiven(transactions.kind, query.kind),
  );
  if (!query.search) return findTransactions(scope, condition, query);
  const paging = newestFirst(query);
  const listed = and(eq(transactions.portfolioId, scope.portfolioId), condition, paging.afterCursor);
  return findTransactions(scope, await pageOfMatches(scope, query.search, listed, paging), query);
}

export async function getTransaction(scope: Scope, id: string): Promise<Transaction> {
  return found(
    (await findTransactions(scope, eq(transactions.id, id), { limit: 1 })).items[0],
    'Transaction',
  );
}

import type { Page } from '@family-office/core/schemas/common';
import type { Transaction, TransactionsQuery } from '@family-office/core/schemas/transactions';
import { type SQL, and, eq, getTableColumns, sql } from 'drizzle-orm';
import { isAnyOf } from '@/db/bulk';
import { accounts, groupings, holdings, transactions } from '@/db/schema/ledger';
import { found } from '@/lib/http/errors';
import { type Keyset, type PageRequest, keyset, readPage } from '@/lib/http/paging';
import { type Reader, bookOf } from '@/lib/reports/requests';
import { equalsIfGiven } from './conditions';
import type { Scope } from './scope';
import { searchTransactions } from './transactionSearch';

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
  const chosen = and(eq(transactions.portfolioId, portfolioId), condition);
  return readPage(db, newestFirst(request), { ...columns, ...names }, transactions, chosen);
}

async function matchingSearch(scope: Scope & Reader, query: TransactionsQuery, text: string): Promise<SQL> {
  const { accountId, holdingId, transferId, kind } = query;
  const { after, limit } = newestFirst(query);
  const sides =
    transferId &&
    (await scope.db
      .select({ id: transactions.id })
      .from(transactions)
      .where(eq(transactions.transferId, transferId)));
  const ids = searchTransactions(await bookOf(scope), {
    text,
    after,
    limit,
    listsAccount: ({ id }) => !accountId || id === accountId,
    lists: (each) =>
      (!holdingId || each.holdingId === holdingId) &&
      (!kind || each.kind === kind) &&
      (!sides || sides.some(({ id }) => id === each.id)),
  });
  return isAnyOf(transactions.id, ids);
}

export async function listTransactions(
  scope: Scope & Reader,
  query: TransactionsQuery,
): Promise<Page<Transaction>> {
  const condition = query.search
    ? await matchingSearch(scope, query, query.search)
    : and(
        equalsIfGiven(transactions.accountId, query.accountId),
        equalsIfGiven(transactions.holdingId, query.holdingId),
        equalsIfGiven(transactions.transferId, query.transferId),
        equalsIfGiven(transactions.kind, query.kind),
      );
  return findTransactions(scope, condition, query);
}

export async function getTransaction(scope: Scope, id: string): Promise<Transaction> {
  return found(
    (await findTransactions(scope, eq(transactions.id, id), { limit: 1 })).items[0],
    'Transaction',
  );
}

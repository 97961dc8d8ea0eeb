import type { Page } from '@family-office/core/schemas/common';
import type { Holding, HoldingsQuery } from '@family-office/core/schemas/holdings';
import { type SQL, and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { accounts, groupingHoldings, holdings, valuations } from '@/db/schema/ledger';
import { found } from '@/lib/http/errors';
import { type PageRequest, keyset, readPage } from '@/lib/http/paging';
import { equalsIfGiven, matchesSearch } from './conditions';
import type { Scope } from './scope';

const { editedFields, createdAt, ...columns } = getTableColumns(holdings);

async function findHoldings(
  { db, portfolioId }: Scope,
  condition: SQL | undefined,
  request: PageRequest,
): Promise<Page<Holding>> {
  const paging = keyset([sql`lower(${holdings.name})`, holdings.id], 'asc', request);
  // Subqueries in the select list run for the page's rows only; a join would run before the sort.
  const valued = (
    column: typeof valuations.asOf | typeof valuations.marketValue,
    order: SQL,
  ): SQL<string | null> =>
    sql`(select ${column}::text from ${valuations} where ${eq(valuations.holdingId, holdings.id)} order by ${order} limit 1)`;
  const fields = {
    ...columns,
    accountName: accounts.name,
    firstValuedOn: valued(valuations.asOf, sql`${valuations.asOf}`),
    lastValuedOn: valued(valuations.asOf, desc(valuations.asOf)),
    latestValue: valued(valuations.marketValue, desc(valuations.asOf)),
  };
  const from = sql`${holdings} join ${accounts} on ${eq(accounts.id, holdings.accountId)}`;
  return readPage(db, paging, fields, from, and(eq(holdings.portfolioId, portfolioId), condition));
}

export function listHoldings(scope: Scope, query: HoldingsQuery): Promise<Page<Holding>> {
  const membersOf = (groupingId: string): SQL =>
    inArray(
      holdings.id,
      scope.db
        .select({ id: groupingHoldings.holdingId })
        .from(groupingHoldings)
        .where(eq(groupingHoldings.groupingId, groupingId)),
    );
  const condition = and(
    equalsIfGiven(holdings.accountId, query.accountId),
    equalsIfGiven(holdings.assetClass, query.assetClass),
    query.groupingId ? membersOf(query.groupingId) : undefined,
    matchesSearch(query.search, [holdings.name, holdings.symbol, holdings.strategy, accounts.name]),
  );
  return findHoldings(scope, condition, query);
}

export async function getHolding(scope: Scope, id: string): Promise<Holding> {
  return found((await findHoldings(scope, eq(holdings.id, id), { limit: 1 })).items[0], 'Holding');
}

import type {
  Account,
  AccountsQuery,
  CreateAccount,
  UpdateAccount,
} from '@family-office/core/schemas/accounts';
import type { Page } from '@family-office/core/schemas/common';
import { type SQL, and, count, eq, getTableColumns, sql } from 'drizzle-orm';
import { accounts, holdings } from '@/db/schema/ledger';
import { found } from '@/lib/http/errors';
import { type PageRequest, keyset } from '@/lib/http/paging';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { matchesSearch } from './conditions';
import { editedFieldsAfter } from './edits';
import { type Scope, ownAccount } from './scope';

const { editedFields, createdAt, ...columns } = getTableColumns(accounts);

export async function findAccounts(
  { db, portfolioId }: Omit<Scope, 'today'>,
  condition: SQL | undefined,
  request: PageRequest,
): Promise<Page<Account>> {
  const paging = keyset([sql`lower(${accounts.name})`, accounts.id], 'asc', request);
  const contents = db
    .select({
      holdingCount: count().as('holding_count'),
      hasCash: sql<boolean>`coalesce(bool_or(${holdings.assetClass} = 'cash'), false)`.as('has_cash'),
    })
    .from(holdings)
    .where(eq(holdings.accountId, accounts.id))
    .as('contents');
  const rows = await db
    .select({
      ...columns,
      holdingCount: contents.holdingCount,
      hasCash: contents.hasCash,
      position: paging.position,
    })
    .from(accounts)
    .crossJoinLateral(contents)
    .where(and(eq(accounts.portfolioId, portfolioId), condition, paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows.map((row) => ({ ...row, lastSyncedAt: row.lastSyncedAt?.toISOString() ?? null })));
}

export function listAccounts(scope: Scope, query: AccountsQuery): Promise<Page<Account>> {
  return findAccounts(
    scope,
    matchesSearch(query.search, [accounts.name, accounts.institution, accounts.advisor]),
    query,
  );
}

export async function getAccount(scope: Scope, id: string): Promise<Account> {
  return found((await findAccounts(scope, eq(accounts.id, id), { limit: 1 })).items[0], 'Account');
}

export async function createAccount(scope: Scope, input: CreateAccount): Promise<Account> {
  const [created] = await scope.db.insert(accounts).values(input).returning({ id: accounts.id });
  return getAccount(scope, created!.id);
}

export async function updateAccount(
  scope: Scope,
  id: string,
  { baseVersion, ...changes }: UpdateAccount,
): Promise<Account> {
  const stored = await ownAccount(scope, id);
  await scope.db
    .update(accounts)
    .set({ ...changes, editedFields: editedFieldsAfter(stored, changes), version: nextVersion(accounts) })
    .where(eq(accounts.id, id));
  return withConflict(await getAccount(scope, id), baseVersion);
}

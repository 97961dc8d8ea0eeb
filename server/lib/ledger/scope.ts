import type { Day } from '@family-office/core/calendar/days';
import { FUTURE_DAY_MESSAGE } from '@family-office/core/schemas/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts, holdings, valuations } from '@/db/schema/ledger';
import { benchmarkCloses, benchmarks } from '@/db/schema/marketData';
import { found, invalidField } from '@/lib/http/errors';
import { type PortfolioSource, portfolioOfRow } from '@/lib/http/portfolioSource';

/** What every ledger operation takes from its request. */
export interface Scope {
  db: Db;
  portfolioId: string;
  today: Day;
}

export const accountInPath = portfolioOfRow('Account', accounts);
export const holdingInPath = portfolioOfRow('Holding', holdings);
export const accountIdIn = (place: 'query' | 'body'): PortfolioSource =>
  portfolioOfRow('Account', accounts, place, 'accountId');
export const holdingIdIn = (place: 'query' | 'body'): PortfolioSource =>
  portfolioOfRow('Holding', holdings, place, 'holdingId');

export const valuationInPath: PortfolioSource = {
  place: 'params',
  field: 'id',
  thing: 'Valuation',
  portfolioOf: (id) => sql`select ${holdings.portfolioId} from ${valuations}
    join ${holdings} on ${holdings.id} = ${valuations.holdingId} where ${valuations.id} = ${id}`,
};

export const closeInPath: PortfolioSource = {
  place: 'params',
  field: 'id',
  thing: 'Close',
  portfolioOf: (id) => sql`select ${benchmarks.portfolioId} from ${benchmarkCloses}
    join ${benchmarks} on ${benchmarks.id} = ${benchmarkCloses.benchmarkId} where ${benchmarkCloses.id} = ${id}`,
};

export function refuseFuture({ today }: Scope, field: string, day: Day | undefined): void {
  if (day && day > today) throw invalidField(field, `The date ${FUTURE_DAY_MESSAGE.toLowerCase()}.`);
}

/** Ids in a body pass through these two, so nothing of another portfolio can be referred to. */
export async function ownAccount(
  { db, portfolioId }: Scope,
  id: string,
): Promise<typeof accounts.$inferSelect> {
  const [account] = await db
    .select()
    .from(accounts)
    .where(and(eq(accounts.id, id), eq(accounts.portfolioId, portfolioId)));
  return found(account, 'Account');
}

export async function ownHolding(
  { db, portfolioId }: Scope,
  id: string,
): Promise<typeof holdings.$inferSelect> {
  const [holding] = await db
    .select()
    .from(holdings)
    .where(and(eq(holdings.id, id), eq(holdings.portfolioId, portfolioId)));
  return found(holding, 'Holding');
}

export async function requireHoldingInAccount(
  scope: Scope,
  field: string,
  { holdingId, accountId }: { holdingId?: string | null; accountId: string },
): Promise<void> {
  if (holdingId && (await ownHolding(scope, holdingId)).accountId !== accountId) {
    throw invalidField(field, 'That holding is in another account.');
  }
}

import type { HistorySummary } from '@family-office/core/schemas/accounts';
import { type SQL, count, eq, max, min } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { holdings, transactions, valuations } from '@/db/schema/ledger';

async function summarise(db: Db, ofHoldings: SQL, ofTransactions: SQL): Promise<HistorySummary> {
  const [valued] = await db
    .select({
      firstValuedOn: min(valuations.asOf),
      lastValuedOn: max(valuations.asOf),
      valuationCount: count(),
    })
    .from(valuations)
    .innerJoin(holdings, eq(holdings.id, valuations.holdingId))
    .where(ofHoldings);
  return { ...valued!, transactionCount: await db.$count(transactions, ofTransactions) };
}

export const accountHistory = (db: Db, id: string): Promise<HistorySummary> =>
  summarise(db, eq(holdings.accountId, id), eq(transactions.accountId, id));

export const holdingHistory = (db: Db, id: string): Promise<HistorySummary> =>
  summarise(db, eq(holdings.id, id), eq(transactions.holdingId, id));

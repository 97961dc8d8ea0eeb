import type { BookAccount, BookBenchmark, BookGrouping, BookHolding } from '@family-office/core/engine/book';
import { sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { jsonRows } from '@/db/selectAsJson';
import { dayNumberOf } from './changes';

export type AccountRecord = Omit<BookAccount, 'holdings' | 'transactions'>;
export type HoldingRecord = Omit<BookHolding, 'valuations'> & { accountId: string };

export const readAccounts = (db: Db, portfolioId: string): Promise<AccountRecord[]> =>
  jsonRows(
    db,
    sql`select id, name, institution, currency, advisor, link_status as "linkStatus",
          ${dayNumberOf('balance_date')} as "balanceDay"
        from accounts where portfolio_id = ${portfolioId} order by id`,
  );

export const readHoldings = (db: Db, accountIds: string[]): Promise<HoldingRecord[]> =>
  jsonRows(
    db,
    sql`select id, account_id as "accountId", name, asset_class as "assetClass", strategy, currency,
          already_owned as "alreadyOwned"
        from holdings where account_id = any(${sql.param(accountIds)}::uuid[]) order by id`,
  );

export const readGroupings = (db: Db, portfolioId: string): Promise<BookGrouping[]> =>
  jsonRows(
    db,
    sql`select id, name, array(select holding_id from grouping_holdings where grouping_id = g.id) as "holdingIds"
        from groupings g where portfolio_id = ${portfolioId} order by id`,
  );

export const readBenchmarks = (db: Db, portfolioId: string): Promise<Omit<BookBenchmark, 'closes'>[]> =>
  jsonRows(db, sql`select id, symbol, currency from benchmarks where portfolio_id = ${portfolioId}`);

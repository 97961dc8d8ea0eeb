import { drillTransactions } from '@family-office/core/engine/drillTransactions';
import type { DrillQuery, TransactionsDrill } from '@family-office/core/schemas/drillDowns';
import { sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { readAll } from './book/readRecords';
import { bookOf, drillRequest, type Reader } from './requests';

export async function readTransactionLines(
  db: Db,
  reader: Reader,
  widgetType: 'income' | 'expenses',
  query: DrillQuery,
): Promise<TransactionsDrill> {
  const request = { ...drillRequest(reader, widgetType, query), widgetType };
  const page = drillTransactions(await bookOf(reader), request);
  const ids = sql.param(page.items.map(({ id }) => id));
  const rows = await readAll<{ id: string; note: string | null; portfolioId: string }>(
    db,
    sql`select id, note, portfolio_id as "portfolioId" from transactions where id = any(${ids}::uuid[])`,
  );
  const notes = new Map(
    rows.filter((row) => row.portfolioId === reader.portfolioId).map(({ id, note }) => [id, note]),
  );
  return { ...page, items: page.items.map((item) => ({ ...item, note: notes.get(item.id) ?? null })) };
}

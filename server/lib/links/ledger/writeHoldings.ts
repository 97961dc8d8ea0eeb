import type { HoldingRow } from '@family-office/core/linking/model';
import type { SyncChanges } from '@family-office/core/schemas/links';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { insertMany, isAnyOf, rowSource, updateMany } from '@/db/bulk';
import type { Db } from '@/db/client';
import { holdings, transactions, valuations } from '@/db/schema/ledger';
import { type Difference, type Written, keepingEdits } from './written';

export interface Destination {
  portfolioId: string;
  accountId: string;
  currency: string;
}

export async function writeHoldings(
  tx: Db,
  destination: Destination,
  { added, changed }: Difference<HoldingRow>,
): Promise<Partial<SyncChanges>> {
  const created = added
    .filter(({ adopted }) => !adopted)
    .map(({ adopted, ...row }) => ({ ...row, ...destination }));
  await insertMany(tx, holdings, created);

  const wanted = new Map([...changed, ...added.filter(({ adopted }) => adopted)].map((row) => [row.id, row]));
  const stored =
    wanted.size > 0
      ? await tx
          .select()
          .from(holdings)
          .where(isAnyOf(holdings.id, [...wanted.keys()]))
      : [];
  const updates = stored.map((old) => {
    const { adopted, ...row } = wanted.get(old.id)!;
    const kept = adopted ? ['name', 'symbol', 'assetClass'] : old.editedFields;
    return { ...keepingEdits(row, old, kept), version: old.version + 1 };
  });
  await updateMany(tx, holdings, updates);
  const closed = stored.filter((old) => old.quantity !== '0' && wanted.get(old.id)?.quantity === '0');
  return { holdingsAdded: created.length, holdingsClosed: closed.length };
}

/** Transactions that still name them were entered by hand, and stay in the account. */
export async function removeHoldings(tx: Db, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.update(transactions).set({ holdingId: null }).where(inArray(transactions.holdingId, ids));
  await tx.delete(holdings).where(inArray(holdings.id, ids));
}

interface Value {
  holdingId: string;
  asOf: string;
  marketValue: string;
}

const valuesOf = (written: Written['valuations']): Value[] =>
  Object.entries(written).flatMap(([holdingId, days]) =>
    Object.entries(days).map(([asOf, marketValue]) => ({ holdingId, asOf, marketValue })),
  );

/** A value that a user has entered or corrected is `manual`, and is never touched. Returns how many were written. */
export async function writeValuations(
  tx: Db,
  before: Written['valuations'],
  after: Written['valuations'],
): Promise<number> {
  const earlier = ({ holdingId, asOf }: Value): string | undefined => before[holdingId]?.[asOf];
  const differing = valuesOf(after).filter((value) => earlier(value) !== value.marketValue);
  const added = differing.filter((value) => earlier(value) === undefined);
  const changed = differing.filter((value) => earlier(value) !== undefined);
  const removed = valuesOf(before).filter(({ holdingId, asOf }) => after[holdingId]?.[asOf] === undefined);
  const isGiven = and(
    eq(valuations.holdingId, sql`given.holding_id`),
    eq(valuations.asOf, sql`given.as_of`),
    eq(valuations.source, 'linked'),
  );

  if (removed.length > 0)
    await tx.execute(
      sql`delete from ${valuations} using ${rowSource(valuations, removed).from} where ${isGiven}`,
    );
  if (changed.length > 0) {
    await tx.execute(sql`update ${valuations} set market_value = given.market_value, version = version + 1
      from ${rowSource(valuations, changed).from} where ${isGiven}`);
  }
  if (added.length > 0) {
    await tx.execute(sql`insert into ${valuations} (holding_id, as_of, market_value, source)
      select given.*, 'linked' from ${rowSource(valuations, added).from}
      where given.holding_id in (select id from ${holdings}) on conflict do nothing`);
  }
  return differing.length;
}

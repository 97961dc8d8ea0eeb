import type { Book } from '@family-office/core/engine/book';
import { buildReport } from '@family-office/core/engine/report';
import { requestOf } from '@family-office/core/engine/testing/ledger';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { startApi } from '@/testing/api';
import { KEPT_REVISIONS } from './changes';
import { createShelf, type Shelf } from './shelf';
import { warmBooks } from './warmUp';

const api = await startApi();
const { db } = api;
const { portfolioId, owner } = await api.family();

/** Plain SQL, as any writer might send. `:p` is the portfolio, and `#1` a fixed id. */
async function run(text: string): Promise<void> {
  const filled = text
    .replaceAll(':p', `'${portfolioId}'`)
    .replace(/#(\d)/g, `'00000000-0000-4000-8000-00000000000$1'::uuid`);
  for (const statement of filled.split(/;\s/)) await db.execute(sql.raw(statement));
}

async function current(shelf: Shelf, id = portfolioId): Promise<Book> {
  const { rows } = await db.execute<{ revision: string }>(
    sql`select revision from portfolios where id = ${id}`,
  );
  return shelf.open(id, Number(rows[0]!.revision));
}

function contentOf(book: Book) {
  const { accounts, groupings, benchmarks, rates } = book;
  const reports = (['performance', 'net_worth', 'income'] as const).map((widgetType) =>
    buildReport(book, requestOf({ widgetType, groupBy: 'custom', benchmark: 'IDX' })),
  );
  return { accounts, groupings, benchmarks, pairs: rates.pairs, reports };
}

const HOLDING = 'insert into holdings (id, portfolio_id, account_id, name, asset_class, currency) values';
const VALUATION = 'insert into valuations (holding_id, as_of, market_value)';
const TRANSACTION =
  'insert into transactions (portfolio_id, account_id, holding_id, date, kind, amount, currency, grouping_id)';
const RATE = 'insert into fx_rates (portfolio_id, date, base, quote, rate) values';

const EDITS = [
  `insert into accounts (id, portfolio_id, name, currency) values (#1, :p, 'One', 'USD'), (#2, :p, 'Two', 'USD')`,
  `${HOLDING} (#3, :p, #1, 'Fund', 'equity', 'EUR'), (#4, :p, #1, 'Cash', 'cash', 'USD'), (#5, :p, #2, 'Loan', 'other', 'USD')`,
  `${VALUATION} select id, date '2025-11-01' + n * 7, n * 100.5 - 0.75 from holdings, generate_series(0, 16) n`,
  `${RATE} (:p, '2025-10-01', 'EUR', 'USD', 1.1), (:p, '2026-02-01', 'EUR', 'USD', 999999999999.000000000001)`,
  `update fx_rates set rate = 1.3 where date = '2026-02-01'`,
  `update fx_rates set rate = 1.2, date = '2025-12-01' where date = '2025-10-01'`,
  `insert into groupings (id, portfolio_id, name) values (#6, :p, 'Heir')`,
  `insert into grouping_holdings values (#6, #3), (#6, #5)`,
  `${TRANSACTION} values (:p, #1, #3, '2026-01-10', 'income', -0.5, 'EUR', #6), (:p, #2, #5, '2026-02-10', 'buy', 7, 'USD', null)`,
  `update transactions set date = '2025-12-24', account_id = #2, holding_id = null where kind = 'income'`,
  `update valuations set as_of = '2024-01-01' where holding_id = #3 and as_of = '2026-02-21'`,
  `${VALUATION} values (#4, '2025-11-08', 1), (#4, '2026-02-28', 2) on conflict (holding_id, as_of) do update set market_value = 3`,
  `delete from valuations where as_of = '2026-01-03'`,
  `insert into benchmarks (id, portfolio_id, symbol) values (#7, :p, 'IDX')`,
  `insert into benchmark_closes (benchmark_id, date, close) values (#7, '2026-01-30', 200), (#7, '2026-02-27', 210)`,
  `update benchmark_closes set close = 220 where date = '2026-02-27'`,
  `update benchmarks set currency = 'EUR'`,
  `update holdings set account_id = #2, already_owned = true where id = #3`,
  `update accounts set advisor = 'Northgate', link_status = 'error', balance_date = '2026-01-02' where id = #2`,
  `delete from holdings where id = #5; ${HOLDING} (#5, :p, #2, 'Loan', 'other', 'USD')`,
  `delete from groupings`,
  `insert into holdings (portfolio_id, account_id, name, asset_class, currency) select :p, #1, n, 'equity', 'USD' from generate_series(1, 120) n`,
  `${VALUATION} select id, '2026-02-27', 9 from holdings`,
  `delete from accounts where id = #2; insert into accounts (id, portfolio_id, name, currency) values (#2, :p, 'Two', 'USD')`,
  `delete from fx_rates; delete from benchmarks`,
];

describe('a book in memory', () => {
  it('follows every kind of edit and cascade, whether it is opened after each or now and then', async () => {
    const [eager, occasional] = [createShelf(db), createShelf(db)];
    let previous = contentOf(await current(eager));
    for (const [step, edit] of EDITS.entries()) {
      await run(edit);
      const expected = contentOf(await current(createShelf(db)));
      expect(expected, edit).not.toEqual(previous);
      expect(contentOf(await current(eager)), edit).toEqual(expected);
      if (step % 4 === 0) expect(contentOf(await current(occasional)), edit).toEqual(expected);
      previous = expected;
    }
  });

  it('reads nothing when nothing changed, and only what changed otherwise, once for all who ask', async () => {
    const shelf = createShelf(db);
    const before = await current(shelf);
    expect(await current(shelf)).toBe(before);
    await run(`update valuations set market_value = 5 where holding_id = #4 and as_of = '2026-02-28'`);
    const [after, alsoAfter] = await Promise.all([current(shelf), current(shelf)]);
    expect(alsoAfter).toBe(after);
    expect(after.accounts[1]).toBe(before.accounts[1]);
    const reread = after.accounts[0]!.holdings.filter(
      (each, index) => each.valuations !== before.accounts[0]!.holdings[index]!.valuations,
    );
    expect(reread.map(({ name }) => name)).toEqual(['Cash']);
  });

  it('never shows half of a write that lands while it is being read', async () => {
    const transfer = `${TRANSACTION} select :p, id, null, '2026-02-02', 'contribution', 1, 'USD', null from accounts`;
    const interrupted = Object.create(db) as typeof db;
    interrupted.execute = (async (query: Parameters<typeof db.execute>[0]) => {
      await run(transfer);
      return db.execute(query);
    }) as unknown as typeof db.execute;
    const [one, two] = (await current(createShelf(interrupted))).accounts.map(
      ({ transactions }) => transactions.length,
    );
    expect(one).toBeGreaterThan(0);
    expect(two).toBe(one);
  });

  it('keeps a bounded record of changes, and reads everything again past its end', async () => {
    const shelf = createShelf(db);
    await current(shelf);
    await run(`update accounts set name = 'Renamed' where id = #1`);
    await run(`select note_ledger_change(:p, 'groupings') from generate_series(1, ${KEPT_REVISIONS})`);
    expect((await current(shelf)).accounts[0]!.name).toBe('Renamed');
    const { rows } = await db.execute(sql`select from ledger_changes where portfolio_id = ${portfolioId}`);
    expect(rows).toHaveLength(KEPT_REVISIONS);
  });

  it('lets go of the least used book to stay within its limit', async () => {
    const shelf = createShelf(db, { books: 100_000, rows: 1000 });
    const first = await current(shelf);
    await current(shelf, (await owner.create('/portfolios', { name: 'Other', baseCurrency: 'USD' })).id);
    const again = await current(shelf);
    expect(again).not.toBe(first);
    expect(contentOf(again)).toEqual(contentOf(first));
  });

  it("reads signed-in members' books ahead at a start", async () => {
    const shelf = createShelf(db);
    const home = vi.fn();
    await warmBooks({ ...api.runtime, shelf }, home);
    expect(home).toHaveBeenCalledWith(expect.objectContaining({ portfolioId }));
    const queries = vi.spyOn(db, 'execute');
    await current(shelf);
    expect(queries).toHaveBeenCalledTimes(1);
    queries.mockRestore();
  });

  it('tries again after a failed read', async () => {
    const shelf = createShelf(db);
    vi.spyOn(db, 'execute').mockRejectedValueOnce(new Error('The database is away'));
    await expect(shelf.open(portfolioId, 1)).rejects.toThrow('away');
    expect((await current(shelf)).accounts).toHaveLength(2);
  });

  it('shows nothing of a deleted portfolio to a new one that takes its id', async () => {
    const shelf = createShelf(db);
    await current(shelf);
    await owner.delete(`/portfolios/${portfolioId}`);
    await (await api.signIn()).create('/portfolios', { id: portfolioId, name: 'New', baseCurrency: 'USD' });
    await run(`insert into groupings (portfolio_id, name) values (:p, 'Mine')`);
    expect(await current(shelf)).toMatchObject({ accounts: [], groupings: [{ name: 'Mine' }] });
  });
});

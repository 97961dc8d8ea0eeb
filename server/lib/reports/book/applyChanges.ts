import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type {
  Book,
  BookAccount,
  BookHolding,
  BookRates,
  BookTransaction,
} from '@family-office/core/engine/book';
import { editedRates } from '@family-office/core/engine/rateEdits';
import { ALL_DAYS, EMPTY_SERIES, indexOn, type Series, type Span } from '@family-office/core/engine/series';
import type { Db } from '@/db/client';
import { spanOf, type Changes, type Touched } from './changes';
import { readRates, readSeries, readTransactions, STORAGE } from './readHistory';
import { readAccounts, readBenchmarks, readGroupings, readHoldings } from './readRecords';

const byId = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

/** `old`, with the days of the span replaced by `fresh`. */
function spliced(old: Series, fresh: Series, span: Span, source: keyof typeof STORAGE): Series {
  const head = indexOn(old.days, span.from - 1) + 1;
  const tail = indexOn(old.days, span.to) + 1;
  if (head === 0 && tail === old.days.length) return fresh;
  const length = head + fresh.days.length + old.days.length - tail;
  const result = { days: new Int32Array(length), values: STORAGE[source](length) };
  let next = 0;
  const pieces = [
    [old, 0, head],
    [fresh, 0, fresh.days.length],
    [old, tail, old.days.length],
  ] as const;
  for (const [{ days, values }, start, end] of pieces) {
    result.days.set(days.subarray(start, end), next);
    for (let index = start; index < end; index += 1) result.values[next++] = values[index]!;
  }
  return result;
}

/** The series that changed, by their owners' ids. An owner that is new to the book is read whole. */
async function changedSeries(
  db: Db,
  source: keyof typeof STORAGE,
  owners: readonly { id: string }[],
  touched: Touched | undefined,
  oldSeries: (id: string) => Series | undefined,
): Promise<Map<string, Series>> {
  const spans: [string, Span][] = [];
  for (const { id } of owners) {
    const span = oldSeries(id) ? spanOf(touched, id) : ALL_DAYS;
    if (span) spans.push([id, span]);
  }
  const fresh = await readSeries(db, source, spans);
  return new Map(
    spans.map(([id, span]) => [id, spliced(oldSeries(id) ?? EMPTY_SERIES, fresh.get(id)!, span, source)]),
  );
}

/** The holdings of each account whose holdings or valuations changed. */
async function changedHoldings(
  db: Db,
  accountIds: string[],
  old: Map<string, BookAccount>,
  changes: Changes,
): Promise<Map<string, BookHolding[]>> {
  const relisted = accountIds.filter((id) => !old.has(id) || spanOf(changes.holdings, id));
  const lists = new Map<string, readonly Omit<BookHolding, 'valuations'>[]>();
  const records = relisted.length > 0 ? await readHoldings(db, relisted) : [];
  for (const id of relisted)
    lists.set(
      id,
      records.filter(({ accountId }) => accountId === id),
    );
  const { valuations: revalued } = changes;
  for (const id of accountIds) {
    const holdings = old.get(id)?.holdings ?? [];
    const touched = revalued && (revalued.has(null) || holdings.some((holding) => revalued.has(holding.id)));
    if (touched && !lists.has(id)) lists.set(id, holdings);
  }

  // A holding that moved has left one of these accounts for another.
  const known = byId([...lists.keys()].flatMap((id) => old.get(id)?.holdings ?? []));
  const oldSeries = (id: string): Series | undefined => known.get(id)?.valuations;
  const fresh = await changedSeries(db, 'valuations', [...lists.values()].flat(), revalued, oldSeries);
  return new Map(
    [...lists].map(([accountId, holdings]) => [
      accountId,
      holdings.map(({ id, name, assetClass, strategy, currency, alreadyOwned }) => {
        const valuations = fresh.get(id) ?? oldSeries(id)!;
        return { id, name, assetClass, strategy, currency, alreadyOwned, valuations };
      }),
    ]),
  );
}

async function splicedTransactions(
  db: Db,
  id: string,
  old: readonly BookTransaction[],
  span: Span,
): Promise<BookTransaction[]> {
  const fresh = await readTransactions(db, id, span);
  return old
    .filter(({ day }) => day < span.from)
    .concat(
      fresh,
      old.filter(({ day }) => day > span.to),
    );
}

async function changedAccounts(
  db: Db,
  portfolioId: string,
  book: Book,
  changes: Changes,
): Promise<BookAccount[]> {
  const old = byId(book.accounts);
  const records = changes.accounts ? await readAccounts(db, portfolioId) : book.accounts;
  const holdings = await changedHoldings(
    db,
    records.map(({ id }) => id),
    old,
    changes,
  );
  const accounts: BookAccount[] = [];
  for (const record of records) {
    const { id } = record;
    const before = old.get(id);
    const span = before ? spanOf(changes.transactions, id) : ALL_DAYS;
    if (span === ALL_DAYS) await setImmediate();
    const account = {
      ...record,
      holdings: holdings.get(id) ?? before!.holdings,
      transactions: span
        ? await splicedTransactions(db, id, before?.transactions ?? [], span)
        : before!.transactions,
    };
    // The engine's work on an account is kept for as long as it is the same object.
    const untouched =
      before && !span && !holdings.has(id) && (record === before || isDeepStrictEqual(account, before));
    accounts.push(untouched ? before : account);
  }
  return accounts;
}

async function changedRates(db: Db, portfolioId: string, rates: BookRates, span: Span): Promise<BookRates> {
  const fresh = await readRates(db, portfolioId, span);
  const pairs = new Map<string, Series>();
  for (const key of new Set([...rates.pairs.keys(), ...fresh.keys()])) {
    const series = spliced(
      rates.pairs.get(key) ?? EMPTY_SERIES,
      fresh.get(key) ?? EMPTY_SERIES,
      span,
      'closes',
    );
    if (series.days.length > 0) pairs.set(key, series);
  }
  return editedRates(rates, pairs, span);
}

async function changedBenchmarks(
  db: Db,
  portfolioId: string,
  book: Book,
  changes: Changes,
): Promise<Book['benchmarks']> {
  const old = byId(changes.benchmarks ? [] : book.benchmarks);
  const records = changes.benchmarks ? await readBenchmarks(db, portfolioId) : book.benchmarks;
  const fresh = await changedSeries(db, 'closes', records, changes.closes, (id) => old.get(id)?.closes);
  return records.map((record) => ({ ...record, closes: fresh.get(record.id) ?? old.get(record.id)!.closes }));
}

/** A new book, with the changed parts read again and the rest shared with the old one. */
export async function applyChanges(db: Db, portfolioId: string, book: Book, changes: Changes): Promise<Book> {
  const rateSpan = spanOf(changes.rates, null);
  return {
    remember: book.remember,
    accounts: await changedAccounts(db, portfolioId, book, changes),
    groupings: changes.groupings ? await readGroupings(db, portfolioId) : book.groupings,
    benchmarks: await changedBenchmarks(db, portfolioId, book, changes),
    rates: rateSpan ? await changedRates(db, portfolioId, book.rates, rateSpan) : book.rates,
  };
}

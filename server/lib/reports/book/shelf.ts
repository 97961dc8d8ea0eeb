import { type Book, type BookAccount, type Remember, derived } from '@family-office/core/engine/book';
import { NO_RATES } from '@family-office/core/engine/rateEdits';
import { LRUCache } from 'lru-cache';
import type { Db } from '@/db/client';
import { applyChanges } from './applyChanges';
import { KEPT_REVISIONS, readChanges } from './changes';

const MEGABYTE = 2 ** 20;

/** Estimates, which include what the engine derives from each. */
const BYTES = {
  book: 10_000,
  holding: 1_500,
  valuation: 12,
  transaction: 400,
  letter: 2,
  rate: 36,
  row: 140,
};
const NOT_LOADED = -1;
const TRIES_WITHOUT_A_SNAPSHOT = 2;

interface Edition {
  book: Book;
  revision: number;
}

export interface Shelf {
  /** The portfolio's book at `revision` or later. */
  open(portfolioId: string, revision: number): Promise<Book>;
  /** The latest book, if the portfolio's is held at all. */
  refresh(portfolioId: string): Promise<Book | undefined>;
  /** Keeps the book as it is now until `work` is done, so that no report shows a part of that work. */
  whileFrozen<Result>(portfolioId: string, work: () => Promise<Result>): Promise<Result>;
}

const sizeOfAccount = derived(({ holdings, transactions }: BookAccount): number => {
  let bytes = BYTES.holding * (holdings.length + 1);
  for (const { valuations } of holdings) bytes += BYTES.valuation * valuations.days.length;
  for (const { note } of transactions) bytes += BYTES.transaction + BYTES.letter * (note?.length ?? 0);
  return bytes;
});

function sizeOf({ accounts, benchmarks, rates }: Book): number {
  let bytes = accounts.reduce((sum, account) => sum + sizeOfAccount(account), BYTES.book);
  for (const { days } of [...rates.pairs.values(), ...benchmarks.map(({ closes }) => closes)]) {
    bytes += BYTES.rate * days.length;
  }
  return bytes;
}

/**
 * Reads outside a transaction first, which leaves the embedded database free for others. That is consistent if
 * the revision has not moved meanwhile. Under steady writing, the last few changes are read from one snapshot.
 */
async function catchUp(db: Db, portfolioId: string, from: Edition): Promise<Edition> {
  let current = from;
  async function step(connection: Db): Promise<boolean> {
    const { revision, changes } = await readChanges(connection, portfolioId, current.revision);
    if (revision === current.revision) return false;
    current = { revision, book: await applyChanges(connection, portfolioId, current.book, changes) };
    return true;
  }
  for (let tries = 0; tries < TRIES_WITHOUT_A_SNAPSHOT; tries += 1) if (!(await step(db))) return current;
  await db.transaction(step, { isolationLevel: 'repeatable read', accessMode: 'read only' });
  return current;
}

/** Revisions start at random, so only a near one is a later one of the same portfolio. */
const covers = (edition: Edition, revision: number): boolean =>
  edition.revision >= revision && edition.revision - revision <= KEPT_REVISIONS;

/** Holds the books of the portfolios in use, and the engine's converted rows, each within a number of bytes. */
export function createShelf(db: Db, limits = { books: 256 * MEGABYTE, rows: 96 * MEGABYTE }): Shelf {
  // A book larger than the limit is held alone, since reading it for every report would be worse.
  const editions = new LRUCache<string, Edition>({
    maxSize: limits.books,
    sizeCalculation: ({ book }) => Math.min(sizeOf(book), limits.books),
  });
  const rows = new LRUCache<string, object>({ maxSize: limits.rows });
  const loading = new Map<string, Promise<Edition>>();
  const frozen = new Map<string, Promise<Edition>>();

  function emptyEdition(portfolioId: string): Edition {
    const remember: Remember = (key, count, make) => {
      const kept = rows.get(portfolioId + key) as ReturnType<typeof make> | undefined;
      if (kept) return kept;
      const value = make();
      rows.set(portfolioId + key, value, { size: BYTES.row * (count + 2) });
      return value;
    };
    return {
      revision: NOT_LOADED,
      book: { accounts: [], groupings: [], benchmarks: [], rates: NO_RATES, remember },
    };
  }

  async function load(portfolioId: string): Promise<Edition> {
    try {
      const edition = await catchUp(db, portfolioId, editions.get(portfolioId) ?? emptyEdition(portfolioId));
      editions.set(portfolioId, edition);
      return edition;
    } finally {
      loading.delete(portfolioId);
    }
  }

  function loadOnce(portfolioId: string): Promise<Edition> {
    if (!loading.has(portfolioId)) loading.set(portfolioId, load(portfolioId));
    return loading.get(portfolioId)!;
  }

  async function open(portfolioId: string, revision: number): Promise<Book> {
    const held = editions.get(portfolioId);
    if (held && covers(held, revision)) return held.book;
    // A load that was under way may have begun before this revision. The next one cannot have.
    const underWay = await loading.get(portfolioId);
    if (underWay && covers(underWay, revision)) return underWay.book;
    return (await (frozen.get(portfolioId) ?? loadOnce(portfolioId))).book;
  }

  async function refresh(portfolioId: string): Promise<Book | undefined> {
    if (editions.has(portfolioId) && !frozen.has(portfolioId)) return (await loadOnce(portfolioId)).book;
  }

  async function whileFrozen<Result>(portfolioId: string, work: () => Promise<Result>): Promise<Result> {
    const latest = Promise.allSettled([loading.get(portfolioId)]).then(() => loadOnce(portfolioId));
    frozen.set(portfolioId, latest);
    return latest.then(work).finally(() => frozen.delete(portfolioId));
  }

  return { open, refresh, whileFrozen };
}

import { type SQL, and, eq, inArray, or, sql } from 'drizzle-orm';
import { accounts, groupings, holdings, transactions } from '@/db/schema/ledger';
import { searchableWords } from '@/db/schema/searchText';
import type { Keyset } from '@/lib/http/paging';
import type { Scope } from './scope';

/** A common word fills a page from this many of the newest rows, sooner than the index can list all its matches. */
const NEWEST_ROWS = 1000;
const MAX_WORDS = 8;
const NAMED_BY = [
  [accounts, transactions.accountId],
  [holdings, transactions.holdingId],
  [groupings, transactions.groupingId],
] as const;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Each word starts a word of the note, the category, or the name of the account, holding or grouping. */
async function matching({ db, portfolioId }: Scope, words: string[]): Promise<SQL | undefined> {
  const ways = words.map((word) => [
    sql`${searchableWords(transactions)} @@ to_tsquery('simple', ${`${word}:*`})`,
  ]);
  for (const [table, column] of NAMED_BY) {
    const hasWord = words.map((word) => sql`${table.name} ilike ${`%${word}%`}`);
    const named = await db
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(and(eq(table.portfolioId, portfolioId), or(...hasWord)));
    words.forEach((word, index) => {
      const ids = named
        .filter(({ name }) => wordsOf(name).some((each) => each.startsWith(word)))
        .map(({ id }) => id);
      if (ids.length > 0) ways[index]!.push(sql`${column} = any(${`{${ids.join()}}`}::uuid[])`);
    });
  }
  return and(...ways.map((each) => or(...each)));
}

/** A condition that picks one page of the `listed` transactions that match a search. */
export async function pageOfMatches(
  scope: Scope,
  search: string,
  listed: SQL | undefined,
  paging: Keyset,
): Promise<SQL> {
  const words = wordsOf(search).slice(0, MAX_WORDS);
  if (words.length === 0) return sql`false`;
  const matches = await matching(scope, words);
  const order = sql.join(paging.order, sql`, `);
  const firstIds = async (candidates: SQL, condition: SQL | undefined): Promise<string[]> => {
    // Materialised, or the planner walks the whole date index in the hope of meeting a page of matches early.
    const { rows } = await scope.db.execute<{ id: string }>(sql`
      with found as materialized (select id, date from ${candidates} where ${condition})
      select id from found as transactions order by ${order} limit ${paging.limit}`);
    return rows.map(({ id }) => id);
  };
  const newest = sql`(select * from ${transactions} where ${listed} order by ${order} limit ${NEWEST_ROWS}) as transactions`;
  const recent = await firstIds(newest, matches);
  return inArray(
    transactions.id,
    recent.length === paging.limit ? recent : await firstIds(sql`${transactions}`, and(listed, matches)),
  );
}

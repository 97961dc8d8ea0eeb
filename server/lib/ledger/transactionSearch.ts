import { dayNumber } from '@family-office/core/calendar/days';
import type { Book, BookAccount, BookTransaction } from '@family-office/core/engine/book';
import { NEVER } from '@family-office/core/engine/series';

// A search reads the book, which is quicker than an index of words and costs a write nothing.

const MAX_WORDS = 8;
const LETTER = String.raw`[\p{L}\p{M}\p{N}]`;

type Test = (transaction: BookTransaction) => boolean;

export interface Search {
  text: string;
  /** The tests of the list's other conditions. */
  listsAccount(account: BookAccount): boolean;
  lists: Test;
  /** The date and id of the previous page's last row. */
  after: string[] | undefined;
  limit: number;
}

/** The look behind comes last, so that the word itself is what is scanned for. */
const startsOfWords = (text: string): RegExp[] =>
  (text.match(new RegExp(`${LETTER}+`, 'gu')) ?? [])
    .slice(0, MAX_WORDS)
    .map((word) => new RegExp(`${word}(?<!${LETTER}${word})`, 'iu'));

/** The word starts a word of the note, the category, or the name of the holding or grouping. */
function testFor(word: RegExp, book: Book, account: BookAccount): Test {
  const named = new Set<string | null>(
    [...account.holdings, ...book.groupings].filter(({ name }) => word.test(name)).map(({ id }) => id),
  );
  const categories = new Map<string, boolean>();
  const inCategory = (category: string): boolean =>
    categories.get(category) ?? categories.set(category, word.test(category)).get(category)!;
  return ({ note, category, holdingId, groupingId }) =>
    (named.size > 0 && (named.has(holdingId) || named.has(groupingId))) ||
    (category !== null && inCategory(category)) ||
    (note !== null && word.test(note));
}

const newestFirst = (a: BookTransaction, b: BookTransaction): number =>
  b.day - a.day || (a.id < b.id ? 1 : -1);

/** The ids of one page of the transactions that match every word, newest first. */
export function searchTransactions(
  book: Book,
  { text, listsAccount, lists, after, limit }: Search,
): string[] {
  const words = startsOfWords(text);
  if (words.length === 0) return [];
  const [lastDay, lastId] = after ? [dayNumber(after[0]!), after[1]!] : [NEVER, ''];
  let page: BookTransaction[] = [];
  for (const account of book.accounts.filter(listsAccount)) {
    const tests = words
      .filter((word) => !word.test(account.name))
      .map((word) => testFor(word, book, account));
    const oldestWanted = page[limit - 1]?.day ?? -NEVER;
    const full = page.length + limit;
    for (let index = account.transactions.length - 1; index >= 0 && page.length < full; index -= 1) {
      const transaction = account.transactions[index]!;
      const { day, id } = transaction;
      if (day < oldestWanted) break;
      if (day > lastDay || (day === lastDay && id >= lastId)) continue;
      const failed = tests.findIndex((test) => !test(transaction));
      if (failed < 0 && lists(transaction)) page.push(transaction);
      // The rarest word comes to be tried first.
      if (failed > 0) tests.unshift(...tests.splice(failed, 1));
    }
    page = page.sort(newestFirst).slice(0, limit);
  }
  return page.map(({ id }) => id);
}

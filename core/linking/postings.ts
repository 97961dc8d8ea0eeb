import type { Day } from '../calendar/days';
import { TRANSFER_CATEGORY, isIncomeOrExpense } from '../ledger/transactionRules';
import { absolute, formatCents } from '../money/decimal';
import type { TransferTarget } from '../schemas/importedRows';
import type { TransactionKind } from '../schemas/transactions';
import { type Reading, readEntry } from './categories';
import { groupBy, lowest } from './collections';
import { BALANCE_KEY, type Entry, type Feed, type PayeeChoice, type Position } from './model';
import { compareText, payeeKey, plainText } from './text';

/** A transaction in the making. The steps of the derivation refine it in place. */
export interface Posting extends Reading {
  feed: Feed;
  /** Null for a trade or an adjustment that was inferred. */
  entry: Entry | null;
  key: string;
  date: Day;
  /** Its effect on the account's cash. */
  cents: bigint;
  note: string;
  holdingKey: string | null;
  /** Where the user says that the other side is. */
  target: TransferTarget | null;
  chosenCategory: string | null;
  /** Shared by the two sides of a transfer. */
  transferKey: string | null;
}

export type InferredFields = Pick<
  Posting,
  'key' | 'date' | 'cents' | 'kind' | 'category' | 'holdingKey' | 'note'
>;

export const inferredPosting = (feed: Feed, fields: InferredFields): Posting => ({
  ...fields,
  feed,
  entry: null,
  household: false,
  wording: 'known',
  target: null,
  chosenCategory: null,
  transferKey: null,
});

export const flowKind = (cents: bigint): TransactionKind => (cents > 0n ? 'contribution' : 'withdrawal');

/** Whether it moves money into or out of what is measured. */
export const isFlow = ({ kind, household }: { kind: TransactionKind; household: boolean }): boolean =>
  household || kind === 'contribution' || kind === 'withdrawal';

/** A refund is a negative expense; every other kind gives its own direction. */
export function amountOf({ kind, cents }: Pick<Posting, 'kind' | 'cents'>): string {
  if (!isIncomeOrExpense(kind)) return formatCents(absolute(cents));
  return formatCents(kind === 'income' ? cents : -cents);
}

export function makeTransfer(posting: Posting, transferKey: string): void {
  posting.kind = flowKind(posting.cents);
  posting.household = false;
  posting.category = TRANSFER_CATEGORY;
  posting.holdingKey = BALANCE_KEY;
  posting.transferKey = transferKey;
}

/** Whether the target is something that this feed values, and not a holding kept by hand beside it. */
export const leadsInto = ({ accountId, handover }: Feed, target: TransferTarget): boolean =>
  target.accountId === accountId &&
  (!target.holdingId || (handover?.holdings.some(({ id }) => id === target.holdingId) ?? false));

interface Mention {
  key: string;
  /** The text without the position's name. */
  rest: string;
}

// Also symbols, but far more often words of the description.
const COMMON_WORDS = new Set('a all and at buy by cash div fee for from in int of on to you'.split(' '));

/** Finds the position that a text mentions: by name before symbol, and by the longest of either. */
function positionFinder({ type, snapshots }: Feed): (text: string) => Mention | undefined {
  const listed = type === 'brokerage' ? snapshots.flatMap(({ positions }) => positions) : [];
  const positions = [...new Map(listed.map((position) => [position.key, position])).values()];
  const phrases = (phraseOf: (position: Position) => string): { key: string; phrase: string }[] =>
    positions
      .map((position) => ({ key: position.key, phrase: plainText(phraseOf(position)) }))
      .filter(({ phrase }) => phrase && !COMMON_WORDS.has(phrase))
      .sort((a, b) => b.phrase.length - a.phrase.length);
  const ranked = [...phrases(({ name }) => name), ...phrases(({ symbol }) => symbol ?? '')];
  const byFirstWord = groupBy(ranked, ({ phrase }) => phrase.split(' ')[0]);

  return (text) => {
    const padded = ` ${text} `;
    const possible =
      byFirstWord.size > 0 ? text.split(' ').flatMap((word) => byFirstWord.get(word) ?? []) : [];
    const mentioned = possible.filter(({ phrase }) => padded.includes(` ${phrase} `));
    const found = lowest(mentioned, (each) => ranked.indexOf(each));
    return found && { key: found.key, rest: padded.replaceAll(` ${found.phrase}`, '').trim() };
  };
}

/** Ordered by content alone, so that the order in which entries arrived changes nothing. */
const byContent = (a: Entry, b: Entry): number =>
  compareText(a.date, b.date) ||
  Number(a.cents - b.cents) ||
  compareText(a.description, b.description) ||
  compareText(a.id, b.id);

export function readPostings(feed: Feed, choices: ReadonlyMap<string, PayeeChoice>): Posting[] {
  const findPosition = positionFinder(feed);
  return feed.entries.toSorted(byContent).map((entry) => {
    const cents = feed.flipTransactions ? -entry.cents : entry.cents;
    const text = plainText(`${entry.payee} ${entry.description}`);
    const mention = findPosition(text);
    const reading = readEntry(feed.type, mention?.rest ?? text, cents > 0n, mention !== undefined);
    const choice = choices.size > 0 ? choices.get(payeeKey(entry)) : undefined;
    const target = entry.transfer ?? choice?.transfer ?? null;
    const onBalance = feed.type !== 'brokerage' || isFlow(reading);
    return {
      // Spelled out, because a spread here was the slowest line of a large import.
      kind: reading.kind,
      category: reading.category,
      household: reading.household,
      wording: reading.wording,
      feed,
      entry,
      key: entry.id,
      date: entry.date,
      cents,
      note: entry.description || entry.payee,
      holdingKey: onBalance ? BALANCE_KEY : (mention?.key ?? null),
      // A payee's rule also meets that payee's entries in the account that it points to.
      target: target && leadsInto(feed, target) ? null : target,
      chosenCategory: choice?.category ?? null,
      transferKey: null,
    };
  });
}

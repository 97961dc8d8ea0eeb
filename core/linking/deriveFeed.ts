import { absolute } from '../money/decimal';
import { LOAN_CATEGORY, SALARY_CATEGORY } from './categories';
import { type DerivedAccount, deriveAccount, transactionOf } from './deriveAccount';
import { continueHandKept } from './handover';
import { adjustmentKey } from './holes';
import { BALANCE_KEY, type Feed, type IdMaker, type TransactionRow, holdingIdOf } from './model';
import { type Posting, flowKind, isFlow } from './postings';
import { type Transfers, linkedTargetOf } from './transfers';

const LARGE_CENTS = 1_000_000n;

/** How many units buy about what a dollar does, to the nearest power of ten. Only for telling what is large. */
const UNITS_BY_CURRENCY = new Map(
  Object.entries({
    10: 'BRL CNY CZK DKK HKD MXN NOK SEK THB TRY TWD ZAR',
    100: 'HUF INR ISK JPY PHP PKR RUB',
    1000: 'ARS CLP COP KRW NGN',
    10_000: 'IDR VND',
  }).flatMap(([units, currencies]) => currencies.split(' ').map((code) => [code, BigInt(units)] as const)),
);

export interface DerivedFeed extends DerivedAccount {
  /** The large entries and loan payments that matched nothing. */
  reviewIds: string[];
}

function needsReview(posting: Posting): boolean {
  const { entry, feed } = posting;
  if (!entry || entry.reviewed || posting.transferKey || posting.chosenCategory) return false;
  // Until it is marked as a transfer, the debt that it repays shrinks as if by a gain.
  if (posting.category === LOAN_CATEGORY) return true;
  const large = LARGE_CENTS * (UNITS_BY_CURRENCY.get(feed.currency) ?? 1n);
  const mayBeTransfer = isFlow(posting) || feed.type === 'bank';
  return mayBeTransfer && posting.category !== SALARY_CATEGORY && absolute(posting.cents) >= large;
}

function otherSideOf(marked: Posting, feeds: Feed[], idOf: IdMaker): TransactionRow[] {
  if (!marked.target) return [];
  const { accountId, holdingId } = marked.target;
  const linked = linkedTargetOf(marked, feeds);
  return [
    {
      ...transactionOf(marked, idOf),
      id: idOf(marked.key, `other side ${accountId} ${holdingId}`),
      accountId,
      holdingId: linked ? holdingIdOf(linked, BALANCE_KEY, idOf) : holdingId,
      kind: flowKind(-marked.cents),
      externalId: null,
    },
  ];
}

/** A portfolio's postings, after `findTransfers` has paired them across its accounts. */
export interface PairedPostings {
  postingsByFeed: Map<Feed, Posting[]>;
  transfers: Transfers;
}

/**
 * The ledger rows that one feed should have. They depend only on what the providers and the user have said, never
 * on the syncs that brought it, so any sequence of syncs ends in the same ledger.
 */
export function deriveFeed(
  feed: Feed,
  { postingsByFeed, transfers }: PairedPostings,
  idOf: IdMaker,
): DerivedFeed {
  const postings = postingsByFeed.get(feed) ?? [];
  const account = deriveAccount(feed, postings, idOf);
  const rows = feed.handover ? continueHandKept(feed, feed.handover, account, idOf) : account;
  const imported = new Set(rows.transactions.map(({ id }) => id));
  const otherSides = transfers.oneSided
    .filter(({ key }) => imported.has(key))
    .flatMap((marked) => otherSideOf(marked, [...postingsByFeed.keys()], idOf));
  return {
    ...rows,
    transactions: rows.transactions.concat(otherSides),
    unexplainedRemainder: account.unexplainedRemainder,
    holes: account.holes.filter((hole) => imported.has(idOf(feed.id, adjustmentKey(hole)))),
    reviewIds: postings.filter((each) => imported.has(each.key) && needsReview(each)).map(({ key }) => key),
  };
}

import { formatCount } from '../format/amounts';
import type { Account, HistorySummary } from '../schemas/accounts';
import type { Transaction } from '../schemas/transactions';

const MAX_NAMED_VIEWS = 5;

function listOf(parts: string[]): string {
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

function alsoDeleted(counts: [count: number, noun: string][]): string {
  const parts = counts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun));
  return parts.length > 0 ? `This also deletes its ${listOf(parts)}.` : 'Nothing else goes with it.';
}

const historyCounts = (summary: HistorySummary): [number, string][] => [
  [summary.valuationCount, 'valuation'],
  [summary.transactionCount, 'transaction'],
];

/** The summary is undefined when the server cannot be asked. */
export function accountLoss(
  account: Pick<Account, 'holdingCount' | 'source'>,
  summary?: HistorySummary,
): string {
  const loss = summary
    ? alsoDeleted([[account.holdingCount, 'holding'], ...historyCounts(summary)])
    : 'This also deletes all its holdings, valuations and transactions.';
  return account.source === 'linked' ? `${loss} Later syncs leave it out.` : loss;
}

export function holdingLoss(summary?: HistorySummary): string {
  const loss = summary
    ? alsoDeleted(historyCounts(summary))
    : 'This also deletes all its valuations and transactions.';
  return `${loss} Past periods change too. If it was sold, close it instead, which keeps its history.`;
}

export function transactionLoss({ source, transferId }: Pick<Transaction, 'source' | 'transferId'>): string {
  const others = transferId
    ? 'Its other sides that were entered by hand go too.'
    : 'Nothing else goes with it.';
  return `${others} Valuations stay as they are.${source === 'linked' ? ' Later syncs will not bring it back.' : ''}`;
}

export function affectedViewsText(names: string[]): string {
  const quoted = names.slice(0, MAX_NAMED_VIEWS).map((name) => `“${name}”`);
  const rest = names.length - quoted.length;
  const named = listOf(rest > 0 ? [...quoted, `${rest} more`] : quoted);
  return names.length === 1
    ? `Your view ${named} names it, and will say that it is gone.`
    : `Your views ${named} name it, and will say that it is gone.`;
}

import { otherSides, type Movement } from '@family-office/core/ledger/counterpart';
import { isTrade } from '@family-office/core/ledger/transactionRules';
import type { Counterpart } from '@family-office/core/schemas/counterpart';
import type { ImportQuery } from '@family-office/core/schemas/imports';
import { found } from '@/lib/http/errors';
import type { Directory } from './directory';
import { Tally } from './tally';

const flowKey = ({ accountId, date, kind, amount, currency }: Movement): string =>
  [accountId, date, kind, amount, currency].join();

const OUTSIDE: Counterpart = { type: 'outside' };

/** Decides where the money came from or went for trades in accounts with no cash holding. */
export class TradeMoney {
  /** How many trades the question is about. */
  unexplained = 0;
  /** How many of them got another side. */
  recorded = 0;
  private readonly flows = new Tally();
  private readonly accountsThatListFlows = new Set<string>();
  private readonly accountsWithCash: Set<string>;

  constructor(
    directory: Directory,
    private readonly answer: ImportQuery['tradeMoney'],
  ) {
    const cash = directory.holdings.stored.filter(({ assetClass }) => assetClass === 'cash');
    this.accountsWithCash = new Set(cash.map(({ accountId }) => accountId));
    if (answer && answer !== 'outside' && answer !== 'same')
      found(
        directory.accounts.stored.find(({ id }) => id === answer),
        'Account',
      );
  }

  /** A contribution or withdrawal that names no holding may be the money of a trade. */
  notice(entry: Movement): void {
    if (entry.holdingId || (entry.kind !== 'contribution' && entry.kind !== 'withdrawal')) return;
    this.flows.add(flowKey(entry));
    this.accountsThatListFlows.add(entry.accountId + entry.kind);
  }

  sidesOf(entry: Movement): Movement[] {
    if (!isTrade(entry.kind) || !entry.holdingId || this.accountsWithCash.has(entry.accountId)) return [];
    const flow = otherSides(entry, OUTSIDE)[0]!;
    if (this.flows.take(flowKey(flow))) return [];
    this.unexplained++;
    // Where such flows are listed already, adding one for each trade would count the money twice.
    const answer =
      this.answer ?? (this.accountsThatListFlows.has(entry.accountId + flow.kind) ? 'same' : 'outside');
    if (answer === 'same' || answer === entry.accountId) return [];
    this.recorded++;
    return otherSides(entry, answer === 'outside' ? OUTSIDE : { type: 'account', accountId: answer });
  }
}

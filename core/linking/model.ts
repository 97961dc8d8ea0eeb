import type { Day } from '../calendar/days';
import type { Movement } from '../ledger/counterpart';
import type { AccountType } from '../schemas/accounts';
import type { AssetClass } from '../schemas/holdings';
import type { TransferTarget } from '../schemas/importedRows';

/** A posted transaction, as a provider reports it. */
export interface ReportedEntry {
  providerId: string;
  postedOn: Day;
  /** Positive is money in. */
  cents: bigint;
  description: string;
  payee: string;
}

/** A reported entry under an id of ours, which outlasts the provider's and is also its transaction's id. */
export interface Entry extends Omit<ReportedEntry, 'providerId' | 'postedOn'> {
  id: string;
  externalId: string;
  date: Day;
  transfer: TransferTarget | null;
  /** A transfer whose other side is in the ledger already, in an account that is no longer linked. */
  settled: boolean;
  reviewed: boolean;
  /** The user has deleted its transaction, or changed its kind. */
  overruled: boolean;
}

/** All the lots of one security. */
export interface Position {
  key: string;
  name: string;
  symbol: string | null;
  shares: string;
  value: string;
}

export interface Snapshot {
  date: Day;
  cents: bigint;
  positions: Position[];
  /** False when the answer had errors or no list of positions: what it leaves out may still be there. */
  complete: boolean;
  /**
   * What the entries of its last days came to when it was read, which tells late ones apart. Null if the balance
   * cannot be checked against the entries.
   */
  recentCents: bigint | null;
}

/** Days whose entries the provider never sent. Values are known up to `after`, and again from `by`. */
export interface Hole {
  after: Day;
  by: Day;
  /** What the missing entries come to. */
  cents: bigint;
}

export type HoleDays = Pick<Hole, 'after' | 'by'>;

/** How an account stood when it was last kept by hand. */
export interface Handover {
  /** The day of its last valuation, and of its last valuation or transaction. */
  valuedUntil: Day | null;
  keptUntil: Day | null;
  /** The holdings that the link replaces. One with a `key` carries on as that position, or as the balance. */
  holdings: { id: string; key: string | null; currency: string; value: string }[];
  /** Flows that were still waiting for a valuation. With no holding, they were spread over the account. */
  waiting: { holdingId: string | null; currency: string; amount: string }[];
}

export interface AccountSettings {
  type: AccountType;
  flipBalance: boolean;
  flipTransactions: boolean;
}

/** Everything that a provider has said about one account, with what the user has said about it. */
export interface Feed extends AccountSettings {
  id: string;
  accountId: string;
  name: string;
  currency: string;
  /** The entries have been asked for, without a gap, from this day on. */
  coveredFrom: Day | null;
  entries: Entry[];
  /** Oldest first. */
  snapshots: Snapshot[];
  /** The user's class for what the balance holds beyond its positions. */
  remainderClass: AssetClass | null;
  handover: Handover | null;
}

export interface PayeeChoice {
  category: string | null;
  transfer: TransferTarget | null;
}

export interface HoldingRow {
  id: string;
  name: string;
  symbol: string | null;
  assetClass: AssetClass;
  quantity: string;
  /** Made by hand: a sync keeps its quantity and values current, and never deletes it. */
  adopted: boolean;
}

export interface TransactionRow extends Movement {
  id: string;
  category: string | null;
  note: string | null;
  household: boolean;
  externalId: string | null;
  inferred: boolean;
  transferId: string | null;
}

/** Values by day, oldest first. */
export type Series = Map<Day, bigint>;

/** The ledger rows that a feed should have. Its transactions include the other sides of its transfers. */
export interface WantedRows {
  holdings: HoldingRow[];
  /** By holding id. */
  valuations: Map<string, Series>;
  transactions: TransactionRow[];
}

/** Gives the same id for the same owner and key, every time. */
export type IdMaker = (ownerId: string, key: string) => string;

/** The key of the holding that carries a balance, or what remains of it beyond the positions. */
export const BALANCE_KEY = 'balance';

export function holdingIdOf(feed: Pick<Feed, 'id' | 'handover'>, key: string, idOf: IdMaker): string {
  return feed.handover?.holdings.find((holding) => holding.key === key)?.id ?? idOf(feed.id, key);
}

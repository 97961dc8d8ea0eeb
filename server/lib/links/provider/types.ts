import type { Day } from '@family-office/core/calendar/days';
import type { Position, ReportedEntry } from '@family-office/core/linking/model';
import type { Span } from '@family-office/core/linking/windows';
import type { LinkProblemCode } from '@family-office/core/schemas/links';

export interface TimedEntry extends ReportedEntry {
  /** Unix seconds. */
  postedAt: number;
}

export interface AccountAddress {
  /** Unique only within its institution. */
  providerId: string;
  institutionKey: string;
  institution: string;
}

export interface ReportedAccount extends AccountAddress {
  name: string;
  currency: string;
  cents: bigint;
  /** The UTC day. */
  balanceDate: Day;
  /** Posted entries only. */
  entries: TimedEntry[];
  /** Null when the answer does not list positions. */
  positions: Position[] | null;
}

/** Trouble that an answer reports. It concerns the accounts that match every part of the address that it gives. */
export interface ReportedProblem extends Partial<AccountAddress> {
  code: LinkProblemCode;
  text: string | null;
}

export interface ProviderAnswer {
  accounts: ReportedAccount[];
  problems: ReportedProblem[];
  notices: string[];
}

/** A request that brought no answer. */
export class ProviderError extends Error {
  override name = 'ProviderError';

  constructor(
    readonly code: LinkProblemCode,
    readonly details: { text?: string | null; retryable?: boolean; retryAfterMs?: number } = {},
  ) {
    super(code);
  }
}

export type ClaimRefusal =
  'token_invalid' | 'token_foreign' | 'token_used' | 'payment_required' | 'provider_down';

/** An account-aggregation service. */
export interface Provider {
  /** Where the user signs in. */
  signInUrl: string;
  /** Exchanges a setup token, once, for lasting access. */
  claim(setupToken: string): Promise<{ access: string } | { refusal: ClaimRefusal }>;
  /** Makes one request, for all accounts with their entries in the span. Throws ProviderError. */
  fetchAccounts(access: string, span: Span): Promise<ProviderAnswer>;
}

/** Days are counted from 1970-01-01 in UTC, and money in whole cents. */
export interface Entry {
  id: string;
  day: number;
  /** Positive is money in. */
  cents: number;
  description: string;
  payee: string;
  pending?: true;
}

export interface Position {
  id: string;
  symbol: string;
  description: string;
  shares: number;
  cents: number;
}

export interface Institution {
  id: string;
  name: string;
  domain: string;
}

export interface BankAccount {
  id: string;
  institution: Institution;
  name: string;
  currency: string;
  balanceCents: number;
  /** The balance is the one at the start of this day. */
  balanceDay: number;
  entries: Entry[];
  positions?: Position[];
}

export interface Problem {
  code: 'con.auth' | 'act.failed';
  message: string;
  institution: Institution;
  accountId?: string;
}

export interface Statement {
  accounts: BankAccount[];
  problems?: Problem[];
}

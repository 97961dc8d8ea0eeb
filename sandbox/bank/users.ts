import type { Grant } from '../grants';
import { brokerage } from './brokerage';
import { dayOf } from './calendar';
import { airMiles, card, checking, HARBOR_BANK, mortgage, savings, TO_BROKERAGE, TO_DEBTS } from './everyday';
import type { BankAccount, Problem, Statement } from './types';

export const DEFAULT_USERNAME = 'demo';
export const PASSWORD = 'sandbox';

export interface SandboxUser {
  username: string;
  story: string;
  /** How long after a token is claimed its requests answer 503. */
  outageMs?: number;
  act(grant: Grant, now: number): Statement | { refusal: 402 | 403 };
}

function usualAccounts(now: number): Statement {
  return { accounts: [checking(dayOf(now), TO_BROKERAGE), brokerage(dayOf(now))] };
}

function withNewIds(account: BankAccount, { id, syncNumber }: Grant): BankAccount {
  const entries = account.entries.map((entry) => ({
    ...entry,
    id: `${entry.id}-${id.slice(0, 6)}-${syncNumber}`,
  }));
  return { ...account, id: `${account.id}-${id.slice(0, 6)}`, entries };
}

function twoBanks(now: number, problemAtHarbor?: Omit<Problem, 'institution'>): Statement {
  const today = dayOf(now);
  if (!problemAtHarbor) return { accounts: [checking(today), savings(today)] };
  return { accounts: [checking(today)], problems: [{ ...problemAtHarbor, institution: HARBOR_BANK }] };
}

const troubled = (grant: Grant): boolean => grant.syncNumber > 1 && !grant.signedInAgain;

export const USERS: SandboxUser[] = [
  {
    username: DEFAULT_USERNAME,
    story: 'A checking and a brokerage account',
    act: (_, now) => usualAccounts(now),
  },
  {
    username: 'debts',
    story: 'A card, a mortgage reported as positive, and air miles',
    act: (_, now) => {
      const today = dayOf(now);
      return { accounts: [checking(today, TO_DEBTS), card(today), mortgage(today), airMiles(today)] };
    },
  },
  {
    username: 'reissued',
    story: 'New transaction ids at each sync, new account ids at each link',
    act: (grant, now) => ({
      accounts: usualAccounts(now).accounts.map((account) => withNewIds(account, grant)),
    }),
  },
  {
    username: 'sold',
    story: 'A position is gone at the second sync',
    act: (grant, now) => {
      const soldOn = dayOf(grant.claimedAt) - 1;
      const today = grant.syncNumber === 1 ? soldOn - 1 : dayOf(now);
      return { accounts: [checking(today, TO_BROKERAGE), brokerage(today, soldOn)] };
    },
  },
  {
    username: 'expired',
    story: 'Each token stops working at its second sync',
    act: (grant, now) => (grant.syncNumber > 1 ? { refusal: 403 } : usualAccounts(now)),
  },
  {
    username: 'attention',
    story: 'From the second sync, one of two banks wants you to sign in here again',
    act: (grant, now) =>
      twoBanks(
        now,
        troubled(grant)
          ? { code: 'con.auth', message: 'Connection to Harbor Bank may need attention' }
          : undefined,
      ),
  },
  {
    username: 'partial',
    story: 'From the second sync, one account fails until you sign in here again',
    act: (grant, now) =>
      twoBanks(
        now,
        troubled(grant)
          ? { code: 'act.failed', message: 'Savings could not be read', accountId: 'ACT-savings' }
          : undefined,
      ),
  },
  {
    username: 'stale',
    story: 'Balances that are nine days old',
    act: (_, now) => ({ accounts: [checking(dayOf(now) - 9), savings(dayOf(now) - 9)] }),
  },
  {
    username: 'outage',
    story: 'The provider is down for a minute after linking',
    outageMs: 60_000,
    act: (_, now) => usualAccounts(now),
  },
  {
    username: 'unpaid',
    story: 'The provider wants payment from the second sync',
    act: (grant, now) => (grant.syncNumber > 1 ? { refusal: 402 } : usualAccounts(now)),
  },
];

export const findUser = (username: string): SandboxUser | undefined =>
  USERS.find((user) => user.username === username);

import { DAY_SECONDS } from './bank/calendar';
import type { BankAccount, Entry, Statement } from './bank/types';
import type { Span } from './grants';

interface Asked {
  version: number;
  span: Span;
  accountIds: string[] | undefined;
  pending: boolean;
}

const decimal = (cents: number): string => (cents / 100).toFixed(2);
const postedAt = (entry: Entry): number => entry.day * DAY_SECONDS + DAY_SECONDS / 2;

function wireAccount(account: BankAccount, { span, pending }: Asked): object {
  const inSpan = (entry: Entry): boolean => postedAt(entry) >= span.start && postedAt(entry) < span.end;
  return {
    id: account.id,
    name: account.name,
    currency: account.currency,
    balance: decimal(account.balanceCents),
    'balance-date': account.balanceDay * DAY_SECONDS,
    transactions: account.entries
      .filter((entry) => inSpan(entry) && (pending || !entry.pending))
      .map((entry) => ({
        id: entry.id,
        posted: entry.pending ? 0 : postedAt(entry),
        amount: decimal(entry.cents),
        description: entry.description,
        payee: entry.payee,
        pending: entry.pending,
      })),
    holdings: account.positions?.map((position) => ({
      id: position.id,
      symbol: position.symbol,
      description: position.description,
      shares: position.shares.toFixed(3),
      market_value: decimal(position.cents),
      currency: '',
    })),
  };
}

/** Writes a statement as the body of `GET /accounts`. */
export function answerAsked({ accounts: all, problems = [] }: Statement, asked: Asked): object {
  const accounts = all.filter((account) => asked.accountIds?.includes(account.id) ?? true);
  if (asked.version === 1) {
    return {
      errors: problems.map((problem) => problem.message),
      accounts: accounts.map((account) => ({ org: account.institution, ...wireAccount(account, asked) })),
    };
  }
  const institutions = new Set([...accounts, ...problems].map((each) => each.institution));
  return {
    errlist: problems.map(({ code, message, institution, accountId }) => ({
      code,
      msg: message,
      conn_id: `CON-${institution.id}`,
      account_id: accountId,
    })),
    connections: [...institutions].map(({ id, name }) => ({ conn_id: `CON-${id}`, name, org_id: id })),
    accounts: accounts.map((account) => ({
      conn_id: `CON-${account.institution.id}`,
      ...wireAccount(account, asked),
    })),
  };
}

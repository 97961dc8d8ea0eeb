import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, type ServerResponse, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll } from 'vitest';

export interface BankEntry {
  id?: string;
  day: string;
  amount: string;
  description: string;
  payee?: string;
  pending?: boolean;
}

export interface BankAccount {
  id?: string;
  institution?: string;
  /** The sign-in that it comes through: by default, one for each institution. */
  connection?: string;
  name: string;
  currency?: string;
  balance: string;
  /** Today, unless given. */
  day?: string;
  entries?: BankEntry[];
  holdings?: {
    symbol: string;
    description?: string;
    shares: string;
    market_value: string;
    currency?: string;
  }[];
}

export interface CannedReply {
  status: number;
  body?: string;
  headers?: Record<string, string>;
}

/** What one customer has at the bank. A test changes it between syncs. */
export interface Customer {
  accounts: BankAccount[];
  version: 1 | 2;
  /** Strings in version 1, and objects in version 2. */
  errors: unknown[];
  /** Called before each request for accounts. It may wait, or answer in the bank's place. */
  intercept?: (requestNumber: number) => CannedReply | void | Promise<CannedReply | void>;
  requests: URLSearchParams[];
  /** A new setup token. */
  token(): string;
}

export const BANK_PASSWORD = 'open-sesame';

const seconds = (day: string): number => Date.parse(day) / 1000;
const institutionOf = ({ institution = 'First Bank' }: BankAccount): string => institution;
const connectionOf = (account: BankAccount): string => account.connection ?? institutionOf(account);

function wireAccount(account: BankAccount, query: URLSearchParams): object {
  const [start, end] = [Number(query.get('start-date')), Number(query.get('end-date'))];
  return {
    id: account.id ?? account.name,
    name: account.name,
    currency: account.currency ?? 'USD',
    balance: account.balance,
    'balance-date': account.day ? seconds(account.day) : Math.floor(Date.now() / 1000),
    holdings: account.holdings?.map((holding) => ({ id: randomUUID(), currency: '', ...holding })),
    transactions: (account.entries ?? [])
      .map(({ day, ...entry }, index) => ({ id: `entry-${index}`, ...entry, posted: seconds(day) + 3600 }))
      .filter(({ posted }) => posted >= start && posted < end)
      .map((entry) => (entry.pending ? { ...entry, posted: 0 } : entry)),
  };
}

function answerOf({ accounts, version, errors }: Customer, query: URLSearchParams): object {
  if (version === 1)
    return {
      errors,
      accounts: accounts.map((each) => ({ org: { name: institutionOf(each) }, ...wireAccount(each, query) })),
    };
  return {
    errlist: errors,
    connections: accounts.map((each) => ({ conn_id: connectionOf(each), name: institutionOf(each) })),
    accounts: accounts.map((each) => ({ conn_id: connectionOf(each), ...wireAccount(each, query) })),
  };
}

/** A server on a free loopback port, until the test file ends. */
export async function serve(
  listener: (request: IncomingMessage, response: ServerResponse) => unknown,
): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export const tokenFor = (claimUrl: string): string => Buffer.from(claimUrl).toString('base64');

/** A SimpleFIN server whose answers each test writes, for what the sandbox's fixed stories do not cover. */
export async function startBank(): Promise<{ url: string; customer(accounts: BankAccount[]): Customer }> {
  const customers: Customer[] = [];
  const unclaimed = new Map<string, number>();

  async function reply(request: IncomingMessage): Promise<CannedReply> {
    const { pathname, searchParams } = new URL(request.url ?? '', url);
    if (request.method === 'POST') {
      const number = unclaimed.get(pathname);
      unclaimed.delete(pathname);
      return number === undefined
        ? { status: 403 }
        : { status: 200, body: url.replace('//', `//${number}:${BANK_PASSWORD}@`) };
    }
    const [number, password] = atob(request.headers.authorization?.slice('Basic '.length) ?? '').split(':');
    const customer = customers[Number(number)];
    if (!customer || password !== BANK_PASSWORD || pathname !== '/simplefin/accounts') return { status: 403 };
    const requestNumber = customer.requests.push(searchParams);
    return (
      (await customer.intercept?.(requestNumber)) ?? {
        status: 200,
        body: JSON.stringify(answerOf(customer, searchParams)),
      }
    );
  }

  const origin = await serve(async (request, response) => {
    const { status, headers, body } = await reply(request);
    response.writeHead(status, headers).end(body);
  });
  const url: string = `${origin}/simplefin`;

  return {
    url,
    customer(accounts) {
      const number = customers.length;
      const token = (): string => {
        const path = `/claim/${randomUUID()}`;
        unclaimed.set(path, number);
        return tokenFor(origin + path);
      };
      customers.push({ accounts, version: 2, errors: [], requests: [], token });
      return customers[number]!;
    },
  };
}

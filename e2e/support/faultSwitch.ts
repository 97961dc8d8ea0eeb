import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

const REFUSALS = {
  401: { code: 'unauthorized', message: 'Sign in again.' },
  403: { code: 'forbidden', message: 'Your role does not allow this.' },
  500: { code: 'internal', message: 'Something went wrong on the server.' },
};

/** `hang` holds a request until `restore()`. `lost-answer` lets the server act, then drops its answer. */
export type Fault = keyof typeof REFUSALS | 'hang' | 'offline' | 'lost-answer' | Refusal;

/** For a refusal that the server gives only after time has passed or a provider has failed. */
interface Refusal {
  status: number;
  code: string;
  message: string;
}

export interface FaultScope {
  method?: string;
  /** The start of the path. Without it, the fault hits every route but the app's own files. */
  path?: string;
  /** Part of the query string, such as `owner=others`. */
  query?: string;
  times?: number;
}

export interface FaultSwitch {
  /** The address that the app under test should use. */
  url: string;
  /** "POST /accounts", for each API request that arrived. */
  requests: string[];
  fail(fault: Fault, scope?: FaultScope): void;
  /** Ends every fault, and lets held requests go on. */
  restore(): void;
  close(): Promise<void>;
}

/** An address from the range reserved for documentation, so that a suite is not one client to the rate limits. */
export function madeUpClientAddress(): string {
  return `2001:db8:${randomInt(0x10000).toString(16)}:${randomInt(0x10000).toString(16)}::1`;
}

export function standInUrl(): string {
  const url = process.env.STAND_IN_URL;
  if (!url) throw new Error('The stand-in is not running: call startStandIn() in the global set-up.');
  return url;
}

function passOn(request: IncomingMessage, response: ServerResponse, loseAnswer = false): void {
  const headers = { ...request.headers, 'x-forwarded-for': madeUpClientAddress() };
  const options = { method: request.method, path: request.url, headers, agent: false };
  const upstream = forward(standInUrl(), options, (answer) => {
    if (loseAnswer) answer.resume().on('end', () => response.destroy());
    else
      answer.pipe(response.writeHead(answer.statusCode ?? 502, { ...answer.headers, connection: 'close' }));
  });
  upstream.on('error', () => response.destroy());
  response.on('close', () => upstream.destroy());
  request.pipe(upstream);
}

/** A door to the stand-in on a port of its own, so one test's faults never reach another. */
export async function openFaultSwitch(): Promise<FaultSwitch> {
  const requests: string[] = [];
  let rules: (FaultScope & { fault: Fault; times: number })[] = [];
  let held: (() => void)[] = [];

  const server = createServer({ maxHeaderSize: 128 * 1024 }, (request, response) => {
    const [path = '/', query = ''] = request.url?.split('?') ?? [];
    const isApi = !/^\/(app(\/|$)|favicon|$)/.test(path);
    if (isApi) requests.push(`${request.method} ${path}`);
    const rule = rules.findLast(
      (each) =>
        each.times > 0 &&
        query.includes(each.query ?? '') &&
        (each.method ?? request.method) === request.method &&
        (each.path ? path.startsWith(each.path) : isApi || each.fault === 'offline'),
    );
    if (!rule) return passOn(request, response);
    rule.times -= 1;
    if (rule.fault === 'offline') response.destroy();
    else if (rule.fault === 'lost-answer') passOn(request, response, true);
    else if (rule.fault === 'hang') held.push(() => response.destroyed || passOn(request, response));
    else {
      const { status, ...error } =
        typeof rule.fault === 'object' ? rule.fault : { status: rule.fault, ...REFUSALS[rule.fault] };
      response.writeHead(status, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify({ error }));
    }
  });
  // A browser silently repeats a request that fails on a reused connection, which would hide a fault.
  server.maxRequestsPerSocket = 1;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    fail: (fault, scope) => void rules.push({ fault, ...scope, times: scope?.times ?? Infinity }),
    restore: () => {
      rules = [];
      held.forEach((release) => release());
      held = [];
    },
    close: async () => {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

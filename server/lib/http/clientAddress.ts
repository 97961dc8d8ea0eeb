import type { IncomingMessage } from 'node:http';
import type { Call } from './exchange';

/** Set by the server on every request, over anything that the caller sent. Empty for this machine itself. */
export const CLIENT_ADDRESS_HEADER = 'x-client-address';

const LOOPBACK = /^(::ffff:)?127\.|^::1$/;

/** Believes only as many X-Forwarded-For entries as there are trusted proxies, since callers can write the rest. */
export function findClientAddress({ headers, socket }: IncomingMessage, trustedProxies: number): string {
  const hops = [...(headers['x-forwarded-for']?.toString().split(',') ?? []), socket.remoteAddress ?? ''];
  const address = hops[Math.max(0, hops.length - 1 - trustedProxies)]!.trim();
  return LOOPBACK.test(address) ? '' : address;
}

export function clientAddress(request: Call): string {
  return request.header(CLIENT_ADDRESS_HEADER) ?? '';
}

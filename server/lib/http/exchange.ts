import { Readable } from 'node:stream';
import type { ApiError } from './errors';

// A request and its answer as plain values. Fetch's own classes and streams take longer than a report does.

export interface Call {
  method: string;
  url: URL;
  header(name: string): string | undefined;
  /** Leaving it early keeps the connection open, so that a refusal can still be sent. */
  body(): AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string | AsyncIterable<string>;
}

const JSON_TYPE = { 'content-type': 'application/json' };

export const jsonReply = (status: number, body: string): Reply => ({ status, headers: JSON_TYPE, body });

export const errorReply = ({ status, code, message, fields, headers }: ApiError): Reply => ({
  status,
  headers: { ...headers, ...JSON_TYPE },
  body: JSON.stringify({ error: { code, message, fields } }),
});

export const callOf = (request: Request): Call => ({
  method: request.method,
  url: new URL(request.url),
  header: (name) => request.headers.get(name) ?? undefined,
  body: () => request.body?.values({ preventCancel: true }) ?? [],
});

export function responseOf({ status, headers, body }: Reply): Response {
  if (typeof body !== 'object') return new Response(body, { status, headers });
  const bytes = Readable.toWeb(Readable.from(body, { objectMode: false }));
  return new Response(bytes as ReadableStream<Uint8Array>, { status, headers });
}

import type { IncomingMessage, ServerResponse } from 'node:http';
import type { ApiError } from '@/lib/http/errors';

export type Listener = (request: IncomingMessage, response: ServerResponse, pathname: string) => unknown;

export function sendError(response: ServerResponse, { status, code, message, headers }: ApiError): void {
  response.writeHead(status, { ...headers, 'content-type': 'application/json' });
  response.end(JSON.stringify({ error: { code, message } }));
}

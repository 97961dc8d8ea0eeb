import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import type { ApiError } from '@/lib/http/errors';
import { errorReply, type Reply } from '@/lib/http/exchange';

export type Listener = (request: IncomingMessage, response: ServerResponse, pathname: string) => unknown;

export async function sendReply(response: ServerResponse, { status, headers, body }: Reply): Promise<void> {
  // Whatever was not read of a refused body, or its sender would never get to read the refusal.
  response.req.resume();
  response.statusCode = status;
  for (const [name, value] of Object.entries(headers ?? {})) response.setHeader(name, value);
  if (typeof body !== 'object') return void response.end(body);
  await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
    // Someone gave up on a download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export const sendError = (response: ServerResponse, refusal: ApiError): void =>
  void sendReply(response, errorReply(refusal));

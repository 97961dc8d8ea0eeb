import { unescape } from 'node:querystring';
import { ProviderError } from './types';

export interface Limits {
  timeoutMs: number;
  maxBytes: number;
}

export const REQUEST_LIMITS: Limits = { timeoutMs: 45_000, maxBytes: 20 * 1024 * 1024 };

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
}

async function readAtMost(response: Response, maxBytes: number): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) throw new ProviderError('bad_answer', { text: 'The answer is too large.' });
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function basicCredentials({ username, password }: URL): Record<string, string> {
  if (!username && !password) return {};
  return { authorization: `Basic ${Buffer.from(unescape(`${username}:${password}`)).toString('base64')}` };
}

/** One request, bounded in time and size, which follows no redirect. The URL's credentials go in a header. */
export async function request(method: 'GET' | 'POST', url: URL, limits: Limits): Promise<Reply> {
  try {
    const response = await fetch(url.origin + url.pathname + url.search, {
      method,
      // A kept connection may have been closed while this process was busy, and a claim cannot be sent twice.
      headers: { ...basicCredentials(url), connection: 'close' },
      redirect: 'manual',
      cache: 'no-store',
      signal: AbortSignal.timeout(limits.timeoutMs),
    });
    return {
      status: response.status,
      headers: response.headers,
      text: await readAtMost(response, limits.maxBytes),
    };
  } catch (error) {
    // The original may quote the address, so it goes no further.
    throw error instanceof ProviderError ? error : new ProviderError('provider_down', { retryable: true });
  }
}

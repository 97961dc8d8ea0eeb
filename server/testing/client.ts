// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a test names a type only where that helps it
type Json = any;

export interface Reply<Body = Json> {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise the text. */
  body: Body;
}

interface SendOptions {
  /** Objects are sent as JSON, and undefined is left out. */
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  idempotencyKey?: string;
}

export interface Client {
  /** A string or bytes are sent as they are, and any other body as JSON. */
  send<Body = Json>(
    method: string,
    path: string,
    body?: unknown,
    options?: SendOptions,
  ): Promise<Reply<Body>>;
  get<Body = Json>(path: string, query?: SendOptions['query']): Promise<Reply<Body>>;
  post<Body = Json>(path: string, body?: unknown, options?: SendOptions): Promise<Reply<Body>>;
  put<Body = Json>(path: string, body?: unknown, options?: SendOptions): Promise<Reply<Body>>;
  delete<Body = Json>(path: string, options?: SendOptions): Promise<Reply<Body>>;
  /** A POST that must succeed. Returns the answer's body. */
  create<Body = Json>(path: string, body?: unknown, options?: SendOptions): Promise<Body>;
  /** A GET that must succeed. Returns the answer's body. */
  read<Body = Json>(path: string, query?: SendOptions['query']): Promise<Body>;
}

export type Transport = (request: Request) => Promise<Response>;

function bodyOfSuccess<Body>(path: string, { status, body }: Reply<Body>): Body {
  if (status >= 300) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function createClient(transport: Transport, origin: string, token?: string): Client {
  const send: Client['send'] = async (method, path, body, { query = {}, headers, idempotencyKey } = {}) => {
    const url = new URL(origin + path);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined)
        url.searchParams.set(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await transport(
      new Request(url, {
        method,
        body: isRaw ? (body as BodyInit) : JSON.stringify(body),
        headers: {
          'content-type': isRaw ? 'text/csv' : 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
          ...headers,
        },
      }),
    );
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  };

  return {
    send,
    get: (path, query) => send('GET', path, undefined, { query }),
    post: (path, body, options) => send('POST', path, body, options),
    put: (path, body, options) => send('PUT', path, body, options),
    delete: (path, options) => send('DELETE', path, undefined, options),
    create: async (path, body, options) => bodyOfSuccess(path, await send('POST', path, body, options)),
    read: async (path, query) => bodyOfSuccess(path, await send('GET', path, undefined, { query })),
  };
}

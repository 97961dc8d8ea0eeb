import { randomUUID } from 'node:crypto';
import { request as send, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { madeUpClientAddress, standInUrl } from './faultSwitch';
import { signInCodeFor } from './serverConsole';

type Saved = { id: string } & Record<string, unknown>;

export interface Answer<Body> {
  status: number;
  body: Body;
}

/** Talks to the stand-in directly, so it works while the app's switch is failing. */
export class ApiClient {
  constructor(private readonly token?: string) {}

  /** Gives the status whatever it is. A string body is sent as CSV. Uses node:http, since Jest's presets replace fetch. */
  async request<Body = Saved>(method: string, path: string, body?: unknown): Promise<Answer<Body>> {
    const isCsv = typeof body === 'string';
    const payload = isCsv ? body : (JSON.stringify(body) ?? '');
    const headers = {
      'Content-Type': isCsv ? 'text/csv' : 'application/json',
      'Content-Length': Buffer.byteLength(payload),
      'X-Forwarded-For': madeUpClientAddress(),
      ...(this.token && { Authorization: `Bearer ${this.token}` }),
    };
    const answer = await new Promise<IncomingMessage>((resolve, reject) => {
      send(standInUrl() + path, { method, headers, agent: false }, resolve)
        .on('error', reject)
        .end(payload);
    });
    const content = await text(answer);
    const isJson = answer.headers['content-type']?.includes('json');
    return { status: answer.statusCode ?? 0, body: isJson ? JSON.parse(content) : content };
  }

  get<Body = Saved>(path: string): Promise<Body> {
    return this.succeed('GET', path);
  }

  /** Every item of a list, across its pages. */
  async list<Item = Saved>(path: string): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null | undefined;
    do {
      const next = cursor ? `${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}` : '';
      const page = await this.get<{ items: Item[]; nextCursor?: string | null }>(path + next);
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  post<Body = Saved>(path: string, body: unknown = {}): Promise<Body> {
    return this.succeed('POST', path, body);
  }

  put<Body = Saved>(path: string, body: unknown): Promise<Body> {
    return this.succeed('PUT', path, body);
  }

  delete(path: string): Promise<void> {
    return this.succeed('DELETE', path);
  }

  private async succeed<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.request<Body>(method, path, body);
    if (answer.status >= 400)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }
}

export interface Session {
  token: string;
  refreshToken: string;
  user: Saved;
}

export interface TestUser {
  email: string;
  session: Session;
  api: ApiClient;
}

export const freshEmail = (): string => `user-${randomUUID().slice(0, 8)}@example.com`;

/** Signs in by code, which creates the user if the address is new. */
export async function signInUser(email = freshEmail()): Promise<TestUser> {
  const visitor = new ApiClient();
  await visitor.post('/auth/code', { email });
  const session = await visitor.post<Session>('/auth/sign-in', { email, code: await signInCodeFor(email) });
  return { email, session, api: new ApiClient(session.token) };
}

/** A new user who has accepted the owner's invitation. */
export async function addMember(
  owner: TestUser,
  portfolioId: string,
  role: 'editor' | 'viewer',
): Promise<TestUser> {
  const member = await signInUser();
  const invitation = await owner.api.post('/members', { portfolioId, email: member.email, role });
  await member.api.post(`/members/${invitation.id}/accept`);
  return member;
}

import { randomUUID } from 'node:crypto';
import type { User } from '@family-office/core/schemas/me';
import type { Role } from '@family-office/core/schemas/portfolios';
import { afterAll } from 'vitest';
import type { Db } from '@/db/client';
import { memberships } from '@/db/schema/identity';
import { startSession } from '@/lib/auth/sessions';
import type { Mail } from '@/lib/mail/mailer';
import { createPortfolio } from '@/lib/portfolios/portfolios';
import type { Runtime } from '@/lib/runtime';
import { IN_MEMORY, readSettings, type Environment } from '@/lib/settings';
import { startRuntime } from '@/lib/startRuntime';
import { ensureUser } from '@/lib/users/users';
import { createClient, type Client } from './client';
import { openTestDatabase } from './database';
import { dispatch } from './dispatch';

const ORIGIN = 'http://127.0.0.1';

export interface TestUser extends Client {
  user: User;
  token: string;
}

export interface Family {
  portfolioId: string;
  owner: TestUser;
  editor: TestUser;
  viewer: TestUser;
  /** Signed in, but not a member. */
  outsider: TestUser;
}

export interface TestApi {
  db: Db;
  runtime: Runtime;
  /** What has been sent, oldest first. */
  mail: Mail[];
  anonymous: Client;
  withToken(token: string): Client;
  /** A user in UTC, new unless `email` has signed in before. The session lasts an hour, by the test's clock. */
  signIn(email?: string): Promise<TestUser>;
  /** A new portfolio with a member in each role. */
  family(baseCurrency?: string): Promise<Family>;
}

/** Starts the API in this process on an empty database. Await it once, at the top of a test file. */
export async function startApi(environment: Environment = {}): Promise<TestApi> {
  const database = await openTestDatabase();
  const { db } = database;
  const settings = readSettings({ DATA_DIR: IN_MEMORY, LOG_LEVEL: 'error', ...environment });
  const runtime = startRuntime(settings, database, randomUUID());
  const mail: Mail[] = [];
  runtime.mailer = { send: async (message) => void mail.push(message) };
  afterAll(async () => {
    await runtime.jobs.stop();
    await database.close();
  });

  const withToken = (token?: string): Client => createClient(dispatch, ORIGIN, token);

  async function signIn(email = `${randomUUID()}@example.com`): Promise<TestUser> {
    const { token, user } = await startSession(db, await ensureUser(db, email), 'code');
    return { ...withToken(token), user, token };
  }

  async function join(portfolioId: string, role: Role): Promise<TestUser> {
    const member = await signIn();
    const { id: userId, email } = member.user;
    await db.insert(memberships).values({ portfolioId, userId, email, role, status: 'active' });
    return member;
  }

  async function family(baseCurrency = 'USD'): Promise<Family> {
    const owner = await signIn();
    const { id } = await createPortfolio(db, owner.user, { name: 'Smith Family', baseCurrency });
    return {
      portfolioId: id,
      owner,
      editor: await join(id, 'editor'),
      viewer: await join(id, 'viewer'),
      outsider: await signIn(),
    };
  }

  return { db, runtime, mail, anonymous: withToken(), withToken, signIn, family };
}

import { dayInZone, type Day } from '@family-office/core/calendar/days';
import { ROLES, type Role } from '@family-office/core/schemas/portfolios';
import { sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { hashToken } from '@/lib/auth/tokens';
import { assertLicenceActive, licenceOn } from '@/lib/licence/status';
import { runtime } from '@/lib/runtime';
import type { RouteDescription } from './definition';
import { forbidden, notFound, unauthenticated } from './errors';
import type { Call } from './exchange';
import { outlivedPortfolio } from './idempotency';
import type { PortfolioTarget } from './portfolioSource';

export interface Caller {
  user: { id: string; email: string; displayName: string; timezone: string; stealthDefault: boolean };
  sessionId: string;
  /** In the user's time zone. */
  today: Day;
}

export interface Membership {
  portfolioId: string;
  role: Role;
  revision: number;
  baseCurrency: string;
}

export type Grant = Caller & Partial<Membership>;

interface Credentials {
  token: string;
  /** Known once a request is let in. Its token may then expire or be replaced while it works. */
  sessionId?: string;
  target?: PortfolioTarget;
  /** Lets the repeat of a write find its portfolio, though the first request deleted the record that it names. */
  key?: string;
}

type GrantRow = Caller['user'] & {
  sessionId: string;
  isFirstUse: boolean;
  licenceSuspended: boolean;
  licenceExpiresOn: Day | null;
  portfolioId: string | null;
  role: Role;
  revision: string;
  baseCurrency: string;
};

export function bearerToken(request: Call): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.header('authorization') ?? '')?.[1];
}

// Plain SQL, because this runs for every request and the query builder would cost more than the query.
async function readGrant(db: Db, credentials: Credentials): Promise<GrantRow | undefined> {
  const { token, sessionId, target, key } = credentials;
  const isSession = sessionId
    ? sql`s.id = ${sessionId}`
    : sql`s.token_hash = ${hashToken(token)} and s.token_expires_at > ${new Date().toISOString()}`;
  const named = sql`(${target?.portfolioId ?? sql`null::uuid`})`;
  const portfolioId = key
    ? sql`coalesce(${named}, (select portfolio_id from idempotency_keys where user_id = u.id and key = ${key}))`
    : named;
  const query = sql`
    select s.id as "sessionId", s.previous_refresh_hash is not null as "isFirstUse",
      u.id, u.email, u.display_name as "displayName", u.timezone, u.stealth_default as "stealthDefault",
      u.licence_suspended as "licenceSuspended", u.licence_expires_on::text as "licenceExpiresOn",
      m.role, p.id as "portfolioId", p.revision, p.base_currency as "baseCurrency"
    from sessions s
    join users u on u.id = s.user_id
    left join memberships m on m.user_id = u.id and m.status = 'active' and m.portfolio_id = ${portfolioId}
    left join portfolios p on p.id = m.portfolio_id
    where ${isSession}`;
  const { database } = runtime();
  const isTransaction = db !== database.db;
  const [row] = isTransaction
    ? (await db.execute<GrantRow>(query)).rows
    : await database.queryPrepared<GrantRow>(query);
  return row;
}

/** Checks the session, the licence and the role, in that order and in one query. */
export async function authorise(db: Db, route: RouteDescription, credentials: Credentials): Promise<Grant> {
  const row = await readGrant(db, credentials);
  if (!row) throw unauthenticated();
  const { id, email, displayName, timezone, stealthDefault, sessionId, portfolioId, role } = row;
  // The refreshed tokens have arrived, so the refresh token before them is no longer needed.
  if (row.isFirstUse) {
    await db.execute(
      sql`update sessions set previous_refresh_hash = null where token_hash = ${hashToken(credentials.token)}`,
    );
  }

  const today = dayInZone(new Date(), timezone);
  if (!route.withoutLicence) assertLicenceActive(licenceOn(today, row));
  const caller = { user: { id, email, displayName, timezone, stealthDefault }, sessionId, today };
  if (!credentials.target) return caller;

  if (!portfolioId) {
    if (credentials.key && (await outlivedPortfolio(db, id, credentials.key))) return caller;
    throw notFound(credentials.target.thing);
  }
  if (ROLES.indexOf(role) > ROLES.indexOf(route.role as Role)) {
    throw forbidden(
      route.role === 'owner' ? 'Only an owner can do this.' : 'Viewers cannot change this portfolio.',
    );
  }
  return { ...caller, portfolioId, role, revision: Number(row.revision), baseCurrency: row.baseCurrency };
}

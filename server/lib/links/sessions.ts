import { setTimeout as sleep } from 'node:timers/promises';
import type {
  CompleteLink,
  LinkErrorCode,
  LinkSession,
  LinkSessionState,
} from '@family-office/core/schemas/links';
import { and, eq, lt } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { writeToPortfolio } from '@/db/locks';
import { linkSessions, links } from '@/db/schema/links';
import { ApiError, asApiError, found } from '@/lib/http/errors';
import type { Call } from '@/lib/http/exchange';
import { runtime } from '@/lib/runtime';
import { configuredProvider } from './provider/configured';
import { REQUEST_LIMITS } from './provider/request';
import type { ClaimRefusal } from './provider/types';
import { storedLink } from './records';
import { publishStatus } from './status';
import { DAY_MS } from './sync/budget';
import { NO_LEASE, isSyncing } from './sync/lease';
import { syncLink } from './sync/syncLink';

const SESSION_MS = 30 * 60_000;
const STORE_RETRY_MS = [1000, 3000, 10_000, 20_000];

interface Linker {
  db: Db;
  portfolioId: string;
  user: { id: string };
}

type StoredSession = typeof linkSessions.$inferSelect;

const REFUSALS: Record<
  ClaimRefusal | 'expired' | 'used',
  [status: number, code: LinkErrorCode, message: string]
> = {
  expired: [409, 'link_session_expired', 'This linking session has expired. Start again.'],
  used: [409, 'link_session_used', 'This linking session has been used. Start again to link something else.'],
  token_invalid: [
    400,
    'link_token_invalid',
    'That is not a setup token. Copy the whole token from the provider’s page.',
  ],
  token_foreign: [
    400,
    'link_token_invalid',
    'That token leads to another provider than the one this server uses.',
  ],
  token_used: [
    409,
    'link_token_used',
    'That token is unknown or has already been used. If you did not use it, it may be compromised: disable it at the provider. Then make a new one.',
  ],
  payment_required: [409, 'link_payment_required', 'The provider wants payment before this can be linked.'],
  provider_down: [
    502,
    'link_provider_down',
    'The provider is not answering. Nothing was linked; try again later.',
  ],
};

const refusal = (reason: keyof typeof REFUSALS): ApiError => new ApiError(...REFUSALS[reason]);

/** The sandbox's pages are served through this server, at the address that the caller reached it on. */
function signInUrl({ header, url }: Call): string {
  const { signInUrl: atProvider } = configuredProvider();
  if (!runtime().aggregator.isSandbox) return atProvider;
  const protocol = header('x-forwarded-proto')?.startsWith('https') ? 'https' : 'http';
  return `${protocol}://${header('host') ?? url.host}/sandbox/create`;
}

export async function startSession(
  { db, portfolioId, user, request }: Linker & { request: Call },
  linkId: string | null,
): Promise<LinkSession> {
  const url = signInUrl(request);
  const longExpired = lt(linkSessions.expiresAt, new Date(Date.now() - DAY_MS));
  await db.delete(linkSessions).where(and(eq(linkSessions.portfolioId, portfolioId), longExpired));
  const expiresAt = new Date(Date.now() + SESSION_MS);
  const [session] = await db
    .insert(linkSessions)
    .values({ portfolioId, userId: user.id, linkId, expiresAt })
    .returning();
  return {
    sessionId: session!.id,
    url,
    sandbox: runtime().aggregator.isSandbox,
    expiresAt: expiresAt.toISOString(),
  };
}

export async function setRelinkRequested(tx: Db, linkId: string, relinkRequested: boolean): Promise<void> {
  await tx.update(links).set({ relinkRequested }).where(eq(links.id, linkId));
  await publishStatus(tx, linkId);
}

async function ownSession({ db, user }: Linker, id: string): Promise<StoredSession> {
  const [session] = await db
    .select()
    .from(linkSessions)
    .where(and(eq(linkSessions.id, id), eq(linkSessions.userId, user.id)));
  return found(session, 'Link session');
}

const isClaiming = ({ claimingUntil }: StoredSession): boolean =>
  (claimingUntil?.getTime() ?? 0) > Date.now();
const isExpired = ({ expiresAt }: StoredSession): boolean => expiresAt.getTime() <= Date.now();

export async function sessionState(linker: Linker, id: string): Promise<LinkSessionState> {
  const session = await ownSession(linker, id);
  if (!session.used) {
    const state = isClaiming(session) ? 'claiming' : isExpired(session) ? 'expired' : 'open';
    return { state, linkId: null, progress: null };
  }
  const link = session.linkId ? await storedLink(linker.db, session.linkId) : undefined;
  const isImporting = link && (isSyncing(link) || (link.nextSyncAt?.getTime() ?? Infinity) <= Date.now());
  return {
    state: isImporting ? 'importing' : 'done',
    linkId: session.linkId,
    progress: isImporting ? link.progress : null,
  };
}

/** Renews the session's link, or makes one. It is due at once, so the schedule imports it if nothing else does. */
async function storeAccess(tx: Db, linker: Linker, sessionId: string, access: string): Promise<string> {
  const { secrets, aggregator } = runtime();
  const session = await ownSession({ ...linker, db: tx }, sessionId);
  const renewed = {
    ...NO_LEASE,
    createdBy: linker.user.id,
    sealedAccess: secrets.encrypt(access),
    sandbox: aggregator.isSandbox,
    relinkRequested: false,
    problem: null,
    failuresInARow: 0,
    requestTimes: [],
    nextSyncAt: new Date(),
  };
  const [link] = await tx
    .insert(links)
    .values({ ...renewed, id: session.linkId ?? undefined, portfolioId: linker.portfolioId })
    .onConflictDoUpdate({ target: links.id, set: renewed })
    .returning({ id: links.id });
  await tx.update(linkSessions).set({ used: true, linkId: link!.id }).where(eq(linkSessions.id, sessionId));
  return link!.id;
}

/** A claimed token cannot be claimed again, so this outlasts a restart of the database. */
async function storePatiently(linker: Linker, sessionId: string, access: string): Promise<string> {
  for (let attempt = 0; ; attempt++) {
    try {
      return await writeToPortfolio(linker.db, linker.portfolioId, (tx) =>
        storeAccess(tx, linker, sessionId, access),
      );
    } catch (error) {
      const wait = STORE_RETRY_MS[attempt];
      if (!wait || asApiError(error)?.status !== 503) throw error;
      await sleep(wait);
    }
  }
}

/** Claims the token, stores the access before anything else can fail, and imports. Returns the link's id. */
export async function completeSession(
  linker: Linker,
  { sessionId, setupToken }: CompleteLink,
): Promise<string> {
  const setClaiming = (db: Db, claimingUntil: Date | null): Promise<unknown> =>
    db.update(linkSessions).set({ claimingUntil }).where(eq(linkSessions.id, sessionId));
  const provider = configuredProvider();
  const { linkId: renewedId } = await writeToPortfolio(linker.db, linker.portfolioId, async (tx) => {
    const session = await ownSession({ ...linker, db: tx }, sessionId);
    if (session.used || isClaiming(session)) throw refusal('used');
    if (isExpired(session)) throw refusal('expired');
    await setClaiming(tx, new Date(Date.now() + 2 * REQUEST_LIMITS.timeoutMs));
    return session;
  });

  const claim = await provider.claim(setupToken);
  if ('refusal' in claim) {
    await setClaiming(linker.db, null);
    throw refusal(claim.refusal);
  }
  const linkId = await storePatiently(linker, sessionId, claim.access);
  await syncLink(linker.db, linkId, renewedId ? 'relink' : 'link');
  return linkId;
}

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNotNull, isNull, lte, or } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { writeToPortfolio } from '@/db/locks';
import { links } from '@/db/schema/links';
import type { StoredLink } from '../records';

/** How long a crashed sync keeps others waiting. */
const LEASE_MS = 15_000;
const RENEW_EVERY_MS = LEASE_MS / 5;
const POLL_EVERY_MS = 200;

export const NO_LEASE = { leaseId: null, leaseExpiresAt: null, progress: null };

/** The link was re-linked, stopped or removed, or another instance took this sync for dead. */
export class LeaseLost extends Error {}

/** The right to sync one link. It lives in the database, so it holds across server instances. */
export interface Lease {
  link: StoredLink;
  /** Changes the link, and renews the lease. */
  update(changes: Partial<StoredLink>): Promise<void>;
  /** A write transaction that runs only while the lease is held. */
  write<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
}

const expiry = (): { leaseExpiresAt: Date } => ({ leaseExpiresAt: new Date(Date.now() + LEASE_MS) });

export const isSyncing = ({ leaseExpiresAt }: Pick<StoredLink, 'leaseExpiresAt'>): boolean =>
  leaseExpiresAt !== null && leaseExpiresAt.getTime() > Date.now();

async function acquire(db: Db, linkId: string, onlyIfDue: boolean): Promise<StoredLink | undefined> {
  const now = new Date();
  const isFree = or(isNull(links.leaseExpiresAt), lte(links.leaseExpiresAt, now));
  const [link] = await db
    .update(links)
    // Due until it has finished, so that the schedule picks up a sync that crashed.
    .set({ leaseId: randomUUID(), ...expiry(), nextSyncAt: now })
    .where(
      and(
        eq(links.id, linkId),
        isNotNull(links.sealedAccess),
        isFree,
        onlyIfDue ? lte(links.nextSyncAt, now) : undefined,
      ),
    )
    .returning();
  return link;
}

/** Waits for a running sync. If it finishes there is nothing more to do; if it dies, this takes over. */
async function acquireOrAwait(db: Db, linkId: string): Promise<StoredLink | undefined> {
  for (;;) {
    const link = await acquire(db, linkId, false);
    if (link) return link;
    let holder: Pick<StoredLink, 'leaseExpiresAt'> | undefined;
    do {
      await sleep(POLL_EVERY_MS);
      [holder] = await db
        .select({ leaseExpiresAt: links.leaseExpiresAt })
        .from(links)
        .where(eq(links.id, linkId));
    } while (holder && isSyncing(holder));
    if (!holder?.leaseExpiresAt) return undefined;
  }
}

/** Runs `work` unless the link is being synced already. `work` gives the lease back by writing NO_LEASE. */
export async function withLease(
  db: Db,
  linkId: string,
  when: 'now' | 'if due',
  work: (lease: Lease) => Promise<void>,
): Promise<void> {
  const link = await (when === 'now' ? acquireOrAwait(db, linkId) : acquire(db, linkId, true));
  if (!link?.leaseId) return;
  const isHeld = and(eq(links.id, linkId), eq(links.leaseId, link.leaseId));

  async function renew(connection: Db, changes: Partial<StoredLink> = {}): Promise<void> {
    const held = await connection
      .update(links)
      .set({ ...expiry(), ...changes })
      .where(isHeld)
      .returning({ id: links.id });
    if (held.length === 0) throw new LeaseLost();
  }

  // A renewal that fails shows at the sync's next write.
  const heartbeat = setInterval(() => renew(db).catch(() => undefined), RENEW_EVERY_MS).unref();
  try {
    await work({
      link,
      update: (changes) => renew(db, changes),
      write: (step) => writeToPortfolio(db, link.portfolioId, (tx) => renew(tx).then(() => step(tx))),
    });
  } catch (error) {
    if (!(error instanceof LeaseLost)) throw error;
  } finally {
    clearInterval(heartbeat);
  }
}

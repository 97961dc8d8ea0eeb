import type { Invitation, Member } from '@family-office/core/schemas/members';
import type { Portfolio } from '@family-office/core/schemas/portfolios';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { memberships, portfolios } from '@/db/schema/identity';
import { countAttempt } from '@/lib/auth/rateLimits';
import type { Caller } from '@/lib/http/access';
import { found } from '@/lib/http/errors';
import { nextVersion } from '@/lib/http/versioning';
import { readPortfolio } from '@/lib/portfolios/portfolios';
import { runtime } from '@/lib/runtime';

type Person = Caller['user'];

function isWaitingFor({ email }: Person): SQL | undefined {
  return and(eq(memberships.email, email), eq(memberships.status, 'invited'));
}

export function listInvitations(db: Db, user: Person): Promise<Invitation[]> {
  return db
    .select({
      id: memberships.id,
      role: memberships.role,
      portfolioId: portfolios.id,
      portfolioName: portfolios.name,
    })
    .from(memberships)
    .innerJoin(portfolios, eq(portfolios.id, memberships.portfolioId))
    .where(isWaitingFor(user))
    .orderBy(memberships.createdAt, memberships.id);
}

/** Accepting a second time is harmless. */
export async function acceptInvitation(db: Db, user: Person, id: string): Promise<Portfolio> {
  const [row] = await db
    .update(memberships)
    .set({ userId: user.id, status: 'active', version: nextVersion(memberships) })
    .where(and(eq(memberships.id, id), eq(memberships.email, user.email), ne(memberships.status, 'removed')))
    .returning();
  const { portfolioId, role } = found(row, 'Invitation');
  return readPortfolio(db, portfolioId, role);
}

export async function declineInvitation(db: Db, user: Person, id: string): Promise<void> {
  const [row] = await db
    .delete(memberships)
    .where(and(eq(memberships.id, id), isWaitingFor(user)))
    .returning();
  found(row, 'Invitation');
}

export async function mailInvitation(sender: Person, { email, role, portfolioId }: Member): Promise<void> {
  const { db, mailer } = runtime();
  await countAttempt('invitationMails', sender.id);
  const { name } = await readPortfolio(db, portfolioId, role);
  await mailer.send({
    to: email,
    subject: `You are invited to ${name}`,
    text: `${sender.email} has invited you to "${name}" as ${role}.\n\nSign in to the Family Office app with this address, and accept from the list of portfolios.\n`,
    consoleLine: `Invitation for ${email}: sign in with this address to accept it.`,
  });
}

import type { InviteMember, Member } from '@family-office/core/schemas/members';
import type { Role } from '@family-office/core/schemas/portfolios';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { memberships, users } from '@/db/schema/identity';
import { conflict, found } from '@/lib/http/errors';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { stopLinksOfMember } from '@/lib/links/stop';

const MAX_MEMBERS = 200;

const isCurrent = ne(memberships.status, 'removed');

function selectMembers(db: Db, condition: SQL): Promise<Member[]> {
  const { id, version, portfolioId, userId, email, role, status } = memberships;
  return db
    .select({ id, version, portfolioId, userId, email, role, status, displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, userId))
    .where(and(condition, isCurrent))
    .orderBy(memberships.createdAt, id);
}

export function listMembers(db: Db, portfolioId: string): Promise<Member[]> {
  return selectMembers(db, eq(memberships.portfolioId, portfolioId));
}

async function readMember(db: Db, id: string): Promise<Member> {
  const [member] = await selectMembers(db, eq(memberships.id, id));
  return found(member, 'Member');
}

export async function inviteMember(tx: Db, invitation: InviteMember): Promise<Member> {
  const { portfolioId, email } = invitation;
  const members = await listMembers(tx, portfolioId);
  if (members.some((member) => member.email === email)) {
    const message = 'This person is already a member, or already invited.';
    throw conflict(message, { email: message });
  }
  if (members.length >= MAX_MEMBERS) throw conflict(`A portfolio can have at most ${MAX_MEMBERS} members.`);

  // Someone who was removed starts again, under a new id.
  await tx
    .delete(memberships)
    .where(and(eq(memberships.portfolioId, portfolioId), eq(memberships.email, email)));
  const [row] = await tx
    .insert(memberships)
    .values({ ...invitation, status: 'invited' })
    .returning();
  return readMember(tx, row!.id);
}

async function assertAnotherOwner(tx: Db, { id, portfolioId }: Member): Promise<void> {
  const members = await listMembers(tx, portfolioId);
  if (!members.some((other) => other.id !== id && other.role === 'owner')) {
    throw conflict('A portfolio needs an owner. Make someone else an owner first.');
  }
}

export async function changeRole(
  tx: Db,
  id: string,
  { role, baseVersion }: { role: Role; baseVersion?: number },
): Promise<Member> {
  const member = await readMember(tx, id);
  if (role !== 'owner') await assertAnotherOwner(tx, member);
  else if (member.status !== 'active')
    throw conflict('Only someone who has accepted their invitation can be an owner.');

  await tx
    .update(memberships)
    .set({ role, version: nextVersion(memberships) })
    .where(eq(memberships.id, id));
  return withConflict(await readMember(tx, id), baseVersion);
}

export async function removeMember(tx: Db, id: string): Promise<void> {
  const member = await readMember(tx, id);
  await assertAnotherOwner(tx, member);
  await tx
    .update(memberships)
    .set({ status: 'removed', version: nextVersion(memberships) })
    .where(eq(memberships.id, id));
  if (member.userId) await stopLinksOfMember(tx, member.portfolioId, member.userId);
}

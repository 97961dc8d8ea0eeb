import { randomUUID } from 'node:crypto';
import { dayInZone } from '@family-office/core/calendar/days';
import { MAX_NAME_LENGTH } from '@family-office/core/schemas/common';
import { timeZoneSchema, type UpdateMe, type User } from '@family-office/core/schemas/me';
import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { users } from '@/db/schema/identity';
import { found } from '@/lib/http/errors';
import { nextVersion, withConflict } from '@/lib/http/versioning';
import { licenceOn } from '@/lib/licence/status';

type UserRow = typeof users.$inferSelect;

export function toUser(row: UserRow): User {
  const {
    id,
    version,
    authId,
    email,
    displayName,
    biometricEnabled,
    lockTimeoutMin,
    stealthDefault,
    timezone,
  } = row;
  return {
    id,
    version,
    authId,
    email,
    displayName,
    biometricEnabled,
    lockTimeoutMin,
    stealthDefault,
    timezone,
    hasPassword: row.passwordHash !== null,
    licence: licenceOn(dayInZone(new Date(), timezone), row),
  };
}

export async function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row;
}

export async function readUser(db: Db, id: string): Promise<User> {
  const [row] = await db.select().from(users).where(eq(users.id, id));
  return toUser(found(row, 'User'));
}

/** The id of the user with this address, who is created if need be. */
export async function ensureUser(db: Db, email: string, deviceTimeZone?: string): Promise<string> {
  const [row] = await db
    .insert(users)
    .values({
      email,
      authId: randomUUID(),
      displayName: email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH)),
      timezone: timeZoneSchema.safeParse(deviceTimeZone).data,
    })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return row!.id;
}

export async function updateUser(db: Db, id: string, { baseVersion, ...changes }: UpdateMe): Promise<User> {
  const [row] = await db
    .update(users)
    .set({ ...changes, version: nextVersion(users) })
    .where(eq(users.id, id))
    .returning();
  return withConflict(row && toUser(row), baseVersion);
}

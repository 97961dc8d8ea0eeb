import type { ChangePassword } from '@family-office/core/schemas/me';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { users } from '@/db/schema/identity';
import { sessions } from '@/db/schema/sessions';
import type { Caller } from '@/lib/http/access';
import { ApiError } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { findUserByEmail } from '@/lib/users/users';
import { countAttempt, forgetAttempts } from './rateLimits';

const FRESH_SIGN_IN_MS = 15 * 60_000;

// Not 401, which would tell the app that its session has ended.
const unproven = (message: string): ApiError =>
  new ApiError(403, 'proof_needed', message, { currentPassword: message });

async function assertIdentity(
  db: Db,
  { user, sessionId }: Caller,
  currentPassword: string | undefined,
): Promise<void> {
  const storedHash = (await findUserByEmail(db, user.email))?.passwordHash;
  if (storedHash && currentPassword) {
    await countAttempt('passwordGuesses', user.email);
    if (!(await runtime().secrets.verifyPassword(storedHash, currentPassword)))
      throw unproven('That is not your current password.');
    return forgetAttempts(['passwordGuesses'], user.email);
  }

  const isFresh = gt(sessions.codeEnteredAt, new Date(Date.now() - FRESH_SIGN_IN_MS));
  if (await db.$count(sessions, and(eq(sessions.id, sessionId), isFresh))) return;
  throw unproven(
    storedHash
      ? 'Enter your current password, or sign in again with a code.'
      : 'Sign in again with a code, then set a password within 15 minutes.',
  );
}

/** Does the slow checking and hashing, and returns the step that stores the password and ends the other sessions. */
export async function preparePasswordChange(
  db: Db,
  caller: Caller,
  { password, currentPassword }: ChangePassword,
): Promise<(tx: Db) => Promise<void>> {
  await assertIdentity(db, caller, currentPassword);
  const passwordHash = await runtime().secrets.hashPassword(password);
  return async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, caller.user.id));
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, caller.user.id), ne(sessions.id, caller.sessionId)));
  };
}

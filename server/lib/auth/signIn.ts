import type { Session, SignIn } from '@family-office/core/schemas/auth';
import type { Db } from '@/db/client';
import { writeToUser } from '@/db/locks';
import { unauthenticated } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { ensureUser, findUserByEmail } from '@/lib/users/users';
import { redeemCode } from './codes';
import { countAttempt, forgetAttempts } from './rateLimits';
import { startSession } from './sessions';

const WRONG_PASSWORD = 'That e-mail address and password do not match.';

async function signInByCode(db: Db, email: string, code: string, timezone?: string): Promise<Session> {
  await countAttempt('codeGuesses', email);
  await countAttempt('codeGuessesDaily', email);
  if (!(await redeemCode(db, email, code))) {
    throw unauthenticated('That code is wrong or has expired. Check it, or ask for a new one.');
  }
  await forgetAttempts(['codeMails', 'codeGuesses', 'codeGuessesDaily', 'passwordGuesses'], email);
  return startSession(db, await ensureUser(db, email, timezone), 'code');
}

async function signInByPassword(db: Db, email: string, password: string): Promise<Session> {
  await countAttempt('passwordGuesses', email);
  const user = await findUserByEmail(db, email);
  if (!(await runtime().secrets.verifyPassword(user?.passwordHash, password)) || !user)
    throw unauthenticated(WRONG_PASSWORD);
  await forgetAttempts(['passwordGuesses'], email);

  // A change of password ends the other sessions, and must not miss one that was being started.
  return writeToUser(db, user.id, async (tx) => {
    if ((await findUserByEmail(tx, email))?.passwordHash !== user.passwordHash)
      throw unauthenticated(WRONG_PASSWORD);
    return startSession(tx, user.id, 'password');
  });
}

export function signIn(db: Db, { email, code, password = '', timezone }: SignIn): Promise<Session> {
  return code ? signInByCode(db, email, code, timezone) : signInByPassword(db, email, password);
}

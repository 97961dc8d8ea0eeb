import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { memberships } from '@/db/schema/identity';
import { signInCodes } from '@/db/schema/sessions';
import { unavailable } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { findUserByEmail } from '@/lib/users/users';
import { countAttempt } from './rateLimits';

const CODE_LIFE_MIN = 10;
const MAX_TRIES = 5;

const hashCode = (email: string, code: string): string => runtime().secrets.sign(`code ${email} ${code}`);

async function maySignIn(db: Db, email: string): Promise<boolean> {
  if (runtime().settings.SIGN_UP === 'open') return true;
  const invitations = await db.$count(
    memberships,
    and(eq(memberships.email, email), eq(memberships.status, 'invited')),
  );
  return (await findUserByEmail(db, email)) !== undefined || invitations > 0;
}

async function mailCode(email: string, code: string): Promise<boolean> {
  const { mailer, log } = runtime();
  try {
    await mailer.send({
      to: email,
      subject: 'Your Family Office sign-in code',
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFE_MIN} minutes. If you did not ask for it, ignore this message.\n`,
      consoleLine: `Sign-in code for ${email}: ${code}`,
    });
    return true;
  } catch (err) {
    log.error({ err }, 'A sign-in code could not be mailed');
    return false;
  }
}

/** Replaces any earlier code for the address. */
export async function sendCode(db: Db, email: string): Promise<void> {
  await countAttempt('codeMails', email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(email, code),
    tries: 0,
    expiresAt: new Date(Date.now() + CODE_LIFE_MIN * 60_000),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });

  if (!(await maySignIn(db, email))) return;
  const delivery = mailCode(email, code);
  // Where only some addresses get mail, waiting for it or reporting its failure would show which.
  if (runtime().settings.SIGN_UP === 'invited') return;
  if (!(await delivery))
    throw unavailable('The code could not be mailed. Check the address, or try again shortly.');
}

/** Spends one try, and the code itself when it is right. */
export async function redeemCode(db: Db, email: string, code: string): Promise<boolean> {
  const forAddress = eq(signInCodes.email, email);
  const allowed = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forAddress, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, new Date())))
    .returning();
  if (allowed.length === 0) return false;

  const spent = await db
    .delete(signInCodes)
    .where(and(forAddress, eq(signInCodes.codeHash, hashCode(email, code))))
    .returning();
  return spent.length > 0 && maySignIn(db, email);
}

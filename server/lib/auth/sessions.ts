import type { Session } from '@family-office/core/schemas/auth';
import { and, eq, gt, or } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { sessions } from '@/db/schema/sessions';
import { unauthenticated } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { readUser } from '@/lib/users/users';
import { hashToken, newToken } from './tokens';

const HOUR_MS = 3_600_000;
const TOKEN_LIFE_MS = HOUR_MS;
export const REFRESH_LIFE_MS = 90 * 24 * HOUR_MS;

type Tokens = Omit<Session, 'user'>;

function storedForm({ token, refreshToken }: Tokens): Omit<typeof sessions.$inferInsert, 'userId'> {
  return {
    tokenHash: hashToken(token),
    tokenExpiresAt: new Date(Date.now() + TOKEN_LIFE_MS),
    refreshHash: hashToken(refreshToken),
    refreshExpiresAt: new Date(Date.now() + REFRESH_LIFE_MS),
  };
}

export async function startSession(db: Db, userId: string, proof: 'code' | 'password'): Promise<Session> {
  const tokens = { token: newToken(), refreshToken: newToken() };
  await db
    .insert(sessions)
    .values({ userId, ...storedForm(tokens), codeEnteredAt: proof === 'code' ? new Date() : null });
  return { ...tokens, user: await readUser(db, userId) };
}

/** The new tokens follow from the old one and the server's key, so a repeated request gets the same answer. */
export async function refreshSession(db: Db, refreshToken: string): Promise<Session> {
  const { secrets } = runtime();
  const tokens = {
    token: secrets.sign(`token ${refreshToken}`),
    refreshToken: secrets.sign(`refresh ${refreshToken}`),
  };
  const presented = hashToken(refreshToken);
  const [session] = await db
    .update(sessions)
    .set({ ...storedForm(tokens), previousRefreshHash: presented })
    .where(
      and(
        or(eq(sessions.refreshHash, presented), eq(sessions.previousRefreshHash, presented)),
        gt(sessions.refreshExpiresAt, new Date()),
      ),
    )
    .returning({ userId: sessions.userId });
  if (!session) throw unauthenticated('Your session has ended. Sign in again.');
  return { ...tokens, user: await readUser(db, session.userId) };
}

/** Either token ends the session, even an expired one. */
export async function endSession(db: Db, { token = '', refreshToken = '' }: Partial<Tokens>): Promise<void> {
  const presented = hashToken(refreshToken);
  await db
    .delete(sessions)
    .where(
      or(
        eq(sessions.tokenHash, hashToken(token)),
        eq(sessions.refreshHash, presented),
        eq(sessions.previousRefreshHash, presented),
      ),
    );
}

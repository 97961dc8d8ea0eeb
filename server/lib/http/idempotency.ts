import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { portfolios } from '@/db/schema/identity';
import { idempotencyKeys } from '@/db/schema/sessions';
import { hashToken } from '@/lib/auth/tokens';
import { invalid } from './errors';
import type { Call } from './exchange';

const MAX_KEY_LENGTH = 255;

/** The Idempotency-Key joined with the method and address that it was sent to, or undefined without one. */
export function requestKey({ method, url, header }: Call): string | undefined {
  const key = header('idempotency-key');
  if (!key || url.pathname.startsWith('/auth/')) return undefined;
  if (key.length > MAX_KEY_LENGTH)
    throw invalid(`Idempotency-Key has more than ${MAX_KEY_LENGTH} characters.`);
  return hashToken(`${method} ${url.pathname}${url.search} ${key}`);
}

function isKey(userId: string, key: string): SQL | undefined {
  return and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));
}

/** Whether the first request deleted its own portfolio, which leaves no role to check a repeat against. */
export async function outlivedPortfolio(db: Db, userId: string, key: string): Promise<boolean> {
  return (await db.$count(idempotencyKeys, and(isKey(userId, key), isNull(idempotencyKeys.portfolioId)))) > 0;
}

/** The stored JSON of the first answer, which is empty for a 204. */
export async function firstAnswer(db: Db, userId: string, key: string): Promise<string | undefined> {
  const [record] = await db
    .select({ answer: idempotencyKeys.answer })
    .from(idempotencyKeys)
    .where(isKey(userId, key));
  return record?.answer;
}

export async function storeAnswer(
  db: Db,
  {
    portfolioId,
    ...record
  }: { userId: string; key: string; portfolioId: string | undefined; answer: string },
): Promise<void> {
  // Looked up, because the write may have deleted the portfolio.
  const survivingPortfolio =
    portfolioId && sql`(select id from ${portfolios} where id = ${portfolioId} and not closed)`;
  await db
    .insert(idempotencyKeys)
    .values({ ...record, portfolioId: survivingPortfolio || null })
    .onConflictDoNothing();
}

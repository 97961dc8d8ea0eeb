import { buildDigest } from '@family-office/core/engine/digest';
import type { Digest, DigestKind, DigestQuery } from '@family-office/core/schemas/digests';
import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { portfolios } from '@/db/schema/identity';
import type { Caller } from '@/lib/http/access';
import { found } from '@/lib/http/errors';
import { bookOf, type Reader } from './requests';

export async function readDigest(
  db: Db,
  reader: Reader & Caller,
  kind: DigestKind,
  { sendOn = reader.today, stealth = false }: DigestQuery,
): Promise<Digest> {
  const { user, today, portfolioId, baseCurrency } = reader;
  const now = new Date();
  const [portfolio] = await db
    .select({ name: portfolios.name })
    .from(portfolios)
    .where(eq(portfolios.id, portfolioId));
  const digest = buildDigest(await bookOf(reader), {
    kind,
    portfolioName: found(portfolio, 'Portfolio').name,
    currency: baseCurrency,
    masked: user.stealthDefault || stealth,
    today,
    sendOn,
    time: now.toLocaleTimeString('en-GB', { timeZone: user.timezone, timeStyle: 'short' }),
  });
  return { ...digest, figuresAt: now.toISOString() };
}

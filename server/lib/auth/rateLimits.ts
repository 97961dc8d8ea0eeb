import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { tooManyRequests } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { hashToken } from './tokens';

const QUARTER_HOUR_S = 900;
const DAY_S = 86_400;

// Codes and passwords are counted apart, so that someone guessing one does not lock the user out of the other.
const LIMITS = {
  codeMails: { points: 10, duration: QUARTER_HOUR_S },
  codeGuesses: { points: 15, duration: QUARTER_HOUR_S },
  codeGuessesDaily: { points: 50, duration: DAY_S },
  passwordGuesses: { points: 10, duration: QUARTER_HOUR_S },
  networkAddress: { points: 300, duration: QUARTER_HOUR_S },
  invitationMails: { points: 200, duration: DAY_S },
};
type Limit = keyof typeof LIMITS;

/** The counts are in the database, so every instance shares them. Never use one inside a transaction. */
function limiter(limit: Limit): RateLimiterPostgres {
  const { database } = runtime();
  return new RateLimiterPostgres({
    ...LIMITS[limit],
    keyPrefix: limit,
    storeType: 'pool',
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) => database.query(text, values),
    },
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Counts one attempt by `subject`, or refuses with 429. An empty subject is not counted. */
export async function countAttempt(limit: Limit, subject: string): Promise<void> {
  if (!subject) return;
  try {
    await limiter(limit).consume(hashToken(subject));
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    const seconds = Math.ceil(refusal.msBeforeNext / 1000);
    throw tooManyRequests(`Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`, seconds);
  }
}

export async function forgetAttempts(limits: Limit[], subject: string): Promise<void> {
  for (const limit of limits) await limiter(limit).delete(hashToken(subject));
}

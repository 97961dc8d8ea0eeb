import { dayInZone } from '@family-office/core/calendar/days';
import { sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import type { Runtime } from '@/lib/runtime';
import type { Reader } from '../requests';

const MAX_MEMBERS = 20;
/** No further book is begun after this, so that a start never waits long. */
const BUDGET_MS = 5000;

/** The handler of GET /home as Next built it, since what the engine derives stays with that copy of its code. */
export type HomeHandler = (context: Reader & { db: Db; query: object }) => unknown;

type LastVisit = Record<'portfolioId' | 'revision' | 'baseCurrency' | 'userId' | 'timezone', string>;

/** Works out Home for the members who were here last, so that their first one after a restart need not wait. */
export async function warmBooks({ db, shelf, log }: Runtime, home: HomeHandler): Promise<void> {
  const deadline = performance.now() + BUDGET_MS;
  try {
    const { rows } = await db.execute<LastVisit>(sql`
      select p.id as "portfolioId", p.revision, p.base_currency as "baseCurrency", u.id as "userId", u.timezone
      from portfolios p
      join memberships m on m.portfolio_id = p.id and m.status = 'active'
      join users u on u.id = m.user_id
      join sessions s on s.user_id = u.id
      group by p.id, u.id
      order by exists (select from views where portfolio_id = p.id and user_id = u.id and bookmarked) desc,
        max(s.token_expires_at) desc
      limit ${MAX_MEMBERS}`);
    for (const { portfolioId, baseCurrency, userId, timezone, ...visit } of rows) {
      if (performance.now() > deadline) break;
      const revision = Number(visit.revision);
      const today = dayInZone(new Date(), timezone);
      await shelf.open(portfolioId, revision);
      await home({ db, portfolioId, revision, baseCurrency, today, user: { id: userId }, query: {} });
    }
  } catch (err) {
    log.warn({ err }, 'The books could not be read ahead');
  }
}

import { sql } from 'drizzle-orm';
import type { Runtime } from '@/lib/runtime';

const MAX_PORTFOLIOS = 20;
/** No further book is begun after this, so that a start never waits long. */
const BUDGET_MS = 5000;

/** Reads the books of the members who were here last, so that their first Home after a restart need not wait. */
export async function warmBooks({ db, shelf, log }: Runtime): Promise<void> {
  const deadline = performance.now() + BUDGET_MS;
  try {
    const { rows } = await db.execute<{ id: string; revision: string }>(sql`
      select p.id, p.revision from portfolios p
      join memberships m on m.portfolio_id = p.id and m.status = 'active'
      join sessions s on s.user_id = m.user_id
      group by p.id order by max(s.token_expires_at) desc limit ${MAX_PORTFOLIOS}`);
    for (const { id, revision } of rows) {
      if (performance.now() > deadline) break;
      await shelf.open(id, Number(revision));
    }
  } catch (err) {
    log.warn({ err }, 'The books could not be read ahead');
  }
}

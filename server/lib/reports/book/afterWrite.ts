import { legsOf } from '@family-office/core/engine/legs';
import { runtime } from '@/lib/runtime';

/** Reads a write into a book that is in use, and finds the changed accounts' legs, so that the next report need not. */
export async function followWrite(portfolioId: string): Promise<void> {
  const { shelf, log } = runtime();
  try {
    for (const account of (await shelf.refresh(portfolioId))?.accounts ?? []) legsOf(account);
  } catch (err) {
    // The write stands, and may have deleted the portfolio. The next report tries again.
    log.debug({ err }, 'A write could not be read ahead');
  }
}

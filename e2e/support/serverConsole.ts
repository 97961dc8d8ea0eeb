import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';

interface Patience {
  timeoutMs?: number;
  giveUp?: () => boolean;
}

const POLL_MS = 20;

/** Waits until the stand-in's console matches, and gives the first group of the latest match. */
export async function waitForConsoleLine(
  pattern: RegExp,
  { timeoutMs = 15_000, giveUp }: Patience = {},
): Promise<string> {
  const file = process.env.STAND_IN_CONSOLE;
  if (!file) throw new Error('The stand-in is not running: call startStandIn() in the global set-up.');
  for (let waited = 0; ; waited += POLL_MS) {
    const printed = readFileSync(file, 'utf8');
    const found = [...printed.matchAll(pattern)].at(-1)?.[1];
    if (found) return found;
    if (waited > timeoutMs || giveUp?.()) {
      throw new Error(
        `The server never printed ${pattern}. Is it built? It ended with:\n${printed.slice(-2000)}`,
      );
    }
    await pause(POLL_MS);
  }
}

/** The code last printed for this address. Call it once `POST /auth/code` has been answered. */
export function signInCodeFor(email: string): Promise<string> {
  const literally = email.replace(/[^\w@]/g, '\\$&');
  return waitForConsoleLine(new RegExp(`Sign-in code for ${literally}: (\\d{6})`, 'gi'));
}

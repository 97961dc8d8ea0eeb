import { signInCode } from '../../server/testing/serverProcess';

/** The code that the stand-in last printed for this address. Call it once `POST /auth/code` has been answered. */
export function signInCodeFor(email: string): Promise<string> {
  const file = process.env.STAND_IN_CONSOLE;
  if (!file) throw new Error('The stand-in is not running: call startStandIn() in the global set-up.');
  return signInCode(file, email);
}

import { pino, type Logger } from 'pino';
import { rootCause } from './http/errors';

/**
 * Keeps an error's kind and where it arose. Messages are left out, because database and parser errors
 * quote the values that they were given.
 */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, code, constraint, routine } = rootCause(error);
  const afterMessage = error.message ? error.stack?.split(error.message).at(-1) : error.stack;
  const frames = afterMessage?.match(/(?<=^\s+at ).*/gm);
  return { type: name, code, constraint, routine, frames };
}

/** Log a failure as `log.error({ err }, 'Fixed text')`. */
export function createLog(level: string): Logger {
  return pino({
    level,
    base: undefined,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: describeError },
  });
}

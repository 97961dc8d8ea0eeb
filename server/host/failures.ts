import type { Logger } from 'pino';
import { rootCause } from '@/lib/http/errors';

/** PostgreSQL's class of errors whose messages quote a value. */
const DATA_EXCEPTION = /^22/;

/** Why a command failed, for the operator. */
export function explainFailure(error: Error): string {
  const { code = '', port, message } = rootCause(error) as NodeJS.ErrnoException & { port?: number };
  if (DATA_EXCEPTION.test(code)) return `The database refused a value, with error ${code}.`;
  if (code !== 'EADDRINUSE') return message;
  return `Port ${port} is in use. Stop what uses it, or set another PORT; the sandbox takes the port after it.`;
}

/** Node and Next print a failure whole, and a database's quotes its parameters. The log leaves those out. */
export function logStrayFailures(log: Logger): void {
  for (const level of ['error', 'warn'] as const) {
    console[level] = (...parts: unknown[]) => {
      const err = parts.find((part) => part instanceof Error) ?? new Error('Shows who reported it');
      log[level]({ err }, 'A library reported a problem');
    };
  }
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'The server stopped on a failure that nothing handled');
    process.exit(1);
  });
}

import { rootCause } from '@/lib/http/errors';
import { runCommand } from './commands';

function explain(error: Error): string {
  const { code, port, message } = rootCause(error) as NodeJS.ErrnoException & { port?: number };
  if (code !== 'EADDRINUSE') return message;
  return `Port ${port} is in use. Stop what uses it, or set another PORT; the sandbox takes the port after it.`;
}

try {
  const message = await runCommand(process.argv.slice(2));
  console.log(message);
  process.exit(0);
} catch (error) {
  console.error(explain(error as Error));
  process.exit(1);
}

import { explainFailure } from '@/host/failures';
import { runCommand } from './commands';

try {
  const message = await runCommand(process.argv.slice(2));
  console.log(message);
  process.exit(0);
} catch (error) {
  // Not console.error, which a server sends to its log.
  process.stderr.write(`${explainFailure(error as Error)}\n`);
  process.exit(1);
}

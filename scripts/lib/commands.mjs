import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = dirname(fileURLToPath(new URL('../../package.json', import.meta.url)));

const QUIET_TOOLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NEXT_TELEMETRY_DISABLED: '1' };

/**
 * Runs a command from the project's root and throws if it fails.
 * With `quiet`, its output is shown only on failure, so that several can run side by side.
 */
export async function run(command, args, { quiet = false } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...QUIET_TOOLS },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  if (status === 0) return;
  process.stderr.write(Buffer.concat(output));
  throw new Error(`Failed: ${args.slice(command === process.execPath ? 1 : 0).join(' ')}`);
}

/** Windows cannot spawn `npm` without a shell, so prefer the script that npm itself names. */
export function npm(args, options) {
  const script = process.env.npm_execpath;
  return script ? run(process.execPath, [script, ...args], options) : run('npm', args, options);
}

export const tool = (args, options) => npm(['exec', '--no', '--', ...args], options);

/** Ends the script with the cause of a failure, and no stack trace. */
export function exitWith(error) {
  console.error(error.message);
  process.exit(1);
}

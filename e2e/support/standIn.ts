import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { waitForConsoleLine } from './serverConsole';

const START_TIMEOUT_MS = 120_000;

// Playwright loads this file as a module and Jest as CommonJS, so it cannot ask where it is.
function projectRoot(folder = process.cwd()): string {
  if (existsSync(join(folder, 'package-lock.json'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run the tests from inside the project.');
  return projectRoot(dirname(folder));
}

/**
 * Starts the built server on an in-memory database, and returns the way to stop it.
 * For a runner's global set-up: its workers inherit STAND_IN_URL and STAND_IN_CONSOLE.
 */
export async function startStandIn({ dataDir = ':memory:' } = {}): Promise<() => Promise<void>> {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'));
  process.env.STAND_IN_CONSOLE = join(folder, 'console.log');
  const output = openSync(process.env.STAND_IN_CONSOLE, 'a');
  // Nothing else is inherited: a developer's DATABASE_URL or SMTP_URL must never reach a test.
  const settings = { DATA_DIR: dataDir, PORT: '0', TRUSTED_PROXIES: '1', LOG_LEVEL: 'warn' };
  const server = spawn(process.execPath, [join(projectRoot(), 'server/dist/cli.js')], {
    env: { NODE_ENV: 'production', ...settings },
    stdio: ['ignore', output, output],
  });
  const exited = once(server, 'exit');
  const stop = async (): Promise<void> => {
    server.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true });
  };

  try {
    process.env.STAND_IN_URL = await waitForConsoleLine(/(http:\/\/127\.0\.0\.1:\d+)\/app/g, {
      timeoutMs: START_TIMEOUT_MS,
      giveUp: () => server.exitCode !== null,
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}

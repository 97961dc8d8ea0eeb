import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, vi } from 'vitest';
import { serverFolder } from '@/lib/paths';
import type { Environment } from '@/lib/settings';
import { createClient, type Client } from './client';

const BUILT_COMMAND = join(serverFolder, 'dist', 'cli.js');
export const PATIENTLY = { timeout: 90_000, interval: 25 };

export interface BuiltServer {
  origin: string;
  /** Everything that it has printed. */
  output(): string;
  withToken(token?: string): Client;
  /** Signs in by the code on the console, and returns the token. */
  signIn(email: string): Promise<string>;
  /** Returns the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

const cleanUps: (() => unknown)[] = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'family-office-'));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

// Nothing else is inherited: a developer's DATABASE_URL or SMTP_URL must never reach a test.
const environmentOf = (settings: Environment) =>
  ({ PATH: process.env.PATH, PORT: '0', ...settings }) as unknown as NodeJS.ProcessEnv;

/** Runs the `family-office` command to its end. */
export function runCommand(
  args: string[],
  settings: Environment,
  command = BUILT_COMMAND,
): Promise<{ succeeded: boolean; output: string }> {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [command, ...args],
      { env: environmentOf(settings) },
      (error, stdout, stderr) => resolve({ succeeded: !error, output: (stdout + stderr).trim() }),
    );
  });
}

/** Starts the built server as its own process. It is killed when the test file ends. */
export async function startServer(settings: Environment, command = BUILT_COMMAND): Promise<BuiltServer> {
  const child = spawn(process.execPath, [command], { env: environmentOf(settings), cwd: tmpdir() });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return (await closed)[0];
  }
  cleanUps.push(() => stop('SIGKILL'));

  async function printed(pattern: RegExp, from = 0): Promise<string> {
    const find = () => pattern.exec(output.slice(from))?.[1];
    await vi.waitUntil(() => find() ?? child.exitCode !== null, PATIENTLY);
    const found = find();
    if (!found) throw new Error(`The server ended:\n${output}`);
    return found;
  }

  const origin = await printed(/Open (\S+)\/app\n/);
  const withToken = (token?: string) => createClient(fetch, origin, token);

  async function signIn(email: string): Promise<string> {
    const from = output.length;
    await withToken().create('/auth/code', { email });
    const code = await printed(/Sign-in code for \S+: (\d{6})/, from);
    return (await withToken().create('/auth/sign-in', { email, code })).token;
  }

  return { origin, output: () => output, withToken, signIn, stop };
}

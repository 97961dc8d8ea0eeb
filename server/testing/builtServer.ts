import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import type { Environment } from '@/lib/settings';
import { createClient, type Client } from './client';
import { builtCommand, environmentOf, launchServer, signInCode, type ServerProcess } from './serverProcess';

export const PATIENTLY = { timeout: 90_000, interval: 25 };

export interface BuiltServer extends ServerProcess {
  withToken(token?: string): Client;
  /** Signs in by the code on the console, and returns the token. */
  signIn(email: string): Promise<string>;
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

/** Runs the `family-office` command to its end. */
export function runCommand(
  args: string[],
  settings: Environment,
  command = builtCommand(),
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
export async function startServer(settings: Environment, command?: string): Promise<BuiltServer> {
  const server = await launchServer(settings, command);
  cleanUps.push(() => server.stop('SIGKILL'));
  const withToken = (token?: string): Client => createClient(fetch, server.origin, token);

  async function signIn(email: string): Promise<string> {
    await withToken().create('/auth/code', { email });
    const code = await signInCode(server.consoleFile, email);
    return (await withToken().create('/auth/sign-in', { email, code })).token;
  }

  return { ...server, withToken, signIn };
}

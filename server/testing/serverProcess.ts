// Vitest, Playwright, Jest and the benchmarks all load this file, so it uses no alias and no import.meta.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

type Settings = Record<string, string | undefined>;

export interface ServerProcess {
  origin: string;
  pid: number;
  /** Where it prints, so that other processes can read sign-in codes. */
  consoleFile: string;
  /** Everything that it has printed. */
  output(): string;
  /** Returns the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

const POLL_MS = 5;
const START_TIMEOUT_MS = 120_000;
const CODE_TIMEOUT_MS = 15_000;

export function builtCommand(folder = process.cwd()): string {
  if (existsSync(join(folder, 'package-lock.json'))) return join(folder, 'server', 'dist', 'cli.js');
  if (dirname(folder) === folder) throw new Error('Run this from inside the project.');
  return builtCommand(dirname(folder));
}

/** Nothing else is inherited: a developer's DATABASE_URL or SMTP_URL must never reach a test. */
export function environmentOf(settings: Settings): NodeJS.ProcessEnv {
  return { NODE_ENV: 'production', PORT: '0', ...settings };
}

/** Waits until the console matches, and gives the first group of the latest match. */
async function printed(
  file: string,
  pattern: RegExp,
  timeoutMs: number,
  hasEnded = () => false,
): Promise<string> {
  for (let waited = 0; ; waited += POLL_MS) {
    const text = readFileSync(file, 'utf8');
    const found = [...text.matchAll(pattern)].at(-1)?.[1];
    if (found) return found;
    if (waited > timeoutMs || hasEnded())
      throw new Error(
        `The server never printed ${pattern}. Is it built? It ended with:\n${text.slice(-2000)}`,
      );
    await pause(POLL_MS);
  }
}

/** The code last printed for this address. Call it once `POST /auth/code` has been answered. */
export function signInCode(consoleFile: string, email: string): Promise<string> {
  const literally = email.replace(/[^\w@]/g, '\\$&');
  return printed(consoleFile, new RegExp(`Sign-in code for ${literally}: (\\d{6})`, 'gi'), CODE_TIMEOUT_MS);
}

/** Starts the built server on a free port, and waits until it is ready. It never outlives this process. */
export async function launchServer(settings: Settings, command = builtCommand()): Promise<ServerProcess> {
  const folder = mkdtempSync(join(tmpdir(), 'family-office-console-'));
  const consoleFile = join(folder, 'console.log');
  const descriptor = openSync(consoleFile, 'a');
  const child = spawn(process.execPath, [command], {
    env: environmentOf(settings),
    cwd: tmpdir(),
    stdio: ['ignore', descriptor, descriptor],
  });
  closeSync(descriptor);
  const exited = once(child, 'exit');
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);

  let wholeOutput: string | undefined;
  const output = (): string => wholeOutput ?? readFileSync(consoleFile, 'utf8');

  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    const [code] = await exited;
    process.off('exit', kill);
    wholeOutput = output();
    rmSync(folder, { recursive: true, force: true });
    return code;
  }

  try {
    const origin = await printed(
      consoleFile,
      /Open (\S+)\/app\n/g,
      START_TIMEOUT_MS,
      () => child.exitCode !== null,
    );
    return { origin, pid: child.pid!, consoleFile, output, stop };
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
}

import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { packageFolder } from '@/lib/paths';
import { runCommand, scratchFolder, startServer } from '@/testing/builtServer';

const INSTALL_TIMEOUT_MS = 900_000;

// Vitest's NODE_ENV would reach the build, and a git hook's GIT_DIR would point these commands at the checkout.
const inherited = Object.entries(process.env).filter(([name]) => !/^(NODE_ENV$|GIT_)/.test(name));
const env = Object.fromEntries(inherited) as NodeJS.ProcessEnv;
const run = (cwd: string, program: string, ...args: string[]) =>
  promisify(execFile)(program, args, { cwd, env });

async function tarball(): Promise<string> {
  const folder = scratchFolder();
  await run(packageFolder, 'npm', 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]!);
}

/** A repository of its own, so that what is not yet committed here is installed too. */
async function gitUrl(): Promise<string> {
  const folder = scratchFolder();
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  await run(folder, 'git', 'init');
  await run(packageFolder, 'git', `--git-dir=${join(folder, '.git')}`, '--work-tree=.', 'add', '--all');
  await run(folder, 'git', ...author, 'commit', '--no-verify', '--no-gpg-sign', '--message=To install');
  return `git+${pathToFileURL(folder)}`;
}

test.each([
  ['the packed tarball', tarball],
  ['a git URL', gitUrl],
])(
  '%s installs elsewhere, serves, and keeps its data outside itself',
  async (_name, source) => {
    const home = scratchFolder();
    await run(home, 'npm', 'install', '--global', '--prefix', home, '--prefer-offline', await source());
    const command = join(home, 'bin', 'family-office');
    expect((await runCommand(['--help'], { HOME: home }, command)).output).toMatch(
      /serve.*backup.*restore.*licence/s,
    );

    const server = await startServer({ HOME: home }, command);
    const owner = server.withToken(await server.signIn('owner@example.com'));
    const { id } = await owner.create('/portfolios/sample');
    expect((await owner.read('/home', { portfolioId: id })).items).toHaveLength(6);
    expect((await owner.put('/me/password', { password: 'long enough' })).status).toBe(204);
    expect((await owner.get('/app/')).body).toContain('<div id="root">');
    expect(existsSync(join(home, '.local/share/family-office/database'))).toBe(true);
    expect(await server.stop('SIGTERM')).toBe(0);
  },
  INSTALL_TIMEOUT_MS,
);

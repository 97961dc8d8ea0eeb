import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { packageFolder } from '@/lib/paths';
import { runCommand, scratchFolder, startServer } from '@/testing/builtServer';

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd });

test('the packed tarball installs elsewhere, serves, and keeps its data outside itself', async () => {
  const home = scratchFolder();
  await npm(packageFolder, 'pack', '--pack-destination', home);
  await npm(home, 'install', '--global', '--prefix', home, '--prefer-offline', `./${readdirSync(home)[0]}`);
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
}, 600_000);

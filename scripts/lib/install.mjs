import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT } from './commands.mjs';
import { fingerprint, makeIfStale } from './freshness.mjs';

function checkNodeVersion() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new Error(`Node 20.19 or later is needed, and this is ${process.versions.node}.`);
  }
}

export async function installIfStale() {
  checkNodeVersion();
  const folder = join(ROOT, 'node_modules');
  await makeIfStale(folder, fingerprint(ROOT, ['package-lock.json']), async () => {
    console.log('Installing packages…');
    await npm([...(existsSync(folder) ? ['install', '--no-save'] : ['ci']), '--include=dev'], {
      quiet: true,
    });
  });
}

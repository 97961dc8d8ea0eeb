import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { npm, ROOT } from './commands.mjs';
import { fingerprint, makeIfStale } from './freshness.mjs';

const SHARED_SOURCES = ['core', 'package-lock.json', 'tsconfig.base.json'];
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;
// Quality 11 takes ten times as long for a few percent.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(folder) {
  const names = readdirSync(folder, { recursive: true }).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const file = join(folder, name);
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, BROTLI));
      await writeFile(`${file}.gz`, await promisify(zlib.gzip)(content));
    }),
  );
}

export function buildServer() {
  const sources = fingerprint(ROOT, ['server', 'sandbox', ...SHARED_SOURCES]);
  return makeIfStale(join(ROOT, 'server', '.next'), sources, async () => {
    console.log('Building the server…');
    await npm(['run', 'build', '--workspace', 'server'], { quiet: true });
  });
}

export function buildWebApp() {
  const output = join(ROOT, 'mobile', 'dist');
  const inlinedSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return makeIfStale(output, fingerprint(ROOT, ['mobile', ...SHARED_SOURCES], inlinedSettings), async () => {
    console.log('Building the app…');
    await npm(['run', 'build', '--workspace', 'mobile'], { quiet: true });
    await precompress(output);
  });
}

export const BUILDS = { server: buildServer, web: buildWebApp };

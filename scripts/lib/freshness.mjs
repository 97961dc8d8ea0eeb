import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE =
  /^(\..*|node_modules|dist|testing|ios|android|.*\.test\.\w+|.*\.tsbuildinfo|.*-env\.d\.ts)$/;
const isSource = (name) => name.startsWith('.env') || !NOT_SOURCE.test(name);

function sourceFiles(root, path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter(isSource)
    .sort()
    .flatMap((name) => sourceFiles(root, join(path, name)));
}

/** A hash of names and contents. Timestamps would not do: a checkout or a copy changes them. */
export function fingerprint(root, paths, settings = []) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of paths.flatMap((path) => sourceFiles(root, path))) {
    hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/** Calls `make` unless `outputFolder` was last made, to the end, from the same fingerprint. */
export async function makeIfStale(outputFolder, sourceFingerprint, make) {
  const stamp = join(outputFolder, '.made-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sourceFingerprint) return;
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, sourceFingerprint);
}

import { existsSync, linkSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { newToken } from '@/lib/auth/tokens';
import { IN_MEMORY, type Settings } from '@/lib/settings';

export const secretKeyFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'secret.key');

/** Written aside first, so that no reader ever sees part of a key. */
function writeKey(file: string, key: string, publish: typeof renameSync): void {
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, key, { mode: 0o600, flush: true });
  try {
    publish(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
}

export function replaceSecretKey(settings: Settings, key: string): void {
  writeKey(secretKeyFile(settings), key, renameSync);
}

/** The operator's key, or else the data folder's, which is made on first use. */
export function loadSecretKey(settings: Settings): string {
  if (settings.SECRET_KEY) return settings.SECRET_KEY;
  if (settings.DATA_DIR === IN_MEMORY) return newToken();

  const file = secretKeyFile(settings);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  try {
    // Linking never replaces a file, so instances that start together end up with one key.
    if (!existsSync(file)) writeKey(file, newToken(), linkSync);
  } catch (error) {
    if (!existsSync(file)) throw error;
  }
  return readFileSync(file, 'utf8').trim();
}

import { existsSync, mkdirSync } from 'node:fs';
import type { Server } from 'node:net';
import { homedir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '@/db/client';
import { openDurable } from '@/db/durable';
import { openEmbedded } from '@/db/embedded';
import { openPostgres } from '@/db/postgres';
import { packageFolder } from '@/lib/paths';
import { IN_MEMORY, type Settings } from '@/lib/settings';
import { lockFolder } from './folderLock';
import { loadSecretKey } from './secretKey';

export interface Storage {
  settings: Settings;
  database: Database;
  secretKey: string;
  /** The data folder's lock, when the database is in that folder. */
  lock?: Server;
  close(): Promise<void>;
}

/** `data/` in a checkout. An installed package keeps its data outside itself, where an upgrade cannot remove it. */
export function defaultDataFolder(): string {
  if (existsSync(join(packageFolder, 'package-lock.json'))) return join(packageFolder, 'data');
  return join(process.env.XDG_DATA_HOME || join(homedir(), '.local', 'share'), 'family-office');
}

export const databaseFolder = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'database');

async function openDatabase(settings: Settings): Promise<Pick<Storage, 'database' | 'lock'>> {
  if (settings.DATABASE_URL) {
    const database = await openPostgres(settings.DATABASE_URL).catch((cause: NodeJS.ErrnoException) => {
      throw new Error(`The database at DATABASE_URL could not be opened: ${cause.message || cause.code}`);
    });
    return { database };
  }
  if (settings.DATA_DIR === IN_MEMORY) return { database: await openEmbedded() };

  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const lock = await lockFolder(settings.DATA_DIR);
  return { lock, database: await openDurable(databaseFolder(settings)) };
}

export async function openStorage(settings: Settings): Promise<Storage> {
  const { database, lock } = await openDatabase(settings);
  return {
    settings,
    database,
    lock,
    secretKey: loadSecretKey(settings),
    async close() {
      await database.close();
      lock?.close();
    },
  };
}

import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { migrate } from '@/db/migrate';
import { rootCause } from '@/lib/http/errors';
import { changeLicence, type LicenceChange } from '@/lib/licence/change';
import type { Settings } from '@/lib/settings';
import { writeBackup } from './backup';
import { connectToHolder } from './folderLock';
import { databaseFolder, openStorage, type Storage } from './storage';

/** What an operator can do while the server runs. */
export type OperatorTask = { name: 'licence'; change: LicenceChange } | { name: 'backup'; file: string };

type Outcome = { message: string } | { failure: string };

async function perform(storage: Storage, task: OperatorTask): Promise<string> {
  // A backup leaves the database at its version, so that it can be made ahead of an upgrade.
  if (task.name === 'backup') return writeBackup(storage, task.file);
  await migrate(storage.database);
  return changeLicence(storage.database.db, task.change);
}

/** Only one process may open the embedded database, so the server takes tasks on the socket that is its lock. */
export function answerOperators(storage: Storage): void {
  storage.lock?.on('connection', async (socket: Socket) => {
    let outcome: Outcome;
    try {
      socket.on('error', () => socket.destroy());
      const [line] = await once(createInterface(socket), 'line');
      outcome = { message: await perform(storage, JSON.parse(line)) };
    } catch (error) {
      outcome = { failure: rootCause(error as Error).message };
    }
    socket.end(JSON.stringify(outcome));
  });
}

async function askServer(socket: Socket, task: OperatorTask): Promise<string> {
  socket.write(`${JSON.stringify(task)}\n`);
  const reply = await text(socket);
  if (!reply) throw new Error('The server stopped before it had answered.');
  const outcome = JSON.parse(reply) as Outcome;
  if ('failure' in outcome) throw new Error(outcome.failure);
  return outcome.message;
}

export async function runOperatorTask(settings: Settings, task: OperatorTask): Promise<string> {
  if (!settings.DATABASE_URL) {
    if (!existsSync(databaseFolder(settings)))
      throw new Error(
        `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
      );
    const server = await connectToHolder(settings.DATA_DIR);
    if (server) return askServer(server, task);
  }
  const storage = await openStorage(settings);
  return perform(storage, task).finally(storage.close);
}

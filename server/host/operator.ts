import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { openEmbedded } from '@/db/embedded';
import { migrate } from '@/db/migrate';
import { changeLicence, type LicenceChange } from '@/lib/licence/change';
import type { Settings } from '@/lib/settings';
import { keysOf, writeBackup, type BackupKeys } from './backup';
import { withDatabaseCopy } from './databaseCopy';
import { explainFailure } from './failures';
import { connectToHolder } from './folderLock';
import { databaseFolder, openStorage, type Storage } from './storage';

/** What an operator can do while the server runs. */
export type OperatorTask = { name: 'licence'; change: LicenceChange } | { name: 'backup'; file: string };

/** A copy of the database is the asker's until it hangs up. */
type Reply = { message: string } | { failure: string } | { copy: string; keys: BackupKeys };

const send = (socket: Socket, message: OperatorTask | Reply): unknown =>
  socket.write(`${JSON.stringify(message)}\n`);

/** Undefined if the other side hangs up first. */
async function receive<Message>(socket: Socket): Promise<Message | undefined> {
  const lines = createInterface(socket).on('error', () => {});
  const [line] = await Promise.race([once(lines, 'line'), once(socket, 'close').then(() => [])]);
  return line && JSON.parse(line);
}

async function answer(storage: Storage, socket: Socket): Promise<void> {
  const hungUp = new Promise((closed) => socket.on('error', () => {}).on('close', closed));
  try {
    const task = await receive<OperatorTask>(socket);
    if (task?.name === 'licence')
      send(socket, { message: await changeLicence(storage.database.db, task.change) });
    if (task?.name === 'backup') {
      await withDatabaseCopy(storage, (copy) => {
        send(socket, { copy, keys: keysOf(storage) });
        return hungUp;
      });
    }
  } catch (error) {
    send(socket, { failure: explainFailure(error as Error) });
  }
  socket.end();
}

/** Only one process may open the embedded database, so the server takes tasks on the socket that is its lock. */
export function answerOperators(storage: Storage): void {
  storage.lock?.on('connection', (socket) => answer(storage, socket));
}

async function askServer(socket: Socket, task: OperatorTask): Promise<string> {
  const stopped = new Error('The server stopped before this was done.');
  const copyInUse = new AbortController();
  socket.on('close', () => copyInUse.abort(stopped));

  send(socket, task);
  const reply = await receive<Reply>(socket);
  if (!reply) throw stopped;
  if ('failure' in reply) throw new Error(reply.failure);
  if ('message' in reply) return reply.message;

  const { file } = task as { file: string };
  const { db, close } = await openEmbedded({ dataDir: reply.copy });
  return writeBackup(db, reply.keys, file, copyInUse.signal).finally(close);
}

async function performAlone(storage: Storage, task: OperatorTask): Promise<string> {
  // A backup leaves the database at its version, so that it can be made ahead of an upgrade.
  if (task.name === 'backup') return writeBackup(storage.database.db, keysOf(storage), task.file);
  await migrate(storage.database);
  return changeLicence(storage.database.db, task.change);
}

export async function runOperatorTask(settings: Settings, task: OperatorTask): Promise<string> {
  if (!settings.DATABASE_URL) {
    if (!existsSync(databaseFolder(settings)))
      throw new Error(
        `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
      );
    const server = await connectToHolder(settings.DATA_DIR);
    if (server) return askServer(server, task).finally(() => server.destroy());
  }
  const storage = await openStorage(settings);
  return performAlone(storage, task).finally(storage.close);
}

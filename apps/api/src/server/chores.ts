import { once } from 'node:events';
import { chmodSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { copyRunningDatabase } from '../backup/copyRunningDatabase';
import { contextOf, inTransaction, type Services } from '../context';
import { migrate } from '../db/migrate';
import { createOperator } from '../features/accounts/operators';
import type { Settings } from './settings';
import { DatabaseInUse, embeddedDirOf, withStorage } from './storage';

/** Work that a command needs done even while `serve` holds the embedded database. */
export type Chore =
  { name: 'copy-database'; folder: string } | { name: 'create-operator'; phone: string; password: string };

const SOCKET = 'control.sock';

async function doChore(services: Services, settings: Settings, chore: Chore) {
  if (chore.name === 'copy-database') {
    await copyRunningDatabase(services.db, embeddedDirOf(settings), chore.folder);
    return 'Copied the running database.';
  }
  await migrate(services.db);
  const outcome = await inTransaction(contextOf(services), (ctx) =>
    createOperator(ctx, chore.phone, chore.password),
  );
  return outcome === 'created' ? 'Created the operator.' : 'Reset the operator’s password.';
}

/** A socket's path may have only about 100 bytes, so it is named from inside its folder. */
function fromInside<T>(folder: string, work: () => T) {
  const before = process.cwd();
  process.chdir(folder);
  try {
    return work();
  } finally {
    process.chdir(before);
  }
}

/** For the holder of the data folder's lock. Returns how to stop. */
export async function acceptChores(services: Services, settings: Settings) {
  const dataDir = settings.DATA_DIR;
  const path = join(dataDir, SOCKET);
  rmSync(path, { force: true });
  const server = createServer((socket) => {
    socket.on('error', () => socket.destroy());
    createInterface(socket).once('line', async (line) => {
      try {
        socket.end(JSON.stringify({ done: await doChore(services, settings, JSON.parse(line)) }));
      } catch (error) {
        socket.end(JSON.stringify({ failed: (error as Error).message }));
      }
    });
  });
  await once(
    fromInside(dataDir, () => server.listen(SOCKET)),
    'listening',
  );
  chmodSync(path, 0o600);
  return () =>
    once(
      fromInside(dataDir, () => server.close()),
      'close',
    );
}

/** Hands a chore to the server that holds the embedded database. */
export async function askServer(settings: Settings, chore: Chore) {
  const socket = fromInside(settings.DATA_DIR, () => connect(SOCKET));
  socket.write(`${JSON.stringify(chore)}\n`);
  const answer = (await json(socket).catch((cause) => {
    throw new Error(
      `Another pg-booking process holds ${settings.DATA_DIR} and did not answer. Try again once it has finished or started.`,
      { cause },
    );
  })) as { done: string } | { failed: string };
  if ('failed' in answer) throw new Error(answer.failed);
  return answer.done;
}

export const runChore = (settings: Settings, chore: Chore) =>
  withStorage(settings, (services) => doChore(services, settings, chore)).catch((error) => {
    if (!(error instanceof DatabaseInUse)) throw error;
    return askServer(settings, chore);
  });

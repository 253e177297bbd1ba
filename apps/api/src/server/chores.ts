import { once } from 'node:events';
import { chmodSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { writeBackup } from '../backup/writeBackup';
import { contextOf, inTransaction, type Services } from '../context';
import { migrate } from '../db/migrate';
import { createOperator } from '../features/accounts/operators';
import type { Settings } from './settings';
import { DatabaseInUse, withStorage } from './storage';

/** Work that a command needs done even while `serve` holds the embedded database. */
export type Chore =
  { name: 'backup'; file: string } | { name: 'create-operator'; phone: string; password: string };

const SOCKET = 'control.sock';

async function doChore(services: Services, chore: Chore) {
  if (chore.name === 'backup') return writeBackup(services, chore.file);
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
export async function acceptChores(services: Services, dataDir: string) {
  const path = join(dataDir, SOCKET);
  rmSync(path, { force: true });
  const server = createServer((socket) => {
    socket.on('error', () => socket.destroy());
    createInterface(socket).once('line', async (line) => {
      try {
        socket.end(JSON.stringify({ done: await doChore(services, JSON.parse(line)) }));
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

export async function runChore(settings: Settings, chore: Chore) {
  try {
    return await withStorage(settings, (services) => doChore(services, chore));
  } catch (error) {
    if (!(error instanceof DatabaseInUse)) throw error;
    const socket = fromInside(settings.DATA_DIR, () => connect(SOCKET));
    socket.write(`${JSON.stringify(chore)}\n`);
    const answer = (await json(socket).catch(() => ({ failed: error.message }))) as {
      done?: string;
      failed?: string;
    };
    if (answer.failed) throw new Error(answer.failed, { cause: error });
    return answer.done;
  }
}

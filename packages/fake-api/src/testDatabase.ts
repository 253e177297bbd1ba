import { randomBytes } from 'node:crypto';
import { embeddedPool } from '@pg-booking/api/db/embeddedPool';
import { startEmbeddedEngine } from '@pg-booking/api/db/embeddedEngine';
import { openServerPool } from '@pg-booking/api/db/serverPool';
import pg from 'pg';

async function runOnServer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes an empty database on a PostgreSQL server. */
export async function createServerDatabase(serverUrl: string) {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await runOnServer(serverUrl, `CREATE DATABASE ${name}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: () => runOnServer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

let blankEngine: ReturnType<typeof startEmbeddedEngine> | undefined;

/** An empty database in memory, copied from one kept for the purpose. After the first, that takes a third of the time. */
export async function openCopiedPool() {
  const blank = await (blankEngine ??= startEmbeddedEngine());
  return { pool: embeddedPool((await blank.clone()) as typeof blank), drop: async () => {} };
}

/** An empty database: in memory, or on the given PostgreSQL server. */
export async function openTestPool(serverUrl: string | undefined, poolSize: number | undefined) {
  if (!serverUrl) return { pool: embeddedPool(await startEmbeddedEngine()), drop: async () => {} };
  const { url, drop } = await createServerDatabase(serverUrl);
  return { pool: openServerPool(url, poolSize), drop };
}

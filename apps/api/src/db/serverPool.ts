import pg from 'pg';
import type { Pool } from './connection';
import { statementName } from './statementNames';
import { valueParsers } from './values';

const CONNECT_WITHIN_MS = 10_000;

/**
 * With `patienceMs`, a database that hangs fails each statement after that long, and the database in turn
 * drops a transaction whose process has hung, so that its locks are freed.
 */
export function openServerPool(url: string, size = 10, patienceMs = 0): Pool {
  const pool = new pg.Pool({
    connectionString: url,
    types: valueParsers,
    max: size,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    idleTimeoutMillis: 600_000,
    keepAlive: true,
    options: '-c jit=off -c datestyle=ISO',
    statement_timeout: patienceMs,
    idle_in_transaction_session_timeout: 3 * patienceMs,
  });
  // A lost connection fails its next query and leaves the pool; unheard, the event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  return {
    async connect() {
      const client = await pool.connect();
      return {
        async query(text, parameters) {
          // Not the driver's `query_timeout`, which would put the hung connection back in the pool.
          const deadline = patienceMs ? setTimeout(() => client.end(), patienceMs) : undefined;
          try {
            return await client.query({
              name: statementName(text, parameters),
              text,
              values: [...parameters],
            });
          } finally {
            clearTimeout(deadline);
          }
        },
        release: () => client.release(),
      };
    },
    end: () => pool.end(),
  };
}

import pg from 'pg';
import type { Pool } from './connection';
import { statementName } from './statementNames';
import { valueParsers } from './values';

export function openServerPool(url: string, size = 10): Pool {
  const pool = new pg.Pool({
    connectionString: url,
    types: valueParsers,
    max: size,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 600_000,
    keepAlive: true,
    options: '-c jit=off -c datestyle=ISO',
  });
  // A lost connection fails its next query and leaves the pool; unheard, the event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, parameters) =>
          client.query({ name: statementName(text, parameters), text, values: [...parameters] }),
        release: () => client.release(),
      };
    },
    end: () => pool.end(),
  };
}

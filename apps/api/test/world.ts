import { startFakeApi } from '@pg-booking/fake-api';
import { START_TIME } from '@pg-booking/fake-api/world';
import { afterAll, beforeEach, inject } from 'vitest';

/** Set when this run of the file is the one on a PostgreSQL server. */
export const postgresUrl = process.env.DATABASE === 'postgres' ? inject('postgresUrl') : undefined;

/** One API and database for the whole test file. Each test starts on 1 March 2027. */
export async function startWorld(options = {}) {
  const world = await startFakeApi({ postgresUrl, ...options });
  beforeEach(() => world.setTime(START_TIME));
  afterAll(() => world.close());
  return world;
}

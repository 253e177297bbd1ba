import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp, type HttpOptions } from '@pg-booking/api/app';
import { contextOf, type Services } from '@pg-booking/api/context';
import { databaseOn } from '@pg-booking/api/db/database';
import { migrate } from '@pg-booking/api/db/migrate';
import { createAccessTokens } from '@pg-booking/api/features/accounts/accessTokens';
import { createOperator } from '@pg-booking/api/features/accounts/operators';
import { runDueJobs } from '@pg-booking/api/jobs/runner';
import { createLog } from '@pg-booking/api/log';
import { callApi } from './callApi';
import type { Control } from './control';
import { listenOnLoopback } from './listen';
import { createNetwork } from './network';
import { drawPhoto } from './photo';
import { openCopiedPool, openTestPool } from './testDatabase';
import { createWorld, START_TIME } from './world';

interface FakeApiOptions extends Partial<HttpOptions> {
  /** Use a new database on this PostgreSQL server instead of one in memory. */
  postgresUrl?: string;
  poolSize?: number;
  /** For a process that starts many, one after another. */
  isOneOfMany?: boolean;
  /** Replaces parts of the server, such as its log or its code sender. */
  services?: Partial<Services>;
}

/** The real API on a throwaway database, with a settable clock, a code outbox and network switches. */
export async function startFakeApi(options: FakeApiOptions = {}) {
  const { pool, drop } = await (options.isOneOfMany
    ? openCopiedPool()
    : openTestPool(options.postgresUrl, options.poolSize));
  const db = databaseOn(pool);
  await migrate(db);

  let now = START_TIME;
  const outbox = new Map<string, string>();
  const secret = randomBytes(32).toString('hex');
  const services: Services = {
    db,
    clock: () => now,
    // Unlike the real log, this one shows an error's message.
    log: createLog('error').child({}, { serializers: { err: (error: Error) => error.stack } }),
    codeSender: { send: async (phone, code) => void outbox.set(phone, code) },
    accessTokens: createAccessTokens(secret),
    secret,
    uploadsDir: await mkdtemp(join(tmpdir(), 'pg-booking-uploads-')),
    operatorContact: 'help@example.com',
    ...options.services,
  };
  const app = await buildApp(services, { ratePerMinute: 0, trustProxy: false, frontEnds: {}, ...options });
  const directUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  const link = createNetwork(directUrl);

  const control: Control = {
    call: (call) => callApi(directUrl, call),
    now: async () => now,
    setTime: async (time) => void (now = new Date(time).toISOString()),
    runJobs: () => runDueJobs(services),
    codeFor: async (phone) => outbox.get(phone),
    createOperator: (phone, password) => createOperator(contextOf(services), phone, password),
    setNetwork: async (network, delayMs = 20_000) => void Object.assign(link.state, { network, delayMs }),
    drawPhoto,
  };

  return {
    ...createWorld(control),
    control,
    services,
    directUrl,
    /** Where the app finds the server, through the network switches. */
    url: await listenOnLoopback(link.server),
    async close() {
      link.server.close().closeAllConnections();
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
      await drop();
      await rm(services.uploadsDir, { recursive: true, force: true });
    },
  };
}

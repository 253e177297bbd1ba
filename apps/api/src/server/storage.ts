import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import type { Services } from '../context';
import { databaseOn } from '../db/database';
import { openServerPool } from '../db/serverPool';
import { createAccessTokens } from '../features/accounts/accessTokens';
import { gatewayCodeSender } from '../features/accounts/codeSender';
import { createLog } from '../log';
import { readOrCreateSecret } from './secret';
import type { Settings } from './settings';

export class DatabaseInUse extends Error {}

export const embeddedDirOf = (settings: Settings) => join(settings.DATA_DIR, 'database');
export const uploadsDirOf = (settings: Settings) => join(settings.DATA_DIR, 'uploads');

export function describeDatabase(settings: Settings) {
  if (!settings.DATABASE_URL) return `embedded, in ${settings.DATA_DIR}`;
  // The address without its password.
  return `PostgreSQL, at ${settings.DATABASE_URL.replace(/^.*@|^\w+:\/\/|\?.*$/g, '')}`;
}

/**
 * The system drops this lock when its holder dies, so a crash needs no clean-up.
 * fs-native-extensions stays at 1.5, since 1.6 crashes Node 20 on load.
 */
function lockDataDir(dataDir: string) {
  const descriptor = openSync(join(dataDir, 'lock'), 'a', 0o600);
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new DatabaseInUse(`Another pg-booking process is using the database in ${dataDir}. Stop it first.`);
}

async function openPool(settings: Settings, patienceMs: number | undefined) {
  if (settings.DATABASE_URL)
    return { pool: openServerPool(settings.DATABASE_URL, undefined, patienceMs), unlock() {} };
  const unlock = lockDataDir(settings.DATA_DIR);
  const { restartingPool } = await import('../db/restartingPool');
  return { pool: await restartingPool(embeddedDirOf(settings)), unlock };
}

/** Opens the database and the data folder, without migrating. `patienceMs` limits each statement on PostgreSQL. */
export async function openStorage(
  settings: Settings,
  overrides: Partial<Services> = {},
  patienceMs?: number,
) {
  const uploadsDir = uploadsDirOf(settings);
  mkdirSync(uploadsDir, { recursive: true, mode: 0o700 });
  const { pool, unlock } = await openPool(settings, patienceMs);
  const secret = readOrCreateSecret(settings.DATA_DIR);
  const services: Services = {
    db: databaseOn(pool),
    clock: () => new Date().toISOString(),
    log: createLog(settings.LOG_LEVEL),
    codeSender: gatewayCodeSender(settings.OTP_GATEWAY_URL),
    accessTokens: createAccessTokens(secret),
    secret,
    uploadsDir,
    operatorContact: settings.OPERATOR_CONTACT,
    ...overrides,
  };
  return { services, close: () => pool.end().finally(unlock) };
}

export async function withStorage<T>(settings: Settings, work: (services: Services) => Promise<T>) {
  const { services, close } = await openStorage(settings);
  return work(services).finally(close);
}

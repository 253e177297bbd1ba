import { existsSync } from 'node:fs';
import { buildApp } from '../app';
import type { Services } from '../context';
import { migrate } from '../db/migrate';
import { scheduleJobs } from '../jobs/schedule';
import { CONSOLE_DIR, WEB_DIR } from '../paths';
import { acceptChores } from './chores';
import { refuseForeignDataDir } from './secret';
import type { Settings } from './settings';
import { openStorage } from './storage';

interface Extras {
  services?: Partial<Services>;
  /** Runs on the migrated database, before anybody can call. */
  beforeListening?: (services: Services) => Promise<void>;
}

const ifBuilt = (folder: string) => (existsSync(folder) ? folder : undefined);

/** Serves until SIGINT or SIGTERM, then finishes what is in flight. Resolves with its address. */
export async function serve(settings: Settings, extras: Extras = {}) {
  const { services, close } = await openStorage(settings, extras.services);
  await migrate(services.db);
  await refuseForeignDataDir(services.db, services.secret);
  await extras.beforeListening?.(services);

  const frontEnds = { web: ifBuilt(WEB_DIR), console: ifBuilt(CONSOLE_DIR) };
  const app = await buildApp(services, {
    ratePerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    frontEnds,
  });
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  const embedded = !settings.DATABASE_URL;
  const stopJobs = scheduleJobs(services, { embedded });
  const stopChores = embedded ? await acceptChores(services, settings.DATA_DIR) : undefined;

  let stopping: Promise<unknown> | undefined;
  const stop = () =>
    (stopping ??= Promise.all([app.close(), stopJobs(), stopChores?.()])
      .then(close)
      .then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);

  const unbuilt = 'not built; run "npm run build"';
  console.log(`App:      ${frontEnds.web ? url : unbuilt}`);
  console.log(`Console:  ${frontEnds.console ? `${url}/console` : unbuilt}`);
  console.log(`API:      ${url}/api`);
  return url;
}

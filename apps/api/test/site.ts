import { createSite } from '@pg-booking/fake-api/drills/site';
import { createServerDatabase } from '@pg-booking/fake-api/testDatabase';
import { onTestFinished } from 'vitest';
import { postgresUrl } from './world';

export async function givenServerDatabase() {
  const { url, drop } = await createServerDatabase(postgresUrl);
  onTestFinished(drop);
  return url;
}

/** Real `serve` processes for one test, by default on the kind of database that this run of the file is for. */
export async function givenSite(options = {}) {
  const databaseUrl = options.databaseUrl ?? (postgresUrl && (await givenServerDatabase()));
  const site = await createSite({ ...options, databaseUrl });
  onTestFinished(site.remove);
  return site;
}

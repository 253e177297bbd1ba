import { startPostgres } from '@pg-booking/fake-api/postgres';

export default async function setup(project) {
  if (process.env.TEST_DATABASE_URL) return project.provide('postgresUrl', process.env.TEST_DATABASE_URL);
  const server = await startPostgres({ fsync: 'off' });
  project.provide('postgresUrl', server.url);
  return server.remove;
}

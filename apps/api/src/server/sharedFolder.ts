import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import type { Services } from '../context';
import { pathOfUpload } from '../features/uploads/store';

/** Several, since one may be being erased at this moment. */
const UPLOADS_LOOKED_FOR = 10;

async function lacksNewestUploads(services: Services) {
  const newest = await services.db
    .selectFrom('uploads')
    .select('url')
    .orderBy('id', 'desc')
    .limit(UPLOADS_LOOKED_FOR)
    .execute();
  return newest.length > 0 && !newest.some(({ url }) => existsSync(pathOfUpload(services, url)));
}

/**
 * A process with another data folder would refuse its siblings' tokens and miss their uploads.
 * The first process on a database ties it to its own folder.
 */
export async function refuseForeignDataDir(services: Services) {
  const { db, secret } = services;
  const ours = createHash('sha256').update(secret).digest('hex');
  const claim = await sql`INSERT INTO installation (secret_fingerprint) VALUES (${ours})
    ON CONFLICT DO NOTHING RETURNING single`.execute(db);
  if (claim.rows.length > 0) return;

  const match = await sql`SELECT 1 FROM installation WHERE secret_fingerprint = ${ours}`.execute(db);
  if (match.rows.length === 0 || (await lacksNewestUploads(services))) {
    throw new Error(
      'This database is served with another DATA_DIR. Every process must share one, since it holds the uploads and ' +
        'the signing secret. If that folder is gone for good, run "DELETE FROM installation" on the database.',
    );
  }
}

import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Db } from '../db/database';

export function readOrCreateSecret(dataDir: string) {
  const file = join(dataDir, 'secret');
  if (!existsSync(file)) {
    // Linking a finished file means that processes starting together all read the same, whole secret.
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8');
}

/** A process with another data folder would refuse its siblings' tokens and miss their uploads. */
export async function refuseForeignDataDir(db: Db, secret: string) {
  const ours = createHash('sha256').update(secret).digest('hex');
  const { rows } = await sql<{ secretFingerprint: string }>`
    INSERT INTO installation (secret_fingerprint) VALUES (${ours})
    ON CONFLICT (single) DO UPDATE SET single = true RETURNING secret_fingerprint`.execute(db);
  if (rows[0]?.secretFingerprint !== ours) {
    throw new Error(
      'This database is served with another DATA_DIR. Every process must share one, since it holds the uploads and ' +
        'the signing secret. If that folder is gone for good, run "DELETE FROM installation" on the database.',
    );
  }
}

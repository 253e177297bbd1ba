import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { invalidField, Refusal } from '@pg-booking/shared/errors';
import { addMinutes } from '@pg-booking/shared/rules/dates';
import type { Context } from '../context';
import { deleteBefore } from '../db/bulk';
import type { Job } from '../jobs/job';
import type { Input } from './endpoint';

const MAX_KEY_LENGTH = 200;
const KEPT_MINUTES = 7 * 24 * 60;

async function fingerprintOf(path: string, { params, query, body, file }: Input) {
  const hash = createHash('sha256').update(JSON.stringify([path, params, query, body]));
  if (file) for await (const chunk of createReadStream(file.path)) hash.update(chunk as Buffer);
  return hash.digest('base64');
}

/** Runs `create` once per user and key, in the caller's transaction, and gives a retry the first reply. */
export async function createOnce(
  { db, now }: Context,
  { key, userId, path, input }: { key: string; userId: string; path: string; input: Input },
  create: () => Promise<string>,
) {
  if (key.length > MAX_KEY_LENGTH) {
    throw invalidField('Idempotency-Key', `Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.`);
  }
  const fingerprint = await fingerprintOf(path, input);
  // A retry that overtakes the first try waits here until that one commits or rolls back.
  const earlier = await db
    .insertInto('idempotencyKeys')
    .values({ userId, key, fingerprint, createdAt: now })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
    .returning(['fingerprint', 'reply'])
    .executeTakeFirstOrThrow();
  if (earlier.fingerprint !== fingerprint) {
    throw new Refusal(
      'idempotency_key_reused',
      'An earlier try was saved with other details. Check it before sending again.',
    );
  }
  if (earlier.reply !== null) return earlier.reply;

  const reply = await create();
  await db
    .updateTable('idempotencyKeys')
    .set({ reply })
    .where('userId', '=', userId)
    .where('key', '=', key)
    .execute();
  return reply;
}

export const forgetOldKeys: Job = {
  name: 'forget old idempotency keys',
  runBatch: ({ db, now }) => deleteBefore(db, 'idempotencyKeys', 'createdAt', addMinutes(now, -KEPT_MINUTES)),
};

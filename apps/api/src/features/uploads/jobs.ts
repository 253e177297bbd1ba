import { addMinutes } from '@pg-booking/shared/rules/dates';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import type { Job } from '../../jobs/job';
import { eraseUploads } from './records';

const BATCH = 100;
const WEEK_MINUTES = 7 * 24 * 60;

/** Every place that can name an upload. Each takes only its own user's, so the search stays within them. */
const isInUse = sql<boolean>`
  EXISTS (SELECT FROM pgs WHERE owner_id = uploads.user_id AND uploads.url = ANY(photo_urls))
  OR EXISTS (SELECT FROM users WHERE id = uploads.user_id AND photo_url = uploads.url)
  OR EXISTS (SELECT FROM verification_documents d WHERE d.owner_id = uploads.user_id AND d.url = uploads.url)`;

async function eraseUnused(ctx: Context) {
  const due = await ctx.db
    .selectFrom('uploads')
    .select('id')
    .where('checkedAt', '<=', addMinutes(ctx.now, -WEEK_MINUTES))
    .limit(BATCH)
    .forUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) return false;
  const checked = await ctx.db
    .updateTable('uploads')
    .set({ checkedAt: ctx.now })
    .where('id', '=', anyOf(due.map(({ id }) => id)))
    .returning(['url', sql<boolean>`(${isInUse})`.as('isInUse')])
    .execute();
  await eraseUploads(
    ctx,
    checked.filter((upload) => !upload.isInUse).map(({ url }) => url),
  );
  return due.length === BATCH;
}

export const uploadsJobs: Job[] = [{ name: 'erase unused uploads', runBatch: eraseUnused }];

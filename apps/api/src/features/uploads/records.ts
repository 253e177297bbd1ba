import { readFile } from 'node:fs/promises';
import { invalidField, notFound, Refusal } from '@pg-booking/shared/errors';
import { addMinutes } from '@pg-booking/shared/rules/dates';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { newId } from '../../db/ids';
import type { Caller } from '../accounts/caller';
import type { EncodedImage } from './encode';
import { pathOfUpload, PRIVATE_PREFIX, removeImage, writeImage } from './store';

const UPLOADS_PER_DAY = 100;
const DAY_MINUTES = 24 * 60;

export async function checkDailyLimit(ctx: Context, userId: string) {
  const dayAgo = addMinutes(ctx.now, -DAY_MINUTES);
  const oldestCounted = await ctx.db
    .selectFrom('uploads')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('createdAt', '>', dayAgo)
    .orderBy('createdAt', 'desc')
    .offset(UPLOADS_PER_DAY - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCounted) return;
  throw new Refusal('rate_limited', `You can send ${UPLOADS_PER_DAY} pictures a day. Try again tomorrow.`, {
    retryAfter: Math.ceil((Date.parse(oldestCounted.createdAt) - Date.parse(dayAgo)) / 1000),
  });
}

export async function recordUpload(ctx: Context, userId: string, image: EncodedImage) {
  // The lock keeps uploads that arrive together within the limit.
  await ctx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  await checkDailyLimit(ctx, userId);
  const stored = await writeImage(ctx, image);
  await ctx.db
    .insertInto('uploads')
    .values({
      id: newId(),
      userId,
      ...stored,
      isPrivate: image.card === null,
      createdAt: ctx.now,
      checkedAt: ctx.now,
    })
    .execute();
  return stored;
}

/** Refuses a photo field that names anything but this user's own uploads of that kind. */
export async function requireOwnUploads(
  ctx: Context,
  userId: string,
  urls: string[],
  { field, isPrivate = false }: { field: string; isPrivate?: boolean },
) {
  if (urls.length === 0) return;
  const owned = await ctx.db
    .selectFrom('uploads')
    .select('url')
    .where('url', '=', anyOf(urls))
    .where('userId', '=', userId)
    .where('isPrivate', '=', isPrivate)
    // Keeps the sweep of unused pictures off these until the caller has saved them.
    .forKeyShare()
    .execute();
  if (owned.length === new Set(urls).size) return;
  throw invalidField(
    field,
    isPrivate
      ? 'Each document must be a private picture that you uploaded.'
      : 'Use a photo that you uploaded. Private documents cannot be shown here.',
  );
}

export async function readPrivateUpload(ctx: Context, user: Caller, name: string) {
  const upload = await ctx.db
    .selectFrom('uploads')
    .select(['url', 'userId'])
    .where('url', '=', `${PRIVATE_PREFIX}${name}`)
    .executeTakeFirst();
  if (!upload || (upload.userId !== user.id && user.role !== 'admin')) throw notFound('document');
  return readFile(pathOfUpload(ctx, upload.url));
}

export async function eraseUploads(ctx: Context, urls: string[]) {
  const erased = await ctx.db.deleteFrom('uploads').where('url', '=', anyOf(urls)).returning('url').execute();
  await Promise.all(erased.map(({ url }) => removeImage(ctx, url)));
}

import { addMinutes } from '@pg-booking/shared/rules/dates';
import {
  DOCUMENT_KEPT_DAYS,
  type DocumentKind,
  type VerificationBody,
} from '@pg-booking/shared/schemas/verification';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOf, insertAll } from '../../db/bulk';
import { newId } from '../../db/ids';
import { eraseUploads } from '../uploads/records';

const ERASED_PER_BATCH = 100;

const DELETED_OWNERS = sql`ANY(ARRAY(SELECT id FROM users WHERE deleted_at IS NOT NULL AND role = 'owner'))`;

const updateDocuments = (ctx: Context, ownerId: string, pgId: string | null) =>
  ctx.db
    .updateTable('verificationDocuments')
    .where('ownerId', '=', ownerId)
    .where('pgId', 'is not distinct from', pgId);

/** Starts the count to erasure. `pgId` is null for the documents of the verification itself. */
export const settleDocuments = (ctx: Context, ownerId: string, pgId: string | null) =>
  updateDocuments(ctx, ownerId, pgId).set({ settledAt: ctx.now }).where('settledAt', 'is', null).execute();

export async function replaceDocuments(
  ctx: Context,
  ownerId: string,
  pgId: string | null,
  documents: VerificationBody['documents'],
) {
  await settleDocuments(ctx, ownerId, pgId);
  await updateDocuments(ctx, ownerId, pgId).set({ replaced: true }).execute();
  await insertAll(
    ctx.db,
    'verificationDocuments',
    documents.map(({ kind, url }) => ({ id: newId(), ownerId, pgId, kind, url, sentAt: ctx.now })),
  );
}

/** Whether there is something to look at: a document of the verification itself, or one sent for this PG. */
export async function hasDocument(
  ctx: Context,
  ownerId: string,
  kind: DocumentKind,
  pgId: string | null = null,
) {
  const document = await ctx.db
    .selectFrom('verificationDocuments')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('kind', '=', kind)
    .where('replaced', '=', false)
    .where('erasedAt', 'is', null)
    .where((eb) => eb('pgId', 'is', null).or('pgId', '=', pgId))
    .executeTakeFirst();
  return document !== undefined;
}

/** Erases one batch of documents that are past their time, or whose account is gone. */
export async function eraseOldDocuments(ctx: Context) {
  const cutOff = addMinutes(ctx.now, -DOCUMENT_KEPT_DAYS * 24 * 60);
  // Two searches, since one with OR would read every document that is still kept.
  const { rows } = await sql<{ url: string }>`
    UPDATE verification_documents SET erased_at = ${ctx.now} WHERE erased_at IS NULL AND id = ANY(ARRAY(
      SELECT id FROM verification_documents WHERE erased_at IS NULL AND settled_at <= ${cutOff}
      UNION ALL
      SELECT id FROM verification_documents WHERE erased_at IS NULL AND owner_id = ${DELETED_OWNERS}
      LIMIT ${ERASED_PER_BATCH}))
    RETURNING url`.execute(ctx.db);
  if (rows.length === 0) return false;

  // A picture that was sent again is kept for its later decision.
  const urls = rows.map(({ url }) => url);
  const sentAgain = await ctx.db
    .selectFrom('verificationDocuments')
    .select('url')
    .where('url', '=', anyOf(urls))
    .where('erasedAt', 'is', null)
    .execute();
  await eraseUploads(
    ctx,
    urls.filter((url) => !sentAgain.some((kept) => kept.url === url)),
  );
  return rows.length === ERASED_PER_BATCH;
}

/** A deleted account leaves no legal name behind, and no place in the queue. */
export async function forgetDeletedOwners(ctx: Context) {
  await sql`DELETE FROM verifications WHERE owner_id = ${DELETED_OWNERS}`.execute(ctx.db);
  return false;
}

import { notFound } from '@pg-booking/shared/errors';
import { DOCUMENT_LABELS } from '@pg-booking/shared/schemas/verification';
import type { Context } from '../../context';
import { notify } from '../notifications/notify';
import { eraseUploads } from '../uploads/records';
import { lockStanding } from '../verification/standing';
import { logDecision } from './decisions';

/** For a document that must not be kept at all, such as an Aadhaar card. */
export async function eraseDocument(
  ctx: Context,
  operatorId: string,
  ownerId: string,
  { documentId, reason }: { documentId: string; reason: string },
) {
  await lockStanding(ctx, ownerId);
  const { url, kind, pgId, erasedAt } = await ctx.db
    .selectFrom('verificationDocuments')
    .selectAll()
    .where('id', '=', documentId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('document'));
  if (erasedAt) return {};

  // The same picture may have been sent more than once.
  await ctx.db
    .updateTable('verificationDocuments')
    .set({ erasedAt: ctx.now })
    .where('url', '=', url)
    .where('erasedAt', 'is', null)
    .execute();
  await logDecision(ctx, operatorId, { action: 'eraseDocument', ownerId, pgId, reason });
  const text = `We have erased a document of yours (${DOCUMENT_LABELS[kind]}): ${reason}`;
  await notify(ctx, [{ userId: ownerId, kind: 'verification', text }]);
  await eraseUploads(ctx, [url]);
  return {};
}

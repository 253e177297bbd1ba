import { Refusal } from '@pg-booking/shared/errors';
import { canSendDocuments } from '@pg-booking/shared/rules/verification';
import type { VerificationBody } from '@pg-booking/shared/schemas/verification';
import type { Context } from '../../context';
import { lockOwnedPg } from '../pgs/access';
import { requireOwnUploads } from '../uploads/records';
import { addressCheckOf, setAddressCheck } from './addressChecks';
import { replaceDocuments } from './documents';
import { lockStanding, verificationOf } from './standing';

export async function sendVerification(
  ctx: Context,
  ownerId: string,
  { legalName, documents }: VerificationBody,
) {
  await requireOwnUploads(
    ctx,
    ownerId,
    documents.map(({ url }) => url),
    { field: 'documents', isPrivate: true },
  );
  const { status } = await lockStanding(ctx, ownerId);
  if (!canSendDocuments(status))
    throw new Refusal('conflict', `Your account is ${status}. Write to support to change your documents.`);

  const sent = { legalName, status: 'waiting', reason: null, sentAt: ctx.now } as const;
  await ctx.db
    .insertInto('verifications')
    .values({ ownerId, ...sent })
    .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(sent))
    .execute();
  await replaceDocuments(ctx, ownerId, null, documents);
  return verificationOf(ctx, ownerId);
}

export async function sendAddressProof(ctx: Context, ownerId: string, pgId: string, url: string) {
  const pg = await lockOwnedPg(ctx, ownerId, pgId);
  await requireOwnUploads(ctx, ownerId, [url], { field: 'url', isPrivate: true });
  const check = await addressCheckOf(ctx, pgId);
  if (!check) throw new Refusal('conflict', 'Publish this PG first, then send proof of its address.');
  if (check.status === 'checked')
    throw new Refusal('conflict', 'This PG’s address has already been checked.');

  await replaceDocuments(ctx, ownerId, pgId, [{ kind: 'address', url }]);
  await setAddressCheck(ctx, pg, 'waiting');
  return verificationOf(ctx, ownerId);
}

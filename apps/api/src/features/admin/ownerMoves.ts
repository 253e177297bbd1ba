import { Refusal } from '@pg-booking/shared/errors';
import { canMoveOwner, OWNER_MOVES, type OwnerMoveName } from '@pg-booking/shared/rules/verification';
import { VERIFICATION_LABELS } from '@pg-booking/shared/schemas/verification';
import type { Context } from '../../context';
import { notify } from '../notifications/notify';
import { applyOwnerStanding } from '../pgs/status';
import { hasDocument, settleDocuments } from '../verification/documents';
import { lockStanding, verificationOf } from '../verification/standing';
import { logDecision } from './decisions';

const NEWS: Record<OwnerMoveName, string> = {
  verifyOwner: 'You are verified. Seekers can now find the PGs that you publish.',
  askOwnerForChanges: 'Your documents need a change:',
  suspendOwner: 'Your account is suspended and your PGs are out of search:',
  reinstateOwner: 'Your suspension is lifted. Your published PGs are back in search.',
};

interface OwnerDecision {
  operatorId: string;
  ownerId: string;
  reason?: string;
  sentAt?: string;
}

export async function moveOwner(
  ctx: Context,
  move: OwnerMoveName,
  { operatorId, ownerId, reason, sentAt }: OwnerDecision,
) {
  const standing = await lockStanding(ctx, ownerId);
  const status = OWNER_MOVES[move].to;
  const isRepeat = standing.status === status && standing.reason === (reason ?? null);
  if (isRepeat) return verificationOf(ctx, ownerId);
  if (!canMoveOwner(move, standing.status))
    throw new Refusal(
      'conflict',
      `This cannot be done while the owner’s state is “${VERIFICATION_LABELS[standing.status]}”.`,
    );
  if (sentAt && sentAt !== standing.sentAt)
    throw new Refusal('conflict', 'The owner has sent new documents. Look at those first.');
  if (move === 'verifyOwner' && !(await hasDocument(ctx, ownerId, 'id')))
    throw new Refusal('conflict', 'There is no photo ID on file. The owner must send one first.');

  const verifiedAt = move === 'verifyOwner' ? ctx.now : standing.verifiedAt;
  await ctx.db
    .updateTable('verifications')
    .set({ status, reason: reason ?? null, verifiedAt })
    .where('ownerId', '=', ownerId)
    .execute();
  await ctx.db
    .updateTable('users')
    .set({ ownerVerified: status === 'verified' })
    .where('id', '=', ownerId)
    .execute();
  await applyOwnerStanding(ctx, ownerId);
  await settleDocuments(ctx, ownerId, null);
  await logDecision(ctx, operatorId, { action: move, ownerId, reason });
  await notify(ctx, [
    { userId: ownerId, kind: 'verification', text: reason ? `${NEWS[move]} ${reason}` : NEWS[move] },
  ]);
  return verificationOf(ctx, ownerId);
}

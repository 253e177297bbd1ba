import { Refusal } from '@pg-booking/shared/errors';
import type { DecisionAction } from '@pg-booking/shared/schemas/admin';
import type { Context } from '../../context';
import { notify } from '../notifications/notify';
import { lockPg } from '../pgs/access';
import { hideByOperator, liftOperatorHide } from '../pgs/status';
import type { PgRow } from '../pgs/tables';
import { addressCheckOf, setAddressCheck } from '../verification/addressChecks';
import { hasDocument, settleDocuments } from '../verification/documents';
import { logDecision } from './decisions';

/** The app opens a PG's editor from news that names the PG, and proofs are sent from Owner verification instead. */
const ABOUT_PROOF: DecisionAction[] = ['checkAddress', 'refuseAddress'];

async function announce(
  ctx: Context,
  operatorId: string,
  pg: PgRow,
  decision: { action: DecisionAction; news: string; reason?: string },
) {
  await logDecision(ctx, operatorId, { ...decision, ownerId: pg.ownerId, pgId: pg.id });
  const pgId = ABOUT_PROOF.includes(decision.action) ? undefined : pg.id;
  await notify(ctx, [{ userId: pg.ownerId, kind: 'verification', text: decision.news, pgId }]);
  return {};
}

async function publishedCheck(ctx: Context, pgId: string) {
  const check = await addressCheckOf(ctx, pgId);
  if (!check) throw new Refusal('conflict', 'This PG has not been published yet.');
  return check;
}

export async function checkAddress(ctx: Context, operatorId: string, pgId: string, seenSince?: string) {
  const pg = await lockPg(ctx, pgId);
  const check = await publishedCheck(ctx, pgId);
  if (check.status === 'checked') return {};
  if (seenSince && seenSince !== check.since)
    throw new Refusal('conflict', 'The address or its proof has changed. Look at it again first.');
  if (!(await hasDocument(ctx, pg.ownerId, 'address', pgId)))
    throw new Refusal('conflict', 'There is no address proof on file. Ask the owner for one.');
  await setAddressCheck(ctx, pg, 'checked');
  await settleDocuments(ctx, pg.ownerId, pgId);
  return announce(ctx, operatorId, pg, {
    action: 'checkAddress',
    news: `The address of ${pg.name} has been checked.`,
  });
}

export async function refuseAddress(ctx: Context, operatorId: string, pgId: string, reason: string) {
  const pg = await lockPg(ctx, pgId);
  if ((await publishedCheck(ctx, pgId)).reason === reason) return {};
  await setAddressCheck(ctx, pg, 'changesNeeded', reason);
  await settleDocuments(ctx, pg.ownerId, pgId);
  return announce(ctx, operatorId, pg, {
    action: 'refuseAddress',
    reason,
    news: `${pg.name} needs another address proof: ${reason}`,
  });
}

export async function hidePg(ctx: Context, operatorId: string, pgId: string, reason: string) {
  const pg = await lockPg(ctx, pgId);
  if (pg.operatorHiddenReason === reason) return {};
  await hideByOperator(ctx, pgId, reason);
  return announce(ctx, operatorId, pg, {
    action: 'hidePg',
    reason,
    news: `We have hidden ${pg.name}: ${reason}`,
  });
}

export async function unhidePg(ctx: Context, operatorId: string, pgId: string) {
  const pg = await lockPg(ctx, pgId);
  if (pg.operatorHiddenReason === null) return {};
  await liftOperatorHide(ctx, pgId);
  return announce(ctx, operatorId, pg, { action: 'unhidePg', news: `You can publish ${pg.name} again.` });
}

import { notFound } from '@pg-booking/shared/errors';
import type { Verification } from '@pg-booking/shared/schemas/verification';
import type { Context } from '../../context';

const NOT_SENT = { status: 'notSent', legalName: '', reason: null, sentAt: null, verifiedAt: null } as const;

export async function standingOf(ctx: Context, ownerId: string) {
  const sent = await ctx.db
    .selectFrom('verifications')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return sent ?? NOT_SENT;
}

/** Holds the owner until the transaction ends, so that sending and deciding take turns. */
export async function lockStanding(ctx: Context, ownerId: string) {
  await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', ownerId)
    .where('role', '=', 'owner')
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('owner'));
  return standingOf(ctx, ownerId);
}

export async function verificationOf(ctx: Context, ownerId: string): Promise<Verification> {
  const documents = await ctx.db
    .selectFrom('verificationDocuments')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('replaced', '=', false)
    .orderBy('id')
    .execute();
  const addressChecks = await ctx.db
    .selectFrom('addressChecks as c')
    .innerJoin('pgs', 'pgs.id', 'c.pgId')
    .select(['c.pgId', 'pgs.name as pgName', 'c.status', 'c.reason', 'c.since'])
    .where('c.ownerId', '=', ownerId)
    .orderBy('c.pgId')
    .execute();
  return {
    ...(await standingOf(ctx, ownerId)),
    documents: documents.map((document) => ({ ...document, url: document.erasedAt ? null : document.url })),
    addressChecks,
  };
}

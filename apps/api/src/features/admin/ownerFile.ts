import { notFound } from '@pg-booking/shared/errors';
import type { OwnerFile } from '@pg-booking/shared/schemas/admin';
import type { Context } from '../../context';
import { verificationOf } from '../verification/standing';
import { selectOwners } from './ownerSummaries';
import { warningsFor } from './warnings';

export async function ownerFile(ctx: Context, ownerId: string): Promise<OwnerFile> {
  const owner = await selectOwners(ctx)
    .where('u.id', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('owner'));
  return {
    ...owner,
    verification: await verificationOf(ctx, ownerId),
    pgs: await ctx.db
      .selectFrom('pgs')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .where('archivedAt', 'is', null)
      .orderBy('id')
      .execute(),
    warnings: await warningsFor(ctx.db, ownerId),
  };
}

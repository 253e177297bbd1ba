import { notFound } from '@pg-booking/shared/errors';
import type { Context } from '../../context';

const selectPg = (ctx: Context, pgId: string) => ctx.db.selectFrom('pgs').selectAll().where('id', '=', pgId);

export const ownedPg = (ctx: Context, ownerId: string, pgId: string) =>
  selectPg(ctx, pgId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('PG'));

/**
 * Takes the PG's lock until the transaction ends. Take it before any other row of that PG, and read
 * what it guards in a later statement: one that waited for the lock still sees the rows from before.
 */
export const lockPg = (ctx: Context, pgId: string) =>
  selectPg(ctx, pgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('PG'));

/** For a change by the owner: takes the lock, and finds neither another owner's PG nor an archived one. */
export const lockOwnedPg = (ctx: Context, ownerId: string, pgId: string) =>
  selectPg(ctx, pgId)
    .where('ownerId', '=', ownerId)
    .where('archivedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('PG'));

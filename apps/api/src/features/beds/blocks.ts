import { invalidField, notFound } from '@pg-booking/shared/errors';
import { laterOf, OPEN_END } from '@pg-booking/shared/rules/dates';
import type { NewBlock } from '@pg-booking/shared/schemas/residents';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { changeOwnBeds, loadBeds, roomIn } from './holds';

export const blockBeds = (ctx: Context, ownerId: string, pgId: string, block: NewBlock) =>
  changeOwnBeds(ctx, ownerId, pgId, async () => {
    const { roomId, beds, reason, startsOn = ctx.today, endsOn = OPEN_END } = block;
    roomIn(await loadBeds(ctx, pgId), roomId);
    if (startsOn < ctx.today) throw invalidField('startsOn', 'A block cannot start in the past.');
    if (endsOn <= startsOn) throw invalidField('endsOn', 'A block must last at least 1 night.');
    const id = newId();
    await ctx.db
      .insertInto('holds')
      .values({ id, pgId, roomId, beds, blockReason: reason, startsOn, endsOn })
      .execute();
    return { id };
  });

export const liftBlock = (ctx: Context, ownerId: string, pgId: string, blockId: string) =>
  changeOwnBeds(ctx, ownerId, pgId, async () => {
    const block = await ctx.db
      .selectFrom('holds')
      .selectAll()
      .where((hold) => hold.and({ id: blockId, pgId }))
      .where('bookingId', 'is', null)
      .executeTakeFirstOrThrow(() => notFound('block'));
    if (block.endsOn > ctx.today)
      await ctx.db
        .updateTable('holds')
        .set({ endsOn: laterOf(block.startsOn, ctx.today) })
        .where('id', '=', blockId)
        .execute();
    return {};
  });

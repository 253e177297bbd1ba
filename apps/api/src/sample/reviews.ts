import { addDays, daysBetween, earlierOf } from '@pg-booking/shared/rules/dates';
import type { Context } from '../context';
import type { Caller } from '../features/accounts/caller';
import { perform } from './perform';
import type { Random } from './random';
import { daysAgo } from './stays';
import { REVIEW_TEXTS } from './words';

/** Most people whose stay is over review it, two days after leaving. */
export async function reviewPastStays(ctx: Context, random: Random, seekerOfBooking: Map<string, Caller>) {
  const stays = await ctx.db
    .selectFrom('bookings')
    .select(['id', 'checkOut'])
    .where('status', '=', 'Completed')
    .orderBy('checkOut')
    .orderBy('id')
    .execute();
  for (const { id, checkOut } of stays) {
    const seeker = seekerOfBooking.get(id);
    if (!seeker || !checkOut || random.chance(0.25)) continue;
    const stars = random.pick([2, 3, 3, 4, 4, 4, 4, 5, 5, 5]);
    const score = () => Math.min(5, stars + random.between(-1, 1));
    const body = {
      bookingId: id,
      stars,
      text: random.pick(REVIEW_TEXTS[stars] ?? []),
      food: score(),
      cleanliness: score(),
      safety: score(),
    };
    const writtenOn = earlierOf(addDays(checkOut, 2), ctx.today);
    await perform(daysAgo(ctx, daysBetween(writtenOn, ctx.today)), seeker, '/reviews', { body });
  }
}

import { instantInIndia, OPEN_END, type Instant } from '@pg-booking/shared/rules/dates';
import { remindersAround, reminderText, type Reminder } from '@pg-booking/shared/rules/reminders';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { Job } from '../../jobs/job';
import { bookingsWithPg, statusIs } from '../bookings/queries';
import { STAYS_PER_BATCH } from '../bookings/timeMoves';
import { notify } from '../notifications/notify';
import { selectStays, type Stay } from './access';
import { withDues, type StayDues } from './ledger';

const lockStaysToCheck = (ctx: Context) =>
  selectStays(bookingsWithPg(ctx))
    .where(statusIs('Confirmed'))
    .where('bookings.type', '=', sql.lit('month'))
    .where('bookings.userId', 'is not', null)
    .where('remindAt', '<=', ctx.now)
    .orderBy('remindAt')
    .limit(sql.lit(STAYS_PER_BATCH))
    .forNoKeyUpdate('bookings')
    .skipLocked()
    .execute();

const setNextChecks = prepared<[ids: string[], times: Instant[]], never>(`
  UPDATE bookings SET remind_at = at FROM unnest($1::uuid[], $2::timestamptz[]) AS next (id, at)
  WHERE bookings.id = next.id`);

/** Nothing for a stay that is over, or for a reminder whose time came before the stay was the user's. */
function textOf(ctx: Context, stay: Stay, dues: StayDues, { dueOn, at }: Reminder) {
  const month = dues.schedule.find((scheduled) => scheduled.dueOn === dueOn);
  const isOver = (stay.checkOut ?? OPEN_END) <= ctx.today;
  if (!month || isOver || at < (stay.acceptedAt ?? stay.answeredAt ?? stay.createdAt)) return undefined;
  const unpaid = month.amount - month.paid;
  const isCharged = dues.lines.some(({ id }) => id === month.period);
  const earlier = dues.outstanding - (isCharged ? unpaid : 0);
  return reminderText({ pgName: stay.pgName, dueOn, today: ctx.today, unpaid, earlier });
}

async function sendOnce(ctx: Context, reminders: (Reminder & { stay: Stay; text: string })[]) {
  if (reminders.length === 0) return;
  const won = await ctx.db
    .insertInto('rentReminders')
    .values(reminders.map(({ stay, dueOn, daysBefore }) => ({ bookingId: stay.id, dueOn, daysBefore })))
    .onConflict((clash) => clash.doNothing())
    .returning('bookingId')
    .execute();
  const ours = new Set(won.map(({ bookingId }) => bookingId));
  await notify(
    ctx,
    reminders
      .filter(({ stay }) => ours.has(stay.id))
      .map(({ stay, text }) => ({ userId: stay.userId, kind: 'rentDue', bookingId: stay.id, text })),
  );
}

const sendRentReminders: Job = {
  name: 'rent reminders',
  async runBatch(ctx) {
    const stays = await lockStaysToCheck(ctx);
    if (stays.length === 0) return false;
    const checks = (await withDues(ctx, stays)).map(({ booking, dues }) => ({
      stay: booking,
      dues,
      ...remindersAround(booking, ctx.now),
    }));

    await sendOnce(
      ctx,
      checks.flatMap(({ stay, dues, latest }) => {
        const text = latest && textOf(ctx, stay, dues, latest);
        return latest && text ? [{ ...latest, stay, text }] : [];
      }),
    );
    await setNextChecks(
      ctx.db,
      checks.map(({ stay }) => stay.id),
      checks.map(({ next }) => next?.at ?? instantInIndia(OPEN_END)),
    );
    return stays.length === STAYS_PER_BATCH;
  },
};

export const duesJobs: Job[] = [sendRentReminders];

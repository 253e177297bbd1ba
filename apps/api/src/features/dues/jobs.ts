import { instantInIndia, OPEN_END } from '@pg-booking/shared/rules/dates';
import { remindersAround, reminderText, type Reminder } from '@pg-booking/shared/rules/reminders';
import type { Context } from '../../context';
import type { Job } from '../../jobs/job';
import { bookingsWithPg } from '../bookings/queries';
import { notify } from '../notifications/notify';
import { selectStays, type Stay } from './access';
import { withDues, type StayDues } from './ledger';

const BATCH = 200;

// In id order, so that two processes take their rows in the same order and cannot deadlock.
const staysToCheck = (ctx: Context) =>
  selectStays(bookingsWithPg(ctx))
    .leftJoin('reminderChecks', 'reminderChecks.bookingId', 'bookings.id')
    .where('bookings.status', '=', 'Confirmed')
    .where('bookings.type', '=', 'month')
    .where('bookings.userId', 'is not', null)
    .where((eb) => eb.or([eb('nextAt', 'is', null), eb('nextAt', '<=', ctx.now)]))
    .orderBy('bookings.id')
    .limit(BATCH)
    .execute();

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
    const stays = await staysToCheck(ctx);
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
    await ctx.db
      .insertInto('reminderChecks')
      .values(
        checks.map(({ stay, next }) => ({
          bookingId: stay.id,
          nextAt: next?.at ?? instantInIndia(OPEN_END),
        })),
      )
      .onConflict((clash) =>
        clash.column('bookingId').doUpdateSet((eb) => ({ nextAt: eb.ref('excluded.nextAt') })),
      )
      .execute();
    return stays.length === BATCH;
  },
};

export const duesJobs: Job[] = [sendRentReminders];

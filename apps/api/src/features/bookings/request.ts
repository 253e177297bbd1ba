import { invalidField, notEnoughBeds, notFound, Refusal } from '@pg-booking/shared/errors';
import {
  bedsFree,
  offeredRates,
  ofSharing,
  rateOf,
  roomsWhere,
  spanOf,
} from '@pg-booking/shared/rules/bedsFree';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { priceDayStay } from '@pg-booking/shared/rules/price';
import { HOURS_TO_ANSWER } from '@pg-booking/shared/rules/status';
import { MAX_PENDING_REQUESTS, upcomingDayProblem } from '@pg-booking/shared/rules/stayLimits';
import { guestLabel, stayDates } from '@pg-booking/shared/rules/stayText';
import { plural } from '@pg-booking/shared/rules/text';
import type { NewBooking } from '@pg-booking/shared/schemas/bookings';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Caller } from '../accounts/caller';
import { loadBeds } from '../beds/holds';
import { notify } from '../notifications/notify';
import { lockPg } from '../pgs/access';
import type { PgRow } from '../pgs/tables';
import { toOwner } from './messages';
import { activeBookingsOf, overlap } from './overlaps';

function checkOffered(ctx: Context, pg: PgRow, { type, checkIn }: NewBooking) {
  if (pg.status !== 'live' || pg.archivedAt) throw notFound('PG');
  if (type === 'day' ? !pg.allowsDay : !pg.allowsMonth)
    throw invalidField('type', `This PG does not take ${type === 'day' ? 'day' : 'monthly'} stays.`);
  const problem = upcomingDayProblem(type === 'day' ? 'Check-in' : 'Move-in', checkIn, ctx.today);
  if (problem) throw invalidField('checkIn', problem);
}

/** Beds are checked first, over the whole sharing type, and the rate after that. */
async function agreeRate(ctx: Context, request: NewBooking) {
  const { pgId, type, sharing, beds: wanted, rate: seen } = request;
  const beds = roomsWhere(ofSharing(await loadBeds(ctx, pgId), sharing), (room) => rateOf(room, type) > 0);
  if (beds.rooms.length === 0)
    throw invalidField('sharing', `This PG has no ${sharingLabel(sharing)} rooms.`);

  const span = spanOf(request);
  const rates = offeredRates(beds, type, span, wanted);
  const [rate] = rates;
  if (rate === undefined) throw notEnoughBeds(bedsFree(beds, span));
  if (seen === undefined || rates.includes(seen)) return seen ?? rate;
  throw new Refusal(
    'price_changed',
    `The price is now ${formatRupees(rate)} a bed per ${type === 'day' ? 'night' : 'month'}. Check it and send the request again.`,
    { rate },
  );
}

async function checkRepeats(ctx: Context, seeker: Caller, request: NewBooking) {
  // The PG's lock does not cover one seeker's requests to several PGs at once.
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`requests of ${seeker.id}`}, 0))`.execute(ctx.db);
  const active = await activeBookingsOf(ctx, seeker.id);
  const pending = active.filter(({ status }) => status === 'PendingApproval');
  const here = ({ pgId }: { pgId: string }) => pgId === request.pgId;

  if (request.type === 'month' && active.some((other) => here(other) && other.type === 'month'))
    throw new Refusal('conflict', 'You already have a monthly stay or request at this PG. See it in My PGs.');
  if (pending.some((other) => here(other) && overlap(other, request)))
    throw new Refusal(
      'conflict',
      'You already have a pending request for these dates at this PG. See it in My PGs.',
    );
  if (pending.length >= MAX_PENDING_REQUESTS)
    throw new Refusal(
      'too_many_requests_pending',
      `You have ${MAX_PENDING_REQUESTS} requests waiting. Cancel one in My PGs, or wait for an answer.`,
    );
}

/** Stores a request with the PG's present terms. It holds no bed. */
export async function requestBooking(ctx: Context, seeker: Caller, request: NewBooking) {
  const { pgId, type, sharing, beds, checkIn, checkOut = null, note = '' } = request;
  const pg = await lockPg(ctx, pgId);
  checkOffered(ctx, pg, request);
  const rate = await agreeRate(ctx, request);
  await checkRepeats(ctx, seeker, request);

  const row = await ctx.db
    .insertInto('bookings')
    .values({
      id: newId(),
      userId: seeker.id,
      guestName: seeker.name,
      guestPhone: seeker.phone,
      pgId,
      type,
      sharing,
      beds,
      checkIn,
      checkOut,
      note,
      rate,
      total: checkOut ? priceDayStay({ dayRate: rate, beds, checkIn, checkOut }).total : null,
      deposit: type === 'month' ? pg.deposit : 0,
      noticeDays: type === 'month' ? pg.noticeDays : 0,
      foodIncluded: pg.foodIncluded,
      electricityIncluded: pg.electricityIncluded,
      status: 'PendingApproval',
      createdAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const booking = { ...row, ownerId: pg.ownerId, pgName: pg.name };
  const text = `${guestLabel(booking)} requested ${plural(beds, 'bed')} at ${pg.name}. ${stayDates(booking)}. Answer within ${HOURS_TO_ANSWER} hours.`;
  await notify(ctx, [toOwner(booking, text)]);
  return booking;
}

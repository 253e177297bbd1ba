import { invalidField, notEnoughBeds, notFound, Refusal } from '@pg-booking/shared/errors';
import {
  bedsFree,
  offeredRates,
  ofSharing,
  rateOf,
  roomsWhere,
  spanOf,
} from '@pg-booking/shared/rules/bedsFree';
import type { Day } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { priceDayStay } from '@pg-booking/shared/rules/price';
import { MAX_PENDING_REQUESTS, upcomingDayProblem } from '@pg-booking/shared/rules/stayLimits';
import { deadlineOf, guestLabel, stayDates } from '@pg-booking/shared/rules/stayText';
import { plural } from '@pg-booking/shared/rules/text';
import type { NewBooking } from '@pg-booking/shared/schemas/bookings';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import { bedsColumns, type PgBeds } from '../beds/bedsColumns';
import { notify } from '../notifications/notify';
import type { PgRow } from '../pgs/tables';
import { toOwner } from './messages';
import { activeBookingsOf, overlap } from './overlaps';
import { detailOf } from './views';

type Offer = PgBeds &
  Pick<
    PgRow,
    | 'ownerId'
    | 'locality'
    | 'city'
    | 'address'
    | 'isSample'
    | 'allowsDay'
    | 'allowsMonth'
    | 'deposit'
    | 'noticeDays'
    | 'foodIncluded'
    | 'electricityIncluded'
  > & { pgName: string; pgPhone: string; coverUrl: string | null };

// The PG's lock keeps it live until the request is stored, and the seeker's covers their requests to several
// PGs at once. The beds may be from just before the lock, which is harmless: approval counts them again.
const lockOffer = prepared<[pgId: string, today: Day, seekerId: string], Offer>(`
  SELECT owner_id, name AS pg_name, locality, city, address, phone AS pg_phone, is_sample, photo_urls[1] AS cover_url,
    allows_day, allows_month, deposit, notice_days, food_included, electricity_included, ${bedsColumns('$1', '$2')}
  FROM pgs, pg_advisory_xact_lock(hashtextextended('requests of ' || $3, 0))
  WHERE id = $1 AND status = 'live' AND archived_at IS NULL FOR NO KEY UPDATE OF pgs`);

function checkOffered(ctx: Context, pg: Offer, { type, checkIn }: NewBooking) {
  if (type === 'day' ? !pg.allowsDay : !pg.allowsMonth)
    throw invalidField('type', `This PG does not take ${type === 'day' ? 'day' : 'monthly'} stays.`);
  const problem = upcomingDayProblem(type === 'day' ? 'Check-in' : 'Move-in', checkIn, ctx.today);
  if (problem) throw invalidField('checkIn', problem);
}

/** Beds are checked first, over the whole sharing type, and the rate after that. */
function agreeRate(pg: Offer, request: NewBooking) {
  const { type, sharing, beds: wanted, rate: seen } = request;
  const beds = roomsWhere(ofSharing(pg, sharing), (room) => rateOf(room, type) > 0);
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
  const [pg] = await lockOffer(ctx.db, pgId, ctx.today, seeker.id);
  if (!pg) throw notFound('PG');
  checkOffered(ctx, pg, request);
  const rate = agreeRate(pg, request);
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
  const booking = { ...pg, ...row, upiId: null, wardenName: null, wardenPhone: null };
  const text = `${guestLabel(booking)} requested ${plural(beds, 'bed')} at ${pg.pgName}. ${stayDates(booking)}. Answer by ${deadlineOf(booking)}.`;
  await notify(ctx, [toOwner(booking, text)]);
  return detailOf(ctx, seeker, booking);
}

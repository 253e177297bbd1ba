import { invalidField, notEnoughBeds, Refusal } from '@pg-booking/shared/errors';
import { bedsFree, nightsFrom, ofSharing } from '@pg-booking/shared/rules/bedsFree';
import { laterOf, OPEN_END, type Day } from '@pg-booking/shared/rules/dates';
import { rentStart } from '@pg-booking/shared/rules/rentStart';
import { upcomingDayProblem } from '@pg-booking/shared/rules/stayLimits';
import type { NewResident, ResidentDetails } from '@pg-booking/shared/schemas/residents';
import type { Context } from '../../context';
import { insertAll } from '../../db/bulk';
import { newId } from '../../db/ids';
import { chooseWarden } from '../bookings/answer';
import { expectStatus, lockBooking, updateBooking } from '../bookings/moves';
import { bookingsOf, type Party } from '../bookings/queries';
import { recordDepositReceived } from '../dues/ledger';
import type { PgRow } from '../pgs/tables';
import type { PgBeds } from './bedsColumns';
import { changeOwnBeds, loadBeds, roomIn } from './holds';
import { entryDigest } from './identity';
import { announceOffers } from './offers';

export interface PlacedResident extends NewResident {
  room: PgBeds['rooms'][number];
  monthlyRent: number;
  openingBalance: number;
  billFrom: Day;
  firstDueOn: Day;
}

/** Applies the rules that a resident must meet wherever they come from, and fills in the rent and its start. */
export function placeResident(
  resident: NewResident,
  room: PlacedResident['room'],
  today: Day,
): PlacedResident {
  const { checkIn, billFrom, monthlyRent = room.monthlyRent, openingBalance = 0 } = resident;
  const tooFar = upcomingDayProblem('Move-in', laterOf(checkIn, today), today);
  if (tooFar) throw invalidField('checkIn', tooFar);
  if (billFrom && billFrom < checkIn)
    throw invalidField('billFrom', 'Rent cannot count from before the move-in.');
  if (!monthlyRent) throw invalidField('monthlyRent', `Enter the rent, since room ${room.number} has none.`);
  return { ...resident, ...rentStart(resident, today), room, monthlyRent, openingBalance };
}

/** Inside `changeBeds`. Takes the same few statements for one resident or thousands. */
export async function storeResidents(ctx: Context, pg: PgRow, residents: PlacedResident[]) {
  const wardenId = await chooseWarden(ctx, pg.id);
  const stays = residents.map((resident) => ({ ...resident, id: newId() }));

  await insertAll(
    ctx.db,
    'bookings',
    stays.map((stay) => ({
      id: stay.id,
      pgId: pg.id,
      addedByOwner: true,
      guestName: stay.name,
      guestPhone: stay.phone ?? null,
      enteredAs: entryDigest(stay.name, stay.room.number, stay.checkIn),
      type: 'month' as const,
      status: 'Confirmed' as const,
      sharing: stay.room.sharing,
      beds: 1,
      checkIn: stay.checkIn,
      rate: stay.monthlyRent,
      deposit: stay.deposit ?? 0,
      noticeDays: pg.noticeDays,
      foodIncluded: pg.foodIncluded,
      electricityIncluded: pg.electricityIncluded,
      billFrom: stay.billFrom,
      openingBalance: stay.openingBalance,
      wardenId,
      createdAt: ctx.now,
    })),
  );
  await insertAll(
    ctx.db,
    'holds',
    stays.map(({ id, roomId, checkIn }) => ({
      id: newId(),
      pgId: pg.id,
      roomId,
      bookingId: id,
      beds: 1,
      startsOn: checkIn,
      endsOn: OPEN_END,
    })),
  );
  await recordDepositReceived(
    ctx,
    stays.map(({ id, deposit = 0 }) => ({ bookingId: id, amount: deposit })),
  );
  await announceOffers(
    ctx,
    pg,
    stays.flatMap((stay) => stay.phone ?? []),
  );
  return stays.map((stay) => stay.id);
}

async function refuseSecondStay(ctx: Context, pgId: string, { name, phone }: ResidentDetails) {
  if (!phone) return;
  const stay = await ctx.db
    .selectFrom('bookings')
    .select('id')
    .where((row) => row.and({ pgId, status: 'Confirmed', type: 'month', guestPhone: phone, guestName: name }))
    .executeTakeFirst();
  if (stay) throw new Refusal('conflict', `${name} is already a resident of this PG.`);
}

/** Returns the new booking's id. */
export const addResident = (ctx: Context, ownerId: string, pgId: string, resident: NewResident) =>
  changeOwnBeds(ctx, ownerId, pgId, async (pg) => {
    const beds = await loadBeds(ctx, pgId);
    const placed = placeResident(resident, roomIn(beds, resident.roomId), ctx.today);
    await refuseSecondStay(ctx, pgId, resident);
    const nights = nightsFrom(laterOf(resident.checkIn, ctx.today));
    if (!bedsFree(ofSharing(beds, placed.room.sharing), nights)) throw notEnoughBeds(0);
    const [id = ''] = await storeResidents(ctx, pg, [placed]);
    return id;
  });

/** Once an account has accepted the stay, the name and number are that person's own. */
export async function correctResident(ctx: Context, owner: Party, id: string, details: ResidentDetails) {
  const stay = await lockBooking(ctx, bookingsOf(ctx, owner), id);
  expectStatus(stay, 'Confirmed');
  if (stay.userId)
    throw new Refusal('conflict', 'This resident uses the app, so their details come from their account.');
  const { name, phone = null } = details;
  if (name === stay.guestName && phone === stay.guestPhone) return;
  await refuseSecondStay(ctx, stay.pgId, details);
  await updateBooking(ctx, stay, { guestName: name, guestPhone: phone });
  if (phone && phone !== stay.guestPhone)
    await announceOffers(ctx, { ownerId: stay.ownerId, name: stay.pgName }, [phone]);
}

import { groupBy } from '@pg-booking/shared/rules/bedsFree';
import type { Context } from '../../../context';
import { roomsOfBookings } from '../holds';
import { bare, entryDigest, nameSounds, soundAlike } from '../identity';
import type { SheetResident } from './parseSheet';

const traitsOf = ({
  name,
  phone,
  roomNumber,
  checkIn,
}: Pick<SheetResident, 'name' | 'phone' | 'roomNumber' | 'checkIn'>) => ({
  name: bare(name),
  sounds: nameSounds(name),
  phone,
  room: bare(roomNumber),
  checkIn,
});

type Traits = ReturnType<typeof traitsOf> & { enteredAs: string | null };

interface Likeness {
  same: Exclude<keyof Traits, 'sounds'>[];
  provided?: (stay: Traits, row: Traits) => boolean;
  /** Also true of a sibling or a namesake, so it counts only in a sheet that lists other known residents. */
  isWeak?: boolean;
}

const namesAgree = (stay: Traits, row: Traits) => soundAlike(stay.sounds, row.sounds);
const phonesAgree = (stay: Traits, row: Traits) => !stay.phone || !row.phone || stay.phone === row.phone;

/** Ways to recognise somebody, surest first. The later ones survive a corrected cell. */
const LIKENESSES: Likeness[] = [
  { same: ['name', 'phone', 'checkIn'] },
  { same: ['enteredAs'] },
  { same: ['name', 'room', 'checkIn'] },
  { same: ['name', 'phone'] },
  { same: ['phone', 'checkIn'], provided: namesAgree },
  { same: ['phone', 'room'], provided: namesAgree },
  { same: ['name', 'room'], provided: phonesAgree },
  { same: ['room', 'checkIn'], provided: (stay, row) => phonesAgree(stay, row) && namesAgree(stay, row) },
  // A stay stored with no digest may have moved from the row's room.
  { same: ['name', 'checkIn'], provided: (stay, row) => !stay.enteredAs && phonesAgree(stay, row) },
  { same: ['phone', 'checkIn'], isWeak: true },
  { same: ['name', 'checkIn'], isWeak: true },
];

/** Includes those who have left, so that importing an old sheet again does not bring them back. */
async function knownResidents(ctx: Context, pgId: string) {
  const stays = await ctx.db
    .selectFrom('bookings')
    .select(['id', 'guestName as name', 'guestPhone as phone', 'checkIn', 'status', 'enteredAs'])
    .where('pgId', '=', pgId)
    .where('type', '=', 'month')
    .where('status', 'in', ['Confirmed', 'Completed'])
    .execute();
  const roomsOf = await roomsOfBookings(ctx, stays);
  return stays.map((stay) => ({
    ...stay,
    ...traitsOf({ ...stay, roomNumber: roomsOf(stay)[0]?.number ?? '' }),
  }));
}

/** The rows that are nobody known. Each known resident accounts for at most one, so namesakes are not lost. */
export async function newcomersAmong(ctx: Context, pgId: string, residents: SheetResident[]) {
  const unclaimed = new Set(await knownResidents(ctx, pgId));
  let rows = residents.map((resident) => ({
    ...traitsOf(resident),
    enteredAs: entryDigest(resident.name, resident.roomNumber, resident.checkIn),
    resident,
  }));

  for (const { same, provided = () => true, isWeak } of LIKENESSES) {
    if (isWeak && rows.length === residents.length) continue;
    const keyOf = (person: Traits) =>
      same.every((trait) => person[trait]) ? same.map((trait) => person[trait]).join('|') : null;
    const candidates = groupBy([...unclaimed].filter(keyOf), keyOf);
    rows = rows.filter((row) => {
      const match = candidates
        .get(keyOf(row))
        ?.find(
          (stay) =>
            unclaimed.has(stay) &&
            (stay.status === 'Confirmed' || stay.checkIn === row.checkIn) &&
            provided(stay, row),
        );
      return !match || !unclaimed.delete(match);
    });
  }
  return rows.map(({ resident }) => resident);
}

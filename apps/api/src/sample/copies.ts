import type { City } from '@pg-booking/shared/places/cities';
import { firstName } from '@pg-booking/shared/rules/text';
import { sql, type Insertable, type Selectable } from 'kysely';
import { insertAll } from '../db/bulk';
import type { Tables } from '../db/tables';
import { refreshListings } from '../features/search/listings';
import type { Stage } from './business';
import { inventListing, pricesOf } from './listing';

const PGS_PER_BATCH = 500;

/** Parents come before the rows that refer to them. Each is listed with the column that ties it to its parent. */
const COPIED = {
  users: 'id',
  verifications: 'ownerId',
  receiptBooks: 'ownerId',
  pgs: 'id',
  addressChecks: 'pgId',
  wardens: 'pgId',
  rooms: 'pgId',
  bookings: 'pgId',
  holds: 'pgId',
  ledgerEntries: 'bookingId',
  standings: 'bookingId',
  reviews: 'pgId',
  pgRatings: 'pgId',
} as const;

type Table = keyof typeof COPIED;
type Row = Record<string, unknown>;
type Rows = Record<Table, Row[]>;
type Changes = { [Name in Table]?: (row: Selectable<Tables[Name]>) => object };

const TABLES = Object.keys(COPIED) as Table[];
const noRows = () => Object.fromEntries(TABLES.map((table) => [table, []])) as unknown as Rows;

async function readOriginals({ ctx }: Stage, since: string) {
  const rows = noRows();
  for (const table of TABLES) {
    const query = sql<Row>`SELECT * FROM ${sql.table(table)} WHERE ${sql.ref(COPIED[table])} > ${since}`;
    // The database works `isVisible` out.
    rows[table] = (await query.execute(ctx.db)).rows.map(({ isVisible: _, ...row }) => row);
  }
  return rows;
}

/** The rows of some PGs, with their owner and their guests. */
function rowsOf(all: Rows, pgs: Row[]) {
  const stays = all.bookings.filter(({ pgId }) => pgs.some(({ id }) => id === pgId));
  const ids = new Set([...pgs, ...stays].flatMap(({ id, ownerId, userId }) => [id, ownerId, userId]));
  const rows = noRows();
  for (const table of TABLES) rows[table] = all[table].filter((row) => ids.has(row[COPIED[table]]));
  return rows;
}

/** Gives one owner's rows other names, another city and that city's prices. Stays keep the rates agreed. */
function disguise({ random, people, choosePhotos }: Stage, city: City): Changes {
  const users = new Map<string | null, { name: string; phone: string }>();
  const pgs = new Map<string, ReturnType<typeof inventListing>>();
  const invent = <Key, Value>(known: Map<Key, Value>, id: Key, value: Value) => known.set(id, value).get(id)!;
  return {
    users: ({ id, name }) =>
      invent(users, id, { name: people.withSurname(firstName(name)), phone: people.newPhone() }),
    verifications: ({ ownerId }) => ({ legalName: users.get(ownerId)!.name }),
    pgs: ({ id, gender }) => ({
      ...invent(pgs, id, inventListing(random, city, gender)).pg,
      phone: people.newPhone(),
      photoUrls: choosePhotos(),
    }),
    addressChecks({ pgId }) {
      const { address, lat, lng } = pgs.get(pgId)!.pg;
      return { address, lat, lng, city: city.id };
    },
    rooms: (room) => pricesOf(room, city.id, pgs.get(room.pgId)!.priceLevel),
    bookings: ({ userId }) => ({ guestName: users.get(userId)!.name, guestPhone: users.get(userId)!.phone }),
  };
}

function appendCopy(batch: Rows, original: Rows, serial: number, changes: Changes) {
  // Only an id's random end changes, so ids still sort in the order of creation.
  const ending = serial.toString(16).padStart(8, '0');
  const ids = new Map(
    TABLES.flatMap((table) => original[table].map(({ id }) => [id, `${String(id).slice(0, -8)}${ending}`])),
  );
  ids.delete(undefined);
  for (const table of TABLES) {
    const change = changes[table] as ((row: Row) => object) | undefined;
    for (const row of original[table]) {
      const copy: Row = { ...row, ...change?.(row) };
      for (const column in copy) copy[column] = ids.get(copy[column]) ?? copy[column];
      batch[table].push(copy);
    }
  }
}

interface CopyOptions {
  /** The originals are the records made after this id. */
  since: string;
  count: number;
  nextCity: () => City;
  onPg: () => void;
}

/** Adds PGs by repeating the originals, owner by owner, with their stays, payments and reviews. */
export async function copyPgs(stage: Stage, { since, count, nextCity, onPg }: CopyOptions) {
  const { ctx } = stage;
  const all = await readOriginals(stage, since);
  const businesses = all.verifications.map(({ ownerId }) =>
    rowsOf(
      all,
      all.pgs.filter((pg) => pg.ownerId === ownerId),
    ),
  );
  let serial = 0;
  for (let left = count; left > 0;) {
    const batch = noRows();
    while (left > 0 && batch.pgs.length < PGS_PER_BATCH) {
      const whole = businesses[serial % businesses.length]!;
      const original = whole.pgs.length > left ? rowsOf(whole, whole.pgs.slice(0, left)) : whole;
      appendCopy(batch, original, serial++, disguise(stage, nextCity()));
      left -= original.pgs.length;
    }
    for (const table of TABLES) await insertAll(ctx.db, table, batch[table] as Insertable<Tables[Table]>[]);
    await refreshListings(
      ctx,
      batch.pgs.map(({ id }) => String(id)),
    );
    batch.pgs.forEach(onPg);
  }
  // Plans made while the tables were nearly empty would scan them whole.
  await sql`ANALYZE`.execute(ctx.db);
}

import { cityById } from '@pg-booking/shared/places/cities';
import { addDays, OPEN_END } from '@pg-booking/shared/rules/dates';
import { distanceKm } from '@pg-booking/shared/rules/distance';
import { sumOf } from '@pg-booking/shared/rules/money';
import { searchKey, twoPartKeys } from '@pg-booking/shared/rules/searchText';
import type { Page } from '@pg-booking/shared/schemas/fields';
import { MAX_PINS, type PgSummary } from '@pg-booking/shared/schemas/search';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { contextOf } from '../src/context';
import { insertAll } from '../src/db/bulk';
import { newId } from '../src/db/ids';
import { refreshListings } from '../src/features/search/listings';
import { startWorld } from './world';

const world = await startWorld();
const TODAY = '2027-03-01';
const NIGHTS_PLANNED = 12;

const oneOf = fc.constantFrom;
const between = (min: number, max: number) => fc.integer({ min, max });
const maybe = <T>(value: fc.Arbitrary<T>) => fc.oneof(fc.constant(undefined), fc.constant(undefined), value);
const cityId = oneOf('pune', 'bengaluru', 'mumbai', 'navi-mumbai');
const gender = oneOf('men', 'women', 'coed');
const category = oneOf('standard', 'premium');

const room = fc.record({
  sharing: between(1, 3),
  monthlyRent: oneOf(5000, 7200, 11999, 15000, 120000),
  dayRate: oneOf(400, 600, 5000),
  hold: maybe(fc.record({ from: between(-3, 5), nights: maybe(between(1, 5)) })),
});

const drawnPg = fc.record({
  name: oneOf(
    'Lakeview PG',
    'Mother’s Nest',
    'Pune House',
    '100%_Homes',
    'शांति निवास',
    'Sai PG',
    'Sai Nagar PG',
  ),
  locality: oneOf('Kothrud', 'J P Nagar', 'Koramangala'),
  city: cityId,
  // A coarse grid, so that many PGs tie on distance.
  north: between(0, 4),
  east: between(0, 4),
  gender,
  category,
  stays: oneOf('day', 'month', 'both'),
  status: oneOf('live', 'live', 'live', 'live', 'live', 'hidden'),
  amenities: fc.subarray(['AC', 'Wi-Fi']),
  ratingAvg: oneOf(0, 0, 3.5, 4.2, 5),
  rooms: fc.array(room, { minLength: 1, maxLength: 3 }),
});

// Enough that a loose search walks the order, while a tight one tries each candidate.
const pgs = fc.sample(drawnPg, { seed: 1, numRuns: 2400 }).map((pg, at) => ({
  ...pg,
  id: newId(),
  lat: cityById(pg.city)!.lat + pg.north / 50,
  lng: cityById(pg.city)!.lng + pg.east / 50,
  ratingCount: pg.ratingAvg && 1 + (at % 3),
  bestScore: pg.ratingAvg && 3 + (at % 7) / 7,
  rooms: pg.rooms.map(({ hold, ...fields }) => ({
    ...fields,
    id: newId(),
    hold: hold && {
      startsOn: addDays(TODAY, hold.from),
      endsOn: hold.nights ? addDays(TODAY, hold.from + hold.nights) : OPEN_END,
    },
  })),
}));
type Pg = (typeof pgs)[number];

async function storePgs() {
  const ctx = contextOf(world.services);
  const { db, now } = ctx;
  const ownerId = newId();
  const rooms = pgs.flatMap((pg) => pg.rooms.map((each) => ({ ...each, pgId: pg.id })));
  const fixed = {
    ownerId,
    address: '1 Main Road',
    phone: '+919000000000',
    bedsUpdatedAt: now,
    createdAt: now,
  };
  await insertAll(db, 'users', [{ id: ownerId, name: 'Owner', role: 'owner', createdAt: now }]);
  await insertAll(
    db,
    'pgs',
    pgs.map(({ north, east, stays, ratingAvg, ratingCount, bestScore, rooms, ...pg }) => ({
      ...pg,
      ...fixed,
      status: 'live',
      allowsDay: stays !== 'month',
      allowsMonth: stays !== 'day',
    })),
  );
  await insertAll(
    db,
    'rooms',
    rooms.map(({ hold, ...each }) => ({ ...each, number: each.id, beds: each.sharing })),
  );
  await insertAll(
    db,
    'holds',
    rooms.flatMap(({ hold, id, pgId }) =>
      hold ? [{ ...hold, id: newId(), pgId, roomId: id, beds: 1, blockReason: 'Repair' }] : [],
    ),
  );
  await insertAll(
    db,
    'pgRatings',
    pgs.map(({ id, ratingAvg, ratingCount, bestScore }) => ({
      pgId: id,
      ratingAvg,
      bestScore,
      ratingCount,
    })),
  );

  // Losing its newest listing makes the server load the rest as it does on starting. Others then arrive as changes.
  const ids = pgs.map(({ id }) => id);
  await refreshListings(ctx, ids.slice(600));
  await refreshListings(ctx, ids.slice(0, 1));
  await world.visitor.must.get('/pgs');
  await db.deleteFrom('listings').where('id', '=', ids[0]!).execute();
  await world.visitor.must.get('/pgs');
  await refreshListings(ctx, ids.slice(0, 600));

  // The hidden ones are taken down only once the server has listed them.
  await world.visitor.must.get('/pgs');
  const hiddenIds = pgs.filter(({ status }) => status === 'hidden').map(({ id }) => id);
  await db.updateTable('pgs').set({ status: 'hidden' }).where('id', 'in', hiddenIds).execute();
  await refreshListings(ctx, hiddenIds);
}

const shortlist = fc
  .subarray(pgs, { minLength: 10, maxLength: 30 })
  .map((saved) => saved.map(({ id }) => id).join());

const paging = {
  order: oneOf('nearest', 'nearest', 'rating', 'best'),
  from: oneOf({ lat: 18.531, lng: 73.877 }, { lat: 13.003, lng: 77.641 }, { lat: 28.6, lng: 77.2 }),
  limit: oneOf(37, 100),
  daysLater: between(0, 6),
};

const search = fc.record({
  q: fc.oneof(
    fc.constant(undefined),
    oneOf(
      'pg',
      'pune',
      'mumbai',
      'ur',
      'jp nagar',
      'sai nagar',
      "mother's",
      '%_',
      '__',
      'निवास',
      'koramangala bangalore',
      'mumbai kothrud',
      'zzz',
    ),
  ),
  city: maybe(cityId),
  gender: maybe(gender),
  category: maybe(category),
  duration: maybe(oneOf('day', 'month')),
  rentMin: maybe(oneOf(0, 500, 5000)),
  rentMax: maybe(oneOf(5000, 12000)),
  sharing: maybe(between(1, 3)),
  amenities: maybe(oneOf('AC', 'AC,Wi-Fi')),
  hasBeds: maybe(fc.boolean()),
  ids: maybe(maybe(shortlist)),
  ...paging,
});
type Search = typeof search extends fc.Arbitrary<infer Drawn> ? Drawn : never;

function matchesText(pg: Pg, q: string) {
  const { name, aliases } = cityById(pg.city)!;
  const inPg = (key: string) => [pg.name, pg.locality].some((text) => searchKey(text).includes(key));
  const inCity = (key: string) => [name, ...aliases].some((text) => searchKey(text).includes(key));
  const anywhere = (key: string) => inPg(key) || inCity(key);
  return anywhere(searchKey(q)) || twoPartKeys(q).some((parts) => parts.every(anywhere) && parts.some(inPg));
}

function bedsFreeAt(pg: Pg, { duration, sharing, daysLater }: Search) {
  const nights = Array.from({ length: duration === 'month' ? NIGHTS_PLANNED : 1 }, (_, at) =>
    addDays(TODAY, daysLater + at),
  );
  const freeOn = (night: string, type: number) =>
    sumOf(
      pg.rooms.filter((each) => each.sharing === type),
      ({ hold }) => type - (hold && hold.startsOn <= night && night < hold.endsOn ? 1 : 0),
    );
  return sumOf(sharing ? [sharing] : [1, 2, 3], (type) =>
    Math.min(...nights.map((night) => freeOn(night, type))),
  );
}

function plainSearch(query: Search) {
  const { q, rentMin = 0, rentMax = Infinity, order, from } = query;
  const keyOf = (pg: Pg) =>
    order === 'nearest'
      ? distanceKm(from, pg)
      : order === 'best'
        ? -pg.bestScore
        : -(pg.ratingAvg * 100 + pg.ratingCount);
  return pgs
    .filter((pg) => pg.status === 'live' && (!q || matchesText(pg, q)))
    .filter((pg) =>
      (['city', 'gender', 'category'] as const).every((field) => !query[field] || query[field] === pg[field]),
    )
    .filter((pg) => query.ids?.includes(pg.id) ?? true)
    .filter((pg) => (query.amenities?.split(',') ?? []).every((amenity) => pg.amenities.includes(amenity)))
    .sort((a, b) => keyOf(a) - keyOf(b) || (a.id < b.id ? -1 : 1) * (order === 'nearest' ? 1 : -1))
    .flatMap((pg) => {
      const sliderMoved = rentMin > 0 || rentMax < Infinity;
      const priceUnit = query.duration ?? (pg.stays === 'day' && !sliderMoved ? 'day' : 'month');
      const prices = pg.rooms
        .filter(({ sharing }) => !query.sharing || sharing === query.sharing)
        .map((each) => (priceUnit === 'day' ? each.dayRate : each.monthlyRent))
        .filter((price) => rentMin <= price && price <= rentMax);
      const bedsFree = bedsFreeAt(pg, query);
      const isListed =
        [priceUnit, 'both'].includes(pg.stays) && prices.length > 0 && (!query.hasBeds || bedsFree > 0);
      return isListed ? [{ id: pg.id, lowestPrice: Math.min(...prices), priceUnit, bedsFree }] : [];
    });
}

async function everyPage({ order, from, daysLater, ...query }: Search) {
  await world.setDay(addDays(TODAY, daysLater));
  const cards: PgSummary[] = [];
  let cursor: string | undefined;
  do {
    const reply = await world.visitor.must.get('/pgs', { ...query, ...from, sort: order, cursor });
    const page = reply as unknown as Page<PgSummary>;
    cards.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return cards.map(({ id, lowestPrice, priceUnit, bedsFree }) => ({ id, lowestPrice, priceUnit, bedsFree }));
}

// Most random searches are tight, so these make sure of the loose ones.
const looseSearch = fc.record(
  { gender, hasBeds: fc.boolean(), q: oneOf('pg', 'mumbai'), ids: shortlist, ...paging },
  { requiredKeys: ['order', 'from', 'limit', 'daysLater'] },
) as fc.Arbitrary<Search>;

beforeAll(storePgs);

test('search equals a plain filter and sort, through all its pages', async () => {
  const anySearch = fc.oneof({ arbitrary: search, weight: 5 }, { arbitrary: looseSearch, weight: 1 });
  await fc.assert(
    fc.asyncProperty(anySearch, async (query) => {
      expect(await everyPage(query)).toEqual(plainSearch(query));
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('the map gets the PGs in its area, nearest the middle first', async () => {
  const area = fc.tuple(cityId, oneOf(0, 0.02, 0.05, 8), oneOf(0, 0.033, 0.2, 7)).map(([id, up, across]) => {
    const { lat, lng } = cityById(id)!;
    return { south: lat - up / 3, north: lat + up, west: lng - across / 7, east: lng + across };
  });
  await fc.assert(
    fc.asyncProperty(
      area,
      fc.oneof(search, looseSearch),
      async (box, { order, limit, daysLater, ...query }) => {
        await world.setDay(addDays(TODAY, daysLater));
        const from = { lat: (box.north + box.south) / 2, lng: (box.east + box.west) / 2 };
        const inside = new Set(
          pgs
            .filter(
              ({ lat, lng }) => box.south <= lat && lat <= box.north && box.west <= lng && lng <= box.east,
            )
            .map(({ id }) => id),
        );
        const expected = plainSearch({ ...query, limit, daysLater, from, order: 'nearest' }).filter(
          ({ id }) => inside.has(id),
        );

        const reply = await world.visitor.must.get('/search/pins', { ...query, from: undefined, ...box });

        expect(reply).toMatchObject({
          items: expected.slice(0, MAX_PINS).map(({ id, lowestPrice }) => ({ id, lowestPrice })),
          hasMore: expected.length > MAX_PINS,
        });
      },
    ),
    { seed: 6, numRuns: 100 },
  );
});

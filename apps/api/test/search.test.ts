import type { Page } from '@pg-booking/shared/schemas/fields';
import { searchRoutes, type PgSummary } from '@pg-booking/shared/schemas/search';
import { beforeAll, describe, expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const { visitor } = world;
type Query = Parameters<typeof visitor.get>[1];

const cards = async (query: Query) =>
  ((await visitor.must.get('/pgs', query)) as unknown as Page<PgSummary>).items;
const names = async (query: Query) => (await cards(query)).map(({ name }) => name).sort();

const BENGALURU = { city: 'bengaluru', lat: 12.93, lng: 77.62 };
const MUMBAI = { city: 'mumbai', locality: 'Andheri', lat: 19.11, lng: 72.87 };
const DELHI = { city: 'delhi', lat: 28.65, lng: 77.23 };

describe('among a few PGs', () => {
  beforeAll(async () => {
    const owner = await world.givenOwner();
    const rents = (...amounts: number[]) => amounts.map((monthlyRent) => ({ monthlyRent }));
    for (const pg of [
      { name: 'Budget', gender: 'women', rooms: rents(5000) },
      { name: 'Dear', gender: 'men', rooms: rents(15000) },
      { name: 'Mixed', locality: 'Baner', rooms: rents(11000, 120000) },
      { ...BENGALURU, name: 'Mother’s Nest', locality: 'JP Nagar' },
      { ...BENGALURU, name: '100%_Homes', locality: 'Koramangala' },
      { ...MUMBAI, name: 'Far' },
      { ...MUMBAI, name: 'Near', lng: 72.95 },
      { name: 'Cyber Stay', city: 'gurugram', locality: 'Sector 14', lat: 28.47, lng: 77.04 },
    ])
      await world.givenLivePg({ owner, ...pg });
  });

  test('acceptance check 4: Women lists only women’s PGs', async () => {
    expect(await names({ city: 'pune', gender: 'women' })).toEqual(['Budget']);
  });

  test('acceptance check 5: ₹0 to ₹10,000 lists only the ₹5,000 PG', async () => {
    expect(await names({ city: 'pune', rentMin: 0, rentMax: 10000 })).toEqual(['Budget']);
  });

  test('one room must lie in the range, and the card shows its price', async () => {
    expect(await names({ city: 'pune', rentMin: 16000, rentMax: 20000 })).toEqual([]);
    expect(await cards({ city: 'pune', rentMin: 16000 })).toMatchObject([
      { lowestPrice: 120000, priceUnit: 'month' },
    ]);
  });

  test.each([
    ['J P Nagar ', ['Mother’s Nest']],
    ["MOTHER'S", ['Mother’s Nest']],
    ['koramangala bangalore', ['100%_Homes']],
    ['PG in Baner', ['Mixed']],
    ['pgs near gurgaon', ['Cyber Stay']],
    ['बेंगलुरु', ['100%_Homes', 'Mother’s Nest']],
    ['gurgaon', ['Cyber Stay']],
    ['Gurugram', ['Cyber Stay']],
    ['मुंबई', ['Far', 'Near']],
    ['%_', ['100%_Homes']],
    ['%%', []],
    ['__', []],
    ['"; --\\', []],
    ['😀😀', []],
  ])('"%s" finds %j', async (q, expected) => {
    expect(await names({ q })).toEqual(expected);
  });

  test('the city filters and the position sorts', async () => {
    expect(await cards({ city: 'mumbai', lat: 18.52, lng: 73.85 })).toMatchObject([
      { name: 'Near' },
      { name: 'Far' },
    ]);
  });

  test.each([
    [{ q: 'a' }, 'q'],
    [{ q: '%' }, 'q'],
    [{ q: 'a\0b' }, 'q'],
    [{ q: 'a'.repeat(10_000) }, 'q'],
    [{ lat: 999, lng: 73 }, 'lat'],
    [{ lat: 18 }, 'lng'],
    [{ sort: 'nearest' }, 'sort'],
    [{ city: 'atlantis' }, 'city'],
    [{ rentMin: 9000, rentMax: 500 }, 'rentMax'],
    [{ ids: 'x' }, 'ids.0'],
    [{ cursor: 'forged' }, 'cursor'],
    [{ cursor: Buffer.from('["rating",1,"x"]').toString('base64url') }, 'cursor'],
  ])('bad query %# is refused, naming its field', async (query, field) => {
    expect(await visitor.get('/pgs', query)).toMatchObject({
      status: 422,
      body: { fields: { [field]: expect.any(String) } },
    });
  });

  test('a cursor belongs to its order', async () => {
    const { nextCursor } = await visitor.must.get('/pgs', { limit: 1 });
    expect((await visitor.get('/pgs', { lat: 18, lng: 73, cursor: String(nextCursor) })).status).toBe(422);
  });

  test('the map gets the PGs in its area alone', async () => {
    const area = { north: 19.2, south: 19, west: 72.9, east: 73 };
    expect(await visitor.must.get('/search/pins', area)).toMatchObject({
      items: [{ name: 'Near' }],
      hasMore: false,
    });
  });

  test('every city has its true count', async () => {
    const { items } = await visitor.must.get('/cities');
    expect(items).toHaveLength(60);
    expect(items).toContainEqual({ id: 'pune', name: 'Pune', pgCount: 3 });
    expect(items).toContainEqual({ id: 'kota', name: 'Kota', pgCount: 0 });
  });

  test('a city shows its busiest localities and median rents', async () => {
    expect(await visitor.must.get('/cities/pune')).toEqual({
      pgCount: 3,
      localities: [
        { name: 'Kothrud', pgCount: 2 },
        { name: 'Baner', pgCount: 1 },
      ],
      medianRents: [{ sharing: 2, rent: 11000 }],
    });
  });

  test('another city is suggested, and never switched to', async () => {
    expect(await names({ q: 'bombay', city: 'pune' })).toEqual([]);
    expect(await visitor.must.get('/search/suggestions', { q: 'bombay', city: 'pune' })).toMatchObject({
      items: [
        { kind: 'city', city: 'mumbai' },
        { kind: 'city', city: 'navi-mumbai' },
      ],
    });
  });

  test.each([
    ['ladies pg kothrud', 'pune', { kind: 'locality', label: 'Kothrud', city: 'pune' }],
    ['koramangala bangalore', 'pune', { kind: 'locality', label: 'Koramangala', city: 'bengaluru' }],
    ['koramangala', 'pune', { kind: 'locality', label: 'Koramangala', city: 'bengaluru' }],
    ['boys hostel navi mumbai', undefined, { kind: 'city', city: 'navi-mumbai' }],
    ['Gachibowli', 'hyderabad', null],
  ])('"%s" finds nothing in %s, and is offered %j', async (q, city, nearSpelling) => {
    expect(await visitor.must.get('/search/suggestions', { q, city })).toMatchObject({
      items: [],
      nearSpelling,
    });
  });

  test.each([
    ['Gacchibowli', 'Gachibowli'],
    ['Shollinganallur', 'Sholinganallur'],
  ])('%s is offered the spelling %s', async (q, label) => {
    expect(await visitor.must.get('/search/suggestions', { q })).toMatchObject({
      items: [],
      nearSpelling: { label },
    });
  });
});

test('a card’s beds follow approvals, the passing days and the end of a stay', async () => {
  const place = await world.givenLivePg(DELHI);
  const bedsFree = async (duration?: string) => (await cards({ ids: place.pg.id, duration }))[0]?.bedsFree;

  await world.givenConfirmedStay(place, { beds: 2, checkIn: '2027-03-02', checkOut: '2027-03-04' });
  const { booking } = await world.givenConfirmedStay(place, { type: 'month', roomId: place.rooms[1]?.id });
  expect([await bedsFree(), await bedsFree('month')]).toEqual([3, 1]);

  await world.setDay('2027-03-03');
  expect(await bedsFree()).toBe(1);

  await world.setDay('2027-03-04');
  expect([await bedsFree(), await bedsFree('month')]).toEqual([3, 3]);

  await place.owner.must.post(`/bookings/${booking.id}/complete`, { reason: 'Moved out' });
  expect(await bedsFree()).toBe(4);
});

test('a hidden PG leaves the results at once', async () => {
  const { pg, owner } = await world.givenLivePg(DELHI);
  expect(await cards({ ids: pg.id })).toHaveLength(1);

  await owner.must.post(`/owner/pgs/${pg.id}/hide`);
  expect(await cards({ ids: pg.id })).toEqual([]);
});

test('cards and pins hold exactly the contract’s fields, with any name as typed', async () => {
  const name = 'शांति "निवास" \\ </b> 😀 é';
  await world.givenLivePg({ name, city: 'jaipur', locality: 'C-Scheme', lat: 26.91, lng: 75.8 });

  const page = await visitor.must.get('/pgs', { city: 'jaipur' });
  const pins = await visitor.must.get('/search/pins', { south: 26, north: 27, west: 75, east: 76 });

  expect(page).toEqual(searchRoutes.searchPgs.reply.parse(page));
  expect(pins).toEqual(searchRoutes.listPins.reply.parse(pins));
  expect([page, pins]).toMatchObject([{ items: [{ name }] }, { items: [{ name }] }]);
});

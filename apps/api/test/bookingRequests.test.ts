import { describe, expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';

const anyPlace = await world.givenLivePg();

async function tryRequest(place: typeof anyPlace, stay: Record<string, unknown>) {
  const seeker = await world.givenSeeker();
  const reply = await seeker.post('/bookings', {
    ...(await world.stayAt(place, { type: stay.type === 'month' ? 'month' : 'day' })),
    ...stay,
  });
  const { items: stored } = await seeker.must.get('/bookings');
  return { ...reply, stored };
}

test('the server prices a day stay, ignores a total that it is sent, and tells the owner', async () => {
  const place = await world.givenLivePg();

  const reply = await tryRequest(place, {
    beds: 2,
    checkOut: '2027-03-04',
    total: 1200,
    status: 'Confirmed',
  });

  expect(reply).toMatchObject({
    status: 201,
    body: {
      status: 'PendingApproval',
      nights: 3,
      rate: 600,
      total: 3600,
      outstanding: 0,
      rooms: [],
      answerBy: '2027-03-03T04:30:00.000Z',
    },
  });
  expect((await place.owner.must.get('/notifications')).items).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining('Asha Rao requested 2 beds') }),
  );
});

test('acceptance check 3: 2 beds are refused when 3 of 4 are confirmed', async () => {
  const place = await world.givenLivePg({ rooms: [{ sharing: 4 }] });
  await world.givenConfirmedStay(place, { beds: 3 });

  expect(await tryRequest(place, { beds: 2 })).toMatchObject({
    status: 409,
    body: { code: 'not_enough_beds', message: 'Only 1 beds left', beds_left: 1 },
    stored: [],
  });
});

test('the check-out day is free, and pending requests hold nothing', async () => {
  const place = await world.givenLivePg({ rooms: [{ sharing: 1 }] });
  await world.givenConfirmedStay(place, { checkIn: '2027-03-25' });
  const statusOf = async (checkIn: string, checkOut: string) =>
    (await tryRequest(place, { checkIn, checkOut })).status;

  expect(await statusOf('2027-03-24', '2027-03-25')).toBe(201);
  expect(await statusOf('2027-03-24', '2027-03-25')).toBe(201);
  expect(await statusOf('2027-03-25', '2027-03-26')).toBe(409);
  expect(await statusOf('2027-03-26', '2027-03-27')).toBe(201);
});

test('a monthly stay needs its bed on every later night', async () => {
  const place = await world.givenLivePg({ rooms: [{ sharing: 1 }] });
  await world.givenConfirmedStay(place, { checkIn: '2027-03-20', checkOut: '2027-03-22' });

  expect((await tryRequest(place, { type: 'month' })).body).toMatchObject({ message: 'Only 0 beds left' });
  expect((await tryRequest(place, { type: 'month', checkIn: '2027-03-22' })).body).toMatchObject({
    rate: 8000,
    dueDay: 22,
    checkOut: null,
    nights: null,
    total: null,
  });
});

test.each([
  ['no nights', { checkIn: '2027-03-10', checkOut: '2027-03-10' }, 'checkOut'],
  ['dates in the wrong order', { checkIn: '2027-03-10', checkOut: '2027-03-09' }, 'checkOut'],
  ['31 nights', { checkIn: '2027-03-10', checkOut: '2027-04-10' }, 'checkOut'],
  ['no check-out', { checkOut: undefined }, 'checkOut'],
  ['yesterday', { checkIn: '2027-02-28' }, 'checkIn'],
  ['91 days ahead', { checkIn: '2027-05-31', checkOut: '2027-06-01' }, 'checkIn'],
  ['an impossible date', { checkIn: '2027-02-30' }, 'checkIn'],
  ['5 beds', { beds: 5 }, 'beds'],
  ['beds as text', { beds: '2' }, 'beds'],
  ['2 monthly beds', { type: 'month', beds: 2 }, 'beds'],
  ['a monthly check-out', { type: 'month', checkOut: '2027-04-01' }, 'checkOut'],
  ['a sharing type that the PG lacks', { sharing: 5 }, 'sharing'],
  ['a NUL in the note', { note: 'a\0b' }, 'note'],
  ['a note of 1,001 characters', { note: '😀'.repeat(1001) }, 'note'],
])('refuses %s and stores nothing', async (_, stay, field) => {
  expect(await tryRequest(anyPlace, stay)).toMatchObject({
    status: 422,
    body: { fields: { [field]: expect.any(String) } },
    stored: [],
  });
});

test('takes 30 nights from the 90th day, counted in India', async () => {
  await world.setTime('2027-03-09T19:00:00.000Z');

  expect((await tryRequest(anyPlace, { checkIn: '2027-06-08', checkOut: '2027-07-08' })).status).toBe(201);
  expect((await tryRequest(anyPlace, { checkIn: '2027-03-09' })).status).toBe(422);
});

test('only a seeker books, and only a stay type that a live PG offers', async () => {
  const place = await world.givenLivePg({ allowsMonth: false });
  const stay = await world.stayAt(place);

  expect((await world.visitor.post('/bookings', stay)).status).toBe(401);
  expect((await place.owner.post('/bookings', stay)).status).toBe(403);
  expect((await (await world.givenSeeker()).post('/bookings', '{"pgId":')).status).toBe(400);
  expect((await tryRequest(place, { type: 'month' })).status).toBe(422);
  expect((await tryRequest(place, { pgId: UNKNOWN_ID })).status).toBe(404);
  await place.owner.must.post(`/owner/pgs/${place.pg.id}/hide`);
  expect((await tryRequest(place, {})).status).toBe(404);
});

describe('price tiers', () => {
  const givenTiers = () => world.givenLivePg({ rooms: [{ dayRate: 600 }, { dayRate: 900 }] });

  test('quotes the cheapest tier with the beds, or the dearest rate needed', async () => {
    const place = await givenTiers();

    expect((await tryRequest(place, { beds: 2 })).body).toMatchObject({ rate: 600 });
    expect((await tryRequest(place, { beds: 2, rate: 900 })).body).toMatchObject({ rate: 900 });
    expect((await tryRequest(place, { beds: 3 })).body).toMatchObject({ rate: 900, total: 2700 });
  });

  test('asks again when the rate that was seen can no longer supply the beds', async () => {
    const place = await givenTiers();
    await world.givenConfirmedStay(place, { beds: 2 });

    expect(await tryRequest(place, { rate: 600 })).toMatchObject({
      status: 409,
      body: { code: 'price_changed', rate: 900 },
      stored: [],
    });
  });

  test('a dearer room keeps the booked rate, and a cheaper one lowers it', async () => {
    const place = await givenTiers();

    const upgraded = await world.givenConfirmedStay(place, { rate: 600, roomId: place.rooms[1]?.id });
    const downgraded = await world.givenConfirmedStay(place, { rate: 900 });

    expect([upgraded.booking.total, downgraded.booking.total]).toEqual([600, 600]);
  });
});

test('limits repeat requests, and counts none that has expired', async () => {
  const place = await world.givenLivePg();
  const seeker = await world.givenSeeker();
  const request = async (stay: Record<string, unknown>) =>
    seeker.post('/bookings', await world.stayAt(place, stay));
  await request({ checkIn: '2027-03-10', checkOut: '2027-03-12' });
  await request({ type: 'month', checkIn: '2027-03-12' });

  expect((await request({ checkIn: '2027-03-11' })).body).toMatchObject({ code: 'conflict' });
  expect((await request({ type: 'month', checkIn: '2027-04-01' })).body).toMatchObject({ code: 'conflict' });
  for (const checkIn of ['2027-03-05', '2027-03-06', '2027-03-07'])
    expect((await request({ checkIn })).status).toBe(201);
  expect((await request({ checkIn: '2027-03-08' })).body).toMatchObject({
    code: 'too_many_requests_pending',
  });
  await world.advance({ hours: 48 });
  expect((await request({ checkIn: '2027-03-11' })).status).toBe(201);
});

test('a retry with the same key makes one booking', async () => {
  const seeker = await world.givenSeeker();
  const stay = await world.stayAt(anyPlace);
  const send = (body: unknown) => seeker.post('/bookings', body, { 'idempotency-key': 'one-submission' });

  const first = await send(stay);

  expect(await send(stay)).toMatchObject({ status: 201, body: first.body as object });
  expect((await send({ ...stay, beds: 2 })).status).toBe(422);
  expect((await seeker.must.get('/bookings')).items).toHaveLength(1);
});

test('lists by stay type and tab, a page at a time', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking: cancelled } = await world.givenRequest(place);
  await seeker.must.post(`/bookings/${cancelled.id}/cancel`);
  const { booking: day } = await world.givenConfirmedStay(place, { seeker });
  const { booking: month } = await world.givenRequest(place, { seeker, type: 'month' });
  const listed = async (query: Record<string, string>) => (await seeker.must.get('/bookings', query)).items;

  expect(await listed({ tab: 'active' })).toMatchObject([{ id: month.id }, { id: day.id, outstanding: 600 }]);
  expect(await listed({ tab: 'history', type: 'day' })).toMatchObject([{ id: cancelled.id }]);
  const { nextCursor } = await seeker.must.get('/bookings', { limit: 2 });
  expect(await listed({ cursor: String(nextCursor) })).toMatchObject([{ id: cancelled.id }]);
  expect(await place.owner.must.get('/owner/bookings/counts')).toEqual({
    pending: 1,
    confirmed: 1,
    notices: 0,
  });
});

test('an owner’s requests can be listed by how soon they must be approved', async () => {
  const place = await world.givenLivePg();
  const missed = await world.givenRequest(place);
  const oldest = await world.givenRequest(place, { type: 'month' });
  await world.setDay('2027-03-02');
  const later = await world.givenRequest(place, { checkIn: '2027-03-20' });
  const tonight = await world.givenRequest(place);
  const idsOf = (...requests: (typeof later)[]) => requests.map(({ booking }) => ({ id: booking.id }));

  const first = await place.owner.must.get('/bookings', { order: 'urgent', limit: 3 });
  const rest = await place.owner.must.get('/bookings', { order: 'urgent', cursor: String(first.nextCursor) });

  expect(first.items).toMatchObject(idsOf(tonight, oldest, later));
  expect(rest).toMatchObject({ items: idsOf(missed), nextCursor: null });
});

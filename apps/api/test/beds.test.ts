import { PASSWORD } from '@pg-booking/fake-api/world';
import { describe, expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();

type Place = Awaited<ReturnType<typeof world.givenLivePg>>;

const free = async ({ pg }: Place, query: Record<string, string | number> = {}) =>
  (await world.visitor.must.get(`/pgs/${pg.id}/availability`, { date: '2027-03-01', sharing: 2, ...query }))
    .bedsFree;

const addResident = ({ owner, pg, rooms }: Place, fields: object = {}) =>
  owner.post(`/owner/pgs/${pg.id}/residents`, {
    name: 'Ravi Kumar',
    roomId: rooms[0]?.id,
    checkIn: '2025-06-10',
    ...fields,
  });

describe('beds free', () => {
  test('a stay takes only its own nights', async () => {
    const place = await world.givenLivePg({ rooms: [{ beds: 1 }] });
    await world.givenConfirmedStay(place, { checkIn: '2027-03-25' });

    const nights = await Promise.all([24, 25, 26].map((day) => free(place, { date: `2027-03-${day}` })));

    expect(nights).toEqual([1, 0, 1]);
    expect(await free(place, { date: '2027-03-24', checkOut: '2027-03-27' })).toBe(0);
    expect(await free(place, { duration: 'month' })).toBe(0);
    expect(await free(place, { duration: 'month', date: '2027-03-26' })).toBe(1);
    await world.givenConfirmedStay(place, { checkIn: '2027-03-24' });
    await world.givenConfirmedStay(place, { checkIn: '2027-03-26' });
  });

  test('a tier is counted by itself, and a hidden PG not at all', async () => {
    const place = await world.givenLivePg({ rooms: [{}, { dayRate: 900, beds: 1 }] });
    expect([await free(place), await free(place, { rate: 900 })]).toEqual([3, 1]);

    await place.owner.must.post(`/owner/pgs/${place.pg.id}/hide`);

    expect((await world.visitor.get(`/pgs/${place.pg.id}/calendar`)).status).toBe(404);
    expect((await place.owner.get(`/pgs/${place.pg.id}/calendar`)).status).toBe(200);
  });

  test('a block takes beds until it is lifted, and cannot displace a guest', async () => {
    const place = await world.givenLivePg();
    const blocks = `/owner/pgs/${place.pg.id}/blocks`;
    const repair = { roomId: place.rooms[0]?.id, reason: 'Leak' };
    await addResident(place);

    expect(await place.owner.post(blocks, { ...repair, beds: 2 })).toMatchObject({
      status: 409,
      body: { code: 'room_clash' },
    });
    const { id } = await place.owner.must.post(blocks, { ...repair, beds: 1 });
    expect(await free(place)).toBe(2);
    await place.owner.must.delete(`${blocks}/${id}`);
    expect(await free(place)).toBe(3);
  });
});

describe('rooms', () => {
  test('an edit cannot strand a guest', async () => {
    const place = await world.givenLivePg({ rooms: [{ sharing: 4 }, {}] });
    await world.givenConfirmedStay(place, { beds: 3, checkIn: '2027-03-20' });
    const room = `/owner/pgs/${place.pg.id}/rooms/${place.rooms[0]?.id}`;

    expect((await place.owner.patch(room, { beds: 2 })).status).toBe(409);
    expect((await place.owner.patch(room, { sharing: 5 })).status).toBe(409);
    expect((await place.owner.delete(room)).status).toBe(409);
    expect((await place.owner.patch(room, { beds: 3 })).status).toBe(200);
    await world.setDay('2027-03-21');
    expect((await place.owner.delete(room)).status).toBe(200);
  });

  test('a bulk add with one taken number adds nothing', async () => {
    const place = await world.givenLivePg({ rooms: [{ number: 'G05' }] });
    const rooms = ['301', 'g05'].map((number) => ({
      number,
      sharing: 2,
      beds: 2,
      monthlyRent: 8000,
      dayRate: 600,
    }));

    expect((await place.owner.post(`/owner/pgs/${place.pg.id}/rooms/bulk`, { rooms })).status).toBe(409);
    expect(await free(place)).toBe(2);
  });

  test('another owner’s PG, room or stay is not found', async () => {
    const [place, other] = [await world.givenLivePg(), await world.givenLivePg()];
    const { booking } = await world.givenConfirmedStay(place);
    const roomId = place.rooms[1]?.id;

    const replies = [
      await other.owner.get(`/owner/pgs/${place.pg.id}/grid`),
      await other.owner.post(`/owner/pgs/${place.pg.id}/beds/confirm`),
      await other.owner.patch(`/owner/pgs/${other.pg.id}/rooms/${roomId}`, { beds: 1 }),
      await other.owner.post(`/bookings/${booking.id}/move`, { roomId }),
      await addResident(other, { roomId }),
    ];

    expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 404, 404]);
  });

  test('a move keeps the price and the nights already spent, and tells the guest', async () => {
    const place = await world.givenLivePg({ rooms: [{}, { monthlyRent: 9000 }] });
    const { seeker, booking } = await world.givenConfirmedStay(place, { type: 'month' });
    const gridOn = (date: string) => place.owner.must.get(`/owner/pgs/${place.pg.id}/grid`, { date });
    await world.setDay('2027-03-10');

    const moved = await place.owner.must.post(`/bookings/${booking.id}/move`, { roomId: place.rooms[1]?.id });

    expect(moved).toMatchObject({ rate: 8000, rooms: [{ number: '202' }] });
    expect(await gridOn('2027-03-09')).toMatchObject({ rooms: [{ free: 1 }, { free: 2 }] });
    expect(await gridOn('2027-03-10')).toMatchObject({ rooms: [{ free: 2 }, { free: 1 }] });
    expect(JSON.stringify(await seeker.must.get('/notifications'))).toContain('moved to room 202');
  });
});

describe('residents who came without the app', () => {
  test('hold a bed, and owe only their balance until the next due date', async () => {
    const place = await world.givenLivePg({ rooms: [{ beds: 1 }] });

    expect(await addResident(place, { openingBalance: 1500, deposit: 10000 })).toMatchObject({
      status: 201,
      body: { status: 'Confirmed', outstanding: 1500, nextDueDate: '2027-03-10' },
    });
    expect(await addResident(place, { name: 'Late Comer' })).toMatchObject({
      status: 409,
      body: { beds_left: 0 },
    });
  });

  test('see the stay only after accepting it', async () => {
    const [place, seeker, stranger] = [
      await world.givenLivePg(),
      await world.givenSeeker(),
      await world.givenSeeker(),
    ];
    const { id } = (await addResident(place, { phone: seeker.phone })).body as { id: string };

    expect((await seeker.get(`/bookings/${id}`)).status).toBe(404);
    expect((await stranger.post(`/stay-offers/${id}/accept`)).status).toBe(404);
    expect(await seeker.must.get('/stay-offers')).toMatchObject({ items: [{ id, pgName: 'Lakeview PG' }] });
    await seeker.must.post(`/stay-offers/${id}/accept`);

    expect(await seeker.must.get(`/bookings/${id}`)).toMatchObject({ rooms: [{ number: '201' }] });
    expect(await seeker.must.get('/stay-offers')).toMatchObject({ items: [] });
  });

  test('leave no digest of their name once they delete their account', async () => {
    const [place, seeker] = [await world.givenLivePg(), await world.givenSeeker()];
    const { id } = (await addResident(place, { phone: seeker.phone })).body as { id: string };
    const stored = world.services.db.selectFrom('bookings').select('enteredAs').where('id', '=', id);
    await seeker.must.post(`/stay-offers/${id}/accept`);
    await place.owner.must.post(`/bookings/${id}/complete`, { reason: 'Did not come' });
    expect(await stored.execute()).toEqual([{ enteredAs: expect.any(String) }]);

    await seeker.must.delete('/me', { password: PASSWORD });
    await world.runJobs();

    expect(await stored.execute()).toEqual([{ enteredAs: null }]);
  });

  test('are offered the stay when the owner adds their number, which is then theirs to keep', async () => {
    const [place, seeker] = [await world.givenLivePg(), await world.givenSeeker()];
    const { id } = (await addResident(place)).body as { id: string };
    const correct = (name: string) =>
      place.owner.put(`/bookings/${id}/resident`, { name, phone: seeker.phone });

    expect((await correct('Asha R')).body).toMatchObject({ guestName: 'Asha R', guestPhone: seeker.phone });
    await seeker.must.post(`/stay-offers/${id}/accept`);

    expect((await correct('Someone Else')).status).toBe(409);
    expect(await seeker.must.get(`/bookings/${id}`)).toMatchObject({ guestName: 'Asha R' });
  });

  test('keep their bed when the number turns out to be someone else’s', async () => {
    const [place, seeker] = [await world.givenLivePg(), await world.givenSeeker()];
    const { id } = (await addResident(place, { phone: seeker.phone })).body as { id: string };

    await seeker.must.post(`/stay-offers/${id}/decline`);

    expect(await place.owner.must.get(`/bookings/${id}`)).toMatchObject({
      status: 'Confirmed',
      guestPhone: null,
    });
    expect(await free(place)).toBe(3);
  });
});

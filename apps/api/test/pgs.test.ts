import { describe, expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();

const DRAFT = {
  name: 'Asha Nivas',
  address: '4 Karve Road',
  city: 'pune',
  locality: 'Kothrud',
  lat: 18.5,
  lng: 73.8,
  gender: 'women',
  category: 'standard',
  allowsDay: false,
  allowsMonth: true,
  phone: '020 2544 1234',
};
const ROOM = { number: '101', sharing: 2, beds: 2, monthlyRent: 7000, dayRate: 0 };

async function givenDraft(fields = {}, { verified = true } = {}) {
  const owner = await world.givenOwner({ verified });
  const pg = await owner.must.post('/owner/pgs', { ...DRAFT, ...fields });
  return { owner, pg, path: `/owner/pgs/${pg.id}` };
}

const statusForVisitor = async (pg: { id: string }) => (await world.visitor.get(`/pgs/${pg.id}`)).status;

describe('publishing', () => {
  test('a new PG is a draft whatever the request claims', async () => {
    const { pg, owner } = await givenDraft({ status: 'live', isSample: true });

    expect(pg).toMatchObject({ status: 'draft', isSample: false, phone: '+912025441234' });
    expect(await statusForVisitor(pg)).toBe(404);
    expect((await owner.get(`/pgs/${pg.id}`)).status).toBe(200);
  });

  test('needs a room, a stay type and a pin near the city', async () => {
    const { owner, path } = await givenDraft({ allowsMonth: false, lat: 19.07, lng: 72.87 });

    expect(await owner.post(`${path}/publish`)).toMatchObject({
      status: 422,
      body: {
        fields: {
          lat: 'The pin must be within 60 km of the centre of Pune.',
          allowsMonth: 'Choose monthly stays, day stays or both.',
          rooms: 'Add at least one room.',
        },
      },
    });
  });

  test('waits for the owner to be verified, and stops when they are suspended', async () => {
    const { owner, pg, path } = await givenDraft({}, { verified: false });
    const operator = await world.givenOperator();
    await owner.must.post(`${path}/rooms`, ROOM);

    expect(await owner.must.post(`${path}/publish`)).toMatchObject({ status: 'pending' });
    expect(await statusForVisitor(pg)).toBe(404);
    await world.sendDocuments(owner);
    await operator.must.post(`/admin/owners/${owner.id}/verify`);
    expect(await statusForVisitor(pg)).toBe(200);

    const { seeker, booking } = await world.givenRequest(
      { pg, owner, rooms: [{ id: '', sharing: 2 }], warden: pg },
      { type: 'month' },
    );
    await operator.must.post(`/admin/owners/${owner.id}/suspend`, { reason: 'Charged brokerage' });
    expect(await statusForVisitor(pg)).toBe(404);
    expect(await seeker.must.get(`/bookings/${booking.id}`)).toMatchObject({
      status: 'Rejected',
      rejectReason: 'listing unavailable',
    });
    await owner.must.post(`${path}/hide`);
    expect(await owner.must.post(`${path}/publish`)).toMatchObject({ status: 'pending' });
  });

  test('a hidden PG is seen only by its owner, operators and people with a booking', async () => {
    const place = await world.givenLivePg();
    const { seeker } = await world.givenConfirmedStay(place);
    await place.owner.must.post(`/owner/pgs/${place.pg.id}/hide`);
    const lookers = [
      place.owner,
      await world.givenOperator(),
      seeker,
      await world.givenSeeker(),
      world.visitor,
    ];

    const replies = await Promise.all(lookers.map((looker) => looker.get(`/pgs/${place.pg.id}`)));

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 404, 404]);
    expect(await place.owner.must.post(`/owner/pgs/${place.pg.id}/publish`)).toMatchObject({
      status: 'live',
    });
  });
});

describe('editing', () => {
  test('keeps a PG live and changes only what is sent', async () => {
    const { pg, owner } = await world.givenLivePg({ upiId: 'meera@okbank', deposit: 5000 });
    const menu = [{ weekday: 0, meal: 'lunch', items: 'Dal, rice' }];

    const edited = await owner.must.patch(`/owner/pgs/${pg.id}`, { name: 'Hillview PG', menu });

    expect(edited).toMatchObject({
      status: 'live',
      name: 'Hillview PG',
      menu,
      upiId: 'meera@okbank',
      deposit: 5000,
    });
    expect(await owner.must.patch(`/owner/pgs/${pg.id}`, {})).toEqual(edited);
  });

  test('typed amenities join the standard ones, so that search finds them', async () => {
    const { pg, owner } = await world.givenLivePg();
    const amenities = ['AC', 'wifi', 'ac', 'Gym', 'gym'];

    const edited = await owner.must.patch(`/owner/pgs/${pg.id}`, { amenities });

    expect(edited.amenities).toEqual(['AC', 'Wi-Fi', 'Gym']);
    const found = await world.visitor.must.get('/pgs', { city: 'pune', amenities: 'Wi-Fi,AC' });
    expect(found.items).toMatchObject([{ id: pg.id }]);
  });

  test('cannot leave a live PG unfit to show', async () => {
    const { pg, owner } = await world.givenLivePg({ allowsDay: false, rooms: [{ dayRate: 0 }] });

    for (const change of [{ lat: 28.6 }, { allowsMonth: false }, { allowsDay: true }, { city: 'atlantis' }]) {
      expect((await owner.patch(`/owner/pgs/${pg.id}`, change)).status).toBe(422);
    }
    expect(await owner.must.get(`/owner/pgs/${pg.id}`)).toEqual(pg);
  });

  test('with a confirmed stay, a PG can open to everyone but not narrow or be removed', async () => {
    const place = await world.givenLivePg({ gender: 'men' });
    await world.givenConfirmedStay(place);
    const path = `/owner/pgs/${place.pg.id}`;

    expect((await place.owner.patch(path, { gender: 'women' })).status).toBe(409);
    expect((await place.owner.patch(path, { gender: 'coed' })).status).toBe(200);
    expect((await place.owner.patch(path, { gender: 'men' })).status).toBe(409);
    expect((await place.owner.delete(path)).status).toBe(409);
  });

  test('a removed PG leaves search and the owner’s list for good', async () => {
    const { pg, owner } = await world.givenLivePg();

    await owner.must.delete(`/owner/pgs/${pg.id}`);

    expect(await statusForVisitor(pg)).toBe(404);
    expect((await owner.must.get('/owner/pgs')).items).toEqual([]);
    expect((await owner.post(`/owner/pgs/${pg.id}/publish`)).status).toBe(404);
  });

  test('photos are the owner’s own public uploads, 15 at most', async () => {
    const { owner, path } = await givenDraft();
    const upload = async (by = owner, query = '') =>
      (await by.must.upload(`/uploads${query}`, await world.newPhoto())).url;
    const own = await Promise.all(Array.from({ length: 16 }, () => upload()));
    const refused = [
      own,
      [await upload(await world.givenSeeker())],
      [await upload(owner, '?private=true')],
      ['/elsewhere.jpg'],
    ];

    expect((await owner.patch(path, { photoUrls: own.slice(1) })).status).toBe(200);
    for (const photoUrls of refused) expect((await owner.patch(path, { photoUrls })).status).toBe(422);
    expect((await owner.must.get(path)).photoUrls).toEqual(own.slice(1));
  });

  test('another owner’s PG is not found', async () => {
    const { pg, warden } = await world.givenLivePg();
    const other = await world.givenOwner({ verified: false });
    const path = `/owner/pgs/${pg.id}`;

    const replies = await Promise.all([
      other.get(path),
      other.patch(path, { name: 'Mine' }),
      other.delete(path),
      other.post(`${path}/hide`),
      other.post(`${path}/wardens/${warden.id}/remove`),
    ]);

    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  });

  test('a warden with a stay is replaced before removal', async () => {
    const place = await world.givenLivePg();
    const { seeker, booking } = await world.givenConfirmedStay(place);
    const wardens = `/owner/pgs/${place.pg.id}/wardens`;
    const next = await place.owner.must.post(wardens, { name: 'Lata More', phone: world.newPhone() });
    const remove = (replacementId?: string) =>
      place.owner.post(`${wardens}/${place.warden.id}/remove`, { replacementId });

    expect((await remove()).status).toBe(409);
    expect((await remove(place.warden.id)).status).toBe(422);
    expect((await remove(next.id)).status).toBe(200);
    expect(await seeker.must.get(`/bookings/${booking.id}`)).toMatchObject({ warden: { name: 'Lata More' } });
  });
});

describe('a PG’s page', () => {
  test('keeps wardens and the UPI ID private, and gives the phone once signed in', async () => {
    const { pg } = await world.givenLivePg({ upiId: 'meera@okbank', phone: '9822012345' });

    const page = JSON.stringify(await world.visitor.must.get(`/pgs/${pg.id}`));

    expect(page).not.toMatch(/okbank|Suresh|9822012345/);
    expect(await (await world.givenSeeker()).must.get(`/pgs/${pg.id}`)).toMatchObject({
      phone: '+919822012345',
    });
  });

  test('counts confirmed beds as taken, as does the owner’s list', async () => {
    const place = await world.givenLivePg({ rooms: [{}, { monthlyRent: 9500, dayRate: 750, label: 'AC' }] });
    await world.givenConfirmedStay(place, { type: 'month' });
    await world.givenRequest(place);

    expect(await world.visitor.must.get(`/pgs/${place.pg.id}`)).toMatchObject({
      sharingTypes: [{ sharing: 2, bedsFree: 3 }],
    });
    expect((await place.owner.must.get('/owner/pgs')).items).toMatchObject([{ beds: 4, bedsFree: 3 }]);
  });
});

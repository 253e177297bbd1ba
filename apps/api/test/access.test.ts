import { fillPath, type Route } from '@pg-booking/shared/contract';
import { routes } from '@pg-booking/shared/routes';
import { expect, test } from 'vitest';
import { endpoints } from '../src/endpoints';
import { ACCESS, PEOPLE, type Person } from './accessTable';
import { startWorld } from './world';

type RouteName = keyof typeof routes;

const world = await startWorld();
const TODAY = '2027-04-02';
const payment = { amount: 500, paidOn: TODAY, method: 'cash', period: '2027-03' };

/** One record of every kind that a path can name. */
async function givenRecords() {
  const place = await world.givenLivePg({ rooms: [{ sharing: 6 }] });
  const { owner, pg } = place;
  const roomId = place.rooms[0]!.id;
  const { seeker, booking: past } = await world.givenConfirmedStay(place);
  const { booking } = await world.givenConfirmedStay(place, { seeker, type: 'month' });
  await seeker.must.post(`/bookings/${booking.id}/notice`, { leavingOn: '2027-04-01' });
  await world.setDay(TODAY);
  await world.runJobs();
  await seeker.must.post(`/bookings/${booking.id}/notice/raise`);

  const idFrom = async (actor: typeof owner, path: string, body: object) =>
    (await actor.must.post(path, body)).id;
  const paymentId = await idFrom(owner, `/bookings/${booking.id}/payments`, payment);
  const document = String((await owner.must.upload('/uploads?private=true', await world.newPhoto())).url);
  const [notification] = (await seeker.must.get('/notifications')).items as { id: string }[];
  async function givenOffer() {
    const { pg, rooms } = await world.givenLivePg({ owner });
    return idFrom(owner, `/owner/pgs/${pg.id}/residents`, {
      name: 'Asha',
      phone: seeker.phone,
      roomId: rooms[0]?.id,
      checkIn: TODAY,
    });
  }
  return {
    people: {
      visitor: world.visitor,
      seeker,
      owner,
      otherSeeker: await world.givenSeeker(),
      otherOwner: await world.givenOwner(),
      operator: await world.givenOperator(),
    },
    params: {
      city: 'pune',
      roomId,
      wardenId: place.warden.id,
      blockId: await idFrom(owner, `/owner/pgs/${pg.id}/blocks`, { roomId, beds: 1, reason: 'Paint' }),
    },
    /** What `:id` means after each word of a path, or for one route. */
    ids: {
      pgs: pg.id,
      owners: owner.id,
      bookings: booking.id,
      payments: paymentId,
      entries: paymentId,
      notifications: notification!.id,
      private: document.split('/').pop()!,
      'stay-offers': await givenOffer(),
      declineStayOffer: await givenOffer(),
      claims: await idFrom(seeker, `/bookings/${booking.id}/claims`, { ...payment, amount: 700 }),
      reviews: await idFrom(seeker, '/reviews', { bookingId: past.id, stars: 4 }),
      reports: await idFrom(seeker, `/pgs/${pg.id}/reports`, { kind: 'fake' }),
      feedback: await idFrom(seeker, '/feedback', { target: 'support', text: 'Hello' }),
    } as Record<string, string>,
    document,
  };
}

const { people, params, ids, document } = await givenRecords();
const room = { number: '301', sharing: 2, beds: 1, monthlyRent: 8000, dayRate: 600 };

// Each route drops the fields that it does not list. A body must be well formed to reach the ownership check.
const FIELDS = {
  ...payment,
  ...room,
  reason: 'A reason',
  text: 'Some text',
  name: 'A name',
  label: 'Electricity',
  stars: 4,
  kind: 'charge',
  rent: 9000,
  fromMonth: '2027-06',
  checkIn: TODAY,
  leavingOn: '2027-05-01',
  url: document,
  roomId: params.roomId,
  bookingId: ids.bookings,
  paymentId: ids.payments,
};
const BODIES: Partial<Record<RouteName, object>> = {
  addRooms: { rooms: [{ ...room, number: '302' }] },
  reportPg: { kind: 'brokerage' },
};
const QUERY = `date=${TODAY}&sharing=6&beds=1&checkIn=${TODAY}&bookingId=${ids.bookings}`;
const RESIDENTS = { name: 'residents.csv', base64: btoa('Name,Room,Move-in\n') };

async function statusOf(name: RouteName, person: Person) {
  const route: Route = routes[name];
  const id = ids[name] ?? ids[/([\w-]+)\/:id/.exec(route.path)?.[1] ?? ''] ?? '';
  const { status } = await people[person].send({
    method: route.method,
    path: `${fillPath(route.path, { ...params, id })}?${QUERY}`,
    ...(route.upload
      ? { file: RESIDENTS }
      : route.body && { body: BODIES[name] ?? { ...FIELDS, phone: world.newPhone() } }),
  });
  return status;
}

const cells = ACCESS.flatMap(({ allowed, routes: names }) =>
  names.flatMap((name) => PEOPLE.map((person) => ({ name, person, isAllowed: allowed.includes(person) }))),
);

test('the access table names every route that the server has, once', () => {
  const addressOf = ({ method, path }: Route) => `${method} ${path}`;
  const listed = ACCESS.flatMap((row) => row.routes.map((name) => addressOf(routes[name])));
  expect(listed.sort()).toEqual(endpoints.map(({ route }) => addressOf(route)).sort());
});

test('every route turns away those whom the table leaves out, and lets the rest in', async () => {
  await world.setDay(TODAY);
  const faults = [];
  // Refusals go first, while every record is still as it was made.
  for (const { name, person, isAllowed } of cells.toSorted(
    (a, b) => Number(a.isAllowed) - Number(b.isAllowed),
  )) {
    const status = await statusOf(name, person);
    const expected = isAllowed ? [200, 201, 409, 422] : person === 'visitor' ? [401] : [403, 404];
    if (!expected.includes(status)) faults.push(`${name} answered ${status} to the ${person}`);
  }
  expect(faults).toEqual([]);
});

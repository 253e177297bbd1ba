import { expect, test } from 'vitest';
import { pathOf, toldAbout } from './bookingSteps';
import { startWorld } from './world';

const world = await startWorld();

const times = <T>(count: number, make: (at: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, at) => make(at)));

test('50 approvals racing for the last bed have one winner', { timeout: 120_000 }, async () => {
  const place = await world.givenLivePg({ rooms: [{ sharing: 1 }] });
  const requests = await times(50, () => world.givenRequest(place));

  const replies = await Promise.all(
    requests.map(({ booking }) =>
      place.owner.post(pathOf(booking, 'approve'), { roomId: place.rooms[0]?.id }),
    ),
  );

  expect(replies.filter(({ status }) => status !== 200)).toMatchObject(
    Array(49).fill({ status: 409, body: { beds_left: 0 } }),
  );
  expect(await place.owner.must.get('/owner/bookings/counts')).toMatchObject({ confirmed: 1, pending: 49 });
});

test('of a cancel racing an approval, the loser learns the winner’s status', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking } = await world.givenRequest(place);

  const replies = await Promise.all([
    seeker.post(pathOf(booking, 'cancel')),
    place.owner.post(pathOf(booking, 'approve'), { roomId: place.rooms[0]?.id }),
  ]);

  const { status } = await seeker.must.get(pathOf(booking));
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  expect(replies).toMatchObject([{ body: { status } }, { body: { status } }]);
});

test('requests sent at once to different PGs still stop at five', async () => {
  const [seeker, owner] = [await world.givenSeeker(), await world.givenOwner()];
  const stays = await times(8, async () => world.stayAt(await world.givenLivePg({ owner })));

  const replies = await Promise.all(stays.map((stay) => seeker.post('/bookings', stay)));

  expect(replies.filter(({ status }) => status === 201)).toHaveLength(5);
});

test('jobs and reads running together tell of an expiry once', async () => {
  const { seeker, booking } = await world.givenRequest(await world.givenLivePg());
  await world.advance({ hours: 48 });

  await times<unknown>(8, (at) => (at % 2 ? world.runJobs() : seeker.get('/bookings')));

  expect(await toldAbout(seeker, booking)).toHaveLength(1);
});

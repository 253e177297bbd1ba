import { givenCompletedStay } from '@pg-booking/fake-api/completedStay';
import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();

test('two posts at once for one booking store one', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking } = await givenCompletedStay(world, place);

  const replies = await Promise.all(
    [4, 2].map((stars) => seeker.post('/reviews', { bookingId: booking.id, stars })),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await world.visitor.must.get(`/pgs/${place.pg.id}`)).toMatchObject({ ratingCount: 1 });
});

test('50 posts at once for one PG give the right average', async () => {
  const place = await world.givenLivePg({ rooms: Array(10).fill({ sharing: 5 }) });
  const stays = [];
  for (let at = 0; at < 50; at++)
    stays.push(await world.givenConfirmedStay(place, { roomId: place.rooms[at % 10]?.id }));
  await world.advance({ days: 2 });

  await Promise.all(
    stays.map(({ seeker, booking }, at) =>
      seeker.must.post('/reviews', { bookingId: booking.id, stars: at < 20 ? 2 : 5 }),
    ),
  );

  expect(await world.visitor.must.get(`/pgs/${place.pg.id}`)).toMatchObject({
    ratingAvg: 3.8,
    ratingCount: 50,
  });
});

import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { contextOf, inTransaction } from '../src/context';
import { refreshListings, writeMissingListings } from '../src/features/search/listings';
import { startWorld } from './world';

const world = await startWorld();
const { db } = world.services;

const cardsNamed = async (q) => (await world.visitor.must.get('/pgs', { q })).items;

test('with writes and searches at once, each search shows the write made before it', async () => {
  const owner = await world.givenOwner();
  const places = [];
  for (let at = 0; at < 8; at++) places.push(await world.givenLivePg({ owner }));

  await Promise.all(
    places.map(async ({ pg }, at) => {
      for (let round = 0; round < 10; round++) {
        const name = `Busy ${at} house ${round} PG`;
        await owner.must.patch(`/owner/pgs/${pg.id}`, { name });
        expect(await cardsNamed(name)).toMatchObject([{ id: pg.id, name }]);
      }
    }),
  );
});

test('a change that is rolled back never shows', async () => {
  const { pg } = await world.givenLivePg({ name: 'Steady PG' });

  const failing = inTransaction(contextOf(world.services), async (ctx) => {
    await ctx.db.updateTable('pgs').set({ name: 'Unsteady PG' }).where('id', '=', pg.id).execute();
    await refreshListings(ctx, [pg.id]);
    throw new Error('cut short');
  });

  await expect(failing).rejects.toThrow('cut short');
  expect(await cardsNamed('steady')).toMatchObject([{ name: 'Steady PG' }]);
});

test('a PG that moves city or is hidden leaves that city’s figures', async () => {
  const { pg, owner } = await world.givenLivePg({ city: 'kochi', locality: 'Kaloor', lat: 9.99, lng: 76.29 });
  const countIn = async (city) => (await world.visitor.must.get(`/cities/${city}`)).pgCount;
  expect([await countIn('kochi'), await countIn('jaipur')]).toEqual([1, 0]);

  await owner.must.patch(`/owner/pgs/${pg.id}`, { city: 'jaipur', lat: 26.91, lng: 75.79 });
  expect([await countIn('kochi'), await countIn('jaipur')]).toEqual([0, 1]);

  await owner.must.post(`/owner/pgs/${pg.id}/hide`);
  expect([await countIn('kochi'), await countIn('jaipur')]).toEqual([0, 0]);
});

test('when the database goes back to an earlier time, search forgets what was lost', async () => {
  const { pg } = await world.givenLivePg({ name: 'Vanished PG' });
  expect(await cardsNamed('vanished')).toHaveLength(1);

  await db.deleteFrom('listings').where('id', '=', pg.id).execute();

  expect(await cardsNamed('vanished')).toEqual([]);
});

test('listings that an upgrade emptied are written again', async () => {
  const place = await world.givenLivePg({ name: 'Upgraded PG' });
  await world.givenConfirmedStay(place);
  await sql`TRUNCATE listings`.execute(db);
  expect(await cardsNamed('upgraded')).toEqual([]);

  await writeMissingListings(world.services);

  expect(await cardsNamed('upgraded')).toMatchObject([{ bedsFree: 3, lowestPrice: 8000 }]);
  expect(await world.visitor.must.get(`/pgs/${place.pg.id}`)).toMatchObject({
    sharingTypes: [{ bedsFree: 3 }],
  });
});

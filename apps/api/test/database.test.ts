import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { insertAll } from '../src/db/bulk';
import { newId } from '../src/db/ids';
import { startWorld } from './world';

const world = await startWorld();
const { db } = world.services;

test('health answers with the server’s time', async () => {
  expect(await world.visitor.get('/health')).toMatchObject({
    status: 200,
    body: { now: '2027-03-01T04:30:00.000Z' },
  });
});

test('days, instants, counts and lists read alike on both databases', async () => {
  const { rows } =
    await sql`SELECT ${'2027-01-06'}::date AS day, ${'2027-01-06T20:00:00.000Z'}::timestamptz AS instant,
    count(*) AS row_count, 4.5::numeric AS average, ${['a,"b"', 'नमस्ते']}::text[] AS list, NULL AS nothing`.execute(
      db,
    );

  expect(rows).toEqual([
    {
      day: '2027-01-06',
      instant: '2027-01-06T20:00:00.000Z',
      rowCount: 1,
      average: 4.5,
      list: ['a,"b"', 'नमस्ते'],
      nothing: null,
    },
  ]);
});

test('a failed statement undoes its transaction and leaves the connection usable', async () => {
  const user = { id: newId(), name: 'Twice', role: 'seeker', createdAt: '2027-01-06T20:00:00.000Z' };
  for (let round = 0; round < 200; round++) {
    const twice = db.transaction().execute(async (trx) => {
      await insertAll(trx, 'users', [user]);
      await insertAll(trx, 'users', [user]);
    });
    await expect(twice).rejects.toMatchObject({ code: '23505' });
  }
  await expect(sql`SELECT no_such_column WHERE ${true}`.execute(db)).rejects.toMatchObject({ code: '42703' });

  expect(await db.selectFrom('users').select('id').where('id', '=', user.id).execute()).toEqual([]);
});

import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { contextOf, inTransaction } from '../src/context';
import { fillSample } from '../src/sample/fillSample';
import { startWorld } from './world';

const world = await startWorld();

test('a sample larger than its originals has that many live, labelled PGs, each with its own stays', async () => {
  await inTransaction(contextOf(world.services), (ctx) =>
    fillSample(ctx, { pgs: 45, seed: 3, onProgress() {} }),
  );

  const { items } = await world.visitor.must.get('/pgs', { limit: 100 });
  expect(items.filter(({ isSample }) => isSample)).toHaveLength(45);
  const { rows } = await sql`
    SELECT (SELECT count(DISTINCT pg_id) FROM bookings) AS pgs_with_stays,
      (SELECT count(*) FROM holds JOIN rooms ON rooms.id = room_id JOIN bookings ON bookings.id = booking_id
        WHERE rooms.pg_id <> holds.pg_id OR bookings.pg_id <> holds.pg_id) AS stray_holds,
      (SELECT count(*) FROM pg_ratings
        WHERE rating_count <> (SELECT count(*) FROM reviews WHERE pg_id = pg_ratings.pg_id)) AS wrong_ratings,
      (SELECT count(*) FROM users WHERE NOT is_sample OR password_hash IS NOT NULL) AS usable_accounts,
      (SELECT count(*) FROM (SELECT created_at < lag(created_at) OVER (PARTITION BY pg_id ORDER BY id) AS is_early
        FROM reviews) listed WHERE is_early) AS reviews_out_of_order
  `.execute(world.services.db);
  expect(rows).toEqual([
    { pgsWithStays: 45, strayHolds: 0, wrongRatings: 0, usableAccounts: 0, reviewsOutOfOrder: 0 },
  ]);
});

import { pooled } from '@pg-booking/shared/rules/bedsFree';
import { addDays, type Day } from '@pg-booking/shared/rules/dates';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { contextOf, inTransaction, lastInTransaction, type Context, type Services } from '../../context';
import { prepared } from '../../db/prepared';
import { bedsColumns, type PgBeds } from '../beds/bedsColumns';
import type { PgRow } from '../pgs/tables';
import { offersOf } from './catalogue/offers';
import type { CardFacts, Listing } from './tables';

const PGS_PER_STATEMENT = 500;
const VERSION_LOCK = 50;

type Source = PgBeds &
  Omit<CardFacts, 'thumbnailUrl'> &
  Pick<PgRow, 'allowsDay' | 'allowsMonth'> &
  Pick<Listing, 'amenities' | 'bestScore'> & { photoUrl: string | null; isLive: boolean };

const readSources = prepared<[pgIds: string[], from: Day], Source>(`
  SELECT pgs.id, name, city, locality, lat, lng, gender, category, amenities, is_sample, allows_day, allows_month,
    photo_urls[1] AS photo_url, status = 'live' AND archived_at IS NULL AS is_live,
    coalesce(rating_avg, 0) AS rating_avg, coalesce(rating_count, 0) AS rating_count,
    coalesce(best_score, 0) AS best_score, ${bedsColumns('pgs.id', '$2')}
  FROM pgs LEFT JOIN pg_ratings ON pg_id = pgs.id WHERE pgs.id = ANY($1)`);

// Held until the commit, so that no version can become visible after a higher one.
const lockVersions = prepared<[lock: number], unknown>('SELECT pg_advisory_xact_lock($1)');

const writeListings = prepared<[rows: string], never>(`
  INSERT INTO listings
  SELECT id, (SELECT coalesce(max(version), 0) FROM listings) + row_number() OVER (), listing, beds
  FROM json_populate_recordset(NULL::listings, $1)
  ON CONFLICT (id) DO UPDATE SET version = excluded.version, listing = excluded.listing, beds = excluded.beds`);

function rowOf(source: Source, from: Day) {
  const { rooms, holds, isLive, allowsDay, allowsMonth, amenities, bestScore, photoUrl, ...facts } = source;
  const beds = pooled({ rooms, holds }, from);
  const card = { ...facts, thumbnailUrl: photoUrl && thumbnailOf(photoUrl) };
  const listing: Listing = { card, amenities, bestScore, ...offersOf(beds, { allowsDay, allowsMonth }) };
  return { id: source.id, beds, listing: isLive ? listing : null };
}

/** Rewrites what seekers see of these PGs, as the transaction ends. Call it under their lock. */
export const refreshListings = lastInTransaction(async ({ db, today }: Context, pgIds: string[]) => {
  // Around midnight, another process may still be in yesterday.
  const from = addDays(today, -1);
  for (let start = 0; start < pgIds.length; start += PGS_PER_STATEMENT) {
    const sources = await readSources(db, pgIds.slice(start, start + PGS_PER_STATEMENT), from);
    const rows = JSON.stringify(sources.map((source) => rowOf(source, from)));
    await lockVersions(db, VERSION_LOCK);
    await writeListings(db, rows);
  }
});

const findUnwritten = prepared<[], { id: string }>(
  'SELECT id FROM pgs WHERE NOT EXISTS (SELECT FROM listings WHERE listings.id = pgs.id) ORDER BY id',
);

const lockPgs = prepared<[pgIds: string[]], unknown>(
  'SELECT FROM pgs WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
);

/** Writes the listing of each PG that has none, as after an upgrade that changed their form. */
export async function writeMissingListings(services: Services) {
  const pgIds = (await findUnwritten(services.db)).map(({ id }) => id);
  for (let start = 0; start < pgIds.length; start += PGS_PER_STATEMENT) {
    const batch = pgIds.slice(start, start + PGS_PER_STATEMENT);
    await inTransaction(contextOf(services), async (ctx) => {
      await lockPgs(ctx.db, batch);
      await refreshListings(ctx, batch);
    });
  }
}

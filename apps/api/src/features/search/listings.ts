import type { Day } from '@pg-booking/shared/rules/dates';
import { searchKey } from '@pg-booking/shared/rules/searchText';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { PgRow } from '../pgs/tables';
import { bedTimeline, type BedGroup, type HeldBeds } from './bedTimeline';
import { gramsToStore, spotOf } from './indexKeys';
import type { Listing } from './tables';

const PGS_PER_STATEMENT = 500;
const MOST_REVIEWS = 1e9;

type Copied =
  'id' | 'name' | 'city' | 'locality' | 'lat' | 'lng' | 'gender' | 'category' | 'amenities' | 'isSample';

interface Source
  extends
    Pick<PgRow, Copied | 'allowsDay' | 'allowsMonth'>,
    Pick<Listing, 'photoUrl' | 'ratingAvg' | 'ratingCount' | 'bestScore'> {
  rooms: (BedGroup & { rent: number; dayRate: number })[] | null;
  holds: HeldBeds[] | null;
}

const readSources = prepared<[pgIds: string[], today: Day], Source>(`
  SELECT pgs.id, name, city, locality, lat, lng, gender, category, amenities, is_sample, allows_day, allows_month,
    photo_urls[1] AS photo_url, coalesce(rating_avg, 0) AS rating_avg, coalesce(rating_count, 0) AS rating_count,
    coalesce(best_score, 0) AS best_score,
    (SELECT json_agg(kinds) FROM (
      SELECT sharing, monthly_rent AS rent, day_rate AS "dayRate", sum(beds) AS beds FROM rooms
      WHERE pg_id = pgs.id AND archived_at IS NULL GROUP BY 1, 2, 3 ORDER BY 1, 2, 3) kinds) AS rooms,
    (SELECT json_agg(held) FROM (
      SELECT sharing, greatest(starts_on, $2) AS "startsOn", ends_on AS "endsOn", sum(holds.beds) AS beds
      FROM holds JOIN rooms ON rooms.id = room_id
      WHERE holds.pg_id = pgs.id AND ends_on > $2 AND rooms.archived_at IS NULL GROUP BY 1, 2, 3) held) AS holds
  FROM pgs LEFT JOIN pg_ratings ON pg_id = pgs.id
  WHERE pgs.id = ANY($1) AND status = 'live' AND archived_at IS NULL`);

const COLUMNS =
  `id lat lng rating_avg rating_rank best_score rating_count min_rent max_rent min_day_rate max_day_rate is_sample
  city gender category spot search_text name locality photo_url sharings rents day_rates
  bed_days free_that_night free_from_then amenities grams`.split(/\s+/);

const camelCase = (column: string) => column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

const writeListings = prepared<[rows: string, unlisted: string[]], never>(`
  WITH removed AS (DELETE FROM listings WHERE id = ANY($2))
  INSERT INTO listings SELECT * FROM json_populate_recordset(NULL::listings, $1)
  ON CONFLICT (id) DO UPDATE SET ${COLUMNS.slice(1).map((column) => `${column} = excluded.${column}`)}`);

function priceRange(prices: number[]) {
  const offered = prices.filter((price) => price > 0);
  return offered.length > 0
    ? ([Math.min(...offered), Math.max(...offered)] as const)
    : ([null, null] as const);
}

function listingOf({ rooms, holds, allowsDay, allowsMonth, ...pg }: Source): Listing {
  const kinds = rooms ?? [];
  const rents = kinds.map(({ rent }) => (allowsMonth ? rent : 0));
  const dayRates = kinds.map(({ dayRate }) => (allowsDay ? dayRate : 0));
  const [minRent, maxRent] = priceRange(rents);
  const [minDayRate, maxDayRate] = priceRange(dayRates);
  const keys = [pg.name, pg.locality].map(searchKey);
  return {
    ...pg,
    ...bedTimeline(kinds, holds ?? []),
    sharings: kinds.map(({ sharing }) => sharing),
    rents,
    dayRates,
    minRent,
    maxRent,
    minDayRate,
    maxDayRate,
    ratingRank: Math.round(pg.ratingAvg * 10) * MOST_REVIEWS + pg.ratingCount,
    spot: spotOf(pg),
    // No key holds a space, so a match cannot run from the name into the locality.
    searchText: keys.join(' '),
    grams: gramsToStore(keys),
  };
}

const FIELDS = COLUMNS.map((column) => [column, camelCase(column) as keyof Listing] as const);

const recordOf = (listing: Listing) =>
  Object.fromEntries(FIELDS.map(([column, key]) => [column, listing[key]]));

/** Rewrites what search knows of these PGs. Call it under their lock, in the transaction that changed them. */
export async function refreshListings({ db, today }: Context, pgIds: string[]) {
  for (let start = 0; start < pgIds.length; start += PGS_PER_STATEMENT) {
    const batch = pgIds.slice(start, start + PGS_PER_STATEMENT);
    const listings = (await readSources(db, batch, today))
      .map(listingOf)
      .filter(({ minRent, minDayRate }) => minRent !== null || minDayRate !== null);
    const listed = new Set(listings.map(({ id }) => id));
    const unlisted = batch.filter((id) => !listed.has(id));
    await writeListings(db, JSON.stringify(listings.map(recordOf)), unlisted);
  }
}

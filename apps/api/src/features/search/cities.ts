import { notFound } from '@pg-booking/shared/errors';
import { CITIES, cityById } from '@pg-booking/shared/places/cities';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';

const BUSIEST_LOCALITIES = 8;

const countByCity = prepared<[], { city: string; pgCount: number }>(
  'SELECT city, count(*) AS pg_count FROM listings GROUP BY city',
);

/** Spellings of one locality share the part of `search_text` after the name. */
const liveLocalities = prepared<[city: string], { name: string; pgCount: number }>(`
  SELECT mode() WITHIN GROUP (ORDER BY locality) AS name, count(*) AS pg_count FROM listings WHERE city = $1
  GROUP BY split_part(search_text, ' ', 2) ORDER BY pg_count DESC, name`);

// Each PG counts once for a sharing type, at its lowest rent, however many rooms it has.
const medianRents = prepared<[city: string], { sharing: number; rent: number }>(`
  SELECT sharing, round(percentile_cont(0.5) WITHIN GROUP (ORDER BY rent)) AS rent
  FROM listings, LATERAL (
    SELECT sharing, min(rent) AS rent FROM unnest(sharings, rents) room(sharing, rent) WHERE rent > 0 GROUP BY sharing
  ) lowest
  WHERE city = $1 GROUP BY sharing ORDER BY sharing`);

export async function listCities({ db }: Context) {
  const counts = new Map((await countByCity(db)).map(({ city, pgCount }) => [city, pgCount]));
  return {
    items: CITIES.map(({ id, name }) => ({ id, name, pgCount: counts.get(id) ?? 0 })),
    nextCursor: null,
  };
}

export async function cityOverview({ db }: Context, city: string) {
  if (!cityById(city)) throw notFound('city');
  const localities = await liveLocalities(db, city);
  return {
    pgCount: localities.reduce((total, { pgCount }) => total + pgCount, 0),
    localities: localities.slice(0, BUSIEST_LOCALITIES),
    medianRents: await medianRents(db, city),
  };
}

import { batchedRead } from '../../../db/batchedRead';
import type { Db } from '../../../db/database';
import { prepared } from '../../../db/prepared';
import type { ListingRow } from '../tables';
import { Catalogue } from './Catalogue';

const ROWS_PER_READ = 200;

type Change = Omit<ListingRow, 'beds'>;
type Mark = Pick<Change, 'id' | 'version'>;

const readNewest = prepared<[], Mark>('SELECT id, version FROM listings ORDER BY version DESC LIMIT 1');

// Through each square degree in strips of about 1 km, so that PGs near each other are near in memory too.
const readTour = prepared<[], { ids: string }>(`
  SELECT array_agg(id ORDER BY stop)::text AS ids
  FROM (SELECT id, row_number() OVER (ORDER BY floor(lat), floor(lng), floor(lat * 100), lng) AS stop FROM pgs) tour
  GROUP BY stop / ${ROWS_PER_READ} ORDER BY min(stop)`);

const readListings = prepared<[ids: string], Pick<Change, 'listing'>>(`
  SELECT (SELECT listing FROM listings WHERE listings.id = wanted.id)
  FROM unnest($1::uuid[]) WITH ORDINALITY wanted (id, stop) ORDER BY stop`);

// The newest row seen comes back too. If it and all after it are gone, the database was put back to an earlier time.
const readChanges = prepared<[seen: number], Change>(`
  SELECT id, version, CASE WHEN version > $1 THEN listing END AS listing
  FROM listings WHERE version >= $1 ORDER BY version LIMIT ${ROWS_PER_READ}`);

/** Whatever changes while this reads is newer than `seen`, and so is read again afterwards. */
async function load(db: Db) {
  const [seen = { id: '', version: 0 }] = await readNewest(db);
  const catalogue = new Catalogue();
  for (const { ids } of await readTour(db))
    for (const { listing } of await readListings(db, ids)) if (listing) catalogue.add(listing);
  return { catalogue, seen };
}

const isRewound = (seen: Mark, first: Mark | undefined) =>
  seen.version > 0 && (!first || (first.version === seen.version && first.id !== seen.id));

function follow(db: Db) {
  let known: { catalogue: Catalogue; seen: Mark } | undefined;

  return async function catchUp(): Promise<Catalogue> {
    known ??= await load(db);
    const { catalogue, seen } = known;
    const rows = await readChanges(db, seen.version);
    if (isRewound(seen, rows[0])) {
      known = undefined;
      return catchUp();
    }
    for (const row of rows.filter(({ version }) => version > seen.version)) {
      catalogue.put(row.id, row.listing);
      known.seen = row;
    }
    return rows.length === ROWS_PER_READ ? catchUp() : catalogue;
  };
}

/** The catalogue with every change that any process committed before this call. */
export const currentCatalogue = batchedRead<void, Catalogue>(follow);

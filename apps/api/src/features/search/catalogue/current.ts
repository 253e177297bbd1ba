import { batchedRead } from '../../../db/batchedRead';
import type { Db } from '../../../db/database';
import { prepared } from '../../../db/prepared';
import type { ListingRow } from '../tables';
import { Catalogue } from './Catalogue';

const ROWS_PER_READ = 200;

// The newest row seen comes back too. If it and all after it are gone, the database was put back to an earlier time.
const readChanges = prepared<[seen: number], Omit<ListingRow, 'beds'>>(`
  SELECT id, version, CASE WHEN version > $1 THEN listing END AS listing
  FROM listings WHERE version >= $1 ORDER BY version LIMIT ${ROWS_PER_READ}`);

function follow(db: Db) {
  let catalogue = new Catalogue();
  let seen = { id: '', version: 0 };

  return async function catchUp(): Promise<Catalogue> {
    const rows = await readChanges(db, seen.version);
    const [first] = rows;
    if (seen.version > 0 && (!first || (first.version === seen.version && first.id !== seen.id))) {
      catalogue = new Catalogue();
      seen = { id: '', version: 0 };
      return catchUp();
    }
    for (const row of rows.filter(({ version }) => version > seen.version)) {
      catalogue.put(row.id, row.listing);
      seen = row;
    }
    if (rows.length === ROWS_PER_READ) return catchUp();
    catalogue.trim();
    return catalogue;
  };
}

/** The catalogue with every change that any process committed before this call. */
export const currentCatalogue = batchedRead<void, Catalogue>(follow);

import { LOCALITY_ROWS } from './localityRows';

/** A point, where there is one, is good for centring a map and never for an address. */
export interface Locality {
  name: string;
  lat?: number;
  lng?: number;
}

function readLocality(row: string): Locality {
  const [name = '', point] = row.split('@');
  const [lat, lng] = point?.split(',').map(Number) ?? [];
  return point ? { name, lat, lng } : { name };
}

const localitiesByCity = new Map(
  Object.entries(LOCALITY_ROWS).map(([cityId, rows]) => [cityId, rows.split('|').map(readLocality)]),
);

/** Well-known PG areas come first. For the server: the app asks `GET /localities`, to stay small. */
export const localitiesOf = (cityId: string) => localitiesByCity.get(cityId) ?? [];

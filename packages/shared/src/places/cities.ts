import { CITY_ROWS } from './cityRows';

export const PLACE_DATA_CREDIT =
  'Place data from GeoNames (geonames.org), CC BY 4.0 (creativecommons.org/licenses/by/4.0), filtered and edited.';

export interface City {
  id: string;
  name: string;
  state: string;
  lat: number;
  lng: number;
  /** Old names, twin towns and the name in Indian scripts. */
  aliases: string[];
}

/** The largest PG markets come first. */
export const CITIES: City[] = CITY_ROWS.map(([id, name, state, lat, lng, aliases]) => ({
  id,
  name,
  state,
  lat,
  lng,
  aliases: aliases.split('|').filter(Boolean),
}));

const citiesById = new Map(CITIES.map((city) => [city.id, city]));

export const cityById = (id: string) => citiesById.get(id);

export const cityName = (id: string) => cityById(id)?.name ?? id;
